import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';

/** An A4 page without its margins, in CSS pixels. */
const PRINTABLE_AREA = { width: 687, height: 1016 };

async function printProductionSheet(app) {
  await app.pressButton('Print');
}

async function printRecipe(app) {
  await app.pressButton('More options');
  await app.pressButton('Share as PDF');
}

const DOCUMENTS = [
  ['production', '/production/saturday-market', printProductionSheet],
  ['production-long-text', '/production/long-text', printProductionSheet],
  ['recipe', '/recipes/sourdough?scale=2', printRecipe],
  ['recipe-preferment', '/recipes/baguettes', printRecipe],
  ['recipe-many-stages', '/recipes/croissants', printRecipe],
  ['recipe-long-text', '/recipes/long-text', printRecipe],
];

// The browser's stand-in downloads a document's HTML, which this test prints to output/documents.
test('fits every document to the width of an A4 page', async ({ app, page, context }) => {
  await app.launch();
  await app.runDevControl('Data', 'Load sample data');
  await app.pressButton('Allow alerts');

  for (const [name, path, printDocument] of DOCUMENTS) {
    await test.step(name, async () => {
      await app.launch(path);
      const [download] = await Promise.all([page.waitForEvent('download'), printDocument(app)]);

      const printPage = await context.newPage();
      await printPage.setViewportSize(PRINTABLE_AREA);
      await printPage.setContent(await readFile(await download.path(), 'utf8'));
      await printPage.pdf({ path: `output/documents/${name}.pdf`, format: 'A4' });
      const contentWidth = await printPage.evaluate(() => document.documentElement.scrollWidth);
      await printPage.close();

      expect(contentWidth).toBeLessThanOrEqual(PRINTABLE_AREA.width);
    });
  }
});

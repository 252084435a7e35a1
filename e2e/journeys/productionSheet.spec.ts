import { expect, test } from '../support/fixtures';

async function addOrder(app, pieceCount, pieceGrams) {
  await app.pressButtonAgain('Add order');
  await app.pressButton(/^Country sourdough Sourdough/);
  await app.fillField('Pieces', pieceCount);
  await app.fillField('Each', pieceGrams);
  await app.pressButton('Save order');
}

test('turns two orders into two equal batches and starts each as a bake', async ({ app }) => {
  await test.step('create a sheet with 2% loss and a 15 kg mixer', async () => {
    await app.launch();
    await app.runDevControl('Data', 'Load sample data');
    await app.pressButton('Allow alerts');
    await app.openTab('Calculators');
    await app.pressButton(/^Production sheet/);
    await app.pressButton('New sheet');
    await app.fillField('Name', 'Friday shop');
    await app.fillField('Loss', '2');
    await app.fillField('Mixer holds', '15000');
    await app.pressButton('Create sheet');
  });

  await test.step('order 24 × 900 g and 40 × 90 g of one dough', async () => {
    await addOrder(app, '24', '900');
    await addOrder(app, '40', '90');
    await expect(app.getText('2 batches of 12,852 g')).toBeVisible();
  });

  await test.step('read the division after a restart', async () => {
    await app.launch('/production');
    await app.pressButton(/^Friday shop/);
    await app.pressButton(/^Country sourdough 2 batches/);
    await expect(app.getText('12 × 900 g')).toBeVisible();
    await expect(app.getText('20 × 90 g')).toBeVisible();
  });

  for (const position of [1, 2]) {
    await test.step(`start batch ${position}`, async () => {
      await app.selectOption(`Batch ${position}`);
      await app.pressButton(`Start batch ${position}`);
      await expect(app.getText(`Country sourdough (batch ${position})`)).toBeVisible();
      await expect(app.getControl('checkbox', 'Bread flour, 5,809 g')).toBeVisible();
      await app.pressButton('Back');
    });
  }
});

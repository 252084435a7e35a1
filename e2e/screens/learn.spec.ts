import { expect, test } from '../support/fixtures';

async function scrollDown(page, distance) {
  await page.mouse.move(160, 320);
  await page.mouse.wheel(0, distance);
}

test('learn tab and glossary', async ({ app, capture, page }) => {
  await app.openTab('Learn');
  await capture('learn-all');
  await scrollDown(page, 560);
  await capture('learn-all-middle');
  await scrollDown(page, 3000);
  await capture('learn-all-end');
  await app.selectOption('Recipes');
  await capture('learn-recipes');
  await scrollDown(page, 1200);
  await capture('learn-recipes-locked');
  await app.selectOption('Videos');
  await capture('learn-videos');
  await app.selectOption('Guides');
  await capture('learn-guides');
  await app.selectOption('Glossary');
  await capture('learn-glossary');
  await app.fillField('Search the glossary', 'leaven');
  await capture('learn-search');
  await app.fillField('Search the glossary', 'zzz');
  await capture('learn-search-empty');
});

test('guided recipe', async ({ app, capture }) => {
  await app.getControl('button', /^Overnight no-knead/).scrollIntoViewIfNeeded();
  await capture('guided-first-loaf');
  await app.pressButton(/^Overnight no-knead/);
  await capture('guided-preview');
  await app.getControl('button', 'Watch: Shape a boule').scrollIntoViewIfNeeded();
  await capture('guided-stages');
  await app.pressButton('Add to my recipes');
  await capture('guided-added');
  await app.pressButton('Start bake');
  await app.pressButtonAgain('Skip');
  await app.pressButton('Allow alerts');
  await app.pressButtonAgain('Skip');
  await app.getControl('button', 'Watch: Shape a boule').scrollIntoViewIfNeeded();
  await capture('guided-bake-lesson');
  await app.launch('/guided-recipes/overnight-no-knead');
  await app.getControl('button', 'Open your copy').scrollIntoViewIfNeeded();
  await capture('guided-already-added');
});

test('lessons', async ({ app, capture, page, server }) => {
  await app.launch('/lessons/stretch-and-fold');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await capture('lesson-video');
  await app.launch('/lessons/poke-test');
  await app.getControl('button', 'Zoom in').waitFor();
  await capture('lesson-guide');
  await scrollDown(page, 2000);
  await capture('lesson-guide-end');
  await app.pressButton('Zoom in');
  await capture('lesson-guide-zoomed');
  await app.pressButton('Read as text');
  await capture('lesson-guide-text');

  await page.route(`${server.url}/media/**`, (route) => route.abort());
  await app.launch('/lessons/reading-the-crumb');
  await app.getText('Available when online').waitFor();
  await capture('lesson-guide-offline');
  await app.launch('/lessons/feed-starter');
  await app.getText('Available when online').waitFor();
  await capture('lesson-video-offline');
  await page.route(`${server.url}/media/**`, () => undefined);
  await app.pressButton('Retry');
  await capture('lesson-video-loading');
});

test('premium', async ({ app, capture, page }) => {
  await app.launch('/premium');
  await capture('premium-locked');
  await scrollDown(page, 4000);
  await capture('premium-contents');
  await app.pressButton(/^Sourdough breads/);
  await app.pressButton('Restore');
  await capture('premium-restore');
  await app.pressButton('Cancel');

  const outcomesByLabel = {
    'Is cancelled': 'cancelled',
    'Is refused': 'refused',
    'Needs approval': 'pending',
    'Is already owned': 'already-owned',
  };
  for (const [label, outcome] of Object.entries(outcomesByLabel)) {
    await app.runDevControl('Purchase', label);
    await app.pressButton('Buy for $4.99');
    await capture(`premium-${outcome}`);
  }
  await app.selectOption('Artisan pizza');
  await app.runDevControl('Purchase', 'Succeeds');
  await app.pressButton('Buy for $4.99');
  await capture('premium-bought');

  await app.runDevControl('Store', 'Refund all packs');
  await app.launch('/premium');
  await app.getText('This pack is locked again').scrollIntoViewIfNeeded();
  await capture('premium-refunded');
  await app.runDevControl('Store', 'Unreachable');
  await app.launch('/premium');
  await app.getControl('button', 'Retry').scrollIntoViewIfNeeded();
  await capture('premium-unreachable');
});

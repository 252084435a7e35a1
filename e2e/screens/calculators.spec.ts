import { test } from '../support/fixtures';

async function loadSampleData(app) {
  await app.runDevControl('Data', 'Load sample data');
  await app.pressButton('Allow alerts');
}

async function openCalculator(app, name) {
  await app.openTab('Calculators');
  await app.pressButton(new RegExp(`^${name}`));
}

function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('hub and temperature calculators', async ({ app, capture }) => {
  await app.openTab('Calculators');
  await capture('calculators-hub');
  await app.pressButton(/^Water temp/);
  await capture('calculator-water');
  await app.pressButton('How this works');
  await capture('calculator-water-help');
  await app.pressButton('Got it');
  await app.fillField('Flour', '99');
  await capture('calculator-water-error');
  await app.fillField('Flour', '8');
  await capture('calculator-water-hot');
  await app.fillField('Flour', '31');
  await app.fillField('Room', '32.5');
  await app.selectOption('Spiral');
  await scrollToCenter(app.getField('All water'));
  await capture('calculator-water-ice');
  await app.fillField('Water was', '4');
  await app.fillField('Dough was', '26');
  await scrollToCenter(app.getControl('button', 'Use this friction'));
  await capture('calculator-water-friction');
  await app.pressButton('Back');

  await app.pressButton(/^Dough temp/);
  await app.pressControl('switch', 'Using a preferment');
  await capture('calculator-dough');
  await app.pressButton('Save to recipe');
  await capture('calculator-save-no-recipes');
});

test("baker's percentage calculator", async ({ app, capture }) => {
  await loadSampleData(app);
  await openCalculator(app, "Baker's %");
  await capture('calculator-percent-weights');
  await app.selectOption('% to weights');
  await capture('calculator-percent-percents');
  await app.pressButton('Save to recipe');
  await app.pressButton(/^New recipe/);
  await capture('calculator-save-new');
  await app.pressButton('Close');
  await app.pressButton('Starter details');
  await app.fillField('Starter percent', '2000');
  await scrollToCenter(app.getControl('radio', 'Other'));
  await capture('calculator-percent-details');
  await app.pressButton('Load a recipe');
  await capture('calculator-load');
  await app.fillField('Search recipes', 'Saturday');
  await app.pressButton(/^Saturday market/);
  await capture('calculator-percent-long-text');
});

test('hydration and preferment calculators', async ({ app, capture }) => {
  await loadSampleData(app);
  await openCalculator(app, 'Hydration');
  await capture('calculator-hydration');
  await app.selectOption('80%');
  await capture('calculator-hydration-target');
  await app.pressButton('Back');

  await app.pressButton(/^Preferment/);
  await capture('calculator-preferment');
  await app.fillField('Flour share', '80');
  await capture('calculator-preferment-error');
  await app.pressButton('Load a recipe');
  await app.fillField('Search recipes', 'Poolish');
  await app.pressButton(/^Poolish baguettes/);
  await scrollToCenter(app.getText('Final mix'));
  await capture('calculator-preferment-loaded');
  await app.pressButton('Save to recipe');
  await capture('calculator-save-target');
  await app.pressButton(/^Update the loaded recipe/);
  await capture('calculator-save-refused');
  await app.pressButton('Choose another recipe');
  await app.pressButton(/^Country sourdough/);
  await capture('calculator-save-update');
  await app.pressButton('Update recipe');
  await capture('calculator-save-done');
});

test('unit converter', async ({ app, capture }) => {
  await loadSampleData(app);
  await openCalculator(app, 'Unit convert');
  await capture('calculator-convert-cups');
  await app.pressButton('Ingredient: Bread flour');
  await capture('calculator-convert-ingredient');
  await app.pressButton('Honey');
  for (const mode of ['Weight', 'Percent', 'Yeast', 'Oven']) {
    await app.selectOption(mode);
    await capture(`calculator-convert-${mode.toLowerCase()}`);
  }
  await app.selectOption('Gas mark');
  await capture('calculator-convert-gas');
  await app.pressButton('Save to recipe');
  await app.pressButton(/^Country sourdough/);
  await capture('calculator-save-note');
});

import { test } from '../support/fixtures';

test('recipe list and detail', async ({ app, capture }) => {
  await capture('recipes-empty');
  await app.runDevControl('Data', 'Load sample data');
  await app.pressButton('Allow alerts');
  await capture('recipes-list');
  await app.fillField('Search recipes', 'stollen');
  await capture('recipes-no-match');
  await app.pressButton('Show all recipes');

  await app.pressButton(/^Country sourdough/);
  await capture('recipe-detail');
  await app.pressButton('More options');
  await capture('recipe-menu');
  await app.pressButton('Delete recipe');
  await capture('recipe-delete');
  await app.pressButton('Cancel');
  await app.selectOption('Stages');
  await capture('recipe-stages');
  await app.selectOption('Notes');
  await capture('recipe-notes');
  await app.pressButton(/Cold kitchen/);
  await capture('recipe-note-sheet');

  await app.launch('/recipes/baguettes');
  await app.selectOption('Formula');
  await capture('recipe-preferment');
  await app.launch('/recipes/long-text');
  await capture('recipe-long-text');
  await app.launch('/recipes/deleted');
  await capture('recipe-not-found');
});

test('scale sheet', async ({ app, capture }) => {
  await app.runDevControl('Data', 'Load sample data');
  await app.pressButton('Allow alerts');
  await app.pressButton(/^Country sourdough/);
  await app.pressButton('Scale');
  await capture('scale-multiply');
  await app.fillField('Multiplier', '500');
  await capture('scale-error');
  await app.selectOption('I have');
  await capture('scale-ingredient');
  await app.selectOption('Pieces');
  await app.fillField('Pieces', '24');
  await app.fillField('Each', '900');
  await app.fillField('Loss', '2');
  await capture('scale-pieces');
  await app.pressButton('Apply to this bake only');
  await capture('scale-applied');
});

test('recipe editor', async ({ app, capture }) => {
  await app.pressButton('Create a recipe');
  await capture('editor-new');
  await app.pressButton('Save');
  await capture('editor-errors');
  await app.fillField('Name', 'Country sourdough');
  await app.selectOption('Sourdough');
  await app.fillField('Bread flour weight', '900');
  await app.fillField('Water weight', '650');
  await app.fillField('Salt weight', '20');
  await app.pressButton('Add ingredient');
  await app.fillField('Ingredient 4 name', 'st');
  await capture('editor-suggestions');
  await app.pressButton('Starter');
  await app.fillField('Starter weight', '200');
  await capture('editor-filled');
  await app.selectOption('%');
  await capture('editor-percent');
  await app.pressButton(/^Use the sourdough stages/);
  await app.pressButton(/^Starter details/);
  await app.getControl('switch', 'Topping or filling').scrollIntoViewIfNeeded();
  await capture('editor-ingredient-details');
  await app.pressButton(/^Bulk fermentation/);
  await app.getField('Instructions').scrollIntoViewIfNeeded();
  await capture('editor-stage');
  await app.pressButton('Close');
  await capture('editor-discard');
});

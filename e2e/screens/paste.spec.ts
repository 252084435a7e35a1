import { LEVAIN_RECIPE_TEXT } from '../../test/fixtures/levainRecipeText';
import { test } from '../support/fixtures';

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('paste a recipe', async ({ app, capture }) => {
  await app.runDevControl('Data', 'Load sample data');
  await app.pressButton('Allow alerts');
  await app.pressButton('Add a recipe');
  await capture('paste-menu');
  await app.pressButton(/^Paste a recipe/);
  await capture('paste-empty');
  await app.fillField('Recipe text', 'Flour, water, salt and time');
  await app.pressButton('Read recipe');
  await capture('paste-error');

  await app.fillField('Recipe text', LEVAIN_RECIPE_TEXT);
  await app.pressButtonAgain('Read recipe');
  await capture('paste-draft');
  await scrollToTop(app.getField('Ingredient 1 name'));
  await capture('paste-draft-levain');
  await scrollToTop(app.getField('Ingredient 5 name'));
  await capture('paste-draft-estimate');
  await scrollToTop(app.getControl('heading', 'Stages'));
  await capture('paste-draft-stages');
  await app.pressButton('Save');
  await app.selectOption('Notes');
  await capture('paste-saved-note');
  await app.pressButton('More options');
  await capture('paste-share-menu');
});

import { LEVAIN_RECIPE_TEXT } from '../../test/fixtures/levainRecipeText';
import { expect, test } from '../support/fixtures';

test('pastes a recipe with a levain section and saves it in 4 taps', async ({ app, page }) => {
  await app.launch();
  await app.runDevControl('Data', 'Load sample data');
  await app.pressButton('Allow alerts');
  await page.evaluate((text) => navigator.clipboard.writeText(text), LEVAIN_RECIPE_TEXT);

  await app.pressButton('Add a recipe');
  await app.pressButton(/^Paste a recipe/);
  await app.pressButton('Paste from clipboard');
  await app.pressButton('Save');

  await expect(app.getText('Percent of 500 g total flour, 14% of it prefermented.')).toBeVisible();
  await expect(app.getText('885 g')).toBeVisible();
  await expect(app.getText(/Fold every 30.min, 7 times/)).toBeVisible();
  await expect(app.getText(/Rice flour, for dusting/)).toBeVisible();
});

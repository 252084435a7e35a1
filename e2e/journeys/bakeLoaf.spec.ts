import { expect, test } from '../support/fixtures';

async function addIngredient(app, position, name, grams) {
  await app.pressButton('Add ingredient');
  await app.fillField(`Ingredient ${position} name`, name);
  await app.fillField(`${name} weight`, grams);
}

test('writes a formula, scales it, runs two bakes across a restart and rates one', async ({
  app,
}) => {
  await test.step('enter a sourdough in 6 taps and 8 typed fields', async () => {
    await app.launch();
    await app.pressButton('Create a recipe');
    await app.fillField('Name', 'Country loaf');
    await app.selectOption('Sourdough');
    await app.fillField('Bread flour weight', '800');
    await app.fillField('Water weight', '650');
    await app.fillField('Salt weight', '20');
    await addIngredient(app, 4, 'Whole wheat', '100');
    await addIngredient(app, 5, 'Starter', '200');
    await app.pressButton(/^Use the sourdough stages/);
    await app.pressButton('Save');
    await expect(
      app.getText('Percent of 1,000 g total flour, 10% of it prefermented.'),
    ).toBeVisible();
  });

  await test.step('start a doubled bake', async () => {
    await app.pressButton('Scale');
    await app.selectOption('Total');
    await app.fillField('Total dough weight', '3540');
    await app.pressButton('Apply to this bake only');
    await app.pressButton('Start bake');
    await app.pressControl('checkbox', 'Bread flour, 1,600 g');
    await app.pressButton('Start');
    await app.pressButton('Allow alerts');
    await app.pressButton('Back');
  });

  await test.step('start a second bake at the original size', async () => {
    await app.advanceMinutes(20);
    await app.pressButton('Start bake');
    await app.pressControl('checkbox', 'Bread flour, 800 g');
    await app.pressButton('Start');
    await expect(app.getControl('button', 'Pause')).toBeVisible();
  });

  await test.step('find both bakes after a restart', async () => {
    await app.advanceMinutes(27);
    await app.reload();
    await app.pressButton('Back');
    await app.openTab('Timers');
    await expect(app.getText('1 due · 1 running')).toBeVisible();
    await expect(app.getText('Country loaf #2')).toBeVisible();
  });

  await test.step('finish and rate the first bake', async () => {
    await app.pressButtonAgain('Next: mix');
    for (let position = 2; position <= 7; position += 1) {
      await expect(app.getText(`Stage ${position} of 7`)).toBeVisible();
      await app.pressButtonAgain('Done');
    }
    await app.selectOption('5 stars');
    await app.pressButtonAgain('Save bake');
    await app.openTab('Recipes');
    await expect(
      app.getControl('button', /^Country loaf.*5\.0 stars on average Baked today/),
    ).toBeVisible();
  });
});

test('cancels a timer with a swipe', async ({ app, page }) => {
  await app.launch('/timers');
  await app.pressButton('Quick timer');
  await app.pressButton('Start timer');
  await app.pressButton('Not now');
  // The banner moves the row, so its position is final only afterwards.
  await expect(app.getText('Alerts are off')).toBeVisible();

  const row = app.getControl('button', /^10\smin timer/);
  await row.hover({ position: { x: 320, y: 40 } });
  const { x, y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 40, { steps: 12 });
  await page.mouse.up();
  await app.pressButton('Cancel timer');

  await expect(app.getText('No bakes running')).toBeVisible();
});

import { expect, test } from '../support/fixtures';

test('plans a bake, starts it when it is due and logs a cold dough', async ({ app }) => {
  await test.step('write a sourdough', async () => {
    await app.launch();
    await app.pressButton('Create a recipe');
    await app.fillField('Name', 'Country loaf');
    await app.selectOption('Sourdough');
    await app.fillField('Bread flour weight', '900');
    await app.fillField('Water weight', '650');
    await app.fillField('Salt weight', '20');
    await app.pressButton('Add ingredient');
    await app.fillField('Ingredient 4 name', 'Starter');
    await app.fillField('Starter weight', '200');
    await app.pressButton(/^Use the sourdough stages/);
    await app.pressButton('Save');
  });

  await test.step('ask for 7 AM and take the nearest time that works', async () => {
    await app.pressButton('Plan');
    await app.fillField('Ready at', '7am');
    await expect(app.getText('That runs into your quiet hours')).toBeVisible();
    await app.pressButton(/^Ready tomorrow at 9:45/);
    await app.pressButtonAgain('Remind me to start');
    await app.pressButton('Allow alerts');
  });

  await test.step('find it under Upcoming after a restart, and start it on time', async () => {
    await app.launch('/timers');
    await expect(app.getText('Start today at 1:30 PM')).toBeVisible();
    await app.advanceMinutes(162);
    await expect(app.getText('Time to start')).toBeVisible();
    await app.pressButtonAgain('Start now');
    for (const position of [1, 2]) {
      await expect(app.getText(`Stage ${position} of 7`)).toBeVisible();
      await app.pressButtonAgain('Done');
    }
  });

  await test.step('log 18 °C and move the timer to the estimate', async () => {
    await app.pressButton('Log a reading');
    await app.fillField('Dough temperature', '18');
    await app.pressButton('Save reading');
    await expect(app.getText('Aim for 100% rise at 18 °C')).toBeVisible();
    await expect(app.getText(/^Ends 6:3\d\sPM/)).toBeVisible();
    await app.pressButton(/^Set timer to/);
    await expect(app.getControl('button', /^Time left 10:2/)).toBeVisible();
    await expect(app.getText(/^Shap.* would start/)).toBeVisible();
  });
});

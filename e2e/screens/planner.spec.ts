import { test } from '../support/fixtures';

async function launchWithSampleData(app, path) {
  await app.runDevControl('Data', 'Load sample data');
  await app.pressButton('Allow alerts');
  await app.launch(path);
}

test('planner', async ({ app, capture }) => {
  await launchWithSampleData(app, '/recipes/sourdough');
  await capture('plan-recipe-actions');
  await app.pressButton('Plan');
  await capture('plan-ready');
  await app.fillField('Ready at', 'soon');
  await capture('plan-unreadable');
  await app.fillField('Ready at', '6 pm');
  await app.selectOption('Today');
  await capture('plan-start-passed');
  await app.selectOption('Start at');
  await capture('plan-adjusted');
  await app.fillField('Start at', '22:00');
  await capture('plan-conflict');
  await app.fillField('Expected dough temperature', '12');
  await app.getControl('button', /^Quiet hours/).scrollIntoViewIfNeeded();
  await capture('plan-kitchen');
  await app.pressButton(/^Quiet hours/);
  await capture('plan-quiet-hours');
  await app.launch('/recipes/long-text/plan?scale=0.5');
  await capture('plan-long-text');
});

test('first plan', async ({ app, capture }) => {
  await app.pressButton('Create a recipe');
  await app.fillField('Name', 'Flatbread');
  await app.fillField('Bread flour weight', '500');
  await app.fillField('Water weight', '320');
  await app.fillField('Salt weight', '10');
  await app.pressButton('Save');
  await app.pressButton('Plan');
  await capture('plan-untimed');
  await app.pressButton('Edit recipe');
  await app.pressButton(/^Use the bread stages/);
  await app.pressButton('Save');
  await app.selectOption('Start at');
  await app.selectOption('Today');
  await app.fillField('Start at', 'noon');
  await app.pressButtonAgain('Remind me to start');
  await app.pressButton('Allow alerts');
  await app.launch('/timers');
  await capture('upcoming-only');
  await app.advanceMinutes(75);
  await capture('upcoming-due');
});

test('saved plans', async ({ app, capture }) => {
  await launchWithSampleData(app, '/timers');
  await app.getControl('button', /croissants/i).scrollIntoViewIfNeeded();
  await capture('upcoming-list');
  await app.pressButton(/^Neapolitan/);
  await capture('upcoming-plan');
  await app.pressButton('Back');
  await app.advanceMinutes(25 * 60 + 30);
  await app.getText('Time to start').scrollIntoViewIfNeeded();
  await capture('upcoming-due-with-timers');
  await app.pressButton('View');
  await capture('upcoming-plan-due');
});

async function logReading(app, doughTemp, rise) {
  await app.pressButtonAgain('Log a reading');
  await app.fillField('Dough temperature', doughTemp);
  await app.fillField('Rise so far', rise);
  await app.pressButton('Save reading');
}

test('bulk monitor', async ({ app, capture }) => {
  await launchWithSampleData(app, '/bakes/sourdough-bake');
  await capture('bulk-empty');
  await app.pressButton('Log a reading');
  await app.pressButton('Save reading');
  await capture('bulk-reading-error');
  await app.fillField('Dough temperature', '22');
  await app.selectOption('Height');
  await capture('bulk-reading-height');
  await app.selectOption('Rise in %');
  await app.selectOption('10%');
  await app.pressButton('Save reading');
  await app.getText('Risen 10% of 65% at 22 °C').waitFor();
  await app.advanceMinutes(100);
  await app.pressButton('Mark as done');
  await logReading(app, '21', '25');
  await capture('bulk-estimate');
  await app
    .getControl('img', /^Rise chart/)
    .evaluate((chart) => chart.scrollIntoView({ block: 'end' }));
  await capture('bulk-chart');
  await app.getText('If the rest goes to plan').scrollIntoViewIfNeeded();
  await capture('bulk-projection');
  await app.pressButton(/^Target rise/);
  await capture('bulk-target');
  await app.pressButton('Close');
  await logReading(app, '12', '');
  await capture('bulk-unreliable');
});

test('finished bake', async ({ app, capture }) => {
  await launchWithSampleData(app, '/finished-bakes/sourdough-best');
  await capture('finished-bake');
  await app.getControl('img', /^Rise chart/).scrollIntoViewIfNeeded();
  await capture('finished-readings');
  await app.pressButton('Edit rating and note');
  await capture('finished-edit');
});

import { test } from '../support/fixtures';

test('timers', async ({ app, capture }) => {
  await app.openTab('Timers');
  await capture('timers-empty');
  await app.pressButton('Quick timer');
  await capture('timers-quick-sheet');
  await app.pressButton('Start timer');
  await capture('timers-permission');
  await app.pressButton('Not now');
  await capture('timers-denied');
  await app.pressButton('Allow alerts');
  await app.pressButton(/^10\smin timer/);
  await capture('timers-quick-timer');

  await app.runDevControl('Data', 'Load sample data');
  await app.launch('/timers');
  await capture('timers-list');
  await app.runDevControl('Notification permission', 'No exact alarms');
  await app.launch('/timers');
  await capture('timers-inexact');
});

test('guided bake', async ({ app, capture }) => {
  await app.runDevControl('Data', 'Load sample data');
  await app.pressButton('Allow alerts');
  await app.launch('/bakes/sourdough-bake');
  await capture('bake-running');
  await app.pressButton('All stages');
  await capture('bake-overview');
  await app.pressButton('Close');
  await app.pressButton(/Edit remaining time/);
  await capture('bake-remaining-time');
  await app.pressButton('Close');
  await app.advanceMinutes(45);
  await capture('bake-fold-due');

  await app.launch('/bakes/baguettes-bake');
  await capture('bake-due');
  await app.launch('/recipes/sourdough');
  await app.pressButton('Start bake');
  await app.pressControl('checkbox', /^Bread flour/);
  await app.pressControl('checkbox', /^Whole wheat/);
  await capture('bake-weighing');
  for (let stageIndex = 0; stageIndex < 7; stageIndex += 1) await app.pressButtonAgain('Done');
  await app.selectOption('4 stars');
  await capture('bake-review');
});

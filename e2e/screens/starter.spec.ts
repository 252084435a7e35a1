import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Great-grandmother Wilhelmina’s stone-ground wholegrain rye mother from Lüneburg';

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

function getGraph(app) {
  return app.getControl('img', /^Rise graph/);
}

test('a first starter', async ({ app, capture }) => {
  await app.openTab('Starter');
  await capture('starter-empty');
  await app.pressButton('Read the 14-day guide');
  await capture('starter-guide');
  await app.pressButton('Back');

  await app.pressButton('Create starter');
  await capture('starter-form');
  await app.selectOption('Earlier');
  await app.fillField('Fed at', '11:30 PM');
  await app.pressButton('Save');
  await capture('starter-form-errors');
  await app.fillField('Name', LONG_NAME);
  await app.selectOption('Not yet');
  await app.getControl('switch', 'Kept in the fridge').scrollIntoViewIfNeeded();
  await capture('starter-form-schedule');
  await app.pressButton('Save');
  await app.pressButton('Not now');
  await capture('starter-unfed');

  await app.pressButton('Log feeding');
  await capture('starter-feeding');
  await app.pressButton('Save feeding');
  await capture('starter-one-feeding');
  await app.pressButton('Log rise');
  await app.fillField('Risen to', '52');
  await app.pressButton('Save rise');
  await capture('starter-rise-baseline');
  await app.fillField('Start height', '40');
  await app.pressButton('Save rise');
  await app.pressButton('Back');
  await capture('starter-list-alerts-off');
});

test('established starters', async ({ app, capture }) => {
  await app.runDevControl('Data', 'Load sample data');
  await app.pressButton('Allow alerts');
  await app.openTab('Starter');
  await capture('starter-list');
  await app.pressButton(/^Hungry/);
  await capture('starter-overdue');
  await app.pressButton('Back');

  await app.pressButton(/^Rye mother/);
  await getGraph(app).tap({ position: { x: 190, y: 80 } });
  await capture('starter-detail');
  await app.selectOption('Week');
  await capture('starter-graph-week');
  await app.selectOption('Month');
  await capture('starter-graph-month');
  await scrollToTop(app.getText('Strong and lively'));
  await capture('starter-tools');
  await app.pressButton(/^Build for a bake/);
  await capture('starter-build');
  await app.pressButton('Close');
  await app.pressButton(/^Troubleshooting/);
  await capture('starter-troubleshooting');
  await app.pressButton('Back');
  await app.pressButton('Show all entries');
  await capture('starter-history');
  await app.pressButton(/^Risen.*10:30/);
  await capture('starter-edit-rise');

  await app.launch('/starters/chilled');
  await capture('starter-fridge');
  await app.launch('/starters/young');
  await capture('starter-young');
  await app.advanceMinutes(6 * 60);
  await capture('starter-immature');
  await app.launch('/starters/archived');
  await capture('starter-archived');
});

test('two years of starter logs', async ({ app, capture }) => {
  await app.runDevControl('Data', 'Load two years of starter logs');
  await app.pressButton('Allow alerts');
  await app.openTab('Starter');
  await app.pressButton(/^Bakery levain/);
  await app.selectOption('All');
  await expect(getGraph(app)).toHaveAccessibleName(/1,000 feedings/);
  await getGraph(app).tap({ position: { x: 120, y: 80 } });
  await capture('starter-graph-two-years');
  await app.pressButton('More options');
  await app.pressButton(/^Archive/);
  await capture('starter-list-archived');
});

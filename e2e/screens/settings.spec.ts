import { test } from '../support/fixtures';

test('settings', async ({ app, capture }) => {
  await app.pressButton('Settings');
  await capture('settings');
  await app.runDevControl('Notification permission', 'No exact alarms');
  await app.launch('/settings');
  await app.getControl('button', 'Allow exact alarms').scrollIntoViewIfNeeded();
  await capture('settings-alerts');
});

test('database states', async ({ app, capture }) => {
  await app.runDevControl('Data', 'Load sample data');
  await app.pressButton('Allow alerts');
  await app.getText('Country sourdough').waitFor();
  await app.runDevControl('Database', 'Fails to read');
  await app.pressButton(/^Country sourdough/);
  await capture('database-error');
  await app.runDevControl('Database', 'Never answers');
  await app.pressButton('Retry');
  await capture('database-loading');
});

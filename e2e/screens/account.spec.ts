import { createEmail } from '../support/account';
import { test } from '../support/fixtures';

test('account', async ({ server, app, capture, context }) => {
  const email = createEmail();
  await app.pressButton('Settings');
  await app.getControl('button', 'Delete my data').scrollIntoViewIfNeeded();
  await capture('account-signed-out');
  await app.pressButton('Sign in');
  await capture('account-email');
  await app.pressButton('What we store');
  await capture('account-privacy');
  await app.pressButton('Back');

  await context.setOffline(true);
  await app.fillField('Email', email);
  await app.pressButton('Send code');
  await capture('account-email-offline');
  await context.setOffline(false);
  await app.pressButton('Send code');
  const code = await server.takeSignInCode(email);
  await app.fillField('6-digit code', code === '000000' ? '111111' : '000000');
  await capture('account-code-wrong');
  await app.fillField('6-digit code', code);
  await app.getControl('button', 'Sign out').scrollIntoViewIfNeeded();
  await capture('account-signed-in');

  await context.setOffline(true);
  await app.pressButton('Back up now');
  await capture('account-backup-failed');
  await app.pressButton('Delete my data');
  await app.pressButton('Delete everything');
  await capture('account-delete-confirm');
  await app.pressButton('Delete');
  await capture('account-delete-offline');
});

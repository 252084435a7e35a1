import { readFile } from 'node:fs/promises';

import { completeSignIn, createEmail } from '../support/account';
import { createAppDriver } from '../support/app';
import { expect, test } from '../support/fixtures';

async function openSettingsWithSampleData(app) {
  await app.launch();
  await app.runDevControl('Data', 'Load sample data');
  await app.pressButton('Allow alerts');
  await app.pressButton('Settings');
}

async function deleteData(app) {
  await app.pressButton('Delete my data');
  await app.pressButton('Delete everything');
  await app.pressButton('Delete');
  await expect(app.getText('No recipes yet')).toBeVisible();
}

test('backs up, restores in a fresh browser profile and deletes the account', async ({
  app,
  browser,
  server,
}) => {
  const email = createEmail();
  await openSettingsWithSampleData(app);
  await app.pressButton('Sign in');
  await completeSignIn(app, server, email);
  await expect(app.getText('Everything is backed up')).toBeVisible();

  const newProfile = await browser.newContext();
  await newProfile.addInitScript((url) => localStorage.setItem('dev.serverUrl', url), server.url);
  const newPhone = createAppDriver(await newProfile.newPage());
  await newPhone.launch('/sign-in');
  await completeSignIn(newPhone, server, email);
  await expect(newPhone.getText(/^Added or updated: 6 recipes, 1 note, 4 bakes/)).toBeVisible();
  await newPhone.pressButton('OK');
  await newPhone.pressButton('Allow alerts');
  await expect(newPhone.getText('Poolish baguettes')).toBeVisible();

  await newPhone.pressButton('Settings');
  await deleteData(newPhone);
  await app.pressButton('Back up now');
  await expect(app.getText('You have been signed out')).toBeVisible();
  await newProfile.close();
});

test('exports, deletes and imports identical data', async ({ app, page }) => {
  async function exportFile() {
    const download = page.waitForEvent('download');
    await app.pressButton(/^Export to a file/);
    return (await download).path();
  }

  await openSettingsWithSampleData(app);
  const originalPath = await exportFile();
  await deleteData(app);

  await app.pressButton('Settings');
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton(/^Import from a file/);
  await (await fileChooser).setFiles(originalPath);
  await app.pressButton('OK');

  expect(await readFile(await exportFile(), 'utf8')).toBe(await readFile(originalPath, 'utf8'));
});

test("deletes an account from the server's web page", async ({ page, server }) => {
  const email = createEmail();
  await page.goto(`${server.url}/delete-account`);
  await completeSignIn(createAppDriver(page), server, email);
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
});

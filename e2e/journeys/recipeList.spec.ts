import { expect, test } from '../support/fixtures';

test('scrolls to the last of 100 recipes', async ({ app, page }) => {
  await app.launch();
  await app.runDevControl('Notification permission', 'Allowed');
  await app.runDevControl('Data', 'Load 100 recipes');
  await app.getText('Brioche 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.getText('Whole wheat sourdough 5')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

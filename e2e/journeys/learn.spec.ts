import { expect, test } from '../support/fixtures';

/** Moves two fingers from 60 px to 180 px apart. The recognizer ignores the first 30 px. */
async function pinchOpen(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  for (let radius = 30; radius <= 90; radius += 4) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: x - radius, y },
        { id: 1, x: x + radius, y },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('buys a pack while signed out and plays its video after a restart', async ({
  app,
  page,
  server,
}) => {
  await app.launch('/learn');
  await app.selectOption('Videos');
  await app.pressButton(/^Stretch a pizza/);
  await app.pressButton('Buy for $4.99');
  await expect(app.getText('Owned')).toBeVisible();

  await app.reload();
  const fileResponse = page.waitForResponse(`${server.url}/media/files/stretch-pizza.mp4?*`);
  await app.pressButton(/^Stretch a pizza/);

  expect((await fileResponse).status()).toBe(206);
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(1);
});

test('opens a viewed infographic while the server is unreachable', async ({
  app,
  page,
  server,
}) => {
  const image = app.getControl('img', /^The poke test/);
  await app.launch('/lessons/poke-test');
  await expect(image).toBeVisible();

  await page.route(`${server.url}/**`, (route) => route.abort());
  await app.reload();

  await expect(image).toHaveJSProperty('naturalWidth', 1170);
});

test('zooms an infographic around the focal point of a pinch', async ({
  app,
  page,
  server: _server,
}) => {
  const focalPoint = { x: 120, y: 400 };
  const image = app.getControl('img', /^The poke test/);
  await app.launch('/lessons/poke-test');
  await expect(image).toBeVisible();
  const initialBox = await image.boundingBox();

  await pinchOpen(page, focalPoint);

  await expect(app.getControl('button', 'Zoom out')).toBeEnabled();
  await expect(async () => {
    const { x, y, width } = await image.boundingBox();
    const scale = width / initialBox.width;
    expect(scale).toBeGreaterThan(1.5);
    expect((focalPoint.x - x) / scale).toBeCloseTo(focalPoint.x - initialBox.x, -1);
    expect((focalPoint.y - y) / scale).toBeCloseTo(focalPoint.y - initialBox.y, -1);
  }).toPass({ timeout: 5000 });
});

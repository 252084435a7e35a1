import { expect, test as base } from '@playwright/test';

import { createAppDriver } from './app';
import { captureScreen } from './capture';
import { startDevServer } from './devServer';

export { expect };

/** A Friday morning in Berlin. The page's clock starts here and keeps running. */
const START_TIME = new Date('2027-01-08T10:48:00+01:00');

const SAFE_AREA_INSETS = { regular: { top: 47, bottom: 34 }, small: { top: 20, bottom: 0 } };

export const test = base.extend({
  /** A fresh install that has not been launched. An uncaught error fails the test. */
  app: async ({ page }, provide, { project }) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    // Against Metro, a saved file would otherwise reload the page in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await page.clock.install({ time: START_TIME });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS[project.name === 'small' ? 'small' : 'regular'],
    });

    await provide(createAppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },

  /** The real server. The app uses it from its next launch. */
  server: async ({ context }, provide) => {
    const server = await startDevServer();
    await context.addInitScript((url) => localStorage.setItem('dev.serverUrl', url), server.url);
    await provide(server);
    await server.stop();
  },

  /** Launches the app, with larger text in the `small` project, and captures named screenshots. */
  capture: async ({ app, page }, provide, { project }) => {
    await app.launch();
    if (project.name === 'small') {
      await app.pressButton('Settings');
      await app.pressControl('switch', 'Larger text and buttons');
      await app.pressButtonAgain('Back');
    }
    await provide((name) => captureScreen(page, project.name, name));
  },
});

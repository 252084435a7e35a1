import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const PREVIEW_URL = 'http://127.0.0.1:8091';
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Undefined leaves the choice to Playwright, which then needs its own browser installed. */
function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = BROWSER_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

// APP_URL points the tests at a running `npm run dev`, which skips the export.
const appUrl = process.env.APP_URL;

export default defineConfig({
  outputDir: 'output/test-results',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: appUrl ?? PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'bench', testDir: 'e2e/bench', timeout: 900_000, workers: 1 },
    { name: 'light', testDir: 'e2e/screens' },
    { name: 'dark', testDir: 'e2e/screens', use: { colorScheme: 'dark' } },
    { name: 'small', testDir: 'e2e/screens', use: { viewport: { width: 320, height: 568 } } },
  ],
  webServer: appUrl
    ? undefined
    : {
        command: 'npm run preview',
        url: PREVIEW_URL,
        timeout: 600_000,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
});

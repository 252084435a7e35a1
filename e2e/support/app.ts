// Drives the dev entry in Chromium as a baker would: by role, label and visible text.
import { expect } from '@playwright/test';

const DOUBLE_TAP_INTERVAL_MS = 500;

export function createAppDriver(page) {
  /** Returns the last visible match, which is in the topmost layer. */
  function getControl(role, name) {
    return page.getByRole(role, { name, exact: true }).last();
  }

  async function waitUntilLaunched() {
    await expect(page.getByRole('button').first()).toBeVisible({ timeout: 120_000 });
  }

  function pressControl(role, name) {
    return getControl(role, name).click();
  }

  return {
    getControl,
    pressControl,
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    getField: (label) => getControl('textbox', label),
    pressButton: (name) => pressControl('button', name),
    selectOption: (name) => pressControl('radio', name),
    openTab: (name) => pressControl('tab', new RegExp(`^${name}`)),
    fillField: (label, text) => getControl('textbox', label).fill(text),
    /** Presses a button that was just pressed, late enough not to be a double tap. */
    async pressButtonAgain(name) {
      await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
      await pressControl('button', name);
    },
    /** Loads the app at `path`, as a cold start does. */
    async launch(path = '/') {
      await page.goto(path);
      await waitUntilLaunched();
    },
    async reload() {
      await page.reload();
      await waitUntilLaunched();
    },
    runDevControl: (group, label) =>
      page.evaluate(
        (expected) =>
          globalThis.devControls
            .find((control) => control.group === expected.group && control.label === expected.label)
            .run(),
        { group, label },
      ),
    advanceMinutes: (minutes) => page.clock.fastForward(minutes * 60_000),
  };
}

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const ANIMATION_DURATION_MS = 500;

/** Writes output/screenshots/<project>/<name>.png and checks the screen with axe. */
export async function captureScreen(page, projectName, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `output/screenshots/${projectName}/${name}.png` });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
  );
  expect.soft(findings, `axe violations on ${name}`).toEqual([]);
}

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const ANIMATION_DURATION_MS = 500;

/**
 * Runs in the page. A browser ignores the hitSlop of chips. An ingredient's details line has a
 * full-size equivalent in its row's menu.
 */
function listSmallTouchTargets() {
  const controls = document.querySelectorAll(
    'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]',
  );
  return [...controls].flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    const label = control.ariaLabel ?? control.textContent;
    const isChip = getComputedStyle(control).borderRadius === '999px';
    const isLargeEnough = Math.round(Math.min(width, height)) >= (isChip ? 40 : 48);
    const isExempt = width === 0 || label.includes(' details: ');
    return isLargeEnough || isExempt ? [] : [`${label}: ${width} × ${height}`];
  });
}

/** Writes output/screenshots/<project>/<name>.png and checks the screen's accessibility. */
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
  expect.soft(await page.evaluate(listSmallTouchTargets), `small targets on ${name}`).toEqual([]);
}

// Sentences about a recipe that several screens and documents share.
import { getStageReminders } from '@/lib/bake';
import type { Formula } from '@/lib/formula';
import type { Stage } from '@/lib/recipe';

import { formatDurationMin, formatDurationSec } from './durations';
import type { Formatter } from './formatter';
import { t } from './i18n';

/** Says what the percentages refer to, then each hydration figure that differs from the main one. */
export function describeFormulaBasis(
  { formatPercent, formatWeight }: Formatter,
  formula: Formula,
): string[] {
  const { hydrationPct, prefermentedFlourPct, addedFlourBasisWaterPct, effectiveHydrationPct } =
    formula;
  if (hydrationPct === undefined) return [t('recipes.formula.noFlour')];

  const flour = formatWeight(formula.totalFlourGrams);
  const lines = [
    prefermentedFlourPct
      ? t('recipes.formula.basisWithPreferment', {
          flour,
          pct: formatPercent(prefermentedFlourPct),
        })
      : t('recipes.formula.basis', { flour }),
  ];
  const addedBasisText = formatPercent(addedFlourBasisWaterPct ?? hydrationPct);
  if (addedBasisText !== formatPercent(hydrationPct)) {
    lines.push(t('recipes.formula.addedFlourBasis', { pct: addedBasisText }));
  }
  const effectiveText = formatPercent(effectiveHydrationPct ?? hydrationPct);
  if (effectiveText !== formatPercent(hydrationPct)) {
    lines.push(t('recipes.formula.effectiveHydration', { pct: effectiveText }));
  }
  return lines;
}

export function formatStageDuration({ durationMin }: Pick<Stage, 'durationMin'>): string {
  return durationMin > 0 ? formatDurationMin(durationMin) : t('recipes.stages.untimed');
}

/** "Fold every 30 min, 4 times". */
export function describeStageReminders(stage: Stage): string | undefined {
  const reminders = getStageReminders(stage, t('timers.fold'));
  if (!reminders || reminders.count === 0) return undefined;
  return t('recipes.stages.reminders', {
    label: reminders.label,
    count: reminders.count,
    interval: formatDurationSec(reminders.intervalSec),
  });
}

/** "× 12.45". */
export function formatScaleFactor({ formatValue }: Formatter, factor: number): string {
  return t('format.factor', { factor: formatValue(factor, 'unitless') });
}

import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { getFeedingRatio, getFeedingWeights } from '@/lib/starter/feeding';
import type { StarterLog } from '@/lib/starter/starter';

import { formatRatio, formatRise } from '../starterText';

/** "Fed 1:2:2" or "Risen 120%". */
export function formatLogTitle(formatter: Formatter, log: StarterLog): string {
  if (log.type === 'rise') {
    return t('starter.history.risen', { percent: formatRise(formatter, log.risePct ?? 0) });
  }
  const ratio = getFeedingRatio(log);
  return ratio
    ? t('starter.history.fedAtRatio', { ratio: formatRatio(formatter, ratio) })
    : t('starter.history.fed');
}

/** "25 + 50 + 50 g · 24 °C · 40 mm". */
export function describeMeasurements(formatter: Formatter, log: StarterLog): string {
  const weights = getFeedingWeights(log);
  const weightTexts = weights && [
    formatter.formatValue(weights.retainedStarterGrams, 'weight'),
    formatter.formatValue(weights.flourGrams, 'weight'),
    formatter.formatWeight(weights.waterGrams),
  ];
  return joinDetails(
    weightTexts?.join(' + '),
    log.tempC !== undefined && formatter.formatTemperature(log.tempC),
    log.heightMm !== undefined && formatter.formatQuantity(log.heightMm, 'millimetres'),
  );
}

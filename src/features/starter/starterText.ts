import { formatApproximateDuration } from '@/i18n/durations';
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { getAge } from '@/lib/starter/age';
import type { FeedingRatio } from '@/lib/starter/feeding';
import type { Starter } from '@/lib/starter/starter';
import type { StarterStatus } from '@/lib/starter/status';
import { MS_PER_MIN } from '@/lib/time';

/** A forecast to the minute would claim more precision than it has. */
const FORECAST_STEP_MS = 15 * MS_PER_MIN;

/** "1:2:2". */
export function formatRatio({ formatNumber }: Formatter, ratio: FeedingRatio): string {
  return [1, ratio.flourParts, ratio.waterParts].map((parts) => formatNumber(parts, 1)).join(':');
}

export function formatRise({ formatPercent }: Formatter, risePct: number): string {
  return formatPercent(Math.round(risePct));
}

/** "Rye · 8 months old". */
export function describeStarter({ flourType, establishedAt }: Starter, now: number): string {
  const { count, unit } = getAge(establishedAt, now);
  return joinDetails(flourType, t(`starter.age.${unit}`, { count }));
}

function describeLastFeeding(lastFedAt: number, now: number): string {
  const elapsedMin = (now - lastFedAt) / MS_PER_MIN;
  if (elapsedMin < 1) return t('starter.status.fedJustNow');
  return t('starter.status.fedAgo', { duration: formatApproximateDuration(elapsedMin) });
}

/** "Rising · fed 3 h ago". */
export function describePhase({ phase, lastFedAt }: StarterStatus, now: number): string {
  return joinDetails(
    t(`starter.phases.${phase}`),
    lastFedAt !== undefined && describeLastFeeding(lastFedAt, now),
  );
}

/** "Peaks around 12:30 PM". */
export function formatHeadline(formatter: Formatter, status: StarterStatus, now: number): string {
  if (status.phase === 'rising') {
    const peakTime = Math.round(status.forecast.time / FORECAST_STEP_MS) * FORECAST_STEP_MS;
    const key = status.forecast.isLowConfidence ? 'roughRising' : 'rising';
    return t(`starter.headlines.${key}`, { time: formatter.formatDayAndTime(peakTime, now) });
  }
  if (status.phase === 'peak' && status.forecast.isLowConfidence) {
    return t('starter.headlines.roughPeak');
  }
  return t(`starter.headlines.${status.phase}`);
}

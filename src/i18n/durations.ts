import { joinDuration, splitDuration } from '@/lib/time';

import { t } from './i18n';

const HOURS_PER_DAY = 24;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "1 h 30 min", "45 min" or "20 s". */
export function formatDurationSec(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(Math.round(durationSec));
  const parts = [
    hours > 0 && t('format.hours', { count: hours }),
    minutes > 0 && t('format.minutes', { count: minutes }),
    seconds > 0 && t('format.seconds', { count: seconds }),
  ];
  return parts.filter(Boolean).join(' ') || t('format.minutes', { count: 0 });
}

export function formatDurationMin(durationMin: number): string {
  return formatDurationSec(joinDuration({ minutes: Math.round(durationMin) }));
}

/** One rounded unit: "45 min", "20 h" or "2 days". */
export function formatApproximateDuration(durationMin: number): string {
  if (durationMin < 100) return t('format.minutes', { count: Math.round(durationMin) });
  const hours = Math.round(durationMin / 60);
  if (hours < 2 * HOURS_PER_DAY) return t('format.hours', { count: hours });
  return t('format.days', { count: Math.round(hours / HOURS_PER_DAY) });
}

/** "3:42:10" or "08:41". A negative value counts up: "+02:05". */
export function formatCountdown(remainingSec: number): string {
  const { hours, minutes, seconds } = splitDuration(Math.abs(remainingSec));
  const sign = remainingSec < 0 ? '+' : '';
  const hourPrefix = hours > 0 ? `${hours}:` : '';
  return `${sign}${hourPrefix}${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

/** Like `formatCountdown`, but from one hour on it changes only once a minute: "3h 42m". */
export function formatCompactCountdown(remainingSec: number): string {
  const { hours, minutes } = splitDuration(Math.abs(remainingSec));
  if (hours === 0) return formatCountdown(remainingSec);
  return `${remainingSec < 0 ? '+' : ''}${t('format.compactDuration', { hours, minutes })}`;
}

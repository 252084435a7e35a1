import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { MS_PER_DAY } from '@/lib/time';

import type { DeviceLocale } from './deviceLocale';
import { t } from './i18n';

/** Every time is in epoch milliseconds. */
export interface DateFormatter {
  formatDateTime(time: number, options: Intl.DateTimeFormatOptions): string;
  /** "2:30 PM" or "14:30". */
  formatTime(time: number): string;
  /** "Jan 2", with the year when it is more than half a year away. */
  formatDate(time: number, now: number): string;
  /** "today", "yesterday", "3 days ago", then the date. */
  formatPastDay(time: number, now: number): string;
  /** The time, preceded by the weekday or the date when it is not today. */
  formatDayAndTime(time: number, now: number): string;
}

const DAYS_PER_WEEK = 7;
const MAX_YEARLESS_DISTANCE_MS = 180 * MS_PER_DAY;

export function createDateFormatter({ languageTag, is24HourClock }: DeviceLocale): DateFormatter {
  // The runtime supplies the time zone: Hermes throws on some names that a device reports.
  const deviceOptions: Intl.DateTimeFormatOptions = { hourCycle: is24HourClock ? 'h23' : 'h12' };

  // Constructing an Intl.DateTimeFormat is slow on Hermes.
  const intlFormats = new Map<string, Intl.DateTimeFormat>();

  function formatDateTime(time: number, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const intlFormat =
      intlFormats.get(cacheKey) ??
      new Intl.DateTimeFormat(languageTag, { ...deviceOptions, ...options });
    intlFormats.set(cacheKey, intlFormat);
    // The app's fonts lack the narrow no-break space that some platforms put before "PM".
    return intlFormat.format(time).replace(/\u202f/g, '\u00a0');
  }

  function formatTime(time: number): string {
    return formatDateTime(time, { hour: 'numeric', minute: '2-digit' }).replace(/ /g, '\u00a0');
  }

  function formatDate(time: number, now: number): string {
    return formatDateTime(time, {
      month: 'short',
      day: 'numeric',
      year: Math.abs(now - time) < MAX_YEARLESS_DISTANCE_MS ? undefined : 'numeric',
    });
  }

  return {
    formatDateTime,
    formatTime,
    formatDate,
    formatPastDay(time, now) {
      const dayCount = differenceInCalendarDays(now, time);
      if (dayCount <= 0) return t('format.today');
      return dayCount < DAYS_PER_WEEK
        ? t('format.daysAgo', { count: dayCount })
        : formatDate(time, now);
    },
    formatDayAndTime(time, now) {
      const dayCount = Math.abs(differenceInCalendarDays(time, now));
      if (dayCount === 0) return formatTime(time);
      const day =
        dayCount < DAYS_PER_WEEK
          ? formatDateTime(time, { weekday: 'short' })
          : `${formatDate(time, now)},`;
      return `${day} ${formatTime(time)}`;
    },
  };
}

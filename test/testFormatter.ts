import { createFormatter } from '@/i18n/formatter';

const US_LOCALE = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  groupSeparator: ',',
  is24HourClock: false,
  timeZone: undefined,
};

export const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  decimalSeparator: ',',
  groupSeparator: '.',
  is24HourClock: true,
  timeZone: undefined,
};

export function createTestFormatter({ locale = US_LOCALE, weightUnit = 'g', tempUnit = 'C' } = {}) {
  return createFormatter(locale, { weightUnit, tempUnit });
}

/** Replaces no-break spaces, so that an expected string can be written with plain ones. */
export function normalizeSpaces(text) {
  return text.replaceAll('\u00a0', ' ');
}

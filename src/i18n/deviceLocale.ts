export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: string;
  groupSeparator: string;
  is24HourClock: boolean;
  /** A change replaces the formatter, whose cached formats keep the zone of their creation. */
  timeZone: string | undefined;
}

/** For a device that reports no preference of its own. */
export function is24HourLanguage(languageTag: string): boolean {
  return !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
}

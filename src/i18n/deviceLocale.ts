export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: string;
  groupSeparator: string;
  /** Undefined leaves the choice to `languageTag`. */
  is24HourClock: boolean | undefined;
  /** A change replaces the formatter, whose cached formats keep the zone of their creation. */
  timeZone: string | undefined;
}

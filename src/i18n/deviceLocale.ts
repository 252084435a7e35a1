export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: string;
  groupSeparator: string;
  /** Undefined leaves the choice to `languageTag`. */
  is24HourClock: boolean | undefined;
  /** An IANA name. Undefined means the runtime's time zone. */
  timeZone: string | undefined;
}

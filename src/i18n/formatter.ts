import type { UnitSettings } from '@/lib/units';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import type { DeviceLocale } from './deviceLocale';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';

/** Formats for the device's region and the baker's units. */
export interface Formatter extends NumberFormatter, DateFormatter {
  locale: DeviceLocale;
  units: UnitSettings;
}

export function createFormatter(locale: DeviceLocale, units: UnitSettings): Formatter {
  return { locale, units, ...createNumberFormatter(locale, units), ...createDateFormatter(locale) };
}

import { convertToDisplayUnit, type Quantity, type UnitSettings } from '@/lib/units';

import type { DeviceLocale } from './deviceLocale';
import { t } from './i18n';

/** Every value is in stored units (grams, °C) and is shown in the baker's units. */
export interface NumberFormatter {
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** The number alone: "1,770". */
  formatValue(value: number, quantity: Quantity): string;
  /** The number without grouping, as a field shows it: "1770". */
  formatInputText(value: number, quantity: Quantity): string;
  /** The number and its unit: "1,770 g". */
  formatQuantity(value: number, quantity: Quantity): string;
  formatWeight(grams: number): string;
  formatPercent(pct: number): string;
  formatTemperature(tempC: number): string;
  getUnitLabel(quantity: Quantity): string;
  /** Replaces each `{tempC:230}` token in bundled text. */
  formatTemperatureTokens(text: string): string;
}

const NO_BREAK_SPACE = '\u00a0';
const OVEN_MIN_TEMP_C = 120;
const OVEN_DIAL_STEP_F = 25;

/** Shows about three significant digits of small values, so that none of them appears as zero. */
function getFractionDigits(displayValue: number, quantity: Quantity, units: UnitSettings): number {
  if (quantity === 'temperature' || quantity === 'temperatureDifference') return 1;
  const magnitude = Math.abs(displayValue);
  if (magnitude < 0.001) return 5;
  if (magnitude < 1) return 3;
  const isOunces = quantity === 'weight' && units.weightUnit === 'oz';
  if (isOunces || quantity === 'unitless') return 2;
  return quantity === 'weight' && magnitude < 10 ? 2 : 1;
}

// Constructing an Intl.NumberFormat is slow on Hermes.
const intlFormats = new Map<number, Intl.NumberFormat>();

function formatDigits(
  value: number,
  maximumFractionDigits: number,
  decimalSeparator: string,
  groupSeparator: string,
): string {
  const intlFormat =
    intlFormats.get(maximumFractionDigits) ??
    new Intl.NumberFormat('en-US', { maximumFractionDigits });
  intlFormats.set(maximumFractionDigits, intlFormat);
  // The separators come from the device, where they can differ from those of its language.
  return intlFormat
    .format(value)
    .replace(/^-0$/, '0')
    .replace(/[.,]/g, (separator) => (separator === '.' ? decimalSeparator : groupSeparator));
}

function getUnitLabels({ weightUnit, tempUnit }: UnitSettings): Record<Quantity, string> {
  const labels = t('format.unit', { returnObjects: true });
  return {
    ...labels,
    weight: labels[weightUnit],
    temperature: labels[tempUnit],
    temperatureDifference: labels[tempUnit],
    unitless: '',
  };
}

export function createNumberFormatter(locale: DeviceLocale, units: UnitSettings): NumberFormatter {
  const unitLabels = getUnitLabels(units);

  function formatNumber(value: number, maxFractionDigits = 0): string {
    return formatDigits(value, maxFractionDigits, locale.decimalSeparator, locale.groupSeparator);
  }

  function formatConverted(value: number, quantity: Quantity, groupSeparator: string): string {
    const displayValue = convertToDisplayUnit(value, quantity, units);
    return formatDigits(
      displayValue,
      getFractionDigits(displayValue, quantity, units),
      locale.decimalSeparator,
      groupSeparator,
    );
  }

  function appendUnit(numberText: string, quantity: Quantity): string {
    const separator = quantity === 'percent' || quantity === 'unitless' ? '' : NO_BREAK_SPACE;
    return `${numberText}${separator}${unitLabels[quantity]}`;
  }

  function formatQuantity(value: number, quantity: Quantity): string {
    return appendUnit(formatConverted(value, quantity, locale.groupSeparator), quantity);
  }

  function formatRoundedTemperature(tempC: number): string {
    const step = units.tempUnit === 'F' && tempC >= OVEN_MIN_TEMP_C ? OVEN_DIAL_STEP_F : 1;
    const displayValue = convertToDisplayUnit(tempC, 'temperature', units);
    return appendUnit(formatNumber(Math.round(displayValue / step) * step), 'temperature');
  }

  return {
    formatNumber,
    formatQuantity,
    getUnitLabel: (quantity) => unitLabels[quantity],
    formatValue: (value, quantity) => formatConverted(value, quantity, locale.groupSeparator),
    formatInputText: (value, quantity) => formatConverted(value, quantity, ''),
    formatWeight: (grams) => formatQuantity(grams, 'weight'),
    formatPercent: (pct) => formatQuantity(pct, 'percent'),
    formatTemperature: (tempC) => formatQuantity(tempC, 'temperature'),
    formatTemperatureTokens: (text) =>
      text.replace(/\{tempC:(\d+(?:\.\d+)?)\}/g, (_, tempC: string) =>
        formatRoundedTemperature(Number(tempC)),
      ),
  };
}

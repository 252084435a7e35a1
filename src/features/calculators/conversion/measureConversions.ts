import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import {
  type ConversionInputs,
  getGramsPerMeasureUnit,
  GRAMS_PER_MASS_UNIT,
  isMassUnit,
  MASS_UNITS,
  type MassUnit,
  type MeasureUnit,
  selectVolumeUnit,
  VOLUME_UNITS,
} from '@/lib/calculators/conversion';
import { findCatalogEntry } from '@/lib/ingredientCatalog';
import { roundWeight } from '@/lib/roundWeight';
import { WEIGHT_UNITS } from '@/lib/units';

import {
  createFigure,
  type Figure,
  formatFigure,
  INCOMPLETE_CALCULATION,
} from '../shared/calculation';
import { addCatalogIngredient, buildNoteOptions, type Conversion } from './conversion';

export const VOLUME_MODE_UNITS = [...VOLUME_UNITS, ...WEIGHT_UNITS];

const OTHER_WEIGHT_UNIT = { g: 'oz', oz: 'g' } as const;

export function getUnitName(unit: MeasureUnit): string {
  return t(`calculators.conversion.unitNames.${unit}`);
}

function createMeasureFigure(
  { formatValue }: Formatter,
  amount: number,
  unit: MeasureUnit,
): Figure {
  const isSingleCup = unit === 'cup' && amount <= 1;
  return {
    value: formatValue(amount, 'unitless'),
    unit: isSingleCup ? t('calculators.conversion.singleCup') : getUnitName(unit),
  };
}

/** Answers in the baker's unit, unless the amount is already in it. */
export function buildWeightConversion(
  formatter: Formatter,
  { amount, unit }: ConversionInputs['weight'],
): Conversion {
  if (amount === undefined) return INCOMPLETE_CALCULATION;
  const { weightUnit } = formatter.units;
  const targetUnit = unit === weightUnit ? OTHER_WEIGHT_UNIT[weightUnit] : weightUnit;

  function convertAmount(sourceAmount: number, newUnit: MassUnit): Figure {
    const grams = sourceAmount * GRAMS_PER_MASS_UNIT[unit];
    return createMeasureFigure(formatter, grams / GRAMS_PER_MASS_UNIT[newUnit], newUnit);
  }

  const source = formatFigure(convertAmount(amount, unit));
  const target = convertAmount(amount, targetUnit);
  return {
    answer: {
      label: t('calculators.conversion.source', { source }),
      ...target,
      detail: t('calculators.conversion.equation', {
        source: formatFigure(convertAmount(1, unit)),
        target: formatFigure(convertAmount(1, targetUnit)),
      }),
    },
    equivalents: MASS_UNITS.filter((other) => other !== unit && other !== targetUnit).map((other) =>
      convertAmount(amount, other),
    ),
    saveOptions: buildNoteOptions(source, formatFigure(target)),
  };
}

/** Turns cups and spoons into a weight, and a weight into cups or spoons. */
export function buildVolumeConversion(
  formatter: Formatter,
  { amount, unit, ingredientName }: ConversionInputs['volume'],
): Conversion {
  const gramsPerCup = findCatalogEntry(ingredientName)?.gramsPerCup;
  if (amount === undefined || gramsPerCup === undefined) return INCOMPLETE_CALCULATION;
  const gramsPerUnit = getGramsPerMeasureUnit(gramsPerCup);
  const grams = amount * gramsPerUnit[unit];

  function convertAmount(newUnit: MeasureUnit): Figure {
    return createMeasureFigure(formatter, grams / gramsPerUnit[newUnit], newUnit);
  }

  const isFromWeight = isMassUnit(unit);
  const targetUnit = isFromWeight
    ? selectVolumeUnit(grams / gramsPerCup)
    : formatter.units.weightUnit;
  const roundedGrams = roundWeight(grams, formatter.units);
  const weight = createFigure(formatter, roundedGrams, 'weight');
  const source = `${formatFigure(convertAmount(unit))} ${ingredientName}`;
  const target = isFromWeight ? convertAmount(targetUnit) : weight;
  return {
    answer: {
      label: source,
      ...target,
      detail: t('calculators.conversion.perCup', { weight: formatter.formatWeight(gramsPerCup) }),
    },
    equivalents: VOLUME_MODE_UNITS.filter((other) => other !== unit && other !== targetUnit).map(
      convertAmount,
    ),
    saveOptions: {
      ...buildNoteOptions(source, formatFigure(target)),
      summary: t('calculators.conversion.saveIngredient', {
        name: ingredientName,
        weight: formatFigure(weight),
      }),
      getRecipeUpdate: (recipe) => addCatalogIngredient(recipe, ingredientName, roundedGrams),
    },
  };
}

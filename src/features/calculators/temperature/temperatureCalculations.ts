import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import {
  calculateIce,
  classifyWaterTemperature,
  getMixConditions,
  getPredictedDoughTemperature,
  getRequiredWaterTemperature,
  type TemperatureInputs,
  type WaterTempBand,
} from '@/lib/calculators/temperature';
import { getFactorCount, type MixConditions } from '@/lib/doughTemperature';
import { isInRange, KITCHEN_TEMP_C_RANGE } from '@/lib/limits';

import {
  type Calculation,
  createFigure,
  INCOMPLETE_CALCULATION,
  type SaveOptions,
} from '../shared/calculation';

const WATER_WARNINGS: Partial<Record<WaterTempBand, string>> = {
  belowFreezing: t('calculators.waterTemperature.outOfRange'),
  hot: t('calculators.waterTemperature.yeastCaution'),
  tooHot: t('calculators.waterTemperature.outOfRange'),
};

/** "20 + 22 + 0". */
function formatTerms({ formatValue }: Formatter, conditions: MixConditions): string {
  const { flourTempC, roomTempC, frictionC, prefermentTempC } = conditions;
  const terms = [
    formatValue(flourTempC, 'temperature'),
    formatValue(roomTempC, 'temperature'),
    formatValue(frictionC, 'temperatureDifference'),
  ];
  if (prefermentTempC !== undefined) terms.push(formatValue(prefermentTempC, 'temperature'));
  return terms.join(' + ');
}

function describeIce({ formatWeight }: Formatter, inputs: TemperatureInputs): string | undefined {
  const ice = calculateIce(inputs);
  if (ice.status !== 'required') return undefined;
  return t('calculators.waterTemperature.ice.summary', {
    ice: formatWeight(ice.iceGrams),
    tap: formatWeight(ice.tapGrams),
  });
}

/** The note has the `resultLines` that are present, followed by the conditions. */
function buildSaveOptions(
  { formatQuantity, formatTemperature }: Formatter,
  { flourTempC, roomTempC, frictionC, prefermentTempC }: MixConditions,
  resultLines: (string | undefined)[],
): SaveOptions {
  const lines = [
    ...resultLines,
    t('calculators.temperature.conditions', {
      flour: formatTemperature(flourTempC),
      room: formatTemperature(roomTempC),
      friction: formatQuantity(frictionC, 'temperatureDifference'),
    }),
    prefermentTempC !== undefined &&
      t('calculators.temperature.prefermentCondition', {
        temp: formatTemperature(prefermentTempC),
      }),
  ];
  return {
    summary: t('calculators.temperature.saveSummary'),
    note: {
      text: lines.filter(Boolean).join('\n'),
      ambientTempC: isInRange(roomTempC, KITCHEN_TEMP_C_RANGE) ? roomTempC : undefined,
    },
  };
}

export function buildWaterTemperatureCalculation(
  formatter: Formatter,
  inputs: TemperatureInputs,
): Calculation {
  const { targetTempC } = inputs;
  const conditions = getMixConditions(inputs);
  const waterTempC = getRequiredWaterTemperature(inputs);
  if (!conditions || targetTempC === undefined || waterTempC === undefined) {
    return INCOMPLETE_CALCULATION;
  }

  const warning = WATER_WARNINGS[classifyWaterTemperature(waterTempC)];
  const iceText = describeIce(formatter, inputs);
  const equation = t('calculators.waterTemperature.equation', {
    target: formatter.formatValue(targetTempC, 'temperature'),
    count: getFactorCount(conditions),
    terms: formatTerms(formatter, conditions),
  });
  const sentence = t('calculators.waterTemperature.note', {
    water: formatter.formatTemperature(waterTempC),
    dough: formatter.formatTemperature(targetTempC),
  });
  return {
    answer: {
      label: t('calculators.waterTemperature.result'),
      ...createFigure(formatter, waterTempC, 'temperature'),
      detail: iceText ?? equation,
      warning,
    },
    saveOptions: buildSaveOptions(formatter, conditions, [sentence, iceText ?? warning]),
  };
}

export function buildDoughTemperatureCalculation(
  formatter: Formatter,
  inputs: TemperatureInputs,
): Calculation {
  const { waterTempC } = inputs;
  const conditions = getMixConditions(inputs);
  const doughTempC = getPredictedDoughTemperature(inputs);
  if (!conditions || waterTempC === undefined || doughTempC === undefined) {
    return INCOMPLETE_CALCULATION;
  }

  const sentence = t('calculators.doughTemperature.note', {
    water: formatter.formatTemperature(waterTempC),
    dough: formatter.formatTemperature(doughTempC),
  });
  return {
    answer: {
      label: t('calculators.doughTemperature.result'),
      ...createFigure(formatter, doughTempC, 'temperature'),
      detail: t('calculators.doughTemperature.equation', {
        water: formatter.formatValue(waterTempC, 'temperature'),
        count: getFactorCount(conditions),
        terms: formatTerms(formatter, conditions),
      }),
    },
    saveOptions: buildSaveOptions(formatter, conditions, [sentence]),
  };
}

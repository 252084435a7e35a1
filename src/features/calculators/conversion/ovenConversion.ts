import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import {
  type ConversionInputs,
  convertDegrees,
  findNearestGasMark,
  GAS_MARKS,
  roundToDialSetting,
} from '@/lib/calculators/conversion';
import type { UnitSettings } from '@/lib/units';

import { type Figure, formatFigure, INCOMPLETE_CALCULATION } from '../shared/calculation';
import { buildNoteOptions, type Conversion } from './conversion';

const OTHER_SCALE = { C: 'F', F: 'C' } as const;

function createDegreesFigure(
  { formatNumber }: Formatter,
  degrees: number,
  scale: UnitSettings['tempUnit'],
): Figure {
  return { value: formatNumber(degrees, 1), unit: t(`format.unit.${scale}`) };
}

function buildGasMarkConversion(formatter: Formatter, mark: string): Conversion {
  const degrees = GAS_MARKS.find((entry) => entry.mark === mark)?.degrees;
  if (!degrees) return INCOMPLETE_CALCULATION;

  const { tempUnit } = formatter.units;
  const otherScale = OTHER_SCALE[tempUnit];
  const source = t('calculators.conversion.gasMark', { mark });
  const target = createDegreesFigure(formatter, degrees[tempUnit], tempUnit);
  const detail = formatFigure(createDegreesFigure(formatter, degrees[otherScale], otherScale));
  return {
    answer: { label: t('calculators.conversion.source', { source }), ...target, detail },
    saveOptions: buildNoteOptions(source, joinDetails(formatFigure(target), detail)),
  };
}

export function buildOvenConversion(
  formatter: Formatter,
  inputs: ConversionInputs['oven'],
): Conversion {
  const { scale } = inputs;
  if (scale === 'gas') return buildGasMarkConversion(formatter, inputs.gasMark);
  if (inputs.degrees === undefined) return INCOMPLETE_CALCULATION;

  const targetScale = OTHER_SCALE[scale];
  const degrees = convertDegrees(inputs.degrees, scale);
  const source = formatFigure(createDegreesFigure(formatter, inputs.degrees, scale));
  const exact = createDegreesFigure(formatter, degrees[targetScale], targetScale);
  const target = createDegreesFigure(
    formatter,
    roundToDialSetting(degrees, targetScale),
    targetScale,
  );
  const gasMark = findNearestGasMark(degrees.F);
  const gasText = gasMark && t('calculators.conversion.gasMark', { mark: gasMark.mark });
  const exactText =
    exact.value !== target.value &&
    t('calculators.conversion.roundedFrom', { temp: formatFigure(exact) });
  return {
    answer: {
      label: t('calculators.conversion.source', { source }),
      ...target,
      detail: joinDetails(gasText, exactText) || t('calculators.conversion.noGasMark'),
    },
    saveOptions: buildNoteOptions(source, joinDetails(formatFigure(target), gasText)),
  };
}

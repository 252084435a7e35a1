import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import {
  type ConversionInputs,
  convertDegrees,
  findNearestGasMark,
  GAS_MARKS,
  type GasMark,
} from '@/lib/calculators/conversion';
import type { UnitSettings } from '@/lib/units';

import { type Figure, formatFigure, INCOMPLETE_CALCULATION } from '../shared/calculation';
import { buildNoteOptions, type Conversion } from './conversion';

const OTHER_SCALE = { C: 'F', F: 'C' } as const;

function createDegreesFigure(
  { formatNumber }: Formatter,
  degrees: GasMark['degrees'],
  scale: UnitSettings['tempUnit'],
): Figure {
  return { value: formatNumber(degrees[scale], 1), unit: t(`format.unit.${scale}`) };
}

function buildGasMarkConversion(formatter: Formatter, mark: string): Conversion {
  const degrees = GAS_MARKS.find((entry) => entry.mark === mark)?.degrees;
  if (!degrees) return INCOMPLETE_CALCULATION;

  const { tempUnit } = formatter.units;
  const source = t('calculators.conversion.gasMark', { mark });
  const target = createDegreesFigure(formatter, degrees, tempUnit);
  const detail = formatFigure(createDegreesFigure(formatter, degrees, OTHER_SCALE[tempUnit]));
  return {
    answer: { label: t('calculators.conversion.source', { source }), ...target, detail },
    saveOptions: buildNoteOptions(source, joinDetails(formatFigure(target), detail)),
  };
}

export function buildOvenConversion(
  formatter: Formatter,
  inputs: ConversionInputs['oven'],
): Conversion {
  if (inputs.scale === 'gas') return buildGasMarkConversion(formatter, inputs.gasMark);
  if (inputs.degrees === undefined) return INCOMPLETE_CALCULATION;

  const degrees = convertDegrees(inputs.degrees, inputs.scale);
  const source = formatFigure(createDegreesFigure(formatter, degrees, inputs.scale));
  const target = createDegreesFigure(formatter, degrees, OTHER_SCALE[inputs.scale]);
  const gasMark = findNearestGasMark(degrees.F);
  const gasText = gasMark && t('calculators.conversion.gasMark', { mark: gasMark.mark });
  return {
    answer: {
      label: t('calculators.conversion.source', { source }),
      ...target,
      detail: gasText ?? t('calculators.conversion.noGasMark'),
    },
    saveOptions: buildNoteOptions(source, joinDetails(formatFigure(target), gasText)),
  };
}

import type { Formatter } from '@/i18n/formatter';
import type { ConversionInputs } from '@/lib/calculators/conversion';

import type { Conversion } from './conversion';
import { buildPercentConversion, buildYeastConversion } from './ingredientConversions';
import { buildVolumeConversion, buildWeightConversion } from './measureConversions';
import { buildOvenConversion } from './ovenConversion';

export function buildConversionCalculation(
  formatter: Formatter,
  inputs: ConversionInputs,
): Conversion {
  switch (inputs.mode) {
    case 'volume':
      return buildVolumeConversion(formatter, inputs.volume);
    case 'weight':
      return buildWeightConversion(formatter, inputs.weight);
    case 'percent':
      return buildPercentConversion(formatter, inputs.percent);
    case 'yeast':
      return buildYeastConversion(formatter, inputs.yeast);
    case 'oven':
      return buildOvenConversion(formatter, inputs.oven);
  }
}

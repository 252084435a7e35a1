import type {
  CalculatorInputs,
  CalculatorName,
  CalculatorState,
} from '@/lib/calculators/calculator';
import { DEFAULT_CONVERSION_INPUTS } from '@/lib/calculators/conversion';
import { DEFAULT_BAKERS_PERCENT_INPUTS } from '@/lib/calculators/formulaRows';
import { DEFAULT_HYDRATION_INPUTS } from '@/lib/calculators/hydration';
import { DEFAULT_PREFERMENT_INPUTS } from '@/lib/calculators/prefermentInputs';
import { DEFAULT_TEMPERATURE_INPUTS } from '@/lib/calculators/temperature';

import { defineStoredValue, type StoredValue } from './storedValue';

function defineStoredCalculator<Inputs>(
  key: string,
  inputs: Inputs,
): StoredValue<CalculatorState<Inputs>> {
  return defineStoredValue<CalculatorState<Inputs>>(`calculators.${key}`, { inputs, revision: 0 });
}

// Both temperature calculators describe the same kitchen and mixer.
const storedTemperatures = defineStoredCalculator('temperature', DEFAULT_TEMPERATURE_INPUTS);

export const storedCalculators: {
  [Name in CalculatorName]: StoredValue<CalculatorState<CalculatorInputs[Name]>>;
} = {
  bakersPercent: defineStoredCalculator('bakersPercent', DEFAULT_BAKERS_PERCENT_INPUTS),
  hydration: defineStoredCalculator('hydration', DEFAULT_HYDRATION_INPUTS),
  waterTemperature: storedTemperatures,
  doughTemperature: storedTemperatures,
  preferment: defineStoredCalculator('preferment', DEFAULT_PREFERMENT_INPUTS),
  conversion: defineStoredCalculator('conversion', DEFAULT_CONVERSION_INPUTS),
};

import type { BakersPercentInputs } from './bakersPercent';
import type { ConversionInputs } from './conversion';
import type { HydrationInputs } from './hydration';
import type { PrefermentInputs } from './prefermentInputs';
import type { TemperatureInputs } from './temperature';

export const CALCULATOR_NAMES = [
  'bakersPercent',
  'hydration',
  'waterTemperature',
  'doughTemperature',
  'preferment',
  'conversion',
] as const;
export type CalculatorName = (typeof CALCULATOR_NAMES)[number];

/** The calculators that can load a recipe. */
export const RECIPE_CALCULATOR_NAMES = ['bakersPercent', 'preferment'] as const;
export type RecipeCalculatorName = (typeof RECIPE_CALCULATOR_NAMES)[number];

/** Numbers are in stored units, and undefined while their field is blank or invalid. */
export interface CalculatorInputs {
  bakersPercent: BakersPercentInputs;
  hydration: HydrationInputs;
  waterTemperature: TemperatureInputs;
  doughTemperature: TemperatureInputs;
  preferment: PrefermentInputs;
  conversion: ConversionInputs;
}

export interface CalculatorState<Inputs> {
  inputs: Inputs;
  /** The loaded recipe, which may have been deleted since. */
  recipeId?: string;
  /** Increases each time `inputs` is replaced from outside the calculator's screen. */
  revision: number;
}

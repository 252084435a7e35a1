import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import {
  CALCULATOR_NAMES,
  type CalculatorInputs,
  type CalculatorName,
} from '@/lib/calculators/calculator';
import type { Recipe } from '@/lib/recipe';
import { useStoredCalculator } from '@/state/calculators';
import { NotFoundScreen } from '@/ui/screen/StatusScreens';

import { buildBakersPercentCalculation } from '../bakersPercent/bakersPercentCalculation';
import { buildConversionCalculation } from '../conversion/conversionCalculation';
import { buildHydrationCalculation } from '../hydration/hydrationCalculation';
import { buildPrefermentCalculation } from '../preferment/prefermentCalculation';
import type { Calculation } from '../shared/calculation';
import {
  buildDoughTemperatureCalculation,
  buildWaterTemperatureCalculation,
} from '../temperature/temperatureCalculations';
import { SaveForm } from './SaveForm';

const CALCULATION_BUILDERS: {
  [Name in CalculatorName]: (
    formatter: Formatter,
    inputs: CalculatorInputs[Name],
    loadedRecipe: Recipe | undefined,
  ) => Calculation;
} = {
  bakersPercent: buildBakersPercentCalculation,
  hydration: buildHydrationCalculation,
  waterTemperature: buildWaterTemperatureCalculation,
  doughTemperature: buildDoughTemperatureCalculation,
  preferment: buildPrefermentCalculation,
  conversion: buildConversionCalculation,
};

function StoredCalculation<Name extends CalculatorName>({ name }: { name: Name }): ReactNode {
  const formatter = useFormatter();
  const query = useStoredCalculator(name);
  return (
    <QueryBoundary query={query} isSheet>
      {({ inputs, loadedRecipe }) => {
        const { saveOptions } = CALCULATION_BUILDERS[name](formatter, inputs, loadedRecipe);
        return saveOptions ? (
          <SaveForm options={saveOptions} loadedRecipe={loadedRecipe} />
        ) : (
          <NotFoundScreen />
        );
      }}
    </QueryBoundary>
  );
}

/** Repeats a calculation from its stored inputs, so the route needs only the calculator's name. */
export function SaveCalculationSheet(): ReactNode {
  const { calculator } = useLocalSearchParams<{ calculator: string }>();
  const name = CALCULATOR_NAMES.find((candidate) => candidate === calculator);
  return name ? <StoredCalculation name={name} /> : <NotFoundScreen />;
}

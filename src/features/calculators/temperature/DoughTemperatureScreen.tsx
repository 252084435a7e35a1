import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { extendToScaleZero, WATER_TEMP_C_RANGE } from '@/lib/calculators/ranges';
import {
  classifyDoughTemperature,
  type DoughTempBand,
  getPredictedDoughTemperature,
  RECOMMENDED_DOUGH_TEMP_C,
  type TemperatureInputs,
} from '@/lib/calculators/temperature';
import type { EditableInputs } from '@/state/calculators';
import { Callout } from '@/ui/Callout';

import { CalculatorField } from '../shared/CalculatorField';
import { CalculatorLoader } from '../shared/CalculatorLoader';
import { CalculatorScreen } from '../shared/CalculatorScreen';
import { MixConditionsCard } from './MixConditionsCard';
import { buildDoughTemperatureCalculation } from './temperatureCalculations';

function DoughAdvice({ band }: { band: DoughTempBand }): ReactNode {
  const { formatTemperature } = useFormatter();
  return (
    <Callout
      tone={band === 'usual' ? 'timer' : 'accent'}
      title={t(`calculators.doughTemperature.advice.${band}.title`)}
      message={t(`calculators.doughTemperature.advice.${band}.message`, {
        min: formatTemperature(RECOMMENDED_DOUGH_TEMP_C.min),
        max: formatTemperature(RECOMMENDED_DOUGH_TEMP_C.max),
      })}
    />
  );
}

function DoughTemperatureForm({ inputs, onChange }: EditableInputs<TemperatureInputs>): ReactNode {
  const formatter = useFormatter();
  const doughTempC = getPredictedDoughTemperature(inputs);

  return (
    <CalculatorScreen
      name="doughTemperature"
      calculation={buildDoughTemperatureCalculation(formatter, inputs)}
    >
      <MixConditionsCard inputs={inputs} onChange={onChange}>
        <CalculatorField
          label={t('calculators.doughTemperature.water')}
          range={extendToScaleZero(WATER_TEMP_C_RANGE, formatter.units)}
          value={inputs.waterTempC}
          onChange={(waterTempC) => onChange({ waterTempC })}
        />
      </MixConditionsCard>
      {doughTempC !== undefined && <DoughAdvice band={classifyDoughTemperature(doughTempC)} />}
    </CalculatorScreen>
  );
}

export function DoughTemperatureScreen(): ReactNode {
  return <CalculatorLoader name="doughTemperature" Form={DoughTemperatureForm} />;
}

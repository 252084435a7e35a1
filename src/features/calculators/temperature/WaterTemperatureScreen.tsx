import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import {
  classifyWaterTemperature,
  getRequiredWaterTemperature,
  MAX_YEAST_WATER_TEMP_C,
  type TemperatureInputs,
  type WaterTempBand,
} from '@/lib/calculators/temperature';
import { KITCHEN_TEMP_C_RANGE } from '@/lib/limits';
import type { EditableInputs } from '@/state/calculators';
import { Callout } from '@/ui/Callout';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { CalculatorField } from '../shared/CalculatorField';
import { CalculatorLoader } from '../shared/CalculatorLoader';
import { CalculatorScreen } from '../shared/CalculatorScreen';
import { FrictionSection } from './FrictionSection';
import { IceSection } from './IceSection';
import { MixConditionsCard } from './MixConditionsCard';
import { buildWaterTemperatureCalculation } from './temperatureCalculations';

function WaterAdvice({ band }: { band: WaterTempBand }): ReactNode {
  const { formatTemperature } = useFormatter();
  return (
    <Callout
      tone={band === 'cool' || band === 'lukewarm' ? 'accent' : 'danger'}
      title={t(`calculators.waterTemperature.advice.${band}.title`)}
      message={t(`calculators.waterTemperature.advice.${band}.message`, {
        limit: formatTemperature(MAX_YEAST_WATER_TEMP_C),
      })}
    />
  );
}

function WaterTemperatureForm({ inputs, onChange }: EditableInputs<TemperatureInputs>): ReactNode {
  const formatter = useFormatter();
  const isCompact = useIsCompactLayout();
  const waterTempC = getRequiredWaterTemperature(inputs);

  return (
    <CalculatorScreen
      name="waterTemperature"
      calculation={buildWaterTemperatureCalculation(formatter, inputs)}
    >
      <MixConditionsCard inputs={inputs} onChange={onChange}>
        <CalculatorField
          label={t(`calculators.waterTemperature.${isCompact ? 'targetShort' : 'target'}`)}
          range={KITCHEN_TEMP_C_RANGE}
          value={inputs.targetTempC}
          onChange={(targetTempC) => onChange({ targetTempC })}
        />
      </MixConditionsCard>
      {waterTempC !== undefined && <WaterAdvice band={classifyWaterTemperature(waterTempC)} />}
      <IceSection inputs={inputs} onChange={onChange} />
      <FrictionSection inputs={inputs} onChange={onChange} />
    </CalculatorScreen>
  );
}

export function WaterTemperatureScreen(): ReactNode {
  return <CalculatorLoader name="waterTemperature" Form={WaterTemperatureForm} />;
}

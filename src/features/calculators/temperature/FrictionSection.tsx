import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { FRICTION_C_RANGE, WATER_TEMP_C_RANGE } from '@/lib/calculators/ranges';
import { getMeasuredFriction, type TemperatureInputs } from '@/lib/calculators/temperature';
import { isInRange, KITCHEN_TEMP_C_RANGE } from '@/lib/limits';
import type { EditableInputs } from '@/state/calculators';
import { Callout } from '@/ui/Callout';
import { Card } from '@/ui/Card';
import { FieldRow } from '@/ui/form/FieldRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { CalculatorField } from '../shared/CalculatorField';

function MeasuredFriction({ inputs, onChange }: EditableInputs<TemperatureInputs>): ReactNode {
  const { formatQuantity } = useFormatter();
  const frictionC = getMeasuredFriction(inputs);
  if (frictionC === undefined) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('calculators.waterTemperature.friction.hint')}
      </Text>
    );
  }

  const friction = formatQuantity(frictionC, 'temperatureDifference');
  if (!isInRange(frictionC, FRICTION_C_RANGE)) {
    return (
      <Callout
        tone="danger"
        title={t('calculators.waterTemperature.friction.outOfRange', { friction })}
        message={t('calculators.waterTemperature.friction.outOfRangeHint', {
          max: formatQuantity(FRICTION_C_RANGE.max, 'temperatureDifference'),
        })}
      />
    );
  }

  const title = t('calculators.waterTemperature.friction.result', { friction });
  return frictionC === inputs.frictionC ? (
    <Callout
      tone="timer"
      icon="checkmark-circle-outline"
      title={title}
      message={t('calculators.waterTemperature.friction.applied')}
    />
  ) : (
    <Callout
      tone="timer"
      icon="speedometer-outline"
      title={title}
      action={{
        label: t('calculators.waterTemperature.friction.apply'),
        onPress: () => onChange({ frictionC }),
      }}
    />
  );
}

export function FrictionSection({
  inputs,
  onChange,
}: EditableInputs<TemperatureInputs>): ReactNode {
  return (
    <Section title={t('calculators.waterTemperature.friction.title')}>
      <Card>
        <FieldRow>
          <CalculatorField
            label={t('calculators.waterTemperature.friction.water')}
            range={WATER_TEMP_C_RANGE}
            value={inputs.measuredWaterTempC}
            onChange={(measuredWaterTempC) => onChange({ measuredWaterTempC })}
          />
          <CalculatorField
            label={t('calculators.waterTemperature.friction.dough')}
            range={KITCHEN_TEMP_C_RANGE}
            value={inputs.measuredDoughTempC}
            onChange={(measuredDoughTempC) => onChange({ measuredDoughTempC })}
          />
        </FieldRow>
        <MeasuredFriction inputs={inputs} onChange={onChange} />
      </Card>
    </Section>
  );
}

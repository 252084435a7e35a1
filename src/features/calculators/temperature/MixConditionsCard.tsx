import type { PropsWithChildren, ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { extendToScaleZero, FRICTION_C_RANGE } from '@/lib/calculators/ranges';
import { FRICTION_PRESETS, type TemperatureInputs } from '@/lib/calculators/temperature';
import { KITCHEN_TEMP_C_RANGE } from '@/lib/limits';
import type { EditableInputs } from '@/state/calculators';
import { spacing } from '@/theme/tokens';
import { Card, Divider } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { FieldRow } from '@/ui/form/FieldRow';
import { Column } from '@/ui/Layout';
import { SwitchRow } from '@/ui/SwitchRow';

import { CalculatorField } from '../shared/CalculatorField';

const FRICTION_OPTIONS = FRICTION_PRESETS.map(({ mixer, frictionC }) => ({
  value: frictionC,
  label: t(`calculators.temperature.mixers.${mixer}`),
}));

/** The fields that both temperature calculators have. The child is the one in which they differ. */
export function MixConditionsCard({
  inputs,
  onChange,
  children,
}: PropsWithChildren<EditableInputs<TemperatureInputs>>): ReactNode {
  const { units } = useFormatter();
  const range = extendToScaleZero(KITCHEN_TEMP_C_RANGE, units);

  return (
    <Card>
      <FieldRow>
        {children}
        <CalculatorField
          label={t('calculators.temperature.flour')}
          range={range}
          value={inputs.flourTempC}
          onChange={(flourTempC) => onChange({ flourTempC })}
        />
      </FieldRow>
      <FieldRow>
        <CalculatorField
          label={t('calculators.temperature.room')}
          range={range}
          value={inputs.roomTempC}
          onChange={(roomTempC) => onChange({ roomTempC })}
        />
        <CalculatorField
          label={t('calculators.temperature.friction')}
          range={FRICTION_C_RANGE}
          value={inputs.frictionC}
          onChange={(frictionC) => onChange({ frictionC })}
        />
      </FieldRow>
      <ChipGroup<number>
        label={t('calculators.temperature.mixer')}
        layout="stretch"
        options={FRICTION_OPTIONS}
        value={inputs.frictionC}
        onChange={(frictionC) => onChange({ frictionC })}
      />
      <Column style={{ marginBottom: -spacing.md }}>
        <Divider />
        <SwitchRow
          title={t('calculators.temperature.hasPreferment')}
          value={inputs.hasPreferment}
          onChange={(hasPreferment) => onChange({ hasPreferment })}
        />
      </Column>
      {inputs.hasPreferment && (
        <CalculatorField
          label={t('calculators.temperature.preferment')}
          range={range}
          value={inputs.prefermentTempC}
          onChange={(prefermentTempC) => onChange({ prefermentTempC })}
        />
      )}
    </Card>
  );
}

import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { calculateIce, type TemperatureInputs } from '@/lib/calculators/temperature';
import { DOUGH_GRAMS_RANGE, KITCHEN_TEMP_C_RANGE } from '@/lib/limits';
import type { EditableInputs } from '@/state/calculators';
import { Card, Divider } from '@/ui/Card';
import { FieldRow } from '@/ui/form/FieldRow';
import { Section } from '@/ui/Section';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';

import { CalculatorField } from '../shared/CalculatorField';

export function IceSection({ inputs, onChange }: EditableInputs<TemperatureInputs>): ReactNode {
  const { formatWeight } = useFormatter();
  const ice = calculateIce(inputs);

  return (
    <Section title={t('calculators.waterTemperature.ice.title')}>
      <Card>
        <FieldRow>
          <CalculatorField
            label={t('calculators.waterTemperature.ice.tapTemp')}
            range={KITCHEN_TEMP_C_RANGE}
            value={inputs.tapTempC}
            onChange={(tapTempC) => onChange({ tapTempC })}
          />
          <CalculatorField
            label={t('calculators.waterTemperature.ice.waterWeight')}
            range={DOUGH_GRAMS_RANGE}
            value={inputs.waterGrams}
            onChange={(waterGrams) => onChange({ waterGrams })}
          />
        </FieldRow>
        <Divider />
        {ice.status === 'required' ? (
          <FieldRow>
            <Stat
              label={t('calculators.waterTemperature.ice.title')}
              value={formatWeight(ice.iceGrams)}
            />
            <Stat
              label={t('calculators.waterTemperature.ice.tap')}
              value={formatWeight(ice.tapGrams)}
            />
          </FieldRow>
        ) : (
          <Text variant="caption" color="textSecondary">
            {t(`calculators.waterTemperature.ice.${ice.status}`)}
          </Text>
        )}
      </Card>
    </Section>
  );
}

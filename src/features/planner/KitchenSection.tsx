import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { getReferenceTempC } from '@/lib/fermentation';
import { isTemperatureAdjustable } from '@/lib/planner/stageDurations';
import type { PlannerData } from '@/state/plans';
import { ListCard } from '@/ui/Card';
import { NumberField } from '@/ui/form/NumberField';
import type { LiveNumber } from '@/ui/form/useLiveNumber';
import { Column } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { formatQuietPeriod } from './quietHoursText';

export function KitchenSection({
  recipe,
  quietHours,
  doughTemp,
}: PlannerData & { doughTemp: LiveNumber }): ReactNode {
  const formatter = useFormatter();
  const referenceTempC = getReferenceTempC(recipe);

  return (
    <Section title={t('planner.kitchen')}>
      {isTemperatureAdjustable(recipe) && (
        <Column gap="xs">
          <NumberField
            label={t('planner.doughTemp')}
            placeholder={formatter.formatValue(referenceTempC, 'temperature')}
            {...doughTemp.fieldProps}
          />
          <Text variant="caption" color="textSecondary">
            {t('planner.doughTempHint', { temp: formatter.formatTemperature(referenceTempC) })}
          </Text>
        </Column>
      )}
      <ListCard>
        <ListRow
          icon="moon-outline"
          title={t('planner.quietHours.title')}
          subtitle={
            quietHours.isEnabled
              ? formatQuietPeriod(formatter, quietHours)
              : t('planner.quietHours.off')
          }
          onPress={() => router.push('/quiet-hours')}
        />
      </ListCard>
    </Section>
  );
}

import type { ReactNode } from 'react';

import { WeightRow } from '@/components/WeightRow';
import { t } from '@/i18n/i18n';
import { spacing } from '@/theme/tokens';
import { ListCard } from '@/ui/Card';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';

import type { WeightList } from './weightLists';

export function WeightCard({
  list: { title, subtitle, rows, totalGrams },
}: {
  list: WeightList;
}): ReactNode {
  if (rows.length === 0) return null;
  return (
    <ListCard>
      <Column gap="xs" style={{ paddingVertical: spacing.md }}>
        <Text role="heading" variant="titleSmall">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </Column>
      {rows.map((row, index) => (
        <WeightRow key={index} {...row} />
      ))}
      {totalGrams !== undefined && (
        <WeightRow name={t('production.builds.total')} color="timerStrong" grams={totalGrams} />
      )}
    </ListCard>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { ProductionDetail } from '@/state/productionSheets';
import { Badge } from '@/ui/Badge';
import { Divider, HighlightCard } from '@/ui/Card';
import { FittedNumber } from '@/ui/FittedNumber';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/Layout';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { describeSheetSettings, formatDoughWeight, listProductionStats } from './productionText';

export function ProductionSummary({
  detail: { sheet, production },
}: {
  detail: ProductionDetail;
}): ReactNode {
  const formatter = useFormatter();
  const isCompact = useIsCompactLayout();
  const omittedCount = production.orderGroups.length - production.doughs.length;

  return (
    <HighlightCard tone="accent">
      <Row align="flex-start">
        <Column flex={1}>
          <Text variant="label">{t('recipes.scale.result')}</Text>
          <FittedNumber variant="numberLarge">
            {formatDoughWeight(formatter, production.totalGrams)}
          </FittedNumber>
        </Column>
        <IconButton
          icon="create-outline"
          label={t('production.settings.edit')}
          onPress={() =>
            router.push({ pathname: '/edit-production-sheet', params: { sheetId: sheet.id } })
          }
        />
      </Row>
      <Text variant="captionBold">{describeSheetSettings(formatter, sheet)}</Text>
      {omittedCount > 0 && (
        <Badge
          tone="danger"
          isFilled
          icon="alert-circle"
          label={t('production.summary.omitted', { count: omittedCount })}
        />
      )}
      {!isCompact && (
        <>
          <Divider isStrong />
          <Row gap="md" justify="space-between" isWrapping>
            {listProductionStats(formatter, production).map((stat) => (
              <Stat key={stat.label} {...stat} />
            ))}
          </Row>
        </>
      )}
    </HighlightCard>
  );
}

import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { IllustratedCard } from '@/components/IllustratedCard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { CATEGORY_ILLUSTRATIONS } from '@/components/recipeAppearance';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { sumBy } from '@/lib/math';
import type { ProductionSheet } from '@/lib/production/productionSheet';
import { useCurrentMinute } from '@/state/clock';
import { useProductionSheets } from '@/state/productionSheets';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Footer } from '@/ui/screen/Footer';
import { StackHeader } from '@/ui/screen/Header';
import { ListScreen } from '@/ui/screen/ListScreen';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';

function SheetCard({
  sheet: { id, name, lines, updatedAt },
}: {
  sheet: ProductionSheet;
}): ReactNode {
  const { formatNumber, formatPastDay } = useFormatter();
  const now = useCurrentMinute();
  const pieceCount = sumBy(lines, (line) => line.pieceCount);
  const ordersText = joinDetails(
    t('production.pieceCount', { count: pieceCount, formattedCount: formatNumber(pieceCount) }),
    t('production.doughCount', { count: new Set(lines.map((line) => line.recipeId)).size }),
  );

  return (
    <IllustratedCard
      illustration={CATEGORY_ILLUSTRATIONS.bread}
      title={name}
      subtitle={lines.length > 0 ? ordersText : t('production.order.none.title')}
      onPress={() => router.push(`/production/${id}`)}
    >
      <Text variant="caption" color="textSecondary">
        {t('production.changed', { day: formatPastDay(updatedAt, now) })}
      </Text>
    </IllustratedCard>
  );
}

function renderSheet({ item }: { item: ProductionSheet }): ReactElement {
  return <SheetCard sheet={item} />;
}

function openNewSheet(): void {
  router.push('/new-production-sheet');
}

export function ProductionListScreen(): ReactNode {
  const query = useProductionSheets();
  const header = (
    <StackHeader overline={t('common.tabs.calculators')} title={t('production.title')} />
  );

  return (
    <QueryBoundary query={query} header={header}>
      {(sheets) =>
        sheets.length === 0 ? (
          <Screen header={header}>
            <EmptyState
              tone="accent"
              illustration="baguette"
              title={t('production.empty.title')}
              message={t('production.empty.message')}
            >
              <Button
                variant="inverse"
                icon="add"
                label={t('production.empty.action')}
                onPress={openNewSheet}
              />
            </EmptyState>
          </Screen>
        ) : (
          <>
            <ListScreen
              header={header}
              data={sheets}
              keyExtractor={(sheet) => sheet.id}
              renderItem={renderSheet}
            />
            <Footer>
              <Button
                variant="primary"
                icon="add"
                label={t('production.new')}
                onPress={openNewSheet}
              />
            </Footer>
          </>
        )
      }
    </QueryBoundary>
  );
}

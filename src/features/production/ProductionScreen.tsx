import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { Dough, InvalidDough } from '@/lib/production/production';
import { type ProductionDetail, useProductionDetail } from '@/state/productionSheets';
import { spacing } from '@/theme/tokens';
import { ChipGroup } from '@/ui/ChipGroup';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/Layout';
import { Footer } from '@/ui/screen/Footer';
import { ListScreen } from '@/ui/screen/ListScreen';

import { DoughCard } from './DoughCard';
import { ProductionActions } from './ProductionActions';
import { ProductionHeader } from './ProductionHeader';
import { ProductionSummary } from './ProductionSummary';
import { WeightCard } from './WeightCard';
import { createBuildLists, createTotalsList, type WeightList } from './weightLists';

const VIEW_NAMES = ['orders', 'builds', 'totals'] as const;
type ViewName = (typeof VIEW_NAMES)[number];
type ListItem = Dough | InvalidDough | WeightList;

function ProductionContent({ detail }: { detail: ProductionDetail }): ReactNode {
  const formatter = useFormatter();
  const [selectedView, setSelectedView] = useState<ViewName>('orders');
  const { sheet, production, activeBakes } = detail;
  const hasDough = production.doughs.length > 0;
  const view = hasDough ? selectedView : 'orders';
  const itemsByView: Record<ViewName, ListItem[]> = {
    orders: production.orderGroups,
    builds: createBuildLists(formatter, production.doughs),
    totals: [createTotalsList(production.doughs)],
  };

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('rows' in item) return <WeightCard list={item} />;
    return <DoughCard sheetId={sheet.id} dough={item} activeBakes={activeBakes} />;
  }

  const listHeader = (
    <Column gap="betweenCards" style={{ marginBottom: spacing.betweenCards }}>
      <ProductionSummary detail={detail} />
      <ChipGroup
        label={t('production.views.label')}
        layout="stretch"
        options={VIEW_NAMES.map((value) => ({ value, label: t(`production.views.${value}`) }))}
        value={view}
        onChange={setSelectedView}
      />
    </Column>
  );
  const emptyState =
    view === 'builds' ? (
      <EmptyState
        illustration="jar"
        title={t('production.builds.none.title')}
        message={t('production.builds.none.message')}
      />
    ) : (
      <EmptyState
        tone="accent"
        illustration="bowl"
        title={t('production.order.none.title')}
        message={t('production.order.none.message')}
      />
    );

  return (
    <>
      <ListScreen
        header={<ProductionHeader sheet={sheet} />}
        ListHeaderComponent={hasDough ? listHeader : null}
        ListEmptyComponent={emptyState}
        data={itemsByView[view]}
        keyExtractor={(item) => ('rows' in item ? item.id : item.recipeId)}
        renderItem={renderItem}
      />
      <Footer>
        <ProductionActions detail={detail} />
      </Footer>
    </>
  );
}

export function ProductionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProductionDetail(id);
  return (
    <QueryBoundary query={query}>
      {(detail) => <ProductionContent key={id} detail={detail} />}
    </QueryBoundary>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { groupIngredients } from '@/lib/formula';
import { clamp } from '@/lib/math';
import { findBatchBakes } from '@/lib/production/batchBakes';
import type { Dough } from '@/lib/production/production';
import { type ProductionDetail, useProductionDetail } from '@/state/productionSheets';
import { Callout } from '@/ui/Callout';
import { ChipGroup } from '@/ui/ChipGroup';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';
import { NotFoundScreen } from '@/ui/screen/StatusScreens';

import { BatchActions } from './BatchActions';
import { BatchCard } from './BatchCard';
import { WeightCard } from './WeightCard';
import { createFinalMixList, createToppingsList } from './weightLists';

function BatchContent({ detail, dough }: { detail: ProductionDetail; dough: Dough }): ReactNode {
  const formatter = useFormatter();
  const bakes = findBatchBakes(dough, detail.activeBakes);
  // Opens on the first batch without a bake. indexOf returns -1 when every batch has one.
  const [selectedIndex, setSelectedIndex] = useState(bakes.indexOf(undefined));
  const batchIndex = clamp(selectedIndex, 0, dough.batchCount - 1);
  const batch = { dough, batchIndex, bake: bakes[batchIndex] };
  const options = bakes.map((bake, index) => ({
    value: index,
    label: t(bake ? 'production.batch.startedName' : 'production.batch.name', {
      position: index + 1,
    }),
  }));

  return (
    <Screen
      header={
        <>
          <StackHeader overline={detail.sheet.name} title={dough.name} />
          {dough.batchCount > 1 && (
            <ChipGroup
              label={t('production.summary.batches')}
              layout="scroll"
              options={options}
              value={batchIndex}
              onChange={setSelectedIndex}
            />
          )}
        </>
      }
      footer={<BatchActions {...batch} />}
    >
      <BatchCard {...batch} />
      <WeightCard list={createFinalMixList(formatter, dough)} />
      <WeightCard list={createToppingsList(dough)} />
      {groupIngredients(dough.batchRecipe).preferments.length > 0 && (
        <Callout
          tone="timer"
          icon="flask-outline"
          title={t('production.batch.prefermentTitle')}
          message={t('production.batch.prefermentMessage')}
        />
      )}
    </Screen>
  );
}

export function BatchScreen(): ReactNode {
  const { id, recipeId } = useLocalSearchParams<{ id: string; recipeId: string }>();
  const query = useProductionDetail(id);
  const dough = query.data?.production.doughs.find((entry) => entry.recipeId === recipeId);
  return (
    <QueryBoundary query={query}>
      {(detail) => (dough ? <BatchContent detail={detail} dough={dough} /> : <NotFoundScreen />)}
    </QueryBoundary>
  );
}

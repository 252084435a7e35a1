import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { t } from '@/i18n/i18n';
import { getTotalDurationMin, type Recipe } from '@/lib/recipe';
import { parseScaleFactor } from '@/lib/scaling';
import { usePlannerData } from '@/state/plans';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';

import { PlanEditor } from './PlanEditor';

function UntimedRecipeScreen({ recipe }: { recipe: Recipe }): ReactNode {
  return (
    <Screen header={<StackHeader overline={t('planner.title')} title={recipe.name} />}>
      <EmptyState
        tone="accent"
        illustration="bowl"
        title={t('planner.untimed.title')}
        message={t('planner.untimed.message')}
      >
        <Button
          variant="inverse"
          label={t('recipes.actions.edit')}
          onPress={() => router.push(`/recipes/${recipe.id}/edit`)}
        />
      </EmptyState>
    </Screen>
  );
}

export function NewPlanScreen(): ReactNode {
  const { id, scale } = useLocalSearchParams<{ id: string; scale?: string }>();
  const query = usePlannerData(id);
  const { showToast } = useOverlay();

  function handleSaved(planId: string): void {
    showToast({
      icon: 'checkmark-circle',
      message: t('planner.saved'),
      action: { label: t('common.open'), onPress: () => router.push(`/plans/${planId}`) },
    });
  }

  return (
    <QueryBoundary query={query}>
      {({ recipe, quietHours }) =>
        getTotalDurationMin(recipe.stages) === 0 ? (
          <UntimedRecipeScreen recipe={recipe} />
        ) : (
          <PlanEditor
            recipe={recipe}
            quietHours={quietHours}
            scaleFactor={parseScaleFactor(recipe.ingredients, scale)}
            onSaved={handleSaved}
          />
        )
      }
    </QueryBoundary>
  );
}

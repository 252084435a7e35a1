import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { usePlanDetail } from '@/state/plans';

import { PlanEditor } from './PlanEditor';

export function EditPlanScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlanDetail(id);
  return (
    <QueryBoundary query={query}>
      {(detail) => <PlanEditor {...detail} scaleFactor={detail.plan.scaleFactor} />}
    </QueryBoundary>
  );
}

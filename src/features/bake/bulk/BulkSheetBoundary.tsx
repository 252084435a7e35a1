import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import type { LoggedStage } from '@/lib/bulk/loggedStage';
import { useLoggedStage } from '@/state/bakes';

export function openBulkSheet(
  pathname: '/dough-reading' | '/target-rise',
  { bake, stageIndex }: LoggedStage,
): void {
  router.push({ pathname, params: { bakeId: bake.id, stageIndex } });
}

/** Loads the stage for which `openBulkSheet` opened the sheet. */
export function BulkSheetBoundary({
  children,
}: {
  children: (bulk: LoggedStage) => ReactNode;
}): ReactNode {
  const { bakeId, stageIndex } = useLocalSearchParams<{ bakeId: string; stageIndex: string }>();
  const query = useLoggedStage(bakeId, Number(stageIndex));
  return (
    <QueryBoundary query={query} isSheet>
      {children}
    </QueryBoundary>
  );
}

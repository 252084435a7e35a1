import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { getCurrentStage } from '@/lib/bake';
import { useActiveBake } from '@/state/timers';

import { ReviewScreen } from './ReviewScreen';
import { StageScreen } from './StageScreen';

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function GuidedBakeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useActiveBake(id);
  const isFocused = useIsFocused();

  return (
    <>
      {isFocused && <KeepAwake />}
      <QueryBoundary query={query}>
        {({ bake, timer }) => {
          const stage = getCurrentStage(bake);
          return stage ? (
            <StageScreen bake={bake} stage={stage} timer={timer} />
          ) : (
            <ReviewScreen bake={bake} />
          );
        }}
      </QueryBoundary>
    </>
  );
}

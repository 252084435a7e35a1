import { Redirect } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { findLockedPack } from '@/lib/learn/ownership';
import { useOwnership } from '@/state/purchases';

import { getPremiumHref } from './premiumRoute';

/** Replaces a locked pack's screen with Premium, after a direct link or a refund. */
export function PackGuard({
  packId,
  children,
}: PropsWithChildren<{ packId: string | undefined }>): ReactNode {
  const query = useOwnership();
  return (
    <QueryBoundary query={query}>
      {(ownership) => {
        const lockedPack = findLockedPack(ownership, packId);
        return lockedPack ? <Redirect href={getPremiumHref(lockedPack)} /> : children;
      }}
    </QueryBoundary>
  );
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getPackProducts, recordPurchase, refreshOwnership } from '@/commands/purchases';
import { storedOwnership } from '@/db/repositories/ownership';
import { t } from '@/i18n/i18n';
import type { Ownership } from '@/lib/learn/ownership';
import { type Pack, PACKS } from '@/lib/learn/packs';
import { useOverlay } from '@/ui/overlay/useOverlay';

import { LOCAL_QUERY_KEY } from './queryClient';
import { useServices } from './services';
import { useAppStateChange } from './useAppStateChange';
import { type DatabaseQuery, useDatabaseQuery } from './useDatabaseQuery';
import { useRunCommand } from './useRunCommand';

const PRODUCTS_QUERY_KEY = ['storeProducts'];

export interface PackPrices {
  /** Undefined while loading, when the store is unreachable, and when it does not sell the pack. */
  findPrice: (pack: Pack) => string | undefined;
  isLoading: boolean;
  refetch: () => void;
}

export function useOwnership(): DatabaseQuery<Ownership> {
  return useDatabaseQuery([storedOwnership.key], storedOwnership.read);
}

export function usePackPrices(): PackPrices {
  const services = useServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: PRODUCTS_QUERY_KEY,
    // An empty list, unlike an error, also replaces the prices of an earlier request.
    queryFn: () => getPackProducts(services).catch(() => []),
    refetchOnMount: 'always',
  });
  return {
    findPrice: (pack) => data?.find(({ productId }) => productId === pack.productId)?.displayPrice,
    isLoading: isFetching,
    refetch,
  };
}

/** Asks the store at launch, on foreground, and when an approval or a code completes a purchase. */
export function useStoreRefresh(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const runCommand = useRunCommand();
  const { showToast } = useOverlay();

  async function refreshStoreData(): Promise<void> {
    void queryClient.invalidateQueries({ queryKey: PRODUCTS_QUERY_KEY });
    await refreshOwnership(services);
    await queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY, storedOwnership.key] });
  }

  const handlePurchase = useEffectEvent(async (productId: string) => {
    const { isSuccess } = await runCommand(recordPurchase, productId);
    const pack = PACKS.find((candidate) => candidate.productId === productId);
    if (!isSuccess || !pack) return;
    showToast({
      icon: 'lock-open',
      message: t('learn.premium.outcomes.purchased', { pack: pack.title }),
    });
  });

  useEffect(
    () => services.billing.subscribeToPurchases((productId) => handlePurchase(productId)),
    [services],
  );
  useAppStateChange({ onForeground: refreshStoreData });
}

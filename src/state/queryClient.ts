import { QueryClient } from '@tanstack/react-query';

import { tickClock } from './clock';

/** The first element of the key of every query that reads from this device. */
export const LOCAL_QUERY_KEY = 'local';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // gcTime 0 drops a closed screen's data, so a form never opens with outdated values.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches what the mounted screens read from the device. */
export function refreshLocalQueries(queryClient: QueryClient): void {
  tickClock();
  void queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
}

import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Transaction } from '@/db/database';

import { LOCAL_QUERY_KEY } from './queryClient';
import { useServices } from './services';

/** `data` is undefined while loading, and null when the record does not exist. */
export type DatabaseQuery<Data> = UseQueryResult<Data | null>;

interface DatabaseQueryOptions {
  /** Shows the previous key's result while the next one loads, as a search does. */
  keepsPreviousData?: boolean;
}

/** Reads from the database, and again after every command. `key` lists everything `read` depends on. */
export function useDatabaseQuery<Data>(
  key: readonly unknown[],
  read: (tx: Transaction) => Promise<Data | undefined>,
  { keepsPreviousData }: DatabaseQueryOptions = {},
): DatabaseQuery<Data> {
  const { database } = useServices();
  return useQuery<Data | null>({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: async () => (await database.read(read)) ?? null,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

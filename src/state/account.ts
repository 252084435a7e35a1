import { type Account, storedAccount } from '@/db/repositories/account';

import { type DatabaseQuery, useDatabaseQuery } from './useDatabaseQuery';

export type { Account };

export function useAccount(): DatabaseQuery<Account> {
  return useDatabaseQuery(['account'], storedAccount.read);
}

import { storedSettings } from '@/db/repositories/settings';
import type { Settings } from '@/lib/settings';

import { type DatabaseQuery, useDatabaseQuery } from './useDatabaseQuery';

export function useSettings(): DatabaseQuery<Settings> {
  return useDatabaseQuery(['settings'], storedSettings.read);
}

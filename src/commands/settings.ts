import { storedSettings } from '@/db/repositories/settings';
import type { Settings } from '@/lib/settings';

import type { Services } from './services';

export function updateSettings({ database }: Services, changes: Partial<Settings>): Promise<void> {
  return database.write((tx) => storedSettings.update(tx, changes));
}

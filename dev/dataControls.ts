import { commitChange } from '@/commands/commitChange';
import type { Services } from '@/commands/services';
import { deleteAllRows } from '@/db/repositories/allTables';

import type { DevControl } from './controls';
import { loadSampleData } from './sampleData/loadSampleData';

async function resetApp(services: Services): Promise<void> {
  await commitChange(services, deleteAllRows);
  await services.tokenStore.deleteToken();
  await services.mediaCache.deleteAllFiles();
}

export function createDataControls(services: Services): DevControl[] {
  return [
    { group: 'Data', label: 'Load sample data', run: () => loadSampleData(services) },
    { group: 'Data', label: 'Reset to a fresh install', run: () => resetApp(services) },
  ];
}

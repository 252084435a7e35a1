import { wipeDevice } from '@/commands/account/deleteMyData';
import { commitChange } from '@/commands/commitChange';
import type { Services } from '@/commands/services';
import type { Transaction } from '@/db/database';

import type { DevControl } from './controls';
import { insertLargeRecipeBook, insertMaximumTimers } from './sampleData/benchmarkData';
import { insertSampleData } from './sampleData/sampleData';
import { insertLongHistoryStarter } from './sampleData/sampleStarters';

const DATA_SETS: Record<string, (tx: Transaction, now: number) => Promise<void>> = {
  'Load sample data': (tx, now) => insertSampleData(tx, now),
  'Load two years of starter logs': (tx, now) => insertLongHistoryStarter(tx, 6000, now),
  'Load 100 recipes': (tx, now) => insertLargeRecipeBook(tx, 100, now),
  'Load 1000 recipes': (tx, now) => insertLargeRecipeBook(tx, 1000, now),
  'Start 20 timers': (tx, now) => insertMaximumTimers(tx, now),
};

export function createDataControls(services: Services): DevControl[] {
  return [
    ...Object.entries(DATA_SETS).map(([label, insertData]) => ({
      group: 'Data',
      label,
      run: () => commitChange(services, insertData),
    })),
    { group: 'Data', label: 'Reset to a fresh install', run: () => wipeDevice(services) },
  ];
}

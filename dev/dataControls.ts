import { wipeDevice } from '@/commands/account/deleteMyData';
import { commitChange } from '@/commands/commitChange';
import type { Services } from '@/commands/services';

import type { DevControl } from './controls';
import { loadSampleData } from './sampleData/loadSampleData';
import { insertTwoYearStarter } from './sampleData/sampleStarters';

export function createDataControls(services: Services): DevControl[] {
  return [
    { group: 'Data', label: 'Load sample data', run: () => loadSampleData(services) },
    {
      group: 'Data',
      label: 'Load two years of starter logs',
      run: () => commitChange(services, insertTwoYearStarter),
    },
    { group: 'Data', label: 'Reset to a fresh install', run: () => wipeDevice(services) },
  ];
}

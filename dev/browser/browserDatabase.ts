import { createDatabase, type Database } from '@/db/database';
import { openExpoSqliteConnection } from '@/db/expoSqliteConnection';

import type { DevControl } from '../controls';

const OUTCOMES = ['Works', 'Fails to read', 'Fails to write', 'Never answers'] as const;

/** The production database, with controls that make it fail. */
export function createBrowserDatabase(): { database: Database; controls: DevControl[] } {
  const database = createDatabase(openExpoSqliteConnection);
  let outcome: (typeof OUTCOMES)[number] = 'Works';

  return {
    database: {
      read(task) {
        if (outcome === 'Never answers') return new Promise(() => undefined);
        return outcome === 'Fails to read'
          ? Promise.reject(new Error('Simulated read failure'))
          : database.read(task);
      },
      write: (task) =>
        outcome === 'Fails to write'
          ? Promise.reject(new Error('Simulated write failure'))
          : database.write(task),
    },
    controls: OUTCOMES.map((label) => ({
      group: 'Database',
      label,
      keepsAppMounted: true,
      run: () => {
        outcome = label;
      },
    })),
  };
}

// Every release must open this fixture. If a migration reshapes a value, convert the expected value
// in the test, and add a new fixture beside this one.
import { readFileSync } from 'node:fs';

import { createMemoryConnection } from '@test/fakes/sqliteConnection';
import backup from '@test/fixtures/backupV1.json';
import deviceData from '@test/fixtures/databaseV1DeviceData.json';

import { createDatabase } from './database';
import { storedAccount, storedBackupState, storedFileState } from './repositories/account';
import { storedAlertState } from './repositories/alertState';
import { listActiveBakes } from './repositories/bakes';
import { storedCalculators } from './repositories/calculators';
import { storedOwnership } from './repositories/ownership';
import { storedQuietHours } from './repositories/plans';
import { storedSettings } from './repositories/settings';
import { readSnapshot } from './repositories/snapshot';
import { listTimers } from './repositories/timers';

const DUMP = readFileSync(require.resolve('@test/fixtures/databaseV1.sql'), 'utf8');

const STORED_VALUES = [
  storedAccount,
  storedAlertState,
  storedBackupState,
  storedFileState,
  storedOwnership,
  storedQuietHours,
  storedSettings,
  ...Object.values(storedCalculators),
];

function openDatabase(dump) {
  return createDatabase(async () => {
    const connection = createMemoryConnection();
    await connection.executeScript(dump);
    return connection;
  });
}

function readSchema(tx) {
  return tx.values('SELECT name, sql FROM sqlite_master ORDER BY name');
}

it('migrates to the schema of a fresh install', async () => {
  const expectedSchema = await openDatabase('').read(readSchema);
  expect(await openDatabase(DUMP).read(readSchema)).toEqual(expectedSchema);
});

it('keeps every backed-up record', async () => {
  const { format, formatVersion, ...expectedSnapshot } = backup;
  expect(await openDatabase(DUMP).read(readSnapshot)).toEqual(expectedSnapshot);
});

it('keeps the running bake', async () => {
  expect(await openDatabase(DUMP).read(listActiveBakes)).toEqual(deviceData.activeBakes);
});

it('keeps the timers', async () => {
  expect(await openDatabase(DUMP).read(listTimers)).toEqual(deviceData.timers);
});

it.each(Object.entries(deviceData.storedValues))(
  'keeps the stored value %s',
  async (key, expectedValue) => {
    const storedValue = STORED_VALUES.find((candidate) => candidate.key === key);
    expect(await openDatabase(DUMP).read(storedValue.read)).toEqual(expectedValue);
  },
);

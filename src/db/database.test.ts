import { createMemoryConnection } from '@test/fakes/sqliteConnection';

import { createDatabase } from './database';
import { defineStoredValue } from './repositories/storedValue';

const counter = defineStoredValue('counter', { count: 0 });

async function incrementCounter(tx) {
  await counter.update(tx, { count: (await counter.read(tx)).count + 1 });
}

it('serializes concurrent transactions', async () => {
  const database = createDatabase(async () => createMemoryConnection());
  await Promise.all([database.write(incrementCounter), database.write(incrementCounter)]);
  expect(await database.read(counter.read)).toEqual({ count: 2 });
});

it('rolls back a transaction that throws', async () => {
  const database = createDatabase(async () => createMemoryConnection());
  const write = database.write(async (tx) => {
    await incrementCounter(tx);
    throw new Error('Task failed');
  });
  await expect(write).rejects.toThrow('Task failed');
  expect(await database.read(counter.read)).toEqual({ count: 0 });
});

it('opens the connection again after a failure', async () => {
  const database = createDatabase(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('Disk full'))
      .mockResolvedValue(createMemoryConnection()),
  );
  await expect(database.read(counter.read)).rejects.toThrow('Disk full');
  expect(await database.read(counter.read)).toEqual({ count: 0 });
});

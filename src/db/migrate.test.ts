import { createMemoryConnection } from '@test/fakes/sqliteConnection';

import { migrateDatabase } from './migrate';

const CREATE_TABLES = `
  CREATE TABLE parent (id INTEGER PRIMARY KEY);
  CREATE TABLE child (parent_id INTEGER REFERENCES parent ON DELETE CASCADE);
  INSERT INTO parent VALUES (1);
  INSERT INTO child VALUES (1);`;

const REBUILD_PARENT = `
  CREATE TABLE new_parent (id INTEGER PRIMARY KEY, name TEXT);
  INSERT INTO new_parent (id) SELECT id FROM parent;
  DROP TABLE parent;
  ALTER TABLE new_parent RENAME TO parent;`;

let connection;

beforeEach(async () => {
  connection = createMemoryConnection();
  await migrateDatabase(connection, [CREATE_TABLES]);
});

function selectChildRows() {
  return connection.executeStatement('SELECT * FROM child', []);
}

it('applies each migration once', async () => {
  await migrateDatabase(connection, [CREATE_TABLES]);
  expect(await selectChildRows()).toEqual([[1]]);
});

it('keeps child rows when a migration rebuilds their parent table', async () => {
  await connection.executeScript('PRAGMA foreign_keys = ON');
  await migrateDatabase(connection, [CREATE_TABLES, REBUILD_PARENT]);
  expect(await selectChildRows()).toEqual([[1]]);
});

it('changes nothing when a migration fails', async () => {
  await expect(
    migrateDatabase(connection, [CREATE_TABLES, 'DELETE FROM child; INVALID;']),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await selectChildRows()).toEqual([[1]]);
});

it('refuses a database from a newer app', async () => {
  await expect(migrateDatabase(connection, [])).rejects.toThrow(
    'user_version must be at most 0, received 1',
  );
});

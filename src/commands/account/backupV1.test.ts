// Every release must restore this fixture. Never edit it; add a new one for a new format.
import { readSnapshot } from '@/db/repositories/snapshot';
import { createFakeAccountServer } from '@test/fakes/fakeAccountServer';
import backup from '@test/fixtures/backupV1.json';
import { createTestServices } from '@test/testServices';

import { backUpNow } from './backup';
import { importData } from './dataFile';

const EMAIL = 'baker@example.com';
const { format, formatVersion, ...expectedSnapshot } = backup;

it('imports every value from a file', async () => {
  const services = createTestServices();
  services.documents.pickedText = JSON.stringify(backup);
  await importData(services);
  expect(await services.database.read(readSnapshot)).toEqual(expectedSnapshot);
});

describe('a stored backup', () => {
  let server;
  let phone;

  beforeEach(async () => {
    server = createFakeAccountServer();
    server.backupsByEmail.set(EMAIL, { revision: 1, snapshot: backup });
    phone = await server.createSignedInPhone(EMAIL);
    await backUpNow(phone);
  });

  it('restores every value', async () => {
    expect(await phone.database.read(readSnapshot)).toEqual(expectedSnapshot);
  });

  it('keeps every value in its next revision', () => {
    expect(server.backupsByEmail.get(EMAIL)).toMatchObject({
      revision: 2,
      snapshot: expectedSnapshot,
    });
  });
});

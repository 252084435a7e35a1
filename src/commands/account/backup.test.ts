import { storedAccount } from '@/db/repositories/account';
import { listActiveBakes } from '@/db/repositories/bakes';
import { SNAPSHOT_HEADER } from '@/lib/backup/snapshot';
import { buildRecipe, seedRecipe, seedRunningBake } from '@test/factories';
import {
  createFakeAccountServer,
  replyWithError,
  waitForAbort,
} from '@test/fakes/fakeAccountServer';
import { readRecipeNames } from '@test/snapshots';

import { deleteRecipe, updateRecipe } from '../recipes';
import { backUpIfChanged, backUpNow } from './backup';

const EMAIL = 'baker@example.com';

let server;
let phone;
let otherPhone;
let recipeId;

beforeEach(async () => {
  server = createFakeAccountServer();
  phone = await server.createSignedInPhone(EMAIL);
  otherPhone = await server.createSignedInPhone(EMAIL);
  recipeId = await seedRecipe(phone);
  await backUpNow(phone);
});

function renameRecipe(services, name) {
  jest.advanceTimersByTime(1000);
  return updateRecipe(services, recipeId, buildRecipe({ name }));
}

describe('a new phone', () => {
  it('merges the stored backup with its own data', async () => {
    await seedRecipe(otherPhone, { name: 'Bagels' });
    await backUpNow(otherPhone);
    expect(await readRecipeNames(otherPhone)).toEqual(['Bagels', 'White loaf']);
  });

  it('uploads nothing while it cannot download the backup', async () => {
    server.overrides['GET /backup'] = () => replyWithError(500, 'internal_error');
    await backUpNow(otherPhone);
    expect(server.backupsByEmail.get(EMAIL).revision).toBe(1);
  });

  it('restores NUL and emoji in text', async () => {
    await renameRecipe(phone, 'Pain\u0000 🍞');
    await backUpNow(phone);
    await backUpNow(otherPhone);
    expect(await readRecipeNames(otherPhone)).toEqual(['Pain\u0000 🍞']);
  });

  it('does not receive a running bake', async () => {
    await seedRunningBake(phone);
    await backUpNow(phone);
    await backUpNow(otherPhone);
    expect(await otherPhone.database.read(listActiveBakes)).toEqual([]);
  });
});

describe('two phones with the same recipe', () => {
  beforeEach(() => backUpNow(otherPhone));

  async function backUpBoth() {
    for (const services of [phone, otherPhone, phone]) await backUpNow(services);
    return [await readRecipeNames(phone), await readRecipeNames(otherPhone)];
  }

  it('share an edit without a copy', async () => {
    await renameRecipe(phone, 'Edited');
    expect(await backUpBoth()).toEqual([['Edited'], ['Edited']]);
  });

  it('share a deletion', async () => {
    await deleteRecipe(otherPhone, recipeId);
    expect(await backUpBoth()).toEqual([[], []]);
  });

  it('keep both of two different edits', async () => {
    await renameRecipe(phone, 'First');
    await renameRecipe(otherPhone, 'Second');
    const expectedNames = ['First (other version)', 'Second'];
    expect(await backUpBoth()).toEqual([expectedNames, expectedNames]);
  });
});

describe('an upload that commits after the app timed out', () => {
  let result;

  beforeEach(async () => {
    await renameRecipe(phone, 'Sent');
    server.overrides['POST /backup'] = (request, handleNormally) =>
      Promise.all([waitForAbort(request), handleNormally()]);
    const backup = backUpNow(phone);
    await jest.advanceTimersByTimeAsync(10_000);
    result = await backup;
    server.overrides = {};
  });

  it('counts as failed after 10 seconds', () => {
    expect(result.failure).toBe('willRetry');
  });

  it("is not mistaken for another phone's edit", async () => {
    await renameRecipe(phone, 'Edited again');
    await backUpNow(phone);
    expect(server.backupsByEmail.get(EMAIL)).toMatchObject({
      revision: 3,
      snapshot: { recipes: [{ name: 'Edited again' }] },
    });
  });
});

it.each([
  ['unreadable', { ...SNAPSHOT_HEADER, recipes: [{}] }],
  ['newerVersion', { ...SNAPSHOT_HEADER, formatVersion: 2 }],
])('changes neither side when the backup is %s', async (expectedFailure, snapshot) => {
  server.backupsByEmail.set(EMAIL, { revision: 7, snapshot });
  await backUpNow(phone);
  expect(await backUpNow(phone)).toEqual({ merges: [], failure: expectedFailure });
  expect(server.backupsByEmail.get(EMAIL)).toEqual({ revision: 7, snapshot });
});

it('fails after 10 seconds when reading the response body never settles', async () => {
  server.overrides['GET /backup'] = () => new Response(new ReadableStream());
  const backup = backUpNow(otherPhone);
  await jest.advanceTimersByTimeAsync(10_000);
  expect((await backup).failure).toBe('willRetry');
});

it('uploads again after the server has lost the backup', async () => {
  server.backupsByEmail.clear();
  await backUpNow(phone);
  expect(server.backupsByEmail.get(EMAIL).snapshot.recipes).toHaveLength(1);
});

it('returns to signed-out mode on a 401', async () => {
  server.emailsByToken.clear();
  await backUpNow(phone);
  expect(await phone.tokenStore.getToken()).toBeNull();
  expect((await phone.database.read(storedAccount.read)).email).toBeUndefined();
});

it('stays signed in when the keychain is locked', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest
    .spyOn(phone.tokenStore, 'getToken')
    .mockRejectedValue(new Error('User interaction is not allowed'));
  await backUpNow(phone);
  expect(await phone.database.read(storedAccount.read)).toMatchObject({
    email: EMAIL,
    backupFailure: 'willRetry',
  });
});

it.each([
  ['nothing', async () => undefined, 1],
  ['an edit', () => renameRecipe(phone, 'Edited'), 2],
  ['a deletion', () => deleteRecipe(phone, recipeId), 2],
])('uploads automatically only for a change: %s', async (_, changeData, expectedRevision) => {
  await changeData();
  await backUpIfChanged(phone);
  expect(server.backupsByEmail.get(EMAIL).revision).toBe(expectedRevision);
});

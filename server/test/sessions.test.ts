import { describe, expect } from 'vitest';

import { sessions } from '../src/db/schema.js';
import { DAY_SEC } from './support/fakeClock.js';
import { test } from './support/fixtures.js';
import { expectError } from './support/responses.js';
import { signIn } from './support/signIn.js';

describe('sessions', () => {
  test.for([
    ['get', '/backup'],
    ['post', '/backup'],
    ['post', '/auth/sign-out'],
    ['delete', '/account'],
  ] as const)('requires a token for %s %s', async ([method, path], { server }) => {
    expectError(await server.api.http[method](path), 401, 'unauthorized');
  });

  test('rejects an unknown token', async ({ server }) => {
    await signIn(server);

    expectError(await server.api.downloadBackup('unknown-token'), 401, 'unauthorized');
  });

  test('stores no plaintext token', async ({ server }) => {
    const { token } = await signIn(server);

    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
  });

  test('expires a token after 90 days without use', async ({ server }) => {
    const { token } = await signIn(server);
    server.clock.advanceTime(90 * DAY_SEC);

    expectError(await server.api.downloadBackup(token), 401, 'unauthorized');
  });

  test('restarts the idle timeout on each use', async ({ server }) => {
    const { token } = await signIn(server);
    server.clock.advanceTime(89 * DAY_SEC);
    await server.api.uploadBackup(token, 0, { formatVersion: 1 }).expect(200);
    server.clock.advanceTime(89 * DAY_SEC);

    await server.api.downloadBackup(token).expect(200);
  });
});

describe('POST /auth/sign-out', () => {
  test('revokes the token', async ({ server }) => {
    const { token } = await signIn(server);

    await server.api.signOut(token).expect(204);

    expectError(await server.api.downloadBackup(token), 401, 'unauthorized');
  });

  test("keeps the account's backup and other sessions", async ({ server }) => {
    const firstSession = await signIn(server);
    const secondSession = await signIn(server);
    await server.api.uploadBackup(firstSession.token, 0, { formatVersion: 1 }).expect(200);

    await server.api.signOut(firstSession.token).expect(204);

    await server.api.downloadBackup(secondSession.token).expect(200);
  });
});

import { sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import type { VerifyResponse } from '../src/auth/schemas.js';
import { accounts, backups, sessions, signInCodes } from '../src/db/schema.js';
import { test } from './support/fixtures.js';
import { expectError } from './support/responses.js';
import { EMAIL, OTHER_EMAIL, receiveCode, signIn } from './support/signIn.js';
import type { TestServer } from './support/testServer.js';

const ONE_ROW_PER_TABLE = { accounts: 1, backups: 1, sessions: 1, signInCodes: 1 };

async function createPopulatedAccount(server: TestServer, email: string): Promise<VerifyResponse> {
  const session = await signIn(server, email);
  await server.api.uploadBackup(session.token, 0, { formatVersion: 1 }).expect(200);
  await receiveCode(server, email);
  return session;
}

async function countRows({ database }: TestServer): Promise<typeof ONE_ROW_PER_TABLE> {
  return {
    accounts: await database.$count(accounts),
    backups: await database.$count(backups),
    sessions: await database.$count(sessions),
    signInCodes: await database.$count(signInCodes),
  };
}

describe('DELETE /account', () => {
  test('deletes the account, backup, sessions and code', async ({ server }) => {
    const { token } = await createPopulatedAccount(server, EMAIL);

    await server.api.deleteAccount(token).expect(204);

    expect(await countRows(server)).toEqual({
      accounts: 0,
      backups: 0,
      sessions: 0,
      signInCodes: 0,
    });
  });

  test('revokes the tokens of other devices', async ({ server }) => {
    const firstSession = await signIn(server);
    const secondSession = await signIn(server);

    await server.api.deleteAccount(firstSession.token).expect(204);

    expectError(await server.api.downloadBackup(secondSession.token), 401, 'unauthorized');
  });

  test("keeps another account's rows", async ({ server }) => {
    const session = await createPopulatedAccount(server, EMAIL);
    const otherSession = await createPopulatedAccount(server, OTHER_EMAIL);

    await server.api.deleteAccount(session.token).expect(204);

    expect(await countRows(server)).toEqual(ONE_ROW_PER_TABLE);
    await server.api.downloadBackup(otherSession.token).expect(200);
  });

  test('deletes nothing when one statement fails', async ({ server }) => {
    const { token, userId } = await createPopulatedAccount(server, EMAIL);
    await server.database.execute(sql`CREATE TABLE dependents (id uuid REFERENCES accounts)`);
    await server.database.execute(sql`INSERT INTO dependents VALUES (${userId})`);

    const response = await server.api.deleteAccount(token);
    await server.database.execute(sql`DROP TABLE dependents`);

    expectError(response, 500, 'internal_error');
    expect(await countRows(server)).toEqual(ONE_ROW_PER_TABLE);
  });

  test('assigns a new user id at the next sign-in', async ({ server }) => {
    const { token, userId } = await signIn(server);
    await server.api.deleteAccount(token).expect(204);

    const newSession = await signIn(server);

    expect(newSession.userId).not.toBe(userId);
  });
});

describe('GET /delete-account', () => {
  test('serves the deletion page without a session', async ({ server }) => {
    await server.api.http
      .get('/delete-account')
      .expect('Content-Type', /html/)
      .expect(200, /Delete your account/);
  });

  test('serves every asset that the page links', async ({ server }) => {
    const page = await server.api.http.get('/delete-account');
    const assetPaths = page.text.match(/assets\/[\w.-]+/g) ?? [];

    expect(assetPaths).not.toHaveLength(0);
    for (const assetPath of assetPaths) {
      await server.api.http.get(`/${assetPath}`).expect(200);
    }
  });
});

import { describe, expect } from 'vitest';

import { test } from './support/fixtures.js';
import { lockAccounts, waitForBlockedQuery } from './support/locks.js';
import { startUpload } from './support/pendingUpload.js';
import { expectError, getSortedStatuses, sendConcurrently } from './support/responses.js';
import { signIn } from './support/signIn.js';

const SNAPSHOT = { formatVersion: 2, recipes: [{ name: 'Focaccia' }] };
const EMPTY_SNAPSHOT = { formatVersion: 2, recipes: [] };
const FIRST_UPLOAD_JSON = JSON.stringify({ baseRevision: 0, snapshot: SNAPSHOT });

describe('backup revisions', () => {
  test('increments the revision on each upload', async ({ server }) => {
    const { token } = await signIn(server);
    const savedAt = server.clock.getCurrentTime().toISOString();

    await server.api.uploadBackup(token, 0, SNAPSHOT).expect(200, { revision: 1, savedAt });
    await server.api.uploadBackup(token, 1, SNAPSHOT).expect(200, { revision: 2, savedAt });
  });

  test('keeps the backup when a new device uploads with baseRevision 0', async ({ server }) => {
    const firstSession = await signIn(server);
    await server.api.uploadBackup(firstSession.token, 0, SNAPSHOT).expect(200);
    const { token } = await signIn(server);

    expectError(await server.api.uploadBackup(token, 0, EMPTY_SNAPSHOT), 409, 'revision_conflict');

    const response = await server.api.downloadBackup(token);
    expect(response.body).toMatchObject({ revision: 1, snapshot: SNAPSHOT });
  });

  test.for([1, 3])('rejects baseRevision %i at revision 2', async (baseRevision, { server }) => {
    const { token } = await signIn(server);
    await server.api.uploadBackup(token, 0, SNAPSHOT).expect(200);
    await server.api.uploadBackup(token, 1, SNAPSHOT).expect(200);

    const response = await server.api.uploadBackup(token, baseRevision, SNAPSHOT);

    expectError(response, 409, 'revision_conflict');
  });

  test('rejects a positive baseRevision when no backup is stored', async ({ server }) => {
    const { token } = await signIn(server);

    expectError(await server.api.uploadBackup(token, 1, SNAPSHOT), 409, 'revision_conflict');
  });

  test('rejects a lower formatVersion', async ({ server }) => {
    const { token } = await signIn(server);
    await server.api.uploadBackup(token, 0, { formatVersion: 2 }).expect(200);

    const response = await server.api.uploadBackup(token, 1, { formatVersion: 1 });

    expectError(response, 409, 'format_version_outdated');
  });

  test('accepts a higher formatVersion', async ({ server }) => {
    const { token } = await signIn(server);
    await server.api.uploadBackup(token, 0, { formatVersion: 2 }).expect(200);

    await server.api.uploadBackup(token, 1, { formatVersion: 3 }).expect(200);
  });

  test('accepts exactly one of several concurrent first uploads', async ({ server }) => {
    const { token } = await signIn(server);

    const responses = await sendConcurrently(4, () => server.api.uploadBackup(token, 0, SNAPSHOT));

    expect(getSortedStatuses(responses)).toEqual([200, 409, 409, 409]);
  });

  test('stores only the accepted one of several concurrent replacements', async ({ server }) => {
    const { token } = await signIn(server);
    await server.api.uploadBackup(token, 0, SNAPSHOT).expect(200);

    const responses = await sendConcurrently(4, (index) =>
      server.api.uploadBackup(token, 1, { ...SNAPSHOT, index }),
    );

    const acceptedIndex = responses.findIndex((response) => response.ok);
    const download = await server.api.downloadBackup(token);
    expect(getSortedStatuses(responses)).toEqual([200, 409, 409, 409]);
    expect(download.body).toMatchObject({ revision: 2, snapshot: { index: acceptedIndex } });
  });

  test('returns 409 to a retry of an upload that committed after a client timeout', async ({
    server,
    databaseUrl,
  }) => {
    const { token } = await signIn(server);
    const lockClient = await lockAccounts(databaseUrl);
    const upload = await startUpload(server.baseUrl, token);
    upload.request.end(FIRST_UPLOAD_JSON);
    await waitForBlockedQuery(server.database);
    upload.request.destroy();
    await lockClient.end();

    expectError(await server.api.uploadJson(token, FIRST_UPLOAD_JSON), 409, 'revision_conflict');

    const response = await server.api.downloadBackup(token);
    expect(response.body).toMatchObject({ revision: 1, snapshot: SNAPSHOT });
  });

  test('returns 401 when the account is deleted during the upload', async ({
    server,
    databaseUrl,
  }) => {
    const { token } = await signIn(server);
    const lockClient = await lockAccounts(databaseUrl);
    const upload = await startUpload(server.baseUrl, token);
    upload.request.end(FIRST_UPLOAD_JSON);
    await waitForBlockedQuery(server.database);

    await lockClient.query('DELETE FROM accounts; COMMIT');
    await lockClient.end();

    expect(await upload.status).toBe(401);
  });
});

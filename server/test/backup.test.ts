import { describe, expect } from 'vitest';

import { MAX_UPLOAD_BYTES } from '../src/backup/schemas.js';
import { test } from './support/fixtures.js';
import { startUpload } from './support/pendingUpload.js';
import { expectError } from './support/responses.js';
import { OTHER_EMAIL, signIn } from './support/signIn.js';

const SNAPSHOT = { formatVersion: 1, recipes: [{ name: 'Focaccia', flourGrams: 500.5 }] };

function buildUploadJson(sizeBytes: number): string {
  return JSON.stringify({ baseRevision: 0, snapshot: SNAPSHOT }).padEnd(sizeBytes);
}

describe('GET /backup', () => {
  test('returns 404 before the first upload', async ({ server }) => {
    const { token } = await signIn(server);

    expectError(await server.api.downloadBackup(token), 404, 'backup_not_found');
  });

  test('returns the snapshot to another session of the account', async ({ server }) => {
    const firstSession = await signIn(server);
    const savedAt = server.clock.getCurrentTime().toISOString();
    await server.api.uploadBackup(firstSession.token, 0, SNAPSHOT).expect(200);
    server.clock.advanceTime(60);
    const secondSession = await signIn(server);

    const response = await server.api.downloadBackup(secondSession.token);

    expect(response.body).toEqual({ revision: 1, savedAt, snapshot: SNAPSHOT });
  });

  test.for([
    ['NUL', 'before\u0000after'],
    ['emoji', 'Pain de campagne 🥖👩🏽‍🍳'],
    ['an unpaired surrogate', 'truncated \ud83e'],
  ] as const)('preserves %s in text', async ([, note], { server }) => {
    const { token } = await signIn(server);
    await server.api.uploadBackup(token, 0, { formatVersion: 1, note }).expect(200);

    const response = await server.api.downloadBackup(token);

    expect(response.body).toMatchObject({ snapshot: { note } });
  });

  test.for([
    ['gzip', 'gzip'],
    ['identity', undefined],
  ] as const)('honours Accept-Encoding: %s', async ([encoding, expectedHeader], { server }) => {
    const { token } = await signIn(server);
    await server.api.uploadBackup(token, 0, SNAPSHOT).expect(200);

    const response = await server.api.downloadBackup(token).set('Accept-Encoding', encoding);

    expect(response.get('Content-Encoding')).toBe(expectedHeader);
    expect(response.body).toMatchObject({ snapshot: SNAPSHOT });
  });

  test('forbids caching', async ({ server }) => {
    const { token } = await signIn(server);
    await server.api.uploadBackup(token, 0, SNAPSHOT).expect(200);

    await server.api.downloadBackup(token).expect(200).expect('Cache-Control', 'no-store');
  });

  test("does not return another account's backup", async ({ server }) => {
    const session = await signIn(server);
    const otherSession = await signIn(server, OTHER_EMAIL);
    await server.api.uploadBackup(session.token, 0, SNAPSHOT).expect(200);

    expectError(await server.api.downloadBackup(otherSession.token), 404, 'backup_not_found');
  });
});

describe('POST /backup', () => {
  test("does not change another account's backup", async ({ server }) => {
    const session = await signIn(server);
    const otherSession = await signIn(server, OTHER_EMAIL);
    await server.api.uploadBackup(session.token, 0, SNAPSHOT).expect(200);

    await server.api.uploadBackup(otherSession.token, 0, { formatVersion: 1 }).expect(200);
    await server.api.uploadBackup(otherSession.token, 1, { formatVersion: 1 }).expect(200);

    const response = await server.api.downloadBackup(session.token);
    expect(response.body).toMatchObject({ revision: 1, snapshot: SNAPSHOT });
  });

  test.for([
    ['a missing baseRevision', undefined, SNAPSHOT],
    ['a negative baseRevision', -1, SNAPSHOT],
    ['a fractional baseRevision', 0.5, SNAPSHOT],
    ['a missing snapshot', 0, undefined],
    ['an array as snapshot', 0, []],
    ['a missing formatVersion', 0, {}],
    ['a formatVersion above the 32-bit range', 0, { formatVersion: 2 ** 31 }],
  ] as const)('rejects %s', async ([, baseRevision, snapshot], { server }) => {
    const { token } = await signIn(server);

    expectError(
      await server.api.uploadBackup(token, baseRevision, snapshot),
      400,
      'invalid_request',
    );
  });

  test('rejects malformed JSON', async ({ server }) => {
    const { token } = await signIn(server);

    expectError(await server.api.uploadJson(token, '{"baseRevision":'), 400, 'invalid_request');
  });

  test('rejects a snapshot that is nested too deeply to serialize', async ({ server }) => {
    const { token } = await signIn(server);
    const nestedJson = '['.repeat(100_000) + ']'.repeat(100_000);
    const json = `{"baseRevision":0,"snapshot":{"formatVersion":1,"rows":${nestedJson}}}`;

    expectError(await server.api.uploadJson(token, json), 400, 'invalid_request');
  });

  test('accepts a body of exactly 20 MiB', async ({ server }) => {
    const { token } = await signIn(server);

    await server.api.uploadJson(token, buildUploadJson(20 * 1024 * 1024)).expect(200);
  });

  test('returns 413 for an excessive Content-Length before the body is sent', async ({
    server,
  }) => {
    const { token } = await signIn(server);

    const upload = await startUpload(server.baseUrl, token, MAX_UPLOAD_BYTES + 1);

    expect(await upload.status).toBe(413);
  });

  test('returns 413 for an oversized chunked body', async ({ server }) => {
    const { token } = await signIn(server);
    const upload = await startUpload(server.baseUrl, token);

    upload.request.end(buildUploadJson(MAX_UPLOAD_BYTES + 1));

    expect(await upload.status).toBe(413);
  });

  test('returns 401 before the body is sent', async ({ server }) => {
    const upload = await startUpload(server.baseUrl, 'unknown-token', MAX_UPLOAD_BYTES);

    expect(await upload.status).toBe(401);
  });
});

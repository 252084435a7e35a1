import { describe, expect } from 'vitest';

import { accounts, signInCodes } from '../src/db/schema.js';
import { test } from './support/fixtures.js';
import { getClosedPort } from './support/loopback.js';
import {
  expectError,
  getSortedStatuses,
  parseError,
  sendConcurrently,
} from './support/responses.js';
import { EMAIL, OTHER_EMAIL, receiveCode, signIn } from './support/signIn.js';

describe('POST /auth/code', () => {
  test('delivers a 6-digit code over SMTP', async ({ server }) => {
    await server.api.requestCode(EMAIL).expect(200);

    expect(server.mails).toMatchObject([{ recipient: EMAIL }]);
    expect(server.mails[0]?.code).toMatch(/^\d{6}$/);
  });

  test('returns the code lifetime and the resend delay', async ({ server }) => {
    await server.api.requestCode(EMAIL).expect(200, { expiresInSec: 600, resendAfterSec: 30 });
  });

  test('responds identically with and without an account', async ({ server }) => {
    await signIn(server, EMAIL);

    const knownResponse = await server.api.requestCode(EMAIL);

    await server.api.requestCode(OTHER_EMAIL).expect(knownResponse.status, knownResponse.text);
  });

  test('creates no account', async ({ server }) => {
    await receiveCode(server);

    expect(await server.database.$count(accounts)).toBe(0);
  });

  test('stores neither the code nor the email in plaintext', async ({ server }) => {
    const code = await receiveCode(server);

    const storedJson = JSON.stringify(await server.database.select().from(signInCodes));

    expect(storedJson).not.toContain(code);
    expect(storedJson).not.toContain(EMAIL);
  });

  test.for([
    ['no domain', 'baker'],
    ['two recipients', `${EMAIL},${OTHER_EMAIL}`],
    ['a line break', `${EMAIL}\r\nBcc: ${OTHER_EMAIL}`],
    ['a NUL character', `a\u0000${EMAIL}`],
    ['more than 254 characters', `${'a'.repeat(250)}@example.com`],
  ] as const)('rejects an email with %s', async ([, email], { server }) => {
    expectError(await server.api.requestCode(email), 400, 'invalid_request');
  });

  test('rejects an early resend with the remaining delay', async ({ server }) => {
    await receiveCode(server);
    server.clock.advanceTime(10);

    const response = await server.api.requestCode(EMAIL).expect(429).expect('Retry-After', '20');

    expect(parseError(response)).toMatchObject({ code: 'rate_limited', retryAfterSec: 20 });
  });

  test('allows a resend after 30 seconds', async ({ server }) => {
    await receiveCode(server);
    server.clock.advanceTime(30);

    await server.api.requestCode(EMAIL).expect(200);
  });

  test('sends one mail for concurrent requests', async ({ server }) => {
    const responses = await sendConcurrently(4, () => server.api.requestCode(EMAIL));

    expect(getSortedStatuses(responses)).toEqual([200, 429, 429, 429]);
    expect(server.mails).toHaveLength(1);
  });

  test('returns 503 when the SMTP server is unreachable', async ({ startServer }) => {
    const { api } = await startServer({ smtpUrl: `smtp://127.0.0.1:${await getClosedPort()}` });

    expectError(await api.requestCode(EMAIL), 503, 'mail_unavailable');
  });

  test('allows an immediate retry after an SMTP failure', async ({ server, startServer }) => {
    const failingServer = await startServer({
      smtpUrl: `smtp://127.0.0.1:${await getClosedPort()}`,
    });
    await failingServer.api.requestCode(EMAIL).expect(503);

    await server.api.requestCode(EMAIL).expect(200);
  });
});

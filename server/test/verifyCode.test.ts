import { describe, expect } from 'vitest';

import { test } from './support/fixtures.js';
import {
  expectError,
  getSortedStatuses,
  parseError,
  sendConcurrently,
} from './support/responses.js';
import { EMAIL, getIncorrectCode, OTHER_EMAIL, receiveCode, signIn } from './support/signIn.js';

describe('POST /auth/verify', () => {
  test('returns a token, the user id and the email', async ({ server }) => {
    const session = await signIn(server);

    expect(session.email).toBe(EMAIL);
    expect(session.token).toMatch(/^[\w-]{43}$/);
  });

  test('ignores case and surrounding whitespace in the email', async ({ server }) => {
    const { userId } = await signIn(server, 'baker@example.com');

    const session = await signIn(server, '  Baker@Example.COM ');

    expect(session).toMatchObject({ userId, email: 'baker@example.com' });
  });

  test('returns code_incorrect for an incorrect code', async ({ server }) => {
    const code = await receiveCode(server);

    expectError(await server.api.verifyCode(EMAIL, getIncorrectCode(code)), 400, 'code_incorrect');
  });

  test.for(['', '12345', '1234567', 'abcdef'])(
    'rejects the malformed code "%s"',
    async (code, { server }) => {
      expectError(await server.api.verifyCode(EMAIL, code), 400, 'invalid_request');
    },
  );

  test('rejects the code of another email', async ({ server }) => {
    const code = await receiveCode(server, OTHER_EMAIL);

    expectError(await server.api.verifyCode(EMAIL, code), 400, 'code_expired');
  });

  test('accepts a code 1 second before it expires', async ({ server }) => {
    const code = await receiveCode(server);
    server.clock.advanceTime(599);

    await server.api.verifyCode(EMAIL, code).expect(200);
  });

  test('returns code_expired after 10 minutes', async ({ server }) => {
    const code = await receiveCode(server);
    server.clock.advanceTime(600);

    expectError(await server.api.verifyCode(EMAIL, code), 400, 'code_expired');
  });

  test('accepts the correct code on the fifth attempt', async ({ server }) => {
    const code = await receiveCode(server);
    await sendConcurrently(4, () => server.api.verifyCode(EMAIL, getIncorrectCode(code)));

    await server.api.verifyCode(EMAIL, code).expect(200);
  });

  test('rejects the correct code after 5 failed attempts', async ({ server }) => {
    const code = await receiveCode(server);
    await sendConcurrently(5, () => server.api.verifyCode(EMAIL, getIncorrectCode(code)));

    expectError(await server.api.verifyCode(EMAIL, code), 400, 'code_expired');
  });

  test('returns code_incorrect only while attempts remain', async ({ server }) => {
    const incorrectCode = getIncorrectCode(await receiveCode(server));

    const responses = await sendConcurrently(8, () => server.api.verifyCode(EMAIL, incorrectCode));

    const errorCodes = responses.map((response) => parseError(response).code);
    expect(errorCodes.filter((errorCode) => errorCode === 'code_incorrect')).toHaveLength(4);
  });

  test('resets the attempt count on a resend', async ({ server }) => {
    const firstCode = await receiveCode(server);
    await sendConcurrently(5, () => server.api.verifyCode(EMAIL, getIncorrectCode(firstCode)));
    server.clock.advanceTime(30);

    await server.api.verifyCode(EMAIL, await receiveCode(server)).expect(200);
  });

  test('invalidates the previous code on a resend', async ({ server }) => {
    const firstCode = await receiveCode(server);
    server.clock.advanceTime(30);
    await receiveCode(server);

    expectError(await server.api.verifyCode(EMAIL, firstCode), 400, 'code_incorrect');
  });

  test('rejects a used code', async ({ server }) => {
    const code = await receiveCode(server);
    await server.api.verifyCode(EMAIL, code).expect(200);

    expectError(await server.api.verifyCode(EMAIL, code), 400, 'code_expired');
  });

  test('accepts exactly one of several concurrent verifications', async ({ server }) => {
    const code = await receiveCode(server);

    const responses = await sendConcurrently(5, () => server.api.verifyCode(EMAIL, code));

    expect(getSortedStatuses(responses)).toEqual([200, 400, 400, 400, 400]);
  });
});

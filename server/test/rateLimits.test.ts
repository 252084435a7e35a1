import { describe, expect } from 'vitest';

import { rateLimits } from '../src/db/schema.js';
import { getClientAddress } from '../src/rateLimit/clientAddress.js';
import { test } from './support/fixtures.js';
import { expectError, parseError } from './support/responses.js';
import { EMAIL, OTHER_EMAIL, receiveCode, signIn } from './support/signIn.js';

const ONE_PER_HOUR = { maxCount: 1, windowSec: 3600 };

describe('rate limits', () => {
  test.for(['codeRequestsPerEmail', 'dailyCodeRequestsPerEmail'] as const)(
    'enforces %s',
    async (policyName, { startServer }) => {
      const server = await startServer({ policies: { [policyName]: ONE_PER_HOUR } });
      await signIn(server, EMAIL);

      expectError(await server.api.requestCode(EMAIL.toUpperCase()), 429, 'rate_limited');
      await server.api.requestCode(OTHER_EMAIL).expect(200);
    },
  );

  test('enforces codeRequestsPerAddress', async ({ startServer }) => {
    const { api } = await startServer({ policies: { codeRequestsPerAddress: ONE_PER_HOUR } });
    await api.requestCode(EMAIL).expect(200);

    expectError(await api.requestCode(OTHER_EMAIL), 429, 'rate_limited');
  });

  test('enforces verificationsPerAddress', async ({ startServer }) => {
    const { api } = await startServer({ policies: { verificationsPerAddress: ONE_PER_HOUR } });
    await api.verifyCode(EMAIL, '123456').expect(400);

    expectError(await api.verifyCode(OTHER_EMAIL, '123456'), 429, 'rate_limited');
  });

  test('enforces backupRequestsPerAccount', async ({ startServer }) => {
    const server = await startServer({ policies: { backupRequestsPerAccount: ONE_PER_HOUR } });
    const { token } = await signIn(server);
    await server.api.uploadBackup(token, 0, { formatVersion: 1 }).expect(200);

    expectError(await server.api.downloadBackup(token), 429, 'rate_limited');
  });

  test('enforces purchaseChecksPerAddress', async ({ startServer }) => {
    const { api } = await startServer({ policies: { purchaseChecksPerAddress: ONE_PER_HOUR } });
    await api.getMediaUrl('pizza-video', 'invalid-token').expect(403);

    expectError(await api.getMediaUrl('pizza-video', 'invalid-token'), 429, 'rate_limited');
  });

  test('reports the remainder of the window in retryAfterSec', async ({ startServer }) => {
    const { api } = await startServer({ policies: { codeRequestsPerAddress: ONE_PER_HOUR } });
    await api.requestCode(EMAIL).expect(200);

    const { retryAfterSec } = parseError(await api.requestCode(OTHER_EMAIL));

    expect(retryAfterSec).toBeGreaterThan(3000);
    expect(retryAfterSec).toBeLessThanOrEqual(3600);
  });

  test("does not count an early resend against the email's limit", async ({ startServer }) => {
    const server = await startServer({
      policies: { codeRequestsPerEmail: { maxCount: 2, windowSec: 3600 } },
    });
    await server.api.requestCode(EMAIL).expect(200);
    await server.api.requestCode(EMAIL).expect(429);
    server.clock.advanceTime(30);

    await server.api.requestCode(EMAIL).expect(200);
  });

  test('shares counters between server instances', async ({ startServer }) => {
    const policies = { codeRequestsPerAddress: ONE_PER_HOUR };
    const firstServer = await startServer({ policies });
    const secondServer = await startServer({ policies });
    await firstServer.api.requestCode(EMAIL).expect(200);

    await secondServer.api.requestCode(OTHER_EMAIL).expect(429);
  });

  test('stores no plaintext email or IP address', async ({ server }) => {
    await receiveCode(server);

    const storedJson = JSON.stringify(await server.database.select().from(rateLimits));

    expect(storedJson).not.toContain(EMAIL);
    expect(storedJson).not.toContain('127.0.0.1');
  });
});

describe('proxy trust', () => {
  const policies = { codeRequestsPerAddress: ONE_PER_HOUR };

  test('ignores X-Forwarded-For without a trusted proxy', async ({ startServer }) => {
    const { api } = await startServer({ policies, trustedProxyCount: 0 });
    await api.requestCode(EMAIL).set('X-Forwarded-For', '192.0.2.1').expect(200);

    await api.requestCode(OTHER_EMAIL).set('X-Forwarded-For', '192.0.2.2').expect(429);
  });

  test('counts clients separately behind a trusted proxy', async ({ startServer }) => {
    const { api } = await startServer({ policies, trustedProxyCount: 1 });
    await api.requestCode(EMAIL).set('X-Forwarded-For', '192.0.2.1').expect(200);

    await api.requestCode(OTHER_EMAIL).set('X-Forwarded-For', '192.0.2.2').expect(200);
  });

  test('ignores entries that precede those of trusted proxies', async ({ startServer }) => {
    const { api } = await startServer({ policies, trustedProxyCount: 1 });
    await api.requestCode(EMAIL).set('X-Forwarded-For', '192.0.2.1').expect(200);

    await api.requestCode(OTHER_EMAIL).set('X-Forwarded-For', '192.0.2.9, 192.0.2.1').expect(429);
  });
});

describe('getClientAddress', () => {
  test.for([
    ['192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
    ['not-an-address', 'unknown'],
    [undefined, 'unknown'],
  ])('maps %s to %s', ([ip, expectedAddress]) => {
    expect(getClientAddress({ ip })).toBe(expectedAddress);
  });
});

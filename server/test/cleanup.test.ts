import { describe, expect } from 'vitest';

import { deleteExpiredRows } from '../src/cleanup.js';
import { rateLimits, sessions, signInCodes } from '../src/db/schema.js';
import { DAY_SEC } from './support/fakeClock.js';
import { test } from './support/fixtures.js';
import { receiveCode, signIn } from './support/signIn.js';

const EXPIRING_TABLES = [
  ['codes', signInCodes],
  ['sessions', sessions],
  ['rate-limit counters', rateLimits],
] as const;

describe('deleteExpiredRows', () => {
  test.for(EXPIRING_TABLES)('deletes expired %s', async ([, table], { server }) => {
    await signIn(server);
    await receiveCode(server);
    server.clock.advanceTime(90 * DAY_SEC);

    await deleteExpiredRows(server.database, server.clock.getCurrentTime());

    expect(await server.database.$count(table)).toBe(0);
  });

  test.for(EXPIRING_TABLES)('keeps unexpired %s', async ([, table], { server }) => {
    await signIn(server);
    await receiveCode(server);
    const expectedCount = await server.database.$count(table);

    await deleteExpiredRows(server.database, server.clock.getCurrentTime());

    expect(await server.database.$count(table)).toBe(expectedCount);
  });
});

import { describe, expect } from 'vitest';

import { test } from './support/fixtures.js';
import { expectError } from './support/responses.js';

describe('app', () => {
  test('passes the health check', async ({ server }) => {
    await server.api.http.get('/health').expect(200, { status: 'ok' });
  });

  test('returns 404 in the error format for an unknown route', async ({ server }) => {
    expectError(await server.api.http.get('/unknown'), 404, 'not_found');
  });

  test('returns 400 for invalid percent-encoding', async ({ server }) => {
    expectError(await server.api.http.get('/media/%E0'), 400, 'invalid_request');
  });

  test('returns 400 for a missing body', async ({ server }) => {
    expectError(await server.api.http.post('/auth/code'), 400, 'invalid_request');
  });

  test('returns 413 for an unauthenticated body above 4 KiB', async ({ server }) => {
    expectError(await server.api.requestCode('a'.repeat(4096)), 413, 'payload_too_large');
  });

  test('allows no cross-origin requests', async ({ server }) => {
    const response = await server.api.http.get('/health').set('Origin', 'http://localhost:8081');

    expect(response.get('Access-Control-Allow-Origin')).toBeUndefined();
  });
});

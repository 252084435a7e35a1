import { describe, expect } from 'vitest';

import { addSeconds } from '../src/clock.js';
import { createLogger } from '../src/logger.js';
import { mediaUrlSchema } from '../src/media/schemas.js';
import { createConfiguredVerifier } from '../src/purchases/configuredVerifier.js';
import { PLATFORMS } from '../src/purchases/purchaseVerifier.js';
import { test } from './support/fixtures.js';
import { expectError } from './support/responses.js';
import type { TestServer } from './support/testServer.js';

const PIZZA_TOKEN = 'dev-purchase:pack_artisan_pizza';

async function getSignedUrl(
  { api }: TestServer,
  mediaKey: string,
  purchaseToken?: string,
): Promise<string> {
  const response = await api.getMediaUrl(mediaKey, purchaseToken).expect(200);
  return mediaUrlSchema.parse(response.body).url;
}

describe('GET /media/{mediaKey}', () => {
  test('returns a relative URL regardless of the Host header', async ({ server }) => {
    const response = await server.api.getMediaUrl('free-video').set('Host', 'other.example');

    expect(mediaUrlSchema.parse(response.body).url).toMatch(/^\/media\/files\//);
  });

  test('returns an expiry 1 hour ahead', async ({ server }) => {
    const expectedExpiry = addSeconds(server.clock.getCurrentTime(), 3600);
    expectedExpiry.setMilliseconds(0);

    const response = await server.api.getMediaUrl('free-video');

    expect(response.body).toMatchObject({ expiresAt: expectedExpiry.toISOString() });
  });

  test.for(['unknown', 'constructor', '..%2Fmanifest.json'])(
    'returns 404 for the key %s',
    async (mediaKey, { server }) => {
      expectError(await server.api.getMediaUrl(mediaKey), 404, 'not_found');
    },
  );

  test('grants pack media for a verified purchase without a session', async ({ server }) => {
    const url = await getSignedUrl(server, 'pizza-video', PIZZA_TOKEN);

    await server.api.http.get(url).expect(200, Buffer.from('pizza'));
  });

  test.for([
    ['no token', undefined],
    ['an invalid token', 'invalid-token'],
    ["another pack's token", 'dev-purchase:pack_sourdough_breads'],
  ])('denies pack media with %s', async ([, token], { server }) => {
    expectError(await server.api.getMediaUrl('pizza-video', token), 403, 'pack_not_owned');
  });

  test('rejects an unknown platform', async ({ server }) => {
    const response = await server.api
      .getMediaUrl('pizza-video', PIZZA_TOKEN)
      .set('X-Purchase-Platform', 'web');

    expectError(response, 400, 'invalid_request');
  });

  test.for(PLATFORMS)(
    'denies pack media without %s store configuration',
    async (platform, { startServer }) => {
      const purchaseVerifier = await createConfiguredVerifier(
        { appStore: undefined },
        createLogger('silent'),
      );
      const { api } = await startServer({ purchaseVerifier });

      const response = await api
        .getMediaUrl('pizza-video', PIZZA_TOKEN)
        .set('X-Purchase-Platform', platform);

      expectError(response, 403, 'pack_not_owned');
    },
  );

  test('returns 503 when the store is unreachable', async ({ startServer }) => {
    const { api } = await startServer({
      purchaseVerifier: { verifyPurchase: () => Promise.reject(new Error('request timed out')) },
    });

    expectError(await api.getMediaUrl('pizza-video', PIZZA_TOKEN), 503, 'store_unavailable');
  });
});

describe('GET /media/files/{fileName}', () => {
  test("serves the file with the manifest's content type", async ({ server }) => {
    const url = await getSignedUrl(server, 'free-video');

    await server.api.http
      .get(url)
      .expect('Content-Type', 'video/mp4')
      .expect(200, Buffer.from('0123456789'));
  });

  test('forbids caching', async ({ server }) => {
    const url = await getSignedUrl(server, 'free-video');

    await server.api.http.get(url).expect('Cache-Control', 'private, no-store');
  });

  test('serves a byte range', async ({ server }) => {
    const url = await getSignedUrl(server, 'free-video');

    await server.api.http
      .get(url)
      .set('Range', 'bytes=2-5')
      .expect('Content-Range', 'bytes 2-5/10')
      .expect(206, Buffer.from('2345'));
  });

  test('returns 416 for a range outside the file', async ({ server }) => {
    const url = await getSignedUrl(server, 'free-video');

    const response = await server.api.http.get(url).set('Range', 'bytes=10-');

    expectError(response, 416, 'range_not_satisfiable');
  });

  test('returns 403 for an expired URL', async ({ server }) => {
    const url = await getSignedUrl(server, 'free-video');
    server.clock.advanceTime(3600);

    expectError(await server.api.http.get(url), 403, 'media_url_invalid');
  });

  test.for([
    ['an altered file name', 'free-video', 'pizza-video'],
    ['an altered expiry', 'expires=', 'expires=9'],
    ['an altered signature', /signature=.{4}/, 'signature=AAAA'],
    ['a truncated signature', /.$/, ''],
    ['no query', /\?.*/, ''],
  ] as const)('returns 403 for a URL with %s', async ([, pattern, replacement], { server }) => {
    const url = await getSignedUrl(server, 'free-video');

    const response = await server.api.http.get(url.replace(pattern, replacement));

    expectError(response, 403, 'media_url_invalid');
  });

  test('returns 500 when a file in the manifest is missing', async ({ server }) => {
    const url = await getSignedUrl(server, 'missing-file');

    expectError(await server.api.http.get(url), 500, 'internal_error');
  });
});

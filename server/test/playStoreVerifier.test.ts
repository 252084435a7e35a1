import { inspect } from 'node:util';

import { androidpublisher } from '@googleapis/androidpublisher';
import { describe, expect, test } from 'vitest';

import { createPlayStoreVerifier } from '../src/purchases/playStoreVerifier.js';
import { getClosedPort, startMockApi } from './support/loopback.js';

const PRODUCT_ID = 'pack_artisan_pizza';
const PURCHASE_TOKEN = 'play-purchase-token';

function verifyToken(rootUrl: string): Promise<boolean> {
  // A string `auth` is an API key, which needs no OAuth exchange with Google.
  const publisher = androidpublisher({ version: 'v3', rootUrl, auth: 'api-key' });
  return createPlayStoreVerifier(publisher).verifyPurchase({
    platform: 'android',
    token: PURCHASE_TOKEN,
    productId: PRODUCT_ID,
  });
}

describe('Play Store verifier', () => {
  test('queries by package name, product and token', async () => {
    const playStore = await startMockApi(200, { purchaseState: 0 });

    await verifyToken(playStore.url);

    expect(playStore.requestedPaths).toEqual([
      `/androidpublisher/v3/applications/com.loafwright.app/purchases/products/${PRODUCT_ID}/tokens/${PURCHASE_TOKEN}`,
    ]);
  });

  test('confirms a completed purchase', async () => {
    const playStore = await startMockApi(200, { purchaseState: 0 });

    expect(await verifyToken(playStore.url)).toBe(true);
  });

  test.for([
    ['a revoked purchase', { purchaseState: 1 }],
    ['a pending purchase', { purchaseState: 2 }],
    ['a purchase without a state', {}],
    ['a purchase of another product', { purchaseState: 0, productId: 'pack_sourdough_breads' }],
  ] as const)('denies %s', async ([, purchase]) => {
    const playStore = await startMockApi(200, purchase);

    expect(await verifyToken(playStore.url)).toBe(false);
  });

  test.for([400, 404, 410])('denies a token that the API rejects with %i', async (status) => {
    const playStore = await startMockApi(status, { error: { code: status, message: 'Invalid' } });

    expect(await verifyToken(playStore.url)).toBe(false);
  });

  test.for([401, 403, 500])('throws when the API responds with %i', async (status) => {
    const playStore = await startMockApi(status, { error: { code: status, message: 'Failed' } });

    await expect(verifyToken(playStore.url)).rejects.toThrow(`request failed: ${status}`);
  });

  test('throws on an OAuth error with status 400', async () => {
    const playStore = await startMockApi(400, { error: 'invalid_grant' });

    await expect(verifyToken(playStore.url)).rejects.toThrow('authentication error');
  });

  test('omits the token from a network error', async () => {
    const rootUrl = `http://127.0.0.1:${await getClosedPort()}`;

    const result = await verifyToken(rootUrl).catch((error: unknown) => error);

    expect(result).toBeInstanceOf(Error);
    expect(inspect(result)).not.toContain(PURCHASE_TOKEN);
  });
});

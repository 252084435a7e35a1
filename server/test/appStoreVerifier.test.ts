import { generateKeyPairSync } from 'node:crypto';

import { AppStoreServerAPIClient, type Environment } from '@apple/app-store-server-library';
import type { JWTPayload } from 'jose';
import fetch, { type Response } from 'node-fetch';
import { describe, expect, test } from 'vitest';

import { createAppStoreVerifier } from '../src/purchases/appStoreVerifier.js';
import { generateCertificateChain } from './support/certificateChain.js';
import { startMockApi, type MockApi } from './support/loopback.js';

const BUNDLE_ID = 'com.loafwright.app';
const PRODUCT_ID = 'pack_artisan_pizza';

const trustedChain = await generateCertificateChain();
const apiSigningKey = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  .privateKey.export({ type: 'pkcs8', format: 'pem' })
  .toString();

/** Apple's client has no base URL option; its transport method is the extension point. */
class LoopbackApiClient extends AppStoreServerAPIClient {
  private readonly mockUrl: string;

  constructor(appStore: MockApi, environment: Environment) {
    super(apiSigningKey, 'key-id', 'issuer-id', BUNDLE_ID, environment);
    this.mockUrl = `${appStore.url}/${environment}`;
  }

  protected override makeFetchRequest(path: string): Promise<Response> {
    return fetch(this.mockUrl + path);
  }
}

function signTransaction(overrides: JWTPayload = {}, chain = trustedChain): Promise<string> {
  return chain.signPayload({
    transactionId: '1001',
    bundleId: BUNDLE_ID,
    productId: PRODUCT_ID,
    environment: 'Production',
    signedDate: Date.now(),
    ...overrides,
  });
}

async function startAppStore(overrides: JWTPayload = {}): Promise<MockApi> {
  return startMockApi(200, { signedTransactionInfo: await signTransaction(overrides) });
}

function verifyToken(appStore: MockApi, token: string): Promise<boolean> {
  const verifier = createAppStoreVerifier({
    rootCertificates: [trustedChain.rootCertificate],
    appAppleId: 1234,
    createApiClient: (environment) => new LoopbackApiClient(appStore, environment),
  });
  return verifier.verifyPurchase({ platform: 'ios', token, productId: PRODUCT_ID });
}

describe('App Store verifier', () => {
  test.for(['Production', 'Sandbox'])(
    'confirms a %s purchase in its environment',
    async (environment) => {
      const appStore = await startAppStore({ environment });

      expect(await verifyToken(appStore, await signTransaction({ environment }))).toBe(true);
      expect(appStore.requestedPaths).toEqual([`/${environment}/inApps/v1/transactions/1001`]);
    },
  );

  test.for([
    ['another product', { productId: 'pack_sourdough_breads' }],
    ['another bundle id', { bundleId: 'com.example.other' }],
    ['a revocation date', { revocationDate: Date.now() }],
    ['the Xcode environment', { environment: 'Xcode' }],
    ['the LocalTesting environment', { environment: 'LocalTesting' }],
  ] as const)('denies a transaction with %s', async ([, overrides]) => {
    expect(await verifyToken(await startAppStore(), await signTransaction(overrides))).toBe(false);
  });

  test('denies a purchase that was revoked after the token was signed', async () => {
    const appStore = await startAppStore({ revocationDate: Date.now() });

    expect(await verifyToken(appStore, await signTransaction())).toBe(false);
  });

  test('denies a token signed under an untrusted root', async () => {
    const token = await signTransaction({}, await generateCertificateChain());

    expect(await verifyToken(await startAppStore(), token)).toBe(false);
  });

  test('denies a token whose signature does not match its payload', async () => {
    const [header, payload] = (await signTransaction()).split('.');
    const [, , otherSignature] = (await signTransaction({ transactionId: '1002' })).split('.');
    const token = [header, payload, otherSignature].join('.');

    expect(await verifyToken(await startAppStore(), token)).toBe(false);
  });

  test('denies a token that is not a JWS', async () => {
    expect(await verifyToken(await startAppStore(), `dev-purchase:${PRODUCT_ID}`)).toBe(false);
  });

  test('denies a transaction that the API does not find', async () => {
    const appStore = await startMockApi(404, { errorCode: 4040010 });

    expect(await verifyToken(appStore, await signTransaction())).toBe(false);
  });

  test.for([401, 500])('throws when the API responds with %i', async (status) => {
    const appStore = await startMockApi(status, {});

    await expect(verifyToken(appStore, await signTransaction())).rejects.toThrow(
      `App Store Server API request failed: ${status}`,
    );
  });
});

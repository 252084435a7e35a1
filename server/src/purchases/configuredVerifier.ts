// Builds the production verifier from the store credentials. A store without them is denied.
import { readFile } from 'node:fs/promises';

import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import type { Logger } from 'pino';
import { z } from 'zod';

import type { AppStoreConfig, Config } from '../config.js';
import { createAppStoreVerifier } from './appStoreVerifier.js';
import { createPlayStoreVerifier } from './playStoreVerifier.js';
import {
  APPLICATION_ID,
  PLATFORMS,
  STORE_TIMEOUT_MS,
  type PurchaseVerifier,
} from './purchaseVerifier.js';

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

export async function createConfiguredVerifier(
  config: Pick<Config, 'appStore' | 'GOOGLE_SERVICE_ACCOUNT_FILE'>,
  logger: Logger,
): Promise<PurchaseVerifier> {
  const { appStore, GOOGLE_SERVICE_ACCOUNT_FILE: keyFile } = config;
  const verifiers = {
    ios: appStore ? await loadAppStoreVerifier(appStore) : undefined,
    android: keyFile ? await loadPlayStoreVerifier(keyFile) : undefined,
  };

  for (const platform of PLATFORMS) {
    if (!verifiers[platform]) {
      logger.warn({ platform }, 'store is not configured; its pack media requests are denied');
    }
  }

  return {
    async verifyPurchase(proof) {
      return (await verifiers[proof.platform]?.verifyPurchase(proof)) ?? false;
    },
  };
}

async function loadAppStoreVerifier(config: AppStoreConfig): Promise<PurchaseVerifier> {
  const privateKey = await readFile(config.APPLE_PRIVATE_KEY_FILE, 'utf8');
  return createAppStoreVerifier({
    rootCertificates: await Promise.all(
      config.APPLE_ROOT_CERTIFICATE_FILES.map((path) => readFile(path)),
    ),
    appAppleId: config.APPLE_APP_ID,
    createApiClient: (environment) =>
      new AppStoreServerAPIClient(
        privateKey,
        config.APPLE_KEY_ID,
        config.APPLE_ISSUER_ID,
        APPLICATION_ID,
        environment,
      ),
  });
}

async function loadPlayStoreVerifier(keyFile: string): Promise<PurchaseVerifier> {
  const serviceAccount = serviceAccountSchema.parse(JSON.parse(await readFile(keyFile, 'utf8')));
  const authClient = new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { timeout: STORE_TIMEOUT_MS },
  });
  return createPlayStoreVerifier(androidpublisher({ version: 'v3', auth: authClient }));
}

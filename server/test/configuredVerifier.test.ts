import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import type { AppStoreConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { createConfiguredVerifier } from '../src/purchases/configuredVerifier.js';
import { generateCertificateChain } from './support/certificateChain.js';

async function writeTemporaryFile(content: string | Buffer): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'loafwright-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'credential');
  await writeFile(path, content);
  return path;
}

async function buildAppStoreConfig(rootCertificate: string | Buffer): Promise<AppStoreConfig> {
  return {
    APPLE_APP_ID: 1234,
    APPLE_ISSUER_ID: 'issuer-id',
    APPLE_KEY_ID: 'key-id',
    APPLE_PRIVATE_KEY_FILE: await writeTemporaryFile('private-key'),
    APPLE_ROOT_CERTIFICATE_FILES: [await writeTemporaryFile(rootCertificate)],
  };
}

describe('createConfiguredVerifier', () => {
  test('warns about each store without configuration', async () => {
    const logLines: string[] = [];
    const logger = createLogger('warn', { write: (line) => logLines.push(line) });

    await createConfiguredVerifier({ appStore: undefined }, logger);

    expect(logLines.join('')).toMatch(/"platform":"ios".*"platform":"android"/s);
  });

  test("loads both stores' credential files without a warning", async () => {
    const logLines: string[] = [];
    const logger = createLogger('warn', { write: (line) => logLines.push(line) });
    const { rootCertificate } = await generateCertificateChain();
    const serviceAccount = { client_email: 'api@example.com', private_key: 'private-key' };
    const config = {
      appStore: await buildAppStoreConfig(rootCertificate),
      GOOGLE_SERVICE_ACCOUNT_FILE: await writeTemporaryFile(JSON.stringify(serviceAccount)),
    };

    await createConfiguredVerifier(config, logger);

    expect(logLines).toEqual([]);
  });

  test('throws for an invalid root certificate', async () => {
    const config = { appStore: await buildAppStoreConfig('not a certificate') };

    await expect(createConfiguredVerifier(config, createLogger('silent'))).rejects.toThrow('PEM');
  });

  test('throws for a service account file without a key', async () => {
    const config = {
      appStore: undefined,
      GOOGLE_SERVICE_ACCOUNT_FILE: await writeTemporaryFile('{}'),
    };

    await expect(createConfiguredVerifier(config, createLogger('silent'))).rejects.toThrow(
      'private_key',
    );
  });
});

import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { dropDatabase, generateTestDatabaseUrl } from '../dev/postgres.js';
import { mediaUrlSchema } from '../src/media/schemas.js';
import { ApiClient } from './support/apiClient.js';
import { getClosedPort } from './support/loopback.js';
import { spawnServer, type ServerProcess } from './support/serverProcess.js';
import { TEST_MEDIA_DIRECTORY } from './support/testServer.js';

const LAUNCHER_PATH = join(import.meta.dirname, '../dev/start.mjs');

/** Starts the dev server with a database that does not exist yet. */
async function startDevServer(): Promise<{ api: ApiClient; serverProcess: ServerProcess }> {
  const databaseUrl = generateTestDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  const serverProcess = spawnServer([LAUNCHER_PATH], {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: TEST_MEDIA_DIRECTORY,
    HOST: '127.0.0.1',
    PORT: '0',
  });
  const port = await serverProcess.waitForOutput(/listening on http:\/\/localhost:(\d+)/);
  return { api: new ApiClient(`http://127.0.0.1:${port}`), serverProcess };
}

describe('dev entry point', () => {
  test('prints a sign-in code that the API accepts', async () => {
    const { api, serverProcess } = await startDevServer();
    await api.requestCode('baker@example.com').expect(200);

    const code = await serverProcess.waitForOutput(
      /^Sign-in code for baker@example\.com: (\d{6})$/m,
    );

    await api.verifyCode('baker@example.com', code).expect(200);
  });

  test('allows another origin to load media', async () => {
    const { api } = await startDevServer();
    const { url } = mediaUrlSchema.parse((await api.getMediaUrl('free-video')).body);

    await api.http
      .get(url)
      .expect('Access-Control-Allow-Origin', '*')
      .expect('Cross-Origin-Resource-Policy', 'cross-origin');
  });

  test('prints one line and exits with code 0 when PostgreSQL is unreachable', async () => {
    const serverProcess = spawnServer([LAUNCHER_PATH], {
      DATABASE_URL: `postgres://postgres@127.0.0.1:${await getClosedPort()}/`,
    });

    expect(await serverProcess.exitCode).toBe(0);
    expect(serverProcess.getOutput()).toMatch(/^.*Start PostgreSQL or set DATABASE_URL.*\n$/);
  });

  test('prints one line and exits with code 0 when packages are missing', async () => {
    const packageDirectory = await mkdtemp(join(tmpdir(), 'loafwright-'));
    onTestFinished(() => rm(packageDirectory, { recursive: true }));
    const launcherCopyPath = join(packageDirectory, 'dev/start.mjs');
    await cp(LAUNCHER_PATH, launcherCopyPath);

    const serverProcess = spawnServer([launcherCopyPath], {});

    expect(await serverProcess.exitCode).toBe(0);
    expect(serverProcess.getOutput()).toMatch(/^.*npm ci --prefix server.*\n$/);
  });
});

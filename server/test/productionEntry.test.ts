import { describe, expect } from 'vitest';

import { test } from './support/fixtures.js';
import { getClosedPort } from './support/loopback.js';
import { startUpload } from './support/pendingUpload.js';
import { spawnServer } from './support/serverProcess.js';
import { signIn } from './support/signIn.js';
import { SENDER_ADDRESS, TEST_MEDIA_DIRECTORY, TEST_SECRET } from './support/testServer.js';

const NODE_ARGUMENTS = ['--import', 'tsx', 'src/main.ts'];

describe('production entry point', () => {
  test('exits with code 1 and names the missing variables', async () => {
    const serverProcess = spawnServer(NODE_ARGUMENTS, {});

    expect(await serverProcess.exitCode).toBe(1);
    expect(serverProcess.getOutput()).toMatch(/DATABASE_URL.*APP_SECRET/);
  });

  test('completes an upload in progress before exiting on SIGTERM', async ({
    server,
    databaseUrl,
  }) => {
    const { token } = await signIn(server);
    const serverProcess = spawnServer(NODE_ARGUMENTS, {
      DATABASE_URL: databaseUrl,
      APP_SECRET: TEST_SECRET,
      SMTP_URL: `smtp://127.0.0.1:${await getClosedPort()}`,
      MAIL_FROM: SENDER_ADDRESS,
      TRUSTED_PROXY_COUNT: '0',
      MEDIA_DIRECTORY: TEST_MEDIA_DIRECTORY,
      HOST: '127.0.0.1',
      PORT: '0',
    });
    const port = await serverProcess.waitForOutput(/"port":(\d+)/);
    const upload = await startUpload(`http://127.0.0.1:${port}`, token);

    serverProcess.sendSignal('SIGTERM');
    await serverProcess.waitForOutput(/(server stopping)/);
    upload.request.end(JSON.stringify({ baseRevision: 0, snapshot: { formatVersion: 1 } }));

    expect(await upload.status).toBe(200);
    expect(await serverProcess.exitCode).toBe(0);
  });
});

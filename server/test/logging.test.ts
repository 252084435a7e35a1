import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished } from 'vitest';

import { startSmtpServer } from '../dev/smtpServer.js';
import { mediaUrlSchema } from '../src/media/schemas.js';
import { test } from './support/fixtures.js';
import { EMAIL, receiveCode, signIn } from './support/signIn.js';

describe('logging', () => {
  test('records the method, path and status of a request', async ({ server }) => {
    await server.api.http.get('/health').expect(200);

    expect(JSON.parse(server.logLines.join(''))).toMatchObject({
      req: { method: 'GET', path: '/health' },
      res: { statusCode: 200 },
    });
  });

  test('omits the email and code of a sign-in', async ({ server }) => {
    const code = await receiveCode(server);
    await server.api.verifyCode(EMAIL, code).expect(200);

    const log = server.logLines.join('');
    expect(log).not.toContain(EMAIL);
    expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test('omits the token and content of a backup', async ({ server }) => {
    const { token } = await signIn(server);
    await server.api.uploadBackup(token, 0, { formatVersion: 1, name: 'Brioche' }).expect(200);
    await server.api.uploadJson(token, '{"name": Brioche}').expect(400);

    const log = server.logLines.join('');
    expect(log).not.toContain(token);
    expect(log).not.toContain('Brioche');
  });

  test('omits purchase tokens and URL signatures', async ({ server }) => {
    const response = await server.api.getMediaUrl('pizza-video', 'dev-purchase:pack_artisan_pizza');
    await server.api.http.get(mediaUrlSchema.parse(response.body).url).expect(200);

    expect(server.logLines.join('')).not.toMatch(/dev-purchase|signature/);
  });

  test('records a failed query without its parameters', async ({ server }) => {
    const code = await receiveCode(server);
    await server.database.execute(sql`ALTER TABLE accounts ADD CONSTRAINT no_rows CHECK (false)`);

    await server.api.verifyCode(EMAIL, code);
    await server.database.execute(sql`ALTER TABLE accounts DROP CONSTRAINT no_rows`);

    const log = server.logLines.join('');
    expect(log).toContain('violates check constraint');
    expect(log).not.toContain(EMAIL);
  });

  test('records an SMTP refusal without the recipient', async ({ startServer }) => {
    const smtpServer = await startSmtpServer(({ recipient }) => {
      throw new Error(`Mailbox ${recipient} is unavailable`);
    });
    onTestFinished(() => smtpServer.close());
    const server = await startServer({ smtpUrl: smtpServer.url });

    await server.api.requestCode(EMAIL).expect(503);

    const log = server.logLines.join('');
    expect(log).toContain('EMESSAGE');
    expect(log).not.toContain(EMAIL);
  });
});

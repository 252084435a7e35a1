// Runs the app on loopback with real PostgreSQL and SMTP connections.
import { resolve } from 'node:path';

import { startSmtpServer, type SignInMail } from '../../dev/smtpServer.js';
import { standInVerifier } from '../../dev/standInVerifier.js';
import { createApp } from '../../src/app.js';
import { closeDatabase, openDatabase, type Database } from '../../src/db/database.js';
import type { Dependencies } from '../../src/dependencies.js';
import { startHttpServer } from '../../src/http/server.js';
import { createLogger } from '../../src/logger.js';
import { createSmtpMailer } from '../../src/mail/mailer.js';
import { loadMediaCatalog } from '../../src/media/catalog.js';
import { RATE_LIMIT_POLICIES, type RateLimitPolicies } from '../../src/rateLimit/policies.js';
import { createRateLimiter } from '../../src/rateLimit/rateLimiter.js';
import { ApiClient } from './apiClient.js';
import { FakeClock } from './fakeClock.js';

export const TEST_SECRET = 'test-secret-with-at-least-32-characters';
export const TEST_MEDIA_DIRECTORY = resolve(import.meta.dirname, '../fixtures/media');
export const SENDER_ADDRESS = 'sign-in@loafwright.test';

export interface TestServerOptions extends Partial<
  Pick<Dependencies, 'purchaseVerifier' | 'trustedProxyCount'>
> {
  smtpUrl?: string;
  policies?: Partial<RateLimitPolicies>;
}

export interface TestServer {
  baseUrl: string;
  api: ApiClient;
  database: Database;
  clock: FakeClock;
  mails: SignInMail[];
  logLines: string[];
  close(): Promise<void>;
}

export async function startTestServer(
  databaseUrl: string,
  { smtpUrl, policies, ...overrides }: TestServerOptions = {},
): Promise<TestServer> {
  const mails: SignInMail[] = [];
  const logLines: string[] = [];
  const clock = new FakeClock();
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const database = openDatabase(databaseUrl, logger);
  const smtpServer = await startSmtpServer((mail) => mails.push(mail));
  const app = createApp({
    database,
    mailer: createSmtpMailer(smtpUrl ?? smtpServer.url, SENDER_ADDRESS),
    purchaseVerifier: standInVerifier,
    rateLimiter: createRateLimiter(database, TEST_SECRET, { ...RATE_LIMIT_POLICIES, ...policies }),
    mediaCatalog: await loadMediaCatalog(TEST_MEDIA_DIRECTORY),
    logger,
    clock,
    secret: TEST_SECRET,
    trustedProxyCount: 0,
    ...overrides,
  });
  const httpServer = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const baseUrl = `http://127.0.0.1:${httpServer.port}`;

  return {
    baseUrl,
    api: new ApiClient(baseUrl),
    database,
    clock,
    mails,
    logLines,
    async close() {
      await httpServer.close();
      await Promise.all([smtpServer.close(), closeDatabase(database)]);
    },
  };
}

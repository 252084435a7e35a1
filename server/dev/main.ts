// Dev entry point: the real app with a loopback SMTP server, a stand-in verifier and CORS.
import { randomBytes } from 'node:crypto';

import { createApp } from '../src/app.js';
import { systemClock } from '../src/clock.js';
import { closeDatabase, openDatabase } from '../src/db/database.js';
import { runMigrations } from '../src/db/migrations.js';
import { startHttpServer, waitForShutdownSignal } from '../src/http/server.js';
import { createLogger } from '../src/logger.js';
import { createSmtpMailer } from '../src/mail/mailer.js';
import { loadMediaCatalog } from '../src/media/catalog.js';
import { BUNDLED_MEDIA_DIRECTORY } from '../src/paths.js';
import { RATE_LIMIT_POLICIES, type RateLimitPolicies } from '../src/rateLimit/policies.js';
import { createRateLimiter } from '../src/rateLimit/rateLimiter.js';
import { allowBrowserPreview } from './browserPreview.js';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './postgres.js';
import { startSmtpServer } from './smtpServer.js';
import { standInVerifier } from './standInVerifier.js';

const DEFAULT_PORT = 4000;

// In development, every sign-in comes from one or two IP addresses.
const DEV_RATE_LIMIT_POLICIES: RateLimitPolicies = {
  ...RATE_LIMIT_POLICIES,
  codeRequestsPerAddress: { maxCount: 1000, windowSec: 60 },
  verificationsPerAddress: { maxCount: 1000, windowSec: 60 },
};

/** Returns false, after printing the remedy, if PostgreSQL cannot be used. */
async function prepareDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    console.log(
      `Server not started: cannot use PostgreSQL at ${new URL(databaseUrl).host} ` +
        `(${String(error)}). Start PostgreSQL or set DATABASE_URL, and start again.`,
    );
    return false;
  }
  await runMigrations(databaseUrl);
  return true;
}

async function runDevServer(databaseUrl: string, port: number): Promise<void> {
  const logger = createLogger('warn');
  const secret = randomBytes(32).toString('base64url');
  const database = openDatabase(databaseUrl, logger);
  const smtpServer = await startSmtpServer(({ recipient, code }) => {
    console.log(`Sign-in code for ${recipient}: ${code}`);
  });
  const app = createApp({
    database,
    mailer: createSmtpMailer(smtpServer.url, 'sign-in@loafwright.test'),
    purchaseVerifier: standInVerifier,
    rateLimiter: createRateLimiter(database, secret, DEV_RATE_LIMIT_POLICIES),
    mediaCatalog: await loadMediaCatalog(process.env.MEDIA_DIRECTORY ?? BUNDLED_MEDIA_DIRECTORY),
    logger,
    clock: systemClock,
    secret,
    trustedProxyCount: 0,
  });

  const shutdownSignal = waitForShutdownSignal();
  // Without HOST, the server listens on every interface, so a phone on the network can connect.
  const server = await startHttpServer(allowBrowserPreview(app), { host: process.env.HOST, port });
  console.log(`Server listening on http://localhost:${server.port}`);

  await shutdownSignal;
  await server.close();
  await Promise.all([smtpServer.close(), closeDatabase(database)]);
}

function handleFailure(error: unknown): never {
  if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE') {
    console.log('Server not started: its port is in use. Stop the other process or set PORT.');
    process.exit(1);
  }
  throw error;
}

const databaseUrl = getDevDatabaseUrl();
if (await prepareDatabase(databaseUrl)) {
  await runDevServer(databaseUrl, Number(process.env.PORT ?? DEFAULT_PORT)).catch(handleFailure);
}

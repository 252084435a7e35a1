// Production entry point: validates the configuration and starts the server with real adapters.
import { createApp } from './app.js';
import { scheduleCleanup } from './cleanup.js';
import { systemClock } from './clock.js';
import { parseConfig } from './config.js';
import { closeDatabase, openDatabase } from './db/database.js';
import { startHttpServer, waitForShutdownSignal } from './http/server.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/mailer.js';
import { loadMediaCatalog } from './media/catalog.js';
import { createConfiguredVerifier } from './purchases/configuredVerifier.js';
import { RATE_LIMIT_POLICIES } from './rateLimit/policies.js';
import { createRateLimiter } from './rateLimit/rateLimiter.js';

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const database = openDatabase(config.DATABASE_URL, logger);
  const app = createApp({
    database,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    purchaseVerifier: await createConfiguredVerifier(config, logger),
    rateLimiter: createRateLimiter(database, config.APP_SECRET, RATE_LIMIT_POLICIES),
    mediaCatalog: await loadMediaCatalog(config.MEDIA_DIRECTORY),
    logger,
    clock: systemClock,
    secret: config.APP_SECRET,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  });

  const shutdownSignal = waitForShutdownSignal();
  const server = await startHttpServer(app, { host: config.HOST, port: config.PORT });
  const cancelCleanup = scheduleCleanup({ database, clock: systemClock, logger });
  logger.info({ port: server.port }, 'server listening');

  logger.info({ signal: await shutdownSignal }, 'server stopping');
  cancelCleanup();
  await server.close();
  await closeDatabase(database);
  logger.info('server stopped');
}

try {
  await runServer();
} catch (error) {
  createLogger('fatal').fatal({ err: error }, 'server failed');
  process.exitCode = 1;
}

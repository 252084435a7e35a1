// Entry point of `npm run migrate`.
import { parseDatabaseUrl } from './config.js';
import { runMigrations } from './db/migrations.js';
import { createLogger } from './logger.js';

const logger = createLogger('info');

try {
  await runMigrations(parseDatabaseUrl(process.env));
  logger.info('migrations applied');
} catch (error) {
  logger.fatal({ err: error }, 'migration failed');
  process.exitCode = 1;
}

// What an entry point passes to createApp.
import type { Logger } from 'pino';

import type { Clock } from './clock.js';
import type { Database } from './db/database.js';
import type { Mailer } from './mail/mailer.js';
import type { MediaCatalog } from './media/catalog.js';
import type { PurchaseVerifier } from './purchases/purchaseVerifier.js';
import type { RateLimiter } from './rateLimit/rateLimiter.js';

export interface Dependencies {
  database: Database;
  mailer: Mailer;
  purchaseVerifier: PurchaseVerifier;
  rateLimiter: RateLimiter;
  mediaCatalog: MediaCatalog;
  logger: Logger;
  clock: Clock;
  /** HMAC key for sign-in codes and media URLs. */
  secret: string;
  /** Number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
}

// Request counters in PostgreSQL, shared by all server processes.
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../db/database.js';
import { rateLimits } from '../db/schema.js';
import { computeHmac } from '../hashing.js';
import { createRateLimitError } from '../http/errors.js';
import type { RateLimitPolicies } from './policies.js';

export interface RateLimiter {
  /** Counts one request for `key`, and throws `rate_limited` if that exceeds the policy. */
  enforceLimit(policyName: keyof RateLimitPolicies, key: string): Promise<void>;
}

export function createRateLimiter(
  database: Database,
  secret: string,
  policies: RateLimitPolicies,
): RateLimiter {
  return {
    async enforceLimit(policyName, key) {
      const limiter = new RateLimiterPostgres({
        storeClient: database.$client,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        // Migrations create the table, and deleteExpiredRows prunes it.
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: policyName,
        points: policies[policyName].maxCount,
        duration: policies[policyName].windowSec,
      });
      try {
        // The hash hides emails and IP addresses, and fits the 255-character key column.
        await limiter.consume(computeHmac(secret, 'rate-limit', key));
      } catch (error) {
        throw error instanceof RateLimiterRes ? createRateLimitError(error.msBeforeNext) : error;
      }
    },
  };
}

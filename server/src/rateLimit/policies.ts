// Fixed-window request limits.
const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;
const DAY_SEC = 24 * HOUR_SEC;

export const RATE_LIMIT_POLICIES = {
  codeRequestsPerEmail: { maxCount: 5, windowSec: 15 * MINUTE_SEC },
  // Bounds guessing: 20 codes of 5 attempts each are 100 of 1,000,000 values a day.
  dailyCodeRequestsPerEmail: { maxCount: 20, windowSec: DAY_SEC },
  codeRequestsPerAddress: { maxCount: 60, windowSec: HOUR_SEC },
  verificationsPerAddress: { maxCount: 120, windowSec: HOUR_SEC },
  backupRequestsPerAccount: { maxCount: 240, windowSec: HOUR_SEC },
  purchaseChecksPerAddress: { maxCount: 300, windowSec: HOUR_SEC },
};

export type RateLimitPolicies = typeof RATE_LIMIT_POLICIES;

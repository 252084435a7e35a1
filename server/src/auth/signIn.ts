// The two steps of sign-in. Neither reads the accounts table before a code is verified.
import { findOrCreateAccount } from '../account/accounts.js';
import { runInTransaction } from '../db/database.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError, createRateLimitError } from '../http/errors.js';
import { buildCodeMessage } from './codeMessage.js';
import {
  CODE_LIFETIME_SEC,
  consumeCode,
  deleteCode,
  generateCode,
  getResendDelayMs,
  hashCode,
  RESEND_INTERVAL_SEC,
  storeCode,
} from './codes.js';
import type { CodeResponse, VerifyRequest, VerifyResponse } from './schemas.js';
import { createSession } from './sessions.js';

export async function sendCode(
  { database, mailer, rateLimiter, clock, secret }: Dependencies,
  email: string,
): Promise<CodeResponse> {
  const now = clock.getCurrentTime();
  const code = generateCode();
  const hashedCode = hashCode(secret, email, code);

  // Checked first, so that an early resend does not count against the email's limits.
  const resendDelayMs = await getResendDelayMs(database, hashedCode.emailHash, now);
  if (resendDelayMs > 0) {
    throw createRateLimitError(resendDelayMs);
  }
  await rateLimiter.enforceLimit('codeRequestsPerEmail', email);
  await rateLimiter.enforceLimit('dailyCodeRequestsPerEmail', email);

  const isStored = await storeCode(database, hashedCode, now);
  if (!isStored) {
    // A concurrent request stored its code first.
    throw createRateLimitError(RESEND_INTERVAL_SEC * 1000);
  }

  try {
    await mailer.sendMail(buildCodeMessage(email, code));
  } catch (error) {
    // Without the undelivered code, a retry need not wait for the resend interval.
    await deleteCode(database, hashedCode);
    throw new ApiError('mail_unavailable', 'SMTP delivery of the code failed', { cause: error });
  }
  return { expiresInSec: CODE_LIFETIME_SEC, resendAfterSec: RESEND_INTERVAL_SEC };
}

export async function verifyCode(
  { database, clock, secret }: Dependencies,
  { email, code }: VerifyRequest,
): Promise<VerifyResponse> {
  const now = clock.getCurrentTime();

  // Errors are thrown after the commit, because a rollback would discard the failed attempt.
  const result = await runInTransaction(database, async (transaction) => {
    const status = await consumeCode(transaction, hashCode(secret, email, code), now);
    if (status !== 'valid') {
      return { status };
    }
    const accountId = await findOrCreateAccount(transaction, email, now);
    return { status, accountId, token: await createSession(transaction, accountId, now) };
  });

  switch (result.status) {
    case 'valid':
      return { token: result.token, userId: result.accountId, email };
    case 'incorrect':
      throw new ApiError('code_incorrect', 'code does not match the latest code for email');
    case 'expired':
      throw new ApiError('code_expired', 'email has no active code; request a new one');
  }
}

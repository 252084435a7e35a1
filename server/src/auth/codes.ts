// Storage of sign-in codes. An email has at most one code at a time.
import { randomInt } from 'node:crypto';

import { and, eq, lte } from 'drizzle-orm';

import { addSeconds } from '../clock.js';
import type { Database, Transaction } from '../db/database.js';
import { signInCodes } from '../db/schema.js';
import { computeHmac, isSameHash } from '../hashing.js';
import { CODE_LENGTH } from './schemas.js';

export const CODE_LIFETIME_SEC = 10 * 60;
export const RESEND_INTERVAL_SEC = 30;
const MAX_ATTEMPT_COUNT = 5;

interface HashedCode {
  emailHash: string;
  codeHash: string;
}

type CodeStatus = 'valid' | 'incorrect' | 'expired';

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function hashEmail(secret: string, email: string): string {
  return computeHmac(secret, 'email', email);
}

export function hashCode(secret: string, email: string, code: string): HashedCode {
  return {
    emailHash: hashEmail(secret, email),
    codeHash: computeHmac(secret, 'sign-in-code', email, code),
  };
}

export async function getResendDelayMs(
  database: Database,
  emailHash: string,
  now: Date,
): Promise<number> {
  const [storedCode] = await database
    .select({ resendAllowedAt: signInCodes.resendAllowedAt })
    .from(signInCodes)
    .where(eq(signInCodes.emailHash, emailHash));
  return storedCode ? Math.max(0, storedCode.resendAllowedAt.getTime() - now.getTime()) : 0;
}

/** Replaces the email's code. Returns false if the previous code's resend interval is running. */
export async function storeCode(
  database: Database,
  hashedCode: HashedCode,
  now: Date,
): Promise<boolean> {
  const row = {
    ...hashedCode,
    failedAttemptCount: 0,
    resendAllowedAt: addSeconds(now, RESEND_INTERVAL_SEC),
    expiresAt: addSeconds(now, CODE_LIFETIME_SEC),
  };
  const { rowCount } = await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({
      target: signInCodes.emailHash,
      set: row,
      setWhere: lte(signInCodes.resendAllowedAt, now),
    });
  return rowCount === 1;
}

export async function deleteCode(
  database: Database,
  { emailHash, codeHash }: HashedCode,
): Promise<void> {
  await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)));
}

/** Deletes a matching code or counts a failed attempt. The row lock serializes attempts. */
export async function consumeCode(
  transaction: Transaction,
  { emailHash, codeHash }: HashedCode,
  now: Date,
): Promise<CodeStatus> {
  const emailFilter = eq(signInCodes.emailHash, emailHash);
  const [storedCode] = await transaction
    .select()
    .from(signInCodes)
    .where(emailFilter)
    .for('update');

  if (
    !storedCode ||
    storedCode.expiresAt <= now ||
    storedCode.failedAttemptCount >= MAX_ATTEMPT_COUNT
  ) {
    return 'expired';
  }
  if (isSameHash(codeHash, storedCode.codeHash)) {
    await transaction.delete(signInCodes).where(emailFilter);
    return 'valid';
  }
  const failedAttemptCount = storedCode.failedAttemptCount + 1;
  await transaction.update(signInCodes).set({ failedAttemptCount }).where(emailFilter);
  return failedAttemptCount < MAX_ATTEMPT_COUNT ? 'incorrect' : 'expired';
}

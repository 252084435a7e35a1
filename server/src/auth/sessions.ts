// Storage of sessions. A token has 256 random bits, so an unkeyed hash protects it.
import { randomBytes } from 'node:crypto';

import { and, eq, gt } from 'drizzle-orm';

import { addSeconds } from '../clock.js';
import type { Database, Transaction } from '../db/database.js';
import { sessions } from '../db/schema.js';
import { computeSha256 } from '../hashing.js';

const SESSION_IDLE_TIMEOUT_SEC = 90 * 24 * 60 * 60;

export type Session = typeof sessions.$inferSelect;

/** Returns the new session's token. */
export async function createSession(
  transaction: Transaction,
  accountId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await transaction.insert(sessions).values({
    tokenHash: computeSha256(token),
    accountId,
    expiresAt: addSeconds(now, SESSION_IDLE_TIMEOUT_SEC),
  });
  return token;
}

/** Restarts the idle timeout. Returns undefined for an unknown or expired token. */
export async function renewSession(
  database: Database,
  token: string,
  now: Date,
): Promise<Session | undefined> {
  const [session] = await database
    .update(sessions)
    .set({ expiresAt: addSeconds(now, SESSION_IDLE_TIMEOUT_SEC) })
    .where(and(eq(sessions.tokenHash, computeSha256(token)), gt(sessions.expiresAt, now)))
    .returning();
  return session;
}

export async function deleteSession(database: Database, session: Session): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}

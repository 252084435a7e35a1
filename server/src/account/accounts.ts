import { eq } from 'drizzle-orm';

import { hashEmail } from '../auth/codes.js';
import { runInTransaction, type Transaction } from '../db/database.js';
import { accounts, signInCodes } from '../db/schema.js';
import type { Dependencies } from '../dependencies.js';

/** Returns the account's id. */
export async function findOrCreateAccount(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<string> {
  const [account] = await transaction
    .insert(accounts)
    .values({ email, createdAt: now })
    // DO NOTHING would return no row for an existing account.
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning({ id: accounts.id });
  if (!account) {
    throw new Error('The accounts upsert returned no row');
  }
  return account.id;
}

/** Deletes the account and its code. Foreign keys cascade to its sessions and backup. */
export async function deleteAccount(
  { database, secret }: Dependencies,
  accountId: string,
): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    const [account] = await transaction.select().from(accounts).where(eq(accounts.id, accountId));
    if (!account) {
      return;
    }
    // verifyCode locks the code before the account; the same order here prevents a deadlock.
    const emailHash = hashEmail(secret, account.email);
    await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
    await transaction.delete(accounts).where(eq(accounts.id, accountId));
  });
}

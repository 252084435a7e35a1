import { eq } from 'drizzle-orm';

import type { Transaction } from '../database';
import { storedValues } from '../schema/storedValues';

/** A small object that belongs to this device, such as the settings. */
export interface StoredValue<Value extends object> {
  key: string;
  read(tx: Transaction): Promise<Value>;
  update(tx: Transaction, changes: Partial<Value>): Promise<void>;
}

/** Properties that were never written take their value from `defaults`. */
export function defineStoredValue<Value extends object>(
  key: string,
  defaults: Value,
): StoredValue<Value> {
  async function read(tx: Transaction): Promise<Value> {
    const [row] = await tx.select().from(storedValues).where(eq(storedValues.key, key));
    return row ? { ...defaults, ...JSON.parse(row.json) } : defaults;
  }

  async function update(tx: Transaction, changes: Partial<Value>): Promise<void> {
    const json = JSON.stringify({ ...(await read(tx)), ...changes });
    await tx
      .insert(storedValues)
      .values({ key, json })
      .onConflictDoUpdate({ target: storedValues.key, set: { json } });
  }

  return { key, read, update };
}

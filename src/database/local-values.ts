import type { Queryable, Transaction } from './database';

/** Reads encrypted state that only this phone has, such as the sync cursor or a composer's draft. */
export async function getLocalValue<Value>(source: Queryable, key: string): Promise<Value | null> {
  const [row] = await source.query<{ value: string }>('SELECT value FROM local_values WHERE key = ?', [key]);
  return row ? (JSON.parse(row.value) as Value) : null;
}

/** A null `value` removes the key. */
export async function setLocalValue(transaction: Transaction, key: string, value: unknown): Promise<void> {
  if (value === null) await transaction.query('DELETE FROM local_values WHERE key = ?', [key]);
  else
    await transaction.query('REPLACE INTO local_values (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  transaction.markChanged('local_values');
}

import type { SqlValue } from '@/device/types';

import type { Transaction } from './database';
import type { Entity, RecordByEntity } from './entities';
import { getRecordValues, RECORD_COLUMNS } from './record-columns';

/** Stays below SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 250;

const rowPlaceholders = `(${RECORD_COLUMNS.map(() => '?').join()})`;
const updateAssignments = RECORD_COLUMNS.slice(2)
  .map((column) => `${column} = excluded.${column}`)
  .join();

/** Stores what the server sent, from a pull or any other response. An older revision never replaces a newer one. */
export async function storeRecords<E extends Entity>(
  transaction: Transaction,
  entity: E,
  records: RecordByEntity[E][],
): Promise<void> {
  for (let offset = 0; offset < records.length; offset += ROWS_PER_STATEMENT) {
    const batch = records.slice(offset, offset + ROWS_PER_STATEMENT);
    await transaction.query(
      `INSERT INTO server_records (${RECORD_COLUMNS.join()}) VALUES ${batch.map(() => rowPlaceholders).join()}
       ON CONFLICT (id, entity) DO UPDATE SET ${updateAssignments} WHERE excluded.revision >= revision`,
      batch.flatMap((record) => getRecordValues(entity, record.id, record)),
    );
    transaction.markChanged(entity);
  }
}

/** Deletes server records by an SQL condition. It never touches the outbox. */
export async function deleteRecordsWhere(
  transaction: Transaction,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<void> {
  const rows = await transaction.query<{ entity: Entity }>(
    `SELECT DISTINCT entity FROM server_records WHERE ${condition}`,
    parameters,
  );
  await transaction.query(`DELETE FROM server_records WHERE ${condition}`, parameters);
  rows.forEach((row) => transaction.markChanged(row.entity));
}

export function deleteRecords(transaction: Transaction, entity: Entity, ids: string[]): Promise<void> {
  return deleteRecordsWhere(transaction, '+entity = ? AND id IN (SELECT value FROM json_each(?))', [
    entity,
    JSON.stringify(ids),
  ]);
}

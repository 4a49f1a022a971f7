import type { SqlConnection } from '@/device/types';

/** Append only. PRAGMA user_version counts the applied entries. */
const migrations = [
  `
  CREATE TABLE server_records (
    entity TEXT NOT NULL, id TEXT NOT NULL,
    client_id TEXT, user_id TEXT, thread_id TEXT, parent_id TEXT,
    start_at TEXT, end_at TEXT, status TEXT, revision INTEGER NOT NULL,
    data TEXT NOT NULL,
    UNIQUE (id, entity)
  );
  -- With end_at in an index, an overlap query skips the records that have ended without reading them.
  CREATE INDEX records_by_start ON server_records (entity, start_at, end_at);
  CREATE INDEX records_by_client ON server_records (entity, client_id, start_at) WHERE client_id IS NOT NULL;
  CREATE INDEX records_by_user ON server_records (entity, user_id, start_at) WHERE user_id IS NOT NULL;
  CREATE INDEX records_by_thread ON server_records (entity, thread_id, start_at) WHERE thread_id IS NOT NULL;
  CREATE INDEX records_by_parent ON server_records (entity, parent_id, start_at) WHERE parent_id IS NOT NULL;
  CREATE INDEX records_by_status ON server_records (entity, status, start_at, end_at) WHERE status IS NOT NULL;
  CREATE INDEX concerns_by_start ON server_records (entity, start_at)
    WHERE entity = 'documentation' AND data ->> 'childProtectionConcern';
  CREATE INDEX messages_by_sequence ON server_records (thread_id, json_extract(data, '$.sequence'), user_id)
    WHERE entity = 'message';
  CREATE INDEX bookings_by_end ON server_records (entity, status, end_at) WHERE entity = 'vehicle_booking';

  -- data and the indexed columns hold the record as it will be after the request. NULL data is a deletion.
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    idempotency_key TEXT NOT NULL,
    request TEXT NOT NULL, depends_on TEXT NOT NULL, created_at TEXT NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    -- A pull delivered this record after the first attempt, so a replayed answer may be out of date.
    was_pulled INTEGER NOT NULL DEFAULT 0,
    rejection TEXT,
    entity TEXT NOT NULL, id TEXT NOT NULL,
    client_id TEXT, user_id TEXT, thread_id TEXT, parent_id TEXT,
    start_at TEXT, end_at TEXT, status TEXT, revision INTEGER NOT NULL,
    data TEXT
  );
  CREATE INDEX outbox_by_record ON outbox (id, entity);

  -- Every revision from first_revision to last_revision came from this phone's own writes.
  CREATE TABLE own_revisions (
    entity TEXT NOT NULL, id TEXT NOT NULL, first_revision INTEGER NOT NULL, last_revision INTEGER NOT NULL,
    PRIMARY KEY (id, entity)
  );

  CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  -- The newest outbox item of each record that has no rejected item.
  CREATE VIEW pending_records AS
  SELECT * FROM outbox item WHERE NOT EXISTS (
    SELECT 1 FROM outbox other WHERE other.id = item.id AND other.entity = item.entity
      AND (other.sequence > item.sequence OR other.rejection IS NOT NULL)
  );

  CREATE VIEW records AS
  SELECT entity, id, client_id, user_id, thread_id, parent_id, start_at, end_at, status, data, 0 AS is_pending
  FROM server_records WHERE id NOT IN (SELECT id FROM pending_records)
  UNION ALL
  SELECT entity, id, client_id, user_id, thread_id, parent_id, start_at, end_at, status, data, 1
  FROM pending_records WHERE data IS NOT NULL;
  `,
];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version', []);
  for (let version = row?.user_version ?? 0; version < migrations.length; version++) {
    await connection.execute(`BEGIN; ${migrations[version]}; PRAGMA user_version = ${version + 1}; COMMIT`);
  }
}

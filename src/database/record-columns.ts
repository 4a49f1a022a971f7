import type { SqlValue } from '@/device/types';

import { getIndexedFields, getRevision, type Entity, type RecordByEntity } from './entities';

/** The columns that `server_records` and `outbox` share, in the order of `getRecordValues`. */
export const RECORD_COLUMNS = [
  'entity',
  'id',
  'client_id',
  'user_id',
  'thread_id',
  'parent_id',
  'start_at',
  'end_at',
  'status',
  'revision',
  'data',
];

/** Gives timestamps one format, so that they compare as text. Days and months stay as they are. */
export function normaliseTime(time: Date | string): string {
  return typeof time === 'string' && !time.includes('T') ? time : new Date(time).toISOString();
}

export function getRecordValues<E extends Entity>(
  entity: E,
  id: string,
  record: RecordByEntity[E] | null,
): SqlValue[] {
  const fields = record ? getIndexedFields(entity, record) : {};
  return [
    entity,
    id,
    fields.clientId ?? null,
    fields.userId ?? null,
    fields.threadId ?? null,
    fields.parentId ?? null,
    fields.start ? normaliseTime(fields.start) : null,
    fields.end ? normaliseTime(fields.end) : null,
    fields.status ?? null,
    getRevision(record),
    record && JSON.stringify(record),
  ];
}

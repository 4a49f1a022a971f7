import type * as Api from '@/api/schema';

export interface RecordByEntity {
  absence: Api.Absence;
  alert: Api.Alert;
  assignment: Api.Assignment;
  calendar_item: Api.CalendarItem;
  client: Api.Client;
  contact: Api.Contact;
  documentation: Api.Documentation;
  file_asset: Api.FileAsset;
  message: Api.Message;
  month_statement: Api.MonthStatement;
  notice: Api.Notice;
  organisation: Api.Organisation;
  service_quota: Api.ServiceQuota;
  signature: Api.Signature;
  task: Api.Task;
  thread: Api.Thread;
  time_entry: Api.TimeEntry;
  user: Api.User;
  vehicle: Api.Vehicle;
  vehicle_booking: Api.VehicleBooking;
}

export type Entity = keyof RecordByEntity;

/** The fields that queries filter and sort by. `start` and `end` are timestamps, days or months. */
export interface IndexedFields {
  clientId?: string;
  userId?: string;
  threadId?: string;
  parentId?: string;
  start?: string;
  end?: string;
  status?: string;
}

const indexersByEntity: { [E in Entity]: (record: RecordByEntity[E]) => IndexedFields } = {
  absence: ({ userId, startDate, endDate, status }) => ({ userId, start: startDate, end: endDate, status }),
  alert: ({ recordId, createdAt, readAt }) => ({
    parentId: recordId,
    start: createdAt,
    status: readAt ? 'read' : 'unread',
  }),
  assignment: ({ clientId, ownerId, seriesId, start, end, status }) => ({
    clientId,
    userId: ownerId,
    parentId: seriesId,
    start,
    end,
    status,
  }),
  calendar_item: ({ clientId, userId, seriesId, start, end }) => ({
    clientId,
    userId,
    parentId: seriesId,
    start,
    end,
  }),
  client: ({ id, status, accessExpiresAt }) => ({ clientId: id, status, end: accessExpiresAt }),
  contact: ({ clientId }) => ({ clientId }),
  documentation: (entry) => ({
    clientId: entry.clientId,
    userId: entry.authorId,
    parentId: entry.supersedesId,
    start: entry.occurredAt,
    end: entry.endedAt,
    status: entry.status,
  }),
  file_asset: (file) => ({
    clientId: file.clientId,
    threadId: file.threadId,
    parentId: file.docId ?? file.messageId ?? file.vehicleBookingId,
    start: file.createdAt,
  }),
  message: ({ threadId, senderId, sentAt }) => ({ threadId, userId: senderId, start: sentAt }),
  month_statement: ({ userId, month, status }) => ({ userId, start: month, status }),
  notice: ({ publishedAt }) => ({ start: publishedAt }),
  organisation: () => ({}),
  service_quota: ({ clientId, validFrom, validUntil }) => ({ clientId, start: validFrom, end: validUntil }),
  signature: ({ clientId, docId, signedAt }) => ({ clientId, parentId: docId, start: signedAt }),
  task: ({ clientId, userId, dueAt, done }) => ({
    clientId,
    userId,
    start: dueAt,
    status: done ? 'done' : 'open',
  }),
  thread: ({ id, lastMessageAt }) => ({ threadId: id, start: lastMessageAt }),
  time_entry: ({ clientId, userId, docId, start, end }) => ({
    clientId,
    userId,
    parentId: docId,
    start,
    end,
    status: end ? 'stopped' : 'running',
  }),
  user: ({ active }) => ({ status: active ? 'active' : 'inactive' }),
  vehicle: ({ active }) => ({ status: active ? 'active' : 'inactive' }),
  vehicle_booking: ({ userId, vehicleId, start, end, status }) => ({
    userId,
    parentId: vehicleId,
    start,
    end,
    status,
  }),
};

/** A newer server can send entities that this version of the app does not know. */
export function isKnownEntity(entity: string): entity is Entity {
  return entity in indexersByEntity;
}

export function getIndexedFields<E extends Entity>(entity: E, record: RecordByEntity[E]): IndexedFields {
  return indexersByEntity[entity](record);
}

export function getRevision(record: object | null | undefined): number {
  return record && 'revision' in record && typeof record.revision === 'number' ? record.revision : 0;
}

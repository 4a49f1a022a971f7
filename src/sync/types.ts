import type { StoreApi } from 'zustand';

import type { SendRequest, TypedApi } from '@/api/client';
import type { Database } from '@/database/database';
import type { Entity, RecordByEntity } from '@/database/entities';
import type { DeviceServices, FileStore } from '@/device/types';

export type OutboxRequest =
  | { method: 'PUT' | 'POST' | 'DELETE'; path: string; body?: object }
  /** Posts the stored file that is named by the record's id, as the multipart field `file` after `fields`. */
  | { method: 'UPLOAD'; path: string; fields: Record<string, string>; fileName: string; mimeType: string };

export interface ChangeOf<E extends Entity> {
  entity: E;
  id: string;
  /** The record as screens show it until the server answers. Null for a deletion. */
  record: RecordByEntity[E] | null;
  /** An update's `body.revision` is the revision at which the edit began: 0 for a record made on this phone. */
  request: OutboxRequest;
  /** Ids of records whose earlier changes must reach the server first. */
  dependsOn?: (string | undefined)[];
  /** The user edited this record's rejected change, which this one replaces. */
  replacesRejected?: boolean;
}

export type Change = { [E in Entity]: ChangeOf<E> }[Entity];

export interface Rejection {
  status: number;
  code: string;
  detail: string;
  conflictingId?: string;
}

export interface OutboxItem {
  sequence: number;
  idempotencyKey: string;
  entity: Entity;
  id: string;
  request: OutboxRequest;
  dependsOn: string[];
  /** Above 0, the request may have reached the server and must not change. */
  attemptCount: number;
  rejection: Rejection | null;
}

export interface SyncStatus {
  isOnline: boolean;
  /** From 0 to 1 until the first pull is complete, then null. */
  firstSyncProgress: number | null;
  lastSyncedAt: string | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** From 0 to 1, by file id. */
  uploadProgress: Record<string, number>;
}

export interface SyncContext {
  device: DeviceServices;
  apiUrl: string;
  api: TypedApi;
  send: SendRequest;
  database: Database;
  files: FileStore;
  userId: string;
  status: StoreApi<SyncStatus>;
}

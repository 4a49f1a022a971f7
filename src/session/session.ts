import { createStore } from 'zustand';

import { createAuthorisedSender } from '@/api/authorised-sender';
import { createSender, createTypedApi, type SendRequest } from '@/api/client';
import { NetworkError } from '@/api/errors';
import type { TokenPair } from '@/api/schema';
import { createDatabase } from '@/database/database';
import { getLocalValue } from '@/database/local-values';
import { migrateDatabase } from '@/database/migrations';
import type { DeviceServices } from '@/device/types';
import { createSyncEngine } from '@/sync/engine';
import type { PullState } from '@/sync/pull';
import { deleteOrphanedFiles, PULL_STATE_KEY } from '@/sync/purge';
import type { WriteContext } from '@/sync/save';
import type { SyncStatus } from '@/sync/types';

/** One signed-in user's connection to the server and to their data on the phone. */
export type Session = WriteContext;

export interface SessionOptions {
  device: DeviceServices;
  apiUrl: string;
  userId: string;
  vaultKey: string;
  tokens: TokenPair;
  storeTokens(tokens: TokenPair): Promise<void>;
  onSessionEnded(code: string): void;
}

/** SQLite's default of 2 MiB is smaller than the indexes, and each page that it reads again is decrypted again. */
const PAGE_CACHE_KIB = 32 * 1024;

/** Opens the user's data. Syncing starts with `session.sync.start()`. */
export async function openSession(options: SessionOptions): Promise<Session> {
  const { device, apiUrl, userId } = options;
  const { connection, files } = await device.vault.open(userId, options.vaultKey);
  const database = createDatabase(connection);
  try {
    await connection.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    await migrateDatabase(connection);
    await deleteOrphanedFiles(database, files, await files.list());
  } catch (error) {
    await database.close();
    throw error;
  }

  const pullState = await getLocalValue<PullState>(database, PULL_STATE_KEY);
  const status = createStore<SyncStatus>(() => ({
    isOnline: true,
    firstSyncProgress: pullState?.lastSyncedAt ? null : 0,
    lastSyncedAt: pullState?.lastSyncedAt ?? null,
    clockOffsetMs: pullState?.clockOffsetMs ?? 0,
    uploadProgress: {},
  }));
  const send = createAuthorisedSender({
    ...options,
    send: reportReachability(createSender(device.network, apiUrl), (isOnline) =>
      status.setState({ isOnline }),
    ),
    getServerNow: () => new Date(device.getNow().getTime() + status.getState().clockOffsetMs),
  });
  const context = {
    device,
    apiUrl,
    userId,
    database,
    files,
    status,
    send,
    api: createTypedApi(send, apiUrl),
  };
  return { ...context, sync: createSyncEngine(context) };
}

function reportReachability(send: SendRequest, report: (isReachable: boolean) => void): SendRequest {
  return async (request) => {
    try {
      const response = await send(request);
      report(true);
      return response;
    } catch (error) {
      report(!(error instanceof NetworkError));
      throw error;
    }
  };
}

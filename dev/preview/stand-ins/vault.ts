import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { wrapSqliteDatabase } from '@/device/sqlite-connection';
import type { FileStore, SqlConnection, VaultService } from '@/device/types';

/** The browser build of SQLite limits the length of file names. */
const getDatabaseName = (userId: string) => `${userId.slice(0, 13)}.db`;

declare global {
  interface Window {
    /** Lets the screenshot run wait for queries, and the benchmark time them. */
    previewSqlActivity: { isRunning: boolean; lastEndMs: number; totalMs: number };
    /** Once the benchmark sets this, each read adds a function that repeats it. */
    previewRecordedReads?: (() => Promise<unknown>)[];
  }
}

const activity = (window.previewSqlActivity = { isRunning: false as boolean, lastEndMs: 0, totalMs: 0 });

function recordActivity(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async query(sql, parameters) {
      if (sql.startsWith('SELECT'))
        window.previewRecordedReads?.push(() => connection.query(sql, parameters));
      const startMs = performance.now();
      activity.isRunning = true;
      try {
        return await connection.query(sql, parameters);
      } finally {
        activity.isRunning = false;
        activity.lastEndMs = performance.now();
        activity.totalMs += activity.lastEndMs - startMs;
      }
    },
  };
}

function createFileStore(cache: Cache): FileStore {
  return {
    write: (name, bytes) => cache.put(`/${name}`, new Response(bytes.slice())),
    async read(name) {
      const response = await cache.match(`/${name}`);
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    remove: async (name) => void (await cache.delete(`/${name}`)),
    list: async () => (await cache.keys()).map((request) => new URL(request.url).pathname.slice(1)),
  };
}

export const vault: VaultService = {
  open: async (userId) => ({
    connection: recordActivity(wrapSqliteDatabase(await openDatabaseAsync(getDatabaseName(userId)))),
    files: createFileStore(await caches.open(userId)),
  }),
  async delete(userId) {
    await deleteDatabaseAsync(getDatabaseName(userId));
    await caches.delete(userId);
  },
};

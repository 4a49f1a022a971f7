import initSqlJs, { type Database } from 'sql.js';

import type { FileStore, SqlConnection, VaultService } from '@/device/types';

const sqlite = initSqlJs();

function createConnection(database: Database): SqlConnection {
  let isOpen = true;
  function requireOpen() {
    if (!isOpen) throw new Error('the connection is closed');
  }
  return {
    async query<Row>(...[sql, parameters]: Parameters<SqlConnection['query']>) {
      requireOpen();
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    async execute(sql) {
      requireOpen();
      database.exec(sql);
    },
    close: async () => void (isOpen = false),
  };
}

function createFileStore(): FileStore {
  const bytesByName = new Map<string, Uint8Array>();
  return {
    write: async (name, bytes) => void bytesByName.set(name, bytes),
    read: async (name) => bytesByName.get(name) ?? null,
    remove: async (name) => void bytesByName.delete(name),
    list: async () => [...bytesByName.keys()],
  };
}

/** Real SQLite in memory. Data outlives its connection and opens only with its first key, as on a phone. */
export function createTestVault(): VaultService & { hasData(userId: string): boolean } {
  const dataByUserId = new Map<string, { key: string; database: Database; files: FileStore }>();
  return {
    async open(userId, key) {
      const data = dataByUserId.get(userId) ?? {
        key,
        database: new (await sqlite).Database(),
        files: createFileStore(),
      };
      if (data.key !== key) throw new Error('file is not a database');
      dataByUserId.set(userId, data);
      return { connection: createConnection(data.database), files: data.files };
    },
    delete: async (userId) => void dataByUserId.delete(userId),
    hasData: (userId) => dataByUserId.has(userId),
  };
}

import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from './types';

export function wrapSqliteDatabase(database: SQLiteDatabase): SqlConnection {
  return {
    query: (sql, parameters) => database.getAllAsync(sql, parameters),
    execute: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}

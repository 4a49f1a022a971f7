import type { Entity } from '@/api/schema';
import type { SqlConnection, SqlValue } from '@/device/types';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';

/** What a query can depend on. */
export type Topic = Entity | 'outbox' | 'local_values';

export interface Queryable {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Queryable {
  /** Makes the queries that depend on `topic` run again after the commit. */
  markChanged(topic: Topic): void;
}

export interface Database extends Queryable {
  /** `work` must use only its argument: a call on the database itself would wait for it forever. */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: (topics: Set<Topic>) => void): Unsubscribe;
  close(): Promise<void>;
}

class StorageFullError extends Error {
  readonly code = 'storage_full';
}

/** Queues all work on one connection, so that no query lands inside another caller's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const changes = createEmitter<Set<Topic>>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  const query = <Row>(sql: string, parameters: SqlValue[] = []) => connection.query<Row>(sql, parameters);

  async function runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>) {
    const topics = new Set<Topic>();
    await connection.execute('BEGIN IMMEDIATE');
    let result: Result;
    try {
      result = await work({ query, markChanged: (topic) => void topics.add(topic) });
      await connection.execute('COMMIT');
    } catch (error) {
      // SQLite has rolled back by itself after some errors, such as a full disk.
      await connection.execute('ROLLBACK').catch(() => undefined);
      // expo-sqlite passes on SQLite's message but not its result code.
      if (String(error).includes('database or disk is full'))
        throw new StorageFullError('the transaction found no free space', { cause: error });
      throw error;
    }
    if (topics.size > 0) changes.emit(topics);
    return result;
  }

  return {
    query: (sql, parameters) => enqueue(() => query(sql, parameters)),
    runTransaction: (work) => enqueue(() => runTransaction(work)),
    subscribe: changes.subscribe,
    close: () => enqueue(() => connection.close()),
  };
}

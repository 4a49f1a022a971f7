import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import type { Database, Topic } from '@/database/database';
import type { Entity } from '@/database/entities';
import { countRecords, getRecord, listRecords, type RecordFilter } from '@/database/read-records';
import { countUnsentRecords, listUnsentRecords, type UnsentRecordOf } from '@/sync/outbox-items';

import { useSession } from './session-context';

interface CacheQuery<Data> {
  /** A unique name, then every input of `read`. */
  key: readonly unknown[];
  /** What `read` reads. A change to any of them runs it again. */
  topics: Topic[];
  read(database: Database): Promise<Data>;
  isEnabled?: boolean;
  /** Keeps showing the last result while a new key loads, as for a growing list. */
  keepsPreviousData?: boolean;
}

/** Reads from the phone's database and stays current. It never waits for the network. */
export function useCacheQuery<Data>({
  key,
  topics,
  read,
  isEnabled = true,
  keepsPreviousData,
}: CacheQuery<Data>) {
  const { database } = useSession();
  return useQuery<Data>({
    queryKey: key,
    queryFn: isEnabled ? () => read(database) : skipToken,
    meta: { topics },
    staleTime: Infinity,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export function useRecords<E extends Entity>(entity: E, filter: RecordFilter = {}, isEnabled = true) {
  return useCacheQuery({
    key: ['records', entity, filter],
    topics: [entity],
    read: (database) => listRecords(database, entity, filter),
    isEnabled,
  });
}

/** `data` is null for a record that the phone does not hold, and for an undefined `id`. */
export function useRecord<E extends Entity>(entity: E, id: string | undefined) {
  return useCacheQuery({
    key: ['record', entity, id],
    topics: [entity],
    read: async (database) => (id ? getRecord(database, entity, id) : null),
  });
}

export function useRecordCount(entity: Entity, filter: RecordFilter = {}) {
  return useCacheQuery({
    key: ['recordCount', entity, filter],
    topics: [entity],
    read: (database) => countRecords(database, entity, filter),
  });
}

export function useUnsentCounts() {
  const { data } = useCacheQuery({ key: ['unsentCounts'], topics: ['outbox'], read: countUnsentRecords });
  return data ?? { unsentCount: 0, rejectedCount: 0 };
}

export function useUnsentRecords() {
  return useCacheQuery({ key: ['unsentRecords'], topics: ['outbox'], read: listUnsentRecords });
}

/** What the user saved for a record that the server rejected. `data` is null for any other record. */
export function useRejectedRecord<E extends Entity>(entity: E, id: string | undefined) {
  return useCacheQuery({
    key: ['rejectedRecord', entity, id],
    topics: ['outbox'],
    async read(database) {
      const unsentRecords = await listUnsentRecords(database);
      const match = unsentRecords.find(
        (unsent) => unsent.id === id && unsent.entity === entity && unsent.rejection,
      );
      return (match as UnsentRecordOf<E> | undefined) ?? null;
    },
  });
}

import type { Entity, RecordByEntity } from '@/database/entities';

import { useRecord, useRejectedRecord } from './queries';

export interface EditedRecord<E extends Entity> {
  /** Null for a new record, and for one that the phone no longer holds. */
  record: RecordByEntity[E] | null;
  /** `record` is a rejected change, so saving passes `replacesRejected`. */
  isRejected: boolean;
}

/** What an editor starts from: the user's rejected change if there is one, or else the cached record. */
export function useEditedRecord<E extends Entity>(entity: E, id: string | undefined) {
  const cached = useRecord(entity, id);
  const rejected = useRejectedRecord(entity, id);
  const data: EditedRecord<E> | undefined =
    cached.data === undefined || rejected.data === undefined
      ? undefined
      : { record: rejected.data?.record ?? cached.data, isRejected: !!rejected.data };
  return { data, error: cached.error ?? rejected.error, refetch: cached.refetch };
}

import type { Assignment, AssignmentInput, CalendarItem, CalendarItemInput } from '@/api/schema';
import type { Session } from '@/session/session';
import { saveChanges } from '@/sync/save';
import type { Change } from '@/sync/types';

import type { Entry } from './entry';
import type { EntryValues, Occurrence } from './entry-form';

interface Identity {
  id: string;
  seriesId: string | undefined;
  revision: number;
}

function buildAssignmentChange(
  values: EntryValues,
  { start, end, original }: Occurrence,
  identity: Identity,
): Change {
  const { id, seriesId, revision } = identity;
  const ownerId = values.userId || undefined;
  const fields = {
    clientId: values.clientId,
    ownerId,
    kind: values.assignmentKind,
    start,
    end,
    seriesId,
    revision,
  };
  const stored = original?.entity === 'assignment' ? original.record : undefined;
  const record: Assignment = { ...stored, ...fields, id, status: ownerId ? 'scheduled' : 'pooled' };
  const body: AssignmentInput = { ...fields, pooled: !ownerId };
  return { entity: 'assignment', id, record, request: { method: 'PUT', path: `/assignments/${id}`, body } };
}

function buildCalendarItemChange(
  values: EntryValues,
  { start, end, original }: Occurrence,
  identity: Identity,
): Change {
  const { id, seriesId, revision } = identity;
  const { userId, kind, title } = values;
  const body = {
    userId,
    kind,
    title,
    clientId: values.clientId || undefined,
    start,
    end,
    seriesId,
    revision,
  } satisfies CalendarItemInput;
  const stored = original?.entity === 'calendar_item' ? original.record : undefined;
  const record: CalendarItem = { ...stored, ...body, id };
  return {
    entity: 'calendar_item',
    id,
    record,
    request: { method: 'PUT', path: `/calendar-items/${id}`, body },
  };
}

/** Writes one record per occurrence. `rejectedId` is the record whose rejected change the user edited. */
export function saveEntries(
  session: Session,
  values: EntryValues,
  occurrences: Occurrence[],
  rejectedId?: string,
): Promise<void> {
  const { generateId } = session.device;
  const newSeriesId = values.repetition === 'none' ? undefined : generateId();
  const buildChange = values.entity === 'assignment' ? buildAssignmentChange : buildCalendarItemChange;
  const changes = occurrences.map((occurrence) => {
    const { id = generateId(), seriesId = newSeriesId, revision = 0 } = occurrence.original?.record ?? {};
    return {
      ...buildChange(values, occurrence, { id, seriesId, revision }),
      replacesRejected: id === rejectedId,
    };
  });
  return saveChanges(session, changes);
}

function buildCancelChange({ entity, record }: Entry): Change {
  const { id } = record;
  if (entity === 'calendar_item') {
    return { entity, id, record: null, request: { method: 'DELETE', path: `/calendar-items/${id}` } };
  }
  const request = { method: 'POST', path: `/assignments/${id}/cancel` } as const;
  return { entity, id, record: { ...record, status: 'cancelled' }, request };
}

export function cancelEntries(session: Session, entries: Entry[]): Promise<void> {
  return saveChanges(session, entries.map(buildCancelChange));
}

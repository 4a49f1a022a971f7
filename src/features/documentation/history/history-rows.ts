import type { DocumentationType, Signature } from '@/api/schema';
import { listRecords, type Cached } from '@/database/read-records';
import { findDocumentationId } from '@/features/time/rules/documentation-link';
import { getEpochMs } from '@/lib/dates';
import type { Session } from '@/session/session';

import { isValidSignature } from '../rules/signature-scope';

/** A visit's entry and its time share one row. Time without an entry has a row of its own. */
export type HistoryRow = EntryRow | TimeRow;

export interface EntryRow {
  kind: 'entry';
  id: string;
  start: string;
  entry: Cached<'documentation'>;
  timeEntries: Cached<'time_entry'>[];
  isSigned: boolean;
  /** A final correction exists. */
  isSuperseded: boolean;
}

export interface TimeRow {
  kind: 'time';
  id: string;
  start: string;
  timeEntry: Cached<'time_entry'>;
}

export type HistoryFilter = 'all' | DocumentationType | 'drafts' | 'concerns' | 'time';

/** `draftSignatures` are the cached signatures of the entries that are not final, sent or not. */
export function buildHistoryRows(
  entries: Cached<'documentation'>[],
  timeEntries: Cached<'time_entry'>[],
  draftSignatures: Signature[],
  now: Date,
): HistoryRow[] {
  const supersededIds = new Set(entries.map((entry) => entry.status === 'final' && entry.supersedesId));
  const rowsById = new Map<string, EntryRow>();
  for (const entry of entries) {
    const signatures = draftSignatures.filter((signature) => signature.docId === entry.id);
    const hasOwnSignature =
      signatures.length > 0
        ? signatures.some((signature) => isValidSignature(signature, entry))
        : entry.signatureIds.length > 0;
    rowsById.set(entry.id, {
      kind: 'entry',
      id: entry.id,
      start: entry.occurredAt,
      entry,
      timeEntries: [],
      isSigned: hasOwnSignature || entry.inheritedSignatureIds.length > 0,
      isSuperseded: supersededIds.has(entry.id),
    });
  }

  const pendingEntries = entries.filter((entry) => entry.isPending);
  const timeRows: TimeRow[] = [];
  for (const timeEntry of timeEntries) {
    // The server has linked everything that it has received.
    const candidates = timeEntry.isPending ? entries : pendingEntries;
    const docId = findDocumentationId(timeEntry, candidates, now);
    const row = docId && rowsById.get(docId);
    if (row) row.timeEntries.push(timeEntry);
    else timeRows.push({ kind: 'time', id: timeEntry.id, start: timeEntry.start, timeEntry });
  }
  for (const row of rowsById.values()) {
    if (row.entry.originalId) row.timeEntries = rowsById.get(row.entry.originalId)?.timeEntries ?? [];
  }

  const getVersion = (row: HistoryRow) => (row.kind === 'entry' ? row.entry.version : 0);
  return [...rowsById.values(), ...timeRows].sort(
    (a, b) => getEpochMs(b.start) - getEpochMs(a.start) || getVersion(b) - getVersion(a),
  );
}

/** Reads the newest `limit` records of each kind, or all without a limit. */
export async function readHistory({ database, device }: Session, clientId: string, limit?: number) {
  const filter = { clientId, order: 'descending', limit } as const;
  const entries = await listRecords(database, 'documentation', filter);
  const timeEntries = await listRecords(database, 'time_entry', filter);
  const draftIds = entries.filter((entry) => entry.status !== 'final').map((entry) => entry.id);
  const draftSignatures = await listRecords(database, 'signature', { parentId: draftIds });
  const rows = buildHistoryRows(entries, timeEntries, draftSignatures, device.getNow());

  // Before the last record of a truncated list, rows of that kind would be missing.
  const truncatedStarts = [
    ...(entries.length === limit ? [entries.at(-1)!.occurredAt] : []),
    ...(timeEntries.length === limit ? [timeEntries.at(-1)!.start] : []),
  ];
  const earliestCompleteMs = Math.max(...truncatedStarts.map(getEpochMs));
  return {
    rows: rows.filter((row) => getEpochMs(row.start) >= earliestCompleteMs),
    hasMore: truncatedStarts.length > 0,
  };
}

export function matchesFilter(row: HistoryRow, filter: HistoryFilter): boolean {
  if (filter === 'all') return true;
  if (row.kind === 'time') return filter === 'time';
  if (filter === 'time') return row.timeEntries.length > 0 && !row.entry.supersedesId;
  if (filter === 'drafts') return row.entry.status !== 'final';
  if (filter === 'concerns') return row.entry.childProtectionConcern;
  return row.entry.type === filter;
}

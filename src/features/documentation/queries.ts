import type { Documentation } from '@/api/schema';
import type { Queryable } from '@/database/database';
import { getRecord, listRecords, parseRecordRow, type Cached, type RecordRow } from '@/database/read-records';
import { findDocumentationId } from '@/features/time/rules/documentation-link';
import { addMinutes } from '@/lib/dates';
import { useCacheQuery, useRecords } from '@/session/queries';
import type { Session } from '@/session/session';
import { useAccount, useSession } from '@/session/session-context';

import { toPendingRecord, type Draft } from './rules/draft';
import { isValidSignature } from './rules/signature-scope';

const DAY_MINUTES = 24 * 60;

/** The user's entries that are not final, newest first. */
export function useOwnDrafts() {
  return useRecords('documentation', {
    userId: useAccount().user.id,
    status: ['draft', 'signed'],
    order: 'descending',
  });
}

/** Versions that repeat one wording count as one concern. */
export async function listOpenConcerns(
  source: Queryable,
  clientId?: string,
): Promise<Cached<'documentation'>[]> {
  const rows = await source.query<RecordRow>(
    `SELECT data, is_pending FROM records
     WHERE entity = 'documentation' AND data ->> 'childProtectionConcern' AND data ->> 'concernAcknowledgedAt' IS NULL
       ${clientId ? 'AND client_id = ?' : ''}
     ORDER BY start_at DESC`,
    clientId ? [clientId] : [],
  );
  const entries = rows.map((row) => parseRecordRow<'documentation'>(row));
  return entries.filter(
    (entry) =>
      !entries.some(
        (other) => other.supersedesId === entry.id && other.concernSummary === entry.concernSummary,
      ),
  );
}

/** The child protection concerns that no coordinator has acknowledged, newest first. */
export function useOpenConcerns(clientId?: string) {
  return useCacheQuery({
    key: ['openConcerns', clientId],
    topics: ['documentation'],
    read: (database) => listOpenConcerns(database, clientId),
  });
}

/** An entry's own signatures and those that it inherits, each oldest first. */
export async function readSignatures(source: Queryable, docId: string) {
  const [entry, signatures] = await Promise.all([
    getRecord(source, 'documentation', docId),
    listRecords(source, 'signature', { parentId: docId }),
  ]);
  const inheritedIds = entry?.inheritedSignatureIds ?? [];
  return {
    valid: signatures.filter((signature) => isValidSignature(signature, entry)),
    voided: signatures.filter((signature) => !isValidSignature(signature, entry)),
    inherited: inheritedIds.length > 0 ? await listRecords(source, 'signature', { ids: inheritedIds }) : [],
  };
}

export type EntrySignatures = Awaited<ReturnType<typeof readSignatures>>;

const noSignatures: EntrySignatures = { valid: [], voided: [], inherited: [] };

export function useSignatures(docId: string): EntrySignatures {
  const { data } = useCacheQuery({
    key: ['signatures', docId],
    topics: ['signature', 'documentation'],
    read: (database) => readSignatures(database, docId),
  });
  return data ?? noSignatures;
}

/** All versions of an entry, oldest first. */
async function listVersions(source: Queryable, originalId: string): Promise<Cached<'documentation'>[]> {
  const versions = await listRecords(source, 'documentation', { ids: [originalId] });
  for (const version of versions) {
    const [correction] = await listRecords(source, 'documentation', { parentId: version.id });
    if (correction) versions.push(correction);
  }
  return versions;
}

export function useVersions(entry: Pick<Documentation, 'id' | 'originalId'>) {
  const originalId = entry.originalId ?? entry.id;
  return useCacheQuery({
    key: ['documentationVersions', originalId],
    topics: ['documentation'],
    read: (database) => listVersions(database, originalId),
  });
}

/** The time booked for a visit, by start. It stays linked to version 1. */
export async function listLinkedTimeEntries(
  { database, device }: Session,
  visit: Draft,
): Promise<Cached<'time_entry'>[]> {
  if (visit.originalId) return listRecords(database, 'time_entry', { parentId: visit.originalId });
  const candidates = await listRecords(database, 'time_entry', {
    clientId: visit.clientId,
    startsFrom: addMinutes(visit.occurredAt, -DAY_MINUTES),
    startsBefore: addMinutes(visit.endedAt ?? visit.occurredAt, DAY_MINUTES),
  });
  const entries = [toPendingRecord(visit, [], null)];
  return candidates.filter(
    (timeEntry) => findDocumentationId(timeEntry, entries, device.getNow()) === visit.id,
  );
}

export function useLinkedTimeEntries(visit: Draft) {
  const session = useSession();
  return useCacheQuery({
    key: ['linkedTimeEntries', visit.id, visit.occurredAt, visit.endedAt],
    topics: ['time_entry'],
    read: () => listLinkedTimeEntries(session, visit),
    keepsPreviousData: true,
  });
}

import type { Documentation, DocumentationInput, TimeEntry } from '@/api/schema';

/** An entry as its author edits it. `revision` is the one at which the edit began. */
export type Draft = Pick<
  Documentation,
  | 'id'
  | 'clientId'
  | 'authorId'
  | 'assignmentId'
  | 'type'
  | 'occurredAt'
  | 'endedAt'
  | 'version'
  | 'supersedesId'
  | 'originalId'
  | 'correctionReason'
  | 'confidential'
  | 'concernSummary'
  | 'revision'
> &
  Required<Pick<Documentation, 'participants' | 'bodyHtml' | 'fileIds'>>;

export function createDraft(
  values: Pick<Draft, 'id' | 'clientId' | 'authorId' | 'occurredAt'> & Partial<Draft>,
): Draft {
  return {
    type: 'home_visit',
    participants: '',
    bodyHtml: '',
    fileIds: [],
    confidential: false,
    version: 1,
    revision: 0,
    ...values,
  };
}

export function toDraft(entry: Documentation): Draft {
  return {
    id: entry.id,
    clientId: entry.clientId,
    authorId: entry.authorId,
    assignmentId: entry.assignmentId,
    type: entry.type,
    occurredAt: entry.occurredAt,
    endedAt: entry.endedAt,
    participants: entry.participants ?? '',
    bodyHtml: entry.bodyHtml ?? '',
    fileIds: entry.fileIds ?? [],
    version: entry.version,
    supersedesId: entry.supersedesId,
    originalId: entry.originalId,
    correctionReason: entry.correctionReason,
    confidential: entry.confidential,
    concernSummary: entry.concernSummary,
    revision: entry.revision,
  };
}

export function createCorrection(
  entry: Documentation,
  values: Required<Pick<Draft, 'id' | 'authorId' | 'correctionReason'>>,
): Draft {
  return {
    ...toDraft(entry),
    ...values,
    supersedesId: entry.id,
    originalId: entry.originalId ?? entry.id,
    version: entry.version + 1,
    revision: 0,
  };
}

/** A draft that was begun while its timer ran has no end. `timeEntries` are its linked ones, by start. */
export function addBookedEnd(draft: Draft, timeEntries: TimeEntry[]): Draft {
  const end = timeEntries.at(-1)?.end;
  const isMissingEnd = !draft.endedAt && !draft.supersedesId;
  return isMissingEnd && end && Date.parse(end) > Date.parse(draft.occurredAt)
    ? { ...draft, endedAt: end }
    : draft;
}

export function toInput(draft: Draft): DocumentationInput {
  const { id, authorId, version, originalId, ...input } = draft;
  return { ...input, childProtectionConcern: !!draft.concernSummary };
}

/** What screens show until the server answers. `stored` is the record that the phone holds. */
export function toPendingRecord(
  draft: Draft,
  signatureIds: string[],
  stored: Documentation | null,
): Documentation {
  const keepsAcknowledgement = stored?.concernSummary === draft.concernSummary;
  return {
    ...draft,
    status: signatureIds.length > 0 ? 'signed' : 'draft',
    signatureIds,
    inheritedSignatureIds: stored?.inheritedSignatureIds ?? [],
    childProtectionConcern: !!draft.concernSummary,
    concernAcknowledgedAt: keepsAcknowledgement ? stored?.concernAcknowledgedAt : undefined,
    concernAcknowledgedBy: keepsAcknowledgement ? stored?.concernAcknowledgedBy : undefined,
  };
}

export function isOwnDraft(entry: Documentation, userId: string): boolean {
  return entry.status !== 'final' && entry.authorId === userId;
}

export function hasOpenConcern(entry: Documentation): boolean {
  return entry.childProtectionConcern && !entry.concernAcknowledgedAt;
}

import { getData } from '@/api/client';
import type { Absence, AbsenceInput } from '@/api/schema';
import type { Session } from '@/session/session';
import { saveChangesAndWait, storeServerRecords } from '@/sync/save';

/** The fields that the user edits. */
export type AbsenceValues = Pick<
  Absence,
  'kind' | 'startDate' | 'endDate' | 'halfDayPeriod' | 'note' | 'coverRecipientId' | 'handoverNote'
>;

/** A new absence as the server will store it. */
export function createAbsence(id: string, userId: string, values: AbsenceValues): Absence {
  const status = values.kind === 'sick' ? 'approved' : 'requested';
  return { id, userId, status, revision: 0, ...values, halfDay: !!values.halfDayPeriod };
}

/** `absence.revision` is the revision at which the edit began. */
export function saveAbsence(session: Session, absence: Absence, { replacesRejected = false } = {}) {
  const body: AbsenceInput = {
    userId: absence.userId,
    kind: absence.kind,
    startDate: absence.startDate,
    endDate: absence.endDate,
    halfDay: !!absence.halfDayPeriod,
    halfDayPeriod: absence.halfDayPeriod,
    note: absence.note,
    coverRecipientId: absence.coverRecipientId,
    handoverNote: absence.handoverNote,
    revision: absence.revision,
  };
  return saveChangesAndWait(session, [
    {
      entity: 'absence',
      id: absence.id,
      record: { ...absence, halfDay: !!absence.halfDayPeriod },
      request: { method: 'PUT', path: `/absences/${absence.id}`, body },
      replacesRejected,
    },
  ]);
}

/** A half day that gains days becomes whole. */
export function withEndDate(absence: Absence, endDate: string): Absence {
  return {
    ...absence,
    endDate,
    halfDayPeriod: endDate === absence.startDate ? absence.halfDayPeriod : undefined,
  };
}

export function cancelAbsence(session: Session, absence: Absence) {
  return saveChangesAndWait(session, [
    {
      entity: 'absence',
      id: absence.id,
      record: { ...absence, status: 'cancelled' },
      request: { method: 'POST', path: `/absences/${absence.id}/cancel` },
    },
  ]);
}

export async function approveAbsence(session: Session, { id, revision }: Absence): Promise<void> {
  const operation = session.api.POST('/absences/{id}/approve', {
    params: { path: { id } },
    body: { revision },
  });
  await storeServerRecords(session, 'absence', [await getData(operation)]);
}

export async function rejectAbsence(
  session: Session,
  { id, revision }: Absence,
  reason: string,
): Promise<void> {
  const operation = session.api.POST('/absences/{id}/reject', {
    params: { path: { id } },
    body: { revision, reason },
  });
  await storeServerRecords(session, 'absence', [await getData(operation)]);
}

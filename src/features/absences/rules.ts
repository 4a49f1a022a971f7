import type { Absence, AbsenceStatus } from '@/api/schema';
import { addDays, doRangesOverlap, getDayRange, getInstant, type Day, type Instant } from '@/lib/dates';

export type AbsenceDates = Pick<Absence, 'startDate' | 'endDate' | 'halfDayPeriod'>;

/** The statuses in which an absence holds its dates. */
export const ACTIVE_STATUSES: AbsenceStatus[] = ['requested', 'approved'];

const NOON = '12:00';

export function isActive(absence: Pick<Absence, 'status'>): boolean {
  return ACTIVE_STATUSES.includes(absence.status);
}

export function includesDay(dates: AbsenceDates, day: Day): boolean {
  return dates.startDate <= day && day <= dates.endDate;
}

/** The half-open range that an absence covers. */
export function getAbsenceRange(dates: AbsenceDates, timeZone: string): { start: Date; end: Date } {
  const range = getDayRange(dates.startDate, dates.endDate, timeZone);
  if (!dates.halfDayPeriod) return range;
  const noon = getInstant(dates.startDate, NOON, timeZone);
  return dates.halfDayPeriod === 'morning' ? { ...range, end: noon } : { ...range, start: noon };
}

/** Whether one of the user's approved absences overlaps the half-open `range`. */
export function isUserAbsent(
  absences: Absence[],
  userId: string,
  range: { start: Instant; end: Instant },
  timeZone: string,
): boolean {
  return absences.some(
    (absence) =>
      absence.userId === userId &&
      absence.status === 'approved' &&
      doRangesOverlap(getAbsenceRange(absence, timeZone), range),
  );
}

export function doDatesOverlap(a: AbsenceDates, b: AbsenceDates): boolean {
  const areDifferentHalves = !!a.halfDayPeriod && !!b.halfDayPeriod && a.halfDayPeriod !== b.halfDayPeriod;
  return a.startDate <= b.endDate && b.startDate <= a.endDate && !areDifferentHalves;
}

/** Returns the absence of the same user for which the server would answer `absence_overlap`. */
export function findConflict(
  candidate: AbsenceDates & Pick<Absence, 'id' | 'kind'>,
  userAbsences: Absence[],
): Absence | undefined {
  return userAbsences.find((other) => {
    const kinds = [candidate.kind, other.kind];
    const isSicknessDuringVacation = kinds.includes('sick') && kinds.includes('vacation');
    return (
      other.id !== candidate.id &&
      isActive(other) &&
      !isSicknessDuringVacation &&
      doDatesOverlap(candidate, other)
    );
  });
}

interface Viewer {
  isOwner: boolean;
  /** The viewer may decide this user's requests. */
  isApprover: boolean;
  today: Day;
}

/** What the viewer can do with an absence. Only an approver removes past days from an approved request. */
export function getAbsenceActions(absence: Absence, { isOwner, isApprover, today }: Viewer) {
  const isRequested = absence.status === 'requested';
  const isApproved = absence.status === 'approved';
  const isSick = absence.kind === 'sick';
  const canRemovePastDays = isSick || isApprover;
  const yesterday = addDays(today, -1);
  const earliestEndDate = canRemovePastDays || absence.startDate > yesterday ? absence.startDate : yesterday;
  return {
    canDecide: isRequested && isApprover,
    canEdit: isOwner && (isRequested || (isApproved && isSick)),
    canExtend: isApproved && (isSick || (isOwner && absence.endDate >= yesterday)),
    canEndEarly: isApproved && earliestEndDate < absence.endDate,
    canCancel: isRequested ? isOwner : isApproved && (canRemovePastDays || absence.startDate >= today),
    earliestEndDate,
  };
}

export type AbsenceActions = ReturnType<typeof getAbsenceActions>;

export function groupByUser<Item extends Pick<Absence, 'userId'>>(absences: Item[]): Map<string, Item[]> {
  const absencesByUserId = new Map<string, Item[]>();
  for (const absence of absences) {
    absencesByUserId.set(absence.userId, [...(absencesByUserId.get(absence.userId) ?? []), absence]);
  }
  return absencesByUserId;
}

import type { Absence, AbsenceStatus, Employment, VacationBalance } from '@/api/schema';
import { getIsoWeekday, listDays, type Day } from '@/lib/dates';

import { doDatesOverlap, type AbsenceDates } from './rules';

export interface WorkCalendar {
  /** ISO weekdays. */
  workingWeekdays: number[];
  /** Public holidays and the organisation's extra days off. */
  daysOff: { has(day: Day): boolean };
}

const HALF_DAY_PERIODS = ['morning', 'afternoon'] as const;

export function getYear(day: Day): number {
  return Number(day.slice(0, 4));
}

export function isWorkingDay(day: Day, { workingWeekdays, daysOff }: WorkCalendar): boolean {
  return workingWeekdays.includes(getIsoWeekday(day)) && !daysOff.has(day);
}

function listWorkingHalfDays(dates: AbsenceDates, calendar: WorkCalendar): AbsenceDates[] {
  const periods = dates.halfDayPeriod ? [dates.halfDayPeriod] : HALF_DAY_PERIODS;
  return listDays(dates.startDate, dates.endDate)
    .filter((day) => isWorkingDay(day, calendar))
    .flatMap((day) => periods.map((halfDayPeriod) => ({ startDate: day, endDate: day, halfDayPeriod })));
}

export function countWorkingDays(dates: AbsenceDates, calendar: WorkCalendar): number {
  return listWorkingHalfDays(dates, calendar).length / 2;
}

/** The halves of a vacation that count against the balance: working time on which the user was not sick. */
export function listChargedHalfDays(
  vacation: AbsenceDates,
  userAbsences: Absence[],
  calendar: WorkCalendar,
): AbsenceDates[] {
  const sickReports = userAbsences.filter(({ kind, status }) => kind === 'sick' && status === 'approved');
  return listWorkingHalfDays(vacation, calendar).filter(
    (halfDay) => !sickReports.some((sickReport) => doDatesOverlap(sickReport, halfDay)),
  );
}

export function calculateBalance(
  userAbsences: Absence[],
  employment: Pick<Employment, 'annualLeaveDays' | 'leaveCarryOver'>,
  calendar: WorkCalendar,
  year: number,
): VacationBalance {
  const yearDates = { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
  const countDays = (status: AbsenceStatus) =>
    userAbsences
      .filter((absence) => absence.kind === 'vacation' && absence.status === status)
      .filter((vacation) => doDatesOverlap(vacation, yearDates))
      .flatMap((vacation) => listChargedHalfDays(vacation, userAbsences, calendar))
      .filter((halfDay) => getYear(halfDay.startDate) === year).length / 2;

  const entitlementDays = employment.annualLeaveDays + (employment.leaveCarryOver[year] ?? 0);
  const approvedDays = countDays('approved');
  const requestedDays = countDays('requested');
  const remainingDays = entitlementDays - approvedDays - requestedDays;
  return { entitlementDays, approvedDays, requestedDays, remainingDays };
}

import {
  addDays,
  doesClockTimeExist,
  getClockTime,
  getDay,
  getDaysBetween,
  getInstant,
  type ClockTime,
  type Day,
} from '@/lib/dates';

import type { Draft } from './draft';

export type VisitTimes = Pick<Draft, 'occurredAt' | 'endedAt'>;

/** A visit's times on the organisation's wall clock. */
export interface VisitForm {
  day: Day;
  start: ClockTime;
  end: ClockTime | undefined;
  /** The days from the start to the end: 1 for a visit that passes midnight. */
  endDayOffset: number;
}

export type VisitFormError = {
  field: 'day' | 'start' | 'end';
  code: 'client_closed' | 'invalid_time_range' | 'clock_time_missing';
};

export function toVisitForm({ occurredAt, endedAt }: VisitTimes, timeZone: string): VisitForm {
  const day = getDay(occurredAt, timeZone);
  return {
    day,
    start: getClockTime(occurredAt, timeZone),
    end: endedAt && getClockTime(endedAt, timeZone),
    endDayOffset: endedAt ? getDaysBetween(day, getDay(endedAt, timeZone)) : 0,
  };
}

export function toVisitTimes({ day, start, end, endDayOffset }: VisitForm, timeZone: string): VisitTimes {
  return {
    occurredAt: getInstant(day, start, timeZone).toISOString(),
    endedAt: end && getInstant(addDays(day, endDayOffset), end, timeZone).toISOString(),
  };
}

/** `lastDay` is the closing day of a closed client. */
export function findVisitFormError(
  form: VisitForm,
  timeZone: string,
  lastDay: Day | undefined,
): VisitFormError | null {
  const { day, start, end, endDayOffset } = form;
  if (lastDay && day > lastDay) return { field: 'day', code: 'client_closed' };
  if (!doesClockTimeExist(day, start, timeZone)) return { field: 'start', code: 'clock_time_missing' };
  if (!end) return null;
  if (!doesClockTimeExist(addDays(day, endDayOffset), end, timeZone))
    return { field: 'end', code: 'clock_time_missing' };
  return endDayOffset === 0 && end <= start ? { field: 'end', code: 'invalid_time_range' } : null;
}

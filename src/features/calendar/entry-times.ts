import {
  addDays,
  doesClockTimeExist,
  getClockTime,
  getDay,
  getDaysBetween,
  getInstant,
  getMinutesBetween,
  type ClockTime,
  type Day,
} from '@/lib/dates';

import type { TimeRange } from './agenda-item';

/** The server's limit for an assignment or a calendar item. */
export const MAX_ENTRY_MINUTES = 31 * 24 * 60;
export const MAX_SERIES_DAYS = 366;
export const REPETITIONS = ['none', 'weekly', 'fortnightly'] as const;

export type Repetition = (typeof REPETITIONS)[number];

/** A range on the organisation's wall clock. */
export interface EntryTimes {
  startDay: Day;
  startTime: ClockTime;
  endDay: Day;
  endTime: ClockTime;
}

export function getEntryTimes({ start, end }: TimeRange, timeZone: string): EntryTimes {
  return {
    startDay: getDay(start, timeZone),
    startTime: getClockTime(start, timeZone),
    endDay: getDay(end, timeZone),
    endTime: getClockTime(end, timeZone),
  };
}

/** The range of `times`, `dayOffset` days later at the same wall-clock time. */
export function getOccurrence(times: EntryTimes, dayOffset: number, timeZone: string) {
  const start = getInstant(addDays(times.startDay, dayOffset), times.startTime, timeZone);
  const end = getInstant(addDays(times.endDay, dayOffset), times.endTime, timeZone);
  // The spring clock change moves a skipped start forward, which can carry it to or past the end.
  const endMs = end > start ? end.getTime() : start.getTime() + getWallClockDurationMs(times);
  return { start: start.toISOString(), end: new Date(endMs).toISOString() };
}

function getWallClockDurationMs({ startDay, startTime, endDay, endTime }: EntryTimes): number {
  return Date.parse(`${endDay}T${endTime}Z`) - Date.parse(`${startDay}T${startTime}Z`);
}

/** The day offsets of a series from `firstDay` up to and including `lastDay`. */
export function listSeriesOffsets(repetition: Repetition, firstDay: Day, lastDay: Day): number[] {
  if (repetition === 'none') return [0];
  const intervalDays = repetition === 'weekly' ? 7 : 14;
  const dayCount = Math.min(Math.max(getDaysBetween(firstDay, lastDay), 0), MAX_SERIES_DAYS);
  return Array.from({ length: Math.floor(dayCount / intervalDays) + 1 }, (_, index) => index * intervalDays);
}

/** Moves the start and keeps the wall-clock duration. */
export function moveStart(times: EntryTimes, startDay: Day, startTime: ClockTime): EntryTimes {
  const start = new Date(`${startDay}T${startTime}Z`);
  return getEntryTimes({ start, end: new Date(start.getTime() + getWallClockDurationMs(times)) }, 'UTC');
}

export function findTimesError(times: EntryTimes, timeZone: string) {
  const { startDay, startTime, endDay, endTime } = times;
  if (!doesClockTimeExist(startDay, startTime, timeZone) || !doesClockTimeExist(endDay, endTime, timeZone)) {
    return 'calendar.clockTimeMissing';
  }
  const minutes = getMinutesBetween(
    getInstant(startDay, startTime, timeZone),
    getInstant(endDay, endTime, timeZone),
  );
  if (minutes <= 0) return 'errors.invalid_time_range';
  return minutes > MAX_ENTRY_MINUTES ? 'errors.item_too_long' : undefined;
}

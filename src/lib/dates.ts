import { TZDate, tzOffset } from '@date-fns/tz';

/** A calendar day such as `2027-01-14`. Days compare as strings. */
export type Day = string;
/** A month such as `2027-01`. */
export type Month = string;
/** A wall-clock time such as `09:30`. */
export type ClockTime = string;
/** A Date, or an RFC 3339 timestamp from the API. */
export type Instant = Date | string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export function getEpochMs(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : instant.getTime();
}

export function truncateToMinute(instant: Instant): Date {
  return new Date(Math.floor(getEpochMs(instant) / MINUTE_MS) * MINUTE_MS);
}

export function addMinutes(instant: Instant, minutes: number): Date {
  return new Date(getEpochMs(instant) + minutes * MINUTE_MS);
}

/** Elapsed whole minutes. */
export function getMinutesBetween(start: Instant, end: Instant): number {
  return Math.floor((getEpochMs(end) - getEpochMs(start)) / MINUTE_MS);
}

/** Ranges are half-open, so 09:00–10:00 and 10:00–11:00 do not overlap. */
export function doRangesOverlap(
  a: { start: Instant; end: Instant },
  b: { start: Instant; end: Instant },
): boolean {
  return getEpochMs(a.start) < getEpochMs(b.end) && getEpochMs(b.start) < getEpochMs(a.end);
}

// tzOffset formats a date through Intl, which is too slow to repeat for each row of a long list.
const offsetMinutesByZoneAndDay = new Map<string, number>();

function getOffsetAtUtcDayStart(dayIndex: number, timeZone: string): number {
  const key = `${timeZone} ${dayIndex}`;
  const offset = offsetMinutesByZoneAndDay.get(key) ?? tzOffset(timeZone, new Date(dayIndex * DAY_MS));
  offsetMinutesByZoneAndDay.set(key, offset);
  return offset;
}

function getWallClockText(instant: Instant, timeZone: string): string {
  const epochMs = getEpochMs(instant);
  const dayIndex = Math.floor(epochMs / DAY_MS);
  const offsetAtDayStart = getOffsetAtUtcDayStart(dayIndex, timeZone);
  const hasClockChange = offsetAtDayStart !== getOffsetAtUtcDayStart(dayIndex + 1, timeZone);
  const offset = hasClockChange ? tzOffset(timeZone, new Date(epochMs)) : offsetAtDayStart;
  return new Date(epochMs + offset * MINUTE_MS).toISOString();
}

export function getDay(instant: Instant, timeZone: string): Day {
  return getWallClockText(instant, timeZone).slice(0, 10);
}

export function getMonth(instant: Instant, timeZone: string): Month {
  return getWallClockText(instant, timeZone).slice(0, 7);
}

export function getClockTime(instant: Instant, timeZone: string): ClockTime {
  return getWallClockText(instant, timeZone).slice(11, 16);
}

/** A time that the spring clock change skips moves forward; `doesClockTimeExist` detects it. */
export function getInstant(day: Day, time: ClockTime, timeZone: string): Date {
  const [year = 0, month = 1, dayOfMonth = 1] = day.split('-').map(Number);
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const wallClockMs = Date.UTC(year, month - 1, dayOfMonth, hour, minute);
  const dayIndex = Math.floor(wallClockMs / DAY_MS);
  const offset = getOffsetAtUtcDayStart(dayIndex - 1, timeZone);
  // A TZDate calls Intl several times, so it is kept for the days around a clock change.
  if (offset === getOffsetAtUtcDayStart(dayIndex + 2, timeZone))
    return new Date(wallClockMs - offset * MINUTE_MS);
  return new Date(new TZDate(year, month - 1, dayOfMonth, hour, minute, timeZone).getTime());
}

export function doesClockTimeExist(day: Day, time: ClockTime, timeZone: string): boolean {
  return getClockTime(getInstant(day, time, timeZone), timeZone) === time;
}

export function getDayStart(day: Day, timeZone: string): Date {
  return getInstant(day, '00:00', timeZone);
}

/** The half-open range from the start of `firstDay` to the end of `lastDay`. */
export function getDayRange(firstDay: Day, lastDay: Day, timeZone: string): { start: Date; end: Date } {
  return { start: getDayStart(firstDay, timeZone), end: getDayStart(addDays(lastDay, 1), timeZone) };
}

export function addDays(day: Day, dayCount: number): Day {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getDaysBetween(firstDay: Day, secondDay: Day): number {
  return (Date.parse(secondDay) - Date.parse(firstDay)) / DAY_MS;
}

/** Includes both days. */
export function listDays(firstDay: Day, lastDay: Day): Day[] {
  return Array.from({ length: getDaysBetween(firstDay, lastDay) + 1 }, (_, index) =>
    addDays(firstDay, index),
  );
}

/** 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function getWeekStart(day: Day): Day {
  return addDays(day, 1 - getIsoWeekday(day));
}

/** Monday to Sunday of the week that contains `day`. */
export function listWeekDays(day: Day): Day[] {
  const monday = getWeekStart(day);
  return listDays(monday, addDays(monday, 6));
}

export function getMonthOfDay(day: Day): Month {
  return day.slice(0, 7);
}

/** From 1 to 31. */
export function getDayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function getFirstDayOfMonth(month: Month): Day {
  return `${month}-01`;
}

export function addMonths(month: Month, monthCount: number): Month {
  const date = new Date(getFirstDayOfMonth(month));
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

export function getLastDayOfMonth(month: Month): Day {
  return addDays(getFirstDayOfMonth(addMonths(month, 1)), -1);
}

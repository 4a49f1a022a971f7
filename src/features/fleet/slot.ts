import {
  addDays,
  addMinutes,
  getClockTime,
  getDay,
  getEpochMs,
  getInstant,
  MINUTE_MS,
  type Day,
} from '@/lib/dates';

/** A half-open range of RFC 3339 timestamps. */
export interface Slot {
  start: string;
  end: string;
}

export const TRAVEL_MINUTES = 30;
const MAX_TRIP_DAYS = 7;
const DEFAULT_MINUTES = 120;
const DEFAULT_START_TIME = '09:00';
const START_STEP_MS = 15 * MINUTE_MS;

export function getSlotErrorCode(
  slot: Slot,
  timeZone: string,
  hasLengthLimit = true,
): 'invalid_time_range' | 'booking_too_long' | null {
  if (getEpochMs(slot.end) <= getEpochMs(slot.start)) return 'invalid_time_range';
  const lastDay = addDays(getDay(slot.start, timeZone), MAX_TRIP_DAYS);
  const latestEnd = getInstant(lastDay, getClockTime(slot.start, timeZone), timeZone);
  return hasLengthLimit && getEpochMs(slot.end) > latestEnd.getTime() ? 'booking_too_long' : null;
}

/** Two hours from the next quarter of an hour, or from the morning of `day` if that is still ahead. */
export function getDefaultSlot(now: Date, timeZone: string, day?: Day): Slot {
  const start =
    day && day > getDay(now, timeZone)
      ? getInstant(day, DEFAULT_START_TIME, timeZone)
      : new Date(Math.ceil(now.getTime() / START_STEP_MS) * START_STEP_MS);
  return { start: start.toISOString(), end: addMinutes(start, DEFAULT_MINUTES).toISOString() };
}

export function addTravelTime({ start, end }: Slot): Slot {
  return {
    start: addMinutes(start, -TRAVEL_MINUTES).toISOString(),
    end: addMinutes(end, TRAVEL_MINUTES).toISOString(),
  };
}

/** Keeps the duration. */
export function moveSlot(slot: Slot, start: string): Slot {
  const durationMs = getEpochMs(slot.end) - getEpochMs(slot.start);
  return { start, end: new Date(getEpochMs(start) + durationMs).toISOString() };
}

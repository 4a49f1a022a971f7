import {
  getClockTime,
  getDay,
  getDayRange,
  getDayStart,
  getEpochMs,
  getInstant,
  listDays,
  type Day,
  type Instant,
} from '@/lib/dates';

import type { Slot } from './slot';

const WORKDAY_HOURS = ['07', '10', '13', '16', '19'];
const FULL_DAY_HOURS = ['00', '06', '12', '18', '24'];

export interface TimelineScale {
  start: Date;
  end: Date;
  /** Evenly spread. Hours mark points, and days name the spans between midnights. */
  ticks: { hours: string[] } | { days: Day[] };
}

function getLastDay(slot: Slot, timeZone: string): Day {
  return getDay(new Date(getEpochMs(slot.end) - 1), timeZone);
}

/** From 07:00 to 19:00 if each of `slots` lies within those hours, or else the whole day. */
export function getDayScale(day: Day, slots: Slot[], timeZone: string): TimelineScale {
  const isWithinWorkday = slots.every((slot) => {
    const [startTime, endTime] = [getClockTime(slot.start, timeZone), getClockTime(slot.end, timeZone)];
    return (
      getDay(slot.start, timeZone) === getDay(slot.end, timeZone) &&
      startTime >= '07:00' &&
      endTime <= '19:00'
    );
  });
  return isWithinWorkday
    ? {
        start: getInstant(day, '07:00', timeZone),
        end: getInstant(day, '19:00', timeZone),
        ticks: { hours: WORKDAY_HOURS },
      }
    : { ...getDayRange(day, day, timeZone), ticks: { hours: FULL_DAY_HOURS } };
}

export function getSlotScale(slot: Slot, timeZone: string): TimelineScale {
  const [firstDay, lastDay] = [getDay(slot.start, timeZone), getLastDay(slot, timeZone)];
  if (firstDay === lastDay) return getDayScale(firstDay, [slot], timeZone);
  return { ...getDayRange(firstDay, lastDay, timeZone), ticks: { days: listDays(firstDay, lastDay) } };
}

/** The earliest instant that the scale of `slot` can show. */
export function getEarliestScaleStart(slot: Slot, timeZone: string): Date {
  return getDayStart(getDay(slot.start, timeZone), timeZone);
}

/** The position of `instant` from 0 to 100, cut off at the scale's ends. */
export function getPercent(scale: TimelineScale, instant: Instant): number {
  const fraction =
    (getEpochMs(instant) - scale.start.getTime()) / (scale.end.getTime() - scale.start.getTime());
  return Math.min(Math.max(fraction, 0), 1) * 100;
}

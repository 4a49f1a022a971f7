import type { TimeEntry } from '@/api/schema';
import {
  addMinutes,
  getEpochMs,
  getMinutesBetween,
  MINUTE_MS,
  truncateToMinute,
  type Instant,
} from '@/lib/dates';

import type { Stopped } from './duration';
import { getNextFreeStart, MAX_MANUAL_MINUTES } from './validation';

export const REMINDER_AFTER_MINUTES = 10 * 60;

/** The current minute, or the end of a timer that was extended to its minimum of one minute. */
export function getTimerStart(now: Date, recentEntries: Stopped[]): string {
  const minimalTimers = recentEntries.filter(
    (entry) => entry.source === 'timer' && getMinutesBetween(entry.start, entry.end) === 1,
  );
  return getNextFreeStart(truncateToMinute(now).toISOString(), minimalTimers);
}

/** The end that a Stop at `now` books. A paused timer ends where its pause began. */
export function getTimerEnd(timer: TimeEntry, now: Date): Date {
  const end = truncateToMinute(timer.pausedAt ?? now);
  const earliestEnd = addMinutes(timer.start, timer.breakMin + 1);
  return end > earliestEnd ? end : earliestEnd;
}

/** Worked time so far. It stands still during a pause. */
export function getTimerSeconds(timer: TimeEntry, now: Date): number {
  const workedMs = getEpochMs(timer.pausedAt ?? now) - getEpochMs(timer.start) - timer.breakMin * MINUTE_MS;
  return Math.max(0, Math.floor(workedMs / 1000));
}

export function pauseTimer(timer: TimeEntry, now: Date): TimeEntry {
  return { ...timer, pausedAt: new Date(Math.max(getEpochMs(now), getEpochMs(timer.start))).toISOString() };
}

/** Adds the pause to `breakMin`, rounded to the nearest minute. */
export function resumeTimer(timer: TimeEntry, now: Date): TimeEntry {
  const pauseMinutes = Math.round((getEpochMs(now) - getEpochMs(timer.pausedAt ?? now)) / MINUTE_MS);
  return { ...timer, pausedAt: undefined, breakMin: timer.breakMin + Math.max(0, pauseMinutes) };
}

/** The part of a pause that lies before `end` counts as break. */
export function stopTimer(timer: TimeEntry, end: Instant): Stopped {
  const endMinute = truncateToMinute(end);
  const { breakMin } = resumeTimer(timer, endMinute);
  const maxBreakMinutes = Math.max(0, getMinutesBetween(timer.start, endMinute) - 1);
  return {
    ...timer,
    pausedAt: undefined,
    end: endMinute.toISOString(),
    breakMin: Math.min(breakMin, maxBreakMinutes),
  };
}

/** A timer this long was probably forgotten, so the user confirms or corrects its end. */
export function needsEndConfirmation(entry: Stopped): boolean {
  return getMinutesBetween(entry.start, entry.end) > MAX_MANUAL_MINUTES;
}

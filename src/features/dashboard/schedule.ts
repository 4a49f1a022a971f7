import type { TimeEntry } from '@/api/schema';
import type { AgendaItem } from '@/features/calendar/agenda-item';
import { addMinutes, doRangesOverlap } from '@/lib/dates';

export interface Schedule {
  /** The running or next assignment or appointment that has no time booked on it. */
  nextItem: AgendaItem | undefined;
  /** What else starts before `dayEnd` and has not ended. */
  laterToday: AgendaItem[];
  /** Past assignments without time, newest first. */
  unbookedItems: AgendaItem[];
}

/** Judges by the phone's own entries too, because the server marks an assignment done only after a sync. */
function isBooked(item: AgendaItem, entries: TimeEntry[], now: Date): boolean {
  const isForItem = (entry: TimeEntry) =>
    entry.assignmentId
      ? entry.assignmentId === item.id
      : !!item.clientId &&
        entry.clientId === item.clientId &&
        doRangesOverlap(item, { start: entry.start, end: entry.end ?? addMinutes(now, 1) });
  return !!item.isDone || entries.some((entry) => entry.activity !== 'travel' && isForItem(entry));
}

/** `agenda` is ordered by start, and `entries` are the user's time entries in the same range. */
export function buildSchedule(agenda: AgendaItem[], entries: TimeEntry[], now: Date, dayEnd: Date): Schedule {
  const openItems = agenda.filter((item) => !isBooked(item, entries, now));
  const upcomingItems = openItems.filter((item) => new Date(item.end) > now);
  const nextItem = upcomingItems.find((item) => item.kind === 'assignment' || item.kind === 'appointment');
  return {
    nextItem,
    laterToday: upcomingItems.filter((item) => item !== nextItem && new Date(item.start) < dayEnd),
    unbookedItems: openItems
      .filter((item) => item.entity === 'assignment' && new Date(item.end) <= now)
      .reverse(),
  };
}

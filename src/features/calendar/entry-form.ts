import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  addDays,
  addMinutes,
  getClockTime,
  getDay,
  getDaysBetween,
  type ClockTime,
  type Day,
} from '@/lib/dates';

import { getEntryKind, getEntryUserId, type Entry } from './entry';
import {
  findTimesError,
  getEntryTimes,
  getOccurrence,
  listSeriesOffsets,
  MAX_SERIES_DAYS,
  REPETITIONS,
} from './entry-times';

const DEFAULT_START_TIME = '09:00';
const DEFAULT_DURATION_MINUTES = 90;
const DEFAULT_SERIES_DAYS = 12 * 7;

const entryShape = z.object({
  entity: z.enum(['assignment', 'calendar_item']),
  kind: z.enum(['assignment', 'appointment', 'shift']),
  assignmentKind: z.string(),
  title: z.string().trim(),
  /** The empty string stands for no client, and for the pool as `userId`. */
  clientId: z.string(),
  userId: z.string(),
  times: z.object({ startDay: z.string(), startTime: z.string(), endDay: z.string(), endTime: z.string() }),
  repetition: z.enum(REPETITIONS),
  repeatUntil: z.string(),
  changesFollowing: z.boolean(),
});

export type EntryValues = z.infer<typeof entryShape>;

export function createEntrySchema(t: TFunction, timeZone: string) {
  return entryShape.superRefine((values, context) => {
    const addError = (field: keyof EntryValues, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (values.entity === 'assignment' && !values.clientId)
      addError('clientId', t('calendar.clientRequired'));
    if (values.entity === 'calendar_item' && !values.title) addError('title', t('common.required'));
    const timesError = findTimesError(values.times, timeZone);
    if (timesError) addError('times', t(timesError));
    if (values.repetition === 'none') return;
    const seriesDays = getDaysBetween(values.times.startDay, values.repeatUntil);
    if (seriesDays <= 0) addError('repeatUntil', t('calendar.untilBeforeStart'));
    if (seriesDays > MAX_SERIES_DAYS) addError('repeatUntil', t('calendar.untilTooLate'));
  });
}

export interface NewEntryParams {
  startDay?: Day;
  startTime?: ClockTime;
  userId?: string;
  clientId?: string;
}

export function getDefaultSeriesEnd(startDay: Day): Day {
  return addDays(startDay, DEFAULT_SERIES_DAYS);
}

/** An entry for today starts at the next full hour unless `params` names a time. */
export function getNewEntryValues(
  entity: Entry['entity'],
  params: NewEntryParams & { userId: string },
  now: Date,
  timeZone: string,
): EntryValues {
  const today = getDay(now, timeZone);
  const startDay = params.startDay ?? today;
  const nextHour = Math.min(Number(getClockTime(now, timeZone).slice(0, 2)) + 1, 23);
  const defaultTime = startDay === today ? `${String(nextHour).padStart(2, '0')}:00` : DEFAULT_START_TIME;
  const start = `${startDay}T${params.startTime ?? defaultTime}Z`;
  return {
    entity,
    kind: entity === 'assignment' ? 'assignment' : 'appointment',
    assignmentKind: 'home_visit',
    title: '',
    clientId: params.clientId ?? '',
    userId: params.userId,
    times: getEntryTimes({ start, end: addMinutes(start, DEFAULT_DURATION_MINUTES) }, 'UTC'),
    repetition: 'none',
    repeatUntil: getDefaultSeriesEnd(startDay),
    changesFollowing: false,
  };
}

export function getEntryValues(entry: Entry, timeZone: string): EntryValues {
  const times = getEntryTimes(entry.record, timeZone);
  return {
    entity: entry.entity,
    kind: getEntryKind(entry),
    assignmentKind: entry.entity === 'assignment' ? entry.record.kind : '',
    title: entry.entity === 'calendar_item' ? entry.record.title : '',
    clientId: entry.record.clientId ?? '',
    userId: getEntryUserId(entry) ?? '',
    times,
    repetition: 'none',
    repeatUntil: times.startDay,
    changesFollowing: false,
  };
}

/** One date that a save writes. `original` is the entry that it replaces. */
export interface Occurrence {
  start: string;
  end: string;
  original?: Entry;
}

/** `originals` is empty for a new entry. Otherwise it holds the edited entry, then the later ones of its series. */
export function listOccurrences(values: EntryValues, originals: Entry[], timeZone: string): Occurrence[] {
  const { times, repetition, repeatUntil, changesFollowing } = values;
  const [edited] = originals;
  if (!edited) {
    return listSeriesOffsets(repetition, times.startDay, repeatUntil).map((dayOffset) =>
      getOccurrence(times, dayOffset, timeZone),
    );
  }
  const editedDay = getDay(edited.record.start, timeZone);
  return (changesFollowing ? originals : [edited]).map((original) => {
    const dayOffset = getDaysBetween(editedDay, getDay(original.record.start, timeZone));
    return { ...getOccurrence(times, dayOffset, timeZone), original };
  });
}

import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Activity } from '@/api/schema';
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

import type { Stopped } from '../rules/duration';

const MIDNIGHT = '00:00';

export function createFormSchema(t: TFunction) {
  return z
    .object({
      clientId: z.string().optional(),
      assignmentId: z.string().optional(),
      activity: z.custom<Activity>(),
      day: z.string(),
      startTime: z.string(),
      /** Days from `day` to the end. With 0, an `endTime` of 00:00 is the end of `day`. */
      endDayOffset: z.number(),
      endTime: z.string(),
      breakText: z.string(),
      note: z.string(),
    })
    .refine((values) => values.activity === 'internal' || !!values.clientId, {
      path: ['clientId'],
      message: t('errors.client_required'),
    });
}

export type FormValues = z.infer<ReturnType<typeof createFormSchema>>;

export function getFormValues(entry: Stopped, timeZone: string): FormValues {
  const day = getDay(entry.start, timeZone);
  const endTime = getClockTime(entry.end, timeZone);
  const endDayOffset = getDaysBetween(day, getDay(entry.end, timeZone));
  return {
    clientId: entry.clientId,
    assignmentId: entry.assignmentId,
    activity: entry.activity,
    day,
    startTime: getClockTime(entry.start, timeZone),
    endDayOffset: endDayOffset === 1 && endTime === MIDNIGHT ? 0 : endDayOffset,
    endTime,
    breakText: String(entry.breakMin),
    note: entry.note ?? '',
  };
}

function getEndDay({ day, endDayOffset, endTime }: FormValues): Day {
  return addDays(day, endDayOffset === 0 && endTime === MIDNIGHT ? 1 : endDayOffset);
}

/** Names the field whose time the spring clock change skips. */
export function findMissingClockTime(values: FormValues, timeZone: string): 'start' | 'end' | null {
  if (!doesClockTimeExist(values.day, values.startTime, timeZone)) return 'start';
  return doesClockTimeExist(getEndDay(values), values.endTime, timeZone) ? null : 'end';
}

/** An unchanged time keeps its instant, because the autumn clock change repeats an hour. */
function getTimestamp(day: Day, time: ClockTime, original: string, timeZone: string): string {
  const isUnchanged = getDay(original, timeZone) === day && getClockTime(original, timeZone) === time;
  return isUnchanged ? original : getInstant(day, time, timeZone).toISOString();
}

export function applyFormValues(original: Stopped, values: FormValues, timeZone: string): Stopped {
  const clientId = values.activity === 'internal' ? undefined : values.clientId;
  return {
    ...original,
    ...(clientId !== original.clientId && { docId: undefined, clientFileNumber: undefined }),
    clientId,
    assignmentId: clientId && values.assignmentId,
    activity: values.activity,
    start: getTimestamp(values.day, values.startTime, original.start, timeZone),
    end: getTimestamp(getEndDay(values), values.endTime, original.end, timeZone),
    breakMin: Number(values.breakText),
    note: values.note.trim() || undefined,
  };
}

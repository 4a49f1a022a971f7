import { randomUUID } from 'node:crypto';

import type { Client, TimeEntry, TimeEntryInput } from '@/api/schema';
import { addMinutes, type ClockTime, type Day } from '@/lib/dates';

import { getTimestamp, withId, type TestUser } from './fixtures';

async function putTimeEntry(user: TestUser, body: TimeEntryInput): Promise<TimeEntry> {
  return (await (await user.getApi()).PUT('/time-entries/{id}', { ...withId(randomUUID()), body })).data!;
}

export function bookTime(user: TestUser, client: Client, day: Day, start: ClockTime, end: ClockTime) {
  return putTimeEntry(user, {
    clientId: client.id,
    start: getTimestamp(day, start),
    end: getTimestamp(day, end),
    source: 'manual',
  });
}

export function startTimerAt(user: TestUser, client: Client, start: Date) {
  return putTimeEntry(user, { clientId: client.id, start: start.toISOString(), source: 'timer' });
}

/** A home visit of one hour that starts `startOffsetMinutes` from now. */
export async function planVisit(user: TestUser, client: Client, startOffsetMinutes: number): Promise<string> {
  const id = randomUUID();
  const start = addMinutes(new Date(), startOffsetMinutes);
  const body = {
    clientId: client.id,
    kind: 'home_visit',
    start: start.toISOString(),
    end: addMinutes(start, 60).toISOString(),
  };
  await (await user.getApi()).PUT('/assignments/{id}', { ...withId(id), body });
  return id;
}

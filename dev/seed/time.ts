import { randomUUID } from 'node:crypto';

import type { TimeEntryInput } from '@/api/schema';
import { addMinutes, doRangesOverlap, getIsoWeekday } from '@/lib/dates';

import { withId } from './api';
import type { SeedContext, SeedUser, SeedVisit } from './context';

const TRAVEL_MINUTES = 25;
const PREPARATION_MINUTES = 45;
const TEAM_MEETING_WEEKDAY = 4;

type SeedEntry = TimeEntryInput & { id: string; end: string };

function buildVisitEntry({ timeEntryId, client, assignmentId, start, end }: SeedVisit): SeedEntry {
  const times = { start: start.toISOString(), end: end.toISOString() };
  return { ...times, id: timeEntryId, clientId: client.id, assignmentId, source: 'timer' };
}

/** Travel before the visit, and for every second one the work that follows it. */
function buildSurroundingEntries({ client, start, end }: SeedVisit, index: number): SeedEntry[] {
  const travel: SeedEntry = {
    id: randomUUID(),
    clientId: client.id,
    activity: 'travel',
    start: addMinutes(start, -TRAVEL_MINUTES).toISOString(),
    end: start.toISOString(),
    source: 'timer',
  };
  const followUp: SeedEntry = {
    ...travel,
    id: randomUUID(),
    activity: 'indirect_work',
    start: end.toISOString(),
    end: addMinutes(end, PREPARATION_MINUTES).toISOString(),
    source: 'manual',
    note: index % 4 === 0 ? 'Telefonat mit der Schule' : 'Nachbereitung',
  };
  return index % 2 === 0 ? [travel, followUp] : [travel];
}

function buildTeamMeetings({ visits, getTimestamp }: SeedContext): SeedEntry[] {
  const days = new Set(
    visits.map((visit) => visit.day).filter((day) => getIsoWeekday(day) === TEAM_MEETING_WEEKDAY),
  );
  return [...days].map((day) => ({
    id: randomUUID(),
    activity: 'internal',
    start: getTimestamp(day, '12:30'),
    end: getTimestamp(day, '13:30'),
    source: 'manual',
    note: 'Teamsitzung',
  }));
}

async function seedUserTime(context: SeedContext, user: SeedUser): Promise<void> {
  const visits = context.visits.filter((visit) => visit.user === user && visit.isPast);
  const entries = visits.map(buildVisitEntry);
  for (const entry of [...buildTeamMeetings(context), ...visits.flatMap(buildSurroundingEntries)]) {
    const isPast = new Date(entry.end) < context.now;
    if (isPast && !entries.some((other) => doRangesOverlap(entry, other))) entries.push(entry);
  }
  for (const { id, ...body } of entries) await user.api.PUT('/time-entries/{id}', { ...withId(id), body });
}

export async function seedTime(context: SeedContext): Promise<void> {
  await Promise.all(Object.values(context.users).map((user) => seedUserTime(context, user)));
}

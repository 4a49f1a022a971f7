import { randomUUID } from 'node:crypto';

import type { Client } from '@/api/schema';
import {
  addDays,
  addMinutes,
  getDay,
  getInstant,
  getIsoWeekday,
  listDays,
  type ClockTime,
  type Day,
} from '@/lib/dates';

import { createOrganisation, signInToApi, TEST_PASSWORD, withId, type Api } from './api';
import { deactivatedUser, listClientDefinitions, staff, type ClientKey, type StaffKey } from './people';

export const TIME_ZONE = 'Europe/Berlin';
const PAST_DAY_COUNT = 92;
const FUTURE_DAY_COUNT = 28;

export interface SeedUser {
  id: string;
  displayName: string;
  api: Api;
  accessToken: string;
}

/** One planned or finished visit. Its ids let the features' seeds refer to each other's records. */
export interface SeedVisit {
  user: SeedUser;
  client: Client;
  day: Day;
  start: Date;
  end: Date;
  isPast: boolean;
  assignmentId: string;
  docId: string;
  timeEntryId: string;
}

export interface SeedContext {
  apiUrl: string;
  /** Only for moving timestamps that the server sets into the past. */
  databaseUrl: string;
  platform: Api;
  users: Record<StaffKey, SeedUser>;
  clients: Record<ClientKey, Client>;
  /** By start. One user's visits are at least 30 minutes apart. */
  visits: SeedVisit[];
  now: Date;
  today: Day;
  /** An RFC 3339 timestamp for a wall-clock time. */
  getTimestamp(day: Day, time: ClockTime): string;
}

export interface SeedTarget {
  apiUrl: string;
  databaseUrl: string;
}

export async function seedAccounts(
  { apiUrl, databaseUrl }: SeedTarget,
  organisation: { code: string; name: string },
) {
  const platform = await createOrganisation(apiUrl, databaseUrl, organisation.code, organisation.name);
  await platform.PUT('/admin/users/{id}', {
    ...withId(randomUUID()),
    body: { ...deactivatedUser, password: TEST_PASSWORD },
  });
  const entries = await Promise.all(
    Object.entries(staff).map(async ([key, input]) => {
      const id = randomUUID();
      const email = `${input.username}@${organisation.code}.example`;
      await platform.PUT('/admin/users/{id}', {
        ...withId(id),
        body: { ...input, email, password: TEST_PASSWORD },
      });
      return [
        key,
        {
          id,
          displayName: input.displayName,
          ...(await signInToApi(apiUrl, organisation.code, input.username)),
        },
      ];
    }),
  );
  return { platform, users: Object.fromEntries(entries) as SeedContext['users'] };
}

/** Adds the accounts and clients, and plans the visits that the features' seeds then record. */
export async function createSeedContext(
  target: SeedTarget,
  organisation: { code: string; name: string },
): Promise<SeedContext> {
  const { platform, users } = await seedAccounts(target, organisation);
  const now = new Date();
  const today = getDay(now, TIME_ZONE);
  const days = listDays(addDays(today, -PAST_DAY_COUNT), addDays(today, FUTURE_DAY_COUNT));
  const clients = {} as SeedContext['clients'];
  const visits: SeedVisit[] = [];

  for (const [
    index,
    [key, { worker, age, slots, isClosed, ...masterData }],
  ] of listClientDefinitions().entries()) {
    const user = users[worker];
    const body = {
      ...masterData,
      birthDate: addDays(today, -Math.round(age * 365.25) - 20 - index * 25),
      assignedUserIds: [user.id],
      ...(isClosed
        ? { status: 'closed' as const, closedOn: addDays(today, -40) }
        : { status: 'active' as const }),
    };
    const client = (await platform.PUT('/admin/clients/{id}', { ...withId(randomUUID()), body })).data!;
    clients[key] = client;
    for (const [weekday, startTime, minutes] of slots) {
      for (const day of days.filter(
        (candidate) => getIsoWeekday(candidate) === weekday && !isChristmasBreak(candidate),
      )) {
        const start = getInstant(day, startTime, TIME_ZONE);
        const end = addMinutes(start, minutes);
        visits.push({
          user,
          client,
          day,
          start,
          end,
          isPast: end < now,
          assignmentId: randomUUID(),
          docId: randomUUID(),
          timeEntryId: randomUUID(),
        });
      }
    }
  }
  visits.sort((a, b) => a.start.getTime() - b.start.getTime());

  const getTimestamp = (day: Day, time: ClockTime) => getInstant(day, time, TIME_ZONE).toISOString();
  return { ...target, platform, users, clients, visits, now, today, getTimestamp };
}

function isChristmasBreak(day: Day): boolean {
  return day.slice(5) >= '12-24' || day.slice(5) === '01-01';
}

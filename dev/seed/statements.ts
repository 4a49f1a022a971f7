import { randomUUID } from 'node:crypto';

import { addMonths, getIsoWeekday, getMonthOfDay, listDays, type Day, type Month } from '@/lib/dates';

import { withId } from './api';
import type { SeedContext, SeedUser } from './context';

/** The most recent March that has ended, since only such a month can be locked. */
export function getLatestMarch(today: Day): Month {
  const march = `${today.slice(0, 4)}-03`;
  return march < getMonthOfDay(today) ? march : addMonths(march, -12);
}

/** Gives Jana weekly visits in a March that lies before the planned visits. */
async function seedMarchEntries(
  { users, clients, visits, getTimestamp }: SeedContext,
  march: Month,
): Promise<void> {
  const slotsByWeekday: Record<number, [clientId: string, start: string, end: string] | undefined> = {
    1: [clients.mia.id, '10:00', '11:30'],
    2: [clients.emilia.id, '09:00', '11:30'],
    4: [clients.leon.id, '14:00', '16:00'],
  };
  for (const day of listDays(`${march}-01`, `${march}-31`).filter(
    (candidate) => candidate < visits[0]!.day,
  )) {
    const slot = slotsByWeekday[getIsoWeekday(day)];
    if (!slot) continue;
    const [clientId, start, end] = slot;
    await users.jana.api.PUT('/time-entries/{id}', {
      ...withId(randomUUID()),
      body: { clientId, start: getTimestamp(day, start), end: getTimestamp(day, end), source: 'manual' },
    });
  }
}

function submitMonth(user: SeedUser, month: Month) {
  return user.api.POST('/statements/{userId}/{month}/submit', {
    params: { path: { userId: user.id, month } },
  });
}

/** Older months and the latest March are locked. The previous month has a statement in every status. */
export async function seedStatements(context: SeedContext): Promise<void> {
  const { jana, aylin, tobias, marek, sara } = context.users;
  const march = getLatestMarch(context.today);
  const previousMonth = addMonths(getMonthOfDay(context.today), -1);
  const lockMonth = (month: Month) => sara.api.POST('/statements/lock', { body: { month } });
  await seedMarchEntries(context, march);

  const visitMonths = new Set(context.visits.map((visit) => getMonthOfDay(visit.day)));
  for (const month of [...visitMonths].filter((candidate) => candidate < previousMonth)) {
    await Promise.all(Object.values(context.users).map((user) => submitMonth(user, month)));
    await lockMonth(month);
  }
  if (march === previousMonth || !visitMonths.has(march)) {
    await submitMonth(jana, march);
    await lockMonth(march);
  }
  await submitMonth(tobias, previousMonth);
  await lockMonth(previousMonth);
  await Promise.all([aylin, marek].map((user) => submitMonth(user, previousMonth)));
}

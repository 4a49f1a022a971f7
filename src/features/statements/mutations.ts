import { getData } from '@/api/client';
import type { MonthStatement } from '@/api/schema';
import type { Month } from '@/lib/dates';
import type { Session } from '@/session/session';
import { storeServerRecords } from '@/sync/save';

import { listUnsentEntries } from './queries';

export type StatementKey = Pick<MonthStatement, 'userId' | 'month'>;

class UnsentEntriesError extends Error {
  readonly code = 'unsent_entries';
}

function getOptions({ userId, month }: StatementKey) {
  return { params: { path: { userId, month } } };
}

async function storeAnswer(session: Session, operation: Promise<{ data?: MonthStatement }>): Promise<void> {
  await storeServerRecords(session, 'month_statement', [await getData(operation)]);
}

/** Sends the outbox first, because the server would reject this month's entries afterwards. */
export async function submitStatement(session: Session, key: StatementKey, timeZone: string): Promise<void> {
  if (key.userId === session.userId) {
    await session.sync.sendRequests();
    const unsentCount = (await listUnsentEntries(session.database, key.month, timeZone)).length;
    if (unsentCount > 0) throw new UnsentEntriesError(`month ${key.month} has ${unsentCount} unsent entries`);
  }
  await storeAnswer(session, session.api.POST('/statements/{userId}/{month}/submit', getOptions(key)));
}

export function reopenStatement(session: Session, key: StatementKey, reason: string): Promise<void> {
  return storeAnswer(
    session,
    session.api.POST('/statements/{userId}/{month}/reopen', { ...getOptions(key), body: { reason } }),
  );
}

export function lockStatement(session: Session, key: StatementKey): Promise<void> {
  return storeAnswer(session, session.api.POST('/statements/{userId}/{month}/lock', getOptions(key)));
}

/** Locks those of `userIds` that are still submitted, and returns their count. */
export async function lockSubmittedStatements(
  session: Session,
  month: Month,
  userIds: string[],
): Promise<number> {
  const { items } = await getData(session.api.POST('/statements/lock', { body: { month, userIds } }));
  await storeServerRecords(session, 'month_statement', items);
  return items.length;
}

import type { MonthStatement, TimeEntry } from '@/api/schema';
import type { Queryable } from '@/database/database';
import { countRecords, listRecords, type RecordFilter } from '@/database/read-records';
import { useFormat } from '@/i18n/use-format';
import {
  addMonths,
  getDayRange,
  getFirstDayOfMonth,
  getLastDayOfMonth,
  getMonth,
  getMonthOfDay,
  type Month,
} from '@/lib/dates';
import { useCacheQuery, useRecords } from '@/session/queries';
import { useAccount } from '@/session/session-context';
import { listUnsentRecords } from '@/sync/outbox-items';

function getStatementFilter(month: Month): RecordFilter {
  return { startsFrom: month, startsBefore: addMonths(month, 1) };
}

export function getEntryFilter(userId: string, month: Month, timeZone: string): RecordFilter {
  const { start, end } = getDayRange(getFirstDayOfMonth(month), getLastDayOfMonth(month), timeZone);
  return { userId, startsFrom: start, startsBefore: end };
}

/** Null for a month without a stored statement, which is open. */
async function getStatement(source: Queryable, userId: string, month: Month): Promise<MonthStatement | null> {
  const [statement] = await listRecords(source, 'month_statement', { userId, ...getStatementFilter(month) });
  return statement ?? null;
}

/** `data` is null for a month without a stored statement, which is open. */
export function useStatement(userId: string, month: Month) {
  return useCacheQuery({
    key: ['statement', userId, month],
    topics: ['month_statement'],
    read: (database) => getStatement(database, userId, month),
  });
}

/** The months that the user has to submit, oldest first: reopened ones, and the previous one if it has entries. */
export function useDueStatements() {
  const { user, timeZone } = useAccount();
  const previousMonth = addMonths(getMonthOfDay(useFormat().today), -1);
  return useCacheQuery({
    key: ['dueStatements', previousMonth],
    topics: ['month_statement', 'time_entry'],
    async read(database) {
      const stored = await listRecords(database, 'month_statement', { userId: user.id, status: 'open' });
      const due: Pick<MonthStatement, 'month' | 'reopenReason'>[] = stored;
      const isPreviousDue =
        !(await getStatement(database, user.id, previousMonth)) &&
        (await countRecords(database, 'time_entry', getEntryFilter(user.id, previousMonth, timeZone))) > 0;
      return (isPreviousDue ? [...due, { month: previousMonth }] : due).sort((a, b) =>
        a.month < b.month ? -1 : 1,
      );
    },
  });
}

/** For a manager: the submitted statements of months that have ended, oldest first. */
export function useStatementsToLock() {
  const { isManager } = useAccount();
  const currentMonth = getMonthOfDay(useFormat().today);
  return useCacheQuery({
    key: ['statementsToLock', currentMonth, isManager],
    topics: ['month_statement'],
    read: async (database) =>
      isManager
        ? listRecords(database, 'month_statement', { status: 'submitted', startsBefore: currentMonth })
        : [],
  });
}

/** For a manager: the submitted and locked statements, and the open ones that are stored. */
export function useStoredStatements(month: Month) {
  return useRecords('month_statement', getStatementFilter(month));
}

/** Pending and rejected entries, deletions included. */
export async function listUnsentEntries(
  source: Queryable,
  month: Month,
  timeZone: string,
): Promise<TimeEntry[]> {
  return (await listUnsentRecords(source)).flatMap(({ entity, record }) =>
    entity === 'time_entry' && record && getMonth(record.start, timeZone) === month ? [record] : [],
  );
}

/** Empty for a colleague's statement, whose entries this phone never sends. */
export function useUnsentEntries(userId: string, month: Month): TimeEntry[] {
  const { user, timeZone } = useAccount();
  const { data } = useCacheQuery({
    key: ['unsentEntries', month],
    topics: ['outbox'],
    read: (database) => listUnsentEntries(database, month, timeZone),
  });
  return (userId === user.id && data) || [];
}

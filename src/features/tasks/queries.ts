import type { Database } from '@/database/database';
import { listRecords, parseRecordRow, type RecordRow } from '@/database/read-records';
import { useCacheQuery } from '@/session/queries';
import { useAccount } from '@/session/session-context';

import { sortByDueDate } from './rules';

/** Only coordinators receive the tasks that they share. Takes the user's id. */
const IS_OWN = "(user_id = ? OR data ->> 'forCoordinators')";
const IS_ASSIGNED_BY = "data ->> 'assignedBy' = ?";

async function queryTasks(database: Database, clauses: string, parameters: (string | number)[]) {
  const rows = await database.query<RecordRow>(
    `SELECT data, is_pending FROM records WHERE entity = 'task' AND ${clauses}`,
    parameters,
  );
  return rows.map((row) => parseRecordRow<'task'>(row));
}

/** The user's open tasks by due date. */
export function useOpenTasks() {
  const userId = useAccount().user.id;
  return useCacheQuery({
    key: ['openTasks'],
    topics: ['task'],
    read: async (database) =>
      sortByDueDate(await queryTasks(database, `status = 'open' AND ${IS_OWN}`, [userId])),
  });
}

/** The open tasks that the user assigned to others, by due date. */
export function useAssignedTasks() {
  const userId = useAccount().user.id;
  return useCacheQuery({
    key: ['assignedTasks'],
    topics: ['task'],
    read: async (database) =>
      sortByDueDate(await queryTasks(database, `status = 'open' AND ${IS_ASSIGNED_BY}`, [userId])),
  });
}

/** The user's own and assigned tasks that are done, most recent first. */
export function useDoneTasks(limit: number) {
  const userId = useAccount().user.id;
  return useCacheQuery({
    key: ['doneTasks', limit],
    topics: ['task'],
    keepsPreviousData: true,
    read: (database) =>
      queryTasks(
        database,
        `status = 'done' AND (${IS_OWN} OR ${IS_ASSIGNED_BY}) ORDER BY data ->> 'doneAt' DESC LIMIT ?`,
        [userId, userId, limit],
      ),
  });
}

/** Everybody's open tasks for a client, by due date. */
export function useClientTasks(clientId: string) {
  return useCacheQuery({
    key: ['clientTasks', clientId],
    topics: ['task'],
    read: async (database) =>
      sortByDueDate(await listRecords(database, 'task', { clientId, status: 'open' })),
  });
}

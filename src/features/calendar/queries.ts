import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Queryable } from '@/database/database';
import { buildConditions, listRecords, type RecordFilter } from '@/database/read-records';
import { getClientName } from '@/features/clients/client-name';
import { addMinutes } from '@/lib/dates';
import { useCacheQuery } from '@/session/queries';
import { useAccount } from '@/session/session-context';

import { compareAgendaItems, type AgendaItem, type AgendaSlot, type TimeRange } from './agenda-item';
import { getAssignmentKindLabel } from './assignment-kind';
import { MAX_ENTRY_MINUTES } from './entry-times';

/** Matches the records that overlap `range`. The lower bound on start keeps the index scan short. */
export function createRangeFilter(range: TimeRange): RecordFilter {
  return {
    startsFrom: addMinutes(range.start, -MAX_ENTRY_MINUTES),
    startsBefore: range.end,
    endsAfter: range.start,
  };
}

/** Without `userId` it lists everyone's assignments and calendar items, and the pool. */
export async function listAgenda(
  source: Queryable,
  t: TFunction,
  range: TimeRange,
  userId: string | undefined,
): Promise<AgendaItem[]> {
  const filter = { ...createRangeFilter(range), userId };
  const assignments = (await listRecords(source, 'assignment', filter)).filter(
    ({ status }) => status !== 'cancelled',
  );
  const clientIds = [...new Set(assignments.flatMap(({ clientId }) => clientId ?? []))];
  const clients = await listRecords(source, 'client', { ids: clientIds });
  const namesByClientId = new Map(clients.map((client) => [client.id, getClientName(client)]));

  const assignmentItems = assignments.map(
    ({ id, clientId, ownerId, kind, status, start, end, isPending }): AgendaItem => {
      const kindLabel = getAssignmentKindLabel(t, kind);
      return {
        id,
        entity: 'assignment',
        kind: status === 'pooled' ? 'pooled' : 'assignment',
        title: namesByClientId.get(clientId ?? '') ?? t('calendar.kinds.assignment'),
        kindLabel: status === 'pooled' ? t('calendar.kinds.pooled') : kindLabel,
        start,
        end,
        userId: ownerId,
        clientId,
        isDone: status === 'done',
        isPending,
      };
    },
  );
  const calendarItems = (await listRecords(source, 'calendar_item', filter)).map((item): AgendaItem => ({
    ...item,
    entity: 'calendar_item',
    kindLabel: t(`calendar.kinds.${item.kind}`),
  }));
  return [...assignmentItems, ...calendarItems].sort(compareAgendaItems);
}

/** Counts what `listAgenda` lists without `userId`. */
export async function listTeamAgendaSlots(source: Queryable, range: TimeRange): Promise<AgendaSlot[]> {
  async function countSlots(entity: 'assignment' | 'calendar_item', kindExpression: string) {
    const { sql, parameters } = buildConditions(entity, createRangeFilter(range));
    return source.query<AgendaSlot>(
      `SELECT ${kindExpression} AS kind, start_at AS start, end_at AS "end", count(*) AS itemCount FROM records
       WHERE ${sql} AND status IS NOT 'cancelled' GROUP BY start_at, end_at, kind`,
      parameters,
    );
  }
  return [
    ...(await countSlots('assignment', "iif(status = 'pooled', 'pooled', 'assignment')")),
    ...(await countSlots('calendar_item', "data ->> 'kind'")),
  ];
}

/** One user's assignments, appointments and shifts that overlap `range`, by start. The default is the signed-in user. */
export function useAgenda(range: TimeRange, userId?: string) {
  const { t, i18n } = useTranslation();
  const { user } = useAccount();
  const agendaUserId = userId ?? user.id;
  return useCacheQuery({
    key: ['agenda', range, agendaUserId, i18n.language],
    topics: ['assignment', 'calendar_item', 'client'],
    read: (database) => listAgenda(database, t, range, agendaUserId),
    keepsPreviousData: true,
  });
}

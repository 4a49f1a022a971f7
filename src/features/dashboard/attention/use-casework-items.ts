import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AgendaItem } from '@/features/calendar/agenda-item';
import { useClientLookup } from '@/features/clients/queries';
import { useOwnDrafts } from '@/features/documentation/queries';
import { useQuotaWarnings } from '@/features/quotas/queries';
import { formatRemainingTime } from '@/features/quotas/usage-display';
import { useDueStatements } from '@/features/statements/queries';
import { useRunningTimer, useUndocumentedEntries } from '@/features/time/queries';
import { useOpenDocumentation } from '@/features/time/use-timer-actions';
import { useFormat } from '@/i18n/use-format';
import { addMonths, getFirstDayOfMonth, getMonthOfDay } from '@/lib/dates';

import { useContactGaps } from '../queries';
import type { AttentionItem, ItemsByKind } from './kinds';

/** What is open in the user's own visits, clients and statements. */
export function useCaseworkItems(unbookedItems: AgendaItem[]): ItemsByKind {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { today, formatDay, formatDateTime, formatMonth } = useFormat();
  const getClient = useClientLookup();
  const openDocumentation = useOpenDocumentation();
  const timer = useRunningTimer().data;
  const previousMonth = addMonths(getMonthOfDay(today), -1);
  const undocumentedEntries = useUndocumentedEntries(getFirstDayOfMonth(previousMonth), today).data ?? [];

  /** Nothing can be done for a client that the user has lost, so there is no item then. */
  function buildClientItem(
    clientId: string | undefined,
    item: Omit<AttentionItem, 'title'>,
  ): AttentionItem[] {
    const client = getClient(clientId);
    return client ? [{ ...item, title: client.name }] : [];
  }

  const openClient = (id: string) => () => navigate('ClientFile', { id });
  return {
    undocumented: [...undocumentedEntries].reverse().flatMap((entry) =>
      buildClientItem(entry.clientId, {
        id: entry.id,
        detail: formatDateTime(entry.start),
        open: () => openDocumentation(entry),
      }),
    ),
    unbooked: unbookedItems.flatMap(({ id, clientId, start, end }) =>
      buildClientItem(clientId, {
        id,
        detail: formatDateTime(start),
        open: () => navigate('TimeEntryEditor', { clientId, assignmentId: id, start, end }),
      }),
    ),
    drafts: useOwnDrafts()
      .data?.filter(({ id }) => id !== timer?.docId)
      .flatMap(({ id, clientId, occurredAt }) =>
        buildClientItem(clientId, {
          id,
          detail: formatDateTime(occurredAt),
          open: () => navigate('Documentation', { id }),
        }),
      ),
    quotas: useQuotaWarnings().data?.flatMap((warning) =>
      buildClientItem(warning.clientId, {
        id: warning.clientId,
        detail:
          warning.kind === 'ending'
            ? t('dashboard.details.quotaEnds', { day: formatDay(warning.quota.validUntil, 'short') })
            : formatRemainingTime(t, warning),
        open: openClient(warning.clientId),
      }),
    ),
    contactGaps: useContactGaps().data?.flatMap(({ clientId, since }) =>
      buildClientItem(clientId, {
        id: clientId,
        detail: t('dashboard.details.since', { day: formatDay(since, 'short') }),
        open: openClient(clientId),
      }),
    ),
    dueStatements: useDueStatements().data?.map(({ month, reopenReason }) => ({
      id: month,
      title: formatMonth(month),
      detail: t(reopenReason ? 'dashboard.details.reopened' : 'dashboard.details.submitNow'),
      open: () => navigate('Statement', { month }),
    })),
  };
}

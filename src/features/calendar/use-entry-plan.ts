import { useTranslation } from 'react-i18next';

import type { BannerProps } from '@/components/banner';
import { useNow } from '@/device/device-context';
import { useClientLookup } from '@/features/clients/queries';
import { useFormat } from '@/i18n/use-format';
import { getDay, getEpochMs } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { useCalendarItems } from './calendar-queries';
import { findClash, isAbsentDuring } from './conflicts';
import type { Entry } from './entry';
import { listOccurrences, type EntryValues, type Occurrence } from './entry-form';

/**
 * Checks the form's dates against the calendar of their user. Assignments in an absence are left
 * out, since the server refuses them. A clash only warns. `occurrences` is empty if nothing can be saved.
 */
export function useEntryPlan(values: EntryValues, originals: Entry[]) {
  const { t } = useTranslation();
  const { formatDateTime, formatDateTimeRange } = useFormat();
  const { timeZone, isCoordinator } = useAccount();
  const nowMs = useNow().getTime();
  const client = useClientLookup()(values.clientId);
  const allOccurrences = listOccurrences(values, originals, timeZone);
  const range = { start: allOccurrences[0]!.start, end: allOccurrences.at(-1)!.end };
  const { data } = useCalendarItems(range, values.userId || undefined);
  const items = (values.userId && data) || [];

  const isAssignment = values.entity === 'assignment';
  const isRefused = (occurrence: Occurrence) =>
    isAssignment && getEpochMs(occurrence.end) > nowMs && isAbsentDuring(items, occurrence);
  const occurrences = allOccurrences.filter((occurrence) => !isRefused(occurrence));
  const last = occurrences.at(-1);
  const refusePlan = (title: string) => ({
    occurrences: [],
    notes: [{ tone: 'danger', title } as BannerProps],
  });
  if (!last || (originals.length > 0 && isRefused(allOccurrences[0]!))) {
    return refusePlan(t('errors.absence_conflict'));
  }
  if (isAssignment && client?.closedOn && getDay(last.start, timeZone) > client.closedOn) {
    return refusePlan(t('errors.client_closed'));
  }

  const notes: BannerProps[] = [];
  const skippedCount = allOccurrences.length - occurrences.length;
  if (skippedCount > 0) notes.push({ title: t('calendar.absentHint', { count: skippedCount }) });

  const originalIds = originals.map(({ record }) => record.id);
  const [clash] = occurrences.flatMap((occurrence) => findClash(items, occurrence, originalIds) ?? []);
  if (clash && values.kind !== 'shift') {
    const time = formatDateTimeRange(clash.start, clash.end);
    notes.push({ title: t('calendar.clashHint', { title: clash.title }), message: time });
  }
  const accessEnd = isAssignment && !isCoordinator ? client?.accessExpiresAt : undefined;
  if (accessEnd && getEpochMs(last.end) > getEpochMs(accessEnd)) {
    notes.push({ title: t('calendar.accessEndsHint', { date: formatDateTime(accessEnd) }) });
  }
  return { occurrences, notes };
}

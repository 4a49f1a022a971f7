import { useFormat } from '@/i18n/use-format';
import { getDay } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import type { VisitTimes } from './rules/visit-times';

/** A visit's times with the full date, as a signature or a final entry states them. */
export function useVisitPeriod({ occurredAt, endedAt }: VisitTimes): string {
  const { formatDay, formatTime, formatTimeRange } = useFormat();
  const { timeZone } = useAccount();
  const formatDate = (timestamp: string) => formatDay(getDay(timestamp, timeZone), 'long');
  if (endedAt && formatDate(endedAt) !== formatDate(occurredAt)) {
    return `${formatDate(occurredAt)}, ${formatTime(occurredAt)} – ${formatDate(endedAt)}, ${formatTime(endedAt)}`;
  }
  return `${formatDate(occurredAt)}, ${formatTimeRange(occurredAt, endedAt)}`;
}

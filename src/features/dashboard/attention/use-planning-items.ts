import { useTranslation } from 'react-i18next';

import type { Absence, AlertKind, Assignment } from '@/api/schema';
import { useNow } from '@/device/device-context';
import { useAbsentToday, usePendingApprovals } from '@/features/absences/queries';
import { getAssignmentKindLabel } from '@/features/calendar/assignment-kind';
import { useClientLookup } from '@/features/clients/queries';
import { useOpenRecord } from '@/features/notifications/open-record';
import { usePool } from '@/features/pool/queries';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { useUnreadAlerts } from '../queries';
import type { AttentionItem, ItemsByKind } from './kinds';

/** What is open in assignments, absences and bookings. Only coordinators get the team's. */
export function usePlanningItems(): ItemsByKind {
  const { t } = useTranslation();
  const { isCoordinator } = useAccount();
  const { today, formatDateTime, formatDayRange } = useFormat();
  const now = useNow();
  const getClient = useClientLookup();
  const getUserName = useUserName();
  const openRecord = useOpenRecord();
  const pool = usePool();
  const approvals = usePendingApprovals().data;
  const absentToday = useAbsentToday().data;
  const alerts = useUnreadAlerts().data ?? [];
  const listAlerts = (kind: AlertKind) => alerts.filter((alert) => alert.kind === kind);
  const hasNotEnded = ({ end }: { end: string }) => new Date(end) > now;

  const buildAssignmentItem = ({ id, clientId, kind, town, start }: Assignment): AttentionItem => ({
    id,
    title: getClient(clientId)?.name ?? joinParts(getAssignmentKindLabel(t, kind), town),
    detail: formatDateTime(start),
    open: () => openRecord({ entity: 'assignment', recordId: id }),
  });
  const buildAbsenceItem = ({ id, userId, startDate, endDate }: Absence): AttentionItem => ({
    id,
    title: getUserName(userId),
    detail: formatDayRange(startDate, endDate),
    open: () => openRecord({ entity: 'absence', recordId: id }),
  });
  const buildDecisionItem = (absence: Absence): AttentionItem => ({
    ...buildAbsenceItem(absence),
    title: `${formatDayRange(absence.startDate, absence.endDate)}: ${t(`absences.statuses.${absence.status}`)}`,
    detail: t(`absences.kinds.${absence.kind}`),
  });

  const ownItems: ItemsByKind = {
    coverRequests: pool.coverRequests?.map(buildAssignmentItem),
    absenceDecisions: listAlerts('absence_decided').flatMap(({ absence }) =>
      absence ? buildDecisionItem(absence) : [],
    ),
    cancelledBookings: listAlerts('booking_cancelled').flatMap(({ booking, ...alert }) =>
      booking && hasNotEnded(booking)
        ? {
            id: alert.id,
            title: formatDateTime(booking.start),
            detail: booking.purpose ?? '',
            open: () => openRecord(alert),
          }
        : [],
    ),
    newAssignments: listAlerts('assignment_assigned').flatMap(({ assignment }) =>
      assignment?.status === 'scheduled' && hasNotEnded(assignment) ? buildAssignmentItem(assignment) : [],
    ),
  };
  if (!isCoordinator) return ownItems;
  return {
    ...ownItems,
    poolStartingSoon: pool.itemsStartingSoon?.map(buildAssignmentItem),
    sickReports: listAlerts('absence_requested').flatMap(({ absence }) =>
      absence?.kind === 'sick' && absence.endDate >= today ? buildAbsenceItem(absence) : [],
    ),
    approvals: approvals?.map(buildAbsenceItem),
    absentToday: absentToday?.map(buildAbsenceItem),
  };
}

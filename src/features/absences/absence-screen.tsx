import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Absence } from '@/api/schema';
import { Banner, NeedsConnectionBanner } from '@/components/banner';
import { ListGroup } from '@/components/card';
import { DetailRow } from '@/components/list-item';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { markAlertsRead } from '@/features/notifications/open-record';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useRecord } from '@/session/queries';
import { useAccount, useIsOnline, useSession } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { AbsenceActionList } from './absence-actions';
import { AssignmentList } from './affected-assignments';
import { BookingsOffer } from './bookings-offer';
import { DecisionButtons } from './decision-buttons';
import { useAffectedAssignments, useIsApproverOf } from './queries';
import { getAbsenceActions, isActive } from './rules';
import { SummaryCard } from './summary-card';

export function AbsenceScreen({ route }: RouteProps<'Absence'>) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { today } = useFormat();
  const isOnline = useIsOnline();
  const isApproverOf = useIsApproverOf();
  const getUserName = useUserName();
  const query = useRecord('absence', route.params.id);
  const absence = query.data;
  const session = useSession();
  // A decision that arrives while the screen is open has been seen too.
  useEffect(() => void markAlertsRead(session, route.params.id), [session, route.params.id, absence?.status]);
  if (!absence) {
    return (
      <Screen title={t('absences.detail.title')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const isOwner = absence.userId === user.id;
  const actions = getAbsenceActions(absence, { isOwner, isApprover: isApproverOf(absence.userId), today });
  const canDecide = actions.canDecide && !absence.isPending;
  const details = [
    { label: t('absences.editor.note'), value: absence.note },
    { label: t('absences.detail.cover'), value: getUserName(absence.coverRecipientId) },
    { label: t('absences.editor.handoverNote'), value: absence.handoverNote },
  ].filter(({ value }) => value);
  return (
    <Screen
      title={isOwner ? t('absences.detail.title') : getUserName(absence.userId)}
      isRefreshable
      footer={canDecide ? <DecisionButtons request={absence} /> : undefined}
    >
      {canDecide && !isOnline && <NeedsConnectionBanner message={t('absences.approvals.needsConnection')} />}
      <SummaryCard absence={absence} canDecide={canDecide} />
      <DecisionBanner absence={absence} />
      <BookingsOffer absence={absence} />
      {details.length > 0 && (
        <ListGroup>
          {details.map((detail) => (
            <DetailRow key={detail.label} {...detail} />
          ))}
        </ListGroup>
      )}
      {isActive(absence) && <OpenAssignments absence={absence} />}
      <AbsenceActionList absence={absence} actions={actions} />
    </Screen>
  );
}

function DecisionBanner({
  absence: { status, decidedBy, decidedAt, rejectionReason },
}: {
  absence: Absence;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const name = useUserName()(decidedBy);
  if (!decidedAt || status === 'cancelled') return null;
  const isRejected = status === 'rejected';
  return (
    <Banner
      tone={isRejected ? 'danger' : 'primary'}
      icon={isRejected ? 'close-circle' : 'checkmark-circle'}
      title={joinParts(
        t(isRejected ? 'absences.detail.rejectedBy' : 'absences.detail.approvedBy', { name }),
        formatDateTime(decidedAt),
      )}
      message={rejectionReason}
    />
  );
}

/** The assignments that a request would move, or that an approved absence left in the pool. */
function OpenAssignments({ absence }: { absence: Absence }) {
  const { t } = useTranslation();
  const isApproved = absence.status === 'approved';
  const assignments = useAffectedAssignments(absence, isApproved ? 'pooled' : 'scheduled');
  return (
    <>
      {isApproved && assignments.length > 0 && (
        <Banner
          icon="swap-horizontal"
          title={t('absences.assignments.waiting', { count: assignments.length })}
        />
      )}
      <AssignmentList assignments={assignments} />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import type { Cached } from '@/database/read-records';
import { useNow } from '@/device/device-context';
import { useClientLookup } from '@/features/clients/queries';
import { BookVehicleAction } from '@/features/fleet/book-vehicle-action';
import { CancelBookingsOffer } from '@/features/fleet/cancel-bookings-offer';
import { CoverActions, CoverDetails } from '@/features/pool/cover-details';
import { getPlace } from '@/features/pool/pool-card';
import { FitNotice, TakeOverButtons } from '@/features/pool/take-over';
import { joinParts } from '@/i18n/format';
import { getEpochMs } from '@/lib/dates';
import { useRecord } from '@/session/queries';
import { useAccount } from '@/session/session-context';

import { getAssignmentKindLabel } from './assignment-kind';
import { CancelEntryButton } from './cancel-entry-button';
import type { Entry } from './entry';
import { ClientSection, EditEntryButton, EntryHero, VisitButtons } from './entry-details';

export function AssignmentScreen({ route }: RouteProps<'Assignment'>) {
  const { t } = useTranslation();
  const query = useRecord('assignment', route.params.id);
  if (query.data) return <AssignmentDetails assignment={query.data} />;
  return (
    <Screen title={t('calendar.kinds.assignment')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function AssignmentDetails({ assignment }: { assignment: Cached<'assignment'> }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { id, start, end, status, ownerId, clientId, handoverNote } = assignment;
  const client = useClientLookup()(clientId);
  const hasEnded = getEpochMs(end) <= useNow().getTime();
  const entry: Entry = { entity: 'assignment', record: assignment };
  const kindLabel = getAssignmentKindLabel(t, assignment.kind);
  const isOwn = ownerId === user.id && status !== 'cancelled';
  const isInPool = status === 'pooled' && !hasEnded;

  return (
    <Screen
      title={t('calendar.kinds.assignment')}
      actions={<EditEntryButton entry={entry} />}
      footer={
        isInPool ? (
          <TakeOverButtons assignment={assignment} />
        ) : (
          isOwn && client && <VisitButtons clientId={client.id} assignmentId={id} />
        )
      }
    >
      <EntryHero
        entry={entry}
        overline={kindLabel}
        title={client?.name ?? (getPlace(assignment) || t('calendar.kinds.assignment'))}
        status={t(`calendar.statuses.${status === 'pooled' && hasEnded ? 'uncovered' : status}`)}
      />
      {isInPool && <FitNotice assignment={assignment} />}
      {isInPool && !client && (
        <Banner tone="neutral" icon="lock-closed-outline" title={t('pool.clientHidden')} />
      )}
      {client && !!handoverNote && (
        <Banner
          tone="info"
          icon="chatbox-ellipses-outline"
          title={t('calendar.handoverNote')}
          message={handoverNote}
        />
      )}
      {client && <ClientSection client={client} />}
      <CoverDetails assignment={assignment} client={client} />
      {isOwn && status === 'scheduled' && (
        <BookVehicleAction
          start={start}
          end={end}
          purpose={joinParts(kindLabel, client?.name)}
          assignmentId={id}
        />
      )}
      {(status === 'pooled' || status === 'cancelled') && <CancelBookingsOffer assignmentId={id} />}
      {!hasEnded && <CoverActions assignment={assignment} />}
      <CancelEntryButton entry={entry} />
    </Screen>
  );
}

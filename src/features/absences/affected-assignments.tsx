import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Absence, Assignment } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/card';
import { ListItem } from '@/components/list-item';
import { getAssignmentKindLabel } from '@/features/calendar/assignment-kind';
import { useClientLookup } from '@/features/clients/queries';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useUserName } from '@/session/users';

import { useAffectedAssignments } from './queries';

const COLLAPSED_ROW_COUNT = 3;

/** Says how many assignments an approval moves, and where to. It renders nothing if there are none. */
export function AssignmentsBanner({ absence }: { absence: Absence }) {
  return (
    <AssignmentCountBanner absence={absence} count={useAffectedAssignments(absence, 'scheduled').length} />
  );
}

export function AssignmentCountBanner({ absence, count }: { absence: Absence; count: number }) {
  const { t } = useTranslation();
  const name = useUserName()(absence.coverRecipientId);
  if (count === 0) return null;
  const title = name
    ? t('absences.assignments.willBeOffered', { count, name })
    : t('absences.assignments.willMove', { count });
  return <Banner tone="info" icon="swap-horizontal" title={title} />;
}

export function AssignmentList({ assignments }: { assignments: Assignment[] }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDateTimeRange } = useFormat();
  const getClient = useClientLookup();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAssignments = isExpanded ? assignments : assignments.slice(0, COLLAPSED_ROW_COUNT);
  if (assignments.length === 0) return null;
  return (
    <ListGroup>
      {visibleAssignments.map(({ id, clientId, kind, start, end }) => (
        <ListItem
          key={id}
          title={joinParts(getClient(clientId)?.name, getAssignmentKindLabel(t, kind))}
          subtitle={formatDateTimeRange(start, end)}
          onPress={() => navigate('Assignment', { id })}
        />
      ))}
      {visibleAssignments.length < assignments.length && (
        <Button
          variant="ghost"
          size="small"
          label={t('absences.assignments.showAll', { count: assignments.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

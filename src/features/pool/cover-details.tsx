import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Assignment, Client } from '@/api/schema';
import { ListGroup } from '@/components/card';
import { IconTile } from '@/components/icon';
import { DetailRow, ListItem } from '@/components/list-item';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

/** Who has the assignment and how it got there, as far as the server tells the user. */
export function CoverDetails({ assignment, client }: { assignment: Assignment; client: Client | undefined }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { user } = useAccount();
  const getUserName = useUserName();
  const { status, ownerId, releasedBy, coverRecipientId, poolReason, poolCause } = assignment;
  const getColleagueName = (id: string | undefined) => (id === user.id ? undefined : getUserName(id));
  const causeText = poolCause && poolCause !== 'released' ? t(`pool.causes.${poolCause}`) : undefined;
  const accessEnd = ownerId === user.id ? client?.accessExpiresAt : undefined;
  const rows = [
    { label: t('calendar.staffMember'), value: getColleagueName(ownerId) },
    {
      label: t(status === 'pooled' ? 'pool.releasedBy' : 'pool.coverFor'),
      value: getColleagueName(releasedBy),
    },
    {
      label: t('pool.asked'),
      value: coverRecipientId === user.id ? t('pool.onlyYou') : getUserName(coverRecipientId),
    },
    { label: t('pool.reason'), value: poolReason ?? causeText },
    { label: t('pool.accessUntil'), value: accessEnd && formatDateTime(accessEnd) },
  ].filter(({ value }) => value);
  if (rows.length === 0) return null;
  return (
    <ListGroup>
      {rows.map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
    </ListGroup>
  );
}

/** Release and Assign, for an assignment that has not ended. */
export function CoverActions({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user, isCoordinator } = useAccount();
  const { id, status, ownerId, releasedBy, clientId } = assignment;
  const canRelease = status === 'scheduled' && (ownerId === user.id || isCoordinator);
  const canChangeRelease = status === 'pooled' && releasedBy === user.id && !!clientId;
  const canAssign = isCoordinator && (status === 'scheduled' || status === 'pooled');
  if (!canRelease && !canChangeRelease && !canAssign) return null;
  return (
    <ListGroup>
      {(canRelease || canChangeRelease) && (
        <ListItem
          title={t(canRelease ? 'pool.release' : 'pool.changeRelease')}
          subtitle={t('pool.releaseHint')}
          leading={<IconTile icon="swap-horizontal" tone="warning" />}
          onPress={() => navigate('ReleaseAssignment', { id })}
        />
      )}
      {canAssign && (
        <ListItem
          title={t(status === 'pooled' ? 'pool.assign' : 'pool.reassign')}
          leading={<IconTile icon="person-add-outline" />}
          onPress={() => navigate('AssignAssignment', { id })}
        />
      )}
    </ListGroup>
  );
}

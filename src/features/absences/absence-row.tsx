import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Pill } from '@/components/pill';
import type { Cached } from '@/database/read-records';
import { joinParts } from '@/i18n/format';
import { useUserName } from '@/session/users';

import { countWorkingDays } from './balance';
import { kindStyles, statusTones } from './styles';
import { useWorkCalendar } from './queries';
import { useAbsenceTexts } from './use-absence-texts';

export function AbsenceStatusPill({ absence }: { absence: Cached<'absence'> }) {
  const { t } = useTranslation();
  if (absence.isPending)
    return <Pill tone="warning" icon="cloud-upload-outline" label={t('absences.notSent')} />;
  return <Pill tone={statusTones[absence.status]} label={t(`absences.statuses.${absence.status}`)} />;
}

/** `showsUser` is for a list of several users. */
export function AbsenceRow({ absence, showsUser }: { absence: Cached<'absence'>; showsUser?: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDates, formatDayCount } = useAbsenceTexts();
  const calendar = useWorkCalendar(absence.userId);
  const userName = useUserName()(absence.userId);
  const kindLabel = t(`absences.kinds.${absence.kind}`);
  const dayCountText = calendar && !absence.halfDay && formatDayCount(countWorkingDays(absence, calendar));
  return (
    <ListItem
      title={showsUser ? userName : kindLabel}
      subtitle={
        showsUser ? joinParts(kindLabel, formatDates(absence)) : joinParts(formatDates(absence), dayCountText)
      }
      leading={showsUser ? <Avatar name={userName} /> : <IconTile {...kindStyles[absence.kind]} />}
      trailing={<AbsenceStatusPill absence={absence} />}
      onPress={() => navigate('Absence', { id: absence.id })}
    />
  );
}

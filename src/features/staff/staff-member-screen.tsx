import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LinkButton } from '@/components/button';
import { Card, ListGroup } from '@/components/card';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { AbsenceRow } from '@/features/absences/absence-row';
import { useUserAbsences } from '@/features/absences/queries';
import { isActive } from '@/features/absences/rules';
import { SickReportSheet } from '@/features/absences/sick-report-sheet';
import { AgendaRow } from '@/features/calendar/agenda-row';
import { useAgenda } from '@/features/calendar/queries';
import { useOpenDirectThread } from '@/features/messages/direct-thread';
import { useFormat } from '@/i18n/use-format';
import { getDayRange } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { OutdatedTimesBanner } from './outdated-times-banner';
import { ProfileCard } from './profile-card';
import { useStaff } from './queries';

export function StaffMemberScreen({ route }: RouteProps<'StaffMember'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user, timeZone } = useAccount();
  const { today } = useFormat();
  const openDirectThread = useOpenDirectThread();
  const { entries, query, isOutdated, timesFetchedAt } = useStaff();
  const agenda = useAgenda(getDayRange(today, today, timeZone), id).data;
  const absences = useUserAbsences(id).data?.filter(
    (absence) => isActive(absence) && absence.endDate >= today,
  );
  const [isReportingSick, setIsReportingSick] = useState(false);
  const entry = entries?.find((candidate) => candidate.id === id);
  if (!entry) {
    return (
      <Screen title={t('navigation.staff')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('navigation.staff')}
      isRefreshable
      footer={
        <>
          <Button
            label={t('absences.reportSick')}
            icon="medkit-outline"
            variant="secondary"
            className="flex-auto"
            onPress={() => setIsReportingSick(true)}
          />
          {id !== user.id && (
            <Button
              label={t('staff.message')}
              icon="chatbubble-outline"
              className="flex-auto"
              onPress={() => openDirectThread(id)}
            />
          )}
        </>
      }
    >
      {isOutdated && <OutdatedTimesBanner fetchedAt={timesFetchedAt} />}
      <ProfileCard entry={entry} />
      <SectionHeader
        title={t('staff.todaysPlan')}
        trailing={
          <LinkButton
            label={t('navigation.calendar')}
            onPress={() => navigate('StaffCalendar', { userId: id })}
          />
        }
      />
      <RowGroup
        emptyText={t('staff.nothingPlanned')}
        rows={agenda?.map((item) => (
          <AgendaRow key={item.id} item={item} />
        ))}
      />
      <SectionHeader title={t('staff.upcomingAbsences')} />
      <RowGroup
        emptyText={t('staff.noUpcomingAbsences')}
        rows={absences?.map((absence) => (
          <AbsenceRow key={absence.id} absence={absence} />
        ))}
      />
      {isReportingSick && <SickReportSheet userId={id} onClose={() => setIsReportingSick(false)} />}
    </Screen>
  );
}

function RowGroup({ rows, emptyText }: { rows: ReactElement[] | undefined; emptyText: string }) {
  if (!rows) return null;
  if (rows.length > 0) return <ListGroup>{rows}</ListGroup>;
  return (
    <Card>
      <Text color="foreground-muted">{emptyText}</Text>
    </Card>
  );
}

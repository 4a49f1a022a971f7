import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { NeedsConnectionBanner } from '@/components/banner';
import { ButtonRow, IconButton } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { ListItem } from '@/components/list-item';
import { Pill } from '@/components/pill';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { joinParts } from '@/i18n/format';
import { useIsOnline } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { AbsenceRow } from './absence-row';
import { countWorkingDays } from './balance';
import { DecisionButtons } from './decision-buttons';
import {
  useAssessedRequests,
  useDecidedAbsences,
  usePendingApprovals,
  useWorkCalendar,
  type AssessedRequest,
} from './queries';
import { RequestImpact } from './request-impact';
import { useAbsenceTexts } from './use-absence-texts';

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [tab, setTab] = useState<'open' | 'decided'>('open');
  const count = usePendingApprovals().data?.length ?? 0;
  return (
    <Screen
      title={t('navigation.approvals')}
      layout="fill"
      actions={
        <IconButton
          icon="calendar-outline"
          label={t('absences.team.title')}
          onPress={() => navigate('TeamAbsences')}
        />
      }
      toolbar={
        <SegmentedControl<typeof tab>
          options={[
            { value: 'open', label: t('absences.approvals.open', { count }) },
            { value: 'decided', label: t('absences.approvals.decided') },
          ]}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'open' ? <OpenRequests /> : <DecidedRequests />}
    </Screen>
  );
}

function OpenRequests() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useAssessedRequests(usePendingApprovals().data);
  const requests = query.data ?? [];
  return (
    <CardList
      layout="separate"
      sections={[{ key: 'open', items: requests }]}
      header={
        !isOnline &&
        requests.length > 0 && <NeedsConnectionBanner message={t('absences.approvals.needsConnection')} />
      }
      renderItem={(request) => <RequestCard request={request} />}
      empty={
        <QueryFallback query={query}>
          <EmptyState
            icon="checkmark-done-outline"
            title={t('absences.approvals.emptyTitle')}
            message={t('absences.approvals.emptyMessage')}
          />
        </QueryFallback>
      }
    />
  );
}

function DecidedRequests() {
  const { t } = useTranslation();
  const query = useDecidedAbsences();
  return (
    <CardList
      sections={[{ key: 'decided', items: query.data ?? [] }]}
      renderItem={(absence) => <AbsenceRow absence={absence} showsUser />}
      empty={
        <QueryFallback query={query}>
          <EmptyState
            icon="time-outline"
            title={t('absences.approvals.noDecisionsTitle')}
            message={t('absences.approvals.noDecisionsMessage')}
          />
        </QueryFallback>
      }
    />
  );
}

function RequestCard({ request }: { request: AssessedRequest }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDates, formatDayCount } = useAbsenceTexts();
  const name = useUserName()(request.userId);
  const calendar = useWorkCalendar(request.userId);
  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      <ListItem
        title={name}
        subtitle={joinParts(t(`absences.kinds.${request.kind}`), formatDates(request))}
        leading={<Avatar name={name} />}
        trailing={
          calendar && <Pill tone="warning" label={formatDayCount(countWorkingDays(request, calendar))} />
        }
        onPress={() => navigate('Absence', { id: request.id })}
      />
      <View className="gap-2.5 px-4 pb-4">
        {!!request.note && <Text numberOfLines={4}>{request.note}</Text>}
        <RequestImpact request={request} />
        <ButtonRow>
          <DecisionButtons key={request.id} request={request} />
        </ButtonRow>
      </View>
    </View>
  );
}

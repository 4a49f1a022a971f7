import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimeEntry } from '@/api/schema';
import { IconButton } from '@/components/button';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useClients } from '@/features/clients/queries';
import { useUnreadMessageCount } from '@/features/messages/queries';
import { useUnreadNoticeCount } from '@/features/notices/queries';
import { ClockWarning, ConflictBanner } from '@/features/sync/conflict-banner';
import { SyncPill } from '@/features/sync/sync-pill';
import { useRunningTimer, useWeekSummary } from '@/features/time/queries';
import { TimerCard } from '@/features/time/timer-card';
import { useOpenTimeScreen } from '@/features/time/use-timer-actions';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/session-context';

import { AttentionSection } from './attention/attention-section';
import { ConcernsCard } from './attention/concerns-card';
import { useCaseworkItems } from './attention/use-casework-items';
import { usePlanningItems } from './attention/use-planning-items';
import { IdleCard } from './idle-card';
import { NextAppointmentCard, NextAppointmentRow } from './next-appointment';
import { ProgressCard } from './progress-card';
import { useIsNewUser, useSchedule } from './queries';
import { QuickActions } from './quick-actions';
import type { Schedule } from './schedule';
import { TasksSection } from './tasks-section';
import { TeamSection } from './team-section';
import { TodaySection } from './today-section';

export function DashboardScreen() {
  const { isCoordinator } = useAccount();
  const schedule = useSchedule();
  const timer = useRunningTimer();
  // The hero card needs all four. Showing it earlier would change its buttons under the user's thumb.
  const loadingQuery = [schedule, timer, useClients(), useIsNewUser()].find(({ data }) => data === undefined);
  return (
    <Screen titleContent={<Greeting />} actions={<InboxButtons />} isRefreshable>
      {isCoordinator && <ConcernsCard />}
      <ConflictBanner />
      <ClockWarning />
      <QueryFallback query={loadingQuery ?? schedule}>
        {schedule.data && <DashboardContent schedule={schedule.data} timer={timer.data ?? null} />}
      </QueryFallback>
    </Screen>
  );
}

function DashboardContent({ schedule, timer }: { schedule: Schedule; timer: TimeEntry | null }) {
  const { isCoordinator } = useAccount();
  const { nextItem, laterToday, unbookedItems } = schedule;
  const itemsByKind = { ...useCaseworkItems(unbookedItems), ...usePlanningItems() };
  return (
    <>
      {timer && <TimerCard timer={timer} />}
      {timer && nextItem && <NextAppointmentRow item={nextItem} />}
      {!timer && (nextItem ? <NextAppointmentCard item={nextItem} /> : <IdleCard />)}
      <AttentionSection itemsByKind={itemsByKind} />
      <QuickActions />
      <WeekProgressCard />
      {isCoordinator && <TeamSection absentItems={itemsByKind.absentToday ?? []} />}
      <TodaySection items={laterToday} />
      <TasksSection />
    </>
  );
}

function Greeting() {
  const { t } = useTranslation();
  const { today, formatDay } = useFormat();
  const [firstName] = useAccount().user.displayName.trim().split(/\s+/);
  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="caption" color="foreground-muted">
          {formatDay(today, 'weekdayShort')}
        </Text>
        <SyncPill />
      </View>
      <Text role="heading" variant="title" numberOfLines={2}>
        {t('dashboard.greeting', { name: firstName })}
      </Text>
    </View>
  );
}

function InboxButtons() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <IconButton
        icon="chatbubbles-outline"
        label={t('navigation.messages')}
        badgeCount={useUnreadMessageCount()}
        onPress={() => navigate('Messages')}
      />
      <IconButton
        icon="megaphone-outline"
        label={t('navigation.notices')}
        badgeCount={useUnreadNoticeCount()}
        onPress={() => navigate('Notices')}
      />
    </>
  );
}

function WeekProgressCard() {
  const { t } = useTranslation();
  const { employment } = useAccount().user;
  const week = useWeekSummary(useFormat().today).data;
  return (
    <ProgressCard
      title={t('dashboard.thisWeek')}
      minutes={week?.workedMinutes ?? 0}
      targetMinutes={employment?.weeklyMinutes ?? 0}
      onPress={useOpenTimeScreen()}
    />
  );
}

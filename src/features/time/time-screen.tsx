import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { ClockWarning } from '@/features/sync/conflict-banner';
import { useFormat } from '@/i18n/use-format';
import { getWeekStart, type Day } from '@/lib/dates';

import { DayHeader } from './day-header';
import { useRunningTimer, useWeekSummary } from './queries';
import { StartTimerSheet } from './start-timer-sheet';
import { TimeEntryRow } from './time-entry-row';
import { TimerCard } from './timer-card';
import { WeekCard } from './week-card';

export function TimeScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { today } = useFormat();
  const timer = useRunningTimer().data;
  const [isStarting, setIsStarting] = useState(false);
  // Undefined follows today, also into the next week.
  const [otherWeekStart, setOtherWeekStart] = useState<Day>();
  const query = useWeekSummary(otherWeekStart ?? today);
  const week = query.data;

  const sections = useMemo(
    () =>
      [...(week?.days ?? [])].reverse().map((summary) => ({
        key: summary.day,
        header: <DayHeader summary={summary} />,
        items: [...summary.entries].reverse(),
      })),
    [week],
  );

  function selectDay(day: Day) {
    setOtherWeekStart(getWeekStart(day) === getWeekStart(today) ? undefined : getWeekStart(day));
  }

  const actions = (
    <>
      {otherWeekStart && (
        <IconButton icon="today-outline" label={t('time.week.current')} onPress={() => selectDay(today)} />
      )}
      <IconButton
        icon="receipt-outline"
        label={t('navigation.statements')}
        onPress={() => navigate('Statement')}
      />
      <IconButton
        icon="add"
        label={t('time.form.titles.add')}
        onPress={() => navigate('TimeEntryEditor', { day: otherWeekStart })}
      />
    </>
  );
  const header = (
    <>
      <ClockWarning />
      {timer && <TimerCard timer={timer} />}
      {timer === null && (
        <Button label={t('time.timer.start')} icon="play" onPress={() => setIsStarting(true)} />
      )}
      {week && <WeekCard week={week} onSelectDay={selectDay} />}
    </>
  );
  return (
    <Screen title={t('navigation.time')} actions={actions} layout="fill">
      <CardList
        sections={sections}
        renderItem={(entry) => <TimeEntryRow entry={entry} />}
        header={header}
        empty={
          <QueryFallback query={query}>
            <EmptyState
              isCompact
              icon="timer-outline"
              title={t('time.week.emptyTitle')}
              message={t('time.week.emptyMessage')}
            />
          </QueryFallback>
        }
      />
      {isStarting && <StartTimerSheet onClose={() => setIsStarting(false)} />}
    </Screen>
  );
}

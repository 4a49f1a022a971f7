import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NeedsConnectionBanner } from '@/components/banner';
import { QueryFallback } from '@/components/query-state';
import { useHolidays } from '@/features/absences/holidays';
import { getDayRange, listWeekDays, type ClockTime, type Day } from '@/lib/dates';
import { useAccount, useSyncStatus } from '@/session/session-context';

import { AgendaList } from './agenda-list';
import { CalendarStateContext, type CalendarState } from './calendar-context';
import { useCalendarItems, useOlderTeamPlanning, useTeamSlots } from './calendar-queries';
import { MonthGrid } from './month-grid';
import { PeriodSwiper } from './period-swiper';
import { getLoadedDays, shiftPeriod, type CalendarView } from './periods';
import { TimeGrid } from './time-grid';
import { groupItemsByDay } from './timeline-layout';
import { WeekStrip } from './week-strip';

interface CalendarBodyProps {
  view: CalendarView;
  day: Day;
  /** Undefined shows the whole team. */
  userId: string | undefined;
  onChangeDay(day: Day): void;
  onOpenDay(day: Day): void;
  onAddEntry(day: Day, startTime?: ClockTime): void;
}

/** A grid has no room for a whole team's items, so the team's day and week are lists. */
export function CalendarBody({ view, day, userId, onChangeDay, onOpenDay, onAddEntry }: CalendarBodyProps) {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const isFirstSync = useSyncStatus((status) => status.firstSyncProgress !== null);
  const { firstDay, lastDay } = getLoadedDays(view, day);
  const isTeam = userId === undefined;
  const loadedRange = getDayRange(firstDay, lastDay, timeZone);
  const listsOneTeamDay = isTeam && view !== 'week';
  const query = useCalendarItems(listsOneTeamDay ? getDayRange(day, day, timeZone) : loadedRange, userId);
  const teamSlots = useTeamSlots(loadedRange, listsOneTeamDay).data;
  const isPlanningMissing = useOlderTeamPlanning(firstDay, lastDay, userId);
  const itemsByDay = useMemo(() => groupItemsByDay(query.data ?? [], timeZone), [query.data, timeZone]);
  const teamSlotsByDay = useMemo(() => groupItemsByDay(teamSlots ?? [], timeZone), [teamSlots, timeZone]);
  const state: CalendarState = {
    selectedDay: day,
    itemsByDay,
    slotsByDay: listsOneTeamDay ? teamSlotsByDay : itemsByDay,
    isLoading: query.isPending || query.isPlaceholderData,
    holidayNamesByDay: useHolidays(),
    isTeam,
    selectDay: view === 'week' ? onOpenDay : onChangeDay,
    addEntry: onAddEntry,
  };
  const days = view === 'week' ? listWeekDays(day) : [day];
  const changePeriod = (direction: 1 | -1) => onChangeDay(shiftPeriod(view, day, direction));

  if (query.error || isFirstSync) {
    return (
      <View className="px-4">
        <QueryFallback query={query} />
      </View>
    );
  }
  return (
    <CalendarStateContext value={state}>
      {isPlanningMissing && (
        <View className="px-4 pb-3">
          <NeedsConnectionBanner message={t('calendar.olderTeamEntries')} />
        </View>
      )}
      {view === 'month' ? (
        <AgendaList
          days={days}
          header={
            <PeriodSwiper onSwipe={changePeriod}>
              <MonthGrid />
            </PeriodSwiper>
          }
        />
      ) : (
        <>
          <WeekStrip headsColumns={view === 'week' && !state.isTeam} onSwipe={onChangeDay} />
          <PeriodSwiper onSwipe={changePeriod} style={{ flex: 1 }}>
            {state.isTeam ? <AgendaList days={days} /> : <TimeGrid key={view} days={days} />}
          </PeriodSwiper>
        </>
      )}
    </CalendarStateContext>
  );
}

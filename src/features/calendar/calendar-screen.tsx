import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/button';
import { DateTimePicker } from '@/components/date-time-field';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import type { ClockTime, Day } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { CalendarBody } from './calendar-body';
import { CALENDAR_VIEWS, shiftPeriod, type CalendarView } from './periods';
import { StaffFilter } from './staff-filter';

export function CalendarScreen() {
  return <Calendar initialUserId={useAccount().user.id} initialView="day" />;
}

export function StaffCalendarScreen({ route }: RouteProps<'StaffCalendar'>) {
  return <Calendar initialUserId={route.params.userId} initialView="week" />;
}

function Calendar({ initialUserId, initialView }: { initialUserId: string; initialView: CalendarView }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { today } = useFormat();
  const { user, isCoordinator } = useAccount();
  const [view, setView] = useState(initialView);
  // Without a chosen day the calendar follows today, also past midnight.
  const [chosenDay, setChosenDay] = useState<Day>();
  const [filteredUserId, setFilteredUserId] = useState<string | undefined>(initialUserId);
  const day = chosenDay ?? today;
  const userId = isCoordinator ? filteredUserId : user.id;

  const changeDay = (newDay: Day) => setChosenDay(newDay === today ? undefined : newDay);
  const addEntry = (startDay: Day, startTime?: ClockTime) =>
    navigate('AssignmentEditor', { startDay, startTime, userId });

  return (
    <Screen
      layout="fill"
      titleContent={<PeriodTitle view={view} day={day} onChangeDay={changeDay} />}
      actions={
        <>
          <IconButton icon="today-outline" label={t('calendar.showToday')} onPress={() => changeDay(today)} />
          <IconButton icon="add" label={t('calendar.addEntry')} onPress={() => addEntry(day)} />
        </>
      }
      toolbar={
        <>
          <View className="-mx-2 flex-row items-center">
            <IconButton
              icon="chevron-back"
              variant="ghost"
              label={t(`calendar.previous.${view}`)}
              onPress={() => changeDay(shiftPeriod(view, day, -1))}
            />
            <View className="flex-1">
              <SegmentedControl<CalendarView>
                options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
                value={view}
                onChange={setView}
              />
            </View>
            <IconButton
              icon="chevron-forward"
              variant="ghost"
              label={t(`calendar.next.${view}`)}
              onPress={() => changeDay(shiftPeriod(view, day, 1))}
            />
          </View>
          {isCoordinator && <StaffFilter userId={userId} onChange={setFilteredUserId} />}
        </>
      }
    >
      <CalendarBody
        view={view}
        day={day}
        userId={userId}
        onChangeDay={changeDay}
        onOpenDay={(newDay) => {
          changeDay(newDay);
          setView('day');
        }}
        onAddEntry={addEntry}
      />
    </Screen>
  );
}

function PeriodTitle({
  view,
  day,
  onChangeDay,
}: {
  view: CalendarView;
  day: Day;
  onChangeDay(day: Day): void;
}) {
  const { t } = useTranslation();
  const { today, formatDay } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const notes = [
    view === 'week' && t('calendar.weekNumber', { number: formatDay(day, 'isoWeek') }),
    day.slice(0, 4) !== today.slice(0, 4) && day.slice(0, 4),
  ];
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('calendar.chooseDate')}: ${formatDay(day, 'monthAndYear')}`}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-11 flex-row flex-wrap content-center items-baseline gap-x-2 active:opacity-60"
      >
        <Text variant="title">{formatDay(day, 'monthName')}</Text>
        <Text variant="caption" weight="bold" color="foreground-muted">
          {notes.filter(Boolean).join(' · ')}
        </Text>
      </Pressable>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          label={t('calendar.chooseDate')}
          value={day}
          onChange={onChangeDay}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

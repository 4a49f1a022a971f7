import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { joinClasses } from '@/components/class-names';
import { Text } from '@/components/text';
import { WeekdayNames } from '@/components/weekday-names';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import {
  addDays,
  getDayOfMonth,
  getFirstDayOfMonth,
  getLastDayOfMonth,
  getMonthOfDay,
  getWeekStart,
  listWeekDays,
  type Day,
  type Month,
} from '@/lib/dates';

import { isWorkingDay, type WorkCalendar } from './balance';
import { useHolidays } from './holidays';
import { MonthSwitcher } from './month-switcher';
import { includesDay, type AbsenceDates } from './rules';

interface RangeCalendarProps {
  selection: AbsenceDates | undefined;
  calendar: WorkCalendar;
  /** Returns the label of the absence that the user already has on a day. */
  getAbsenceLabel(day: Day): string | undefined;
  onPressDay(day: Day): void;
}

function listWeeks(month: Month): Day[][] {
  const weeks: Day[][] = [];
  for (
    let monday = getWeekStart(getFirstDayOfMonth(month));
    monday <= getLastDayOfMonth(month);
    monday = addDays(monday, 7)
  ) {
    weeks.push(listWeekDays(monday));
  }
  return weeks;
}

export function RangeCalendar(props: RangeCalendarProps) {
  const { today, formatDay } = useFormat();
  const holidays = useHolidays();
  const [month, setMonth] = useState(getMonthOfDay(props.selection?.startDate ?? today));
  const weeks = listWeeks(month);
  const monthHolidays = weeks.flat().filter((day) => holidays.has(day));
  return (
    <View className="rounded-card border border-border bg-surface px-1.5 pb-2 pt-1">
      <MonthSwitcher month={month} onChange={setMonth} />
      <WeekdayNames />
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((day) => (
            <DayCell
              key={day}
              {...props}
              day={day}
              holidayName={holidays.get(day)}
              isInMonth={day.startsWith(month)}
            />
          ))}
        </View>
      ))}
      {monthHolidays.map((day) => (
        <View key={day} className="flex-row items-center gap-2 px-3 py-0.5">
          <View className="h-1.5 w-1.5 rounded-full bg-danger" />
          <Text variant="small" color="foreground-muted" className="flex-1">
            {joinParts(formatDay(day), holidays.get(day))}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface DayCellProps extends RangeCalendarProps {
  day: Day;
  holidayName: string | undefined;
  isInMonth: boolean;
}

function DayCell({
  day,
  holidayName,
  isInMonth,
  selection,
  calendar,
  getAbsenceLabel,
  onPressDay,
}: DayCellProps) {
  const { today, formatDay } = useFormat();
  const absenceLabel = getAbsenceLabel(day);
  const isSelected = !!selection && includesDay(selection, day);
  const isStart = day === selection?.startDate;
  const isEnd = day === selection?.endDate;
  const isProminent = isInMonth && isWorkingDay(day, calendar);
  const restingColor = holidayName ? 'danger' : isProminent ? 'foreground' : 'foreground-muted';
  return (
    <Pressable
      role="button"
      aria-label={[formatDay(day, 'long'), holidayName, absenceLabel].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onPressDay(day)}
      className="h-11 flex-1 items-center justify-center active:opacity-60"
    >
      {isSelected && (
        <View
          className={joinClasses(
            'absolute inset-y-0.5 bg-primary-soft',
            isStart ? 'left-1/2' : 'left-0',
            isEnd ? 'right-1/2' : 'right-0',
          )}
        />
      )}
      <View
        className={joinClasses(
          'h-10 w-10 items-center justify-center rounded-full border',
          day === today ? 'border-primary' : 'border-transparent',
          isStart || isEnd ? 'bg-primary' : absenceLabel ? 'bg-warning-soft' : 'bg-transparent',
        )}
      >
        <Text
          isTabular
          maxFontSizeMultiplier={1.3}
          weight={isProminent ? 'bold' : 'medium'}
          color={isStart || isEnd ? 'on-primary' : restingColor}
        >
          {getDayOfMonth(day)}
        </Text>
        {!!holidayName && (
          <View
            className={joinClasses(
              'absolute bottom-1 h-1 w-1 rounded-full',
              isStart || isEnd ? 'bg-on-primary' : 'bg-danger',
            )}
          />
        )}
      </View>
    </Pressable>
  );
}

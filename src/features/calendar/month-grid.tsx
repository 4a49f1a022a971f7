import { Calendar, type DateData } from 'react-native-calendars';

import { Card } from '@/components/card';
import { WeekdayNames } from '@/components/weekday-names';
import { getFirstDayOfMonth, getMonthOfDay } from '@/lib/dates';

import { useCalendarState } from './calendar-context';
import { DayCell } from './day-cell';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function MonthDay({ date }: { date?: DateData }) {
  return date ? <DayCell day={date.dateString} variant="month" /> : null;
}

export function MonthGrid() {
  const firstDay = getFirstDayOfMonth(getMonthOfDay(useCalendarState().selectedDay));
  return (
    <Card className="px-1 pb-2 pt-3">
      {/* Changing the month of a mounted Calendar announces it in English, whatever the app's language. */}
      <Calendar
        key={firstDay}
        current={firstDay}
        firstDay={1}
        theme={THEME}
        customHeader={WeekdayNames}
        dayComponent={MonthDay}
      />
    </Card>
  );
}

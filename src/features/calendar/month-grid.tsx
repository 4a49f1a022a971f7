import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';

import { useCalendarState } from './calendar-context';
import { DayCell } from './day-cell';
import { listWeekDays } from './periods';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function MonthDay({ date }: { date?: DateData }) {
  return date ? <DayCell day={date.dateString} variant="month" /> : null;
}

function WeekdayNames() {
  const { today, formatDay } = useFormat();
  return (
    <View aria-hidden className="flex-row pb-1">
      {listWeekDays(today).map((day) => (
        <Text
          key={day}
          variant="small"
          color="foreground-muted"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {formatDay(day, 'weekdayAbbreviation')}
        </Text>
      ))}
    </View>
  );
}

export function MonthGrid() {
  const firstDay = `${useCalendarState().selectedDay.slice(0, 7)}-01`;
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

import { useWindowDimensions, View } from 'react-native';
import { CalendarProvider, WeekCalendar, type DateData } from 'react-native-calendars';

import type { Day } from '@/lib/dates';

import { useCalendarState } from './calendar-context';
import { DayCell } from './day-cell';
import { GRID_INSETS } from './time-grid';

const STRIP_HEIGHT = 62;
const THEME = { calendarBackground: 'transparent' };

function StripDay({ date }: { date?: DateData }) {
  return date ? <DayCell day={date.dateString} variant="strip" /> : null;
}

function ColumnDay({ date }: { date?: DateData }) {
  return date ? <DayCell day={date.dateString} variant="week" /> : null;
}

interface WeekStripProps {
  /** Aligns the days with the columns of a TimeGrid below. */
  headsColumns: boolean;
  onSwipe(day: Day): void;
}

export function WeekStrip({ headsColumns, onSwipe }: WeekStripProps) {
  const { width } = useWindowDimensions();
  const { selectedDay } = useCalendarState();
  const insets = headsColumns ? GRID_INSETS : { paddingLeft: 10, paddingRight: 10 };
  // WeekCalendar measures once and holds only 50 weeks around its first day, so it restarts each half year.
  const halfYear = `${selectedDay.slice(0, 4)} ${selectedDay.slice(5) < '07'}`;
  return (
    <View style={{ height: STRIP_HEIGHT }}>
      <CalendarProvider
        key={`${width} ${halfYear} ${headsColumns}`}
        date={selectedDay}
        onDateChanged={onSwipe}
      >
        <WeekCalendar
          firstDay={1}
          hideDayNames
          allowShadow={false}
          calendarWidth={width}
          calendarHeight={STRIP_HEIGHT}
          theme={THEME}
          style={{ ...insets, marginTop: 0, marginBottom: 0 }}
          dayComponent={headsColumns ? ColumnDay : StripDay}
        />
      </CalendarProvider>
    </View>
  );
}

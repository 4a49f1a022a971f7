import { useWindowDimensions, View } from 'react-native';
import { CalendarProvider, WeekCalendar, type DateData } from 'react-native-calendars';

import { getDaysBetween, getWeekStart, type Day } from '@/lib/dates';

import { useCalendarState } from './calendar-context';
import { DayCell } from './day-cell';
import { GRID_INSETS } from './time-grid';

const STRIP_HEIGHT = 62;
const THEME = { calendarBackground: 'transparent' };

/** WeekCalendar mounts 13 weeks at once. A swipe can reveal only the two beside the selected one. */
function NearbyDay({ date, variant }: { date?: DateData; variant: 'strip' | 'week' }) {
  const { selectedDay } = useCalendarState();
  if (!date) return null;
  const dayDistance = Math.abs(getDaysBetween(getWeekStart(selectedDay), getWeekStart(date.dateString)));
  return dayDistance <= 7 ? <DayCell day={date.dateString} variant={variant} /> : null;
}

function StripDay({ date }: { date?: DateData }) {
  return <NearbyDay date={date} variant="strip" />;
}

function ColumnDay({ date }: { date?: DateData }) {
  return <NearbyDay date={date} variant="week" />;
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

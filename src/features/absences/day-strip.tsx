import { View } from 'react-native';

import type { Absence } from '@/api/schema';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { getDayOfMonth, getIsoWeekday, type Day } from '@/lib/dates';
import { useColors } from '@/theme/theme-provider';
import type { ColorName } from '@/theme/tokens';

import { isWorkingDay } from './balance';
import { useWorkCalendar } from './queries';
import { includesDay } from './rules';

const DAYS_PER_WEEK = 7;

export const stripColors = {
  requested: 'accent',
  vacation: 'primary',
  sick: 'info',
  other: 'violet',
} satisfies Record<string, ColorName>;

const getGap = (days: Day[]) => (days.length > DAYS_PER_WEEK ? 2 : 5);

/** Labels each day of a week, and each Monday of a longer range. */
export function DayStripHeader({ days }: { days: Day[] }) {
  const { formatDay } = useFormat();
  const isWeek = days.length <= DAYS_PER_WEEK;
  return (
    <View aria-hidden className="h-4 flex-row" style={{ gap: getGap(days) }}>
      {days.map((day) => (
        <View key={day} className="flex-1 items-center">
          {(isWeek || getIsoWeekday(day) === 1) && (
            <Text
              variant="small"
              color="foreground-muted"
              allowFontScaling={false}
              className="absolute w-10 text-center"
            >
              {isWeek ? formatDay(day, 'weekdayAbbreviation') : getDayOfMonth(day)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

/** One cell per day, coloured where the user is away; today's is taller. The text beside it carries the same facts. */
export function DayStrip({ userId, absences, days }: { userId: string; absences: Absence[]; days: Day[] }) {
  const colors = useColors();
  const { today } = useFormat();
  const calendar = useWorkCalendar(userId);

  function getColor(day: Day, period: Absence['halfDayPeriod']): string {
    const matches = absences.filter(
      (absence) => includesDay(absence, day) && (absence.halfDayPeriod ?? period) === period,
    );
    const shown = matches.find(({ kind }) => kind === 'sick') ?? matches[0];
    return colors[shown ? stripColors[shown.status === 'requested' ? 'requested' : shown.kind] : 'border'];
  }

  return (
    <View aria-hidden className="h-3.5 flex-row" style={{ gap: getGap(days) }}>
      {days.map((day) => (
        <View
          key={day}
          className="flex-1 flex-row overflow-hidden rounded"
          style={{
            opacity: calendar && !isWorkingDay(day, calendar) ? 0.3 : 1,
            marginVertical: day === today ? -3 : 0,
          }}
        >
          <View className="flex-1" style={{ backgroundColor: getColor(day, 'morning') }} />
          <View className="flex-1" style={{ backgroundColor: getColor(day, 'afternoon') }} />
        </View>
      ))}
    </View>
  );
}

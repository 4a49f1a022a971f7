import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { joinClasses } from '@/components/class-names';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { formatDuration } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { addDays, type Day } from '@/lib/dates';

import type { DaySummary, WeekSummary } from './rules/week';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;
/** A full bar is at least a usual working day, so that a short week looks short. */
const MIN_SCALE_MINUTES = 8 * 60;

export function WeekCard({ week, onSelectDay }: { week: WeekSummary; onSelectDay(day: Day): void }) {
  const { t } = useTranslation();
  const { today, formatDayRange } = useFormat();
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...week.days.map((day) => day.workedMinutes));
  // Time can be booked up to tomorrow, which on a Sunday is next week.
  const hasNextWeek = week.lastDay < addDays(today, 1);
  return (
    <Card className="gap-2">
      <View className="-my-2 flex-row items-center">
        <Text variant="overline" color="foreground-muted" className="flex-1">
          {t('time.week.label', {
            weekNumber: week.weekNumber,
            range: formatDayRange(week.firstDay, week.lastDay),
          })}
        </Text>
        <View className="-mr-3 flex-row">
          <IconButton
            icon="chevron-back"
            variant="ghost"
            label={t('time.week.previous')}
            onPress={() => onSelectDay(addDays(week.firstDay, -1))}
          />
          <IconButton
            icon="chevron-forward"
            variant="ghost"
            label={t('time.week.next')}
            isDisabled={!hasNextWeek}
            onPress={() => onSelectDay(addDays(week.lastDay, 1))}
          />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="title" isTabular>
          {t('time.hours', { duration: formatDuration(week.workedMinutes) })}
        </Text>
        {week.workedMinutes > 0 && (
          <Pill
            tone="primary"
            label={t('time.week.billable', { duration: formatDuration(week.billableMinutes) })}
          />
        )}
      </View>
      <View className="flex-row items-end">
        {week.days.map((day) => (
          <DayBar key={day.day} summary={day} scaleMinutes={scaleMinutes} />
        ))}
      </View>
    </Card>
  );
}

function DayBar({
  summary: { day, workedMinutes },
  scaleMinutes,
}: {
  summary: DaySummary;
  scaleMinutes: number;
}) {
  const { t } = useTranslation();
  const { today, formatDay } = useFormat();
  const duration = formatDuration(workedMinutes);
  const isToday = day === today;
  return (
    <View
      role="img"
      accessible
      aria-label={`${formatDay(day, 'weekday')}, ${t('time.hours', { duration })}`}
      className="flex-1 items-center gap-1"
    >
      <Text variant="small" color="foreground-muted" isTabular maxFontSizeMultiplier={1.1}>
        {workedMinutes > 0 ? duration : ' '}
      </Text>
      <View
        className={joinClasses(
          'w-7 rounded-lg',
          workedMinutes === 0 ? 'bg-surface-muted' : isToday ? 'bg-accent' : 'bg-primary',
        )}
        style={{ height: Math.max(MIN_BAR_HEIGHT, (workedMinutes / scaleMinutes) * MAX_BAR_HEIGHT) }}
      />
      <Text
        variant="small"
        weight={isToday ? 'heavy' : 'medium'}
        color={isToday ? 'foreground' : 'foreground-muted'}
        maxFontSizeMultiplier={1.3}
      >
        {formatDay(day, 'weekdayAbbreviation')}
      </Text>
    </View>
  );
}

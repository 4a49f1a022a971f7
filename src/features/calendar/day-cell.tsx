import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { joinClasses } from '@/components/class-names';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { getDayOfMonth, getMonthOfDay, type Day } from '@/lib/dates';
import { useColors } from '@/theme/theme-provider';
import { tones } from '@/theme/tokens';

import { agendaStyles } from './agenda-item';
import { useCalendarState } from './calendar-context';

const MAX_DOT_COUNT = 4;
const MAX_FONT_SCALE = 1.2;

interface DayCellProps {
  day: Day;
  /** `week` heads a column of the week's grid, where no day is selected. */
  variant: 'strip' | 'week' | 'month';
}

/** A day with one dot for each kind of item that it has. */
export function DayCell({ day, variant }: DayCellProps) {
  const { t } = useTranslation();
  const { today, formatDay } = useFormat();
  const colors = useColors();
  const { selectedDay, slotsByDay, holidayNamesByDay, selectDay } = useCalendarState();
  const slots = slotsByDay.get(day) ?? [];
  const itemCount = slots.reduce((total, slot) => total + (slot.itemCount ?? 1), 0);
  const holidayName = holidayNamesByDay.get(day);
  const kinds = variant === 'week' ? [] : [...new Set(slots.map(({ kind }) => kind))];
  const isSelected = day === (variant === 'week' ? today : selectedDay);
  const isOutsideMonth = variant === 'month' && getMonthOfDay(day) !== getMonthOfDay(selectedDay);

  const restingColor = holidayName ? 'danger' : isOutsideMonth ? 'foreground-muted' : 'foreground';
  const label = [
    day === today && t('common.today'),
    formatDay(day, 'weekdayLong'),
    holidayName,
    itemCount > 0 && t('calendar.entryCount', { count: itemCount }),
  ];
  return (
    <Pressable
      role="button"
      aria-label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => selectDay(day)}
      className="items-center self-stretch active:opacity-60"
    >
      <View
        className={joinClasses(
          'w-10 items-center justify-center rounded-control',
          variant === 'month' ? 'h-11' : 'h-[58px]',
          isSelected ? 'bg-primary' : day === today ? 'bg-primary-soft' : 'bg-transparent',
        )}
      >
        {variant !== 'month' && (
          <Text
            variant="small"
            color={isSelected ? 'on-primary' : 'foreground-muted'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatDay(day, 'weekdayAbbreviation')}
          </Text>
        )}
        <Text
          variant={variant === 'month' ? 'body' : 'heading'}
          weight={isOutsideMonth ? 'medium' : 'heavy'}
          color={isSelected ? 'on-primary' : restingColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {getDayOfMonth(day)}
        </Text>
        <View className="h-[5px] flex-row gap-0.5">
          {kinds.slice(0, MAX_DOT_COUNT).map((kind) => (
            <View
              key={kind}
              className="h-[5px] w-[5px] rounded-full"
              style={{
                backgroundColor: colors[isSelected ? 'on-primary' : tones[agendaStyles[kind].tone].color],
              }}
            />
          ))}
        </View>
      </View>
    </Pressable>
  );
}

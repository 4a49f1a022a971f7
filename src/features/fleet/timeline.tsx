import { View, type ViewStyle } from 'react-native';

import type { VehicleBooking } from '@/api/schema';
import { joinClasses } from '@/components/class-names';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { doRangesOverlap } from '@/lib/dates';

import type { Slot } from './slot';
import { getPercent, type TimelineScale } from './timeline-scale';

function getSpanStyle(scale: TimelineScale, { start, end }: Slot): ViewStyle {
  const left = getPercent(scale, start);
  return { left: `${left}%`, width: `${getPercent(scale, end) - left}%`, minWidth: 4 };
}

interface TimelineProps {
  scale: TimelineScale;
  bookings: VehicleBooking[];
  /** Drawn as an outline, or filled with `isSelected`. */
  slot?: Slot;
  isSelected?: boolean;
}

/** Decorative: the text beside it says the same. */
export function Timeline({ scale, bookings, slot, isSelected }: TimelineProps) {
  return (
    <View aria-hidden className="h-[18px] justify-center">
      <View className="h-3.5 rounded-md bg-surface-muted" />
      {bookings
        .filter((booking) => doRangesOverlap(booking, scale))
        .map((booking) => (
          <View
            key={booking.id}
            className={joinClasses(
              'absolute h-3.5 rounded-md',
              booking.kind === 'maintenance' ? 'bg-accent' : 'bg-foreground-muted/60',
            )}
            style={getSpanStyle(scale, booking)}
          />
        ))}
      {slot && doRangesOverlap(slot, scale) && (
        <View
          className={joinClasses(
            'absolute h-[18px] rounded-md border-2 border-primary',
            isSelected ? 'bg-primary' : 'bg-transparent',
          )}
          style={getSpanStyle(scale, slot)}
        />
      )}
    </View>
  );
}

export function TimelineTicks({ scale: { ticks } }: { scale: TimelineScale }) {
  const format = useFormat();
  const hasDays = 'days' in ticks;
  const labels = hasDays
    ? ticks.days.map((day) => format.formatDay(day, 'weekdayAbbreviation'))
    : ticks.hours;
  return (
    <View aria-hidden className={joinClasses('flex-row', hasDays ? 'justify-around' : 'justify-between')}>
      {labels.map((label, index) => (
        <Text key={index} variant="small" color="foreground-muted" isTabular maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      ))}
    </View>
  );
}

import { Pressable, View, type GestureResponderEvent } from 'react-native';

import { joinClasses } from '@/components/class-names';
import { useDevice, useNow } from '@/device/device-context';
import { useFormat } from '@/i18n/use-format';
import type { Day } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { useCalendarState } from './calendar-context';
import { TimelineBlockView } from './timeline-block';
import { getMinuteOfDay, getMinuteSpan, layOutDay } from './timeline-layout';

interface DayColumnProps {
  day: Day;
  minuteHeight: number;
  isCompact: boolean;
}

/** One day of a TimeGrid. An absence tints its hours, and a long press on free time adds an entry there. */
export function DayColumn({ day, minuteHeight, isCompact }: DayColumnProps) {
  const device = useDevice();
  const { timeZone } = useAccount();
  const { today } = useFormat();
  const { itemsByDay, addEntry } = useCalendarState();
  const items = itemsByDay.get(day) ?? [];
  const absences = items.filter(({ kind }) => kind === 'absence');
  const blocks = layOutDay(
    items.filter(({ kind }) => kind !== 'absence'),
    day,
    timeZone,
  );

  function addEntryAtTouch({ nativeEvent }: GestureResponderEvent) {
    const halfHourIndex = Math.floor(nativeEvent.locationY / minuteHeight / 30);
    const hour = String(Math.floor(halfHourIndex / 2)).padStart(2, '0');
    device.playHaptic('impact');
    addEntry(day, `${hour}:${halfHourIndex % 2 ? '30' : '00'}`);
  }

  return (
    <View className={joinClasses('flex-1', isCompact && 'border-l border-border')}>
      {absences.map((absence) => {
        const { startMinute, endMinute } = getMinuteSpan(absence, day, timeZone);
        return (
          <View
            key={absence.id}
            className="absolute inset-x-0 bg-warning-soft/60"
            style={{ top: startMinute * minuteHeight, height: (endMinute - startMinute) * minuteHeight }}
          />
        );
      })}
      <Pressable aria-hidden tabIndex={-1} onLongPress={addEntryAtTouch} className="absolute inset-0" />
      {blocks.map((block) => (
        <TimelineBlockView
          key={block.item.id}
          block={block}
          minuteHeight={minuteHeight}
          isCompact={isCompact}
        />
      ))}
      {day === today && <NowLine day={day} minuteHeight={minuteHeight} />}
    </View>
  );
}

function NowLine({ day, minuteHeight }: Omit<DayColumnProps, 'isCompact'>) {
  const minute = getMinuteOfDay(useNow(), day, useAccount().timeZone);
  return (
    <View
      pointerEvents="none"
      className="absolute -left-1 right-0 flex-row items-center"
      style={{ top: minute * minuteHeight - 4 }}
    >
      <View className="h-2 w-2 rounded-full bg-danger" />
      <View className="h-0.5 flex-1 bg-danger" />
    </View>
  );
}

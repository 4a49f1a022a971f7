import { Pressable, View } from 'react-native';

import { joinClasses, toneBackgroundClasses } from '@/components/class-names';
import { Icon } from '@/components/icon';
import { PendingMark } from '@/components/pill';
import { Text } from '@/components/text';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useColors } from '@/theme/theme-provider';
import { tones } from '@/theme/tokens';

import { agendaStyles, useOpenAgendaItem } from './agenda-item';
import type { TimelineBlock } from './timeline-layout';

/** A shorter block has room for one line of text. */
const MIN_TWO_LINE_MINUTES = 45;

interface TimelineBlockViewProps {
  block: TimelineBlock;
  minuteHeight: number;
  /** For the narrow columns of a week. */
  isCompact: boolean;
}

export function TimelineBlockView({ block, minuteHeight, isCompact }: TimelineBlockViewProps) {
  const { item, startMinute, endMinute, laneIndex, laneCount } = block;
  const { formatTimeRange, formatDateTimeRange } = useFormat();
  const openItem = useOpenAgendaItem();
  const { tone, icon } = agendaStyles[item.kind];
  const { color } = tones[tone];
  const borderLeftColor = useColors()[color];
  const isShort = endMinute - startMinute < MIN_TWO_LINE_MINUTES;

  const compactContent = (
    <>
      {(!isShort || laneCount > 1) && (
        <Icon name={item.isDone ? 'checkmark' : icon} size={12} color={color} />
      )}
      {laneCount === 1 && (
        <Text
          variant="small"
          weight="bold"
          color={color}
          numberOfLines={1}
          ellipsizeMode="clip"
          maxFontSizeMultiplier={1}
        >
          {item.title.split(' ')[0]}
        </Text>
      )}
    </>
  );
  const fullContent = (
    <>
      <View className="flex-row items-center gap-1.5">
        <Text weight="bold" color={color} numberOfLines={1} className="shrink">
          {item.title}
        </Text>
        {item.isDone && <Icon name="checkmark-circle" size={15} color={color} />}
        {item.isPending && <PendingMark />}
      </View>
      {!isShort && (
        <Text variant="caption" color={color}>
          {joinParts(item.kindLabel, formatTimeRange(item.start, item.end))}
        </Text>
      )}
    </>
  );
  return (
    <Pressable
      role="button"
      aria-label={[item.title, item.kindLabel, formatDateTimeRange(item.start, item.end)].join(', ')}
      hitSlop={isShort ? { top: 8, bottom: 8 } : undefined}
      onPress={() => openItem(item)}
      className="absolute p-px active:opacity-70"
      style={{
        top: startMinute * minuteHeight,
        height: (endMinute - startMinute) * minuteHeight,
        left: `${(laneIndex / laneCount) * 100}%`,
        width: `${100 / laneCount}%`,
      }}
    >
      <View
        className={joinClasses(
          'flex-1 overflow-hidden',
          isCompact ? 'rounded-md border-l-2 pl-0.5 pt-1' : 'rounded-xl border-l-4 px-2.5 py-1',
          toneBackgroundClasses[tone],
        )}
        style={{ borderLeftColor }}
      >
        {isCompact ? compactContent : fullContent}
      </View>
    </Pressable>
  );
}

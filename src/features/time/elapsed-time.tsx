import type { TimeEntry } from '@/api/schema';
import { Text, type TextProps } from '@/components/text';
import { useNow } from '@/device/device-context';
import { formatDuration } from '@/i18n/format';

import { getTimerSeconds } from './rules/timer';

const TICK_MS = 1000;

/** A component of its own, so that only this text renders every second. */
export function ElapsedTime({ timer, ...textProps }: { timer: TimeEntry } & TextProps) {
  const seconds = getTimerSeconds(timer, useNow(TICK_MS));
  return (
    <Text role="timer" isTabular color={timer.pausedAt ? 'on-hero-muted' : 'on-hero'} {...textProps}>
      {`${formatDuration(Math.floor(seconds / 60))}:${String(seconds % 60).padStart(2, '0')}`}
    </Text>
  );
}

import { View } from 'react-native';

import { useColors } from '@/theme/theme-provider';
import type { ColorName } from '@/theme/tokens';

import { joinClasses } from './class-names';

interface ProgressBarProps {
  /** From 0 to 1; values outside are clamped. */
  fraction: number;
  label: string;
  color?: ColorName;
  isOnHero?: boolean;
  height?: number;
}

export function ProgressBar({
  fraction,
  label,
  isOnHero,
  color = isOnHero ? 'accent' : 'primary',
  height = 8,
}: ProgressBarProps) {
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={joinClasses(
        'self-stretch overflow-hidden rounded-full',
        isOnHero ? 'bg-on-hero/15' : 'bg-surface-muted',
      )}
      style={{ height }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: useColors()[color] }}
      />
    </View>
  );
}

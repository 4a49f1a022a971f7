import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { formatDuration } from '@/i18n/format';

interface HoursCardProps {
  label: string;
  minutes: number;
  /** A pill beside the label. */
  status?: ReactNode;
  fraction: number;
  /** Explains the bar. */
  caption: string;
  /** Further lines. Empty ones are left out. */
  notes?: (string | false | undefined)[];
}

export function HoursCard({ label, minutes, status, fraction, caption, notes = [] }: HoursCardProps) {
  return (
    <HeroCard className="gap-2.5">
      <View className="flex-row flex-wrap items-start justify-between gap-x-3">
        <View>
          <Text variant="overline" color="accent">
            {label}
          </Text>
          <Text variant="display" color="on-hero" isTabular>
            {formatDuration(minutes)}
          </Text>
        </View>
        {status}
      </View>
      <ProgressBar isOnHero fraction={fraction} label={caption} />
      <Text variant="caption" color="on-hero-muted" isTabular>
        {[caption, ...notes].filter(Boolean).join('\n')}
      </Text>
    </HeroCard>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  /** A LinkButton or a total. */
  trailing?: ReactNode;
  variant?: 'heading' | 'overline';
}

export function SectionHeader({ title, trailing, variant = 'heading' }: SectionHeaderProps) {
  return (
    <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2 px-0.5">
      <Text
        role="heading"
        variant={variant}
        color={variant === 'heading' ? 'foreground' : 'foreground-muted'}
        className="shrink"
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

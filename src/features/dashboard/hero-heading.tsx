import { View } from 'react-native';

import { Text } from '@/components/text';

export function HeroHeading({ label, title, detail }: { label: string; title: string; detail: string }) {
  return (
    <View className="gap-1">
      <Text variant="overline" color="accent">
        {label}
      </Text>
      <Text variant="subtitle" color="on-hero" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="caption" color="on-hero-muted">
        {detail}
      </Text>
    </View>
  );
}

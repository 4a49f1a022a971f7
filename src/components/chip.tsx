import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { joinClasses } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps) {
  const color = isSelected ? 'on-primary' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={joinClasses(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="caption" weight="bold" color={color}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Scrolls sideways to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

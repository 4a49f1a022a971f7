import { Switch, View } from 'react-native';

import { useColors } from '@/theme/theme-provider';

import { Text } from './text';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** A row of a ListGroup. */
export function SwitchRow({ label, description, value, onChange, isDisabled }: SwitchRowProps) {
  const colors = useColors();
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      <View className="flex-1">
        <Text>{label}</Text>
        {!!description && (
          <Text variant="caption" color="foreground-muted">
            {description}
          </Text>
        )}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors['border-strong'], true: colors.primary }}
        thumbColor={colors['on-hero']}
      />
    </View>
  );
}

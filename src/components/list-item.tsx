import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { joinClasses } from './class-names';
import { Icon } from './icon';
import { Text } from './text';

interface ListItemProps {
  title: string;
  subtitle?: string;
  /** An IconTile or an Avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  /** By default a pressable row without `trailing` has one. */
  hasChevron?: boolean;
  isSelected?: boolean;
}

export function ListItem({
  title,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  hasChevron,
  isSelected,
}: ListItemProps) {
  const rowClasses = joinClasses(
    'min-h-14 flex-row gap-3 px-4 py-3',
    children ? 'items-start' : 'items-center',
  );
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" color="foreground-muted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing && <View className="max-w-[45%] items-end">{trailing}</View>}
      {isSelected && <Icon name="checkmark" color="primary" />}
      {(hasChevron ?? (!!onPress && !trailing && isSelected === undefined)) && (
        <Icon name="chevron-forward" size={18} color="foreground-muted" />
      )}
    </>
  );
  if (!onPress) return <View className={rowClasses}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress()}
      className={joinClasses(rowClasses, 'active:bg-surface-muted')}
    >
      {content}
    </Pressable>
  );
}

/** A label above its value, for read-only details. It renders nothing without a value. */
export function DetailRow({ label, value }: { label: string; value: string | undefined }) {
  if (!value) return null;
  return (
    <View className="px-4 py-3">
      <Text variant="caption" color="foreground-muted">
        {label}
      </Text>
      <Text>{value}</Text>
    </View>
  );
}

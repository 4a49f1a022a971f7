import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { joinClasses } from './class-names';
import { Icon } from './icon';
import { Text } from './text';
import { useHasLargeText } from './use-has-large-text';

/** Keeps a word of 19 letters, such as "Kinderschutzhinweis", on one line. */
export const MAX_TITLE_FONT_SCALE = 1.8;

interface ListItemProps {
  title: string;
  subtitle?: string;
  /** An IconTile or an Avatar. Large text takes its room. */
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
  const hasLargeText = useHasLargeText();
  const alignment = children ? 'items-start' : 'items-center';
  const rowClasses = joinClasses('min-h-14 flex-row gap-3 px-4 py-3', alignment);
  const content = (
    <>
      {!hasLargeText && leading}
      <View
        className={joinClasses('flex-1 flex-row gap-x-3 gap-y-1.5', alignment, hasLargeText && 'flex-wrap')}
      >
        <View className={joinClasses('flex-1', hasLargeText && 'min-w-[80%]')}>
          <Text weight="bold" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="foreground-muted">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing && (
          <View className={hasLargeText ? 'items-start' : 'max-w-[55%] items-end'}>{trailing}</View>
        )}
      </View>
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

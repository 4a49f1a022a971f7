import { createContext, use } from 'react';
import { ActivityIndicator, Pressable, View, type ViewProps } from 'react-native';

import { useColors } from '@/theme/theme-provider';
import type { ColorName } from '@/theme/tokens';

import { joinClasses } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useHasLargeText } from './use-has-large-text';

const variants = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: 'bg-primary-soft', color: 'primary' },
  outline: { className: 'border border-border bg-surface', color: 'foreground' },
  danger: { className: 'bg-danger-soft', color: 'danger' },
  ghost: { className: 'bg-transparent', color: 'primary' },
  accent: { className: 'bg-accent', color: 'on-accent' },
  onHero: { className: 'bg-on-hero/15', color: 'on-hero' },
} satisfies Record<string, { className: string; color: ColorName }>;

export type ButtonVariant = keyof typeof variants;

interface PressProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** For layout only, such as `flex-1`. */
  className?: string;
}

export interface ButtonProps extends PressProps {
  icon?: IconName;
  size?: 'regular' | 'small';
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

const IsStackedContext = createContext(false);

/** Places Buttons side by side, or one per line with large text. Give them `flex-1`. */
export function ButtonRow({ className, ...props }: ViewProps) {
  const isStacked = useHasLargeText();
  return (
    <IsStackedContext value={isStacked}>
      <View className={joinClasses('flex-row gap-2.5', isStacked && 'flex-wrap', className)} {...props} />
    </IsStackedContext>
  );
}

/** Gives a button, or a View around one, its own line in a stacked ButtonRow. */
export function useStackedButtonClasses(): string | false {
  return use(IsStackedContext) && 'min-w-[60%] grow';
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  size = 'regular',
  isDisabled,
  isLoading,
  className,
  accessibilityLabel,
}: ButtonProps) {
  const colors = useColors();
  const stackedClasses = useStackedButtonClasses();
  const isOnHero = variant === 'accent' || variant === 'onHero';
  const disabledStyle = isOnHero
    ? variants.onHero
    : ({ className: 'bg-surface-muted', color: 'foreground-muted' } as const);
  const variantStyle = isDisabled ? disabledStyle : variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={joinClasses(
        'flex-row items-center justify-center gap-2 rounded-full px-4 py-2 active:opacity-70',
        size === 'small' ? 'min-h-11' : 'min-h-[50px]',
        variantStyle.className,
        stackedClasses,
        isDisabled && 'opacity-70',
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[variantStyle.color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={variantStyle.color} />
      )}
      <Text weight="bold" color={variantStyle.color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export interface IconButtonProps extends PressProps {
  icon: IconName;
  badgeCount?: number;
}

const MAX_BADGE_COUNT = 99;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  badgeCount = 0,
  isDisabled,
  className,
}: IconButtonProps) {
  const variantStyle = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClasses(
        'h-11 w-11 items-center justify-center active:opacity-70',
        variant === 'outline' ? 'rounded-control' : 'rounded-full',
        variantStyle.className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={21} color={variantStyle.color} />
      {badgeCount > 0 && (
        <View className="absolute -right-1.5 -top-1.5 h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1">
          <Text variant="small" weight="heavy" color="surface" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

/** A text link with a full-size touch target that takes no more room than its text. */
export function LinkButton({
  label,
  onPress,
  color = 'primary',
}: {
  label: string;
  onPress(): void;
  color?: ColorName;
}) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-my-3 min-h-11 min-w-11 justify-center active:opacity-60"
    >
      <Text weight="bold" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

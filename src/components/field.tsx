import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { joinClasses } from './class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface FieldProps {
  label: string;
  error?: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  /** For layout only, such as `flex-1`. */
  className?: string;
}

/** A label above any control, and its error or hint below. */
export function Field({ label, error, hint, className, children }: FieldProps & { children: ReactNode }) {
  const note = error ?? hint;
  return (
    <View className={joinClasses('gap-1.5', className)}>
      <Text variant="caption" weight="bold">
        {label}
      </Text>
      {children}
      {!!note && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'foreground-muted'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

export function getInputFrameClasses(isInvalid: boolean, isFocused = false): string {
  return joinClasses(
    'min-h-12 flex-row items-center gap-2.5 rounded-control border bg-surface px-3.5',
    isInvalid ? 'border-danger' : isFocused ? 'border-primary' : 'border-border-strong',
  );
}

export interface PressableFieldProps extends FieldProps {
  icon?: IconName;
  placeholder?: string;
  isDisabled?: boolean;
}

/** Looks like an input and opens a picker. */
export function PressableField({
  text,
  placeholder,
  icon,
  isDisabled,
  onPress,
  ...field
}: PressableFieldProps & { text: string | undefined; onPress(): void }) {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${text ?? placeholder ?? ''}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        className={joinClasses(
          getInputFrameClasses(!!field.error || !!field.isInvalid),
          'py-2 active:opacity-70',
          isDisabled && 'opacity-60',
        )}
      >
        {icon && <Icon name={icon} size={18} color="foreground-muted" />}
        <Text color={text ? 'foreground' : 'foreground-muted'} className="flex-1">
          {text ?? placeholder}
        </Text>
      </Pressable>
    </Field>
  );
}

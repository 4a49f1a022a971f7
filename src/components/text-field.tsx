import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useColors, useThemeName } from '@/theme/theme-provider';
import { fontFamilies, textStyles } from '@/theme/tokens';

import { IconButton } from './button';
import { Field, getInputFrameClasses, type FieldProps } from './field';
import { Icon, type IconName } from './icon';

/** The server's limit for text without a limit of its own. */
const MAX_TEXT_LENGTH = 2000;

interface InputProps extends TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A framed input without a visible label. It needs `aria-label`. */
export function Input({ icon, trailing, isInvalid = false, onFocus, onBlur, style, ...props }: InputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={getInputFrameClasses(isInvalid, isFocused)}>
      {icon && <Icon name={icon} size={18} color="foreground-muted" />}
      <TextInput
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors['foreground-muted']}
        keyboardAppearance={useThemeName()}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          {
            flex: 1,
            minWidth: 0,
            minHeight: props.multiline ? 88 : 46,
            paddingHorizontal: 0,
            paddingVertical: 12,
          },
          { color: colors.foreground, fontFamily: fontFamilies.medium, fontSize: textStyles.body.fontSize },
          style,
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FieldProps & Omit<InputProps, 'className'>;

export function TextField({ label, error, hint, className, isInvalid, ...inputProps }: TextFieldProps) {
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <Input aria-label={label} isInvalid={isInvalid || !!error} {...inputProps} />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A TextField bound to react-hook-form. The schema's messages are already translated. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function SearchField({
  value,
  onChange,
  placeholder,
}: {
  value: string;
  onChange(value: string): void;
  placeholder: string;
}) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      icon="search-outline"
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            variant="ghost"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
            className="-mr-3"
          />
        ) : null
      }
    />
  );
}

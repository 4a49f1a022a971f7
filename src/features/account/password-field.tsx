import { useState } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button';
import { FormTextField } from '@/components/text-field';

interface PasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  isNew?: boolean;
  onSubmit?(): void;
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  onSubmit,
  ...props
}: PasswordFieldProps<Values>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      icon="lock-closed-outline"
      hint={isNew ? t('account.passwordHint') : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType={onSubmit ? 'go' : 'done'}
      onSubmitEditing={() => onSubmit?.()}
      trailing={
        <IconButton
          variant="ghost"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          className="-mr-3"
        />
      }
    />
  );
}

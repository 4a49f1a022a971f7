import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { PasswordChange } from '@/api/schema';
import { ErrorBanner, NeedsConnectionBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useIsOnline, useSession } from '@/session/session-context';

import { PasswordField } from './password-field';
import { createNewPassword, createRequiredText } from './schemas';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { api } = useSession();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { control, handleSubmit } = useForm<PasswordChange>({
    resolver: zodResolver(
      z.object({ currentPassword: createRequiredText(t), newPassword: createNewPassword(t) }),
    ),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function changePassword(body: PasswordChange) {
    await api.POST('/auth/password', { body });
    showToast({ message: t('account.passwordChanged') });
    goBack();
  }
  const submit = useAction(() => handleSubmit(changePassword)(), { showsErrorInPlace: true });

  return (
    <Screen
      title={t('account.changePassword')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!isOnline}
          isLoading={submit.isRunning}
          onPress={submit.run}
          className="flex-1"
        />
      }
    >
      {isOnline ? <ErrorBanner error={submit.error} /> : <NeedsConnectionBanner />}
      <PasswordField control={control} name="currentPassword" label={t('account.currentPassword')} />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('account.newPassword')}
        isNew
        onSubmit={submit.run}
      />
      <Text variant="caption" color="foreground-muted">
        {t('account.passwordOtherDevices')}
      </Text>
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { PasswordResetConfirmation } from '@/api/schema';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { FormTextField } from '@/components/text-field';
import { useAction } from '@/components/use-action';
import { useSessionManager } from '@/session/session-context';

import { AccountFields } from './account-fields';
import { PasswordField } from './password-field';
import type { SignedOutRoutes } from './routes';
import { createNewPassword, createRequiredText } from './schemas';
import { useSignIn } from './use-sign-in';

/** Also sets an invited user's first password. */
export function PasswordResetScreen({ route }: NativeStackScreenProps<SignedOutRoutes, 'PasswordReset'>) {
  const { t } = useTranslation();
  const { publicApi } = useSessionManager();
  const signIn = useSignIn();
  const [step, setStep] = useState<'request' | 'codeSent' | 'hasCode'>('request');
  const text = createRequiredText(t);
  const { control, handleSubmit, getValues, trigger, setFocus } = useForm<PasswordResetConfirmation>({
    resolver: zodResolver(
      z.object({ organisationCode: text, username: text, code: text, newPassword: createNewPassword(t) }),
    ),
    defaultValues: { ...route.params, code: '', newPassword: '' },
  });

  async function requestCode() {
    if (!(await trigger(['organisationCode', 'username']))) return;
    const { organisationCode, username } = getValues();
    await publicApi.POST('/auth/password-reset', { body: { organisationCode, username } });
    setStep('codeSent');
  }

  async function setPassword(body: PasswordResetConfirmation) {
    await publicApi.POST('/auth/password-reset/confirm', { body });
    await signIn({
      organisationCode: body.organisationCode,
      username: body.username,
      password: body.newPassword,
    });
  }

  const isRequestStep = step === 'request';
  const submit = useAction(() => (isRequestStep ? requestCode() : handleSubmit(setPassword)()), {
    showsErrorInPlace: true,
  });

  return (
    <Screen
      title={t('account.resetTitle')}
      footer={
        <Button
          label={t(isRequestStep ? 'account.sendCode' : 'account.setPassword')}
          isLoading={submit.isRunning}
          onPress={submit.run}
          className="flex-1"
        />
      }
    >
      {isRequestStep && <Text color="foreground-muted">{t('account.resetIntroduction')}</Text>}
      {step === 'codeSent' && <Banner tone="primary" icon="mail-outline" title={t('account.codeSent')} />}
      <AccountFields
        control={control}
        onNext={(name) => setFocus(name === 'username' ? 'code' : 'username')}
      />
      {!isRequestStep && (
        <>
          <FormTextField
            control={control}
            name="code"
            label={t('account.code')}
            icon="key-outline"
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="one-time-code"
          />
          <PasswordField
            control={control}
            name="newPassword"
            label={t('account.newPassword')}
            isNew
            onSubmit={submit.run}
          />
        </>
      )}
      <ErrorBanner error={submit.error} />
      {isRequestStep && (
        <Button label={t('account.haveCode')} variant="ghost" onPress={() => setStep('hasCode')} />
      )}
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';

import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Logo } from '@/components/logo';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { FormTextField } from '@/components/text-field';
import { useAction } from '@/components/use-action';
import { useDevice } from '@/device/device-context';
import { getErrorText } from '@/i18n/error-text';
import { savePreferences, usePreferences } from '@/session/preferences';
import { useSessionManager } from '@/session/session-context';
import type { SignInInput } from '@/session/session-manager';

import { PasswordField } from './password-field';

export function SignInScreen() {
  const { t } = useTranslation();
  const device = useDevice();
  const manager = useSessionManager();
  const requiredText = z.string().regex(/\S/, t('common.required'));
  const { control, handleSubmit, setFocus } = useForm<SignInInput>({
    resolver: zodResolver(
      z.object({ organisationCode: requiredText, username: requiredText, password: requiredText }),
    ),
    defaultValues: {
      organisationCode: usePreferences.getState().organisationCode,
      username: '',
      password: '',
    },
  });
  const signIn = useAction(
    async (input: SignInInput) => {
      await manager.signIn(input);
      await savePreferences(device.preferenceStorage, { organisationCode: input.organisationCode });
    },
    { showsErrorInPlace: true },
  );
  const submitForm = handleSubmit((input) => signIn.run(input));
  const identifierProps = {
    control,
    autoCapitalize: 'none',
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <Screen leading="none">
      <View className="items-center pb-5">
        <Logo />
        <Text role="heading" variant="title" className="mt-3">
          Fallbuch
        </Text>
        <Text variant="caption" color="foreground-muted" className="text-center">
          {t('account.tagline')}
        </Text>
      </View>
      {!signIn.error && <SessionEndBanner />}
      <Card className="gap-3.5">
        <Text variant="heading">{t('account.signIn')}</Text>
        <FormTextField
          {...identifierProps}
          name="organisationCode"
          label={t('account.organisationCode')}
          icon="business-outline"
          onSubmitEditing={() => setFocus('username')}
        />
        <FormTextField
          {...identifierProps}
          name="username"
          label={t('account.username')}
          icon="person-outline"
          autoComplete="username"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('account.password')}
          onSubmit={submitForm}
        />
        <ErrorBanner error={signIn.error} />
        <Button label={t('account.signIn')} isLoading={signIn.isRunning} onPress={submitForm} />
      </Card>
      <Text variant="caption" color="foreground-muted" className="text-center">
        {t('account.issuedByOrganisation')}
      </Text>
    </Screen>
  );
}

function SessionEndBanner() {
  const { t } = useTranslation();
  const state = useStore(useSessionManager().state);
  if (state.name !== 'signedOut' || !state.endCode) return null;
  const keptRecordsText = state.keptRecordCount
    ? t('account.keptRecords', { count: state.keptRecordCount })
    : undefined;
  return <Banner title={getErrorText(t, { code: state.endCode })} message={keptRecordsText} />;
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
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
import { useAction } from '@/components/use-action';
import { getErrorText } from '@/i18n/error-text';
import { usePreferences } from '@/session/preferences';
import { useSessionManager } from '@/session/session-context';
import type { SignInInput } from '@/session/session-manager';

import { AccountFields } from './account-fields';
import { PasswordField } from './password-field';
import type { SignedOutRoutes } from './routes';
import { createRequiredText } from './schemas';
import { useSignIn } from './use-sign-in';

export function SignInScreen({ navigation }: NativeStackScreenProps<SignedOutRoutes, 'SignIn'>) {
  const { t } = useTranslation();
  const text = createRequiredText(t);
  const { control, handleSubmit, setFocus, getValues } = useForm<SignInInput>({
    resolver: zodResolver(z.object({ organisationCode: text, username: text, password: text })),
    defaultValues: {
      organisationCode: usePreferences.getState().organisationCode,
      username: '',
      password: '',
    },
  });
  const signIn = useAction(useSignIn(), { showsErrorInPlace: true });
  const submitForm = handleSubmit((input) => signIn.run(input));

  function openPasswordReset() {
    const { organisationCode, username } = getValues();
    navigation.navigate('PasswordReset', { organisationCode, username });
  }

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
        <AccountFields
          control={control}
          onNext={(name) => setFocus(name === 'username' ? 'password' : 'username')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('account.password')}
          onSubmit={submitForm}
        />
        <ErrorBanner error={signIn.error} />
        <Button label={t('account.signIn')} isLoading={signIn.isRunning} onPress={submitForm} />
        <Button
          label={t('account.forgotPassword')}
          variant="ghost"
          size="small"
          onPress={openPasswordReset}
          className="-my-1.5"
        />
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

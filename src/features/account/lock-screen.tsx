import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { dismissKeyboard } from '@/components/keyboard';
import { Logo } from '@/components/logo';
import { Text } from '@/components/text';
import { UiProviders } from '@/components/ui-providers';
import { useAction } from '@/components/use-action';
import { useDevice } from '@/device/device-context';
import { useIsInForeground } from '@/device/use-is-in-foreground';
import { useRunningTimer } from '@/features/time/queries';
import { useAccount, useSession } from '@/session/session-context';

import { PasswordField } from './password-field';
import { useSignOut } from './use-sign-out';

/** Keeps the unlock button visible below the password field. */
const KEYBOARD_CLEARANCE = 90;

export function LockScreen({ onUnlock }: { onUnlock(): void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { user } = useAccount();
  const hasRunningTimer = !!useRunningTimer().data;

  useEffect(() => {
    dismissKeyboard();
    // Android's back button would otherwise act on the screen below the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View className="absolute inset-0 bg-background">
      <UiProviders>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View
            className="grow gap-3 px-4"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom + 16 }}
          >
            <View className="grow items-center justify-center gap-2 py-8">
              <Logo />
              <Text role="heading" variant="title" className="text-center">
                {t('account.lockedTitle')}
              </Text>
              <Text color="foreground-muted" className="text-center">
                {t('account.lockedMessage', { name: user.displayName })}
                {hasRunningTimer && `\n${t('account.lockedTimer')}`}
              </Text>
            </View>
            <UnlockControls onUnlock={onUnlock} />
          </View>
        </KeyboardAwareScrollView>
      </UiProviders>
    </View>
  );
}

function UnlockControls({ onUnlock }: { onUnlock(): void }) {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const [usesPassword, setUsesPassword] = useState(false);
  const unlockWithDevice = useAction(async () => {
    if (!(await biometrics.isAvailable())) setUsesPassword(true);
    else if (await biometrics.authenticate(t('account.unlock'))) onUnlock();
  });
  // iOS also starts the app for a background sync, where no prompt can appear. Android's passcode
  // screen sends the app to the background, so a prompt on each return could not be cancelled.
  const isInForeground = useIsInForeground();
  const hasPrompted = useRef(false);
  const promptOnLock = useEffectEvent(() => unlockWithDevice.run());
  useEffect(() => {
    if (!isInForeground || hasPrompted.current) return;
    hasPrompted.current = true;
    promptOnLock();
  }, [isInForeground]);

  if (usesPassword) return <PasswordUnlockForm onUnlock={onUnlock} onBack={() => setUsesPassword(false)} />;
  return (
    <>
      <Button label={t('account.unlock')} icon="finger-print" onPress={unlockWithDevice.run} />
      <Button label={t('account.usePassword')} variant="secondary" onPress={() => setUsesPassword(true)} />
    </>
  );
}

function PasswordUnlockForm({ onUnlock, onBack }: { onUnlock(): void; onBack(): void }) {
  const { t } = useTranslation();
  const { api } = useSession();
  const signOut = useSignOut();
  const { control, getValues } = useForm({ defaultValues: { password: '' } });
  const verify = useAction(() => api.POST('/auth/unlock', { body: getValues() }).then(onUnlock), {
    showsErrorInPlace: true,
  });
  return (
    <>
      <ErrorBanner error={verify.error} />
      <PasswordField control={control} name="password" label={t('account.password')} onSubmit={verify.run} />
      <Button label={t('account.unlock')} isLoading={verify.isRunning} onPress={verify.run} />
      <View className="flex-row">
        <Button label={t('common.back')} variant="ghost" onPress={onBack} className="flex-1" />
        <Button label={t('account.signOut')} variant="ghost" onPress={signOut} className="flex-1" />
      </View>
    </>
  );
}

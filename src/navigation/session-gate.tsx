import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';
import { useStore } from 'zustand';

import { CrashBoundary } from '@/components/crash-boundary';
import { EmptyState } from '@/components/empty-state';
import { AppLock } from '@/features/account/app-lock';
import { PasswordResetScreen } from '@/features/account/password-reset-screen';
import type { SignedOutRoutes } from '@/features/account/routes';
import { SignInScreen } from '@/features/account/sign-in-screen';
import { NotificationListener } from '@/features/notifications/notification-listener';
import { TaskReminders } from '@/features/tasks/task-reminders';
import { TimerReminder } from '@/features/time/timer-reminder';
import { FormatProvider } from '@/i18n/use-format';
import type { Session } from '@/session/session';
import { SessionProvider, useSessionManager } from '@/session/session-context';

import { NavigationRoot } from './navigation-root';
import { RootNavigator } from './root-navigator';

const SignedOutStack = createNativeStackNavigator<SignedOutRoutes>();

export function SessionGate() {
  const { t } = useTranslation();
  const manager = useSessionManager();
  const state = useStore(manager.state);
  // Android can destroy the activity and keep the process, so a session can be older than this component.
  const [stateAtMount] = useState(state);

  useEffect(() => {
    void manager.restore();
    const subscription = AppState.addEventListener('change', () => void manager.restore());
    return () => subscription.remove();
  }, [manager]);

  switch (state.name) {
    case 'restoring':
      return null;
    case 'unavailable':
      return (
        <View className="flex-1 justify-center">
          <EmptyState
            icon="lock-closed-outline"
            title={t('account.unavailableTitle')}
            message={t('account.unavailableMessage')}
            action={{ label: t('common.tryAgain'), onPress: () => void manager.restore() }}
          />
        </View>
      );
    case 'signedOut':
      return (
        <NavigationRoot>
          <SignedOutStack.Navigator screenOptions={{ headerShown: false }}>
            <SignedOutStack.Screen name="SignIn" component={SignInScreen} />
            <SignedOutStack.Screen name="PasswordReset" component={PasswordResetScreen} />
          </SignedOutStack.Navigator>
        </NavigationRoot>
      );
    case 'signedIn':
      return (
        <SignedInApp session={state.session} startsLocked={state.isRestored || state === stateAtMount} />
      );
  }
}

function SignedInApp({ session, startsLocked }: { session: Session; startsLocked: boolean }) {
  useEffect(() => {
    session.sync.start();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') session.sync.resume();
    });
    return () => subscription.remove();
  }, [session]);
  return (
    <SessionProvider session={session}>
      <FormatProvider>
        <AppLock startsLocked={startsLocked}>
          <CrashBoundary>
            <NavigationRoot>
              <RootNavigator />
              <NotificationListener />
              <TimerReminder />
              <TaskReminders />
            </NavigationRoot>
          </CrashBoundary>
        </AppLock>
      </FormatProvider>
    </SessionProvider>
  );
}

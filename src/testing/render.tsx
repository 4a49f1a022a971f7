import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DeviceContext } from '@/device/device-context';
import { createI18n } from '@/i18n/i18n';
import { FormatProvider } from '@/i18n/use-format';
import { NavigationRoot } from '@/navigation/navigation-root';
import type { Session } from '@/session/session';
import { createQueryClient, SessionProvider } from '@/session/session-context';
import { ThemeProvider } from '@/theme/theme-provider';

const Stack = createNativeStackNavigator();

/** Renders a screen or component in English, inside the app's providers. It appears asynchronously: use `findBy`. */
export function renderWithSession(session: Session, element: ReactElement) {
  return render(
    <GestureHandlerRootView>
      <DeviceContext value={session.device}>
        <I18nextProvider i18n={createI18n('en')}>
          <ThemeProvider theme="light">
            <SessionProvider session={session} queryClient={createQueryClient(Infinity)}>
              <FormatProvider>
                <NavigationRoot>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Test">{() => element}</Stack.Screen>
                  </Stack.Navigator>
                </NavigationRoot>
              </FormatProvider>
            </SessionProvider>
          </ThemeProvider>
        </I18nextProvider>
      </DeviceContext>
    </GestureHandlerRootView>,
  );
}

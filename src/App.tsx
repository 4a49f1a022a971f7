import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DeviceContext } from '@/device/device-context';
import type { DeviceServices } from '@/device/types';
import { createI18n, resolveLanguage } from '@/i18n/i18n';
import { SessionGate } from '@/navigation/session-gate';
import { loadPreferences, usePreferences } from '@/session/preferences';
import { createQueryClient, SessionManagerContext } from '@/session/session-context';
import type { SessionManager } from '@/session/session-manager';
import { fontAssets } from '@/theme/fonts';
import { ThemeProvider } from '@/theme/theme-provider';

interface AppProps {
  device: DeviceServices;
  /** Made by the entry point, which shares it with the background sync. */
  sessionManager: SessionManager;
  /** Called once the splash screen can go. */
  onReady?(): void;
}

export function App({ device, sessionManager, onReady }: AppProps) {
  const [areFontsLoaded] = useFonts(fontAssets);
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);
  const isReady = areFontsLoaded && arePreferencesLoaded;

  const preferences = usePreferences();
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = preferences.theme === 'system' ? systemTheme : preferences.theme;
  const language = resolveLanguage(preferences.language, device.info.languageCode);
  const [i18n] = useState(() => createI18n(language));
  const [signedOutQueryClient] = useState(() => createQueryClient(0));

  useEffect(() => {
    void device.hideInAppSwitcher();
    void loadPreferences(device.preferenceStorage).finally(() => setArePreferencesLoaded(true));
  }, [device]);
  useEffect(() => void i18n.changeLanguage(language), [i18n, language]);
  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <SessionManagerContext value={sessionManager}>
              <I18nextProvider i18n={i18n}>
                <QueryClientProvider client={signedOutQueryClient}>
                  <ThemeProvider theme={theme}>
                    <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
                    <SessionGate />
                  </ThemeProvider>
                </QueryClientProvider>
              </I18nextProvider>
            </SessionManagerContext>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

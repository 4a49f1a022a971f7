import '@/device/intl-polyfills';
import './global.css';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { phoneServices } from '@/device/phone';
import { syncInBackground } from '@/features/notifications/background-sync';
import { createSessionManager } from '@/session/session-manager';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') ?? '';
if (!apiUrl.startsWith(__DEV__ ? 'http' : 'https://')) {
  throw new Error("EXPO_PUBLIC_API_URL must be the server's address, with https outside development");
}

const sessionManager = createSessionManager(phoneServices, apiUrl);

// The phone can start the app without any screen to run this task.
phoneServices.background.definePeriodicTask(() => syncInBackground(sessionManager));

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() =>
  createElement(App, { device: phoneServices, sessionManager, onReady: SplashScreen.hide }),
);

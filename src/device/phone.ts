import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as LocalAuthentication from 'expo-local-authentication';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { background } from './background';
import { cryptoServices } from './crypto';
import { dateTimePicker } from './date-time-picker';
import { openSocket, sendRequest } from './http';
import { media } from './media';
import { notifications } from './notifications';
import { shareFile } from './sharing';
import type { DeviceServices } from './types';
import { vault } from './vault';

// The background sync runs while the phone is locked. The keys never move to another device.
const keychainOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const hapticsByKind = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const phoneServices: DeviceServices = {
  ...cryptoServices,
  info: {
    deviceName: modelName ?? Platform.OS,
    appVersion: Constants.expoConfig?.version ?? '',
    languageCode: getLocales()[0].languageCode ?? 'de',
  },
  getNow: () => new Date(),
  secureStorage: {
    get: (key) => SecureStore.getItemAsync(key, keychainOptions),
    set: (key, value) => SecureStore.setItemAsync(key, value, keychainOptions),
    remove: (key) => SecureStore.deleteItemAsync(key, keychainOptions),
  },
  preferenceStorage: {
    get: AsyncStorage.getItem,
    set: AsyncStorage.setItem,
    remove: AsyncStorage.removeItem,
  },
  vault,
  network: {
    send: sendRequest,
    openSocket,
    subscribeToConnectivity(listener) {
      const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
      return () => subscription.remove();
    },
  },
  biometrics: {
    isAvailable: async () =>
      (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,
    authenticate: async (promptMessage) =>
      (await LocalAuthentication.authenticateAsync({ promptMessage })).success,
  },
  // Android hides the preview only together with screenshots. The library ignores a key that it
  // already holds, which would leave a recreated activity unprotected.
  hideInAppSwitcher: () =>
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.preventScreenCaptureAsync(cryptoServices.generateId()),
  playHaptic: (kind) => void hapticsByKind[kind](),
  shareFile,
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async openAddressInMaps(address) {
    await Linking.openURL(`${Platform.OS === 'ios' ? 'maps:' : 'geo:0,0'}?q=${encodeURIComponent(address)}`);
  },
  openSystemSettings: Linking.openSettings,
  dateTimePicker,
  notifications,
  background,
  media,
};

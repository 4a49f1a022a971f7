import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { palettes } from './src/theme/tokens';

const applicationId = process.env.APPLICATION_ID ?? 'de.fallbuch.app';

const permissionTexts = {
  de: {
    NSCameraUsageDescription: 'Fallbuch nutzt die Kamera, um Dokumente und Fotos zur Akte hinzuzufügen.',
    NSPhotoLibraryUsageDescription: 'Fallbuch öffnet nur die Fotos, die Sie zum Anhängen auswählen.',
    NSFaceIDUsageDescription: 'Mit Face ID entsperren Sie Fallbuch.',
  },
  en: {
    NSCameraUsageDescription: 'Fallbuch uses the camera to add documents and photos to a file.',
    NSPhotoLibraryUsageDescription: 'Fallbuch opens only the photos that you choose to attach.',
    NSFaceIDUsageDescription: 'Face ID unlocks Fallbuch.',
  },
};
const {
  NSCameraUsageDescription: cameraPermission,
  NSPhotoLibraryUsageDescription: photosPermission,
  NSFaceIDUsageDescription: faceIDPermission,
} = permissionTexts.en;

const config: ExpoConfig = {
  name: 'Fallbuch',
  slug: 'fallbuch',
  scheme: 'fallbuch',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { de: { ios: permissionTexts.de }, en: { ios: permissionTexts.en } },
  ios: { bundleIdentifier: applicationId },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.primary,
    },
    // Libraries declare these, but the system pickers that the app uses need none of them.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: palettes.light.primary }],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: palettes.light.background,
        dark: { backgroundColor: palettes.dark.background },
      },
    ],
    'expo-background-task',
    '@react-native-community/datetimepicker',
    './plugins/with-backup-exclusion',
  ],
};

export default config;

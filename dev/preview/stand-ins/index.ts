import { cryptoServices } from '@/device/crypto';
import type { DeviceServices, KeyValueStorage } from '@/device/types';

import { background } from './background';
import { dateTimePicker } from './date-time-picker';
import { media } from './media';
import { network } from './network';
import { notifications } from './notifications';
import { vault } from './vault';

const storage: KeyValueStorage = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};

/** The preview contacts nothing but its own server, so it only logs where the phone would go. */
async function logDestination(destination: string): Promise<void> {
  console.info(`The phone would open ${destination}`);
}

/** Browser stand-ins for the phone. They encrypt nothing. */
export const previewServices: DeviceServices = {
  ...cryptoServices,
  info: {
    deviceName: 'Browser preview',
    appVersion: 'preview',
    languageCode: navigator.language.slice(0, 2),
  },
  getNow: () => new Date(),
  secureStorage: storage,
  preferenceStorage: storage,
  vault,
  network,
  biometrics: {
    isAvailable: async () => true,
    authenticate: async () => localStorage.getItem('preview.biometricsFail') === null,
  },
  hideInAppSwitcher: async () => undefined,
  playHaptic: () => undefined,
  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.download = name;
    link.click();
  },
  openUrl: logDestination,
  openAddressInMaps: logDestination,
  openSystemSettings: () => logDestination('its settings'),
  dateTimePicker,
  notifications,
  background,
  media,
};

import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps, DeviceServices } from '@/device/types';

import { createTestBackground } from './test-background';
import { createTestMedia } from './test-media';
import { createTestNetwork } from './test-network';
import { createTestNotifications } from './test-notifications';
import { createTestStorage } from './test-storage';
import { createTestVault } from './test-vault';

/** Thursday, 14 January 2027, 12:00 in Berlin. */
export const TEST_NOW = '2027-01-14T11:00:00Z';

/** Tests set a value with `fireEvent.changeText(screen.getByTestId('date-time-picker'), '09:30')`. */
function TestDateTimePicker({ onChange, onClose }: DateTimePickerProps) {
  return createElement(TextInput, {
    testID: 'date-time-picker',
    onChangeText(value) {
      onClose();
      onChange(value);
    },
  });
}

export function createTestDevice(initialNow = TEST_NOW) {
  let now = initialNow;
  return {
    info: { deviceName: 'Test phone', appVersion: '1.0.0', languageCode: 'en' },
    getNow: () => new Date(now),
    setNow: (timestamp: string) => void (now = timestamp),
    generateId: (): string => randomUUID(),
    generateKey: () => randomBytes(32).toString('hex'),
    hashText: async (text: string) => createHash('sha256').update(text).digest('hex'),
    secureStorage: createTestStorage(),
    preferenceStorage: createTestStorage(),
    vault: createTestVault(),
    network: createTestNetwork(),
    biometrics: {
      isAvailable: jest.fn(async () => true),
      authenticate: jest.fn(async (): Promise<boolean> => true),
    },
    hideInAppSwitcher: jest.fn(async () => undefined),
    playHaptic: jest.fn(),
    shareFile: jest.fn(),
    openUrl: jest.fn(),
    openAddressInMaps: jest.fn(),
    openSystemSettings: jest.fn(),
    dateTimePicker: { presentation: 'dialog', Component: TestDateTimePicker },
    notifications: createTestNotifications(),
    background: createTestBackground(),
    media: createTestMedia(),
  } satisfies DeviceServices & { setNow: unknown };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

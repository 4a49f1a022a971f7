import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

import type { DeviceServices } from './types';

const KEY_BYTE_COUNT = 32;

export const cryptoServices: Pick<DeviceServices, 'generateId' | 'generateKey' | 'hashText'> = {
  generateId: () => randomUUID(),
  generateKey() {
    const bytes = getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};

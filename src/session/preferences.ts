import { create } from 'zustand';

import type { KeyValueStorage } from '@/device/types';

const STORAGE_KEY = 'preferences';

export interface Preferences {
  language: 'system' | 'de' | 'en';
  theme: 'system' | 'light' | 'dark';
  /** The last organisation code, to prefill the sign-in form. */
  organisationCode: string;
}

/** Settings of the phone, not of a user. They hold nothing personal. */
export const usePreferences = create<Preferences>(() => ({
  language: 'system',
  theme: 'system',
  organisationCode: '',
}));

export async function loadPreferences(storage: KeyValueStorage): Promise<void> {
  usePreferences.setState(JSON.parse((await storage.get(STORAGE_KEY)) ?? '{}'));
}

export function savePreferences(storage: KeyValueStorage, changes: Partial<Preferences>): Promise<void> {
  usePreferences.setState(changes);
  return storage.set(STORAGE_KEY, JSON.stringify(usePreferences.getState()));
}

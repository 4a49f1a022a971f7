import type { KeyValueStorage } from '@/device/types';

export function createTestStorage(): KeyValueStorage {
  const valuesByKey = new Map<string, string>();
  return {
    get: async (key) => valuesByKey.get(key) ?? null,
    set: async (key, value) => void valuesByKey.set(key, value),
    remove: async (key) => void valuesByKey.delete(key),
  };
}

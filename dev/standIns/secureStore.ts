import type { SecureStore } from '../../src/platform/SecureStore';
import type { KeyValueStorage } from './keyValueStorage';

/** expo-secure-store rejects any other key. */
const KEY_PATTERN = /^[\w.-]+$/;

export function createStandInSecureStore(storage: KeyValueStorage): SecureStore {
  const getStorageKey = (key: string): string => {
    if (!KEY_PATTERN.test(key)) throw new Error(`SecureStore key "${key}" must match ${KEY_PATTERN.source}`);
    return `secureStore.${key}`;
  };
  return {
    getItem: async (key) => storage.getItem(getStorageKey(key)),
    async setItem(key, value) {
      storage.setItem(getStorageKey(key), value);
    },
  };
}

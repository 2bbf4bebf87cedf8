import type { SecureStorage, SettingsStorage } from '@/types/services';

/** The part of `Map` that the storage stand-ins need. */
export interface TextEntries {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
}

export function createMemorySettingsStorage(entries: TextEntries = new Map()): SettingsStorage {
  return {
    getString: (key) => entries.get(key),
    set: (key, value) => entries.set(key, value),
  };
}

export function createMemorySecureStorage(entries: TextEntries = new Map()): SecureStorage {
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => {
      entries.set(key, value);
    },
    deleteItem: async (key) => {
      entries.delete(key);
    },
  };
}

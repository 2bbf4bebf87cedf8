// Provides `localStorage` on a phone; a browser has its own.
import 'expo-sqlite/localStorage/install';

import type { TextEntries } from '@/dev/storage/memoryStorage';

/** Stand-in state that survives a reload. */
export const persistentEntries: TextEntries & { clear(): void } = {
  get: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  delete: (key) => localStorage.removeItem(key),
  clear: () => localStorage.clear(),
};

import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { createMemorySettingsStorage, type TextEntries } from '@/dev/storage/memoryStorage';
import { createPersistedStore } from '@/lib/settings/persistedStore';

/** A fake server's data, which survives a reload of the dev app. */
export function createFakeServerStore<State extends object>(
  entries: TextEntries,
  key: string,
  defaultState: State,
): StoreApi<State> {
  return createPersistedStore({
    storage: createMemorySettingsStorage(entries),
    key,
    schema: z.custom<State>(),
    defaultState,
  });
}

import type { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SettingsStorage } from '@/types/services';
import { parseJson } from '@/utils/parseJson';

interface PersistedStoreOptions<State> {
  storage: SettingsStorage;
  key: string;
  schema: z.ZodType<State, z.ZodTypeDef, unknown>;
  /** Used when nothing is stored under `key` or the stored value fails `schema`. */
  defaultState: State;
}

/** A zustand store that is read from `storage` once and written back as JSON on every change. */
export function createPersistedStore<State extends object>({
  storage,
  key,
  schema,
  defaultState,
}: PersistedStoreOptions<State>): StoreApi<State> {
  const storedState = schema.safeParse(parseJson(storage.getString(key) ?? '')).data;
  const store = createStore<State>(() => storedState ?? defaultState);
  store.subscribe((state) => storage.set(key, JSON.stringify(state)));
  return store;
}

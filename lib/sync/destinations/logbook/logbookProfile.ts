import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from '@/lib/settings/persistedStore';
import type { SettingsStorage } from '@/types/services';

export const genderSchema = z.enum(['M', 'F']).nullable().catch(null);

export type Gender = z.infer<typeof genderSchema>;
export type WeightClass = 'heavyweight' | 'lightweight';
export type LogbookProfileStore = StoreApi<{ gender: Gender }>;

const MAX_LIGHTWEIGHT_KG = { M: 75, F: 61.5 };

export function createLogbookProfileStore(storage: SettingsStorage): LogbookProfileStore {
  return createPersistedStore({
    storage,
    key: 'logbookProfile',
    schema: z.object({ gender: genderSchema }),
    defaultState: { gender: null },
  });
}

export function getWeightClass(weightKg: number | null, gender: Gender): WeightClass {
  if (weightKg === null || gender === null) return 'heavyweight';
  return weightKg <= MAX_LIGHTWEIGHT_KG[gender] ? 'lightweight' : 'heavyweight';
}

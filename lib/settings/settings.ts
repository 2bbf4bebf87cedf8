import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from '@/lib/settings/persistedStore';
import type { SettingsStorage } from '@/types/services';
import { type Settings, THEME_PREFERENCES, UNIT_SYSTEMS } from '@/types/settings';

// Each field has its own fallback, so that a missing or invalid one leaves the others intact.
const settingsSchema: z.ZodType<Settings, z.ZodTypeDef, unknown> = z.object({
  maxHr: z.number().int().positive().nullable().catch(null),
  birthYear: z.number().int().positive().nullable().catch(null),
  weightKg: z.number().positive().nullable().catch(null),
  units: z.enum(UNIT_SYSTEMS).catch('metric'),
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  defaultTargetPace: z.number().positive().nullable().catch(null),
  lastMonitorId: z.string().nullable().catch(null),
  lastMonitorName: z.string().nullable().catch(null),
  lastLivePageId: z.string().nullable().catch(null),
  hasCompletedFirstRun: z.boolean().catch(false),
  isWatchEnabled: z.boolean().catch(false),
});

export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(storage: SettingsStorage): SettingsStore {
  return createPersistedStore({
    storage,
    key: 'settings',
    schema: settingsSchema,
    defaultState: settingsSchema.parse({}),
  });
}

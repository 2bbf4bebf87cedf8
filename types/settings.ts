export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  /** The rower's own figure. Read the effective value with `getMaxHeartRate`. */
  maxHr: number | null;
  /** Stored in place of the age, which would go stale. */
  birthYear: number | null;
  weightKg: number | null;
  units: UnitSystem;
  theme: ThemePreference;
  defaultTargetPace: number | null;
  lastMonitorId: string | null;
  lastMonitorName: string | null;
  lastLivePageId: string | null;
  /** True once the rower has connected a monitor or declined to on first run. */
  hasCompletedFirstRun: boolean;
  isWatchEnabled: boolean;
}

import { useStore } from 'zustand';

import { useRuntime } from '@/lib/hooks/useRuntime';
import { getWeightClass, type WeightClass } from '@/lib/sync/destinations/logbook/logbookProfile';
import { useSettingsStore } from '@/stores/settingsStore';

export function useWeightClass(): WeightClass {
  const weightKg = useSettingsStore((settings) => settings.weightKg);
  const gender = useStore(useRuntime().logbook.profile, (profile) => profile.gender);
  return getWeightClass(weightKg, gender);
}

import { getZoneLowerBounds } from '@/lib/analysis/heartRateZones';
import { getMaxHeartRate } from '@/lib/analysis/maxHeartRate';
import { useSettingsStore } from '@/stores/settingsStore';

export function useZoneLowerBounds(): number[] {
  return getZoneLowerBounds(useSettingsStore(getMaxHeartRate));
}

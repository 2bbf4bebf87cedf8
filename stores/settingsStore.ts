import { useStore } from 'zustand';

import { useRuntime } from '@/lib/hooks/useRuntime';
import type { Settings } from '@/types/settings';

export function useSettingsStore<Selected>(selector: (settings: Settings) => Selected): Selected {
  return useStore(useRuntime().settings, selector);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useRuntime().settings.setState;
}

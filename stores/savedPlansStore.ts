import { useStore } from 'zustand';

import { useRuntime } from '@/lib/hooks/useRuntime';
import type { SavedPlansState } from '@/lib/plans/savedPlans';

export function useSavedPlansStore<Selected>(
  selector: (state: SavedPlansState) => Selected,
): Selected {
  return useStore(useRuntime().savedPlans.store, selector);
}

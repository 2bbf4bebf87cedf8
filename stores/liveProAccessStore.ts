import { useEffect } from 'react';
import { create } from 'zustand';

import { useIsPro } from '@/stores/entitlementStore';

const useLiveProAccessStore = create<{ unlockedWorkoutId: string | null }>(() => ({
  unlockedWorkoutId: null,
}));

/** Records that the rower subscribed during `workoutId`, so that a lapse locks nothing until it ends. */
export function useRetainProAccess(workoutId: string): void {
  const isPro = useIsPro();
  useEffect(() => {
    if (isPro) useLiveProAccessStore.setState({ unlockedWorkoutId: workoutId });
  }, [isPro, workoutId]);
}

export function useHasProAccess(workoutId: string): boolean {
  const isPro = useIsPro();
  const isRetained = useLiveProAccessStore((state) => state.unlockedWorkoutId === workoutId);
  return isPro || isRetained;
}

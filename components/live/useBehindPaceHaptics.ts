import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';

import { isBehindTarget } from '@/lib/analysis/paceBoat';
import { useRuntime } from '@/lib/hooks/useRuntime';

const MIN_HAPTIC_INTERVAL_S = 20;

/** Signals each fall behind the target, at most every 20 s of the monitor's clock. */
export function useBehindPaceHaptics(): void {
  const { store } = useRuntime().recorder;
  useEffect(() => {
    let wasBehind = false;
    let lastHapticElapsedS = -Infinity;
    return store.subscribe(({ liveWorkout }) => {
      if (liveWorkout === null) return;
      const isBehind = isBehindTarget(liveWorkout);
      const isDue = liveWorkout.elapsedS - lastHapticElapsedS >= MIN_HAPTIC_INTERVAL_S;
      if (isBehind && !wasBehind && isDue) {
        lastHapticElapsedS = liveWorkout.elapsedS;
        void notificationAsync(NotificationFeedbackType.Warning);
      }
      wasBehind = isBehind;
    });
  }, [store]);
}

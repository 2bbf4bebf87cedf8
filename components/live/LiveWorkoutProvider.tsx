import { useFocusEffect } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';

import { LiveWorkoutContext } from '@/components/live/useLiveWorkout';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { RecorderState } from '@/types/live';

interface LiveWorkoutProviderProps {
  /** Rendered when the screen opens without a live workout. */
  fallback: ReactElement;
  children: ReactNode;
}

/** Follows the recorder only while the screen is focused, so that a covered screen does not render. */
export function LiveWorkoutProvider({
  fallback,
  children,
}: LiveWorkoutProviderProps): ReactElement {
  const { store } = useRuntime().recorder;
  const [workout, setWorkout] = useState(store.getState().liveWorkout);

  useFocusEffect(
    useCallback(() => {
      function updateWorkout({ liveWorkout }: RecorderState): void {
        // The final values stay on screen during the transition to the Summary.
        if (liveWorkout !== null) setWorkout(liveWorkout);
      }
      updateWorkout(store.getState());
      return store.subscribe(updateWorkout);
    }, [store]),
  );

  if (workout === null) return fallback;
  return <LiveWorkoutContext value={workout}>{children}</LiveWorkoutContext>;
}

import { createContext, useContext } from 'react';

import type { LiveWorkout } from '@/types/live';

export const LiveWorkoutContext = createContext<LiveWorkout | null>(null);

/** The workout that the Live screen shows. It changes at most once a status sample. */
export function useLiveWorkout(): LiveWorkout {
  const workout = useContext(LiveWorkoutContext);
  if (workout === null) throw new Error('useLiveWorkout requires an ancestor LiveWorkoutProvider');
  return workout;
}

import { sort } from 'd3-array';

import { getEffortTotals } from '@/lib/analysis/effortStandards';
import { usePersonalBests } from '@/lib/hooks/usePersonalBests';
import type { PersonalBest } from '@/types/analysis';

/** The personal bests that a workout holds, longest first. Every workout shares one cached query. */
export function useWorkoutBests(workoutId: string): PersonalBest[] {
  const bests = usePersonalBests().data?.filter(({ workout }) => workout.id === workoutId) ?? [];
  return sort(bests, (best) => -getEffortTotals(best).distanceM);
}

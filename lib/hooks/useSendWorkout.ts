import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { listStrokes } from '@/lib/db/strokeRepository';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { WorkoutPlan } from '@/types/plan';
import type { Workout } from '@/types/workout';

const MUTATION_KEY = ['sendWorkout'];

export interface WorkoutRequest {
  plan: WorkoutPlan;
  /** The saved workout that the pace boat replays. */
  opponentWorkout?: Workout;
}

export function useSendWorkout(): UseMutationResult<void, Error, WorkoutRequest> {
  const { database, recorder, savedPlans } = useRuntime();
  return useMutation({
    mutationKey: MUTATION_KEY,
    gcTime: 0,
    async mutationFn({ plan, opponentWorkout }) {
      if (opponentWorkout === undefined) {
        await recorder.sendWorkout(plan);
        savedPlans.addRecent(plan);
      } else {
        const strokes = await listStrokes(database, opponentWorkout.id);
        await recorder.sendWorkout(plan, { workout: opponentWorkout, strokes });
      }
    },
  });
}

/** True while any screen is sending a workout. */
export function useIsSendingWorkout(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

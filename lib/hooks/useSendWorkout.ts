import { listStrokes } from '@/lib/db/strokeRepository';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { WorkoutPlan } from '@/types/plan';
import type { Workout } from '@/types/workout';

/** A race against `opponentWorkout` is not added to the recent plans, which hold no opponent. */
export function useSendWorkout(): (plan: WorkoutPlan, opponentWorkout?: Workout) => Promise<void> {
  const { database, recorder, savedPlans } = useRuntime();
  return async (plan, opponentWorkout) => {
    if (opponentWorkout === undefined) {
      await recorder.sendWorkout(plan);
      savedPlans.addRecent(plan);
    } else {
      const strokes = await listStrokes(database, opponentWorkout.id);
      await recorder.sendWorkout(plan, { workout: opponentWorkout, strokes });
    }
  };
}

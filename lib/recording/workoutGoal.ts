import type { Opponent, PlannedInterval, WorkoutPlan } from '@/types/plan';

/** What the rower aims for. The monitor reports none of this. */
export interface WorkoutGoal {
  /** Null for a workout set on the monitor. */
  plan: WorkoutPlan | null;
  opponent: Opponent | null;
  /** Target paces set during the workout, the latest first. */
  paceChanges: readonly { firstIntervalIndex: number; targetPace: number | null }[];
}

export const NO_GOAL: WorkoutGoal = { plan: null, opponent: null, paceChanges: [] };

export function getPlannedIntervals({ plan }: WorkoutGoal): readonly PlannedInterval[] {
  return plan?.type === 'intervals' ? plan.intervals : [];
}

/** `intervalIndex` is 0 outside interval workouts. */
export function getTargetPace(goal: WorkoutGoal, intervalIndex: number): number | null {
  const { plan, paceChanges } = goal;
  const change = paceChanges.find(({ firstIntervalIndex }) => firstIntervalIndex <= intervalIndex);
  const planned = plan?.type === 'intervals' ? plan.intervals[intervalIndex] : plan;
  return (change ?? planned)?.targetPace ?? null;
}

export function changeTargetPace<Goal extends WorkoutGoal>(
  goal: Goal,
  firstIntervalIndex: number,
  targetPace: number | null,
): Goal {
  const earlier = goal.paceChanges.filter(
    (change) => change.firstIntervalIndex < firstIntervalIndex,
  );
  return { ...goal, paceChanges: [{ firstIntervalIndex, targetPace }, ...earlier] };
}

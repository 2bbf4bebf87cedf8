import { isActiveState } from '@/lib/monitor/workoutState';
import { MonitorWorkoutType, WorkoutState } from '@/types/monitorEnums';
import type { StatusPacket } from '@/types/monitorPackets';
import type { WorkoutPlan } from '@/types/plan';
import type { WorkoutType } from '@/types/workout';

/** 9:59:59 */
export const MAX_MONITOR_DURATION_S = 35_999;

const MONITOR_TYPES: Record<WorkoutType, MonitorWorkoutType[]> = {
  justRow: [MonitorWorkoutType.JustRow, MonitorWorkoutType.JustRowWithSplits],
  distance: [MonitorWorkoutType.Distance, MonitorWorkoutType.DistanceWithSplits],
  time: [MonitorWorkoutType.Time, MonitorWorkoutType.TimeWithSplits],
  intervals: [MonitorWorkoutType.VariableIntervals],
};

/** The app accepts 10:00:00, which is one second more than the monitor does. */
export function limitPlanDuration(plan: WorkoutPlan): WorkoutPlan {
  if (plan.type !== 'time' || plan.targetValue <= MAX_MONITOR_DURATION_S) return plan;
  return { ...plan, targetValue: MAX_MONITOR_DURATION_S };
}

/** An active state also counts, because the rower can start before the next status sample. */
export function isPlanLoaded(status: StatusPacket, plan: WorkoutPlan): boolean {
  const { workoutState, workoutType, target } = status;
  if (workoutState !== WorkoutState.Waiting && !isActiveState(workoutState)) return false;
  if (!MONITOR_TYPES[plan.type].includes(workoutType)) return false;
  if (plan.type === 'justRow') return true;

  const expectedTarget = plan.type === 'intervals' ? plan.intervals[0] : plan;
  return target?.type === expectedTarget.type && target.targetValue === expectedTarget.targetValue;
}

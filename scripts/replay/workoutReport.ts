import { listBestEfforts } from '@/lib/db/bestEffortRepository';
import { listSplits } from '@/lib/db/splitRepository';
import { listStrokes } from '@/lib/db/strokeRepository';
import { selectWorkouts } from '@/lib/db/workoutRepository';
import type { Database } from '@/types/database';
import type { Workout } from '@/types/workout';

type ReportedField =
  | 'type'
  | 'status'
  | 'endReason'
  | 'isContinued'
  | 'distanceM'
  | 'durationS'
  | 'avgRate'
  | 'maxHr'
  | 'dragFactor';

export interface WorkoutReport extends Pick<Workout, ReportedField> {
  splitCount: number;
  strokeCount: number;
  forceCurveCount: number;
  /** `<metres>m` maps to seconds, and `<seconds>s` to metres. */
  bestEfforts: Record<string, number>;
}

async function createReport(database: Database, workout: Workout): Promise<WorkoutReport> {
  const strokes = await listStrokes(database, workout.id);
  const bestEfforts = await listBestEfforts(database, workout.id);
  return {
    type: workout.type,
    status: workout.status,
    endReason: workout.endReason,
    isContinued: workout.isContinued,
    distanceM: workout.distanceM,
    durationS: workout.durationS,
    avgRate: workout.avgRate,
    maxHr: workout.maxHr,
    dragFactor: workout.dragFactor,
    splitCount: (await listSplits(database, workout.id)).length,
    strokeCount: strokes.length,
    forceCurveCount: strokes.filter(({ forceCurve }) => forceCurve.length > 0).length,
    bestEfforts: Object.fromEntries(bestEfforts.map(({ key, value }) => [key, value])),
  };
}

/** Oldest first. */
export async function listWorkoutReports(database: Database): Promise<WorkoutReport[]> {
  const workouts = await selectWorkouts(database, 'ORDER BY workoutKey', []);
  return Promise.all(workouts.map((workout) => createReport(database, workout)));
}

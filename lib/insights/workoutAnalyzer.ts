import { findBestEfforts } from '@/lib/analysis/bestEfforts';
import { createHeartRateHistogram } from '@/lib/analysis/heartRateZones';
import { analyzePacing } from '@/lib/analysis/pacing';
import { findStaleWorkout, storeAnalysis } from '@/lib/db/analysisRepository';
import { replaceBestEfforts } from '@/lib/db/bestEffortRepository';
import { listSplits } from '@/lib/db/splitRepository';
import { listStrokeSamples } from '@/lib/db/strokeRepository';
import type { WorkoutWriter } from '@/lib/db/workoutWriter';
import type { AnalysisInput } from '@/types/analysis';
import type { Database, SqlConnection } from '@/types/database';
import { createEmitter, type Emitter } from '@/utils/emitter';

// A batch holds the database, so it is kept short; the recorder and screens run between batches.
const MAX_BATCH_WORKOUT_COUNT = 20;
const MAX_BATCH_STROKE_COUNT = 8000;
const BATCH_DELAY_MS = 40;
const RETRY_DELAY_MS = 10_000;

export interface WorkoutAnalyzer {
  /** Calls the listener after each batch of results has committed. */
  subscribe: Emitter<void>['subscribe'];
  dispose(): void;
}

export async function analyzeWorkout(
  transaction: SqlConnection,
  input: AnalysisInput,
): Promise<void> {
  const { id, startedAt } = input.workout;
  const workoutKey = await storeAnalysis(transaction, id, {
    heartRateHistogram: createHeartRateHistogram(input),
    pacing: analyzePacing(input),
  });
  await replaceBestEfforts(transaction, workoutKey, startedAt, findBestEfforts(input));
}

/**
 * Returns the count of workouts analysed. Reading and storing share one transaction, so that an
 * amendment or a deletion cannot come between them.
 */
export function analyzeBatch(database: Database): Promise<number> {
  return database.runTransaction(async (transaction) => {
    let workoutCount = 0;
    let strokeCount = 0;
    while (workoutCount < MAX_BATCH_WORKOUT_COUNT && strokeCount < MAX_BATCH_STROKE_COUNT) {
      const workout = await findStaleWorkout(transaction);
      if (workout === null) break;
      const splits = await listSplits(transaction, workout.id);
      const strokes = await listStrokeSamples(transaction, workout.id);
      await analyzeWorkout(transaction, { workout, splits, strokes });
      workoutCount += 1;
      strokeCount += strokes.length;
    }
    return workoutCount;
  });
}

/** Keeps the stored analysis of every saved workout current, from launch on. */
export function createWorkoutAnalyzer({
  database,
  workoutWriter,
}: {
  database: Database;
  workoutWriter: WorkoutWriter;
}): WorkoutAnalyzer {
  const changes = createEmitter();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  function scheduleBatch(delayMs: number): void {
    if (!isDisposed) timer ??= setTimeout(runBatch, delayMs);
  }

  async function runBatch(): Promise<void> {
    timer = undefined;
    try {
      if ((await analyzeBatch(database)) === 0) return;
    } catch {
      // The rollback left the workouts stale, so the next batch finds them again.
      scheduleBatch(RETRY_DELAY_MS);
      return;
    }
    scheduleBatch(BATCH_DELAY_MS);
    changes.emit();
  }

  const unsubscribe = workoutWriter.subscribe(({ type }) => {
    if (type === 'saved' || type === 'amended') scheduleBatch(BATCH_DELAY_MS);
  });
  scheduleBatch(BATCH_DELAY_MS);

  return {
    subscribe: changes.subscribe,
    dispose() {
      isDisposed = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}

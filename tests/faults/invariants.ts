import { sum } from 'd3-array';
import assert from 'node:assert/strict';

import { getStrokeSignature } from '@/tests/faults/strokeTracker';

/** The monitor reports splits and summaries in whole metres. */
const ROUNDING_TOLERANCE_M = 1;

export async function assertJobsHaveSavedWorkouts(database) {
  const jobs = await database.getAllAsync(
    "SELECT * FROM syncJobs WHERE workoutId NOT IN (SELECT id FROM workouts WHERE status = 'saved')",
    [],
  );
  assert.equal(jobs.length, 0, `Jobs for unsaved workouts: ${JSON.stringify(jobs)}`);
}

export function assertStrokesStoredOnce(records, receivedStrokes) {
  const unmatchedStrokes = [...receivedStrokes].sort((a, b) => b.isRequired - a.isRequired);
  for (const stroke of records.flatMap((record) => record.strokes)) {
    const signature = getStrokeSignature(stroke);
    const index = unmatchedStrokes.findIndex((received) => received.signature === signature);
    assert.ok(index >= 0, `Stroke ${signature} is stored more often than it was rowed`);
    unmatchedStrokes.splice(index, 1);
  }
  const lostStrokes = unmatchedStrokes.filter((stroke) => stroke.isRequired);
  assert.equal(lostStrokes.length, 0, `Lost strokes: ${JSON.stringify(lostStrokes)}`);
}

export function assertDistanceCountedOnce(records, snapshot, { isComplete }) {
  const excessM = sum(records, ({ workout }) => workout.distanceM) - snapshot.distanceM;
  const toleranceM = ROUNDING_TOLERANCE_M * Math.max(records.length, snapshot.splits.length);
  assert.ok(excessM <= toleranceM, `${excessM} m more saved than rowed`);
  if (isComplete) assert.ok(excessM >= -toleranceM, `${-excessM} m rowed but not saved`);
}

export function assertRecordConsistent({ workout, splits, strokes }) {
  assert.equal(workout.status, 'saved');
  assert.ok(workout.distanceM > 0 && workout.endedAt >= workout.startedAt);
  const toleranceM = ROUNDING_TOLERANCE_M * (splits.length + 2);
  const splitDistanceM = sum(splits, (split) => split.distanceM);
  assert.ok(
    Math.abs(splitDistanceM - workout.distanceM) <= toleranceM,
    `Splits cover ${splitDistanceM} m of ${workout.distanceM} m`,
  );
  for (const [index, stroke] of strokes.entries()) {
    const previous = strokes[index - 1] ?? { t: 0, distanceM: 0 };
    assert.equal(stroke.index, index);
    assert.ok(
      stroke.t >= previous.t && stroke.distanceM >= previous.distanceM,
      `Stroke ${index} lies before its predecessor`,
    );
    assert.ok(
      stroke.distanceM <= workout.distanceM + toleranceM && stroke.intervalIndex < splits.length,
      `Stroke ${index} lies outside the workout`,
    );
  }
}

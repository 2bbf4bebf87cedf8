import { group } from 'd3-array';

import { EFFORT_STANDARDS, getEffortSpeed } from '@/lib/analysis/effortStandards';
import { type IndexedRun, indexRun } from '@/lib/analysis/lagIndex';
import { listSampleRuns } from '@/lib/analysis/sampleRuns';
import { START_POSITION } from '@/lib/analysis/timeline';
import { findBestWindow } from '@/lib/analysis/windowSearch';
import type { AnalysisInput, BestEffort, EffortStandard } from '@/types/analysis';
import type { PieceTarget } from '@/types/plan';
import type { Split, Workout } from '@/types/workout';
import { truncateToInteger, truncateToTenth } from '@/utils/math';
import { getTargetFraction } from '@/utils/pieceTarget';

type Totals = Pick<Workout, 'distanceM' | 'durationS'>;

/** A continuous workout or one interval. */
interface Piece {
  scope: 'workout' | 'interval';
  /** The monitor's totals, if the piece was rowed whole on a clock that never stopped. */
  result: Totals | null;
  runs: IndexedRun[];
}

function matchesTarget(totals: Totals, target: PieceTarget): boolean {
  return getTargetFraction(target, totals) === 1;
}

function isWholePiece({ workout, strokes }: AnalysisInput): boolean {
  const { type, targetValue } = workout;
  if (workout.isContinued) return false;
  if (workout.source === 'imported' && strokes.length === 0) return true;
  if ((type !== 'distance' && type !== 'time') || targetValue === null) return false;
  return matchesTarget(workout, { type, targetValue });
}

function isWholeInterval({ intervals }: Workout, split: Split): boolean {
  const target = intervals?.at(split.index);
  return !split.isEstimated && target !== undefined && matchesTarget(split, target);
}

function createContinuousPiece(input: AnalysisInput): Piece {
  const { workout, strokes } = input;
  const finish = { t: workout.durationS, distanceM: workout.distanceM };
  return {
    scope: 'workout',
    result: isWholePiece(input) ? workout : null,
    runs: listSampleRuns(strokes, START_POSITION, finish).map(indexRun),
  };
}

function listIntervalPieces({ workout, splits, strokes }: AnalysisInput): Piece[] {
  const strokesByInterval = group(strokes, (stroke) => stroke.intervalIndex);
  let finish = START_POSITION;
  return splits.map((split) => {
    const start = finish;
    finish = { t: start.t + split.durationS, distanceM: start.distanceM + split.distanceM };
    const intervalStrokes = strokesByInterval.get(split.index) ?? [];
    const lastKnownPosition = split.isEstimated
      ? (intervalStrokes.findLast((stroke) => !stroke.isRest) ?? start)
      : finish;
    return {
      scope: 'interval',
      result: isWholeInterval(workout, split) ? split : null,
      runs: listSampleRuns(intervalStrokes, start, lastKnownPosition).map(indexRun),
    };
  });
}

function findBestEffort(pieces: readonly Piece[], standard: EffortStandard): BestEffort | null {
  const isDistance = standard.type === 'distance';
  let bestEffort: BestEffort | null = null;

  function compareCandidate(exactValue: number | null, scope: BestEffort['scope']): void {
    if (exactValue === null) return;
    const value = isDistance ? truncateToTenth(exactValue) : truncateToInteger(exactValue);
    if (value <= 0) return;
    const effort = { key: standard.key, value, scope };
    if (bestEffort === null || getEffortSpeed(effort) > getEffortSpeed(bestEffort)) {
      bestEffort = effort;
    }
  }

  for (const { scope, result, runs } of pieces) {
    if (result !== null && matchesTarget(result, standard)) {
      compareCandidate(isDistance ? result.durationS : result.distanceM, scope);
    } else {
      for (const run of runs) compareCandidate(findBestWindow(run, standard), 'window');
    }
  }
  return bestEffort;
}

/** The workout's best effort at each standard that it covers, in time linear in its strokes. */
export function findBestEfforts(input: AnalysisInput): BestEffort[] {
  const pieces =
    input.workout.type === 'intervals' ? listIntervalPieces(input) : [createContinuousPiece(input)];
  return EFFORT_STANDARDS.map((standard) => findBestEffort(pieces, standard)).filter(
    (effort) => effort !== null,
  );
}

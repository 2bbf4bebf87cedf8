import { mean } from 'd3-array';

import { SMOOTHED_STROKE_COUNT } from '@/lib/analysis/pace';
import {
  interpolatePosition,
  type Position,
  type PositionAxis,
  POSITION_BISECTORS,
  START_POSITION,
} from '@/lib/analysis/timeline';
import type { Opponent } from '@/types/plan';
import type { Stroke } from '@/types/workout';

function countStrokesUpTo(strokes: readonly Stroke[], axis: PositionAxis, value: number): number {
  return POSITION_BISECTORS[axis].right(strokes, value);
}

/** Interpolates between strokes. Past its finish, the opponent continues at its average speed. */
function findPosition({ workout, strokes }: Opponent, axis: PositionAxis, value: number): Position {
  const finish: Position = { t: workout.durationS, distanceM: workout.distanceM };
  const nextIndex = countStrokesUpTo(strokes, axis, value);
  const isPastFinish = value >= finish[axis];
  const from = isPastFinish ? START_POSITION : (strokes[nextIndex - 1] ?? START_POSITION);
  const to = isPastFinish ? finish : (strokes[nextIndex] ?? finish);
  return interpolatePosition(from, to, axis, value);
}

export function getOpponentDistanceAt(opponent: Opponent, elapsedS: number): number {
  return findPosition(opponent, 't', elapsedS).distanceM;
}

export function getOpponentTimeAt(opponent: Opponent, distanceM: number): number {
  return findPosition(opponent, 'distanceM', distanceM).t;
}

/** The mean pace of the opponent's last three strokes, as the rower's own pace is smoothed. */
export function getOpponentPaceAt({ workout, strokes }: Opponent, elapsedS: number): number {
  const endIndex = countStrokesUpTo(strokes, 't', elapsedS);
  const recentStrokes = strokes.slice(Math.max(0, endIndex - SMOOTHED_STROKE_COUNT), endIndex);
  return (
    mean(recentStrokes.map((stroke) => stroke.pace).filter((pace) => pace > 0)) ?? workout.avgPace
  );
}

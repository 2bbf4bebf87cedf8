import { bisector, mean } from 'd3-array';

import type { Opponent } from '@/types/plan';
import type { Stroke } from '@/types/workout';

const SMOOTHED_STROKE_COUNT = 3;

type Position = Pick<Stroke, 't' | 'distanceM'>;
type Axis = keyof Position;

const START: Position = { t: 0, distanceM: 0 };

function countStrokesUpTo(strokes: readonly Stroke[], axis: Axis, value: number): number {
  return bisector((stroke: Stroke) => stroke[axis]).right(strokes, value);
}

/** Interpolates between strokes. Past its finish, the opponent continues at its average speed. */
function findPosition({ workout, strokes }: Opponent, axis: Axis, value: number): Position {
  const finish: Position = { t: workout.durationS, distanceM: workout.distanceM };
  const nextIndex = countStrokesUpTo(strokes, axis, value);
  const isPastFinish = value >= finish[axis];
  const from = isPastFinish ? START : (strokes[nextIndex - 1] ?? START);
  const to = isPastFinish ? finish : (strokes[nextIndex] ?? finish);
  const fraction = (value - from[axis]) / (to[axis] - from[axis]);
  return {
    t: from.t + fraction * (to.t - from.t),
    distanceM: from.distanceM + fraction * (to.distanceM - from.distanceM),
  };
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

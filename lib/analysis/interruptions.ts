import { cumsum } from 'd3-array';

import { MAX_STROKE_DISTANCE_M } from '@/lib/analysis/sampleRuns';
import type { WorkoutRecord } from '@/types/workout';

/** A range of work distance without strokes. That of a rest or a pause is empty. */
interface Interruption {
  type: 'gap' | 'pause' | 'rest';
  fromM: number;
  toM: number;
}

function listRests({ splits }: WorkoutRecord): Interruption[] {
  const endsM = cumsum(splits, (split) => split.distanceM);
  return splits
    .slice(0, -1)
    .flatMap((split, index) =>
      split.restDurationS > 0 ? { type: 'rest', fromM: endsM[index], toM: endsM[index] } : [],
    );
}

function listGapsAndPauses({ strokes }: WorkoutRecord): Interruption[] {
  return strokes.flatMap((stroke, index): Interruption[] => {
    const previous = index > 0 ? strokes[index - 1] : { ...stroke, distanceM: 0 };
    const fromM = previous.distanceM;
    if (stroke.isAfterGap && stroke.distanceM > fromM) {
      return [{ type: 'gap', fromM, toM: stroke.distanceM }];
    }
    const isAfterPause =
      stroke.segmentIndex !== previous.segmentIndex &&
      stroke.intervalIndex === previous.intervalIndex;
    return isAfterPause && !stroke.isRest ? [{ type: 'pause', fromM, toM: fromM }] : [];
  });
}

/** No stroke can carry `isAfterGap` when the connection returned only after the finish. */
function listFinalGap({ workout, strokes }: WorkoutRecord): Interruption[] {
  const fromM = strokes[strokes.length - 1]?.distanceM ?? 0;
  const toM = workout.distanceM;
  return toM - fromM > MAX_STROKE_DISTANCE_M ? [{ type: 'gap', fromM, toM }] : [];
}

/** In order of distance. */
export function listInterruptions(record: WorkoutRecord): Interruption[] {
  return [...listRests(record), ...listGapsAndPauses(record), ...listFinalGap(record)].sort(
    (first, second) => first.fromM - second.fromM,
  );
}

import { type ReactElement, useMemo } from 'react';

import { PACE_AXIS } from '@/components/charts/axes';
import {
  createPaceStat,
  getAveragePaceStat,
  getProjectionStat,
  getSplitColor,
  getTimeStat,
} from '@/components/live/liveStats';
import { formatSplitCaption } from '@/components/live/liveText';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { ProPageLayout } from '@/components/live-pro/ProPageLayout';
import { SeriesChart } from '@/components/live-pro/SeriesChart';
import { useStrokeSummary } from '@/components/live-pro/useStrokeSummary';
import { summarizeStrokes } from '@/lib/analysis/strokeSummary';
import type { LiveWorkout } from '@/types/live';

/** The target line spans the workout, unless its intervals have different targets. */
function getTargetStartM({ plan, piece, distanceM }: LiveWorkout): number {
  const hasOtherTargets =
    plan?.type === 'intervals' &&
    plan.intervals.some(({ targetPace }) => targetPace !== piece.targetPace);
  return hasOtherTargets ? Math.round(distanceM - piece.distanceM) : 0;
}

export function PaceChartPage(): ReactElement {
  const workout = useLiveWorkout();
  const points = useStrokeSummary().series.pace;
  const { opponent } = workout;
  const { targetPace } = workout.piece;
  const fromX = getTargetStartM(workout);
  const toX = points.at(-1)?.x ?? 0;

  const reference = useMemo(() => {
    if (opponent !== null) {
      return {
        comparisonPoints: summarizeStrokes(opponent.strokes).series.pace.filter(
          ({ x }) => x <= toX,
        ),
      };
    }
    return { targets: targetPace === null || toX < fromX ? [] : [{ fromX, toX, y: targetPace }] };
  }, [opponent, targetPace, fromX, toX]);

  return (
    <ProPageLayout
      mainStat={{
        ...createPaceStat(workout.pace, formatSplitCaption(workout)),
        color: getSplitColor(workout),
      }}
      detailStats={[getAveragePaceStat(workout), getTimeStat(workout), getProjectionStat(workout)]}
    >
      <SeriesChart title="Pace" points={points} yAxis={PACE_AXIS} {...reference} />
    </ProPageLayout>
  );
}

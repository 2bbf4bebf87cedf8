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
import type { ChartTarget } from '@/types/chart';
import type { WorkoutPlan } from '@/types/plan';

/** One line for each interval. `currentTargetPace` wins, because it can be changed mid-row. */
function listTargets(
  intervalEndsM: (number | null)[],
  plan: WorkoutPlan | null,
  currentIndex: number,
  currentTargetPace: number | null,
): ChartTarget[] {
  const intervals = plan?.type === 'intervals' ? plan.intervals : [];
  return intervalEndsM.flatMap((toX, index) => {
    const fromX = index === 0 ? 0 : intervalEndsM[index - 1];
    const y =
      index === currentIndex ? currentTargetPace : (intervals.at(index)?.targetPace ?? null);
    return fromX === null || toX === null || y === null ? [] : { fromX, toX, y };
  });
}

export function PaceChartPage(): ReactElement {
  const workout = useLiveWorkout();
  const { series, intervalEndsM } = useStrokeSummary();
  const { opponent, isContinued } = workout;
  const { targetPace } = workout.piece;
  const points = series.pace;
  // The intervals of a continued workout are numbered from its own start, not the plan's.
  const plan = isContinued ? null : workout.plan;
  const currentIndex = isContinued ? intervalEndsM.length - 1 : (workout.interval?.index ?? 0);

  const reference = useMemo(() => {
    if (opponent === null) {
      return { targets: listTargets(intervalEndsM, plan, currentIndex, targetPace) };
    }
    const distanceM = points.at(-1)?.x ?? 0;
    return {
      comparisonPoints: summarizeStrokes(opponent.strokes).series.pace.filter(
        ({ x }) => x <= distanceM,
      ),
    };
  }, [opponent, points, intervalEndsM, plan, currentIndex, targetPace]);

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

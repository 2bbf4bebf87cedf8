import { convertPaceToWatts, getDistanceAtPace, getDurationAtPace } from '@/lib/analysis/pace';
import { areIntervalsEqual } from '@/lib/plans/intervals';
import type { PlannedInterval, WorkoutPlan } from '@/types/plan';
import {
  formatDistance,
  formatDuration,
  formatInteger,
  formatPace,
  formatPreciseDuration,
  joinDetails,
} from '@/utils/format';
import { formatPieceTarget, formatPlanTitle } from '@/utils/formatWorkout';

const MAX_LISTED_INTERVAL_COUNT = 3;

/** "@ 2:04" or "@ 1:52.5" after `title`, if there is a target pace. */
function appendTargetPace(title: string, targetPace: number | null): string {
  return targetPace === null ? title : `${title} @ ${formatPace(targetPace).replace(/\.0$/, '')}`;
}

/** "500 m @ 1:50" */
export function formatIntervalLabel(interval: PlannedInterval): string {
  return appendTargetPace(formatPieceTarget(interval), interval.targetPace);
}

export function formatRest(restDurationS: number): string {
  return restDurationS === 0 ? 'No rest' : `${formatDuration(restDurationS)} rest`;
}

/** "5,000 m @ 2:04", "4 × 1,000 m", "1,000 m + 500 m" or "5 intervals" */
function formatPlanLabel(plan: WorkoutPlan): string {
  const title = formatPlanTitle(plan);
  if (plan.type !== 'intervals') return appendTargetPace(title, plan.targetPace);

  const { intervals } = plan;
  if (areIntervalsEqual(intervals)) return appendTargetPace(title, intervals[0].targetPace);
  return intervals.length > MAX_LISTED_INTERVAL_COUNT
    ? title
    : intervals.map(formatPieceTarget).join(' + ');
}

/** As `formatPlanLabel`, with the rest of equal intervals: "4 × 1,000 m · 2:00 rest". */
export function formatPlanDetails(plan: WorkoutPlan): string {
  const hasEqualRests = plan.type === 'intervals' && areIntervalsEqual(plan.intervals);
  return joinDetails([
    formatPlanLabel(plan),
    hasEqualRests && formatRest(plan.intervals[0].restDurationS),
  ]);
}

/** `formatPlanLabel`, or `formatPlanDetails` if that label appears twice among `plans`. */
export function formatDistinctPlanLabel(plan: WorkoutPlan, plans: readonly WorkoutPlan[]): string {
  const label = formatPlanLabel(plan);
  const matchCount = plans.filter((candidate) => formatPlanLabel(candidate) === label).length;
  return matchCount > 1 ? formatPlanDetails(plan) : label;
}

function formatResultAtPace(plan: WorkoutPlan, pace: number): string | null {
  if (plan.type === 'justRow') return null;
  const { type, targetValue } = plan.type === 'intervals' ? plan.intervals[0] : plan;
  const result =
    type === 'distance'
      ? formatPreciseDuration(getDurationAtPace(targetValue, pace))
      : formatDistance(getDistanceAtPace(targetValue, pace));
  if (plan.type === 'intervals') return `${result} each`;
  return `${type === 'distance' ? 'Finishes in' : 'Covers'} ${result}`;
}

/** "Finishes in 8:00.0 · 203 W". Without a valid `plan`, the watts alone. */
export function formatPaceProjection(pace: number, plan: WorkoutPlan | undefined): string {
  return joinDetails([
    plan !== undefined && formatResultAtPace(plan, pace),
    `${formatInteger(convertPaceToWatts(pace))} W`,
  ]);
}

import type { PlannedInterval } from '@/types/plan';

/** The monitor would run a rest after the last interval before it ends the workout. */
export function removeFinalRest(intervals: readonly PlannedInterval[]): PlannedInterval[] {
  return intervals.map((interval, index) =>
    index === intervals.length - 1 ? { ...interval, restDurationS: 0 } : interval,
  );
}

/** Repeats the last interval. If `removeFinalRest` took its rest, it gets the one before it. */
export function appendInterval(intervals: readonly PlannedInterval[]): PlannedInterval[] {
  const earlierIntervals = intervals.slice(0, -1);
  const last = intervals[intervals.length - 1];
  const restDurationS = last.restDurationS || (earlierIntervals.at(-1)?.restDurationS ?? 0);
  const repeatedInterval = { ...last, restDurationS };
  return [...earlierIntervals, repeatedInterval, repeatedInterval];
}

/** True for two or more identical intervals. The rest after the last one is not compared. */
export function areIntervalsEqual(intervals: readonly PlannedInterval[]): boolean {
  const [first] = intervals;
  return (
    intervals.length > 1 &&
    intervals.every(
      (interval, index) =>
        interval.type === first.type &&
        interval.targetValue === first.targetValue &&
        interval.targetPace === first.targetPace &&
        (interval.restDurationS === first.restDurationS || index === intervals.length - 1),
    )
  );
}

import { BoundedSeries } from '@/lib/analysis/boundedSeries';
import { addStrokesToHistogram } from '@/lib/analysis/heartRateZones';
import { getStrokeSeries } from '@/lib/analysis/strokeSeries';
import type { HeartRateHistogram } from '@/types/analysis';
import type { ChartPoint } from '@/types/chart';
import type { Stroke } from '@/types/workout';

export const RECENT_STROKE_COUNT = 30;

const SERIES_CAPACITY = 240;
const SERIES_METRICS = ['pace', 'watts', 'hr'] as const;

type SeriesMetric = (typeof SERIES_METRICS)[number];

/** A workout so far, in a size that does not depend on its stroke count. */
export interface StrokeSummary {
  /** Over work distance. */
  series: Record<SeriesMetric, ChartPoint[]>;
  /** The work distance at the latest stroke of each interval. Null where no stroke arrived. */
  intervalEndsM: (number | null)[];
  recentStrokes: Stroke[];
  peakWatts: number | null;
  heartRateHistogram: HeartRateHistogram;
}

function getStrokePoints(
  strokes: readonly Stroke[],
  index: number,
  metric: SeriesMetric,
): ChartPoint[] {
  // The stroke before `index` decides whether the line breaks.
  const previousStrokes = index > 0 ? [strokes[index - 1]] : [];
  const previousPointCount = getStrokeSeries(previousStrokes, metric).length;
  return getStrokeSeries([...previousStrokes, ...strokes.slice(index, index + 1)], metric).slice(
    previousPointCount,
  );
}

function getWorkWatts(stroke: Stroke | undefined): number {
  return stroke === undefined || stroke.isRest ? 0 : stroke.watts;
}

/** The last stroke can still be replaced, so it is accumulated only once another follows it. */
function createSummarizer(strokes: readonly Stroke[]): () => StrokeSummary {
  const series = {
    pace: new BoundedSeries(SERIES_CAPACITY),
    watts: new BoundedSeries(SERIES_CAPACITY),
    hr: new BoundedSeries(SERIES_CAPACITY),
  };
  const heartRateHistogram: HeartRateHistogram = {};
  const intervalEndsM: (number | null)[] = [];
  let peakWatts = 0;
  let seenCount = 0;
  let summary: StrokeSummary | null = null;

  function accumulateNewStrokes(): void {
    for (let index = Math.max(0, seenCount - 1); index < strokes.length - 1; index += 1) {
      peakWatts = Math.max(peakWatts, getWorkWatts(strokes[index]));
      for (const metric of SERIES_METRICS) {
        getStrokePoints(strokes, index, metric).forEach((point) => series[metric].addPoint(point));
      }
    }
    for (const stroke of strokes.slice(seenCount)) {
      intervalEndsM[stroke.intervalIndex] = stroke.distanceM;
    }
    addStrokesToHistogram(heartRateHistogram, strokes, seenCount);
    seenCount = strokes.length;
  }

  function listPoints(metric: SeriesMetric): ChartPoint[] {
    return [...series[metric].points, ...getStrokePoints(strokes, strokes.length - 1, metric)];
  }

  return () => {
    if (summary !== null && summary.recentStrokes.at(-1) === strokes.at(-1)) return summary;
    accumulateNewStrokes();
    summary = {
      series: { pace: listPoints('pace'), watts: listPoints('watts'), hr: listPoints('hr') },
      intervalEndsM: Array.from(intervalEndsM, (endM) => endM ?? null),
      recentStrokes: strokes.slice(-RECENT_STROKE_COUNT),
      peakWatts: Math.max(peakWatts, getWorkWatts(strokes.at(-1))) || null,
      heartRateHistogram: { ...heartRateHistogram },
    };
    return summary;
  };
}

const summarizers = new WeakMap<readonly Stroke[], () => StrokeSummary>();

/**
 * `strokes` may grow in place between calls; each call reads only the new strokes.
 * The same object is returned until the last stroke changes.
 */
export function summarizeStrokes(strokes: readonly Stroke[]): StrokeSummary {
  const summarize = summarizers.get(strokes) ?? createSummarizer(strokes);
  summarizers.set(strokes, summarize);
  return summarize();
}

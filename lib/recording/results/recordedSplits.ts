import { createSplit, getDefaultSplitGrid, numberSplits } from '@/lib/analysis/splits';
import { type IntervalPart, listKeptParts, type Remainder } from '@/lib/recording/piece/remainder';
import type { Recording } from '@/lib/recording/recording';
import { buildContinuousSplits } from '@/lib/recording/results/continuousSplits';
import type { Split } from '@/types/workout';

export function buildIntervalSplit(
  { piece, statistics, results }: Recording,
  part: IntervalPart,
): Split {
  const { own, intervalIndex, splitCount } = part;
  const sampled = statistics.getIntervalAverages(intervalIndex);
  const isWorkOver = intervalIndex < piece.pastIntervals.length || piece.isResting;
  return {
    ...createSplit(own.distanceM, own.durationS, results.mergeAverages(intervalIndex + 1, sampled)),
    index: splitCount - 1,
    restDistanceM: own.restDistanceM,
    restDurationS: Math.round(own.restDurationS),
    isEstimated: isWorkOver && part.interval.result === 'partial',
  };
}

/** Unless `isFinal`, a continuous workout has only the splits that the monitor has completed. */
export function buildSplits(recording: Recording, remainder: Remainder, isFinal: boolean): Split[] {
  if (remainder.piece.type === 'intervals') {
    return listKeptParts(remainder).map((part) => buildIntervalSplit(recording, part));
  }

  const { saved, interval } = remainder.currentPart;
  return numberSplits(
    buildContinuousSplits({
      start: { t: saved.durationS, distanceM: saved.distanceM },
      end: { t: interval.durationS, distanceM: interval.distanceM },
      defaultGrid: getDefaultSplitGrid(interval.target, interval.durationS),
      timeline: recording.statistics.timeline,
      results: recording.results,
      isFinal,
    }),
  );
}

import { getCounterFraction } from '@/lib/recording/piece/pieceInterval';
import type { Remainder } from '@/lib/recording/piece/remainder';
import type { Counters } from '@/lib/recording/samples/statusSample';
import type { StrokePacket } from '@/types/monitorPackets';
import type { Stroke } from '@/types/workout';
import { clamp, roundToDecimals } from '@/utils/math';

/** A stroke in the monitor's terms. Its `strokeCount` restarts at each interval. */
export interface StrokeCounters extends Counters {
  intervalIndex: number;
  strokeCount: number;
  isRest: boolean;
}

export const POSITION_FIELDS = ['t', 'distanceM', 'intervalIndex', 'restDistanceM'] as const;

type StrokePosition = Pick<Stroke, (typeof POSITION_FIELDS)[number]>;

/** For a stroke of the current interval. */
export function readStrokeCounters(packet: StrokePacket, { piece }: Remainder): StrokeCounters {
  const { elapsedS, distanceM, strokeCount } = packet;
  const { target } = piece.current;
  // The counters place a stroke exactly, whereas the state changes up to a sample later.
  const isAfterWork = target === null ? piece.isResting : getCounterFraction(target, packet) > 1;
  return {
    elapsedS,
    distanceM,
    strokeCount,
    intervalIndex: piece.pastIntervals.length,
    isRest: piece.type === 'intervals' && isAfterWork,
  };
}

/** The position in the workout, which never lies outside the stroke's split or the totals. */
export function getStrokePosition(stroke: StrokeCounters, remainder: Remainder): StrokePosition {
  const { start, end, saved, interval, splitCount } =
    remainder.pastParts[stroke.intervalIndex] ?? remainder.currentPart;
  const intervalIndex = Math.max(0, splitCount - 1);
  if (stroke.isRest) {
    // Without the interval's result, the counters cannot tell its missed work from its rest.
    const restDistanceM = interval.result === 'partial' ? 0 : stroke.distanceM - interval.distanceM;
    return {
      t: end.durationS,
      distanceM: end.distanceM,
      intervalIndex,
      restDistanceM: roundToDecimals(Math.max(0, restDistanceM), 1),
    };
  }
  const t = roundToDecimals(start.durationS + stroke.elapsedS - saved.durationS, 2);
  const distanceM = roundToDecimals(start.distanceM + stroke.distanceM - saved.distanceM, 1);
  return {
    t: clamp(t, start.durationS, end.durationS),
    distanceM: clamp(distanceM, start.distanceM, end.distanceM),
    intervalIndex,
    restDistanceM: 0,
  };
}

import { createSplit, divideRange, type SplitGrid, type SplitValues } from '@/lib/analysis/splits';
import type { Position, PositionAxis, Timeline } from '@/lib/analysis/timeline';
import type { ReportedResults } from '@/lib/recording/results/reportedResults';
import { IntervalType } from '@/types/monitorEnums';
import type { SplitPacket } from '@/types/monitorPackets';

/** A split packet's counter can be this far past the boundary, such as 302.09 s for 300 s. */
const MAX_PACKET_LAG: Position = { t: 4, distanceM: 20 };
/** The monitor rounds a split to 0.1 s and 1 m. */
const MAX_ROUNDING_ERROR: Position = { t: 0.5, distanceM: 1.5 };

interface SplitRange {
  /** In the monitor's counters. `start` is past 0 for a continued workout. */
  start: Position;
  end: Position;
  defaultGrid: SplitGrid;
  timeline: Timeline;
  results: ReportedResults;
  /** False leaves out what follows the last split packet. */
  isFinal: boolean;
}

/** Where a split starts and ends on the axis of `grid`. `cursor` is the previous split's end. */
function locateSplit(
  packet: SplitPacket,
  cursor: Position,
  { end, isFinal }: SplitRange,
): { grid: SplitGrid; from: number; to: number } {
  const axis: PositionAxis = packet.intervalType === IntervalType.Distance ? 'distanceM' : 't';
  const size = axis === 't' ? packet.splitDurationS : packet.splitDistanceM;
  const counter = axis === 't' ? packet.elapsedS : packet.distanceM;
  // The last split can have any length, and its counters are exact.
  const isLast = isFinal && counter >= end[axis] - MAX_ROUNDING_ERROR[axis];
  // Calorie and watt-minute splits differ in duration, so their ends lie on no grid.
  const isOnGrid = axis === 'distanceM' || packet.intervalType === IntervalType.Time;
  const boundary = isOnGrid ? packet.splitNumber * size : cursor[axis] + size;
  const isFullLength =
    (packet.splitNumber - 1) * size === cursor[axis] ||
    (!isLast && Math.abs(counter - boundary) <= MAX_PACKET_LAG[axis]);
  const to = isFullLength ? boundary : counter;
  const from = to - size;
  const length = packet.splitNumber > 1 ? Math.round(from / (packet.splitNumber - 1)) : size;
  return { grid: { axis, length }, from, to };
}

/** The monitor's splits, with derived ones wherever a packet was missed or covers saved metres. */
export function buildContinuousSplits(range: SplitRange): SplitValues[] {
  const { end, timeline, results } = range;
  const splits: SplitValues[] = [];
  let cursor = range.start;
  let lastGrid = range.defaultGrid;

  function deriveSplitsUpTo(position: Position): void {
    splits.push(...divideRange(timeline, lastGrid, cursor, position));
    cursor = position;
  }

  for (const packet of results.splitPackets) {
    const { grid, from, to } = locateSplit(packet, cursor, range);
    const { axis } = grid;
    const isRepeated = to <= cursor[axis];
    if (isRepeated || grid.length <= 0) continue;
    lastGrid = grid;

    const { splitDistanceM, splitDurationS, splitNumber } = packet;
    const splitEnd = { t: packet.elapsedS, distanceM: packet.distanceM, [axis]: to };
    const isPartlySaved = range.start[axis] > Math.max(0, from);
    if (isPartlySaved || cursor[axis] - from > MAX_ROUNDING_ERROR[axis]) {
      deriveSplitsUpTo(splitEnd);
      continue;
    }
    if (from - cursor[axis] > MAX_ROUNDING_ERROR[axis]) {
      const { t, distanceM } = splitEnd;
      deriveSplitsUpTo({ t: t - splitDurationS, distanceM: distanceM - splitDistanceM });
    }
    const averages = results.mergeAverages(splitNumber, timeline.getAverages(cursor.t, splitEnd.t));
    splits.push(createSplit(splitDistanceM, splitDurationS, averages));
    cursor = { t: cursor.t + splitDurationS, distanceM: cursor.distanceM + splitDistanceM };
    cursor[axis] = to;
  }
  if (range.isFinal) deriveSplitsUpTo(end);
  return splits;
}

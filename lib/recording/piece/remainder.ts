import type { Piece } from '@/lib/recording/piece/piece';
import {
  hasReachedTarget,
  type PieceInterval,
  type Totals,
  ZERO_TOTALS,
} from '@/lib/recording/piece/pieceInterval';
import { roundToDecimals } from '@/utils/math';

/** Less than this shows as 0 m. */
const MIN_DISTANCE_M = 1;

const TOTAL_FIELDS = Object.keys(ZERO_TOTALS) as (keyof Totals)[];

/** The part of one interval that belongs to the workout being recorded. */
export interface IntervalPart {
  interval: PieceInterval;
  /** In the piece, counting intervals that earlier workouts hold or that were missed. */
  intervalIndex: number;
  /** False for an empty part, which has no split. */
  isKept: boolean;
  /** The number of kept parts up to and including this one. */
  splitCount: number;
  /** What earlier workouts hold of this interval. */
  saved: Totals;
  own: Totals;
  /** The workout's totals before and after this part. */
  start: Totals;
  end: Totals;
}

/** A piece minus what earlier workouts hold of it, which is usually nothing. */
export interface Remainder {
  piece: Piece;
  pastParts: readonly IntervalPart[];
  currentPart: IntervalPart;
}

/** `totals + factor × other`, never below 0. */
export function addTotals(totals: Totals, other: Totals, factor = 1): Totals {
  const result = { ...ZERO_TOTALS };
  for (const field of TOTAL_FIELDS) {
    result[field] = Math.max(0, roundToDecimals(totals[field] + factor * other[field], 2));
  }
  return result;
}

function findSavedInterval(savedPiece: Piece | null, index: number): PieceInterval | undefined {
  if (savedPiece === null) return undefined;
  const { pastIntervals, current } = savedPiece;
  return index === pastIntervals.length ? current : pastIntervals[index];
}

function createPart(
  interval: PieceInterval,
  previousParts: readonly IntervalPart[],
  savedPiece: Piece | null,
): IntervalPart {
  const intervalIndex = previousParts.length;
  const { end: start = ZERO_TOTALS, splitCount = 0 } = previousParts[intervalIndex - 1] ?? {};
  const savedInterval = findSavedInterval(savedPiece, intervalIndex);
  const saved = savedInterval ?? ZERO_TOTALS;
  const unsaved = addTotals(interval, saved, -1);
  const isFullySaved = savedInterval !== undefined && savedInterval.result !== 'partial';
  const isKept =
    !isFullySaved &&
    (unsaved.distanceM >= MIN_DISTANCE_M || (saved.durationS === 0 && hasReachedTarget(interval)));
  const own = isKept ? unsaved : ZERO_TOTALS;
  return {
    interval,
    intervalIndex,
    isKept,
    splitCount: splitCount + Number(isKept),
    saved,
    own,
    start,
    end: addTotals(start, own),
  };
}

/** O(1) when the past intervals are those of `previous`. */
export function getRemainder(
  piece: Piece,
  savedPiece: Piece | null,
  previous?: Remainder,
): Remainder {
  if (previous?.piece.pastIntervals === piece.pastIntervals) {
    const { pastParts } = previous;
    return { piece, pastParts, currentPart: createPart(piece.current, pastParts, savedPiece) };
  }
  const pastParts: IntervalPart[] = [];
  for (const interval of piece.pastIntervals) {
    pastParts.push(createPart(interval, pastParts, savedPiece));
  }
  return { piece, pastParts, currentPart: createPart(piece.current, pastParts, savedPiece) };
}

export function getTotals({ currentPart }: Remainder): Totals {
  return currentPart.end;
}

export function listKeptParts({ pastParts, currentPart }: Remainder): IntervalPart[] {
  return [...pastParts, currentPart].filter((part) => part.isKept);
}

import { clamp } from '@/utils/math';

// Positions, offsets and velocities are measured in pages, and increase towards the last page.

const OVERSCROLL_RATIO = 0.25;
const FLING_PROJECTION_S = 0.2;
const PAGE_CHANGE_THRESHOLD = 0.25;

/** Follows the finger, with resistance beyond the first and last pages. */
export function getDragPosition(pageIndex: number, offset: number, pageCount: number): number {
  'worklet';
  const position = pageIndex + clamp(offset, -1, 1);
  const boundedPosition = clamp(position, 0, pageCount - 1);
  return boundedPosition + (position - boundedPosition) * OVERSCROLL_RATIO;
}

/** The page on which a released drag settles: `pageIndex` or a neighbour. */
export function getSnapIndex(
  pageIndex: number,
  offset: number,
  velocity: number,
  pageCount: number,
): number {
  'worklet';
  const projectedOffset = offset + velocity * FLING_PROJECTION_S;
  const direction = Math.sign(offset);
  const isPastThreshold = projectedOffset * direction >= PAGE_CHANGE_THRESHOLD;
  return isPastThreshold ? clamp(pageIndex + direction, 0, pageCount - 1) : pageIndex;
}

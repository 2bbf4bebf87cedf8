import { listInterruptions } from '@/lib/analysis/interruptions';
import type { WorkoutRecord } from '@/types/workout';

/** False when a count of `record.strokes` would be lower than the number of strokes rowed. */
export function hasEveryStroke(record: WorkoutRecord): boolean {
  return record.strokes.length > 0 && listInterruptions(record).every(({ type }) => type !== 'gap');
}

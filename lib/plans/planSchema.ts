import { z } from 'zod/v3';

import {
  INTERVAL_COUNT_FIELD,
  INTERVAL_FIELDS,
  PACE_FIELD,
  PIECE_TYPES,
  type PlanField,
  REST_FIELD,
  WORKOUT_FIELDS,
} from '@/lib/plans/fields';
import type { WorkoutPlan } from '@/types/plan';
import { isInRange } from '@/utils/parseInput';

function createValueSchema({ range }: PlanField): z.ZodNumber {
  return z.number().min(range.minimum).max(range.maximum);
}

const targetPace = createValueSchema(PACE_FIELD).nullable();
const pieceShape = { type: z.enum(PIECE_TYPES), targetValue: z.number().int(), targetPace };

const intervalSchema = z
  .object({ ...pieceShape, restDurationS: createValueSchema(REST_FIELD) })
  .refine(({ type, targetValue }) => isInRange(targetValue, INTERVAL_FIELDS[type].range));

/** Accepts the plans that the builder's fields do. */
export const planSchema: z.ZodType<WorkoutPlan, z.ZodTypeDef, unknown> = z.union([
  z.object({ type: z.literal('justRow'), targetPace }),
  z
    .object(pieceShape)
    .refine(({ type, targetValue }) => isInRange(targetValue, WORKOUT_FIELDS[type].range)),
  z.object({
    type: z.literal('intervals'),
    intervals: z.array(intervalSchema).min(1).max(INTERVAL_COUNT_FIELD.range.maximum),
  }),
]);

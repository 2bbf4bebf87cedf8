import { z } from 'zod/v3';

import { parseResultDate } from '@/lib/sync/destinations/logbook/resultKey';

// 100,000 km in metres, or 115 days in tenths of a second.
const MAX_MEASUREMENT = 1e8;
const INVALID_HEART_RATE = 255;

/** A detail that is absent, null or invalid is dropped without failing its result. */
function makeLenient<Value>(
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
): z.ZodType<Value | undefined, z.ZodTypeDef, unknown> {
  return schema.optional().catch(undefined);
}

const measurementSchema = z.number().min(0).max(MAX_MEASUREMENT);
const optionalMeasurementSchema = measurementSchema.catch(0);
const bpmSchema = makeLenient(z.number().positive().lt(INVALID_HEART_RATE));
const targetsSchema = makeLenient(z.object({ pace: measurementSchema.positive() }));
const dateSchema = z
  .string()
  .regex(/^(19|20)\d\d-\d\d-\d\d \d\d:\d\d:\d\d$/)
  .refine((date) => !Number.isNaN(parseResultDate(date)));

const totalsSchema = z.object({
  distance: measurementSchema,
  time: measurementSchema,
  rest_distance: optionalMeasurementSchema,
  rest_time: optionalMeasurementSchema,
  stroke_rate: optionalMeasurementSchema,
  heart_rate: makeLenient(z.object({ average: bpmSchema, max: bpmSchema })),
});

const splitSchema = totalsSchema.extend({ type: makeLenient(z.string()), targets: targetsSchema });

export const resultSchema = totalsSchema.extend({
  id: z.number().int().positive(),
  type: z.string(),
  date: dateSchema,
  date_utc: makeLenient(dateSchema),
  timezone: makeLenient(z.string()),
  workout_type: z.string().catch('unknown'),
  comments: z.string().catch(''),
  stroke_data: z.boolean().catch(false),
  calories_total: optionalMeasurementSchema,
  drag_factor: makeLenient(z.number().int().positive()),
  workout: makeLenient(
    z.object({
      targets: targetsSchema,
      splits: z.array(splitSchema).catch([]),
      intervals: z.array(splitSchema).catch([]),
    }),
  ),
});

export const strokeSchema = z.object({
  t: measurementSchema,
  d: measurementSchema,
  p: optionalMeasurementSchema,
  spm: optionalMeasurementSchema,
  hr: bpmSchema,
});

/** Times and paces are in tenths of a second. */
export type LogbookResult = z.infer<typeof resultSchema>;
export type LogbookSplit = z.infer<typeof splitSchema>;
/** `d` is in decimetres. `t` and `d` restart at each interval and keep counting through its rest. */
export type LogbookStroke = z.infer<typeof strokeSchema>;

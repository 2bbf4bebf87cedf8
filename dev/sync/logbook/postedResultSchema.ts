import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

const MAX_DAYS_AHEAD = 3;

const WORKOUT_TYPES = [
  'unknown',
  'JustRow',
  'FixedDistanceSplits',
  'FixedTimeSplits',
  'FixedCalorie',
  'FixedWattMinute',
  'FixedTimeInterval',
  'FixedDistanceInterval',
  'FixedCalorieInterval',
  'FixedWattMinuteInterval',
  'VariableInterval',
  'VariableIntervalUndefinedRest',
] as const;

const countSchema = z.int().nonnegative();
const targetsSchema = z
  .strictObject({ pace: countSchema, stroke_rate: countSchema.max(255) })
  .partial();
const heartRateSchema = z.partialRecord(
  z.enum(['average', 'min', 'max', 'ending', 'recovery', 'rest']),
  countSchema,
);

const splitSchema = z.strictObject({
  distance: countSchema,
  time: countSchema,
  stroke_rate: countSchema.optional(),
  calories_total: countSchema.optional(),
  heart_rate: heartRateSchema.optional(),
});

const intervalSchema = splitSchema.extend({
  type: z.enum(['time', 'distance', 'calorie', 'wattminute']),
  rest_time: countSchema,
  rest_distance: countSchema.optional(),
  targets: targetsSchema.optional(),
});

function isAcceptedDate(date: string): boolean {
  return Date.parse(date.slice(0, 10)) < Date.now() + (MAX_DAYS_AHEAD - 1) * millisecondsInDay;
}

/** The Logbook's documented validation. Unlike the Logbook, it also refuses unknown fields. */
export const postedResultSchema = splitSchema.extend({
  type: z.enum(['rower', 'skierg', 'bike', 'dynamic', 'slides']),
  date: z
    .string()
    .regex(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/)
    .refine(isAcceptedDate, 'The date is in the future.'),
  timezone: z.string().optional(),
  weight_class: z.enum(['H', 'L']),
  workout_type: z.enum(WORKOUT_TYPES).optional(),
  stroke_count: countSchema.optional(),
  drag_factor: countSchema.optional(),
  comments: z.string().optional(),
  rest_distance: countSchema.optional(),
  rest_time: countSchema.optional(),
  workout: z
    .strictObject({
      targets: targetsSchema,
      splits: z.array(splitSchema),
      intervals: z.array(intervalSchema),
    })
    .partial()
    .optional(),
  stroke_data: z
    .array(z.partialRecord(z.enum(['t', 'd', 'p', 'spm', 'hr']), countSchema))
    .optional(),
});

export type PostedResult = z.infer<typeof postedResultSchema>;

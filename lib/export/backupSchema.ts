import { z } from 'zod/v3';

import type { PlannedInterval } from '@/types/plan';
import { DESTINATION_IDS, type RemoteCopy } from '@/types/sync';
import {
  END_REASONS,
  HEART_RATE_SOURCES,
  type Split,
  type Stroke,
  type Workout,
  WORKOUT_TYPES,
} from '@/types/workout';

// The bounds are far beyond any workout. They keep a damaged file from reaching the analysis.
// Quotients of measurements, such as an average pace, have no bound.
const MAX_MEASUREMENT = 10_000_000;
const MAX_TIMESTAMP = Date.UTC(2200, 0);
const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_HEART_RATE = 300;

const measurement = z.number().min(-MAX_MEASUREMENT).max(MAX_MEASUREMENT);
const count = z.number().int().min(0).max(MAX_MEASUREMENT);
const timestamp = z.number().min(0).max(MAX_TIMESTAMP);
const heartRate = z.number().min(0).max(MAX_HEART_RATE).nullable();

const plannedIntervalSchema = z.object({
  type: z.enum(['distance', 'time']),
  targetValue: measurement,
  restDurationS: measurement,
  targetPace: measurement.nullable(),
}) satisfies z.ZodType<PlannedInterval, z.ZodTypeDef, unknown>;

export const workoutSchema = z.object({
  id: z.string().min(1),
  startedAt: timestamp,
  endedAt: timestamp,
  timeZone: z.string(),
  utcOffsetMinutes: z.number().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  type: z.enum(WORKOUT_TYPES),
  targetValue: measurement.nullable(),
  targetPace: measurement.nullable(),
  intervals: z.array(plannedIntervalSchema).nullable(),
  opponentWorkoutId: z.string().nullable(),
  distanceM: measurement.nonnegative(),
  durationS: measurement.nonnegative(),
  restDistanceM: measurement,
  restDurationS: measurement,
  avgPace: z.number(),
  avgRate: measurement,
  avgWatts: z.number(),
  avgHr: heartRate,
  maxHr: heartRate,
  heartRateSource: z.enum(HEART_RATE_SOURCES).nullable(),
  calories: measurement,
  dragFactor: measurement.nullable(),
  note: z.string(),
  status: z.literal('saved'),
  endReason: z.enum(END_REASONS).nullable(),
  isContinued: z.boolean(),
  source: z.enum(['recorded', 'imported']),
  createdAt: timestamp,
}) satisfies z.ZodType<Workout, z.ZodTypeDef, unknown>;

export const splitSchema = z.object({
  index: count,
  distanceM: measurement,
  durationS: measurement,
  pace: z.number(),
  rate: measurement,
  watts: z.number(),
  avgHr: heartRate,
  restDistanceM: measurement,
  restDurationS: measurement,
  isEstimated: z.boolean(),
}) satisfies z.ZodType<Split, z.ZodTypeDef, unknown>;

export const strokeSchema = z.object({
  index: count,
  t: measurement,
  distanceM: measurement,
  pace: measurement,
  rate: measurement,
  watts: z.number(),
  driveLengthM: measurement,
  driveTimeS: measurement,
  peakForce: measurement,
  forceCurve: z.array(z.number()),
  hr: heartRate,
  segmentIndex: count,
  intervalIndex: count,
  isRest: z.boolean(),
  restElapsedS: measurement,
  restDistanceM: measurement,
  pausedS: measurement,
  isAfterGap: z.boolean(),
}) satisfies z.ZodType<Stroke, z.ZodTypeDef, unknown>;

export const remoteCopySchema = z.object({
  destination: z.enum(DESTINATION_IDS),
  accountId: z.string(),
  remoteId: z.string(),
}) satisfies z.ZodType<RemoteCopy, z.ZodTypeDef, unknown>;

import { millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { createRandom, sampleItem, sampleRange } from '@/dev/random';
import type { SampleOptions } from '@/dev/samples/sampleRecord';
import type { SpeedProfile } from '@/dev/samples/sampleStrokes';
import type { PieceTarget, WorkoutPlan } from '@/types/plan';

const CURRENT_2K_PACE = 104.5;
const TOTAL_PACE_IMPROVEMENT_S = 10;
const IMPROVEMENT_TIME_CONSTANT_DAYS = 220;
const CYCLE_DAY_COUNT = 42;
const NOTE_PROBABILITY = 0.2;
const HEART_RATE_PROBABILITY = 0.88;

interface Session {
  /** Omitted for a Just Row. */
  target?: PieceTarget;
  repeats?: { count: number; restDurationS: number };
  /** Seconds per 500 m slower than the 2k pace of that day. */
  paceOffsetS: number;
  profile?: SpeedProfile;
}

function createDistanceSession(targetValue: number, paceOffsetS: number): Session {
  return { target: { type: 'distance', targetValue }, paceOffsetS };
}

function createTimeSession(targetValue: number, paceOffsetS: number): Session {
  return { target: { type: 'time', targetValue }, paceOffsetS };
}

/** Keyed by the days before the end of a cycle. Days 11 to 18 are a week off. */
const SESSIONS_BY_CYCLE_DAY: Partial<Record<number, Session>> = {
  0: { ...createDistanceSession(2000, 0), profile: 'race' },
  1: createTimeSession(1800, 20),
  3: { ...createDistanceSession(1000, 4), repeats: { count: 4, restDurationS: 180 } },
  4: createDistanceSession(10_000, 22),
  6: { paceOffsetS: 27 },
  8: { ...createDistanceSession(5000, 7), profile: 'race' },
  10: { ...createDistanceSession(8000, 21), profile: 'negativeSplit' },
  19: createDistanceSession(12_000, 25),
  20: { ...createDistanceSession(500, -3), repeats: { count: 6, restDurationS: 120 } },
  22: createTimeSession(2700, 26),
  24: { ...createDistanceSession(6000, 10), profile: 'fade' },
  25: createDistanceSession(10_000, 24),
  27: { ...createDistanceSession(1000, -5), profile: 'race' },
  28: { paceOffsetS: 28 },
  29: { ...createTimeSession(240, 7), repeats: { count: 5, restDurationS: 120 } },
  31: { ...createDistanceSession(10_000, 13), profile: 'negativeSplit' },
  32: createTimeSession(1800, 25),
  34: createDistanceSession(21_097, 19),
  36: { ...createDistanceSession(500, -12), profile: 'fade' },
  37: createDistanceSession(8000, 23),
  39: { ...createTimeSession(1800, 12), profile: 'negativeSplit' },
  40: createDistanceSession(6000, 26),
};

const STEADY_PROFILES: SpeedProfile[] = ['even', 'even', 'negativeSplit', 'fade'];
const LATEST_NOTE = 'Quick start. Hung on through the third 500.';
const NOTES = [
  'Legs heavy from yesterday.',
  'Felt smooth. Kept the rate low.',
  'Cold garage, took a while to warm up.',
  'Worked on a slower slide.',
  'Short on sleep, but got it done.',
];

function createPlan({ target, repeats }: Session, targetPace: number): WorkoutPlan {
  if (target === undefined) return { type: 'justRow', targetPace: null };
  if (repeats === undefined) return { ...target, targetPace };
  const interval = { ...target, targetPace, restDurationS: repeats.restDurationS };
  return { type: 'intervals', intervals: Array(repeats.count).fill(interval) };
}

function createSessionOptions(session: Session, ageDays: number): SampleOptions {
  const dayStartAt = startOfDay(subDays(Date.now(), ageDays)).getTime();
  const random = createRandom(dayStartAt / millisecondsInMinute);
  const startMinute = Math.round(sampleItem(random, [6.5, 6.5, 18]) * 60 + random() * 45);
  const isToday = ageDays === 0;
  const fitnessOffsetS =
    TOTAL_PACE_IMPROVEMENT_S * (1 - Math.exp(-ageDays / IMPROVEMENT_TIME_CONSTANT_DAYS));
  const plannedPace = CURRENT_2K_PACE + fitnessOffsetS + session.paceOffsetS;
  const note = random() < NOTE_PROBABILITY ? sampleItem(random, NOTES) : '';
  return {
    plan: createPlan(session, Math.round(plannedPace)),
    pace: plannedPace + (isToday ? 0 : sampleRange(random, -0.7, 0.7)),
    startedAt: Math.min(
      dayStartAt + startMinute * millisecondsInMinute,
      Date.now() - 30 * millisecondsInMinute,
    ),
    profile: session.profile ?? sampleItem(random, STEADY_PROFILES),
    hasHeartRate: ageDays < 7 || random() < HEART_RATE_PROBABILITY,
    note: isToday ? LATEST_NOTE : note,
  };
}

/** The sessions of the last `dayCount` days, newest first. Today's is a best 2,000 m of 6:58.0. */
export function listSampleSessions(dayCount: number): SampleOptions[] {
  return Array.from({ length: dayCount }, (_, ageDays) => {
    const session = SESSIONS_BY_CYCLE_DAY[ageDays % CYCLE_DAY_COUNT];
    return session ? [createSessionOptions(session, ageDays)] : [];
  }).flat();
}

import { range } from 'd3-array';
import { subDays } from 'date-fns/subDays';

import { createRandom, sampleRange } from '@/dev/random';
import type { PostedResult } from '@/dev/sync/logbook/postedResultSchema';
import { getDurationAtPace } from '@/lib/analysis/pace';
import { getToday, parseLocalDate, toLocalDate } from '@/utils/localTime';

// Before the sample workouts that the dev app starts with.
const NEWEST_DAYS_AGO = 125;
const DAYS_BETWEEN_RESULTS = 4;
const REST_TENTHS = 1800;

interface Session {
  distance: number;
  splitCount: number;
  pace: number;
  rate: number;
  heartRate: number;
  kind: 'splits' | 'intervals' | 'manual' | 'skierg';
}

const SESSIONS: Session[] = [
  { kind: 'splits', distance: 5000, splitCount: 5, pace: 118, rate: 25, heartRate: 166 },
  { kind: 'intervals', distance: 4000, splitCount: 4, pace: 112, rate: 28, heartRate: 171 },
  { kind: 'splits', distance: 6000, splitCount: 5, pace: 131, rate: 19, heartRate: 141 },
  { kind: 'splits', distance: 2000, splitCount: 4, pace: 108, rate: 31, heartRate: 178 },
  { kind: 'manual', distance: 10_000, splitCount: 1, pace: 129, rate: 20, heartRate: 146 },
  { kind: 'intervals', distance: 3000, splitCount: 6, pace: 105, rate: 32, heartRate: 169 },
  { kind: 'splits', distance: 1000, splitCount: 5, pace: 102, rate: 34, heartRate: 175 },
  { kind: 'splits', distance: 4000, splitCount: 5, pace: 133, rate: 18, heartRate: 136 },
  { kind: 'manual', distance: 21_097, splitCount: 1, pace: 130, rate: 21, heartRate: 152 },
  { kind: 'skierg', distance: 2000, splitCount: 4, pace: 126, rate: 38, heartRate: 158 },
];

function getSession(index: number): Session & { splitDistance: number; splitTime: number } {
  const session = SESSIONS[index % SESSIONS.length];
  const pace = session.pace + sampleRange(createRandom(index), -2, 4);
  const splitDistance = session.distance / session.splitCount;
  return {
    ...session,
    pace,
    splitDistance,
    splitTime: Math.round(getDurationAtPace(splitDistance, pace) * 10),
  };
}

/** The result at `index` of a training history, counted from the newest. */
export function createEarlierResult(index: number): PostedResult {
  const { kind, distance, splitCount, splitDistance, splitTime, rate, heartRate } =
    getSession(index);
  const day = toLocalDate(
    subDays(parseLocalDate(getToday()), NEWEST_DAYS_AGO + index * DAYS_BETWEEN_RESULTS),
  );
  const totals = { distance, time: splitTime * splitCount, weight_class: 'H' } as const;
  if (kind === 'manual') return { ...totals, type: 'rower', date: `${day} 00:00:00` };

  const averages = { stroke_rate: rate, heart_rate: { average: heartRate, max: heartRate + 6 } };
  const splits = range(splitCount).map(() => ({
    ...averages,
    distance: splitDistance,
    time: splitTime,
  }));
  const result: PostedResult = {
    ...totals,
    ...averages,
    type: kind === 'skierg' ? 'skierg' : 'rower',
    date: `${day} 18:30:00`,
    timezone: 'Europe/London',
    calories_total: Math.round(distance * 0.065),
    drag_factor: 122,
  };
  if (kind !== 'intervals') {
    return { ...result, workout_type: 'FixedDistanceSplits', workout: { splits } };
  }
  return {
    ...result,
    workout_type: 'FixedDistanceInterval',
    rest_time: REST_TENTHS * splitCount,
    workout: {
      intervals: splits.map((split) => ({ ...split, type: 'distance', rest_time: REST_TENTHS })),
    },
  };
}

export function createEarlierStrokes(index: number): PostedResult['stroke_data'] {
  const { kind, splitCount, splitDistance, splitTime, pace, rate, heartRate } = getSession(index);
  const pieceCount = kind === 'intervals' ? splitCount : 1;
  const pieceTime = (splitTime * splitCount) / pieceCount;
  const pieceDistance = (splitDistance * splitCount) / pieceCount;
  const strokeCount = Math.round((pieceTime * rate) / 600);
  const strokes = range(1, strokeCount).map((strokeNumber) => ({
    t: Math.round((pieceTime * strokeNumber) / strokeCount),
    d: Math.round((pieceDistance * 10 * strokeNumber) / strokeCount),
    p: Math.round((pace + Math.sin(strokeNumber / 9)) * 10),
    spm: rate,
    hr: Math.round(heartRate - 6 + (12 * strokeNumber) / strokeCount),
  }));
  return range(pieceCount).flatMap(() => strokes);
}

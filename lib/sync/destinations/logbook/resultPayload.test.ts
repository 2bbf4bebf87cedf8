import fc from 'fast-check';

import { postedResultSchema } from '@/dev/sync/logbook/postedResultSchema';
import { getWeightClass } from '@/lib/sync/destinations/logbook/logbookProfile';
import { buildResultPayload } from '@/lib/sync/destinations/logbook/resultPayload';
import { buildRecord, buildSplit, buildStroke, buildWorkout } from '@/tests/fixtures/workouts';

const INTERVAL = { type: 'distance', targetValue: 500, restDurationS: 60, targetPace: 118 };

function buildIntervalRecord({ secondInterval = INTERVAL, secondSplit = {} } = {}) {
  return {
    workout: buildWorkout({
      type: 'intervals',
      intervals: [INTERVAL, secondInterval],
      distanceM: 1000,
      durationS: 240,
      restDistanceM: 35,
      restDurationS: 60,
    }),
    splits: [
      buildSplit({ restDistanceM: 35, restDurationS: 60 }),
      buildSplit({ index: 1, ...secondSplit }),
    ],
    strokes: [
      buildStroke({ t: 118, distanceM: 491.5 }),
      buildStroke({ t: 120, distanceM: 500, isRest: true, restElapsedS: 4, restDistanceM: 12 }),
      buildStroke({ t: 122.5, distanceM: 510.4, intervalIndex: 1 }),
    ],
  };
}

test('converts a workout to the Logbook’s units', () => {
  const record = {
    workout: buildWorkout({
      durationS: 418.3,
      targetPace: 105,
      avgRate: 30.6,
      avgHr: 175.5,
      maxHr: 188,
      note: 'Test',
    }),
    splits: [buildSplit({ durationS: 104.3, rate: 31.4, avgHr: 160.8 })],
    strokes: [buildStroke({ t: 2.53, distanceM: 10.4, pace: 104.56, hr: 121 })],
  };

  expect(buildResultPayload(record, 'heavyweight')).toEqual({
    type: 'rower',
    date: '2027-01-08 06:48:58',
    timezone: 'Europe/London',
    distance: 2000,
    time: 4183,
    weight_class: 'H',
    workout_type: 'FixedDistanceSplits',
    stroke_rate: 31,
    calories_total: 132,
    drag_factor: 124,
    heart_rate: { average: 176, max: 188 },
    comments: 'Test',
    workout: {
      targets: { pace: 1050 },
      splits: [{ distance: 500, time: 1043, stroke_rate: 31, heart_rate: { average: 161 } }],
    },
    stroke_data: [{ t: 25, d: 104, p: 1046, spm: 24, hr: 121 }],
  });
});

test('dates a result by its end where it was rowed', () => {
  const record = buildRecord({ timeZone: 'America/Los_Angeles' });

  expect(buildResultPayload(record, 'heavyweight').date).toBe('2027-01-07 22:50:00');
});

test('counts the strokes', () => {
  expect(buildResultPayload(buildRecord(), 'heavyweight').stroke_count).toBe(192);
});

test.each([
  ['before the first', buildStroke({ t: 480, distanceM: 2000, isAfterGap: true })],
  ['after the last', buildStroke({ t: 2.5, distanceM: 10 })],
])('omits the stroke count when strokes were missed %s one', (_, stroke) => {
  const record = { ...buildRecord(), strokes: [stroke] };

  expect(buildResultPayload(record, 'heavyweight')).not.toHaveProperty('stroke_count');
});

test('sends intervals with their rests apart from the totals', () => {
  expect(buildResultPayload(buildIntervalRecord(), 'heavyweight')).toMatchObject({
    distance: 1000,
    time: 2400,
    rest_distance: 35,
    rest_time: 600,
    workout: {
      intervals: [
        {
          type: 'distance',
          distance: 500,
          time: 1200,
          rest_distance: 35,
          rest_time: 600,
          targets: { pace: 1180 },
        },
        { type: 'distance', distance: 500, time: 1200, rest_distance: 0, rest_time: 0 },
      ],
    },
  });
});

test('counts strokes through a rest and restarts them at the next interval', () => {
  expect(buildResultPayload(buildIntervalRecord(), 'heavyweight').stroke_data).toMatchObject([
    { t: 1180, d: 4915 },
    { t: 1240, d: 5120 },
    { t: 25, d: 104 },
  ]);
});

test.each([
  ['a Just Row', 'JustRow', buildRecord({ type: 'justRow' })],
  ['a timed piece', 'FixedTimeSplits', buildRecord({ type: 'time' })],
  ['a piece ended early', 'JustRow', buildRecord({ distanceM: 1340, targetValue: 2000 })],
  ['equal intervals', 'FixedDistanceInterval', buildIntervalRecord()],
  [
    'different intervals',
    'VariableInterval',
    buildIntervalRecord({ secondInterval: { ...INTERVAL, type: 'time' } }),
  ],
  [
    'an unfinished interval',
    'VariableInterval',
    buildIntervalRecord({ secondSplit: { distanceM: 210 } }),
  ],
])('sends %s as %s', (_name, expectedType, record) => {
  expect(buildResultPayload(record, 'heavyweight').workout_type).toBe(expectedType);
});

test('builds a valid payload from any fractional measurements', () => {
  const createMeasurement = (max) => fc.double({ min: 1, max, noNaN: true });
  const overridesArbitrary = fc.record({
    type: fc.constantFrom('justRow', 'distance', 'time'),
    startedAt: fc.constant(Date.parse('2020-06-01T12:00:00Z')),
    distanceM: createMeasurement(1000),
    durationS: createMeasurement(200),
    avgRate: createMeasurement(60),
    calories: createMeasurement(100),
    avgHr: fc.option(createMeasurement(220)),
    targetPace: fc.option(createMeasurement(300)),
    dragFactor: fc.option(createMeasurement(220)),
  });

  fc.assert(
    fc.property(overridesArbitrary, (overrides) => {
      const payload = buildResultPayload(buildRecord(overrides), 'lightweight');
      expect(postedResultSchema.safeParse(payload).error).toBeUndefined();
    }),
  );
});

test.each([
  [75, 'M', 'lightweight'],
  [75.1, 'M', 'heavyweight'],
  [61.5, 'F', 'lightweight'],
  [61.6, 'F', 'heavyweight'],
  [55, null, 'heavyweight'],
  [null, 'F', 'heavyweight'],
])('classes %s kg with gender %s as %s', (weightKg, gender, expectedClass) => {
  expect(getWeightClass(weightKg, gender)).toBe(expectedClass);
});

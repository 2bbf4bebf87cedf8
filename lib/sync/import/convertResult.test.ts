import fc from 'fast-check';

import { buildResultPayload } from '@/lib/sync/destinations/logbook/resultPayload';
import { convertResult } from '@/lib/sync/import/convertResult';
import { resultSchema } from '@/lib/sync/import/resultSchema';
import { getWorkoutDate } from '@/utils/localTime';

const RESULT = {
  id: 255,
  type: 'rower',
  date: '2026-03-02 07:10:00',
  date_utc: '2026-03-02 12:10:00',
  timezone: 'America/New_York',
  distance: 1000,
  time: 2400,
  workout_type: 'FixedDistanceSplits',
};
const MANUAL_ENTRY = {
  date: '2026-03-02 00:00:00',
  date_utc: null,
  timezone: null,
  workout_type: 'unknown',
};
const INTERVAL = { type: 'distance', distance: 500, time: 1200, rest_time: 600 };
const INTERVAL_FIELDS = {
  workout_type: 'FixedDistanceInterval',
  rest_time: 1200,
  rest_distance: 80,
  workout: { targets: { pace: 1190 }, intervals: [INTERVAL, INTERVAL] },
};

function convertFields(overrides = {}, strokes = []) {
  return convertResult(resultSchema.parse({ ...RESULT, ...overrides }), strokes, 'Europe/London');
}

test('converts the totals and takes the date as the end', () => {
  const { workout } = convertFields({
    heart_rate: { average: 150, max: 162 },
    comments: 'One\r\nTwo',
  });

  expect(workout).toMatchObject({
    id: 'c2000000-0000-8000-8000-0000000000ff',
    startedAt: Date.parse('2026-03-02T12:06:00Z'),
    endedAt: Date.parse('2026-03-02T12:10:00Z'),
    utcOffsetMinutes: -300,
    distanceM: 1000,
    durationS: 240,
    avgPace: 120,
    avgWatts: 203,
    avgHr: 150,
    maxHr: 162,
    note: 'One\nTwo',
    source: 'imported',
  });
});

test('keeps a manual entry on its own date', () => {
  expect(getWorkoutDate(convertFields(MANUAL_ENTRY).workout)).toBe('2026-03-02');
});

test.each([[{ min: 0, average: 0 }], [{}], [[]], [null]])(
  'reads the heart rate %j as absent',
  (heartRate) => {
    expect(convertFields({ heart_rate: heartRate }).workout.avgHr).toBeNull();
  },
);

test.each([
  [{ workout_type: 'FixedDistanceSplits' }, 'distance', 1000],
  [{ workout_type: 'FixedTimeSplits' }, 'time', 240],
  [{ workout_type: 'FixedTimeSplits', time: 2403 }, 'justRow', null],
  [{ workout_type: 'FixedCalorie' }, 'justRow', null],
  [{ workout_type: 'unknown' }, 'distance', 1000],
  [{ workout_type: 'unknown', distance: 1013 }, 'time', 240],
  [{ workout_type: 'unknown', rest_time: 600 }, 'intervals', null],
  [{ workout_type: 'VariableInterval' }, 'intervals', null],
])('reads %j as type %s with target %s', (overrides, type, targetValue) => {
  expect(convertFields(overrides).workout).toMatchObject({ type, targetValue });
});

test('converts each interval to a split and a planned interval', () => {
  const { workout, splits } = convertFields(INTERVAL_FIELDS);

  expect(splits[1]).toMatchObject({ index: 1, distanceM: 500, durationS: 120, restDurationS: 60 });
  expect(workout.intervals[1]).toEqual({
    type: 'distance',
    targetValue: 500,
    restDurationS: 60,
    targetPace: 119,
  });
});

describe('strokes', () => {
  const INTERVAL_STROKES = [
    { t: 25, d: 104, p: 1200, spm: 24 },
    { t: 1240, d: 5120, p: 1700, spm: 18 },
    { t: 25, d: 100, p: 1200, spm: 24 },
  ];

  test('are converted from tenths and decimetres', () => {
    const { strokes } = convertFields({}, [{ t: 25, d: 104, p: 1200, spm: 24, hr: 0 }]);

    expect(strokes).toMatchObject([
      { t: 2.5, distanceM: 10.4, pace: 120, rate: 24, watts: 203, hr: null },
    ]);
  });

  test('accumulate work over intervals, with rest strokes marked', () => {
    expect(convertFields(INTERVAL_FIELDS, INTERVAL_STROKES).strokes).toMatchObject([
      { t: 2.5, distanceM: 10.4, intervalIndex: 0, isRest: false },
      {
        t: 120,
        distanceM: 500,
        intervalIndex: 0,
        isRest: true,
        restElapsedS: 4,
        restDistanceM: 12,
      },
      { t: 122.5, distanceM: 510, intervalIndex: 1, isRest: false },
    ]);
  });

  test('convert back to the same payload', () => {
    const record = convertFields(INTERVAL_FIELDS, INTERVAL_STROKES);

    expect(buildResultPayload(record, 'heavyweight').stroke_data).toEqual(INTERVAL_STROKES);
  });

  test('are dropped when they cover fewer intervals than the result has', () => {
    expect(convertFields(INTERVAL_FIELDS, INTERVAL_STROKES.slice(0, 2)).strokes).toEqual([]);
  });

  test.each([
    ['left over from the previous piece', 0, { t: 900, d: 3600 }],
    ['at zero', 2, { t: 0, d: 0 }],
    ['far ahead', 2, { t: 900, d: 250 }],
  ])('are unaffected by one sample %s', (_, index, outlier) => {
    const samples = [25, 50, 75, 100, 25, 50, 75, 100].map((t) => ({ t, d: 4 * t }));

    const { strokes } = convertFields(INTERVAL_FIELDS, samples.toSpliced(index, 0, outlier));

    expect(strokes).toEqual(convertFields(INTERVAL_FIELDS, samples).strokes);
  });

  test('mark a jump in distance as a gap', () => {
    const { strokes } = convertFields({}, [
      { t: 25, d: 100 },
      { t: 1200, d: 5000 },
    ]);

    expect(strokes.map(({ isAfterGap }) => isAfterGap)).toEqual([false, true]);
  });

  test.each([
    ['JustRow', [0, 0, 1]],
    ['FixedDistanceSplits', [0, 0, 0]],
  ])('of a %s with a 6.3 s break have the segments %j', (workoutType, expected) => {
    const { strokes } = convertFields({ workout_type: workoutType }, [
      { t: 25, d: 100 },
      { t: 50, d: 200 },
      { t: 113, d: 350 },
    ]);

    expect(strokes.map(({ segmentIndex }) => segmentIndex)).toEqual(expected);
  });

  test('provide the splits that a result lacks', () => {
    const strokes = Array.from({ length: 100 }, (_, index) => ({
      t: 24 * (index + 1),
      d: 100 * (index + 1),
    }));

    expect(convertFields({}, strokes).splits.map(({ durationS }) => durationS)).toEqual([
      48, 48, 48, 48, 48,
    ]);
  });

  test('never go backwards or past the totals, whatever the response holds', () => {
    const sampleArbitrary = fc.record({ t: fc.nat(3000), d: fc.nat(12_000), p: fc.jsonValue() });
    const itemsArbitrary = fc.array(
      fc.oneof({ arbitrary: sampleArbitrary, weight: 5 }, fc.jsonValue()),
    );

    fc.assert(
      fc.property(fc.constantFrom({}, INTERVAL_FIELDS), itemsArbitrary, (overrides, items) => {
        const positions = [...convertFields(overrides, items).strokes, { t: 240, distanceM: 1000 }];
        positions.slice(1).forEach((position, index) => {
          expect(position.t).toBeGreaterThanOrEqual(positions[index].t);
          expect(position.distanceM).toBeGreaterThanOrEqual(positions[index].distanceM);
        });
      }),
    );
  });
});

test('keeps the totals whatever an optional field holds', () => {
  const fieldArbitrary = fc.constantFrom(
    'date_utc',
    'timezone',
    'workout',
    'workout_type',
    'heart_rate',
    'comments',
    'drag_factor',
  );

  fc.assert(
    fc.property(fieldArbitrary, fc.jsonValue(), (field, value) => {
      expect(convertFields({ [field]: value }).workout).toMatchObject({
        distanceM: 1000,
        durationS: 240,
      });
    }),
  );
});

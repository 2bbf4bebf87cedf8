import fc from 'fast-check';

import { findBestEfforts } from '@/lib/analysis/bestEfforts';
import { findEffortValuesByBruteForce } from '@/tests/fixtures/bestEffortOracle';
import { buildRecordFromSteps, buildSteps } from '@/tests/fixtures/efforts';
import { buildRecord, buildStroke } from '@/tests/fixtures/workouts';

function getValues(record) {
  return Object.fromEntries(findBestEfforts(record).map(({ key, value }) => [key, value]));
}

function getStepValues(...stepLists) {
  return getValues(buildRecordFromSteps([stepLists.flat()]));
}

describe('a continuous workout', () => {
  test('has an effort at all twelve standards when it is a marathon', () => {
    expect(getValues(buildRecord({ distanceM: 42_195, durationS: 8439 }))).toEqual({
      '500m': 100,
      '1000m': 200,
      '2000m': 400,
      '5000m': 1000,
      '6000m': 1200,
      '10000m': 2000,
      '21097m': 4219.4,
      '42195m': 8439,
      '60s': 300,
      '240s': 1200,
      '1800s': 9000,
      '3600s': 18_000,
    });
  });

  test('finds a fast stretch in its middle', () => {
    const record = buildRecordFromSteps([
      [buildSteps(70, 125), buildSteps(50, 100), buildSteps(70, 125)].flat(),
    ]);

    expect(findBestEfforts(record)).toContainEqual({ key: '500m', value: 100, scope: 'window' });
  });

  test('interpolates the start of a window that ends at the finish', () => {
    expect(getStepValues(buildSteps(60, 125), { distanceM: 4, durationS: 0.5 })['500m']).toBe(
      124.5,
    );
  });

  test("uses the monitor's result for the whole piece, although a stroke reached it sooner", () => {
    const record = buildRecord({ durationS: 418 });
    const strokes = [...record.strokes, buildStroke({ t: 417.8, distanceM: 2000 })];

    expect(findBestEfforts({ ...record, strokes })).toContainEqual({
      key: '2000m',
      value: 418,
      scope: 'workout',
    });
  });

  test('has no 2k when it ended a metre early', () => {
    expect(getValues(buildRecord({ distanceM: 1999, targetValue: 2000 }))).not.toHaveProperty(
      '2000m',
    );
  });

  test('has no window across a stopped clock', () => {
    expect(getStepValues(buildSteps(30, 125), buildSteps(30, 125, { isAfterPause: true }))).toEqual(
      { '60s': 240 },
    );
  });

  test('is not a whole piece when it continues another workout', () => {
    const record = buildRecord({ targetValue: 5000, isContinued: true });

    expect(findBestEfforts(record)).toContainEqual({ key: '2000m', value: 480, scope: 'window' });
  });
});

describe('missing strokes', () => {
  test('may lie wholly inside a window', () => {
    const gap = { distanceM: 200, durationS: 40, isAfterGap: true };

    expect(getStepValues(buildSteps(20, 125), gap, buildSteps(20, 125))['500m']).toBe(115);
  });

  test('hold neither end of a window', () => {
    const gap = { distanceM: 600, durationS: 100, isAfterGap: true };

    expect(getStepValues(buildSteps(60, 125), gap, buildSteps(60, 125))['500m']).toBe(125);
  });

  test('hold no end of a window when they precede the finish', () => {
    expect(getStepValues(buildSteps(60, 125), { distanceM: 600, durationS: 100 })['500m']).toBe(
      125,
    );
  });

  test('are excluded when they were rowed before connecting', () => {
    const connection = { distanceM: 300, durationS: 50, isAfterGap: true };

    expect(getStepValues(connection, buildSteps(40, 125))).toEqual({ '60s': 240 });
  });

  test('leave an imported workout its whole piece only', () => {
    const record = { ...buildRecord({ type: 'justRow', source: 'imported' }), strokes: [] };

    expect(findBestEfforts(record)).toEqual([{ key: '2000m', value: 480, scope: 'workout' }]);
  });

  test('leave a recorded Just Row no effort, since its clock may have stopped', () => {
    expect(findBestEfforts({ ...buildRecord({ type: 'justRow' }), strokes: [] })).toEqual([]);
  });
});

describe('5 × 1,000 m', () => {
  const record = buildRecordFromSteps(
    [125, 125, 100, 125, 125].map((pace) => buildSteps(100, pace)),
  );

  test('has no effort longer than one interval', () => {
    expect(Object.keys(getValues(record))).toEqual(['500m', '1000m', '60s', '240s']);
  });

  test("uses the monitor's result for its fastest interval", () => {
    expect(findBestEfforts(record)).toContainEqual({ key: '1000m', value: 200, scope: 'interval' });
  });

  test('ignores the estimated result of an interval', () => {
    const splits = record.splits.map((split) =>
      split.index < 3 ? { ...split, isEstimated: true } : split,
    );
    const strokes = record.strokes.filter((stroke) => stroke.intervalIndex >= 3);

    expect(getValues({ ...record, splits, strokes })['1000m']).toBe(250);
  });

  test("does not count a part of an interval that equals another interval's target", () => {
    const intervals = record.workout.intervals.map((interval, index) =>
      index === 2 ? { ...interval, targetValue: 2000 } : interval,
    );
    const workout = { ...record.workout, intervals };

    expect(getValues({ ...record, workout, strokes: [] })).toEqual({ '1000m': 250 });
  });

  test('counts an interval but not the total when imported without strokes', () => {
    const workout = { ...record.workout, source: 'imported' };

    expect(getValues({ ...record, workout, strokes: [] })).toEqual({ '1000m': 200 });
  });
});

describe('any workout', () => {
  // Quarters add exactly, so that window ends often coincide with samples.
  const createQuarters = (min, max) =>
    fc.integer({ min: min * 4, max: max * 4 }).map((count) => count / 4);
  const stroke = { durationS: createQuarters(1.5, 4), distanceM: createQuarters(7, 13) };
  const step = fc.oneof(
    { weight: 200, arbitrary: fc.record(stroke) },
    { weight: 1, arbitrary: fc.record({ ...stroke, isAfterPause: fc.constant(true) }) },
    { weight: 1, arbitrary: fc.record({ ...stroke, durationS: createQuarters(10, 300) }) },
    {
      weight: 3,
      arbitrary: fc.record({
        durationS: createQuarters(5, 120),
        distanceM: createQuarters(20, 600),
        isAfterGap: fc.constant(true),
      }),
    },
  );
  const piece = fc
    .tuple(fc.array(step, { maxLength: 400, size: 'max' }), fc.record(stroke))
    .map(([steps, finish]) => [...steps, finish]);

  test('has the same efforts as the brute-force oracle finds', () => {
    fc.assert(
      fc.property(fc.array(piece, { minLength: 1, maxLength: 3 }), (pieces) => {
        const record = buildRecordFromSteps(pieces);

        expect(getValues(record)).toEqual(findEffortValuesByBruteForce(record));
      }),
      // Shrinking hundreds of strokes through a quadratic oracle takes many minutes.
      { endOnFailure: true },
    );
  });

  // A steady pace lets the search skip most blocks, which erratic strokes rarely do.
  test('has the same efforts as the oracle when its pace changes only now and then', () => {
    const steadySteps = fc
      .tuple(fc.integer({ min: 1, max: 80 }), fc.record(stroke))
      .map(([count, steadyStep]) => Array(count).fill(steadyStep));

    fc.assert(
      fc.property(fc.array(steadySteps, { minLength: 1, maxLength: 10 }), (stepLists) => {
        const record = buildRecordFromSteps([stepLists.flat()]);

        expect(getValues(record)).toEqual(findEffortValuesByBruteForce(record));
      }),
      { endOnFailure: true },
    );
  });

  test('has only finite, positive efforts when its strokes are out of order', () => {
    const unorderedStroke = fc
      .record({
        t: fc.nat(600),
        distanceM: fc.nat(2500),
        segmentIndex: fc.nat(1),
        isAfterGap: fc.boolean(),
      })
      .map(buildStroke);

    fc.assert(
      fc.property(fc.array(unorderedStroke, { size: 'medium' }), (strokes) =>
        findBestEfforts({ ...buildRecord(), strokes }).every(
          ({ value }) => Number.isFinite(value) && value > 0,
        ),
      ),
    );
  });
});

import { sum } from 'd3-array';
import fc from 'fast-check';

import {
  addStrokesToHistogram,
  createHeartRateHistogram,
  getZoneIndex,
  getZoneLowerBounds,
  getZoneTimes,
} from '@/lib/analysis/heartRateZones';
import { buildRecord, buildStroke, buildWorkout } from '@/tests/fixtures/workouts';

const LOWER_BOUNDS = [95, 114, 133, 152, 171];

function getHistogram(durationS, strokes) {
  return createHeartRateHistogram({
    workout: buildWorkout({ durationS }),
    splits: [],
    strokes: strokes.map(buildStroke),
  });
}

test.each([
  [190, LOWER_BOUNDS],
  [183, [92, 110, 129, 147, 165]],
])('starts the zones of a maximum of %i at whole heart rates', (maxHr, expected) => {
  expect(getZoneLowerBounds(maxHr)).toEqual(expected);
});

test.each([
  [94, null],
  [95, 0],
  [113, 0],
  [114, 1],
  [171, 4],
  [205, 4],
])('puts %i bpm in zone index %s', (hr, expected) => {
  expect(getZoneIndex(hr, LOWER_BOUNDS)).toBe(expected);
});

test('weights each heart rate by the work time of its stroke', () => {
  expect(
    getHistogram(8, [
      { t: 2, hr: 140 },
      { t: 8, hr: 150 },
    ]),
  ).toEqual({ 140: 2, 150: 6 });
});

test('extends the last reading to the finish', () => {
  expect(getHistogram(3.5, [{ t: 2, hr: 140 }])).toEqual({ 140: 3.5 });
});

test('credits a reading with at most 15 seconds', () => {
  expect(getHistogram(90, [{ t: 90, hr: 140 }])).toEqual({ 140: 15 });
});

test('credits no heart rate with a gap', () => {
  expect(
    getHistogram(42, [
      { t: 40, hr: 140, isAfterGap: true },
      { t: 42, hr: 150 },
    ]),
  ).toEqual({ 150: 2 });
});

test('leaves out rest time', () => {
  expect(
    getHistogram(4, [
      { t: 2, hr: 170 },
      { t: 2, hr: 120, isRest: true },
      { t: 4, hr: 170 },
    ]),
  ).toEqual({ 170: 4 });
});

test('has no histogram without heart rate', () => {
  expect(getHistogram(4, [{ t: 2 }, { t: 4 }])).toBeNull();
});

test('adds only the strokes from startIndex to a histogram', () => {
  const histogram = { 140: 2 };

  addStrokesToHistogram(
    histogram,
    [
      { t: 2, hr: 140 },
      { t: 5, hr: 140 },
    ].map(buildStroke),
    1,
  );

  expect(histogram).toEqual({ 140: 5 });
});

test('keeps time below zone 1 and time without signal apart', () => {
  expect(getZoneTimes([{ 80: 10, 140: 30 }, { 150: 20 }], 100, LOWER_BOUNDS)).toEqual({
    zoneDurationsS: [0, 0, 50, 0, 0],
    belowZonesS: 10,
    noSignalS: 40,
  });
});

test('accounts for all the work time, whatever the readings and the maximum', () => {
  const record = buildRecord({ distanceM: 200, durationS: 51 });
  const readings = fc.array(fc.option(fc.integer({ min: 40, max: 220 })), { minLength: 20 });

  fc.assert(
    fc.property(readings, fc.integer({ min: 120, max: 220 }), (hrs, maxHr) => {
      const strokes = record.strokes.map((stroke) => ({ ...stroke, hr: hrs[stroke.index] }));
      const histogram = createHeartRateHistogram({ ...record, strokes }) ?? {};

      const { zoneDurationsS, belowZonesS, noSignalS } = getZoneTimes(
        [histogram],
        51,
        getZoneLowerBounds(maxHr),
      );

      expect(sum([...zoneDurationsS, belowZonesS, noSignalS])).toBe(51);
    }),
  );
});

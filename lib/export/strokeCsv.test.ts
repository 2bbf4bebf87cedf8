import fc from 'fast-check';

import { encodeStrokeCsv } from '@/lib/export/strokeCsv';
import { recordArbitrary } from '@/tests/fixtures/exportRecords';
import { buildStroke } from '@/tests/fixtures/workouts';

function parseLines(csv) {
  return csv
    .split('\r\n')
    .slice(0, -1)
    .map((line) => line.split(','));
}

function encodeAndParseStroke(stroke) {
  const [header, cells] = parseLines(encodeStrokeCsv([stroke]));
  return Object.fromEntries(header.map((name, index) => [name, cells[index]]));
}

test('writes each measurement under a header that names its unit', () => {
  expect(encodeAndParseStroke(buildStroke({ distanceM: 10.416666, hr: 148 }))).toEqual({
    stroke: '1',
    interval: '1',
    time_s: '2.5',
    distance_m: '10.42',
    pace_s_per_500m: '120',
    rate_spm: '24',
    power_w: '203',
    heart_rate_bpm: '148',
    drive_length_m: '1.42',
    drive_time_s: '0.78',
    peak_force_n: '700',
    is_rest: '0',
    rest_time_s: '0',
    rest_distance_m: '0',
    paused_time_s: '0',
    is_after_gap: '0',
    force_curve_n: '0 320 610 700 540 260 0',
  });
});

test('leaves unreported measurements empty', () => {
  const stroke = buildStroke({ hr: null, peakForce: 0, forceCurve: [] });

  expect(encodeAndParseStroke(stroke)).toMatchObject({
    heart_rate_bpm: '',
    peak_force_n: '',
    force_curve_n: '',
  });
});

test('writes a header and one line of 17 cells for each stroke', () => {
  fc.assert(
    fc.property(recordArbitrary, ({ strokes }) => {
      const cellCounts = parseLines(encodeStrokeCsv(strokes)).map((cells) => cells.length);

      expect(cellCounts).toEqual(Array(strokes.length + 1).fill(17));
    }),
  );
});

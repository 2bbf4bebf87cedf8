import { pairs } from 'd3-array';
import fc from 'fast-check';
import FitParser from 'fit-file-parser';

import { encodeFitFile } from '@/lib/export/fitFile';
import {
  buildPausedRecord,
  buildTwoIntervalRecord,
  recordArbitrary,
} from '@/tests/fixtures/exportRecords';
import { buildRecord, buildStroke } from '@/tests/fixtures/workouts';

/** Parses the encoded file with CRC and length checks on. */
function encodeAndParse(record) {
  return new FitParser({ force: false, strict: true }).parseAsync(encodeFitFile(record).buffer);
}

function getOffsetS(fit, message) {
  return (message.timestamp - fit.sessions[0].start_time) / 1000;
}

function listPositions(fit) {
  return fit.records.map((record) => [getOffsetS(fit, record), record.distance]);
}

test('writes one indoor rowing session with the totals', async () => {
  const fit = await encodeAndParse(buildRecord({ durationS: 418.3, avgHr: 171, maxHr: 188 }));

  expect(fit.sessions).toMatchObject([
    {
      sport: 'rowing',
      sub_sport: 'indoor_rowing',
      total_distance: 2000,
      total_timer_time: 418.3,
      total_calories: 132,
      total_cycles: 167,
      avg_cadence: 24,
      avg_power: 306,
      avg_heart_rate: 171,
      max_heart_rate: 188,
      num_laps: 4,
    },
  ]);
});

test('dates the file by the workout and not by the export', async () => {
  const fit = await encodeAndParse(
    buildRecord({ startedAt: Date.parse('2021-03-04T23:59:59.900Z') }),
  );

  expect(fit.sessions[0].start_time.toISOString()).toBe('2021-03-04T23:59:59.000Z');
});

test('writes the local time of the zone where the workout was rowed', async () => {
  const { activity } = await encodeAndParse(buildRecord({ timeZone: 'Asia/Kolkata' }));

  expect(new Date(activity.local_timestamp).toISOString()).toBe('2027-01-08T12:20:00.000Z');
});

test('writes the measurements of each stroke', async () => {
  const fit = await encodeAndParse(buildRecord({ avgHr: 150 }));

  expect(fit.records[12]).toMatchObject({
    distance: 125,
    speed: 4.167,
    cadence: 24,
    power: 203,
    heart_rate: 150,
  });
});

test('omits heart rate where none was recorded', async () => {
  const fit = await encodeAndParse(buildRecord());

  expect(fit.records.filter((record) => 'heart_rate' in record)).toEqual([]);
});

test('writes a rest lap between intervals', async () => {
  const fit = await encodeAndParse(buildTwoIntervalRecord());

  expect(fit.laps.map((lap) => [lap.intensity, lap.total_timer_time, lap.total_distance])).toEqual([
    ['active', 120, 500],
    ['rest', 60, 0],
    ['active', 120, 500],
  ]);
});

test('shifts strokes by the rests before them', async () => {
  const fit = await encodeAndParse(buildTwoIntervalRecord());

  expect(listPositions(fit)).toEqual([
    [0, 0],
    [60, 250],
    [140, 500],
    [240, 750],
    [300, 1000],
  ]);
});

test('counts only work as moving time', async () => {
  const fit = await encodeAndParse(buildTwoIntervalRecord());

  expect(fit.sessions[0]).toMatchObject({ total_moving_time: 240, total_elapsed_time: 300 });
});

test('stops the timer for a pause', async () => {
  const fit = await encodeAndParse(buildPausedRecord());

  expect(fit.events.map((event) => [event.event_type, getOffsetS(fit, event)])).toEqual([
    ['start', 0],
    ['stop_all', 150],
    ['start', 240],
    ['stop_all', 570],
  ]);
});

test('gives each pause its own length', async () => {
  const strokes = [
    buildStroke({ t: 100, distanceM: 400 }),
    buildStroke({ t: 200, distanceM: 800, pausedS: 10 }),
    buildStroke({ t: 300, distanceM: 1200, pausedS: 310 }),
  ];

  const fit = await encodeAndParse({ ...buildRecord(), strokes });

  expect(listPositions(fit).map(([offsetS]) => offsetS)).toEqual([0, 100, 210, 610, 790]);
});

test('adds a pause to the elapsed time of its lap', async () => {
  const fit = await encodeAndParse(buildPausedRecord());

  expect(fit.laps.map((lap) => lap.total_elapsed_time)).toEqual([120, 210, 120, 120]);
});

describe('after a mid-row connection', () => {
  const strokes = [buildStroke({ t: 470, distanceM: 1960, isAfterGap: true })];

  test("places strokes at the monitor's time and invents none", async () => {
    const fit = await encodeAndParse({ ...buildRecord(), strokes });

    expect(listPositions(fit)).toEqual([
      [0, 0],
      [470, 1960],
      [480, 2000],
    ]);
  });

  test('omits the stroke count', async () => {
    const fit = await encodeAndParse({ ...buildRecord(), strokes });

    expect(fit.sessions[0]).not.toHaveProperty('total_cycles');
  });
});

test('samples the ends of the splits when there are no strokes', async () => {
  const fit = await encodeAndParse({ ...buildRecord(), strokes: [] });

  expect(listPositions(fit)).toEqual([
    [0, 0],
    [120, 500],
    [240, 1000],
    [360, 1500],
    [480, 2000],
  ]);
});

test('writes the totals as one lap when there are no splits', async () => {
  const fit = await encodeAndParse({ ...buildRecord(), splits: [], strokes: [] });

  expect(fit.laps).toMatchObject([{ total_distance: 2000, total_timer_time: 480 }]);
});

test('produces the same bytes after the note changes', () => {
  const record = buildRecord();
  const editedRecord = { ...record, workout: { ...record.workout, note: 'Felt strong' } };

  expect(encodeFitFile(editedRecord)).toEqual(encodeFitFile(record));
});

test('encodes every stroke of a 10-hour workout', async () => {
  const fit = await encodeAndParse(
    buildRecord({ type: 'time', durationS: 36_000, distanceM: 135_000 }),
  );

  expect(fit.records).toHaveLength(14_401);
});

test('starts at zero and ends at the total for any workout', async () => {
  await fc.assert(
    fc.asyncProperty(recordArbitrary, async (record) => {
      const positions = listPositions(await encodeAndParse(record));

      expect([positions[0], positions.at(-1)[1]]).toEqual([[0, 0], record.workout.distanceM]);
    }),
  );
});

test('never repeats a timestamp or decreases the distance', async () => {
  await fc.assert(
    fc.asyncProperty(recordArbitrary, async (record) => {
      const { records } = await encodeAndParse(record);

      for (const [previous, next] of pairs(records)) {
        expect(next.timestamp.getTime()).toBeGreaterThan(previous.timestamp.getTime());
        expect(next.distance).toBeGreaterThanOrEqual(previous.distance);
      }
    }),
  );
});

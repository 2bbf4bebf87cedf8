import { getRaceResult } from '@/lib/analysis/raceResult';
import { buildRecord } from '@/tests/fixtures/workouts';

test.each([
  [476.8, 3.2],
  [480, 0],
  [480.1, -0.1],
])('a 2k in %d s leads one in 480 s by %d s', (durationS, expectedLead) => {
  expect(getRaceResult(buildRecord({ durationS }), buildRecord())).toEqual({
    lead: expectedLead,
    leadUnit: 'seconds',
    isFinished: true,
  });
});

test('decides a timed race in metres', () => {
  const rower = buildRecord({ type: 'time', distanceM: 2013 });
  const opponent = buildRecord({ type: 'time', distanceM: 2000 });

  expect(getRaceResult(rower, opponent)).toEqual({
    lead: 13,
    leadUnit: 'meters',
    isFinished: true,
  });
});

test('compares an unfinished race where the rower stopped', () => {
  const rower = buildRecord({ targetValue: 2000, distanceM: 1000, durationS: 235 });

  expect(getRaceResult(rower, buildRecord())).toEqual({
    lead: 5,
    leadUnit: 'seconds',
    isFinished: false,
  });
});

test('ignores distance rowed beyond the finish of the opponent', () => {
  const rower = buildRecord({ type: 'justRow', distanceM: 4000, durationS: 940 });

  expect(getRaceResult(rower, buildRecord({ type: 'justRow' })).lead).toBe(10);
});

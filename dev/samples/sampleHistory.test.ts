import { sum } from 'd3-array';

import { createSampleHistory, saveSampleHistory } from '@/dev/samples/sampleHistory';
import { createDatabaseFixture, listAllWorkouts } from '@/tests/fixtures/database';

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-01-08T20:00:00Z'), doNotFake: ['setTimeout'] }),
);
afterEach(() => jest.useRealTimers());

test('ends today with a 2,000 m of 6:58.0', () => {
  expect(createSampleHistory(1)).toMatchObject([{ workout: { distanceM: 2000, durationS: 418 } }]);
});

test('has splits that add up to each workout', () => {
  const history = createSampleHistory(9);

  expect(history.map(({ splits }) => Math.round(sum(splits, (split) => split.distanceM)))).toEqual(
    history.map(({ workout }) => workout.distanceM),
  );
});

test('adds no duplicate when a longer history is loaded', async () => {
  const fixture = await createDatabaseFixture();
  await saveSampleHistory(fixture, 2);

  await saveSampleHistory(fixture, 4);

  expect(await listAllWorkouts(fixture.database)).toHaveLength(3);
});

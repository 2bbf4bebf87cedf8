import { createWatchFixture } from '@/tests/fixtures/watch';

const NOW = Date.parse('2027-01-08T07:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test.each([
  ['ios', 'appleWatch'],
  ['android', 'wearOs'],
])('stores a reading on %s with the source %s', (platform, source) => {
  const { watch, emitHeartRate } = createWatchFixture({ platform });

  emitHeartRate(142);

  expect(watch.store.getState().reading).toEqual({ bpm: 142, sampledAt: NOW, source });
});

test.each([
  ['older than 15 s', 142, NOW - 15_001],
  ['more than 15 s in the future', 142, NOW + 15_001],
  ['of 0 bpm', 0, NOW],
  ['of 255 bpm', 255, NOW],
])('ignores a reading %s', (_description, bpm, sampledAt) => {
  const { watch, emitHeartRate } = createWatchFixture();

  emitHeartRate(bpm, sampledAt);

  expect(watch.store.getState().reading).toBeNull();
});

test.each([
  ['repeated', NOW],
  ['earlier', NOW - 1000],
])('ignores a reading whose timestamp is %s', (_description, sampledAt) => {
  const { watch, emitHeartRate } = createWatchFixture();
  emitHeartRate(142, NOW);

  emitHeartRate(150, sampledAt);

  expect(watch.store.getState().reading.bpm).toBe(142);
});

test.each([
  ['ahead', 120_000],
  ['behind', -120_000],
])('converts sampledAt from a watch clock that is 2 minutes %s', (_direction, skewMs) => {
  const { watch, emitHeartRate } = createWatchFixture();

  emitHeartRate(142, NOW + skewMs - 3000, NOW + skewMs);

  expect(watch.store.getState().reading).toMatchObject({ bpm: 142, sampledAt: NOW - 3000 });
});

test('limits sampledAt to the current time', () => {
  const { watch, emitHeartRate } = createWatchFixture();

  emitHeartRate(142, NOW + 3000);

  expect(watch.store.getState().reading.sampledAt).toBe(NOW);
});

test('accepts readings after the clock is set back', () => {
  const { watch, emitHeartRate } = createWatchFixture();
  emitHeartRate(142);
  jest.setSystemTime(NOW - 3_600_000);

  emitHeartRate(150);

  expect(watch.store.getState().reading.bpm).toBe(150);
});

test('expires a reading 15 s after it was sampled', () => {
  const { watch, emitHeartRate } = createWatchFixture();
  emitHeartRate(142, NOW - 5000);

  jest.advanceTimersByTime(10_000);

  expect(watch.store.getState()).toMatchObject({ reading: null, isLost: true });
});

test('does not expire a reading with the timer of the previous one', () => {
  const { watch, emitHeartRate } = createWatchFixture();
  emitHeartRate(142);
  jest.advanceTimersByTime(10_000);
  emitHeartRate(150);

  jest.advanceTimersByTime(10_000);

  expect(watch.store.getState().reading.bpm).toBe(150);
});

test('ignores readings while the watch is disabled', () => {
  const { watch, emitHeartRate } = createWatchFixture({ isWatchEnabled: false });

  emitHeartRate(142);

  expect(watch.store.getState().reading).toBeNull();
});

test('drops the reading when the watch is disabled', () => {
  const { watch, settings, emitHeartRate } = createWatchFixture();
  emitHeartRate(142);

  settings.setState({ isWatchEnabled: false });

  expect(watch.store.getState()).toMatchObject({ reading: null, isLost: false });
});

test('reports no paired watch when the availability query fails', async () => {
  const { watch, watchConnection, lifecycle } = createWatchFixture();
  watchConnection.getAvailability.mockRejectedValue(new Error('API unavailable'));

  lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(watch.store.getState().availability).toBe('notPaired');
});

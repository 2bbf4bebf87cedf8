import { createStore } from 'zustand/vanilla';

import { createCompanionController } from '@/lib/heart-rate/companionController';
import { createWatchFixture, LIVE_WORKOUT } from '@/tests/fixtures/watch';

beforeEach(() => jest.useFakeTimers());

function createFixture(options = {}) {
  const fixture = createWatchFixture(options);
  const recorderStore = createStore(() => ({ liveWorkout: null }));
  createCompanionController({ ...fixture, recorderStore });
  return {
    ...fixture,
    setLiveWorkout: (liveWorkout) => recorderStore.setState({ liveWorkout }),
    getSentTypes: () =>
      fixture.watchConnection.sendMessage.mock.calls.map(([text]) => JSON.parse(text).type),
  };
}

test('starts the companion once for each workout', () => {
  const { watchConnection, setLiveWorkout } = createFixture();

  setLiveWorkout({ ...LIVE_WORKOUT, phase: 'waiting' });
  setLiveWorkout(LIVE_WORKOUT);

  expect(watchConnection.startCompanion).toHaveBeenCalledTimes(1);
});

test('does not start the companion while the watch is disabled', () => {
  const { watchConnection, setLiveWorkout } = createFixture({ isWatchEnabled: false });

  setLiveWorkout(LIVE_WORKOUT);

  expect(watchConnection.startCompanion).not.toHaveBeenCalled();
});

test('starts the companion when the watch is enabled during a workout', () => {
  const { watchConnection, settings, setLiveWorkout } = createFixture({ isWatchEnabled: false });
  setLiveWorkout(LIVE_WORKOUT);

  settings.setState({ isWatchEnabled: true });

  expect(watchConnection.startCompanion).toHaveBeenCalledTimes(1);
});

test('sends one update a second for status samples every 250 ms', () => {
  const { setLiveWorkout, getSentTypes } = createFixture();

  for (let sampleIndex = 0; sampleIndex < 40; sampleIndex += 1) {
    setLiveWorkout({ ...LIVE_WORKOUT });
    jest.advanceTimersByTime(250);
  }

  expect(getSentTypes()).toHaveLength(10);
});

test('sends the end of a workout without throttling', () => {
  const { setLiveWorkout, getSentTypes } = createFixture();
  setLiveWorkout(LIVE_WORKOUT);

  setLiveWorkout(null);

  expect(getSentTypes()).toEqual(['workout', 'idle']);
});

test.each([
  [true, 'idle'],
  [false, 'disabled'],
])('answers a ping when isWatchEnabled is %s with %s', (isWatchEnabled, expectedType) => {
  const { emitPing, getSentTypes } = createFixture({ isWatchEnabled });

  emitPing();

  expect(getSentTypes()).toEqual([expectedType]);
});

test('answers a reading outside a workout', () => {
  const { emitHeartRate, getSentTypes } = createFixture();

  emitHeartRate(80);

  expect(getSentTypes()).toEqual(['idle']);
});

test('does not carry a lost signal into the next workout', () => {
  const { watch, emitHeartRate, setLiveWorkout } = createFixture();
  emitHeartRate(142);
  jest.advanceTimersByTime(60_000);

  setLiveWorkout(LIVE_WORKOUT);

  expect(watch.store.getState().isLost).toBe(false);
});

test('keeps the reading of a companion that was started before the workout', () => {
  const { watch, emitHeartRate, setLiveWorkout } = createFixture();
  emitHeartRate(80);

  setLiveWorkout(LIVE_WORKOUT);

  expect(watch.store.getState().reading.bpm).toBe(80);
});

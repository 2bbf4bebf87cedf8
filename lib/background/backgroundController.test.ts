import { createStore } from 'zustand/vanilla';

import { createFakeBackgroundRunner } from '@/dev/background/fakeBackgroundRunner';
import { createFakeLifecycle } from '@/dev/fakeLifecycle';
import { createBackgroundController } from '@/lib/background/backgroundController';

const MINUTE_MS = 60_000;

let backgroundRunner, lifecycle, monitorStore, recorderStore;

beforeEach(() => {
  jest.useFakeTimers();
  backgroundRunner = createFakeBackgroundRunner();
  lifecycle = createFakeLifecycle();
  monitorStore = createStore(() => ({ status: 'disconnected' }));
  recorderStore = createStore(() => ({ liveWorkout: null }));
  createBackgroundController({ backgroundRunner, lifecycle, monitorStore, recorderStore });
});

function isServiceRunning() {
  return backgroundRunner.store.getState().isServiceRunning;
}

function isReopenNotificationShown() {
  return backgroundRunner.store.getState().isReopenNotificationShown;
}

function setMonitorStatus(status) {
  monitorStore.setState({ status });
}

function setWorkoutPhase(phase) {
  recorderStore.setState({ liveWorkout: phase && { phase } });
}

test('schedules background sync at launch', () => {
  expect(backgroundRunner.store.getState().isSyncScheduled).toBe(true);
});

test('runs no service while it looks for the monitor', () => {
  setMonitorStatus('reconnecting');

  expect(isServiceRunning()).toBe(false);
});

test('starts no service when the app enters the background without a monitor', () => {
  lifecycle.setForeground(false);

  expect(isServiceRunning()).toBe(false);
});

test('asks the rower to reopen the app when a start is refused', async () => {
  lifecycle.setForeground(false);
  backgroundRunner.store.setState({ isStartRefused: true });

  setMonitorStatus('connected');
  await jest.advanceTimersByTimeAsync(0);

  expect(isReopenNotificationShown()).toBe(true);
});

test('repeats a refused start when the app enters the foreground', () => {
  backgroundRunner.store.setState({ isStartRefused: true });
  setMonitorStatus('connected');
  backgroundRunner.store.setState({ isStartRefused: false });

  lifecycle.setForeground(true);

  expect(isServiceRunning()).toBe(true);
});

describe('with a connected monitor', () => {
  beforeEach(() => setMonitorStatus('connected'));

  test('runs the service until just before the idle timeout', () => {
    jest.advanceTimersByTime(10 * MINUTE_MS - 1);

    expect(isServiceRunning()).toBe(true);
  });

  test('stops the service after 10 idle minutes', () => {
    jest.advanceTimersByTime(10 * MINUTE_MS);

    expect(isServiceRunning()).toBe(false);
  });

  test('does not count a strap reading as activity', () => {
    jest.advanceTimersByTime(9 * MINUTE_MS);
    monitorStore.setState({ strapHr: 70 });
    jest.advanceTimersByTime(MINUTE_MS);

    expect(isServiceRunning()).toBe(false);
  });

  test('stops the service on disconnection', () => {
    setMonitorStatus('reconnecting');

    expect(isServiceRunning()).toBe(false);
  });

  test('shows no notification at the idle timeout in the foreground', () => {
    jest.advanceTimersByTime(10 * MINUTE_MS);

    expect(isReopenNotificationShown()).toBe(false);
  });

  test('restarts the service when the app leaves the foreground after the idle timeout', () => {
    jest.advanceTimersByTime(10 * MINUTE_MS);

    lifecycle.setForeground(false);

    expect(isServiceRunning()).toBe(true);
  });

  test('stops the service when a sent workout is not started within an hour', () => {
    setWorkoutPhase('waiting');
    jest.advanceTimersByTime(60 * MINUTE_MS);

    expect(isServiceRunning()).toBe(false);
  });

  test('restarts the service when a workout is sent after the idle timeout', () => {
    jest.advanceTimersByTime(10 * MINUTE_MS);

    setWorkoutPhase('waiting');

    expect(isServiceRunning()).toBe(true);
  });

  test.each(['rowing', 'paused', 'resting', 'finished'])(
    'has no idle timeout in the %s phase',
    (phase) => {
      setWorkoutPhase(phase);
      jest.advanceTimersByTime(60 * MINUTE_MS);

      expect(isServiceRunning()).toBe(true);
    },
  );

  test('keeps the service while a workout waits for a reconnection', () => {
    setWorkoutPhase('rowing');

    setMonitorStatus('reconnecting');

    expect(isServiceRunning()).toBe(true);
  });

  test('stops the service once a disconnected workout is saved', () => {
    setWorkoutPhase('rowing');
    setMonitorStatus('reconnecting');

    setWorkoutPhase(null);

    expect(isServiceRunning()).toBe(false);
  });

  test('stops the service 10 minutes after a workout ends', () => {
    setWorkoutPhase('rowing');
    setWorkoutPhase(null);
    jest.advanceTimersByTime(10 * MINUTE_MS);

    expect(isServiceRunning()).toBe(false);
  });
});

describe('in the background, where a stopped service cannot be restarted', () => {
  beforeEach(() => {
    setMonitorStatus('connected');
    lifecycle.setForeground(false);
    backgroundRunner.store.setState({ isStartRefused: true });
  });

  test('keeps the service through a disconnection shorter than 60 s', () => {
    setMonitorStatus('reconnecting');
    jest.advanceTimersByTime(MINUTE_MS - 1);
    setMonitorStatus('connected');
    jest.advanceTimersByTime(MINUTE_MS);

    expect(isServiceRunning()).toBe(true);
  });

  test('stops the service 60 s after a disconnection', () => {
    setMonitorStatus('reconnecting');
    jest.advanceTimersByTime(MINUTE_MS);

    expect(isServiceRunning()).toBe(false);
  });

  test('keeps the service for a sent workout that starts 30 minutes later', () => {
    setWorkoutPhase('waiting');
    jest.advanceTimersByTime(30 * MINUTE_MS);

    setWorkoutPhase('rowing');

    expect(isServiceRunning()).toBe(true);
  });

  test('asks the rower to reopen the app at the idle timeout', () => {
    jest.advanceTimersByTime(10 * MINUTE_MS);

    expect(isReopenNotificationShown()).toBe(true);
  });
});

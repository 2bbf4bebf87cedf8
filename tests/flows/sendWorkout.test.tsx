import { act, fireEvent, screen } from 'expo-router/testing-library';

import { findWorkout } from '@/lib/db/workoutRepository';
import { advanceTime, pressControl, waitForIdle } from '@/tests/fixtures/app';
import { launchHome, pressAndWaitForSend, waitForSend } from '@/tests/fixtures/home';
import {
  getLiveWorkout,
  rowForSeconds,
  setSimulator,
  startOnMonitor,
  startWorkout,
} from '@/tests/fixtures/rowing';
import { buildRecord } from '@/tests/fixtures/workouts';

const REFUSAL_TITLE = 'The monitor didn’t take the workout';

test('programs the monitor once for a double press', async () => {
  const app = await launchHome();
  const programWorkout = jest.spyOn(app.runtime.monitor, 'programWorkout');
  const button = screen.getByRole('button', { name: 'Just Row' });

  fireEvent.press(button);
  fireEvent.press(button);
  await waitForSend();

  expect(programWorkout).toHaveBeenCalledTimes(1);
});

test('closes a refusal when a row starts on the monitor', async () => {
  const app = await launchHome({ simulator: { workoutHandling: 'reject' } });
  await pressAndWaitForSend('Send to monitor');

  await startOnMonitor(app);
  await pressControl('Minimise');

  expect(screen.queryByText(REFUSAL_TITLE)).not.toBeOnTheScreen();
});

test('sends a refused workout on a second try', async () => {
  const app = await launchHome({ simulator: { workoutHandling: 'discard' } });
  await pressAndWaitForSend('Send to monitor');
  expect(screen.getByText(REFUSAL_TITLE)).toBeOnTheScreen();
  setSimulator(app, { workoutHandling: 'load' });

  await pressAndWaitForSend('Try again');

  expect(screen).toHavePathname('/live');
});

describe('sending during a workout', () => {
  let app;
  let workoutId;

  beforeEach(async () => {
    app = await launchHome();
    await startWorkout(app, { type: 'justRow', targetPace: null });
    await rowForSeconds(30);
    workoutId = getLiveWorkout(app).id;
    await pressControl('Minimise');
    await pressControl('Send to monitor');
  });

  test('keeps the workout when declined', async () => {
    await pressControl('Keep rowing');

    expect(getLiveWorkout(app)).toMatchObject({ id: workoutId, phase: 'rowing' });
  });

  test('closes the question when the workout ends first', async () => {
    await act(() => app.runtime.recorder.stopWorkout());
    await waitForIdle();

    await pressControl('Back');

    expect(screen.queryByText('End the row in progress?')).not.toBeOnTheScreen();
  });

  test('saves the workout and opens Live when confirmed', async () => {
    await pressAndWaitForSend('Save and send');

    expect(await findWorkout(app.runtime.database, workoutId)).toMatchObject({ status: 'saved' });
    expect(screen).toHavePathname('/live');
  });
});

describe('leaving the screen while a workout is being sent', () => {
  async function sendRaceAndLeave(workoutHandling) {
    const record = buildRecord();
    await launchHome({
      records: [record],
      path: `/workout/${record.workout.id}`,
      simulator: { workoutHandling },
    });
    fireEvent.press(screen.getByRole('button', { name: 'Race this row' }));
    await pressControl('Back');
    await advanceTime(20_000);
    await waitForIdle();
  }

  test('still opens Live', async () => {
    await sendRaceAndLeave('load');

    expect(screen).toHavePathname('/live');
  });

  test('still reports a refusal', async () => {
    await sendRaceAndLeave('reject');

    expect(screen.getByText(REFUSAL_TITLE)).toBeOnTheScreen();
  });
});

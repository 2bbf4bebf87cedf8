import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createProgram } from '@/dev/monitor/program';
import {
  fillField,
  forceQuitApp,
  launchApp,
  pressControl,
  relaunchApp,
} from '@/tests/fixtures/app';
import { getMonitorProgram, launchHome, pressAndWaitForSend } from '@/tests/fixtures/home';
import { getLiveWorkout, PLAN_2K } from '@/tests/fixtures/rowing';

test('starts Just Row with one press', async () => {
  const app = await launchHome();

  await pressAndWaitForSend('Just Row');

  expect(screen).toHavePathname('/live');
  expect(getLiveWorkout(app).type).toBe('justRow');
});

describe('without a monitor', () => {
  beforeEach(() => launchApp());

  test('disables Send to monitor and gives the reason', () => {
    expect(screen.getByRole('button', { name: 'Send to monitor' })).toBeDisabled();
    expect(screen.getByText('Connect your rower to send a workout.')).toBeOnTheScreen();
  });

  test('leads from Just Row to Connect', async () => {
    await pressControl('Just Row');
    await pressControl('Connect rower');

    expect(screen).toHavePathname('/connect');
  });
});

describe('fields', () => {
  let app;

  beforeEach(async () => {
    app = await launchHome({ settings: { defaultTargetPace: 120 } });
  });

  test('steps from a preset', async () => {
    await pressControl('5k');
    await pressControl('Increase workout distance');

    expect(screen.getByLabelText('Workout distance')).toHaveDisplayValue('5,500');
  });

  test('projects the result at the target pace', () => {
    expect(screen.getByText('Finishes in 8:00.0 · 203 W')).toBeOnTheScreen();
  });

  test('formats a number pad entry on blur', async () => {
    await fillField('Target pace', '1525');

    fireEvent(screen.getByLabelText('Target pace'), 'blur');

    expect(screen.getByLabelText('Target pace')).toHaveDisplayValue('1:52.5');
  });

  test('shows no error while a value is being typed', async () => {
    fireEvent(screen.getByLabelText('Workout distance'), 'focus');

    await fillField('Workout distance', '5');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('names the allowed range in place of sending an invalid distance', async () => {
    await fillField('Workout distance', '50');

    await pressAndWaitForSend('Send to monitor');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a distance from 100 to 42,195 m.');
    expect(getLiveWorkout(app)).toBeNull();
  });

  test('says that 10:00:00 is sent as 9:59:59', async () => {
    await pressControl('Time', 'radio');

    await fillField('Workout time', '10:00:00');

    expect(screen.getByText('Sent as 9:59:59, the monitor’s maximum.')).toBeOnTheScreen();
  });

  test.each(['2:06.5', '2:00.0'])(
    'takes a default target pace of %s from Settings',
    async (paceText) => {
      await fillField('Target pace', '1:45');
      await pressControl('Settings', 'tab');
      await pressControl(/^Default target pace/);
      await fillField('Target pace', paceText);

      await pressControl('Save');
      await pressControl('Row', 'tab');

      expect(screen.getByLabelText('Target pace')).toHaveDisplayValue(paceText);
    },
  );

  test('sends a list of different intervals', async () => {
    await pressControl('Intervals', 'radio');
    await pressControl('Mixed');
    await pressControl('1,000 m');
    await pressControl('Remove');
    await pressControl('Add interval');
    await fillField('Work', '250');
    await pressControl('Use a target pace', 'switch');
    await fillField('Target pace', '145');
    await pressControl('Done');

    await pressAndWaitForSend('Send to monitor');

    expect(getMonitorProgram(app)).toEqual(
      createProgram({
        type: 'intervals',
        intervals: [
          { type: 'distance', targetValue: 500, restDurationS: 60, targetPace: null },
          { type: 'distance', targetValue: 250, restDurationS: 0, targetPace: 105 },
        ],
      }),
    );
  });
});

test('repeats a recent workout with two presses', async () => {
  const app = await launchHome();
  await pressControl('5k');
  await pressAndWaitForSend('Send to monitor');
  await pressControl('Minimise');
  await pressAndWaitForSend('Just Row');
  await pressControl('Minimise');
  await pressControl('1k');

  await pressControl('5,000 m');
  await pressAndWaitForSend('Send to monitor');

  expect(getMonitorProgram(app)).toEqual(
    createProgram({ type: 'distance', targetValue: 5000, targetPace: null }),
  );
});

test('does not reopen the sheet of a recent workout after it was sent', async () => {
  const app = await launchHome();
  act(() => app.runtime.savedPlans.addRecent(PLAN_2K));
  await pressControl('2,000 m @ 2:00');
  await pressAndWaitForSend('Send to monitor');

  await pressControl('Stop');

  expect(screen.queryByText('Row it again')).not.toBeOnTheScreen();
});

test('distinguishes recent intervals that differ only in their rest', async () => {
  await launchHome();
  await pressControl('Intervals', 'radio');

  for (const rest of ['0:30', '2:00']) {
    await fillField('Rest', rest);
    await pressAndWaitForSend('Send to monitor');
    await pressControl('Minimise');
  }

  expect(screen.getByRole('button', { name: '4 × 500 m · 0:30 rest' })).toBeOnTheScreen();
});

describe('a favourite', () => {
  beforeEach(async () => {
    const app = await launchApp();
    await pressControl('6k');
    await pressControl('Add to favourites');
    await fillField('Name', 'Club test');
    await pressControl('Save');
    forceQuitApp();
    await relaunchApp(app);
    await pressControl('Club test');
  });

  test('loads into the builder after a relaunch', async () => {
    await pressControl('Adjust');

    expect(screen.getByLabelText('Workout distance')).toHaveDisplayValue('6,000');
  });

  test('can be removed', async () => {
    await pressControl('Rename or remove');
    await pressControl('Remove');

    expect(screen.queryByText('Club test')).toBeNull();
  });
});

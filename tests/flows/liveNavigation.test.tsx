import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import { advanceTime, launchApp, openRoute, pressControl } from '@/tests/fixtures/app';
import { launchHome } from '@/tests/fixtures/home';
import { rowWorkout } from '@/tests/fixtures/live';
import {
  getLiveWorkout,
  PLAN_2K,
  rowForSeconds,
  rowToFinish,
  sendWorkout,
  startOnMonitor,
} from '@/tests/fixtures/rowing';

const SHORT_PLAN = { ...PLAN_2K, targetValue: 100 };

describe('a row that starts on the monitor', () => {
  test.each(['/history', '/paywall'])('opens Live from %s', async (path) => {
    await startOnMonitor(await launchHome({ path }));

    expect(screen).toHavePathname('/live');
  });

  test('is not covered by a sheet that was open', async () => {
    const app = await launchHome();
    await pressControl('Add to favourites');

    await startOnMonitor(app);

    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  test('dismisses the keyboard', async () => {
    const app = await launchHome();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await startOnMonitor(app);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('returns to a waiting Live without opening a second one', async () => {
    const app = await launchHome();
    await sendWorkout(app);
    await openRoute('/paywall');
    await openRoute('/terms');
    await startOnMonitor(app);

    await pressControl('Minimise');

    expect(screen).toHavePathname('/');
  });
});

describe('the end of a row', () => {
  test('opens the Summary', async () => {
    const app = await rowWorkout({ plan: SHORT_PLAN });
    const { id } = getLiveWorkout(app);

    await rowToFinish(app);

    expect(screen).toHavePathname(`/workout/${id}`);
  });

  test('opens the Summary while Live is minimised', async () => {
    const app = await rowWorkout({ plan: SHORT_PLAN });
    const { id } = getLiveWorkout(app);
    await pressControl('Minimise');

    await rowToFinish(app);

    expect(screen).toHavePathname(`/workout/${id}`);
  });

  test('opens the Summary once the screens above Live have closed', async () => {
    const app = await rowWorkout({ plan: SHORT_PLAN });
    const { id } = getLiveWorkout(app);
    await openRoute('/paywall');
    await openRoute('/terms');
    await rowToFinish(app);

    await pressControl('Back');
    await pressControl('Close');

    expect(screen).toHavePathname(`/workout/${id}`);
  });

  test('closes Live when Stop is pressed before the first stroke', async () => {
    await sendWorkout(await launchHome());

    await pressControl('Stop');

    expect(screen).toHavePathname('/');
  });
});

describe('Back on a Summary', () => {
  test('leads to Row Home after one row', async () => {
    await rowWorkout();
    await pressControl('Stop');

    await pressControl('Back');

    expect(screen).toHavePathname('/');
  });

  test('leads to Row Home after back-to-back rows', async () => {
    const app = await rowWorkout();
    await pressControl('Stop');
    await advanceTime(10_000);
    await startOnMonitor(app);
    await pressControl('Stop');

    await pressControl('Back');

    expect(screen).toHavePathname('/');
  });
});

test('keeps recording in a bar after a back navigation', async () => {
  await rowWorkout({ durationS: 30 });

  act(() => router.back());
  await rowForSeconds(30);

  expect(
    screen.getByRole('button', {
      name: 'Return to your row. Recording. 2:00 /500 m, 250 metres, 1:00 time',
    }),
  ).toBeOnTheScreen();
});

test('leads to Row Home when there is no row', async () => {
  await launchApp({ path: '/live' });

  await pressControl('Go to Row');

  expect(screen).toHavePathname('/');
});

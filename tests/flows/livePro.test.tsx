import { screen } from 'expo-router/testing-library';

import { pressControl, reportLayout, waitForIdle } from '@/tests/fixtures/app';
import { setSubscription } from '@/tests/fixtures/billing';
import {
  advanceUntil,
  getLiveWorkout,
  launchConnectedApp,
  PLAN_2K,
  rowForSeconds,
  setSimulator,
  startWorkout,
} from '@/tests/fixtures/rowing';

const PRO_PAGE_IDS = ['watts', 'heartRate', 'paceChart', 'force', 'energy'];

async function rowOnPage(
  lastLivePageId,
  { isPro = true, plan = PLAN_2K, simulator = {}, settings = {} } = {},
) {
  const app = await launchConnectedApp({
    simulator: { fixedPace: 120, ...simulator },
    settings: { lastLivePageId, ...settings },
  });
  if (isPro) await setSubscription(app, 'active');
  await startWorkout(app, plan);
  await rowForSeconds(20);
  await waitForIdle();
  return app;
}

describe('a non-subscriber', () => {
  test('sees the row so far after unlocking', async () => {
    const app = await rowOnPage('watts', { isPro: false, simulator: { fixedPace: 100 } });
    setSimulator(app, { fixedPace: 120 });
    await rowForSeconds(120);

    await pressControl('Try Pro free for 2 weeks');
    await pressControl('Start 2-week free trial');

    expect(screen.getByLabelText('350 peak')).toBeOnTheScreen();
  });

  test('keeps the split in view on a locked page', async () => {
    await rowOnPage('force', { isPro: false });

    expect(screen.getByLabelText('2:00 /500 m')).toBeOnTheScreen();
  });

  test('reads in words that the split on a locked page is behind', async () => {
    await rowOnPage('force', { isPro: false, simulator: { fixedPace: 125 } });

    expect(screen.getByLabelText('2:05 5.0 s slower')).toBeOnTheScreen();
  });

  test('reads "catching up" under an orange split that is faster than the target', async () => {
    const app = await rowOnPage('force', { isPro: false, simulator: { fixedPace: 125 } });

    setSimulator(app, { fixedPace: 119 });
    await advanceUntil(() => getLiveWorkout(app).lastStroke.pace === 119);

    expect(screen.getByLabelText('1:59 catching up')).toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  test.each(PRO_PAGE_IDS)('keeps the split in view on the %s page', async (pageId) => {
    await rowOnPage(pageId, { simulator: { hasHeartRateStrap: true } });
    await reportLayout();

    expect(screen.getByLabelText('2:00 /500 m')).toBeOnTheScreen();
  });

  test('keeps a page unlocked through a lapse, also after minimising', async () => {
    const app = await rowOnPage('watts');
    await pressControl('Minimise');

    await setSubscription(app, 'lapsed');
    await pressControl(/^Return to your row/);

    expect(screen.getByLabelText('203 watts')).toBeOnTheScreen();
  });

  test('finds the page locked in the row after a lapse', async () => {
    const app = await rowOnPage('watts');
    await setSubscription(app, 'lapsed');
    await pressControl('Stop');

    await startWorkout(app);

    expect(screen.getByText('See your watts live')).toBeOnTheScreen();
  });

  test('sees the countdown, the last result and the next interval in a rest', async () => {
    const interval = { type: 'time', targetValue: 20, restDurationS: 30, targetPace: 115 };
    await rowOnPage('watts', { plan: { type: 'intervals', intervals: [interval, interval] } });

    await rowForSeconds(5);

    expect(screen.getByLabelText(/^0:2\d rest$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^2:00\.\d last interval’s split$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('0:20 next, at 1:55.0')).toBeOnTheScreen();
  });

  test('sees the heart-rate zone', async () => {
    await rowOnPage('heartRate', { simulator: { hasHeartRateStrap: true } });

    await rowForSeconds(180);

    expect(screen.getByLabelText('163 bpm · zone 4')).toBeOnTheScreen();
  });

  test('is told how to get a heart rate when there is none', async () => {
    await rowOnPage('heartRate');

    expect(screen.getByText('No heart rate yet')).toBeOnTheScreen();
  });

  test('sees the projected finish on the Pace page', async () => {
    await rowOnPage('paceChart');

    expect(screen.getByLabelText('8:00 projected')).toBeOnTheScreen();
  });

  test('sees force in pounds with imperial units', async () => {
    await rowOnPage('force', { settings: { units: 'imperial' } });

    expect(screen.getByLabelText(/^1[34]\d peak force, pounds$/)).toBeOnTheScreen();
  });

  test('sees the projected calories', async () => {
    await rowOnPage('energy');

    expect(screen.getByLabelText(/^13[23] projected$/)).toBeOnTheScreen();
  });
});

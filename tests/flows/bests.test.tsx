import { screen } from 'expo-router/testing-library';

import {
  launchApp,
  openRouteWithReadError,
  pressControl,
  setWindowSize,
} from '@/tests/fixtures/app';
import { setSubscription } from '@/tests/fixtures/billing';
import { build2kRecord } from '@/tests/fixtures/efforts';
import { deleteOpenWorkout } from '@/tests/fixtures/history';
import {
  getButton,
  launchInsights,
  NEW_2K_PATH,
  TWO_2K_RECORDS as records,
} from '@/tests/fixtures/insights';
import { buildIntervalsRecord } from '@/tests/fixtures/summary';
import { buildRecord } from '@/tests/fixtures/workouts';

test.each([
  ['Within your 2,000 m row', buildRecord()],
  ['Within your 1,340 m row', buildRecord({ distanceM: 1340, targetValue: 2000 })],
  ['Within your 8:00 row', buildRecord({ type: 'time' })],
  ['Within an interval row', buildIntervalsRecord([null, null, null, null])],
])('labels an effort "%s"', async (expectedText, record) => {
  await launchInsights('Bests', { records: [record] });

  expect(getButton('500 m')).toHaveTextContent(expectedText, { exact: false });
});

test('gives time bests in metres, with their recent gain', async () => {
  await launchInsights('Bests', { records });

  await pressControl('Time', 'radio');

  expect(getButton('4 min')).toHaveTextContent(/19 m further.*1,148 m$/);
});

test('shows how a best improved', async () => {
  await launchInsights('Bests', { records });

  await pressControl('2k');

  expect(screen.getByLabelText('2 bests, from 7:05.0 to 6:58.0')).toBeOnTheScreen();
});

test('opens the workout of a best', async () => {
  await launchInsights('Bests', { records });
  await pressControl('2k');

  await pressControl('Open this row');

  expect(screen).toHavePathname(NEW_2K_PATH);
});

test('shows earlier bests beyond the latest 10 on request', async () => {
  const yearlyRecords = Array.from({ length: 11 }, (_, index) =>
    build2kRecord(`${2016 + index}-03-01`, 440 - index),
  );
  await launchInsights('Bests', { records: yearlyRecords });
  await pressControl('2k');

  await pressControl('Show more');

  expect(getButton('1 Mar 2016')).toBeOnTheScreen();
});

test('promotes the next best when the workout of a best is deleted', async () => {
  await launchInsights('Bests', { records });
  await pressControl('2k');
  await pressControl('Open this row');

  await deleteOpenWorkout();

  expect(screen.getByLabelText('7:05.0 your best 2k')).toBeOnTheScreen();
});

test('offers to race a best', async () => {
  await launchInsights('Bests', { records });

  await pressControl('2k');

  expect(getButton('Race this row')).toBeEnabled();
});

test('says that a race covers the whole workout around a best', async () => {
  await launchInsights('Bests', { records });

  await pressControl('1k');

  expect(getButton('Race the whole row')).toBeEnabled();
});

test('shows a best beside the list on a tablet', async () => {
  setWindowSize(1180, 820);
  await launchInsights('Bests', { records });

  await pressControl('1k');

  expect(screen).toHavePathname('/insights');
  expect(screen.getByLabelText('3:29.0 your best 1k')).toBeOnTheScreen();
});

test('loads on a retry after a failed read', async () => {
  const app = await launchApp({ records });
  await setSubscription(app, 'active');
  await openRouteWithReadError(app.services, '/insights');

  await pressControl('Try again');

  expect(screen.getByText('6:58.0')).toBeOnTheScreen();
});

test('celebrates a new best on its Summary', async () => {
  await launchApp({ records, path: NEW_2K_PATH });

  expect(getButton('New best 2k')).toHaveTextContent(/7\.0 s faster/);
});

test('marks only the holder of a best in History', async () => {
  await launchApp({ records, path: '/history' });

  expect(getButton('Best')).toHaveTextContent(/6:58\.0/);
});

test('locks the link to a best for a free user', async () => {
  await launchApp({ records, path: '/best/2000m' });

  expect(screen.getByText('You have 5 personal bests')).toBeOnTheScreen();
});

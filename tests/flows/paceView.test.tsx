import { screen } from 'expo-router/testing-library';
import { useReducedMotion } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { SCENE_COLORS } from '@/lib/theme/sceneColors';
import { fillField, pressControl, reportLayout, setWindowSize } from '@/tests/fixtures/app';
import {
  advanceUntil,
  getLiveWorkout,
  launchConnectedApp,
  PLAN_2K,
  rowForSeconds,
  sendWorkout,
  setSimulator,
  startWorkout,
} from '@/tests/fixtures/rowing';
import { buildRecord } from '@/tests/fixtures/workouts';

const INTERVAL = { type: 'time', targetValue: 60, restDurationS: 30, targetPace: 120 };
const INTERVAL_PLAN = { type: 'intervals', intervals: [INTERVAL, INTERVAL] };

function launchPaceView(fixedPace) {
  return launchConnectedApp({ simulator: { fixedPace }, settings: { lastLivePageId: 'paceView' } });
}

async function rowInPaceView({ pace, durationS, plan = PLAN_2K, opponent = null }) {
  const app = await launchPaceView(pace);
  await startWorkout(app, plan, opponent);
  await reportLayout();
  await rowForSeconds(durationS);
  return app;
}

function findPath(fill) {
  return screen.UNSAFE_getAllByType(Path).find((path) => path.props.fill === fill);
}

afterEach(() => useReducedMotion.mockReturnValue(false));

test('waits on the start line before the first stroke', async () => {
  await sendWorkout(await launchPaceView(120));

  expect(screen.getByText('Ready row to start')).toBeOnTheScreen();
});

test.each([
  [125, '10 m behind'],
  [120, 'Level'],
  [115, '11 m ahead'],
])('after a minute at a pace of %d s against 2:00 shows "%s"', async (pace, expectedText) => {
  await rowInPaceView({ pace, durationS: 59 });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('keeps the water orange while a faster rower is still behind', async () => {
  const app = await rowInPaceView({ pace: 130, durationS: 60 });

  setSimulator(app, { fixedPace: 118 });
  await rowForSeconds(15);

  expect(findPath(SCENE_COLORS.behindGlow)).toBeDefined();
});

test('draws no orange water when ahead', async () => {
  await rowInPaceView({ pace: 115, durationS: 60 });

  expect(findPath(SCENE_COLORS.behindGlow)).toBeUndefined();
});

test('adds a pace boat when a target is set during a Just Row', async () => {
  await rowInPaceView({ pace: 125, durationS: 58, plan: { type: 'justRow', targetPace: null } });

  await pressControl('Set a target pace');
  await fillField('Target pace', '200');
  await pressControl('Race this pace');

  expect(
    screen.getByRole('img', { name: 'Your boat is 10 metres behind the pace boat' }),
  ).toBeOnTheScreen();
});

test('keeps the target sheet open when the device rotates', async () => {
  await rowInPaceView({ pace: 125, durationS: 5, plan: { type: 'justRow', targetPace: null } });
  await pressControl('Set a target pace');

  setWindowSize(844, 390);

  expect(screen.getByRole('button', { name: 'Race this pace' })).toBeOnTheScreen();
});

test('shows the next interval during a rest', async () => {
  await rowInPaceView({ pace: 125, durationS: 70, plan: INTERVAL_PLAN });

  expect(screen.getByText('Next: 1:00 at 2:00.0')).toBeOnTheScreen();
});

test('restarts the pace boat with each interval', async () => {
  const app = await rowInPaceView({ pace: 150, durationS: 70, plan: INTERVAL_PLAN });

  await advanceUntil(() => getLiveWorkout(app).interval.index === 1);

  expect(screen.getByText('Level')).toBeOnTheScreen();
});

test('measures the gap to a raced workout', async () => {
  await rowInPaceView({ pace: 120, durationS: 59, opponent: buildRecord({ durationS: 500 }) });

  expect(screen.getByText('10 m ahead')).toBeOnTheScreen();
});

test('keeps the buoys still under reduced motion', async () => {
  useReducedMotion.mockReturnValue(true);
  await rowInPaceView({ pace: 125, durationS: 10 });
  const initialPath = findPath(SCENE_COLORS.buoy).props.animatedProps.d;

  await rowForSeconds(41);

  expect(findPath(SCENE_COLORS.buoy).props.animatedProps.d).toBe(initialPath);
});

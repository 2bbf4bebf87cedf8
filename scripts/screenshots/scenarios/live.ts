import type { Scenario } from '@/scripts/screenshots/scenario';
import { fillDisk } from '@/scripts/screenshots/steps/database';
import {
  INTERVAL_PLAN,
  JUST_ROW,
  PLAN_2K,
  rowForSeconds,
  rowWorkout,
  sendWorkout,
  setSimulator,
} from '@/scripts/screenshots/steps/rowing';
import { createOpponentRecord } from '@/scripts/screenshots/steps/summaryRecords';
import { ALL_VIEWPORTS, LIVE_VIEWPORTS } from '@/scripts/screenshots/viewports';
import type { WorkoutPlan } from '@/types/plan';

const LONG_INTERVAL_PLAN: WorkoutPlan = {
  type: 'intervals',
  intervals: Array.from({ length: 12 }, () => ({
    type: 'distance',
    targetValue: 10_000,
    restDurationS: 60,
    targetPace: 120,
  })),
};

const splitScenarios: Omit<Scenario, 'screen'>[] = [
  {
    state: 'behind',
    viewports: ALL_VIEWPORTS,
    async prepare(app) {
      await setSimulator(app, { hasHeartRateStrap: true });
      await rowWorkout(app, PLAN_2K, 302, 125.2);
    },
  },
  { state: 'on-pace', prepare: (app) => rowWorkout(app, PLAN_2K, 298, 118.4) },
  {
    state: 'race',
    async prepare(app) {
      await sendWorkout(
        app,
        { type: 'distance', targetValue: 2000, targetPace: null },
        createOpponentRecord(),
      );
      await rowForSeconds(app, 200, 105.4);
    },
  },
  { state: 'waiting', prepare: (app) => sendWorkout(app) },
  {
    state: 'waiting-reconnecting',
    async prepare(app) {
      await sendWorkout(app);
      await setSimulator(app, { isInRange: false });
      await app.waitForText('Reconnecting');
    },
  },
  {
    state: 'longest-title',
    viewports: ['smallPhone', 'largeText'],
    prepare: (app) => rowWorkout(app, LONG_INTERVAL_PLAN, 30, 135),
  },
  {
    state: 'interval-work',
    viewports: [...LIVE_VIEWPORTS, 'smallPhone'],
    prepare: (app) => rowWorkout(app, INTERVAL_PLAN, 225),
  },
  {
    state: 'interval-rest',
    viewports: ALL_VIEWPORTS,
    prepare: (app) => rowWorkout(app, INTERVAL_PLAN, 300),
  },
  {
    state: 'paused',
    async prepare(app) {
      await rowWorkout(app, JUST_ROW, 420);
      await setSimulator(app, { isPaused: true });
      await rowForSeconds(app, 15);
    },
  },
  {
    state: 'longest-values',
    viewports: [...LIVE_VIEWPORTS, 'smallPhone'],
    async prepare(app) {
      await setSimulator(app, { hasHeartRateStrap: true });
      await rowWorkout(app, { type: 'time', targetValue: 35_999, targetPace: 120 }, 3700);
      await rowForSeconds(app, 15, 600);
    },
  },
  {
    state: 'reconnecting',
    viewports: [...LIVE_VIEWPORTS, 'smallPhone'],
    async prepare(app) {
      await rowWorkout(app, PLAN_2K, 298);
      await setSimulator(app, { isInRange: false });
      await app.waitForText('Reconnecting');
    },
  },
  {
    state: 'storage-failing',
    async prepare(app) {
      await fillDisk(app);
      await rowWorkout(app, PLAN_2K, 298);
      await app.waitForText('Can’t save to this device');
    },
  },
  {
    state: 'finished-unsaved',
    async prepare(app) {
      await fillDisk(app);
      await rowWorkout(app, PLAN_2K, 500);
      await app.waitForText('Save again');
    },
  },
  { state: 'no-row', prepare: (app) => app.openRoute('/live') },
];

export const scenarios: Scenario[] = [
  ...splitScenarios.map((scenario) => ({
    screen: 'live-split',
    isDarkOnly: true,
    viewports: LIVE_VIEWPORTS,
    ...scenario,
  })),
  {
    screen: 'live-split',
    state: 'minimised',
    viewports: [...LIVE_VIEWPORTS, 'smallPhone'],
    async prepare(app) {
      await rowWorkout(app, PLAN_2K, 302, 125.2);
      await app.pressControl('Minimise');
    },
  },
  {
    screen: 'live-split',
    state: 'minimised-longest-values',
    viewports: ['smallPhone', 'tablet', 'largeText'],
    async prepare(app) {
      await rowWorkout(app, { type: 'distance', targetValue: 42_195, targetPace: 120 }, 3700, 125);
      await app.pressControl('Minimise');
    },
  },
];

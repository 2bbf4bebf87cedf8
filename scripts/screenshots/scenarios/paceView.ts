import { createSampleRecord } from '@/dev/samples/sampleRecord';
import type { Scenario } from '@/scripts/screenshots/scenario';
import {
  INTERVAL_PLAN,
  JUST_ROW,
  PLAN_2K,
  rowForSeconds,
  rowWorkout,
  sendWorkout,
  setSimulator,
} from '@/scripts/screenshots/steps/rowing';
import { ALL_VIEWPORTS, LIVE_VIEWPORTS } from '@/scripts/screenshots/viewports';

const states: Pick<Scenario, 'state' | 'viewports' | 'isMotionReduced' | 'prepare'>[] = [
  { state: 'waiting', prepare: (app) => sendWorkout(app) },
  { state: 'level', prepare: (app) => rowWorkout(app, PLAN_2K, 111, 120) },
  {
    state: 'behind',
    viewports: ALL_VIEWPORTS,
    prepare: (app) => rowWorkout(app, PLAN_2K, 307, 121.1),
  },
  {
    state: 'ahead',
    prepare: (app) => rowWorkout(app, PLAN_2K, 298.5, 119.5),
  },
  {
    state: 'reduced-motion',
    isMotionReduced: true,
    prepare: (app) => rowWorkout(app, PLAN_2K, 307, 121.1),
  },
  { state: 'far-behind', prepare: (app) => rowWorkout(app, PLAN_2K, 300, 135) },
  { state: 'far-ahead', prepare: (app) => rowWorkout(app, PLAN_2K, 300, 108) },
  {
    state: 'finish',
    prepare: (app) => rowWorkout(app, PLAN_2K, 477, 119.8),
  },
  {
    state: 'no-target',
    viewports: [...LIVE_VIEWPORTS, 'smallPhone'],
    prepare: (app) => rowWorkout(app, JUST_ROW, 120, 127),
  },
  {
    state: 'set-target',
    async prepare(app) {
      await rowWorkout(app, JUST_ROW, 120, 127);
      await app.pressControl('Set a target pace');
    },
  },
  {
    state: 'rest',
    prepare: (app) => rowWorkout(app, INTERVAL_PLAN, 130, 111),
  },
  {
    state: 'racing',
    async prepare(app) {
      const plan = { ...PLAN_2K, targetPace: null };
      const opponent = createSampleRecord({
        plan,
        pace: 108,
        startedAt: Date.now(),
        profile: 'race',
      });
      await sendWorkout(app, plan, opponent);
      await rowForSeconds(app, 90, 108);
    },
  },
  {
    state: 'reconnecting',
    async prepare(app) {
      await rowWorkout(app, PLAN_2K, 200, 121);
      await setSimulator(app, { isInRange: false });
      await app.waitForText('Reconnecting');
    },
  },
];

export const scenarios: Scenario[] = states.map((state) => ({
  viewports: LIVE_VIEWPORTS,
  ...state,
  screen: 'live-pace-view',
  isDarkOnly: true,
  settings: { lastLivePageId: 'paceView' },
}));

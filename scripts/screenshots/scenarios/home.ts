import { REMEMBERED_MONITOR_SETTINGS } from '@/dev/monitor/advertisements';
import { removeFinalRest } from '@/lib/plans/intervals';
import type { SavedPlansState } from '@/lib/plans/savedPlans';
import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { rowForSeconds, sendWorkout, setSimulator } from '@/scripts/screenshots/steps/rowing';
import { ALL_VIEWPORTS, type ViewportName } from '@/scripts/screenshots/viewports';
import type { WorkoutPlan } from '@/types/plan';

const NARROW_VIEWPORTS: ViewportName[] = ['phone', 'smallPhone', 'largeText'];

function createIntervalPlan(distancesM: number[], targetPace: number | null): WorkoutPlan {
  const interval = { type: 'distance', restDurationS: 120, targetPace } as const;
  const intervals = distancesM.map((targetValue) => ({ ...interval, targetValue }));
  return { type: 'intervals', intervals: removeFinalRest(intervals) };
}

const SAVED_PLANS: SavedPlansState = {
  recents: [
    { type: 'distance', targetValue: 5000, targetPace: 124 },
    createIntervalPlan([1000, 1000, 1000, 1000], null),
  ],
  favorites: [
    { name: 'Sunday steady', plan: { type: 'time', targetValue: 3600, targetPace: 132 } },
    { name: 'Pyramid', plan: createIntervalPlan([250, 500, 1000, 500, 250], 108.5) },
  ],
};

/** Row Home, connected, with a default target pace and saved plans. */
function createScenario(
  state: string,
  prepareState: (app: AppDriver) => Promise<void>,
  viewports?: ViewportName[],
): Scenario {
  return {
    screen: 'home',
    state,
    viewports,
    settings: { ...REMEMBERED_MONITOR_SETTINGS, defaultTargetPace: 120 },
    async prepare(app) {
      await app.environment.evaluate(
        ({ runtime }, savedPlans) => runtime.savedPlans.store.setState(savedPlans),
        SAVED_PLANS,
      );
      await app.waitForText(/^Connected$/);
      await prepareState(app);
    },
  };
}

export const scenarios: Scenario[] = [
  {
    screen: 'home',
    state: 'not-connected',
    viewports: ['phone', 'smallPhone', 'tabletLandscape'],
    prepare: (app) => app.waitForText('No rower connected'),
  },
  { screen: 'home', state: 'connect-first', prepare: (app) => app.pressControl('Just Row') },
  createScenario(
    'connected',
    async (app) => {
      await setSimulator(app, { hasHeartRateStrap: true });
      await app.waitForText('bpm');
    },
    ['fullLength', ...ALL_VIEWPORTS],
  ),
  createScenario('monitor-asleep', (app) => setSimulator(app, { isInRange: false })),
  createScenario('just-row', (app) => app.pressControl('Just row', 'radio')),
  createScenario(
    'ten-hours',
    async (app) => {
      await app.pressControl('Time', 'radio');
      await app.fillField('Workout time', '10:00:00');
      await app.pressControl('Time', 'radio');
    },
    ['phone', 'smallPhone'],
  ),
  createScenario('field-errors', async (app) => {
    await app.fillField('Workout distance', '50');
    await app.fillField('Target pace', '2.5');
    await app.pressControl('Send to monitor');
  }),
  createScenario('intervals', (app) => app.pressControl('Intervals', 'radio'), NARROW_VIEWPORTS),
  createScenario('mixed-intervals', async (app) => {
    await app.pressControl(/^Pyramid/);
    await app.pressControl('Adjust');
  }),
  createScenario(
    'edit-interval',
    async (app) => {
      await app.pressControl('Intervals', 'radio');
      await app.pressControl('Mixed');
      await app.pressControl(/1,000 m.*rest/);
      await app.pressControl('Use a target pace', 'switch');
    },
    NARROW_VIEWPORTS,
  ),
  createScenario('recent', (app) => app.pressControl('5,000 m @ 2:04')),
  createScenario('favourite', (app) => app.pressControl(/^Pyramid/)),
  createScenario('add-favourite', (app) => app.pressControl('Add to favourites')),
  createScenario('sending', async (app) => {
    await setSimulator(app, { workoutHandling: 'ignore' });
    await app.pressControl('Send to monitor');
  }),
  createScenario('refused', async (app) => {
    await setSimulator(app, { workoutHandling: 'reject' });
    await app.pressControl('Send to monitor');
    await app.waitForText('didn’t take the workout');
  }),
  createScenario('replace-row', async (app) => {
    await sendWorkout(app);
    await rowForSeconds(app, 60);
    await app.pressControl('Minimise');
    await app.pressControl('Just Row');
  }),
];

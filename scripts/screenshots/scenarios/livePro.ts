import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { subscribeToPro } from '@/scripts/screenshots/steps/billing';
import {
  INTERVAL_PLAN,
  PLAN_2K,
  rowForSeconds,
  sendWorkout,
  setSimulator,
} from '@/scripts/screenshots/steps/rowing';
import { ALL_VIEWPORTS } from '@/scripts/screenshots/viewports';
import type { WorkoutPlan } from '@/types/plan';

type PageScenario = Pick<Scenario, 'state' | 'viewports' | 'prepare'>;

async function rowAsSubscriber(app: AppDriver, plan: WorkoutPlan = PLAN_2K): Promise<void> {
  await subscribeToPro(app);
  await sendWorkout(app, plan);
  await rowForSeconds(app, 400);
}

async function rowAsNonSubscriber(app: AppDriver): Promise<void> {
  await sendWorkout(app);
  await rowForSeconds(app, 298, 118.4);
  await app.waitForText(/^Try Pro/);
}

const COMMON_SCENARIOS: PageScenario[] = [
  {
    state: 'rowing',
    viewports: ALL_VIEWPORTS,
    async prepare(app) {
      await setSimulator(app, { hasHeartRateStrap: true });
      await rowAsSubscriber(app);
    },
  },
  {
    state: 'waiting',
    async prepare(app) {
      await subscribeToPro(app);
      await sendWorkout(app);
    },
  },
  { state: 'locked', prepare: rowAsNonSubscriber },
];

function createPageScenarios(
  screen: string,
  lastLivePageId: string,
  extraScenarios: PageScenario[] = [],
): Scenario[] {
  return [...COMMON_SCENARIOS, ...extraScenarios].map((scenario) => ({
    screen,
    isDarkOnly: true,
    settings: { lastLivePageId },
    ...scenario,
  }));
}

export const scenarios: Scenario[] = [
  ...createPageScenarios('live-watts', 'watts', [
    {
      state: 'locked-reconnecting',
      viewports: ALL_VIEWPORTS,
      async prepare(app) {
        await rowAsNonSubscriber(app);
        await setSimulator(app, { isInRange: false });
        await app.waitForText('Reconnecting');
      },
    },
  ]),
  ...createPageScenarios('live-heart-rate', 'heartRate', [
    {
      state: 'no-signal',
      viewports: ['phone', 'smallPhone'],
      prepare: (app) => rowAsSubscriber(app),
    },
    {
      state: 'interval-rest',
      viewports: ['phone', 'smallPhone', 'landscape', 'largeText'],
      async prepare(app) {
        await setSimulator(app, { hasHeartRateStrap: true });
        await rowAsSubscriber(app, INTERVAL_PLAN);
        await rowForSeconds(app, 70);
      },
    },
  ]),
  ...createPageScenarios('live-pace-chart', 'paceChart', [
    { state: 'intervals', prepare: (app) => rowAsSubscriber(app, INTERVAL_PLAN) },
  ]),
  ...createPageScenarios('live-force', 'force'),
  ...createPageScenarios('live-energy', 'energy'),
];

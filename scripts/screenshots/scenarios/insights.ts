import { createSampleHistory } from '@/dev/samples/sampleHistory';
import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { subscribeToPro } from '@/scripts/screenshots/steps/billing';
import { injectQueryFault } from '@/scripts/screenshots/steps/database';
import { createExtremeHistory } from '@/scripts/screenshots/steps/extremeHistory';
import { createRecord } from '@/scripts/screenshots/steps/summaryRecords';
import { ALL_VIEWPORTS, type ViewportName } from '@/scripts/screenshots/viewports';
import type { WorkoutRecord } from '@/types/workout';

const SCREENS_BY_TAB = {
  Bests: 'insights-personal-bests',
  Trends: 'insights-trends',
  Zones: 'insights-zones',
  Pacing: 'insights-pacing',
  Bands: 'insights-bands',
};

const WORKOUT_COUNT_WITH_STROKES = 24;

type Tab = keyof typeof SCREENS_BY_TAB;
type Step = (app: AppDriver) => Promise<void>;

interface ScenarioOptions {
  isFree?: boolean;
  viewports?: ViewportName[];
  /** Runs before Insights opens. */
  setUp?: Step;
  /** Runs once the tab is open. */
  interact?: Step;
}

/** Strokes are slow to store in a browser, so recent workouts keep one in four and the rest none. */
function reduceStrokes(record: WorkoutRecord, workoutIndex: number): WorkoutRecord {
  const strokes = record.strokes
    .filter(({ index }) => workoutIndex < WORKOUT_COUNT_WITH_STROKES && index % 4 === 0)
    .map((stroke, index) => ({ ...stroke, index, forceCurve: [] }));
  return { ...record, strokes };
}

async function saveAndAnalyzeRecords(app: AppDriver, records: WorkoutRecord[]): Promise<void> {
  await app.saveRecords(records);
  await app.environment.evaluate(async ({ runtime: { database } }) => {
    while (await database.getFirstAsync('SELECT 1 FROM workouts WHERE analysisVersion = 0', [])) {
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  });
}

function createScenario(
  tab: Tab,
  state: string,
  { isFree, viewports, setUp, interact }: ScenarioOptions = {},
): Scenario {
  return {
    screen: SCREENS_BY_TAB[tab],
    state,
    viewports,
    async prepare(app) {
      if (!isFree) await subscribeToPro(app);
      await setUp?.(app);
      await app.openRoute('/insights');
      await app.pressControl(tab, 'tab');
      await interact?.(app);
    },
  };
}

const saveHistory: Step = (app) =>
  saveAndAnalyzeRecords(app, createSampleHistory(130).map(reduceStrokes));
const saveExtremeHistory: Step = (app) => saveAndAnalyzeRecords(app, createExtremeHistory());
const saveOneWorkout: Step = (app) => app.saveRecords(createSampleHistory(1));

export const scenarios: Scenario[] = [
  ...(Object.keys(SCREENS_BY_TAB) as Tab[]).flatMap((tab) => [
    createScenario(tab, 'default', { setUp: saveHistory, viewports: ALL_VIEWPORTS }),
    createScenario(tab, 'empty'),
    createScenario(tab, 'locked', {
      isFree: true,
      setUp: saveHistory,
      viewports: ['phone', 'landscape', 'tablet'],
    }),
  ]),
  createScenario('Bests', 'time', {
    setUp: saveHistory,
    interact: (app) => app.pressControl('Time', 'radio'),
  }),
  createScenario('Bests', 'detail', {
    setUp: saveHistory,
    interact: (app) => app.pressControl(/^2k/),
    viewports: ['phone', 'smallPhone', 'largeText'],
  }),
  createScenario('Bests', 'first-mark', {
    setUp: saveOneWorkout,
    interact: (app) => app.pressControl(/^1k/),
  }),
  createScenario('Bests', 'ten-years', {
    setUp: saveExtremeHistory,
    interact: (app) => app.pressControl(/^Marathon/),
    viewports: ['fullLength', 'smallPhone'],
  }),
  createScenario('Bests', 'loading', {
    setUp: (app) => injectQueryFault(app, 'bestEfforts', 'hang'),
  }),
  createScenario('Bests', 'error', {
    setUp: (app) => injectQueryFault(app, 'bestEfforts', 'error'),
  }),
  createScenario('Bests', 'analysing', {
    async setUp(app) {
      await injectQueryFault(app, 'SET analysisVersion = 1', 'error');
      await app.saveRecords(createSampleHistory(9));
    },
  }),
  createScenario('Trends', 'monthly-split', {
    setUp: saveHistory,
    async interact(app) {
      await app.pressControl('Month', 'radio');
      await app.pressControl(/^Average split/, 'radio');
    },
    viewports: ['fullLength'],
  }),
  createScenario('Trends', 'longest', {
    setUp: saveExtremeHistory,
    async interact(app) {
      await app.pressControl('Month', 'radio');
      await app.page.getByText('month', { exact: true }).scrollIntoViewIfNeeded();
    },
    viewports: ['phone', 'smallPhone', 'largeText'],
  }),
  createScenario('Trends', 'one-row', { setUp: saveOneWorkout }),
  createScenario('Zones', 'no-strokes', { setUp: saveExtremeHistory }),
  createScenario('Zones', 'no-heart-rate', {
    setUp: (app) => app.saveRecords([createRecord({ startedAt: Date.now(), hasHeartRate: false })]),
    interact: (app) => app.waitForText('No heart rate'),
  }),
  createScenario('Bands', 'target-set', {
    setUp: saveOneWorkout,
    interact: (app) => app.pressControl(/^UT1/),
  }),
  createScenario('Bands', 'locked-empty', { isFree: true }),
];

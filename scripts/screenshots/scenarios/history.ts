import { createSampleHistory } from '@/dev/samples/sampleHistory';
import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { injectQueryFault } from '@/scripts/screenshots/steps/database';
import { createExtremeHistory } from '@/scripts/screenshots/steps/extremeHistory';
import { createCompleteRecord } from '@/scripts/screenshots/steps/summaryRecords';
import { ALL_VIEWPORTS, VIEWPORTS } from '@/scripts/screenshots/viewports';

const HISTORY_DAY_COUNT = 50;
const HISTORY_SQL_FRAGMENT = 'ORDER BY localDate DESC';

async function openHistory(
  app: AppDriver,
  records = createSampleHistory(HISTORY_DAY_COUNT),
): Promise<void> {
  await app.saveRecords(records);
  await app.openRoute('/history');
  await app.waitForText(/rows? · /);
}

async function openCalendar(app: AppDriver): Promise<void> {
  await app.openRoute('/history');
  await app.pressControl('Calendar', 'tab');
}

function createStateScenarios(screen: string, openScreen: Scenario['prepare']): Scenario[] {
  async function openWithFault(app: AppDriver, fault: 'error' | 'hang'): Promise<void> {
    await injectQueryFault(app, HISTORY_SQL_FRAGMENT, fault);
    await openScreen(app);
  }
  const viewports = ['phone', 'tabletLandscape'] as const;
  return [
    { screen, state: 'empty', viewports, prepare: openScreen },
    { screen, state: 'loading', viewports, prepare: (app) => openWithFault(app, 'hang') },
    { screen, state: 'error', prepare: (app) => openWithFault(app, 'error') },
  ];
}

export const scenarios: Scenario[] = [
  { screen: 'history', state: 'rows', viewports: ALL_VIEWPORTS, prepare: openHistory },
  {
    screen: 'history',
    state: 'longest',
    viewports: ['phone', 'smallPhone', 'largeText'],
    prepare: (app) => openHistory(app, createExtremeHistory()),
  },
  {
    screen: 'history',
    state: 'empty-filter',
    async prepare(app) {
      await app.saveRecords([createCompleteRecord()]);
      await app.openRoute('/history');
      await app.waitForText(/1 row · /);
      await app.pressControl('Time');
    },
  },
  ...createStateScenarios('history', (app) => app.openRoute('/history')),
  {
    screen: 'calendar',
    state: 'month',
    viewports: ALL_VIEWPORTS,
    async prepare(app) {
      await openHistory(app);
      await openCalendar(app);
      await app.page.getByLabel(/\d lifetime metres/).waitFor();
      await app.pressControl('Previous month');
    },
  },
  {
    screen: 'calendar',
    state: 'day',
    viewports: ['smallPhone', 'phone', 'landscape'],
    async prepare(app) {
      // On a small phone the press also scrolls the day's workouts into view.
      await app.page.setViewportSize(VIEWPORTS.smallPhone);
      await openHistory(app);
      await openCalendar(app);
      await app.pressControl(/^\w+ \d+ \w+, [\d,]+ m$/);
    },
  },
  {
    screen: 'calendar',
    state: 'longest',
    viewports: ['smallPhone', 'largeText'],
    async prepare(app) {
      await openHistory(app, createExtremeHistory());
      await openCalendar(app);
      await app.waitForText(/^All of /);
    },
  },
  ...createStateScenarios('calendar', openCalendar),
];

import { createSampleHistory } from '@/dev/samples/sampleHistory';
import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { injectQueryFault } from '@/scripts/screenshots/steps/database';
import { createCompleteRecord } from '@/scripts/screenshots/steps/summaryRecords';
import { ALL_VIEWPORTS } from '@/scripts/screenshots/viewports';

const HISTORY_DAY_COUNT = 50;
const HISTORY_SQL_FRAGMENT = 'ORDER BY localDate DESC';

async function openSampleHistory(app: AppDriver): Promise<void> {
  await app.saveRecords(createSampleHistory(HISTORY_DAY_COUNT));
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
  return [
    { screen, state: 'empty', prepare: openScreen },
    { screen, state: 'loading', prepare: (app) => openWithFault(app, 'hang') },
    { screen, state: 'error', prepare: (app) => openWithFault(app, 'error') },
  ];
}

export const scenarios: Scenario[] = [
  { screen: 'history', state: 'rows', viewports: ALL_VIEWPORTS, prepare: openSampleHistory },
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
      await openSampleHistory(app);
      await openCalendar(app);
      await app.page.getByLabel(/\d lifetime metres/).waitFor();
      await app.pressControl('Previous month');
    },
  },
  {
    screen: 'calendar',
    state: 'day',
    async prepare(app) {
      await openSampleHistory(app);
      await openCalendar(app);
      await app.pressControl(/^\w+ \d+ \w+, [\d,]+ m$/);
    },
  },
  ...createStateScenarios('calendar', openCalendar),
];

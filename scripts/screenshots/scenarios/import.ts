import type { NetworkFault } from '@/dev/sync/fakeNetwork';
import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { Scenario } from '@/scripts/screenshots/scenario';
import {
  connectDestinations,
  enableAirplaneMode,
  removeClientKeys,
} from '@/scripts/screenshots/steps/connections';
import { ALL_VIEWPORTS } from '@/scripts/screenshots/viewports';

const screen = 'import';

async function openConnected(app: AppDriver): Promise<void> {
  await connectDestinations(app, ['logbook']);
  await app.environment.evaluate(({ standIns }) => standIns.logbookApi.addEarlierSeasons(30));
  await app.openRoute('/import');
  await app.waitForText('Import my rows');
}

/** Starts an import whose requests meet `fault` from the twelfth result on. */
async function startFaultyImport(app: AppDriver, fault: NetworkFault): Promise<void> {
  await openConnected(app);
  await app.environment.evaluate(({ runtime, standIns }, networkFault) => {
    runtime.logbookImporter.store.subscribe(({ processedCount }) => {
      if (processedCount >= 12) standIns.network.setFault('logbook', networkFault);
    });
  }, fault);
  await app.pressControl('Import my rows');
  await app.waitForText(/^\d\d of/);
}

export const scenarios: Scenario[] = [
  {
    screen,
    state: 'not-connected',
    viewports: ALL_VIEWPORTS,
    prepare: (app) => app.openRoute('/import'),
  },
  { screen, state: 'ready', prepare: openConnected },
  {
    screen,
    state: 'offline',
    async prepare(app) {
      await openConnected(app);
      await enableAirplaneMode(app);
    },
  },
  {
    screen,
    state: 'unavailable',
    async prepare(app) {
      await removeClientKeys(app);
      await app.openRoute('/import');
    },
  },
  { screen, state: 'running', prepare: (app) => startFaultyImport(app, 'hang') },
  {
    screen: 'apps-devices',
    state: 'importing',
    viewports: ['tablet'],
    async prepare(app) {
      await startFaultyImport(app, 'hang');
      await app.openRoute('/apps-devices');
    },
  },
  {
    screen,
    state: 'cancelled',
    async prepare(app) {
      await startFaultyImport(app, 'hang');
      await app.pressControl('Cancel');
    },
  },
  {
    screen,
    state: 'failed',
    async prepare(app) {
      await startFaultyImport(app, 'fail');
      await app.waitForText('Import interrupted');
    },
  },
  {
    screen,
    state: 'finished',
    async prepare(app) {
      await openConnected(app);
      await app.pressControl('Import my rows');
      await app.waitForText('Import finished');
    },
  },
];

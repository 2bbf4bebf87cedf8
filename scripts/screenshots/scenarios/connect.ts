import type { SimulatorControls } from '@/dev/monitor/controls';
import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { connectMonitor, setSimulator } from '@/scripts/screenshots/steps/rowing';
import { ALL_VIEWPORTS } from '@/scripts/screenshots/viewports';

const FIRST_RUN = { screen: 'connect', settings: { hasCompletedFirstRun: false } };

async function startSearch(app: AppDriver, controls: Partial<SimulatorControls>): Promise<void> {
  await setSimulator(app, controls);
  await app.pressControl('Find my monitor');
}

function createSearchScenario(
  state: string,
  controls: Partial<SimulatorControls>,
  expectedText: string,
): Scenario {
  return {
    ...FIRST_RUN,
    state,
    async prepare(app) {
      await startSearch(app, controls);
      await app.waitForText(expectedText);
    },
  };
}

function createAttemptScenario(
  state: string,
  controls: Partial<SimulatorControls>,
  expectedText: string,
): Scenario {
  return {
    ...FIRST_RUN,
    state,
    async prepare(app) {
      await startSearch(app, controls);
      await app.pressControl(/Strong signal/);
      await app.waitForText(expectedText);
    },
  };
}

export const scenarios: Scenario[] = [
  {
    ...FIRST_RUN,
    state: 'first-run',
    viewports: ['phone', 'smallPhone'],
    prepare: (app) => app.waitForText('Find my monitor'),
  },
  createSearchScenario('searching', { isInRange: false }, 'Searching…'),
  { ...createSearchScenario('found', {}, 'Weak signal'), viewports: ALL_VIEWPORTS },
  createSearchScenario('nothing-found', { isInRange: false }, 'No monitor found'),
  createSearchScenario('denied', { bluetoothState: 'unauthorized' }, 'Bluetooth isn’t allowed'),
  createSearchScenario('bluetooth-off', { bluetoothState: 'poweredOff' }, 'Bluetooth is off'),
  createSearchScenario('location-off', { bluetoothState: 'locationOff' }, 'Location is off'),
  createAttemptScenario('connecting', { connectDelayMs: 60_000 }, 'Connecting…'),
  createAttemptScenario('failed', { failsToConnect: true }, 'Couldn’t connect'),
  createAttemptScenario('ski-erg', { machineType: 'skiErg' }, 'on a SkiErg'),
  {
    screen: 'connect',
    state: 'connected',
    async prepare(app) {
      await connectMonitor(app);
      await app.openRoute('/connect');
      await app.waitForText('Weak signal');
    },
  },
];

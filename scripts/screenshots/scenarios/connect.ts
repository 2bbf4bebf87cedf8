import type { SimulatorControls } from '@/dev/monitor/controls';
import type { Scenario } from '@/scripts/screenshots/scenario';
import {
  connectMonitor,
  rowForSeconds,
  sendWorkout,
  setSimulator,
} from '@/scripts/screenshots/steps/rowing';
import { ALL_VIEWPORTS } from '@/scripts/screenshots/viewports';

const FIRST_RUN = { screen: 'connect', settings: { hasCompletedFirstRun: false } };

function createSearchScenario(
  state: string,
  controls: Partial<SimulatorControls>,
  expectedText: string,
  { pressesMonitor = false } = {},
): Scenario {
  return {
    ...FIRST_RUN,
    state,
    async prepare(app) {
      await setSimulator(app, controls);
      await app.pressControl('Find my monitor');
      if (pressesMonitor) await app.pressControl(/Strong signal/);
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
  createSearchScenario('unsupported', { bluetoothState: 'unsupported' }, 'isn’t available'),
  createSearchScenario('connecting', { connectDelayMs: 60_000 }, 'Connecting…', {
    pressesMonitor: true,
  }),
  createSearchScenario('failed', { failsToConnect: true }, 'Couldn’t connect', {
    pressesMonitor: true,
  }),
  createSearchScenario('ski-erg', { machineType: 'skiErg' }, 'on a SkiErg', {
    pressesMonitor: true,
  }),
  {
    screen: 'connect',
    state: 'connected',
    async prepare(app) {
      await connectMonitor(app);
      await app.openRoute('/connect');
      await app.waitForText('Weak signal');
    },
  },
  {
    screen: 'connect',
    state: 'forget-mid-row',
    async prepare(app) {
      await sendWorkout(app);
      await rowForSeconds(app, 60);
      await app.pressControl('Minimise');
      await app.openRoute('/connect');
      await app.pressControl('Forget');
    },
  },
];

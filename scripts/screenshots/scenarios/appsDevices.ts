import { createSampleHistory } from '@/dev/samples/sampleHistory';
import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { Scenario } from '@/scripts/screenshots/scenario';
import {
  connectDestinations,
  enableAirplaneMode,
  removeClientKeys,
  waitForToastDismissal,
} from '@/scripts/screenshots/steps/connections';
import { connectMonitor } from '@/scripts/screenshots/steps/rowing';
import { ALL_VIEWPORTS } from '@/scripts/screenshots/viewports';
import { DESTINATION_IDS } from '@/types/sync';

const screen = 'apps-devices';

function openScreen(app: AppDriver): Promise<void> {
  return app.openRoute('/apps-devices');
}

/** Sends a few workouts to the Logbook and the backup, while Strava rejects its sign-in. */
async function sendSampleWorkouts(app: AppDriver): Promise<void> {
  await connectDestinations(app, ['logbook', 'sharing', 'cloud']);
  await app.environment.evaluate(({ standIns }) => standIns.stravaApi.oauth.revokeTokens());
  await app.saveRecords(createSampleHistory(7), { needsSyncJobs: true });
  await openScreen(app);
  await app.waitForText('All rows sent');
  await app.waitForText('Signed out');
  await waitForToastDismissal(app);
}

/** The browser runs the iOS stand-ins, so this gives them Android's names and a long account. */
async function openAsAndroid(app: AppDriver): Promise<void> {
  await app.environment.evaluate(({ runtime }) => {
    const { health, cloud } = runtime.sync.destinations;
    const email = 'alexandra.featherstonehaugh@rowingclub.example.org';
    runtime.services.device.platform = 'android';
    Object.assign(runtime.services.cloudProvider, { kind: 'googleDrive' });
    health.name = 'Health Connect';
    health.getAvailability = async () => 'updateRequired';
    cloud.name = 'Google Drive backup';
    cloud.connect = async () => ({ id: email, label: email });
  });
  await connectDestinations(app, ['cloud']);
  await openScreen(app);
  await app.waitForText('Needs installing');
}

export const scenarios: Scenario[] = [
  { screen, state: 'new', viewports: ['phone', 'fullLength'], prepare: openScreen },
  {
    screen,
    state: 'connected',
    viewports: ALL_VIEWPORTS,
    settings: { weightKg: 82, isWatchEnabled: true },
    async prepare(app) {
      await connectMonitor(app);
      await sendSampleWorkouts(app);
    },
  },
  {
    screen,
    state: 'details',
    async prepare(app) {
      await sendSampleWorkouts(app);
      await app.pressControl(/^Concept2 Logbook/);
    },
  },
  {
    screen,
    state: 'android',
    viewports: ['phone', 'smallPhone', 'largeText'],
    settings: { isWatchEnabled: true },
    prepare: openAsAndroid,
  },
  {
    screen,
    state: 'details-signed-out',
    viewports: ['phone', 'smallPhone'],
    async prepare(app) {
      await openAsAndroid(app);
      await app.environment.evaluate(({ standIns }) =>
        standIns.cloud.controls.setState({ isSignedOut: true }),
      );
      await app.saveRecords(createSampleHistory(7));
      await app.pressControl(/^Google Drive backup/);
      await app.pressControl(/^Send \d+ earlier/);
      await app.waitForText('Reconnect');
    },
  },
  {
    screen,
    state: 'disconnect',
    async prepare(app) {
      await connectDestinations(app, ['logbook']);
      await openScreen(app);
      await app.pressControl(/^Concept2 Logbook/);
      await app.pressControl('Disconnect');
    },
  },
  {
    screen,
    state: 'earlier-rows',
    async prepare(app) {
      await app.saveRecords(createSampleHistory(7));
      await openScreen(app);
      await app.pressControl('Connect Concept2 Logbook');
      await app.waitForText('Send earlier rows too?');
    },
  },
  {
    screen,
    state: 'offline',
    async prepare(app) {
      await connectDestinations(app, DESTINATION_IDS);
      await enableAirplaneMode(app);
      await openScreen(app);
      await app.waitForText('forward rows to Strava');
    },
  },
  {
    screen,
    state: 'unavailable',
    async prepare(app) {
      await removeClientKeys(app);
      await openScreen(app);
      await app.waitForText('Not available in this build');
    },
  },
  {
    screen,
    state: 'max-heart-rate',
    async prepare(app) {
      await openScreen(app);
      await app.pressControl(/^Max heart rate/);
      await app.fillField('Or your age', '41');
    },
  },
  {
    screen,
    state: 'weight',
    viewports: ['phone', 'smallPhone', 'largeText'],
    settings: { weightKg: 82, units: 'imperial' },
    async prepare(app) {
      await openScreen(app);
      await app.pressControl(/^Body weight/);
    },
  },
  {
    screen,
    state: 'weight-discard',
    async prepare(app) {
      await openScreen(app);
      await app.pressControl(/^Body weight/);
      await app.fillField('Your weight', '82,5');
      await app.pressControl('Close');
    },
  },
  {
    screen,
    state: 'weight-error',
    async prepare(app) {
      await openScreen(app);
      await app.pressControl(/^Body weight/);
      await app.fillField('Your weight', '825');
      await app.pressControl('Save');
    },
  },
  {
    screen,
    state: 'units',
    async prepare(app) {
      await openScreen(app);
      await app.pressControl(/^Units/);
    },
  },
];

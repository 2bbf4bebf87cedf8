import { createSampleRecord } from '@/dev/samples/sampleRecord';
import type { AppDriver } from '@/scripts/screenshots/appDriver';
import type { Scenario } from '@/scripts/screenshots/scenario';
import {
  connectDestinations,
  enableAirplaneMode,
  waitForToastDismissal,
} from '@/scripts/screenshots/steps/connections';
import { ALL_VIEWPORTS } from '@/scripts/screenshots/viewports';
import { DESTINATION_IDS } from '@/types/sync';

const HOUR_MS = 3_600_000;

/** A faster workout is saved first, so that no new-best card moves the sync card out of view. */
async function openNewSummary(
  app: AppDriver,
  { distanceM = 2000, startedAt = Date.now() - HOUR_MS } = {},
): Promise<void> {
  const plan = { type: 'distance', targetValue: distanceM, targetPace: null } as const;
  const record = createSampleRecord({ plan, pace: 112, startedAt });
  await app.saveRecords([createSampleRecord({ plan, pace: 102, startedAt: startedAt - HOUR_MS })]);
  await app.saveRecords([record], { needsSyncJobs: true });
  await app.openRoute(`/workout/${record.workout.id}`);
}

export const scenarios: Scenario[] = [
  {
    screen: 'summary',
    state: 'sync-sent',
    async prepare(app) {
      await connectDestinations(app, DESTINATION_IDS);
      await openNewSummary(app);
      await app.waitForText(/^Sent to /);
    },
  },
  {
    screen: 'summary',
    state: 'sync-offline',
    async prepare(app) {
      await connectDestinations(app, DESTINATION_IDS);
      await enableAirplaneMode(app);
      await openNewSummary(app);
      await app.waitForText('Logbook pending');
    },
  },
  {
    screen: 'summary',
    state: 'sync-retrying',
    async prepare(app) {
      await connectDestinations(app, DESTINATION_IDS);
      await app.environment.evaluate(async ({ standIns, runtime }) => {
        standIns.network.setFault('logbook', 'fail');
        standIns.network.setFault('sharing', 'hang');
        await runtime.sync.setEnabled('health', false);
      });
      await openNewSummary(app);
      await app.waitForText('Retry now');
    },
  },
  {
    screen: 'summary',
    state: 'sync-signed-out',
    viewports: ALL_VIEWPORTS,
    async prepare(app) {
      await connectDestinations(app, DESTINATION_IDS);
      await app.environment.evaluate(({ standIns }) => standIns.stravaApi.oauth.revokeTokens());
      await openNewSummary(app);
      await waitForToastDismissal(app);
    },
  },
  {
    screen: 'summary',
    state: 'sync-failed',
    async prepare(app) {
      await connectDestinations(app, ['logbook', 'cloud']);
      // The Logbook rejects a date that is days ahead.
      await openNewSummary(app, { startedAt: Date.now() + 96 * HOUR_MS });
      await app.waitForText('Couldn’t send to Logbook');
    },
  },
  {
    screen: 'summary',
    state: 'sync-short-row',
    async prepare(app) {
      await connectDestinations(app, ['logbook', 'cloud']);
      await openNewSummary(app, { distanceM: 80 });
      await connectDestinations(app, ['sharing']);
      await app.waitForText('Strava not sent');
    },
  },
  {
    screen: 'summary',
    state: 'sync-delete',
    viewports: ALL_VIEWPORTS,
    async prepare(app) {
      await connectDestinations(app, DESTINATION_IDS);
      await openNewSummary(app);
      await waitForToastDismissal(app);
      await app.pressControl('Delete this row');
    },
  },
];

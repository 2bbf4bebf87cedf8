import { act, screen } from 'expo-router/testing-library';

import { advanceTime, launchApp, openRoute, pressControl, waitForIdle } from '@/tests/fixtures/app';
import { startWorkout } from '@/tests/fixtures/rowing';
import {
  connectDestinations,
  launchWithLogbook,
  setAirplaneMode,
} from '@/tests/fixtures/syncScreens';
import { buildRecord } from '@/tests/fixtures/workouts';

const TOAST_DELAY_MS = 3000;
const REMOVAL_SWITCH = 'Also remove from the Logbook';

async function launchWithDestinations(destinationIds = ['logbook']) {
  const app = await launchApp();
  await connectDestinations(app, destinationIds);
  return app;
}

async function saveWorkout(app, overrides) {
  const record = buildRecord(overrides);
  await act(() => app.runtime.workoutWriter.saveWorkout(record, { needsSyncJobs: true }));
  await waitForIdle();
  return record.workout.id;
}

async function openNewSummary(app, overrides) {
  await openRoute(`/workout/${await saveWorkout(app, overrides)}`);
}

describe('Summary', () => {
  test('leads to Apps & Devices when nothing is connected', async () => {
    await openNewSummary(await launchApp());

    await pressControl('Set up');

    expect(screen).toHavePathname('/apps-devices');
  });

  test('shows a send in flight', async () => {
    const app = await launchWithDestinations();
    app.services.network.setFault('logbook', 'hang');

    await openNewSummary(app);

    expect(screen.getByText('Logbook sending')).toBeOnTheScreen();
  });

  test.each([
    ['logbook', 'View on Logbook', 'https://log.concept2.com/profile/1001/log/900001'],
    ['sharing', 'View on Strava', 'https://www.strava.com/activities/910000000000000001'],
  ])('links to the copy at %s', async (destinationId, label, expectedUrl) => {
    const app = await launchWithDestinations([destinationId]);
    await openNewSummary(app);
    await advanceTime(2000);

    await pressControl(label, 'link');

    expect(app.services.authBrowser.store.getState().lastOpenedUrl).toBe(expectedUrl);
  });

  test('names the time of the next attempt', async () => {
    const app = await launchWithDestinations();
    app.services.network.setFault('logbook', 'fail');

    await openNewSummary(app);

    expect(
      screen.getByText('This row didn’t get through. Trying again at 07:01.'),
    ).toBeOnTheScreen();
  });

  test('offers no retry offline', async () => {
    const app = await launchWithDestinations();
    app.services.network.setFault('logbook', 'fail');
    await openNewSummary(app);

    await setAirplaneMode(app, true);

    expect(screen.getByText(/will be sent when you’re back online/)).toBeOnTheScreen();
    expect(screen.queryByText('Retry now')).toBeNull();
  });

  test('sends a rejected workout on Retry', async () => {
    const app = await launchWithDestinations();
    jest.spyOn(app.services.logbookApi, 'handleRequest').mockReturnValueOnce({ status: 422 });
    await openNewSummary(app);
    expect(screen.getByText('Logbook failed')).toBeOnTheScreen();

    await pressControl('Retry, Logbook');

    expect(screen.getByText('Logbook sent')).toBeOnTheScreen();
  });

  test('explains a short workout and sends it on request', async () => {
    await openNewSummary(await launchWithDestinations(), { distanceM: 60, durationS: 15 });
    expect(screen.getByText(/under 100 m or 20 seconds/)).toBeOnTheScreen();

    await pressControl('Send anyway, Logbook');

    expect(screen.getByText('Logbook sent')).toBeOnTheScreen();
  });

  test('sends one workout from before the connection on request', async () => {
    const app = await launchApp();
    await openNewSummary(app);
    await connectDestinations(app, ['logbook']);

    await pressControl('Send, Logbook');

    expect(screen.getByText('Logbook sent')).toBeOnTheScreen();
  });

  test('reports a reconnection that fails offline', async () => {
    const app = await launchWithDestinations();
    app.services.logbookApi.oauth.revokeTokens();
    await openNewSummary(app);
    await setAirplaneMode(app, true);

    await pressControl('Reconnect, Logbook');

    expect(screen.getByText('You’re offline. Go online and try again.')).toBeOnTheScreen();
  });
});

test('marks a workout whose send failed in History', async () => {
  const app = await launchWithDestinations();
  app.services.logbookApi.oauth.revokeTokens();
  await saveWorkout(app);

  await openRoute('/history');

  expect(screen.getByLabelText('Sending failed')).toBeOnTheScreen();
});

describe('toasts', () => {
  test('name every destination of a workout at once', async () => {
    await saveWorkout(await launchWithDestinations(['logbook', 'sharing']));

    await advanceTime(TOAST_DELAY_MS);

    expect(screen.getByText('Sent to Logbook and Strava')).toBeOnTheScreen();
  });

  test('report a failure in preference to a success', async () => {
    const app = await launchWithDestinations(['logbook', 'sharing']);
    app.services.stravaApi.oauth.revokeTokens();
    await saveWorkout(app);

    await advanceTime(TOAST_DELAY_MS);

    expect(screen.getByText('Couldn’t send to Strava')).toBeOnTheScreen();
  });

  test('never cover Live', async () => {
    const app = await launchWithLogbook();
    await startWorkout(app);
    await saveWorkout(app);

    await advanceTime(TOAST_DELAY_MS);

    expect(app.services.logbookApi.listResults()).toHaveLength(1);
    expect(screen.queryByText('Sent to Logbook')).toBeNull();
  });
});

describe('delete dialog', () => {
  async function openDeleteDialog(destinationIds) {
    const app = await launchWithDestinations(destinationIds);
    await openNewSummary(app);
    await advanceTime(2000);
    await pressControl('Delete this row');
    return app;
  }

  test('says which copies stay', async () => {
    await openDeleteDialog(['logbook', 'sharing', 'cloud']);

    expect(screen.getByText('It stays in Concept2 Logbook and Strava.')).toBeOnTheScreen();
  });

  test('says that an unconfirmed copy may stay', async () => {
    const app = await launchWithDestinations(['sharing']);
    app.services.network.setFault('sharing', 'hang');
    await openNewSummary(app);

    await pressControl('Delete this row');

    expect(screen.getByText(/^If it has already reached Strava/)).toBeOnTheScreen();
  });

  test('says that a removal waits for the network', async () => {
    const app = await openDeleteDialog(['cloud']);

    await setAirplaneMode(app, true);

    expect(screen.getByText(/^It leaves .* when you’re back online/)).toBeOnTheScreen();
  });

  test('says that a removal waits for a sign-in', async () => {
    const app = await openDeleteDialog();
    app.services.logbookApi.oauth.revokeTokens();
    await saveWorkout(app);

    await pressControl(REMOVAL_SWITCH, 'switch');

    expect(screen.getByText(/^It leaves Concept2 Logbook once you reconnect/)).toBeOnTheScreen();
  });

  test('reports a failed removal', async () => {
    const app = await openDeleteDialog();
    app.services.logbookApi.oauth.revokeTokens();
    await pressControl(REMOVAL_SWITCH, 'switch');

    await pressControl('Delete');
    await advanceTime(TOAST_DELAY_MS);

    expect(screen.getByText('Couldn’t remove a row from Logbook')).toBeOnTheScreen();
  });

  test('keeps the Logbook result by default', async () => {
    const app = await openDeleteDialog();

    await pressControl('Delete');

    expect(screen).toHavePathname('/');
    expect(app.services.logbookApi.listResults()).toHaveLength(1);
  });

  test('removes the Logbook result on request', async () => {
    const app = await openDeleteDialog();

    await pressControl(REMOVAL_SWITCH, 'switch');
    await pressControl('Delete');

    expect(app.services.logbookApi.listResults()).toEqual([]);
  });

  test('offers no removal for a workout that is not in the Logbook', async () => {
    await openDeleteDialog(['cloud']);

    expect(screen.getByText('Delete this row?')).toBeOnTheScreen();
    expect(screen.queryByText(REMOVAL_SWITCH)).toBeNull();
  });

  test('stays open with a message when the write fails', async () => {
    const app = await openDeleteDialog();
    app.services.sqlConnection.store.setState({ isDiskFull: true });

    await pressControl('Delete');

    expect(screen.getByText('Couldn’t delete this row. Please try again.')).toBeOnTheScreen();
  });
});

import {
  advanceSeconds,
  createDistancePlan,
  createSimulatedRecorder,
  JUST_ROW,
} from '@/tests/fixtures/recorder';

const HOUR_MS = 3_600_000;

async function rowAndDisconnect() {
  const fixture = await createSimulatedRecorder();
  await fixture.rowPlan(createDistancePlan(2000), 30);
  fixture.setControls({ isInRange: false });
  return fixture;
}

test('shows the deadline and no pace while reconnecting', async () => {
  const fixture = await rowAndDisconnect();

  expect(fixture.getLiveWorkout()).toMatchObject({
    distanceM: 125,
    pace: null,
    reconnectDeadlineAt: Date.now() + 60_000,
  });
});

test("resumes the workout with the monitor's totals", async () => {
  const fixture = await rowAndDisconnect();

  await fixture.disconnectFor(54);

  expect(fixture.getLiveWorkout()).toMatchObject({
    distanceM: 350,
    isContinued: false,
    reconnectDeadlineAt: null,
  });
});

test('saves what exists 60 s after the disconnection', async () => {
  const fixture = await rowAndDisconnect();

  await advanceSeconds(59);
  expect(await fixture.listWorkouts()).toMatchObject([{ status: 'recording' }]);
  await advanceSeconds(1);
  expect(await fixture.listWorkouts()).toMatchObject([
    { status: 'saved', distanceM: 125, endReason: 'disconnected' },
  ]);
});

test('saves the last known totals when the monitor has left the piece', async () => {
  const fixture = await rowAndDisconnect();
  await advanceSeconds(10);
  fixture.simulator.pressMenu();

  await fixture.disconnectFor(10);

  expect(await fixture.listWorkouts()).toMatchObject([
    { distanceM: 125, endReason: 'disconnected' },
  ]);
});

test('treats 10 s without a packet as a disconnection', async () => {
  const fixture = await createSimulatedRecorder();
  await fixture.rowPlan(JUST_ROW, 10);

  fixture.setControls({ isLinkSilent: true });
  await advanceSeconds(10);

  expect(fixture.getLiveWorkout().reconnectDeadlineAt).toBe(Date.now() + 60_000);
});

test('does not extend the limit for connections that stay silent', async () => {
  const fixture = await createSimulatedRecorder();
  await fixture.rowPlan(JUST_ROW, 10);

  fixture.setControls({ isLinkSilent: true });
  await advanceSeconds(70);

  expect(await fixture.listWorkouts()).toMatchObject([{ status: 'saved' }]);
});

test('checks the limit on returning to the foreground, when no timer has run', async () => {
  const fixture = await rowAndDisconnect();

  jest.setSystemTime(Date.now() + 61_000);
  fixture.lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(await fixture.listWorkouts()).toMatchObject([{ status: 'saved' }]);
});

test('keeps the limit when the wall clock is set back', async () => {
  const fixture = await rowAndDisconnect();

  jest.setSystemTime(Date.now() - HOUR_MS);
  await advanceSeconds(61);

  expect(await fixture.listWorkouts()).toMatchObject([{ status: 'saved' }]);
});

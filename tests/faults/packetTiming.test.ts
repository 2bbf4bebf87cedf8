import { parseCapture } from '@/dev/capture/parseCapture';
import { replayCapture } from '@/dev/capture/replayCapture';
import {
  advanceSeconds,
  createDistancePlan,
  createInterval,
  createSimulatedRecorder,
  START_AT,
} from '@/tests/fixtures/recorder';
import { listAllRecords } from '@/tests/fixtures/records';

const DURATION_S = 600;

const PLANS = [
  createDistancePlan(2000),
  {
    type: 'intervals',
    intervals: [
      createInterval('distance', 500, 30),
      createInterval('time', 120, 0),
      createInterval('distance', 300, 0),
    ],
  },
];

/** Leaves out what identifies one recording: its id and the time at which the app first saw it. */
async function listComparableRecords(database) {
  const records = await listAllRecords(database);
  return records.map((record) => ({
    ...record,
    workout: { ...record.workout, id: null, createdAt: null },
  }));
}

async function recordPlan(plan, deliverPackets) {
  const fixture = await createSimulatedRecorder({ fixedPace: null, hasHeartRateStrap: true });
  await fixture.rowPlan(plan, 0);
  await deliverPackets(fixture);
  return fixture;
}

/** Moves the wall clock and the monitor by `stepS` at a time, while no timer runs. */
async function deliverWithoutTimers({ simulator }, stepS) {
  for (let elapsedS = 0; elapsedS < DURATION_S; elapsedS += stepS) {
    jest.setSystemTime(Date.now() + stepS * 1000);
    simulator.advance(stepS);
    await jest.advanceTimersByTimeAsync(0);
  }
}

describe.each(PLANS)('a workout of type $type equals the one recorded normally', (plan) => {
  let expectedRecords;
  let logText;

  beforeAll(async () => {
    const { database, monitor } = await recordPlan(plan, () => advanceSeconds(DURATION_S));
    expectedRecords = await listComparableRecords(database);
    logText = monitor.getLogText();
    expect(expectedRecords).toMatchObject([{ workout: { endReason: 'completed' } }]);
  });

  test('when timers are frozen', async () => {
    const { database } = await recordPlan(plan, (fixture) => deliverWithoutTimers(fixture, 0.5));

    expect(await listComparableRecords(database)).toEqual(expectedRecords);
  });

  test('when packets arrive five minutes at a time', async () => {
    const { database } = await recordPlan(plan, (fixture) => deliverWithoutTimers(fixture, 300));

    expect(await listComparableRecords(database)).toEqual(expectedRecords);
  });

  test('when its monitor log is replayed', async () => {
    jest.useFakeTimers({ now: START_AT });

    const database = await replayCapture(parseCapture(logText), jest.advanceTimersByTimeAsync);

    expect(await listComparableRecords(database)).toEqual(expectedRecords);
  });
});

test('a burst of packets is flushed without waiting for a timer', async () => {
  const fixture = await recordPlan(createDistancePlan(2000), async ({ simulator }) => {
    simulator.advance(300);
    await jest.advanceTimersByTimeAsync(0);
  });

  const [workout] = await fixture.listWorkouts();
  expect(workout.durationS).toBeGreaterThanOrEqual(298);
});

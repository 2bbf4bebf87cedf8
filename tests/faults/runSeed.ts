import { runWithFakeTimers } from '@/dev/fakeTimers';
import { sampleItem } from '@/dev/random';
import { assertDeliveredOnce } from '@/tests/faults/deliveryInvariants';
import { FAULTS } from '@/tests/faults/faults';
import { FaultScenario } from '@/tests/faults/faultScenario';
import {
  assertDistanceCountedOnce,
  assertJobsHaveSavedWorkouts,
  assertRecordConsistent,
  assertStrokesStoredOnce,
} from '@/tests/faults/invariants';
import { listAllRecords } from '@/tests/fixtures/records';
import { DESTINATION_IDS } from '@/types/sync';

const DISTANCE_INTERVAL = {
  type: 'distance',
  targetValue: 100,
  restDurationS: 6,
  targetPace: null,
};
const TIME_INTERVAL = { type: 'time', targetValue: 20, restDurationS: 0, targetPace: null };

/** A workout that is still running after `durationS` is ended with Stop or the Menu button. */
const WORKOUTS = [
  { durationS: 35, plan: { type: 'justRow', targetPace: null } },
  { durationS: 40, plan: { type: 'distance', targetValue: 130, targetPace: 120 } },
  { durationS: 35, plan: { type: 'time', targetValue: 30, targetPace: null } },
  { durationS: 55, plan: { type: 'intervals', intervals: [TIME_INTERVAL, DISTANCE_INTERVAL] } },
  { durationS: 50, fixedInterval: DISTANCE_INTERVAL },
  { durationS: 45, fixedInterval: TIME_INTERVAL },
  { durationS: 100, plan: { type: 'distance', targetValue: 380, targetPace: null } },
  { durationS: 100, fixedInterval: DISTANCE_INTERVAL },
];
const LONG_WORKOUT_DURATION_S = 100;
const FAULTY_SYNC_DURATION_S = 15;
/** Long enough to notice a silent link and connect again. */
const RECONNECT_DURATION_S = 14;
const MAX_SYNC_ROUND_COUNT = 10;
const SYNC_ROUND_DURATION_MS = 6 * 60_000;

function startWorkout({ services, random }, seed, { plan, fixedInterval }) {
  const { monitor, store } = services.bluetooth;
  store.setState({
    seed,
    startsAutomatically: false,
    rowsDuringRest: random() < 0.5,
    hasHeartRateStrap: random() < 0.5,
    summaryDelayS: sampleItem(random, [null, 0, 1.5, 3.5]),
  });
  if (plan === undefined) monitor.setFixedIntervals(fixedInterval);
  else monitor.setWorkout(plan);
  monitor.startRowing();
}

async function endWorkout(scenario, faultNames) {
  const { process, random, services } = scenario;
  const { monitor } = services.bluetooth;
  if (!monitor.getSnapshot().isRunning) return;
  if (!process.isKilled() && random() < 0.5) {
    void process.runtime.recorder.stopWorkout();
    await scenario.runFor(1, faultNames);
  }
  if (monitor.getSnapshot().isRunning) monitor.pressMenu();
}

/** Does what the app asks of a rower: reconnects a lost sign-in, and waits for the retries. */
async function completeSync({ process, services, clock }) {
  const { sync, database } = process.runtime;
  services.bluetooth.store.setState({ isInRange: false });
  services.bluetooth.dispose();
  for (let roundIndex = 0; roundIndex < MAX_SYNC_ROUND_COUNT; roundIndex += 1) {
    await clock.tickAsync(SYNC_ROUND_DURATION_MS * 2 ** roundIndex);
    const jobs = await database.getAllAsync("SELECT * FROM syncJobs WHERE state <> 'sent'", []);
    if (jobs.length === 0) return;
    for (const job of jobs) {
      if (job.errorKind === 'reconnect') await sync.connect(job.destination);
      else if (job.state === 'failed') throw new Error(`Job failed: ${JSON.stringify(job)}`);
    }
  }
}

async function runScenario(scenario, seed) {
  const { random, services } = scenario;
  await scenario.launch();
  for (const id of DESTINATION_IDS) await scenario.process.runtime.sync.connect(id);

  const workout = sampleItem(random, WORKOUTS);
  const faultNames = Object.keys(FAULTS).filter(
    (name) => !FAULTS[name].needsLongWorkout || workout.durationS >= LONG_WORKOUT_DURATION_S,
  );
  startWorkout(scenario, seed, workout);
  await scenario.runFor(workout.durationS, faultNames);
  // A monitor that finished the workout by itself keeps showing its end.
  const showsEnd = !services.bluetooth.monitor.getSnapshot().isRunning;
  await endWorkout(scenario, faultNames);
  await scenario.runFor(FAULTY_SYNC_DURATION_S, faultNames);
  await scenario.removeAllFaults();
  await scenario.runFor(showsEnd ? RECONNECT_DURATION_S : 1);
  await completeSync(scenario);

  const { database } = scenario.process.runtime;
  const records = await listAllRecords(database);
  const snapshot = services.bluetooth.monitor.getSnapshot();
  const isContinuous = snapshot.program.split !== null;
  const wasStopped = scenario.faultLog.some((entry) => entry.endsWith('ignoredStop'));
  records.forEach(assertRecordConsistent);
  assertStrokesStoredOnce(records, scenario.strokeTracker.listStrokes());
  assertDistanceCountedOnce(records, snapshot, {
    isComplete: showsEnd && isContinuous && !wasStopped && records.length > 0,
  });
  await assertJobsHaveSavedWorkouts(database);
  assertDeliveredOnce(records, services);
  return records.length;
}

/** Rows one workout under the faults that `seed` selects. Rejects if an invariant is violated. */
export function runSeed(seed) {
  return runWithFakeTimers(Date.parse('2027-01-08T07:00:00Z'), async (clock) => {
    const scenario = new FaultScenario(seed, clock);
    try {
      const workoutCount = await runScenario(scenario, seed);
      const faultCount = scenario.faultLog.filter((entry) => !entry.endsWith('relaunch')).length;
      return { workoutCount, faultCount };
    } catch (cause) {
      throw new Error(`seed = ${seed}: ${cause.message}\n${scenario.faultLog.join(', ')}`, {
        cause,
      });
    } finally {
      scenario.process?.kill();
    }
  });
}

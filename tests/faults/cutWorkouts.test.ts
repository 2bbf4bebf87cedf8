import { sum } from 'd3-array';
import fc from 'fast-check';

import { assertRecordConsistent } from '@/tests/faults/invariants';
import {
  advanceSeconds,
  createDistancePlan,
  createInterval,
  createSimulatedRecorder,
  JUST_ROW,
} from '@/tests/fixtures/recorder';

const ROWING_DURATION_S = 130;
/** The monitor rounds each interval, and its summary, to a whole metre. */
const ROUNDING_TOLERANCE_M = 2;

const VARIABLE_INTERVALS = {
  type: 'intervals',
  intervals: [
    createInterval('time', 20, 10),
    createInterval('distance', 100, 0),
    createInterval('distance', 150, 5),
    createInterval('time', 25, 0),
  ],
};

const WORKOUTS = [
  ['Just Row', (simulator) => simulator.setWorkout(JUST_ROW)],
  ['distance', (simulator) => simulator.setWorkout(createDistancePlan(500))],
  [
    'time',
    (simulator) => simulator.setWorkout({ type: 'time', targetValue: 120, targetPace: null }),
  ],
  ['variable interval', (simulator) => simulator.setWorkout(VARIABLE_INTERVALS)],
  ['time interval', (simulator) => simulator.setFixedIntervals(createInterval('time', 20, 10))],
  [
    'distance interval',
    (simulator) => simulator.setFixedIntervals(createInterval('distance', 100, 0)),
  ],
];

function createCutArbitrary(maxStartS) {
  return fc.record({
    startS: fc.integer({ min: 0, max: maxStartS }),
    durationS: fc.integer({ min: 5, max: 90 }),
    controls: fc.constantFrom({ isInRange: false }, { isLinkSilent: true }),
  });
}

/** Returns the saved distance minus the rowed one. */
async function measureExcessM(loadWorkout, { startS, durationS, controls }, summaryDelayS) {
  const fixture = await createSimulatedRecorder({ fixedPace: null, summaryDelayS });
  loadWorkout(fixture.simulator);
  fixture.simulator.startRowing();
  setTimeout(() => {
    if (fixture.simulator.getSnapshot().isRunning) fixture.simulator.pressMenu();
  }, ROWING_DURATION_S * 1000);

  await advanceSeconds(startS);
  fixture.setControls(controls);
  await advanceSeconds(durationS);
  fixture.setControls({ isInRange: true, isLinkSilent: false });
  await advanceSeconds(Math.max(0, ROWING_DURATION_S - startS - durationS) + 5);

  const records = await fixture.listRecords();
  records.forEach(assertRecordConsistent);
  return (
    sum(records, ({ workout }) => workout.distanceM) - fixture.simulator.getSnapshot().distanceM
  );
}

test.each(WORKOUTS)('no cut of 5 to 90 s counts a metre of a %s workout twice', (_, loadWorkout) =>
  fc.assert(
    fc.asyncProperty(
      createCutArbitrary(ROWING_DURATION_S),
      fc.constantFrom(1.5, null),
      async (cut, summaryDelayS) => {
        const excessM = await measureExcessM(loadWorkout, cut, summaryDelayS);

        expect(excessM).toBeLessThan(ROUNDING_TOLERANCE_M);
      },
    ),
    { numRuns: 20, unbiased: true },
  ),
);

test.each(WORKOUTS)('a %s workout loses no metre to a cut that ends before it', (_, loadWorkout) =>
  fc.assert(
    fc.asyncProperty(createCutArbitrary(25), async (cut) => {
      const excessM = await measureExcessM(loadWorkout, cut, 1.5);

      expect(Math.abs(excessM)).toBeLessThan(ROUNDING_TOLERANCE_M);
    }),
    { numRuns: 8, unbiased: true },
  ),
);

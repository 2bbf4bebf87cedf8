import { advanceSeconds, createInterval, createSimulatedRecorder } from '@/tests/fixtures/recorder';

const INTERVALS = [
  createInterval('distance', 100, 10, 118),
  createInterval('time', 30, 0, 122),
  createInterval('distance', 150, 0),
];
const PLAN = { type: 'intervals', intervals: INTERVALS };

async function rowSentPlan(durationS, controls = {}) {
  const fixture = await createSimulatedRecorder(controls);
  await fixture.sendPlan(PLAN);
  fixture.simulator.startRowing();
  await advanceSeconds(durationS);
  return fixture;
}

async function rowRepeatingIntervals(durationS) {
  const fixture = await createSimulatedRecorder();
  fixture.simulator.setFixedIntervals(createInterval('time', 30, 10));
  fixture.simulator.startRowing();
  await advanceSeconds(durationS);
  fixture.simulator.pressMenu();
  await advanceSeconds(5);
  const [record] = await fixture.listRecords();
  return record;
}

test('stores each interval as a split with its rest', async () => {
  const [{ splits }] = await (await rowSentPlan(105)).listRecords();

  expect(splits).toMatchObject([
    { distanceM: 100, durationS: 24, restDurationS: 10 },
    { distanceM: 122, durationS: 30, restDurationS: 0, restDistanceM: 0 },
    { distanceM: 150, durationS: 36, restDurationS: 0, restDistanceM: 0 },
  ]);
  expect(splits[0].restDistanceM).toBeGreaterThan(20);
});

test('counts only the work in the totals', async () => {
  const fixture = await rowSentPlan(105);

  expect(await fixture.listWorkouts()).toMatchObject([
    { distanceM: 372, durationS: 90, restDurationS: 10, endReason: 'completed' },
  ]);
});

test('stores the planned intervals, also those not started', async () => {
  const fixture = await rowSentPlan(28);

  await fixture.recorder.stopWorkout();

  expect(await fixture.listWorkouts()).toMatchObject([
    { intervals: INTERVALS, distanceM: 100, endReason: 'stopped' },
  ]);
});

test('places rest strokes at the end of their interval', async () => {
  const [{ strokes }] = await (await rowSentPlan(40)).listRecords();

  const restStrokes = strokes.filter((stroke) => stroke.isRest);
  expect(restStrokes.length).toBeGreaterThan(1);
  for (const stroke of restStrokes) {
    expect(stroke).toMatchObject({ t: 24, distanceM: 100, intervalIndex: 0 });
  }
});

test('starts a segment at each interval, and marks no gap', async () => {
  const [{ strokes }] = await (await rowSentPlan(105)).listRecords();

  expect([...new Set(strokes.map((stroke) => stroke.segmentIndex))]).toEqual([0, 1, 2]);
  expect(strokes.filter((stroke) => stroke.isAfterGap)).toEqual([]);
});

test('completes intervals set on the monitor that are ended in a rest', async () => {
  const { workout } = await rowRepeatingIntervals(75);

  expect(workout).toMatchObject({
    durationS: 60,
    endReason: 'completed',
    intervals: [createInterval('time', 30, 10), createInterval('time', 30, 10)],
  });
});

test('adds an unfinished last interval that the summary omits', async () => {
  const { workout, splits } = await rowRepeatingIntervals(52);

  expect(splits.map((split) => split.durationS)).toEqual([30, 12]);
  expect(workout).toMatchObject({ durationS: 42, endReason: 'stopped' });
});

test('takes the result of an interval that ended in a gap from the status', async () => {
  const fixture = await rowSentPlan(10, { summaryDelayS: null });

  await fixture.disconnectFor(30);
  await advanceSeconds(65);

  const [{ splits }] = await fixture.listRecords();
  expect(splits[0]).toMatchObject({ distanceM: 100, durationS: 24, restDurationS: 10 });
});

test('completes an interval from the summary when a gap hid two results', async () => {
  const fixture = await rowSentPlan(15);

  await fixture.disconnectFor(55);
  await advanceSeconds(35);

  const [{ splits }] = await fixture.listRecords();
  expect(splits.map((split) => split.durationS)).toEqual([24, 30, 36]);
});

test('completes a distance interval whose result never arrives at the average pace', async () => {
  const fixture = await rowSentPlan(12, { summaryDelayS: null });

  await fixture.disconnectFor(58);
  await advanceSeconds(35);

  const [{ splits }] = await fixture.listRecords();
  expect(splits[0]).toMatchObject({ distanceM: 100, durationS: 24.1 });
});

test.each([
  ['the summary determines it', 1, [false, false, false]],
  ['no summary arrives', null, [true, false, false]],
])('marks whether a missed interval is estimated when %s', async (_, summaryDelayS, expected) => {
  const fixture = await rowSentPlan(12, { summaryDelayS });

  await fixture.disconnectFor(58);
  await advanceSeconds(35);

  const [{ splits }] = await fixture.listRecords();
  expect(splits.map((split) => split.isEstimated)).toEqual(expected);
});

test('keeps only what it saw of a time interval whose result never arrives', async () => {
  const fixture = await rowSentPlan(40, { summaryDelayS: null });

  await fixture.disconnectFor(60.5);

  const [first, second] = await fixture.listRecords();
  expect([...first.splits, ...second.splits].map((split) => split.durationS)).toEqual([24, 6, 36]);
});

test('loses no metre of distance intervals when the link returns after their summary', async () => {
  const fixture = await createSimulatedRecorder();
  await fixture.sendPlan({
    type: 'intervals',
    intervals: Array(4).fill(createInterval('distance', 100, 0)),
  });
  fixture.simulator.startRowing();
  await advanceSeconds(12);

  await fixture.disconnectFor(100);

  expect(await fixture.listWorkouts()).toMatchObject([
    { distanceM: 50, durationS: 12 },
    { distanceM: 350, durationS: 84, isContinued: true },
  ]);
});

test.each([
  ['disconnected', null],
  ['completed', 1.5],
])('ends as %s after a missed result when summaryDelayS = %s', async (endReason, summaryDelayS) => {
  const fixture = await rowSentPlan(12, { summaryDelayS });

  await fixture.disconnectFor(58);
  await advanceSeconds(35);

  expect(await fixture.listWorkouts()).toMatchObject([{ endReason }]);
});

test('shows the countdown, the last result and the next interval in a rest', async () => {
  const fixture = await rowSentPlan(28);

  expect(fixture.getLiveWorkout()).toMatchObject({
    phase: 'resting',
    smoothedPace: null,
    interval: {
      index: 0,
      count: 3,
      restRemainingS: 6,
      lastResult: { distanceM: 100, durationS: 24, pace: 120 },
      next: INTERVALS[1],
    },
  });
});

test('restarts the live piece with the target of each interval', async () => {
  const fixture = await rowSentPlan(40);

  expect(fixture.getLiveWorkout().piece).toMatchObject({
    elapsedS: 6,
    target: { type: 'time', targetValue: 30 },
    targetPace: 122,
  });
});

test('applies a new target pace to the current and later intervals', async () => {
  const fixture = await rowSentPlan(40);

  fixture.recorder.setTargetPace(110);
  await fixture.recorder.stopWorkout();

  const [{ intervals }] = await fixture.listWorkouts();
  expect(intervals.map((interval) => interval.targetPace)).toEqual([118, 110, 110]);
});

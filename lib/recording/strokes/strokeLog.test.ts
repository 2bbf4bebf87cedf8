import { advanceSeconds, createSimulatedRecorder, JUST_ROW } from '@/tests/fixtures/recorder';
import { createScriptedRecorder } from '@/tests/fixtures/scriptedRecorder';
import { MonitorWorkoutType, WorkoutState } from '@/types/monitorEnums';

const FIRST_DRIVE = { strokeCount: 1, elapsedS: 1.2, distanceM: 4.8 };

async function rowFirstDrive() {
  const fixture = await createScriptedRecorder();
  await fixture.rowFor(1);
  await fixture.sendPacket('stroke', FIRST_DRIVE);
  return fixture;
}

test('joins the drive, power, force curve and next sample into one stored stroke', async () => {
  const fixture = await rowFirstDrive();

  await fixture.sendPacket('strokePower', { strokeCount: 1, watts: 250 });
  await fixture.rowFor(2, { pace: 118, rate: 27, hr: 140 });
  await fixture.sendPacket('forceCurve', { forcesN: [100, 700, 200] });
  await fixture.rowFor(2, { pace: 130 });

  const [{ strokes }] = await fixture.listRecords();
  expect(strokes).toMatchObject([
    {
      t: 1.2,
      distanceM: 4.8,
      pace: 118,
      rate: 27,
      hr: 140,
      watts: 250,
      forceCurve: [100, 700, 200],
    },
  ]);
});

test("derives a stroke's watts from its pace when the monitor reports none", async () => {
  const fixture = await rowFirstDrive();

  await fixture.rowFor(0.5, { pace: 120 });

  expect(fixture.recorder.getStrokes()[0].watts).toBe(203);
});

test('ignores the second packet of a stroke', async () => {
  const fixture = await rowFirstDrive();
  await fixture.rowFor(2);

  await fixture.sendPacket('stroke', { strokeCount: 1 });

  expect(fixture.recorder.getStrokes()).toMatchObject([{ t: 1.2 }]);
});

test('does not give a stroke the curve of the next one, whose packet was lost', async () => {
  const fixture = await rowFirstDrive();
  await fixture.rowFor(2);
  await fixture.sendPacket('stroke', { strokeCount: 1 });

  await fixture.sendPacket('forceCurve', { forcesN: [100, 700, 200] });

  expect(fixture.recorder.getStrokes()[0].forceCurve).toEqual([]);
});

test('marks the stroke after a gap, and invents none', async () => {
  const fixture = await createSimulatedRecorder();
  await fixture.rowPlan(JUST_ROW, 10);

  await fixture.disconnectFor(20);
  await advanceSeconds(10);

  const strokes = fixture.recorder.getStrokes();
  expect(strokes.filter(({ t }) => t > 10 && t < 29.5)).toEqual([]);
  expect(strokes.filter(({ isAfterGap }) => isAfterGap)).toEqual([strokes.find(({ t }) => t > 10)]);
});

test.each([
  ['while connected', () => advanceSeconds(30)],
  ['in a gap', (fixture) => fixture.disconnectFor(30)],
])("starts a segment after a Just Row's clock stopped %s", async (_, waitForPause) => {
  const fixture = await createSimulatedRecorder();
  await fixture.rowPlan(JUST_ROW, 10);

  fixture.setControls({ isPaused: true });
  await waitForPause(fixture);
  fixture.setControls({ isPaused: false });
  await advanceSeconds(10);

  const segmentIndexes = fixture.recorder.getStrokes().map((stroke) => stroke.segmentIndex);
  expect([...new Set(segmentIndexes)]).toEqual([0, 1]);
});

describe('around the start of an interval', () => {
  const SECOND_INTERVAL = { intervalCount: 1, elapsedS: 0.5, distanceM: 2 };

  async function rowFirstInterval() {
    const fixture = await createScriptedRecorder({
      workoutType: MonitorWorkoutType.TimeIntervals,
      workoutState: WorkoutState.TimeInterval,
      target: { type: 'time', targetValue: 20 },
    });
    await fixture.rowFor(19);
    await fixture.sendPacket('stroke', { strokeCount: 8 });
    return fixture;
  }

  test('holds a stroke with reset counters until a sample shows the reset', async () => {
    const fixture = await rowFirstInterval();
    await fixture.sendSample({ elapsedS: 19.5, distanceM: 78 }, ['status']);

    await fixture.sendPacket('stroke', { strokeCount: 1, elapsedS: 0.2, distanceM: 0.8 });
    await fixture.sendSample(SECOND_INTERVAL);

    expect(fixture.recorder.getStrokes()[1]).toMatchObject({ t: 20.2, intervalIndex: 1 });
  });

  test("ignores the second packet of the previous interval's last stroke", async () => {
    const fixture = await rowFirstInterval();
    await fixture.sendSample(SECOND_INTERVAL);

    await fixture.sendPacket('stroke', { strokeCount: 8 });

    expect(fixture.recorder.getStrokes()).toHaveLength(1);
  });

  test('keeps a later stroke that has the same count', async () => {
    const fixture = await rowFirstInterval();
    await fixture.sendSample(SECOND_INTERVAL);
    await fixture.rowFor(18);

    await fixture.sendPacket('stroke', { strokeCount: 8 });

    expect(fixture.recorder.getStrokes()[1]).toMatchObject({ intervalIndex: 1, isAfterGap: true });
  });
});

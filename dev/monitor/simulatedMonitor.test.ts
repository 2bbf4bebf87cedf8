import fc from 'fast-check';

import { createControlStore } from '@/dev/monitor/controls';
import { createSimulatedMonitor } from '@/dev/monitor/simulatedMonitor';

const PLAN_500M = { type: 'distance', targetValue: 500, targetPace: 120 };
const MINUTE_INTERVAL = { type: 'time', targetValue: 60, restDurationS: 30, targetPace: null };
const FRAME_2000M = 'F1 7618 010103 030580000007D0 05058000000190 140101 13020101 28 F2';
const FRAME_TERMINATE = 'F1 7604 13020102 60 F2';

beforeEach(() => jest.useFakeTimers());

function createFixture(initialControls = {}) {
  const controls = createControlStore();
  controls.setState(initialControls);
  const monitor = createSimulatedMonitor(controls);
  const packets = [];
  monitor.setPacketListener((packet) => packets.push(packet));

  const getPackets = (id) =>
    packets
      .filter((packet) => packet.characteristicId === id)
      .map(({ bytes }) => Buffer.from(bytes));
  return {
    controls,
    monitor,
    getPackets,
    getStates: () =>
      getPackets('0031')
        .map((bytes) => bytes[8])
        .filter((state, index, states) => state !== states[index - 1]),
    getResponseHex: () => Buffer.concat(getPackets('0022')).toString('hex'),
    writeFrame: (hex) => monitor.writeCsafe(Buffer.from(hex.replaceAll(' ', ''), 'hex')),
  };
}

function rowWorkout(plan, durationS, initialControls = {}) {
  const fixture = createFixture(initialControls);
  fixture.monitor.setWorkout(plan);
  fixture.monitor.startRowing();
  fixture.monitor.advance(durationS);
  return fixture;
}

describe('rowing', () => {
  test('passes through the states of a finished workout', () => {
    expect(rowWorkout(PLAN_500M, 130).getStates()).toEqual([0, 1, 10, 12]);
  });

  test('summarises any distance at a fixed pace with the exact time', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 10 }),
        fc.integer({ min: 80, max: 200 }),
        (hundredsM, fixedPace) => {
          const plan = { ...PLAN_500M, targetValue: hundredsM * 100 };
          const [summary] = rowWorkout(plan, 410, { fixedPace }).getPackets('0039');

          expect(summary.readUIntLE(4, 3)).toBe(hundredsM * fixedPace * 20);
        },
      ),
      { numRuns: 20 },
    );
  });

  test('emits the same strokes for the same seed', () => {
    const getStrokes = () => rowWorkout(PLAN_500M, 30, { seed: 7 }).getPackets('0035');

    expect(getStrokes()).toEqual(getStrokes());
  });

  test('drifts either side of the target pace', () => {
    const { getPackets } = rowWorkout({ ...PLAN_500M, targetValue: 2000 }, 180);
    const paces = getPackets('0032')
      .map((bytes) => bytes.readUInt16LE(7))
      .filter(Boolean);

    expect(Math.min(...paces)).toBeLessThan(11_800);
    expect(Math.max(...paces)).toBeGreaterThan(12_200);
  });

  test('sends each stroke twice, after an empty stroke 0', () => {
    const strokes = rowWorkout(PLAN_500M, 10).getPackets('0035');

    expect(strokes.slice(0, 5).map((bytes) => bytes.readUInt16LE(18))).toEqual([0, 1, 1, 2, 2]);
  });

  test('stops the clock of a paused Just Row but repeats its pace', () => {
    const { controls, monitor, getPackets } = rowWorkout({ type: 'justRow' }, 30, {
      fixedPace: 120,
    });

    controls.setState({ isPaused: true });
    monitor.advance(60);

    expect(monitor.getSnapshot().durationS).toBeLessThan(37);
    expect(getPackets('0032').at(-1).readUInt16LE(7)).toBe(12_000);
  });

  test('keeps rowing without a listener', () => {
    const { monitor } = rowWorkout(PLAN_500M, 10);

    monitor.setPacketListener(null);
    jest.advanceTimersByTime(20_000);

    expect(monitor.getSnapshot().durationS).toBeCloseTo(30);
  });

  test('omits the machine type on first-generation firmware', () => {
    expect(
      rowWorkout(PLAN_500M, 1, { isFirstGeneration: true }).getPackets('0032')[0],
    ).toHaveLength(16);
  });
});

describe('intervals', () => {
  const plan = { type: 'intervals', intervals: [MINUTE_INTERVAL, MINUTE_INTERVAL] };

  test.each([
    [89, 0],
    [91, 1],
  ])('sends the split after the rest: %i s gives %i', (durationS, expectedCount) => {
    expect(rowWorkout(plan, durationS).getPackets('0037')).toHaveLength(expectedCount);
  });

  test('omits an unfinished interval from the summary', () => {
    const { monitor, getPackets } = rowWorkout(plan, 110);

    monitor.pressMenu();
    monitor.advance(3);

    expect(getPackets('0039')[0].readUIntLE(4, 3)).toBe(6000);
  });

  test('repeats a fixed interval until it is terminated', () => {
    const { monitor } = createFixture();

    monitor.setFixedIntervals(MINUTE_INTERVAL);
    monitor.advance(500);

    expect(monitor.getSnapshot().splits).toHaveLength(5);
  });
});

describe('CSAFE', () => {
  test('acknowledges a workout with the bytes that the hardware sends', () => {
    const { writeFrame, getResponseHex } = createFixture();

    writeFrame(FRAME_2000M);

    expect(getResponseHex()).toBe('f18176050103051413f302f2');
  });

  test('joins variable intervals across frames', () => {
    const { monitor, writeFrame } = createFixture();

    writeFrame('F1 7610 180100 010108 170101 030580000000FA 1C F2');
    writeFrame('F1 7611 180101 170100 03050000001770 13020101 19 F2');
    monitor.advance(1);

    expect(monitor.getSnapshot().program.pieces).toMatchObject([
      { type: 'distance', targetValue: 250 },
      { type: 'time', targetValue: 60 },
    ]);
  });

  test('rejects a distance below 100 m', () => {
    const { writeFrame, getResponseHex } = createFixture();

    writeFrame('F1 760E 010103 03058000000063 13020101 8F F2');

    expect(getResponseHex()).toBe('f19191f2');
  });

  test('rejects a workout during a row', () => {
    const { writeFrame, getResponseHex } = rowWorkout(PLAN_500M, 10);

    writeFrame(FRAME_2000M);

    expect(getResponseHex()).toBe('f19999f2');
  });

  test('reports a wrong checksum as a bad frame', () => {
    const { writeFrame, getResponseHex } = createFixture();

    writeFrame('F1 7604 13020102 62 F2');

    expect(getResponseHex()).toBe('f1a1a1f2');
  });

  test('returns to the waiting state after terminate', () => {
    const { monitor, writeFrame, getStates } = rowWorkout(PLAN_500M, 10);

    writeFrame(FRAME_TERMINATE);
    monitor.advance(2);

    expect(getStates()).toEqual([0, 1, 11, 13, 0]);
  });
});

import fc from 'fast-check';

import { getDefaultSplitLength } from '@/lib/analysis/splits';
import { encodeFrame } from '@/lib/monitor/csafe/framing';
import { createWorkoutRequests, TERMINATE_REQUEST } from '@/lib/monitor/csafe/requests';
import { intervalsArbitrary } from '@/tests/fixtures/plans';
import { decodeHex, encodeHex } from '@/utils/hex';

const SPRINT = { type: 'distance', targetValue: 250, restDurationS: 0, targetPace: 129 };
const MINUTE = { type: 'time', targetValue: 60, restDurationS: 0, targetPace: 152 };

function encodeRequest({ contents }) {
  return encodeHex(encodeFrame(contents));
}

test.each([
  ['Just Row', { type: 'justRow', targetPace: 120 }, 'f1 7607 010101 13020101 61 f2'],
  [
    '2,000 m at 2:00',
    { type: 'distance', targetValue: 2000, targetPace: 120 },
    'f1 761e 010103 030580000007d0 050580000001f4 060400002ee0 140101 13020101 86 f2',
  ],
  [
    '20:00',
    { type: 'time', targetValue: 1200, targetPace: null },
    'f1 7618 010105 0305000001d4c0 05050000005dc0 140101 13020101 e0 f2',
  ],
  [
    '2 × 250 m at 2:09',
    { type: 'intervals', intervals: [SPRINT, SPRINT] },
    'f1 763b 180100 010108 170101 030580000000fa 04020000 060400003264 140101 180101 170101 030580000000fa 04020000 060400003264 140101 13020101 55 f2',
  ],
  [
    '1 × 1:00 at 2:32',
    { type: 'intervals', intervals: [MINUTE] },
    'f1 7621 180100 010108 170100 03050000001770 04020000 060400003b60 140101 13020101 6b f2',
  ],
])('encodes %s', (_, plan, expectedHex) => {
  const requests = createWorkoutRequests(plan, getDefaultSplitLength);

  expect(requests.map(encodeRequest)).toEqual([expectedHex.replace(/ /g, '')]);
});

test.each([
  ['distance', 2000, 400, 'f1 7618 010103 030580000007d0 05058000000190 140101 13020101 28 f2'],
  ['distance', 250, 250, 'f1 7618 010103 030580000000fa 050580000000fa 140101 13020101 6e f2'],
  ['time', 60, 60, 'f1 7618 010105 03050000001770 05050000001770 140101 13020101 68 f2'],
])('encodes a %s of %d with splits of %d', (type, targetValue, splitLength, expectedHex) => {
  const requests = createWorkoutRequests(
    { type, targetValue, targetPace: null },
    () => splitLength,
  );

  expect(requests.map(encodeRequest)).toEqual([expectedHex.replace(/ /g, '')]);
});

test.each([
  ['7615 010107 030580000001f4 0402001e 140101 13020101', 0x0a],
  ['7615 010106 03050000002ee0 0402001e 140101 13020101', 0xb0],
])('computes the checksum of the fixed interval request %s', (hex, expectedChecksum) => {
  expect(encodeFrame([...decodeHex(hex)]).at(-2)).toBe(expectedChecksum);
});

test('encodes terminate', () => {
  expect(encodeRequest(TERMINATE_REQUEST)).toBe('f176041302010260f2');
});

describe('any list of intervals', () => {
  function assertOnRequests(assertion) {
    fc.assert(
      fc.property(intervalsArbitrary, (intervals) => {
        assertion(
          createWorkoutRequests({ type: 'intervals', intervals }, getDefaultSplitLength),
          intervals,
        );
      }),
    );
  }

  test('fits in frames of 120 bytes', () => {
    assertOnRequests((requests) => {
      const lengths = requests.map(({ contents }) => encodeFrame(contents).length);
      expect(Math.max(...lengths)).toBeLessThanOrEqual(120);
    });
  });

  test('starts each frame with an interval index', () => {
    assertOnRequests((requests) => {
      expect(new Set(requests.map(({ commandIds }) => commandIds[0]))).toEqual(new Set([0x18]));
    });
  });

  test('configures each interval and then prepares to row once', () => {
    assertOnRequests((requests, intervals) => {
      const commandIds = requests.flatMap((request) => request.commandIds);
      expect(commandIds.filter((id) => id === 0x14 || id === 0x13)).toEqual([
        ...intervals.map(() => 0x14),
        0x13,
      ]);
    });
  });
});

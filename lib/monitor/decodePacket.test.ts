import fc from 'fast-check';

import { decodePacket } from '@/lib/monitor/decodePacket';
import { decodeHex } from '@/utils/hex';

// Spaces separate the fields. Each packet has the length that the oldest firmware sends.
const PACKETS = [
  [
    '0031',
    '393000 031400 03 01 01 01 04 f40100 d00700 80 7c',
    {
      kind: 'status',
      elapsedS: 123.45,
      distanceM: 512.3,
      workoutType: 3,
      workoutState: 1,
      isRowing: true,
      strokeState: 4,
      target: { type: 'distance', targetValue: 2000 },
      dragFactor: 124,
    },
  ],
  [
    '0032',
    '393000 4710 18 98 e02e 122f 2a00 b80b00',
    {
      kind: 'paceStatus',
      elapsedS: 123.45,
      rate: 24,
      hr: 152,
      pace: 120,
      avgPace: 120.5,
      restDistanceM: 42,
      restRemainingS: 30,
      machineType: null,
    },
  ],
  [
    '0033',
    '393000 02 cb00 2100 e02e cb00 e603 e02e00 f40100',
    {
      kind: 'intervalStatus',
      elapsedS: 123.45,
      intervalCount: 2,
      calories: 33,
      lastSplitDurationS: 120,
      lastSplitDistanceM: 500,
    },
  ],
  [
    '0035',
    '393000 031400 8e 4e ac00 1104 dc05 8403 8813 3100',
    {
      kind: 'stroke',
      elapsedS: 123.45,
      distanceM: 512.3,
      driveLengthM: 1.42,
      driveTimeS: 0.78,
      peakForceN: 667,
      strokeCount: 49,
    },
  ],
  [
    '0036',
    '393000 cb00 e603 3100 e00100 d00700',
    { kind: 'strokePower', watts: 203, caloriesPerHour: 998, strokeCount: 49 },
  ],
  [
    '0037',
    '393000 031400 b50400 f40100 3c00 2a00 01 02',
    {
      kind: 'split',
      elapsedS: 123.45,
      distanceM: 512.3,
      splitDurationS: 120.5,
      splitDistanceM: 500,
      restDurationS: 60,
      restDistanceM: 42,
      intervalType: 1,
      splitNumber: 2,
    },
  ],
  [
    '0038',
    '393000 18 98 6e b504 2100 e603 4710 cb00 7c 02',
    {
      kind: 'splitAverages',
      rate: 24,
      hr: 152,
      splitNumber: 2,
    },
  ],
  [
    '0039',
    '8136 05 07 80bb00 204e00 18 00000000 7c 00 03 b004',
    { kind: 'summary', durationS: 480, distanceM: 2000, dragFactor: 124 },
  ],
  [
    '003a',
    '81360507 01 f401 04 8400 cb00 2a0000 3c00 e603',
    { kind: 'summaryDetails', splitCount: 4, calories: 132, restDistanceM: 42 },
  ],
];

describe.each(PACKETS)('characteristic %s', (id, hex, expectedPacket) => {
  test('decodes every field', () => {
    expect(decodePacket(id, decodeHex(hex))).toEqual(expectedPacket);
  });

  test('drops a packet that is one byte short', () => {
    expect(decodePacket(id, decodeHex(hex).slice(0, -1))).toBeNull();
  });

  test('returns no NaN for any bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 24, size: 'max' }), (bytes) => {
        expect(Object.values(decodePacket(id, bytes) ?? {}).some(Number.isNaN)).toBe(false);
      }),
    );
  });
});

test('decodes a time target from hundredths of a second', () => {
  const bytes = decodeHex('000000 000000 05 00 00 00 00 000000 701700 00 00');

  expect(decodePacket('0031', bytes).target).toEqual({ type: 'time', targetValue: 60 });
});

test('drops a status with an undefined workout state', () => {
  const bytes = decodeHex('393000 031400 03 01 c8 01 04 f40100 d00700 80 7c');

  expect(decodePacket('0031', bytes)).toBeNull();
});

test.each(['00 0000', 'ff ffff'])('decodes heart rate and pace %s as no value', (hex) => {
  const bytes = decodeHex(`393000 4710 18 ${hex} 122f 0000 000000`);

  expect(decodePacket('0032', bytes)).toMatchObject({ hr: null, pace: null });
});

test('decodes the machine type that later firmware appends', () => {
  const bytes = decodeHex('393000 4710 18 98 e02e 122f 0000 000000 80');

  expect(decodePacket('0032', bytes).machineType).toBe(128);
});

import fc from 'fast-check';

import { createForceCurveAssembler } from '@/lib/monitor/forceCurve';
import { decodeHex } from '@/utils/hex';

const FIRST = '32 00 0a00 6400';
const SECOND = '32 01 2c01 6400';
const THIRD = '31 02 0100';
const FORCES_N = [44, 445, 1334, 445, 4];

function assembleCurves(fragments) {
  return fragments.map(decodeHex).map(createForceCurveAssembler()).filter(Boolean);
}

test('assembles fragments into a curve in newtons', () => {
  expect(assembleCurves([FIRST, SECOND, THIRD])).toEqual([FORCES_N]);
});

test('ignores a repeated fragment', () => {
  expect(assembleCurves([FIRST, SECOND, SECOND, THIRD, THIRD])).toEqual([FORCES_N]);
});

test('discards a curve with a missing fragment', () => {
  expect(assembleCurves([FIRST, THIRD])).toEqual([]);
});

test('discards a curve with a truncated fragment', () => {
  expect(assembleCurves([FIRST, '32 01 2c01 64', THIRD])).toEqual([]);
});

test('assembles a curve that follows arbitrary fragments', () => {
  fc.assert(
    fc.property(fc.array(fc.stringMatching(/^([0-3][0-3]){0,8}$/)), (fragments) => {
      expect(assembleCurves([...fragments, FIRST, SECOND, THIRD]).pop()).toEqual(FORCES_N);
    }),
  );
});

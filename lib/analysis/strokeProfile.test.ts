import fc from 'fast-check';

import { getStrokeProfile } from '@/lib/analysis/strokeProfile';
import { buildStroke } from '@/tests/fixtures/workouts';

test('aligns curves of different lengths by the fraction of the drive', () => {
  const { forceCurve } = getStrokeProfile([
    buildStroke({ forceCurve: [0, 600, 0] }),
    buildStroke({ forceCurve: [0, 400, 800, 400, 0] }),
  ]);

  expect([0, 10, 20, 30, 40].map((index) => forceCurve[index])).toEqual([0, 350, 700, 350, 0]);
});

test('never exceeds the highest force of any stroke', () => {
  const curveArbitrary = fc.array(fc.nat(1500), { minLength: 2, maxLength: 80 });
  fc.assert(
    fc.property(fc.array(curveArbitrary, { minLength: 1 }), (curves) => {
      const profile = getStrokeProfile(curves.map((forceCurve) => buildStroke({ forceCurve })));

      expect(Math.max(...profile.forceCurve)).toBeLessThanOrEqual(Math.max(...curves.flat()));
    }),
  );
});

test('ignores rest strokes', () => {
  const profile = getStrokeProfile([
    buildStroke({ peakForce: 700 }),
    buildStroke({ peakForce: 100, isRest: true }),
  ]);

  expect(profile).toMatchObject({ curveCount: 1, peakForce: 700 });
});

test('leaves unreported measurements out of a mean', () => {
  const strokes = [1.5, 0, 1.25].map((driveLengthM) => buildStroke({ driveLengthM }));

  expect(getStrokeProfile(strokes).driveLengthM).toBe(1.375);
});

test('is empty for strokes without force data', () => {
  const stroke = buildStroke({ forceCurve: [], peakForce: 0, driveLengthM: 0, driveTimeS: 0 });

  expect(getStrokeProfile([stroke])).toEqual({
    forceCurve: [],
    curveCount: 0,
    peakForce: null,
    driveLengthM: null,
    driveTimeS: null,
  });
});

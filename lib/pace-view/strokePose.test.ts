import { getStrokePose } from '@/lib/pace-view/strokePose';

const driveFraction = 0.25;

test('is fully compressed at the catch', () => {
  expect(getStrokePose({ strokePhase: 0.75, driveFraction })).toMatchObject({
    slide: 1,
    armReach: 1,
  });
});

test('is fully extended at the finish', () => {
  expect(getStrokePose({ strokePhase: 0, driveFraction })).toMatchObject({ slide: 0, armReach: 0 });
});

test('has the blades in the water during the drive', () => {
  expect(getStrokePose({ strokePhase: 0.85, driveFraction }).bladeLift).toBe(0);
});

test('has the blades clear during the recovery', () => {
  expect(getStrokePose({ strokePhase: 0.4, driveFraction }).bladeLift).toBe(1);
});

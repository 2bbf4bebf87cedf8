import { advanceMotion, createIdleMotion } from '@/lib/pace-view/boatMotion';

const FRAMES_PER_S = 60;
const sample = {
  distanceM: 100,
  speedMps: 4,
  strokesPerS: 0.4,
  driveFraction: 0.3,
  strokePhase: null,
};

function advanceFrames(startMotion, currentSample, durationS) {
  let motion = startMotion;
  for (let frameNumber = 1; frameNumber <= durationS * FRAMES_PER_S; frameNumber += 1) {
    motion = advanceMotion(motion, currentSample, frameNumber / FRAMES_PER_S, 1 / FRAMES_PER_S);
  }
  return motion;
}

test('keeps moving at the sampled speed between samples', () => {
  expect(advanceFrames(createIdleMotion(sample), sample, 1).distanceM).toBeCloseTo(104);
});

test('spreads a 2 m correction over many frames', () => {
  const motion = advanceFrames(
    createIdleMotion(sample),
    { ...sample, distanceM: 102 },
    1 / FRAMES_PER_S,
  );

  expect(motion.distanceM).toBeLessThan(100.15);
});

test('stops 2 s after the last sample', () => {
  expect(advanceFrames(createIdleMotion(sample), sample, 10).distanceM).toBeCloseTo(108);
});

test('jumps to the start of a new interval', () => {
  const intervalStart = { ...sample, distanceM: 0, speedMps: 0 };

  expect(advanceFrames(createIdleMotion(sample), intervalStart, 1 / FRAMES_PER_S).distanceM).toBe(
    0,
  );
});

test('converges on the reported stroke phase', () => {
  const motion = advanceFrames(createIdleMotion(sample), { ...sample, strokePhase: 0.7 }, 10);

  expect(motion.strokePhase).toBeCloseTo(0.7, 1);
});

test('completes the stroke and holds the idle pose when rowing stops', () => {
  const idleSample = { ...sample, speedMps: 0, strokesPerS: 0 };

  const motion = advanceFrames({ ...createIdleMotion(sample), strokePhase: 0.8 }, idleSample, 5);

  expect(motion.strokePhase).toBe(0.26);
});

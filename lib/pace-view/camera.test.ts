import fc from 'fast-check';

import { createCamera, projectPoint } from '@/lib/pace-view/camera';
import {
  BOAT_LENGTH_M,
  NEAR_CLIP_DEPTH_M,
  NEAREST_BOAT_DEPTH_M,
  ROWER_LANE_X,
} from '@/lib/pace-view/dimensions';

const camera = createCamera(390, 440, true);
const anyCamera = fc
  .tuple(fc.integer({ min: 280, max: 1400 }), fc.integer({ min: 150, max: 1200 }), fc.boolean())
  .map(([width, height, hasPaceBoat]) => createCamera(width, height, hasPaceBoat));

test('halves the scale at twice the depth', () => {
  expect(projectPoint(camera, [0, 0, 40]).scale / projectPoint(camera, [0, 0, 20]).scale).toBe(0.5);
});

test('converges the lanes on the horizon', () => {
  const { x, y } = projectPoint(camera, [13.6, 0, 1e9]);

  expect([x, y]).toEqual([expect.closeTo(camera.vanishingX), expect.closeTo(88)]);
});

test('centres the rower when there is no pace boat', () => {
  expect(projectPoint(createCamera(390, 440, false), [ROWER_LANE_X, 0, 25]).x).toBe(195);
});

test('keeps the nearest stern above the bottom edge at any size', () => {
  fc.assert(
    fc.property(anyCamera, (sizedCamera) => {
      const stern = projectPoint(sizedCamera, [
        ROWER_LANE_X,
        0,
        NEAREST_BOAT_DEPTH_M - BOAT_LENGTH_M / 2,
      ]);

      expect(stern.y).toBeLessThan(sizedCamera.height);
    }),
  );
});

test('puts the near clip below the bottom edge at any size', () => {
  fc.assert(
    fc.property(anyCamera, (sizedCamera) => {
      expect(projectPoint(sizedCamera, [0, 0, NEAR_CLIP_DEPTH_M]).y).toBeGreaterThan(
        sizedCamera.height,
      );
    }),
  );
});

import fc from 'fast-check';

import { createCamera, projectPoint } from '@/lib/pace-view/camera';
import {
  createBuoysPath,
  createFinishLinePath,
  createRipplesPath,
} from '@/lib/pace-view/courseShapes';
import { createGapBandPath } from '@/lib/pace-view/gapBand';
import { createHullShapes } from '@/lib/pace-view/hullShapes';
import { createSceneFrame, getCourseDepthM } from '@/lib/pace-view/sceneFrame';
import { createScullerShapes } from '@/lib/pace-view/scullerShapes';

const anySide = fc.integer({ min: 1, max: 1400 });
const anyMotion = fc.record({
  distanceM: fc.double({ min: 0, max: 150_000, noNaN: true }),
  speedMps: fc.double({ min: 0, max: 9, noNaN: true }),
  strokePhase: fc.double({ min: 0, max: 1, noNaN: true }),
  driveFraction: fc.double({ min: 0.2, max: 0.55, noNaN: true }),
});

function listScenePaths(camera, frame) {
  const boatShapes = [frame.rower, frame.paceBoat].flatMap((boat) =>
    Object.values({ ...createHullShapes(camera, boat), ...createScullerShapes(camera, boat) }),
  );
  return [
    ...boatShapes.map(({ d }) => d),
    createGapBandPath(camera, frame.leadM, 0),
    createBuoysPath(camera, getCourseDepthM(frame, 0)),
    createRipplesPath(camera, getCourseDepthM(frame, 0)),
    createFinishLinePath(camera, getCourseDepthM(frame, 2000)),
  ];
}

// A browser skips a path that holds NaN or Infinity, but Android's parser throws.
test('writes only finite coordinates for any scene', () => {
  fc.assert(
    fc.property(anySide, anySide, anyMotion, anyMotion, (width, height, rower, paceBoat) => {
      const camera = createCamera(width, height, true);

      const paths = listScenePaths(camera, createSceneFrame(rower, paceBoat));

      expect(paths.join('')).toMatch(/^[-\d. AMLZ]+$/);
    }),
  );
});

test('spans the middle layer of the gap band from bow to bow', () => {
  const camera = createCamera(390, 440, true);

  const [, nearY, , farY] = createGapBandPath(camera, -11, 0.5).match(/[-\d.]+/g);

  expect([Number(nearY), Number(farY)]).toEqual([
    expect.closeTo(projectPoint(camera, [0, 0, 21]).y, 0),
    expect.closeTo(projectPoint(camera, [0, 0, 32]).y, 0),
  ]);
});

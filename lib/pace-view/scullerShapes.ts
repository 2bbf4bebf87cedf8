import {
  type BoatPoint,
  mirrorOutline,
  mirrorPoints,
  type PlacedBoat,
} from '@/lib/pace-view/boatPlacement';
import type { Camera } from '@/lib/pace-view/camera';
import { getSkeleton, OARLOCK } from '@/lib/pace-view/scullerSkeleton';
import { getStrokePose } from '@/lib/pace-view/strokePose';
import {
  createEllipsePath,
  createLinePath,
  createPolygonPath,
  type Shape,
} from '@/lib/pace-view/svgPaths';

const RIGGER: BoatPoint[] = [[0.33, 0.26, -0.85], OARLOCK, [0.33, 0.26, 0.65]];

export type ScullerPart =
  'riggers' | 'torso' | 'hair' | 'face' | 'thighs' | 'shins' | 'shafts' | 'blades' | 'arms';

export function createScullerShapes(camera: Camera, boat: PlacedBoat): Record<ScullerPart, Shape> {
  'worklet';
  const { foot, knee, hip, shoulder, elbow, hand, head, bladeNeck, blade } = getSkeleton(
    getStrokePose(boat),
  );
  const scale = camera.focalLength / boat.depthM;

  const createLinePair = (points: BoatPoint[], widthM: number): Shape => ({
    d: mirrorPoints(boat, points)
      .map((side) => createLinePath(camera, side))
      .join(''),
    strokeWidth: widthM * scale,
  });
  const createHeadPart = (offsetY: number, radiusM: number): Shape => ({
    d: createEllipsePath(
      camera,
      [boat.laneX, head[1] + offsetY, boat.depthM + head[2]],
      radiusM,
      1.08,
    ),
  });
  const chest: BoatPoint = [shoulder[0] - 0.1, shoulder[1], shoulder[2]];

  return {
    riggers: createLinePair(RIGGER, 0.045),
    torso: {
      d: createPolygonPath(camera, mirrorOutline(boat, [hip, chest])),
      strokeWidth: 0.2 * scale,
    },
    hair: createHeadPart(0.04, 0.235),
    face: createHeadPart(-0.06, 0.2),
    thighs: createLinePair([hip, knee], 0.25),
    shins: createLinePair([knee, foot], 0.18),
    shafts: createLinePair([hand, bladeNeck], 0.065),
    blades: createLinePair(blade, 0.05),
    arms: createLinePair([shoulder, elbow, hand], 0.15),
  };
}

import {
  type BoatPoint,
  mirrorOutline,
  mirrorPoints,
  type PlacedBoat,
} from '@/lib/pace-view/boatPlacement';
import type { Camera } from '@/lib/pace-view/camera';
import { BOW_Z, NEAR_CLIP_DEPTH_M } from '@/lib/pace-view/dimensions';
import { createEllipsePath, createPolygonPath, type Shape } from '@/lib/pace-view/svgPaths';
import { clamp } from '@/utils/math';

const DECK_Y = 0.24;
const OUTLINE_SEGMENT_COUNT = 12;
const FULL_WAKE_SPEED_MPS = 3.5;
const WAKE_END_Z = -13;
/** How far the boat runs in one stroke. */
const STROKE_RUN_M = 9.5;
/** Where a blade leaves the water. */
const RELEASE_POINT: BoatPoint = [2.6, 0, -1.35];

function createHullProfile(halfBeamM: number, y: number, halfLengthM: number): BoatPoint[] {
  return Array.from({ length: OUTLINE_SEGMENT_COUNT + 1 }, (_, index) => {
    const position = (2 * index) / OUTLINE_SEGMENT_COUNT - 1;
    return [halfBeamM * (1 - position ** 2), y, position * halfLengthM];
  });
}

const SHADOW_PROFILE = createHullProfile(0.56, -0.1, BOW_Z + 0.15);
const WATERLINE_PROFILE = createHullProfile(0.38, 0.04, BOW_Z);
const DECK_PROFILE = createHullProfile(0.39, DECK_Y, BOW_Z);
const STRIPE_PROFILE = createHullProfile(0.08, DECK_Y, BOW_Z - 0.3);
const COCKPIT_PROFILE: BoatPoint[] = [
  [0.16, DECK_Y, -1.35],
  [0.28, DECK_Y, -1.1],
  [0.28, DECK_Y, 1],
  [0, DECK_Y, 1.6],
];

export type HullPart =
  'wake' | 'newPuddles' | 'oldPuddles' | 'shadow' | 'hull' | 'deck' | 'stripe' | 'cockpit';

/** `age` counts strokes since the blades left the water. Puddles spread and fade over two. */
function createPuddles(camera: Camera, boat: PlacedBoat, age: number, intensity: number): Shape {
  'worklet';
  const z = Math.max(RELEASE_POINT[2] - age * STROKE_RUN_M, NEAR_CLIP_DEPTH_M - boat.depthM);
  const aspectRatio = camera.elevationM / (boat.depthM + z);
  const radiusM = 0.3 + 0.5 * Math.sqrt(age);
  const rings = mirrorPoints(boat, [[RELEASE_POINT[0], 0, z]]).map(
    (side) =>
      createEllipsePath(camera, side[0], radiusM, aspectRatio) +
      createEllipsePath(camera, side[0], radiusM / 2, aspectRatio),
  );
  return { d: rings.join(''), strokeWidth: 1, opacity: intensity * (1 - age / 2) ** 2 };
}

function createWake(camera: Camera, boat: PlacedBoat, intensity: number): Shape {
  'worklet';
  const endZ = Math.max(WAKE_END_Z, NEAR_CLIP_DEPTH_M - boat.depthM);
  const spreadM = (BOW_Z - endZ) * 0.13;
  // Two bow waves with the stern's trail between them.
  const profile: BoatPoint[] = [
    [0, 0, BOW_Z],
    [spreadM, 0, endZ],
    [spreadM * 0.8, 0, endZ],
    [0.2, 0, 1],
    [0.04, 0, -BOW_Z],
    [spreadM * 0.25, 0, endZ],
  ];
  return { d: createPolygonPath(camera, mirrorOutline(boat, profile)), opacity: intensity };
}

export function createHullShapes(camera: Camera, boat: PlacedBoat): Record<HullPart, Shape> {
  'worklet';
  const intensity = clamp(boat.speedMps / FULL_WAKE_SPEED_MPS, 0, 1);
  const createOutline = (profile: BoatPoint[]): Shape => ({
    d: createPolygonPath(camera, mirrorOutline(boat, profile)),
  });
  return {
    wake: createWake(camera, boat, intensity),
    newPuddles: createPuddles(camera, boat, boat.strokePhase, intensity),
    oldPuddles: createPuddles(camera, boat, boat.strokePhase + 1, intensity),
    shadow: createOutline(SHADOW_PROFILE),
    hull: createOutline(WATERLINE_PROFILE),
    deck: createOutline(DECK_PROFILE),
    stripe: createOutline(STRIPE_PROFILE),
    cockpit: createOutline(COCKPIT_PROFILE),
  };
}

import { type Camera, projectPoint, type WorldPoint } from '@/lib/pace-view/camera';

/** The props of an SVG path that change between frames. */
export interface Shape {
  d: string;
  strokeWidth?: number;
  opacity?: number;
}

function formatPair(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function createLinePath(camera: Camera, points: readonly WorldPoint[]): string {
  'worklet';
  let path = '';
  for (const point of points) {
    const { x, y } = projectPoint(camera, point);
    path += `${path === '' ? 'M' : 'L'}${formatPair(x, y)}`;
  }
  return path;
}

export function createPolygonPath(camera: Camera, points: readonly WorldPoint[]): string {
  'worklet';
  return `${createLinePath(camera, points)}Z`;
}

/** A rectangle on the water. */
export function createRectanglePath(
  camera: Camera,
  leftX: number,
  rightX: number,
  nearZ: number,
  farZ: number,
): string {
  'worklet';
  return createPolygonPath(camera, [
    [leftX, 0, nearZ],
    [leftX, 0, farZ],
    [rightX, 0, farZ],
    [rightX, 0, nearZ],
  ]);
}

/** `aspectRatio` is height over width on screen: 1 for a sphere. */
export function createEllipsePath(
  camera: Camera,
  center: WorldPoint,
  radiusM: number,
  aspectRatio: number,
): string {
  'worklet';
  const { x, y, scale } = projectPoint(camera, center);
  const radius = radiusM * scale;
  const arc = `A${formatPair(radius, radius * aspectRatio)} 0 0 0 `;
  const left = formatPair(x - radius, y);
  return `M${left}${arc}${formatPair(x + radius, y)}${arc}${left}Z`;
}

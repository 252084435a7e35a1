import { curveCatmullRom, curveLinearClosed, line } from 'd3-shape';

export type Point = [x: number, y: number];

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) {
    throw new RangeError(`index must be less than ${items.length}, received ${index}`);
  }
  return item;
}

export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function lerpPoint(start: Point, end: Point, fraction: number): Point {
  return [lerp(start[0], end[0], fraction), lerp(start[1], end[1], fraction)];
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Angles are in degrees, clockwise from the positive x axis, as in SVG. */
export function getAngleDeg(start: Point, end: Point): number {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

export function offsetPoint([x, y]: Point, angleDeg: number, distance: number): Point {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [x + Math.cos(angleRad) * distance, y + Math.sin(angleRad) * distance];
}

/** A superellipse around the origin: `exponent` 2 is an ellipse, 4 a rounded rectangle. */
export function createBlob(
  radiusX: number,
  radiusY: number,
  irregularity = 0,
  exponent = 2,
): Point[] {
  const pointCount = 120;
  return createRange(pointCount).map((index) => {
    const angleRad = (index / pointCount) * 2 * Math.PI;
    const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
    const noise = Math.sin(3 * angleRad + 1) + 0.6 * Math.sin(5 * angleRad);
    const norm = (Math.abs(cos) ** exponent + Math.abs(sin) ** exponent) ** (1 / exponent);
    const scale = (1 + irregularity * noise) / norm;
    return [cos * radiusX * scale, sin * radiusY * scale];
  });
}

export function buildCurvePath(points: Point[]): string {
  return line().curve(curveCatmullRom)(points) ?? '';
}

export function buildPolygonPath(points: Point[]): string {
  return line().curve(curveLinearClosed)(points) ?? '';
}

/** Deterministic noise in [0, 1), so repeated renders are identical. */
export function getNoise(seed: number): number {
  const value = Math.sin(seed * 127.1 + 311.7) * 43758.5453;
  return value - Math.floor(value);
}

/** Distributes `count` points evenly, with jitter, over an ellipse around the origin. */
export function scatterPoints(count: number, radiusX: number, radiusY: number): Point[] {
  const goldenAngleDeg = 137.5;
  return createRange(count).map((index) => {
    const angleDeg = index * goldenAngleDeg + getNoise(index) * 20;
    const [x, y] = offsetPoint([0, 0], angleDeg, Math.sqrt((index + 0.5) / count));
    return [x * radiusX, y * radiusY];
  });
}

// SVG paths with monotone interpolation, which never draws a curve above its highest point.
import { area, curveMonotoneX, line } from 'd3-shape';

export type Position = [x: number, y: number];

export function buildLinePath(positions: Position[]): string {
  return line().curve(curveMonotoneX)(positions) ?? '';
}

/** Returns the area between the curve and `baseY`. */
export function buildAreaPath(positions: Position[], baseY: number): string {
  return area().y0(baseY).curve(curveMonotoneX)(positions) ?? '';
}

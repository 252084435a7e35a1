import type { ReactElement } from 'react';

import {
  buildPolygonPath,
  createRange,
  getDistance,
  getItem,
  lerpPoint,
  offsetPoint,
  type Point,
} from '../lib/geometry';
import { colors } from '../theme';
import { Bubbles, Dough } from './Dough';

export interface Fold {
  /** Direction from the centre of the dough to the edge that is folded. */
  angleDeg: number;
  /** Distance from the centre to the crease. */
  distance: number;
}

function getOverhang([x, y]: Point, { angleDeg, distance }: Fold): number {
  const [normalX, normalY] = offsetPoint([0, 0], angleDeg, 1);
  return Math.max(0, x * normalX + y * normalY - distance);
}

/** Rotates `point` about the crease by `progress` × 180°, as seen from above. */
export function foldPoint(point: Point, fold: Fold, progress: number): Point {
  return offsetPoint(
    point,
    fold.angleDeg,
    getOverhang(point, fold) * (Math.cos(progress * Math.PI) - 1),
  );
}

/** Rounds the corners of a closed `outline` with a moving average over its perimeter. */
function roundCorners(outline: Point[]): Point[] {
  const sampleSpacing = 3;
  const windowSize = 27;
  const samples: Point[] = [];
  let offset = 0;
  for (const [index, end] of outline.entries()) {
    const start = getItem(outline, index - 1);
    const length = getDistance(start, end);
    for (; offset < length; offset += sampleSpacing) {
      samples.push(lerpPoint(start, end, offset / length));
    }
    offset -= length;
  }
  return samples.map((_, index) =>
    createRange(windowSize)
      .map((windowIndex) => getItem(samples, index - windowIndex))
      .reduce((mean, point, pointCount) => lerpPoint(mean, point, 1 / (pointCount + 1))),
  );
}

/** The folded part of `outline`. Both ends extend past the crease, where the base clips them. */
function buildFlap(outline: Point[], fold: Fold, progress: number): Point[] {
  const startIndex = outline.findIndex((point) => getOverhang(point, fold) === 0);
  const edge = [...outline.slice(startIndex), ...outline.slice(0, startIndex)]
    .filter((point) => getOverhang(point, fold) > 0)
    .map((point) => foldPoint(point, fold, progress));
  const extendPoint = (point: Point): Point => offsetPoint(point, fold.angleDeg, 80);
  return [extendPoint(getItem(edge, 0)), ...edge, extendPoint(getItem(edge, -1))];
}

interface FoldedDoughProps {
  outline: Point[];
  folds: Fold[];
  /** Number of folds made; the fractional part is the fold in progress. */
  foldCount: number;
}

/** Dough from above, with its edges folded inward. */
export function FoldedDough({ outline, folds, foldCount }: FoldedDoughProps): ReactElement {
  const flaps: Point[][] = [];
  let base = outline;
  for (const [index, fold] of folds.slice(0, Math.ceil(foldCount)).entries()) {
    const progress = Math.min(1, foldCount - index);
    if (progress > 0.5) flaps.push(buildFlap(base, fold, progress));
    base = base.map((point) => foldPoint(point, fold, Math.min(0.5, progress)));
  }
  // Barrel distortion bows the straight creases outward.
  const softenOutline = (points: Point[]): Point[] =>
    roundCorners(points).map(([x, y]) => {
      const scale = 1 + 0.36 * Math.min(1, foldCount) * (1 - Math.hypot(x, y) / 220);
      return [x * scale, y * scale];
    });
  return (
    <Dough outline={softenOutline(base)} fill={colors.starter}>
      <Bubbles count={22} radiusX={165} radiusY={165} />
      {flaps.map((flap, index) => {
        const path = buildPolygonPath(softenOutline(flap));
        return (
          <g key={index}>
            <path d={path} stroke={colors.doughLine} strokeOpacity={0.4} strokeWidth={24} />
            <path d={path} fill={colors.dough} />
          </g>
        );
      })}
    </Dough>
  );
}

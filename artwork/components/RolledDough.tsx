import type { ReactElement } from 'react';

import {
  buildCurvePath,
  createRange,
  getItem,
  lerp,
  lerpPoint,
  offsetPoint,
  type Point,
} from '../lib/geometry';
import { colors } from '../theme';

const LAYER_THICKNESS = 46;

/** An Archimedean spiral whose outer end is tangent to the dough that still lies on y = 0. */
export function calculateRoll(roll: number): { center: Point; radius: number; spine: Point[] } {
  const sweepDeg = lerp(0, 630, roll);
  const getRadius = (angleDeg: number): number => 3 + (LAYER_THICKNESS * angleDeg) / 360;
  const radius = getRadius(sweepDeg);
  const center: Point = [lerp(-185, 110, roll * (0.4 + 0.6 * roll)), -LAYER_THICKNESS / 2 - radius];
  const spiral = createRange(61).map((index) => {
    const angleDeg = (sweepDeg * index) / 60;
    return offsetPoint(center, 90 + sweepDeg - angleDeg, getRadius(angleDeg));
  });
  const end: Point = [lerp(225, 160, roll ** 4), -LAYER_THICKNESS / 2];
  return { center, radius, spine: [...spiral, lerpPoint(getItem(spiral, -1), end, 0.05), end] };
}

export function RolledDough({ roll }: { roll: number }): ReactElement {
  const path = buildCurvePath(calculateRoll(roll).spine);
  return (
    <g>
      <path d={path} strokeWidth={LAYER_THICKNESS + 5} />
      <path d={path} strokeWidth={LAYER_THICKNESS - 5} stroke={colors.dough} />
      <path d={path} strokeWidth={7} stroke={colors.doughShade} strokeDasharray="0 34 10 52" />
    </g>
  );
}

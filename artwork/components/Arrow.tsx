import type { ReactElement } from 'react';

import {
  buildCurvePath,
  createRange,
  getAngleDeg,
  getItem,
  lerp,
  offsetPoint,
  type Point,
} from '../lib/geometry';
import { colors } from '../theme';
import { Group } from './Group';

interface ArrowStyle {
  color?: string;
  opacity?: number;
}

/** A motion arrow along a smooth curve through `points`. */
export function Arrow({
  points,
  color = colors.primary,
  opacity,
}: ArrowStyle & { points: Point[] }): ReactElement {
  const tip = getItem(points, -1);
  const shaftPath = buildCurvePath(points);
  return (
    <Group opacity={opacity}>
      <path d={shaftPath} strokeWidth={17} />
      <Group x={tip[0]} y={tip[1]} angleDeg={getAngleDeg(getItem(points, -2), tip)}>
        <path d="M-3-19 25 0-3 19Z" fill={color} strokeWidth={4} />
      </Group>
      <path d={shaftPath} stroke={color} strokeWidth={9} />
    </Group>
  );
}

interface ArcArrowProps extends ArrowStyle {
  radiusX: number;
  radiusY?: number;
  startDeg: number;
  endDeg: number;
}

/** A motion arrow along an ellipse around the origin. */
export function ArcArrow({
  radiusX,
  radiusY = radiusX,
  startDeg,
  endDeg,
  ...style
}: ArcArrowProps): ReactElement {
  const segmentCount = 24;
  const points = createRange(segmentCount + 1).map((index): Point => {
    const [x, y] = offsetPoint([0, 0], lerp(startDeg, endDeg, index / segmentCount), 1);
    return [x * radiusX, y * radiusY];
  });
  return <Arrow points={points} {...style} />;
}

/** A horizontal dimension line centred on the origin. */
export function DimensionLine({ halfWidth }: { halfWidth: number }): ReactElement {
  return <path d={`M${-halfWidth}-14v28m0-14H${halfWidth}m0-14v28`} />;
}

import type { ReactElement, ReactNode } from 'react';

import {
  buildCurvePath,
  buildPolygonPath,
  clamp,
  createRange,
  getAngleDeg,
  getDistance,
  getItem,
  getNoise,
  offsetPoint,
  type Point,
  scatterPoints,
} from '../lib/geometry';
import type { SpineNode } from '../lib/keyframes';
import { colors, OUTLINE_WIDTH } from '../theme';
import { Clip } from './Group';

interface DoughProps {
  outline: Point[] | string;
  fill?: string;
  shade?: string;
  /** Surface details, clipped to `outline`. */
  children?: ReactNode;
}

/** An outlined shape with a band of shade along its lower edge. */
export function Dough({
  outline,
  fill = colors.dough,
  shade = colors.doughShade,
  children,
}: DoughProps): ReactElement {
  const path = typeof outline === 'string' ? outline : buildPolygonPath(outline);
  return (
    <g>
      <path d={path} fill={shade} stroke="none" />
      <Clip path={path}>
        <path d={path} transform="translate(-4 -14)" fill={fill} stroke="none" />
        {children}
      </Clip>
      <path d={path} />
    </g>
  );
}

interface ScatterProps {
  count: number;
  radiusX: number;
  radiusY: number;
}

export function Bubbles({ count, radiusX, radiusY }: ScatterProps): ReactElement {
  const minSpacing = 26;
  const centers = scatterPoints(count, radiusX, radiusY).filter((center, index, allCenters) =>
    allCenters.slice(0, index).every((other) => getDistance(center, other) > minSpacing),
  );
  return (
    <g stroke={colors.doughLine} strokeWidth={3.5}>
      {centers.map(([x, y], index) => (
        <circle key={index} cx={x} cy={y} r={3 + getNoise(index + 9) * 6} />
      ))}
    </g>
  );
}

export function Specks({
  count,
  radiusX,
  radiusY,
  color = colors.surface,
}: ScatterProps & { color?: string }): ReactElement {
  return (
    <g fill={color} stroke="none">
      {scatterPoints(count, radiusX, radiusY).map(([x, y], index) => (
        <circle key={index} cx={x} cy={y} r={1.8 + getNoise(index + 3) * 2.4} />
      ))}
    </g>
  );
}

/** Profile of a piece of dough that rests on y = 0. `roundness` 1 tucks the base under. */
export function buildDomePath(halfWidth: number, height: number, roundness = 0): string {
  const equatorY = -height * (0.2 + 0.22 * roundness);
  const baseX = halfWidth * (0.82 - 0.34 * roundness);
  const shoulderY = equatorY - (height + equatorY) * 0.55;
  const crownX = halfWidth * 0.56;
  return [
    `M${-baseX} 0Q${-halfWidth} 0 ${-halfWidth} ${equatorY}`,
    `C${-halfWidth} ${shoulderY} ${-crownX} ${-height} 0 ${-height}`,
    `S${halfWidth} ${shoulderY} ${halfWidth} ${equatorY}`,
    `Q${halfWidth} 0 ${baseX} 0Z`,
  ].join('');
}

/** Evaluates the Catmull-Rom spline through `spine` at `fraction` in [0, 1]. */
function sampleSpine(spine: SpineNode[], fraction: number): SpineNode {
  const position = clamp(fraction, 0, 1) * (spine.length - 1);
  const nodeIndex = Math.floor(position);
  const t = position - nodeIndex;
  const weights = [
    -t * (1 - t) ** 2,
    2 - 5 * t ** 2 + 3 * t ** 3,
    t + 4 * t ** 2 - 3 * t ** 3,
    t ** 3 - t ** 2,
  ];
  const blendAxis = (axis: 0 | 1 | 2): number =>
    weights.reduce((sum, weight, offset) => {
      const node = getItem(spine, clamp(nodeIndex + offset - 1, 0, spine.length - 1));
      return sum + (weight * node[axis]) / 2;
    }, 0);
  return [blendAxis(0), blendAxis(1), blendAxis(2)];
}

/** A point at `angleDeg` from the spine's direction; `depth` is 0 on the spine, 1 on the outline. */
function getSurfacePoint(spine: SpineNode[], fraction: number, angleDeg: number, depth = 1): Point {
  const [x, y, radius] = sampleSpine(spine, fraction);
  const [startX, startY] = sampleSpine(spine, fraction - 0.01);
  const [endX, endY] = sampleSpine(spine, fraction + 0.01);
  const tangentDeg = getAngleDeg([startX, startY], [endX, endY]);
  return offsetPoint([x, y], tangentDeg + angleDeg, radius * depth + OUTLINE_WIDTH / 2);
}

function buildDiscsPath(discs: SpineNode[]): string {
  return discs
    .map(([x, y, r]) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`)
    .join('');
}

interface DoughStrandProps {
  spine: SpineNode[];
  /** Draws the line where the strand lies on itself, from this spine fraction to the end. */
  creaseStart: number;
  /** 1 for a strand that folds clockwise, -1 for anticlockwise. */
  creaseSide: 1 | -1;
  creaseOpacity: number;
}

/** Stretchable dough in profile: the union of discs swept along `spine`. */
export function DoughStrand({
  spine,
  creaseStart,
  creaseSide,
  creaseOpacity,
}: DoughStrandProps): ReactElement {
  const discs = createRange(121).map((index) => sampleSpine(spine, index / 120));
  const crease = [
    ...createRange(12).map((index) =>
      getSurfacePoint(spine, creaseStart + ((1 - creaseStart) * index) / 12, 90 * creaseSide),
    ),
    ...createRange(8).map((index) => getSurfacePoint(spine, 1, (90 - index * 20) * creaseSide)),
  ];
  return (
    <g stroke="none">
      <path
        d={buildDiscsPath(discs.map(([x, y, r]) => [x, y, r + OUTLINE_WIDTH]))}
        fill={colors.outline}
      />
      <path d={buildDiscsPath(discs)} fill={colors.doughShade} />
      <path
        d={buildDiscsPath(discs.map(([x, y, r]) => [x - 2, y - 6, r - 6.3]))}
        fill={colors.dough}
      />
      {createRange(9).map((index) => {
        const [x, y] = getSurfacePoint(spine, (index + 0.4) / 9, index % 2 ? 90 : -90, 0.3);
        return (
          <circle
            key={index}
            cx={x}
            cy={y}
            r={3 + getNoise(index) * 5}
            stroke={colors.doughLine}
            strokeWidth={3.5}
          />
        );
      })}
      <path d={buildCurvePath(crease)} stroke={colors.outline} strokeOpacity={creaseOpacity} />
    </g>
  );
}

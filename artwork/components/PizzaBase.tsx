import type { ReactElement } from 'react';

import {
  buildPolygonPath,
  createBlob,
  createRange,
  getNoise,
  offsetPoint,
  type Point,
  scatterPoints,
} from '../lib/geometry';
import { colors } from '../theme';
import { Dough } from './Dough';
import { Clip, Group } from './Group';
import { HandPair } from './Hand';

const RIM_WIDTH = 30;

function RimBubbles({ points }: { points: Point[] }): ReactElement {
  return (
    <g stroke={colors.doughLine} strokeWidth={3.5}>
      {points.map(([x, y], index) => (
        <circle key={index} cx={x} cy={y} r={3 + getNoise(index) * 4} />
      ))}
    </g>
  );
}

function getRimPoints(radius: number, angleDeg: number): Point[] {
  return createRange(11).map((index) =>
    offsetPoint([0, 0], angleDeg + index * 33 + getNoise(index) * 16, radius - RIM_WIDTH / 2 - 1),
  );
}

export function PizzaBase({
  radius,
  angleDeg = 0,
  rimOpacity = 1,
}: {
  radius: number;
  angleDeg?: number;
  rimOpacity?: number;
}): ReactElement {
  const innerRadius = radius - RIM_WIDTH;
  return (
    <Dough outline={createBlob(radius, radius, 0.006)}>
      <Group angleDeg={angleDeg} opacity={rimOpacity}>
        <path
          d={buildPolygonPath(createBlob(innerRadius, innerRadius, 0.006))}
          fill={colors.starter}
          stroke={colors.doughLine}
        />
        {scatterPoints(18, innerRadius - 18, innerRadius - 18).map(([x, y], index) => (
          <path
            key={index}
            d={`M${x - 8} ${y}q8-9 16 0`}
            stroke={colors.doughLine}
            strokeWidth={3.5}
          />
        ))}
        <RimBubbles points={getRimPoints(radius, 0)} />
      </Group>
    </Dough>
  );
}

interface DrapedDoughProps {
  radius: number;
  angleDeg: number;
  fistX: number;
  hasSleeve?: boolean;
}

/** The base hanging from two fists, which show through its thin centre. */
export function DrapedDough({
  radius,
  angleDeg,
  fistX,
  hasSleeve,
}: DrapedDoughProps): ReactElement {
  const drapePoint = ([x, y]: Point): Point => {
    const knuckleBump = Math.exp(-((Math.max(0, Math.abs(x) - fistX) / 62) ** 2));
    return [
      x * (0.8 + fistX / 500),
      y < 0 ? y * (0.42 + 0.12 * knuckleBump) : y * 0.6 + 7 * Math.cos(x / 24) * (y / radius),
    ];
  };
  const outline = createBlob(radius, radius, 0.012).map(drapePoint);
  const centerPath = buildPolygonPath(
    createBlob(radius - RIM_WIDTH, radius - RIM_WIDTH - 8, 0.012).map(drapePoint),
  );
  const fists = (
    <HandPair pose={[fistX, -8, -8, 1]} spread={0} wristDeg={-6} hasSleeve={hasSleeve} />
  );
  return (
    <g>
      {fists}
      <Dough outline={outline}>
        <path d={centerPath} fill={colors.starter} stroke={colors.doughLine} />
        <Clip path={centerPath}>
          <Group opacity={0.36}>{fists}</Group>
        </Clip>
        <RimBubbles points={getRimPoints(radius - 3, angleDeg).map(drapePoint)} />
      </Dough>
    </g>
  );
}

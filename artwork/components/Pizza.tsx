import type { ReactElement } from 'react';

import {
  buildPolygonPath,
  createBlob,
  createRange,
  getNoise,
  scatterPoints,
} from '../lib/geometry';
import { easeBetween } from '../lib/keyframes';
import { colors } from '../theme';
import { Group } from './Group';

/** Mozzarella and basil within `radius`. The pieces appear in turn as `progress` reaches 1. */
export function Toppings({
  radius,
  progress = 1,
}: {
  radius: number;
  progress?: number;
}): ReactElement {
  const pieceCount = 11;
  return (
    <g>
      {scatterPoints(pieceCount, radius * 0.8, radius * 0.8).map(([x, y], index) => (
        <Group
          key={index}
          x={x}
          y={y}
          angleDeg={index * 70}
          opacity={easeBetween(progress * pieceCount, index, index + 1)}
        >
          {index % 3 === 0 ? (
            <Group scale={radius / 120}>
              <path d="M-20 0Q0-22 20 0 0 22-20 0Z" fill={colors.basil} />
            </Group>
          ) : (
            <path
              d={buildPolygonPath(createBlob(radius * 0.18, radius * 0.15, 0.05))}
              fill={colors.cheese}
            />
          )}
        </Group>
      ))}
    </g>
  );
}

export function NeapolitanPizza(): ReactElement {
  return (
    <g>
      <path d={buildPolygonPath(createBlob(150, 150, 0.01))} fill={colors.crustLight} />
      {createRange(17).map((index) => (
        <ellipse
          key={index}
          cx={124 + getNoise(index) * 12}
          rx={3 + getNoise(index + 5) * 2}
          ry={4 + getNoise(index + 2) * 6}
          transform={`rotate(${index * 21 + getNoise(index + 7) * 12})`}
          fill={colors.char}
          stroke="none"
        />
      ))}
      <path d={buildPolygonPath(createBlob(112, 112, 0.015))} fill={colors.sauce} />
      <Toppings radius={108} />
    </g>
  );
}

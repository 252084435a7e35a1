import type { ReactElement } from 'react';

import { buildPolygonPath, createBlob, createRange } from '../lib/geometry';
import { easeBetween } from '../lib/keyframes';
import { colors } from '../theme';
import { Clip, Group } from './Group';

/** The bowl from above, with a flap for each completed fold. */
export function BowlDiagram({
  quarterTurns,
  foldCount,
}: {
  quarterTurns: number;
  foldCount: number;
}): ReactElement {
  return (
    <Group angleDeg={quarterTurns * 90}>
      <rect x={-82} y={-14} width={30} height={28} rx={9} fill={colors.accent} />
      <circle r={66} fill={colors.accent} />
      <circle r={52} fill={colors.dough} stroke="none" />
      <Clip path={buildPolygonPath(createBlob(52, 52))}>
        {createRange(4).map((index) => (
          <Group
            key={index}
            angleDeg={-90 * index}
            opacity={easeBetween(foldCount, index, index + 1)}
          >
            <path d="M-60-44H-38Q12-20 12 0T-38 44H-60Z" fill={colors.doughShade} strokeWidth={4} />
          </Group>
        ))}
      </Clip>
      <circle r={52} strokeWidth={4} />
    </Group>
  );
}

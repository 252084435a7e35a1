import type { ReactElement } from 'react';

import { lerp } from '../lib/geometry';
import { easeBetween } from '../lib/keyframes';

interface StreamProps {
  x: number;
  startY: number;
  endY: number;
  /** Progress of the pour: the head falls at its start and the tail at its end. */
  flow: number;
  color: string;
}

export function Stream({ x, startY, endY, flow, color }: StreamProps): ReactElement | null {
  const topY = lerp(startY, endY, easeBetween(flow, 0.9, 1));
  const bottomY = lerp(startY, endY, easeBetween(flow, 0, 0.1));
  if (bottomY - topY < 4) return null;
  return (
    <rect
      x={x - 9}
      y={topY}
      width={18}
      height={bottomY - topY}
      rx={9}
      fill={color}
      strokeWidth={4}
    />
  );
}

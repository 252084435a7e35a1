import { type ReactElement, type ReactNode, useId } from 'react';

import { OUTLINE_WIDTH } from '../theme';

interface GroupProps {
  x?: number;
  y?: number;
  angleDeg?: number;
  scale?: number;
  opacity?: number;
  children: ReactNode;
}

/** Transforms `children`. The inherited outline width is compensated for `scale`. */
export function Group({
  x = 0,
  y = 0,
  angleDeg = 0,
  scale = 1,
  opacity,
  children,
}: GroupProps): ReactElement | null {
  if (opacity === 0 || scale === 0) return null;
  return (
    <g
      transform={`translate(${x} ${y}) rotate(${angleDeg}) scale(${scale})`}
      strokeWidth={scale === 1 ? undefined : OUTLINE_WIDTH / scale}
      opacity={opacity}
    >
      {children}
    </g>
  );
}

export function Clip({ path, children }: { path: string; children: ReactNode }): ReactElement {
  const id = useId();
  return (
    <g>
      <clipPath id={id}>
        <path d={path} />
      </clipPath>
      <g clipPath={`url(#${id})`}>{children}</g>
    </g>
  );
}

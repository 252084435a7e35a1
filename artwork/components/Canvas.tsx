import type { ReactElement, ReactNode } from 'react';

import { colors, OUTLINE_WIDTH } from '../theme';

interface CanvasProps {
  width: number;
  height: number;
  background?: string;
  children: ReactNode;
}

/** Root SVG element. Descendants inherit the illustration style's round, dark outline. */
export function Canvas({ width, height, background, children }: CanvasProps): ReactElement {
  return (
    <svg
      xmlns="http://www.w3.org/2000/svg"
      viewBox={`0 0 ${width} ${height}`}
      fill="none"
      stroke={colors.outline}
      strokeWidth={OUTLINE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {background && <rect width={width} height={height} fill={background} stroke="none" />}
      {children}
    </svg>
  );
}

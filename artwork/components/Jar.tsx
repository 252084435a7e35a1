import type { ReactElement, ReactNode } from 'react';

import { getNoise, scatterPoints } from '../lib/geometry';
import { colors } from '../theme';
import { Clip } from './Group';

export const JAR_HEIGHT = 250;

const JAR_PATH =
  'M-68-250H68v14c14 9 22 22 22 40V-34Q90 0 56 0H-56Q-90 0-90-34V-196c0-18 8-31 22-40Z';

interface StarterProps {
  /** Height of the surface at the glass. */
  level: number;
  /** Height of the centre above `level`; negative for a sunken surface. */
  dome?: number;
  /** Bubble size, in [0, 1]. */
  activity?: number;
  fill?: string;
}

/** A layer that fills a `Jar` from its base. */
export function Starter({
  level,
  dome = 0,
  activity = 0,
  fill = colors.starter,
}: StarterProps): ReactElement {
  return (
    <g>
      <path d={`M-92 10V${-level}Q0 ${-level - 2 * dome} 92 ${-level}V10Z`} fill={fill} />
      {scatterPoints(16, 82, level * 0.42).map(([x, y], index) => {
        const radius = activity * (4 + getNoise(index) * 7);
        return (
          radius > 2.5 && (
            <circle
              key={index}
              cx={x}
              cy={y - level / 2 - dome / 3}
              r={radius}
              fill={colors.surface}
              strokeWidth={3.5}
            />
          )
        );
      })}
    </g>
  );
}

/** An open glass jar standing on y = 0, with `children` inside it. */
export function Jar({ children }: { children: ReactNode }): ReactElement {
  return (
    <g>
      <path d={JAR_PATH} fill={colors.surface} stroke="none" />
      <Clip path={JAR_PATH}>{children}</Clip>
      <path d={JAR_PATH} />
      <rect x={-76} y={-JAR_HEIGHT - 6} width={152} height={13} rx={6} fill={colors.surface} />
    </g>
  );
}

export function JarLid(): ReactElement {
  return <rect x={-82} y={-JAR_HEIGHT - 28} width={164} height={36} rx={14} fill={colors.timer} />;
}

export function JarBand({ level }: { level: number }): ReactElement {
  return <rect x={-98} y={-level - 8} width={196} height={16} rx={8} fill={colors.primary} />;
}

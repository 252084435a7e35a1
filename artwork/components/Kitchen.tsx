import type { ReactElement, ReactNode } from 'react';

import { buildPolygonPath, createBlob, createRange, offsetPoint } from '../lib/geometry';
import { colors } from '../theme';
import { Specks } from './Dough';
import { Clip, Group } from './Group';
import { Badge } from './Text';

/** Height of the counter in side views, relative to the centre of the video's stage. */
export const COUNTER_Y = 200;

export function SideCounter(): ReactElement {
  return <rect x={-360} y={COUNTER_Y} width={720} height={130} fill={colors.timer} />;
}

/** The counter from the side, with `children` standing on it at y = 0. */
export function SideView({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <SideCounter />
      <Group y={COUNTER_Y}>{children}</Group>
    </>
  );
}

export function TopCounter({ flourOpacity }: { flourOpacity?: number }): ReactElement {
  return (
    <g>
      <rect x={-360} y={-320} width={720} height={640} fill={colors.timer} stroke="none" />
      <Group opacity={flourOpacity}>
        <Specks count={230} radiusX={305} radiusY={270} />
      </Group>
    </g>
  );
}

const BOWL_INTERIOR_PATH = 'M-218-190C-218-80-170-22-90-22H90C170-22 218-80 218-190';

/** A mixing bowl in cross-section, standing on y = 0, with `children` inside it. */
export function Bowl({ children }: { children: ReactNode }): ReactElement {
  return (
    <g>
      <rect x={-96} y={-20} width={192} height={20} rx={6} fill={colors.accent} />
      <path d={`${BOWL_INTERIOR_PATH}Z`} fill={colors.surface} />
      <Clip path={`${BOWL_INTERIOR_PATH}V-600H-218Z`}>{children}</Clip>
      <path d={BOWL_INTERIOR_PATH} strokeWidth={28} />
      <path d={BOWL_INTERIOR_PATH} strokeWidth={18} stroke={colors.accent} />
    </g>
  );
}

/** A striped towel draped over a rim at y = 0. */
export function Towel({ halfWidth }: { halfWidth: number }): ReactElement {
  const hemX = halfWidth + 24;
  const path = `M${-halfWidth}-18Q0-28 ${halfWidth}-18Q${hemX}-16 ${hemX} 62Q0 6 ${-hemX} 62Q${-hemX}-16 ${-halfWidth}-18Z`;
  return (
    <g>
      <path d={path} fill={colors.surface} stroke="none" />
      <Clip path={path}>
        {createRange(13).map((index) => (
          <path
            key={index}
            d={`M${(index - 6) * 48}-40l${(index - 6) * 3} 110`}
            stroke={colors.primary}
            strokeWidth={14}
          />
        ))}
      </Clip>
      <path d={path} />
    </g>
  );
}

/** A floured proofing basket from above. */
export function Basket({
  radiusX,
  radiusY,
  exponent = 2,
}: {
  radiusX: number;
  radiusY: number;
  exponent?: number;
}): ReactElement {
  const buildRingPath = (inset: number): string =>
    buildPolygonPath(createBlob(radiusX - inset, radiusY - inset, 0, exponent));
  return (
    <g>
      <path d={buildRingPath(0)} fill={colors.crustShade} />
      <path d={buildRingPath(18)} fill={colors.crustLight} />
      {[36, 54, 72, 90, 108].map((inset) => (
        <path key={inset} d={buildRingPath(inset)} stroke={colors.cheese} />
      ))}
      <Specks count={50} radiusX={radiusX - 28} radiusY={radiusY - 28} />
    </g>
  );
}

/** A timer dial with the fraction `elapsed` filled. */
export function Clock({ elapsed, label }: { elapsed: number; label: string }): ReactElement {
  const arcPoints = createRange(41).map((index) =>
    offsetPoint([0, 0], -90 + 9 * index * elapsed, 46),
  );
  return (
    <g>
      <rect x={-15} y={-74} width={30} height={20} rx={6} fill={colors.primary} />
      <circle r={58} fill={colors.surface} />
      <path d={buildPolygonPath([[0, 0], ...arcPoints])} fill={colors.timer} stroke="none" />
      <path d="M0-46v7M46 0h-7M0 46v-7M-46 0h7" strokeWidth={4} />
      <path d="M0 0V-34" transform={`rotate(${360 * elapsed})`} />
      <circle r={4} fill={colors.outline} />
      <Badge x={0} y={96}>
        {label}
      </Badge>
    </g>
  );
}

export function WaterDrop(): ReactElement {
  return (
    <path
      d="M0-15C5-7 10-2 10 4A10 10 0 0 1-10 4C-10-2-5-7 0-15Z"
      fill={colors.water}
      strokeWidth={3.5}
    />
  );
}

import type { ReactElement } from 'react';

import { Dough, Specks } from '../components/Dough';
import { Group } from '../components/Group';
import { NeapolitanPizza, Toppings } from '../components/Pizza';
import {
  buildPolygonPath,
  createBlob,
  createRange,
  getNoise,
  scatterPoints,
} from '../lib/geometry';
import type { InfographicArtwork, Panel } from '../lib/lessons';
import { colors } from '../theme';

function NewYorkSlice(): ReactElement {
  return (
    <g>
      <path d="M-126-104Q0-160 126-104L0 150Z" fill={colors.sauce} />
      <path d="M-112-76Q-80-104-52-96T0-104 56-96 112-76L0 150Z" fill={colors.accent} />
      <Group y={-20}>
        <Specks count={22} radiusX={58} radiusY={76} color={colors.crust} />
      </Group>
      <g fill={colors.sauce}>
        <circle cx={-44} cy={-56} r={22} />
        <circle cx={38} cy={-48} r={22} />
        <circle cx={-10} cy={8} r={22} />
        <circle cx={4} cy={70} r={17} />
      </g>
      <path d="M-124-110Q0-166 124-110" strokeWidth={34} />
      <path d="M-124-110Q0-166 124-110" strokeWidth={24} stroke={colors.crustLight} />
    </g>
  );
}

function DetroitPizza(): ReactElement {
  return (
    <g>
      <rect x={-168} y={-128} width={336} height={256} rx={20} fill={colors.steel} />
      <rect x={-150} y={-110} width={300} height={220} rx={14} fill={colors.char} />
      <rect x={-136} y={-96} width={272} height={192} rx={18} fill={colors.accent} stroke="none" />
      <Specks count={60} radiusX={132} radiusY={92} color={colors.crust} />
      {[-92, 0, 92].map((x) => (
        <Group key={x} x={x}>
          <path
            d={buildPolygonPath(createBlob(23, 84, 0.05, 4))}
            fill={colors.sauce}
            stroke="none"
          />
          <Specks count={7} radiusX={16} radiusY={74} color={colors.cheese} />
        </Group>
      ))}
      <path d="M-46-110V110M46-110V110M-150 0H150" strokeWidth={4} />
    </g>
  );
}

function TegliaPizza(): ReactElement {
  return (
    <g>
      <rect x={-174} y={-104} width={348} height={208} rx={24} fill={colors.crustLight} />
      <rect x={-158} y={-88} width={316} height={176} rx={16} fill={colors.sauce} />
      <path d="M-54-104V104M54-104V104M-174 0H174" strokeWidth={4} />
      {createRange(6).map((index) => (
        <Group
          key={index}
          x={((index % 3) - 1) * 106}
          y={index < 3 ? -44 : 44}
          angleDeg={index * 75}
        >
          <ellipse cx={-6} rx={25} ry={21} fill={colors.cheese} />
          <path d="M-2 14Q6-14 32-4 24 22-2 14Z" fill={colors.basil} strokeWidth={4} />
        </Group>
      ))}
    </g>
  );
}

function TondaPizza(): ReactElement {
  return (
    <g>
      <circle r={150} fill={colors.crust} />
      <circle r={138} fill={colors.sauce} strokeWidth={4} />
      {scatterPoints(60, 122, 122).map(([x, y], index) => (
        <Group key={index} x={x} y={y} angleDeg={index * 67}>
          <path d="M-7 0H7" stroke={colors.accent} strokeWidth={7} />
        </Group>
      ))}
      <Toppings radius={130} />
    </g>
  );
}

interface CrustProfileProps {
  baseHeight: number;
  rimHeight: number;
}

/** A cut through the pizza, which shows the thickness of its base and rim. */
function CrustProfile({ baseHeight, rimHeight }: CrustProfileProps): ReactElement {
  const outline = `M-150 0C-170 0-170 ${-rimHeight}-140 ${-rimHeight}S-120 ${-baseHeight}-96 ${-baseHeight}H96C120 ${-baseHeight} 110 ${-rimHeight} 140 ${-rimHeight}S170 0 150 0Z`;
  const sauceHalfWidth = rimHeight > baseHeight ? 112 : 144;
  return (
    <g>
      <rect
        x={-sauceHalfWidth}
        y={-baseHeight - 13}
        width={2 * sauceHalfWidth}
        height={20}
        rx={6}
        fill={colors.sauce}
        strokeWidth={4}
      />
      <Dough outline={outline} shade={colors.dough}>
        {createRange(11).map((index) => {
          const height = index % 10 === 0 ? rimHeight : baseHeight;
          const radius = height * (0.1 + 0.2 * getNoise(index));
          return (
            <ellipse
              key={index}
              cx={(index - 5) * 28}
              cy={-height * (0.38 + 0.24 * getNoise(index + 20))}
              rx={radius * 0.75}
              ry={radius}
              fill={colors.doughLine}
              stroke="none"
            />
          );
        })}
      </Dough>
    </g>
  );
}

function createStylePanel(pizza: ReactElement, tint: string, profile: CrustProfileProps): Panel {
  const picture = (
    <g>
      <Group y={-46} scale={0.78}>
        {pizza}
      </Group>
      <Group y={130 + profile.rimHeight / 2}>
        <CrustProfile {...profile} />
      </Group>
    </g>
  );
  return { layout: 'side', tint, picture };
}

export const pizzaStyles: InfographicArtwork = {
  panels: [
    createStylePanel(<NeapolitanPizza />, colors.timerMuted, { baseHeight: 13, rimHeight: 48 }),
    createStylePanel(<NewYorkSlice />, colors.premiumMuted, { baseHeight: 17, rimHeight: 32 }),
    createStylePanel(<DetroitPizza />, colors.primaryMuted, { baseHeight: 58, rimHeight: 58 }),
    createStylePanel(<TegliaPizza />, colors.timerMuted, { baseHeight: 42, rimHeight: 42 }),
    createStylePanel(<TondaPizza />, colors.premiumMuted, { baseHeight: 12, rimHeight: 12 }),
    { layout: 'tip' },
  ],
  thumbnail: (
    <g>
      <Group x={-84} scale={0.86}>
        <NeapolitanPizza />
      </Group>
      <Group x={100} y={22} scale={0.74} angleDeg={14}>
        <NewYorkSlice />
      </Group>
    </g>
  ),
};

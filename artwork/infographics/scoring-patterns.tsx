import type { ReactElement } from 'react';

import { Bubbles, buildDomePath, Dough } from '../components/Dough';
import { Group } from '../components/Group';
import { Text } from '../components/Text';
import { createBlob, createRange, getAngleDeg, getDistance, type Point } from '../lib/geometry';
import type { InfographicArtwork } from '../lib/lessons';
import { colors } from '../theme';

type Cut = [start: Point, end: Point, openingWidth: number];

interface Pattern {
  outline: Point[];
  cuts: Cut[];
  angleDeg?: number;
}

const ROUND_OUTLINE = createBlob(118, 118);
const SLASH: Pattern = {
  outline: createBlob(142, 80, 0, 2.5),
  angleDeg: -8,
  cuts: [[[-120, -4], [116, -32], 38]],
};
const CROSS: Pattern = {
  outline: ROUND_OUTLINE,
  cuts: [
    [[-94, 0], [94, 0], 42],
    [[0, -94], [0, 94], 42],
  ],
};
const SQUARE: Pattern = {
  outline: ROUND_OUTLINE,
  cuts: [-50, 50].flatMap((offset): Cut[] => [
    [[-84, offset], [84, offset], 22],
    [[offset, -84], [offset, 84], 22],
  ]),
};
const WHEAT_STALK: Pattern = {
  outline: ROUND_OUTLINE,
  cuts: [
    [[-86, -48], [86, -48], 38],
    ...createRange(5).flatMap((index) =>
      [-1, 1].map((side): Cut => [
        [-74 + index * 28, 32 + side * 6],
        [-46 + index * 28, 32 + side * 34],
        10,
      ]),
    ),
  ],
};
const BAGUETTE: Pattern = {
  outline: createBlob(180, 44, 0, 2.8),
  angleDeg: -38,
  cuts: createRange(4).map((index) => [[-153 + index * 68, 13], [-51 + index * 68, -17], 14]),
};

function buildOpeningPath([start, end, openingWidth]: Cut): string {
  const length = getDistance(start, end);
  return `M0 0Q${length / 2} ${-openingWidth} ${length} 0Q${length / 2} ${openingWidth} 0 0Z`;
}

function BakedLoaf({ outline, cuts }: Pattern): ReactElement {
  const openings = cuts.map((cut, index) => (
    <Group key={index} x={cut[0][0]} y={cut[0][1]} angleDeg={getAngleDeg(cut[0], cut[1])}>
      <path d={buildOpeningPath(cut)} />
    </Group>
  ));
  return (
    <Dough outline={outline} fill={colors.crust} shade={colors.crustShade}>
      <g strokeWidth={7}>{openings}</g>
      <g fill={colors.dough} stroke="none">
        {openings}
      </g>
    </Dough>
  );
}

/** The cuts on the raw loaf, next to the baked result. */
function BeforeAndAfter({ outline, cuts, angleDeg = -36 }: Pattern): ReactElement {
  return (
    <g>
      <Group x={-92} y={-82} scale={0.54} angleDeg={angleDeg}>
        <Dough outline={outline}>
          <path
            d={cuts.map(([start, end]) => `M${start.join()}L${end.join()}`).join('')}
            stroke={colors.primaryStrong}
          />
        </Dough>
      </Group>
      <Group x={44} y={38} scale={0.84} angleDeg={angleDeg}>
        <BakedLoaf outline={outline} cuts={cuts} />
      </Group>
    </g>
  );
}

function BladeAngle({ angleDeg, label }: { angleDeg: number; label: string }): ReactElement {
  return (
    <g>
      <Group y={-130} angleDeg={-angleDeg}>
        <rect x={60} y={-13} width={150} height={26} rx={13} fill={colors.primary} />
        <rect x={-26} y={-17} width={108} height={34} rx={5} fill={colors.steelLight} />
        <path d="M8 0H62M22-5V5M48-5V5" strokeWidth={4} />
      </Group>
      <Dough outline={buildDomePath(190, 130)}>
        <Group y={-58}>
          <Bubbles count={8} radiusX={140} radiusY={36} />
        </Group>
      </Dough>
      <Text x={-46} y={-176} size={64} font="number" anchor="end">{`${angleDeg}°`}</Text>
      <Text y={66} size={44} font="label" anchor="middle">
        {label}
      </Text>
    </g>
  );
}

function BladeAngles(): ReactElement {
  return (
    <g>
      <Group x={255} y={370}>
        <BladeAngle angleDeg={30} label="Low, for an ear" />
      </Group>
      <Group x={755} y={370}>
        <BladeAngle angleDeg={90} label="Upright, to open" />
      </Group>
    </g>
  );
}

export const scoringPatterns: InfographicArtwork = {
  panels: [
    { layout: 'wide', tint: colors.timerMuted, pictureHeight: 475, picture: <BladeAngles /> },
    { layout: 'side', tint: colors.primaryMuted, picture: <BeforeAndAfter {...SLASH} /> },
    { layout: 'side', tint: colors.premiumMuted, picture: <BeforeAndAfter {...CROSS} /> },
    { layout: 'side', tint: colors.timerMuted, picture: <BeforeAndAfter {...SQUARE} /> },
    { layout: 'side', tint: colors.primaryMuted, picture: <BeforeAndAfter {...WHEAT_STALK} /> },
    { layout: 'side', tint: colors.premiumMuted, picture: <BeforeAndAfter {...BAGUETTE} /> },
    { layout: 'tip' },
  ],
  thumbnail: (
    <Group scale={1.2} angleDeg={-36}>
      <BakedLoaf {...WHEAT_STALK} />
    </Group>
  ),
};

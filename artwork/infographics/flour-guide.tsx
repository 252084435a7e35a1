import type { ReactElement } from 'react';

import { Specks } from '../components/Dough';
import { Group } from '../components/Group';
import { Text } from '../components/Text';
import { createRange } from '../lib/geometry';
import type { InfographicArtwork, Panel } from '../lib/lessons';
import { colors } from '../theme';

const MAX_RATING = 5;

interface Flour {
  bagColor: string;
  flourColor: string;
  branCount: number;
  strengthRating: number;
  absorptionRating: number;
}

const BREAD: Flour = {
  bagColor: colors.primary,
  flourColor: colors.surface,
  branCount: 0,
  strengthRating: 5,
  absorptionRating: 3,
};
const ALL_PURPOSE: Flour = {
  bagColor: colors.water,
  flourColor: colors.surface,
  branCount: 0,
  strengthRating: 3,
  absorptionRating: 2,
};
const WHOLE_WHEAT: Flour = {
  bagColor: colors.crustShade,
  flourColor: colors.wood,
  branCount: 22,
  strengthRating: 3,
  absorptionRating: 4,
};
const RYE: Flour = {
  bagColor: colors.premium,
  flourColor: colors.tabBarText,
  branCount: 22,
  strengthRating: 1,
  absorptionRating: 5,
};
const SPELT: Flour = {
  bagColor: colors.timer,
  flourColor: colors.doughShade,
  branCount: 10,
  strengthRating: 2,
  absorptionRating: 2,
};
const DURUM: Flour = {
  bagColor: colors.accent,
  flourColor: colors.starter,
  branCount: 0,
  strengthRating: 3,
  absorptionRating: 4,
};

function GrainEar(): ReactElement {
  return (
    <g fill={colors.crustLight} strokeWidth={3.5}>
      <path d="M0 36V-16" />
      <path d="M0-14Q-12-26 0-38 12-26 0-14Z" />
      {[-4, 11, 26].map((y) => (
        <path key={y} d={`M0 ${y}q-19 0-20-17 18 0 20 17 2-17 20-17-1 17-20 17Z`} />
      ))}
    </g>
  );
}

function FlourBag({ bagColor, flourColor, branCount }: Flour): ReactElement {
  return (
    <g>
      <Group x={-58}>
        <path
          d={`M-72-180${'l9 8 9-8'.repeat(8)}L64-148Q84-70 74 0H-74Q-84-70-64-148Z`}
          fill={bagColor}
        />
        <path d="M-48-150H52" stroke={colors.surface} strokeWidth={4} strokeDasharray="8 10" />
        <Group y={-78}>
          <circle r={51} fill={colors.surface} />
          <GrainEar />
        </Group>
      </Group>
      <Group x={62}>
        <path d="M-84 0C-54-14-30-84 0-84S54-14 84 0Z" fill={flourColor} />
        <Group y={-30}>
          <Specks count={branCount} radiusX={40} radiusY={24} color={colors.char} />
        </Group>
      </Group>
    </g>
  );
}

function Rating({
  label,
  value,
  color,
}: {
  label: string;
  value: number;
  color: string;
}): ReactElement {
  return (
    <g>
      <Text x={-176} y={15} size={44} font="label">
        {label}
      </Text>
      {createRange(MAX_RATING).map((index) => (
        <circle
          key={index}
          cx={34 + index * 32}
          r={12}
          fill={index < value ? color : colors.surface}
          strokeWidth={4}
        />
      ))}
    </g>
  );
}

function createFlourPanel(flour: Flour): Panel {
  const picture = (
    <g>
      <Group y={26} scale={0.92}>
        <FlourBag {...flour} />
      </Group>
      <Group y={74}>
        <Rating label="Strength" value={flour.strengthRating} color={colors.primaryStrong} />
      </Group>
      <Group y={126}>
        <Rating label="Thirst" value={flour.absorptionRating} color={colors.timerStrong} />
      </Group>
    </g>
  );
  return { layout: 'side', tint: colors.accentMuted, picture };
}

export const flourGuide: InfographicArtwork = {
  panels: [
    ...[BREAD, ALL_PURPOSE, WHOLE_WHEAT, RYE, SPELT, DURUM].map(createFlourPanel),
    { layout: 'tip' },
  ],
  thumbnail: (
    <Group x={-8} y={132} scale={1.42}>
      <FlourBag {...BREAD} />
    </Group>
  ),
};

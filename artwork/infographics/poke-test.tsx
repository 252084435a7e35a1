import type { ReactElement } from 'react';

import { Arrow } from '../components/Arrow';
import { Bubbles, Dough } from '../components/Dough';
import { Group } from '../components/Group';
import { PointingHand } from '../components/Hand';
import { Clock } from '../components/Kitchen';
import { Badge } from '../components/Text';
import type { InfographicArtwork } from '../lib/lessons';
import { colors } from '../theme';

interface DentProps {
  height: number;
  dentDepth: number;
}

function DentedDough({ height, dentDepth }: DentProps): ReactElement {
  const dentPath = `c24 0 18 ${dentDepth} 42 ${dentDepth}s18 ${-dentDepth} 42 ${-dentDepth}`;
  const outline = `M-130 0Q-162 0-162-32C-162-84-110 ${-height}-42 ${-height}${dentPath}C110 ${-height} 162-84 162-32Q162 0 130 0Z`;
  return (
    <Dough outline={outline}>
      <Group y={-46}>
        <Bubbles count={8} radiusX={135} radiusY={26} />
      </Group>
    </Dough>
  );
}

function Outcome({ arrowLength, ...dent }: DentProps & { arrowLength?: number }): ReactElement {
  const arrowY = -dent.height - 24;
  return (
    <Group y={arrowLength ? 125 : 70}>
      <DentedDough {...dent} />
      {arrowLength && (
        <g>
          <path
            d={`M-34 ${8 - dent.height}c14 8 10 42 34 42s20-34 34-42`}
            stroke={colors.crustShade}
            strokeWidth={4}
            strokeDasharray="5 10"
          />
          <Arrow
            points={[
              [0, arrowY],
              [0, arrowY - arrowLength],
            ]}
          />
        </g>
      )}
    </Group>
  );
}

function Poke({ hasSleeve }: { hasSleeve?: boolean }): ReactElement {
  return (
    <g>
      <DentedDough height={135} dentDepth={32} />
      <PointingHand x={-8} y={-98} angleDeg={28} wristDeg={4} hasSleeve={hasSleeve} />
    </g>
  );
}

function Method(): ReactElement {
  return (
    <g>
      <Group x={470} y={510} scale={1.4}>
        <Poke />
      </Group>
      <Badge x={230} y={220} size={44} fill={colors.accent}>
        1 cm · ½ in
      </Badge>
      <path d="M350 262 440 330" strokeDasharray="2 12" />
      <Group x={865} y={310} scale={1.6}>
        <Clock elapsed={1 / 6} label="10 sec" />
      </Group>
    </g>
  );
}

export const pokeTest: InfographicArtwork = {
  panels: [
    { layout: 'wide', tint: colors.timerMuted, pictureHeight: 560, picture: <Method /> },
    {
      layout: 'side',
      tint: colors.primaryMuted,
      picture: <Outcome height={128} dentDepth={0} arrowLength={72} />,
    },
    {
      layout: 'side',
      tint: colors.surface,
      isHighlighted: true,
      picture: <Outcome height={160} dentDepth={16} arrowLength={26} />,
    },
    { layout: 'side', tint: colors.premiumMuted, picture: <Outcome height={124} dentDepth={52} /> },
    { layout: 'tip' },
  ],
  thumbnail: (
    <g transform="translate(-30 150) scale(0.8)">
      <Poke hasSleeve={false} />
    </g>
  ),
};

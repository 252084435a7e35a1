import type { ReactElement } from 'react';

import { Arrow } from '../components/Arrow';
import { Bubbles, buildDomePath, Dough } from '../components/Dough';
import { Clip, Group } from '../components/Group';
import { Mirror } from '../components/Hand';
import { Badge, Text } from '../components/Text';
import { convertToFahrenheit, type InfographicArtwork } from '../lib/lessons';
import { colors } from '../theme';

// The Sourdough Journey's targets before a cold proof, for a dough with 20% starter.
const RISE_TARGETS = [
  { doughTempC: 18, risePct: 100, durationLabel: '16 h' },
  { doughTempC: 21, risePct: 75, durationLabel: '12 h' },
  { doughTempC: 24, risePct: 50, durationLabel: '7 h' },
  { doughTempC: 27, risePct: 30, durationLabel: '5½ h' },
];

const START_LEVEL = 100;
const TUB_PATH = 'M-88-240H88V-22Q88 0 66 0H-66Q-88 0-88-22Z';

function Tub({ risePct, dome = 6 }: { risePct: number; dome?: number }): ReactElement {
  const level = START_LEVEL * (1 + risePct / 100);
  return (
    <g>
      <path d={TUB_PATH} fill={colors.surface} stroke="none" />
      <Clip path={TUB_PATH}>
        <path
          d={`M-90 9V${dome - level}C-70 ${-level - dome} 70 ${-level - dome} 90 ${dome - level}V9Z`}
          fill={colors.dough}
        />
        <Group y={-level / 2}>
          <Bubbles count={Math.round(level / 12)} radiusX={76} radiusY={level * 0.42} />
        </Group>
      </Clip>
      <path d={TUB_PATH} />
      <rect x={-98} y={-256} width={196} height={22} rx={9} fill={colors.timer} />
      <rect
        x={-95}
        y={-START_LEVEL - 6}
        width={190}
        height={12}
        rx={6}
        fill={colors.primary}
        strokeWidth={4}
      />
    </g>
  );
}

function RiseTargets(): ReactElement {
  return (
    <g>
      {RISE_TARGETS.map(({ doughTempC, risePct, durationLabel }, index) => (
        <Group key={doughTempC} x={139 + index * 244} y={380}>
          <Text
            y={-288}
            size={64}
            font="number"
            anchor="middle"
            color={colors.primaryStrong}
          >{`+${risePct}%`}</Text>
          <Tub risePct={risePct} />
          <Text y={72} size={54} font="number" anchor="middle">{`${doughTempC} °C`}</Text>
          <Text
            y={128}
            size={44}
            font="number"
            anchor="middle"
            color={colors.textSecondary}
          >{`${convertToFahrenheit(doughTempC)} °F`}</Text>
          <Badge x={0} y={194} size={44}>
            {durationLabel}
          </Badge>
        </Group>
      ))}
    </g>
  );
}

function Measurement(): ReactElement {
  return (
    <Group x={-70} y={128}>
      <Tub risePct={50} />
      <Text x={116} y={-140} size={46} font="number" color={colors.primaryStrong}>
        1.5 L
      </Text>
      <Text x={116} y={-82} size={46} font="number">
        1 L
      </Text>
    </Group>
  );
}

function WobblingTub(): ReactElement {
  const motionLines = (
    <path d="M126-50q16 50 0 100M152-30q10 30 0 60" stroke={colors.primaryStrong} strokeWidth={7} />
  );
  return (
    <g>
      <Group x={-10} y={126} angleDeg={5}>
        <Tub risePct={75} dome={18} />
      </Group>
      {motionLines}
      <Mirror>{motionLines}</Mirror>
    </g>
  );
}

function Fridge(): ReactElement {
  return (
    <g>
      <rect x={-118} y={-144} width={236} height={288} rx={26} fill={colors.surface} />
      <path d="M-118-62V-118q0-26 26-26H92q26 0 26 26V-62Z" fill={colors.water} />
      {[0, 60, 120].map((angleDeg) => (
        <Group key={angleDeg} y={-103} angleDeg={angleDeg}>
          <path d="M0-27V27M-7-24 0-16 7-24M-7 24 0 16 7 24" strokeWidth={4} />
        </Group>
      ))}
      <Arrow
        points={[
          [0, 2],
          [0, -20],
        ]}
      />
      <Group y={84}>
        <Dough outline={buildDomePath(74, 62)} />
      </Group>
      <path d="M-88 68H88Q80 118 50 118H-50Q-80 118-88 68Z" fill={colors.crustLight} />
      <path d="M-76 85H76M-68 101H68" stroke={colors.crustShade} strokeWidth={4} />
      <path d="M-118 118H118" />
    </g>
  );
}

export const bulkRiseGuide: InfographicArtwork = {
  panels: [
    { layout: 'wide', tint: colors.accentMuted, pictureHeight: 650, picture: <RiseTargets /> },
    { layout: 'side', tint: colors.timerMuted, picture: <Measurement /> },
    { layout: 'side', tint: colors.primaryMuted, picture: <WobblingTub /> },
    { layout: 'side', tint: colors.premiumMuted, picture: <Fridge /> },
    { layout: 'tip' },
  ],
  thumbnail: (
    <g>
      <Group x={-134} y={115} scale={0.9}>
        <Tub risePct={0} dome={0} />
      </Group>
      <Arrow
        points={[
          [-24, 0],
          [6, 0],
        ]}
      />
      <Group x={134} y={115} scale={0.9}>
        <Tub risePct={90} dome={14} />
      </Group>
    </g>
  ),
};

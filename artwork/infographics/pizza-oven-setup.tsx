import type { ReactElement } from 'react';

import { Arrow, DimensionLine } from '../components/Arrow';
import { Specks } from '../components/Dough';
import { Group } from '../components/Group';
import { NeapolitanPizza } from '../components/Pizza';
import { Text } from '../components/Text';
import { createRange, getNoise, scatterPoints } from '../lib/geometry';
import type { InfographicArtwork } from '../lib/lessons';
import { colors } from '../theme';

/** A pizza on a slab in perspective. The slab's top surface ends at y = 0. */
function BakingSlab({ thickness, fill }: { thickness: number; fill: string }): ReactElement {
  return (
    <g>
      <path d="M-128-108H128L170 0H-170Z" fill={fill} />
      <rect x={-170} width={340} height={thickness} fill={fill} />
      <g transform="translate(0 -58) scale(0.8 0.3)" strokeWidth={8}>
        <NeapolitanPizza />
      </g>
    </g>
  );
}

function Pan(): ReactElement {
  return (
    <g>
      <path d="M-124-108H124L164-14H-164Z" fill={colors.steel} />
      <path d="M-114-96H114L146-14H-146Z" fill={colors.accent} />
      <path d="M-70-78-82-34M0-78V-34M70-78 82-34" stroke={colors.sauce} strokeWidth={24} />
      <path d="M-164-14H164L152 24H-152Z" fill={colors.steelDark} />
    </g>
  );
}

function Oven(): ReactElement {
  return (
    <g>
      <rect x={-260} y={-290} width={520} height={580} rx={36} fill={colors.timer} />
      {[-195, -130, 130, 195].map((x) => (
        <Group key={x} x={x} y={-243}>
          <circle r={21} fill={colors.surface} />
          <path d="M0 0 10-12" />
        </Group>
      ))}
      <rect x={-70} y={-264} width={140} height={42} rx={12} fill={colors.outline} />
      <path d="M-44-243H44" stroke={colors.primary} strokeWidth={12} strokeDasharray="4 17" />
      <rect x={-226} y={-196} width={452} height={452} rx={22} fill={colors.accentMuted} />
      <path
        d={`M-180-164q15-20 30 0${'t30 0'.repeat(11)}`}
        stroke={colors.sauce}
        strokeWidth={10}
      />
      {[-90, 0, 90].map((x) => (
        <Arrow
          key={x}
          points={[
            [x, -126],
            [x, -98],
          ]}
        />
      ))}
      <path d="M-226 66H226M-226 140h26M226 140h-26M-226 214H226" />
      <Group y={48}>
        <BakingSlab thickness={16} fill={colors.steel} />
      </Group>
    </g>
  );
}

const OVEN_LABELS = [
  { y: -164, label: 'Grill' },
  { y: 0, label: 'Steel or stone' },
  { y: 214, label: 'Rack for pans' },
];

function OvenDiagram(): ReactElement {
  return (
    <Group x={305} y={330}>
      <Oven />
      {OVEN_LABELS.map(({ y, label }) => (
        <Group key={label} y={y}>
          <path d="M190 0H340" strokeWidth={4} strokeDasharray="1 11" />
          <Text x={356} y={15} size={44} font="label">
            {label}
          </Text>
        </Group>
      ))}
      <Group x={305} y={-82} angleDeg={90}>
        <DimensionLine halfWidth={64} />
      </Group>
      <Text x={356} y={-67} size={44} font="number" color={colors.primaryStrong}>
        15–20 cm
      </Text>
    </Group>
  );
}

/** More arrows mean faster heat transfer into the base. */
function HeatArrows({ count }: { count: number }): ReactElement {
  return (
    <g>
      {createRange(count).map((index) => (
        <Group key={index} x={(index - (count - 1) / 2) * 62}>
          <Arrow
            points={[
              [0, 112],
              [0, 76],
            ]}
          />
        </Group>
      ))}
    </g>
  );
}

const steelPicture = (
  <g>
    <BakingSlab thickness={14} fill={colors.steel} />
    <HeatArrows count={5} />
  </g>
);

const stonePicture = (
  <g>
    <BakingSlab thickness={30} fill={colors.divider} />
    <Group y={15}>
      <Specks count={20} radiusX={160} radiusY={8} color={colors.fieldOutline} />
    </Group>
    <HeatArrows count={3} />
  </g>
);

const panPicture = (
  <g>
    <Pan />
    <HeatArrows count={2} />
  </g>
);

const UNDERSIDES = [
  { label: 'Pale', fill: colors.dough, spotColor: colors.doughShade, spotRadius: 8 },
  { label: 'Just right', fill: colors.crustLight, spotColor: colors.char, spotRadius: 8 },
  { label: 'Burnt', fill: colors.crustShade, spotColor: colors.outline, spotRadius: 22 },
];

function Undersides(): ReactElement {
  return (
    <g>
      {UNDERSIDES.map(({ label, fill, spotColor, spotRadius }, columnIndex) => (
        <Group key={label} x={185 + columnIndex * 320} y={160}>
          <circle r={120} fill={fill} />
          {scatterPoints(24, 92, 92).map(([x, y], index) => (
            <circle
              key={index}
              cx={x}
              cy={y}
              r={spotRadius * (0.4 + getNoise(index) * 0.8)}
              fill={spotColor}
              stroke="none"
            />
          ))}
          <Text y={184} size={44} font="label" anchor="middle">
            {label}
          </Text>
        </Group>
      ))}
    </g>
  );
}

export const pizzaOvenSetup: InfographicArtwork = {
  panels: [
    { layout: 'wide', tint: colors.primaryMuted, pictureHeight: 660, picture: <OvenDiagram /> },
    { layout: 'side', tint: colors.timerMuted, picture: steelPicture },
    { layout: 'side', tint: colors.premiumMuted, picture: stonePicture },
    { layout: 'side', tint: colors.primaryMuted, picture: panPicture },
    { layout: 'wide', tint: colors.premiumMuted, pictureHeight: 385, picture: <Undersides /> },
    { layout: 'tip' },
  ],
  thumbnail: (
    <Group scale={0.5}>
      <Oven />
    </Group>
  ),
};

import type { ReactElement, ReactNode } from 'react';

import { Group } from '../components/Group';
import { Jar, JarBand, JarLid, Starter } from '../components/Jar';
import { Badge, Text } from '../components/Text';
import { buildCurvePath, type Point } from '../lib/geometry';
import type { InfographicArtwork } from '../lib/lessons';
import { colors } from '../theme';

const FED_LEVEL = 84;

function getChartPoint(elapsedHours: number, risePct: number): Point {
  return [80 + elapsedHours * 53, 440 - risePct * 2.6];
}

const RISE_CURVE = [
  getChartPoint(0, 0),
  getChartPoint(1.4, 10),
  getChartPoint(3, 55),
  getChartPoint(4.3, 100),
  getChartPoint(5.7, 116),
  getChartPoint(7.6, 106),
  getChartPoint(10, 66),
  getChartPoint(13, 30),
  getChartPoint(16, 18),
];

const MARKERS: { label: string; point: Point; labelOffset: Point }[] = [
  { label: 'Fed', point: getChartPoint(0, 0), labelOffset: [-6, -40] },
  { label: 'Rising', point: getChartPoint(3, 55), labelOffset: [-92, 0] },
  { label: 'Falling', point: getChartPoint(10, 66), labelOffset: [100, -4] },
  { label: 'Hungry', point: getChartPoint(16, 18), labelOffset: [-26, -48] },
];

function RiseChart(): ReactElement {
  const [peakX, peakY] = getChartPoint(5.7, 116);
  const [startX, baselineY] = getChartPoint(0, 0);
  const [endX, doubledY] = getChartPoint(16, 100);
  return (
    <g>
      <path
        d={`${buildCurvePath(RISE_CURVE)}V${baselineY}Z`}
        fill={colors.timer}
        fillOpacity={0.45}
        stroke="none"
      />
      <path
        d={`M${startX} ${doubledY}H${endX}`}
        stroke={colors.textSecondary}
        strokeWidth={3}
        strokeDasharray="8 14"
      />
      <Text x={endX} y={doubledY - 18} size={44} anchor="end" color={colors.textSecondary}>
        Doubled
      </Text>
      <path d={`M${startX} ${baselineY}H${endX}`} strokeWidth={4} />
      <path d={buildCurvePath(RISE_CURVE)} stroke={colors.timerStrong} strokeWidth={9} />
      {[0, 4, 8, 12, 16].map((hours) => (
        <Text
          key={hours}
          x={getChartPoint(hours, 0)[0]}
          y={baselineY + 66}
          size={44}
          font="number"
          anchor="middle"
          color={colors.textSecondary}
        >{`${hours} h`}</Text>
      ))}
      {MARKERS.map(({ label, point: [x, y], labelOffset }) => (
        <Group key={label} x={x} y={y}>
          <circle r={15} fill={colors.surface} />
          <Text x={labelOffset[0]} y={labelOffset[1]} size={44} font="label" anchor="middle">
            {label}
          </Text>
        </Group>
      ))}
      <circle cx={peakX} cy={peakY} r={18} fill={colors.accent} />
      <Badge x={peakX} y={peakY - 72} size={44} fill={colors.accent}>
        Peak
      </Badge>
    </g>
  );
}

function MarkedJar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Group y={139}>
      <Jar>{children}</Jar>
      <JarBand level={FED_LEVEL} />
      <JarLid />
    </Group>
  );
}

function Streaks(): ReactElement {
  return (
    <path
      d="M-90-186H90M-64-186v36M-34-186v20M-4-186v42M30-186v24M62-186v38"
      stroke={colors.starter}
      strokeWidth={11}
    />
  );
}

const fedJar = (
  <MarkedJar>
    <Starter level={FED_LEVEL} />
  </MarkedJar>
);
const risingJar = (
  <MarkedJar>
    <Starter level={128} dome={12} activity={0.6} />
  </MarkedJar>
);
const peakJar = (
  <MarkedJar>
    <Starter level={184} dome={18} activity={1} />
  </MarkedJar>
);
const fallingJar = (
  <MarkedJar>
    <Streaks />
    <Starter level={146} dome={-16} activity={0.65} />
  </MarkedJar>
);
const hungryJar = (
  <MarkedJar>
    <Streaks />
    <Starter level={126} fill={colors.steelLight} />
    <Starter level={104} activity={0.38} />
  </MarkedJar>
);

export const starterCycle: InfographicArtwork = {
  panels: [
    { layout: 'wide', tint: colors.timerMuted, pictureHeight: 545, picture: <RiseChart /> },
    { layout: 'side', tint: colors.primaryMuted, picture: fedJar },
    { layout: 'side', tint: colors.primaryMuted, picture: risingJar },
    { layout: 'side', tint: colors.accentMuted, isHighlighted: true, picture: peakJar },
    { layout: 'side', tint: colors.premiumMuted, picture: fallingJar },
    { layout: 'side', tint: colors.premiumMuted, picture: hungryJar },
    { layout: 'tip' },
  ],
  thumbnail: (
    <g>
      <Group x={-164} y={38} scale={0.62}>
        {fedJar}
      </Group>
      <Group scale={0.9}>{peakJar}</Group>
      <Group x={164} y={38} scale={0.62}>
        {fallingJar}
      </Group>
    </g>
  ),
};

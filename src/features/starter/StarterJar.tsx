import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { clamp } from '@/lib/math';
import { lightColors } from '@/theme/theme';

const STARTER_COLOR = '#F6D99F';
const JAR_PATH =
  'M37 24h46v5c5 3 8 8 8 14v53a12 12 0 0 1-12 12H41a12 12 0 0 1-12-12V43c0-6 3-11 8-14Z';

/** Positions on the 120-unit grid, where y grows downwards. */
const BASELINE_Y = 84;
const FULL_Y = 44;
const FULL_RISE_PCT = 160;
const MAX_DOME_HEIGHT = 11;

const BUBBLES = [
  { cx: 48, cy: 97, r: 2.5 },
  { cx: 71, cy: 98, r: 3 },
  { cx: 79, cy: 74, r: 2 },
  { cx: 61, cy: 73, r: 2.5 },
  { cx: 44, cy: 69, r: 4 },
  { cx: 72, cy: 61, r: 3 },
  { cx: 54, cy: 54, r: 3.5 },
  { cx: 78, cy: 49, r: 2 },
];

/** The jar illustration, filled to `risePct` above its band. It needs a light background. */
export function StarterJar({ risePct, height }: { risePct: number; height: number }): ReactNode {
  const fillFraction = clamp(risePct / FULL_RISE_PCT, 0, 1);
  const levelY = BASELINE_Y - fillFraction * (BASELINE_Y - FULL_Y);
  const domeY = levelY - fillFraction * MAX_DOME_HEIGHT;
  const starterPath = `M29 ${levelY}C39 ${domeY} 81 ${domeY} 91 ${levelY}V96a12 12 0 0 1-12 12H41a12 12 0 0 1-12-12Z`;

  return (
    <View aria-hidden>
      <Svg width={height * 0.6} height={height} viewBox="24 0 72 120">
        <G stroke={lightColors.outline} strokeWidth={3} strokeLinejoin="round">
          <Path d={JAR_PATH} fill={lightColors.surface} />
          <Path d={starterPath} fill={STARTER_COLOR} />
          {BUBBLES.filter(({ cy, r }) => cy - r > levelY).map((bubble) => (
            <Circle key={bubble.cy} {...bubble} fill={lightColors.surface} strokeWidth={2} />
          ))}
          <Rect x={26} y={81} width={68} height={7} rx={3.5} fill={lightColors.primary} />
          <Rect x={32} y={12} width={56} height={13} rx={5} fill={lightColors.timer} />
        </G>
      </Svg>
    </View>
  );
}

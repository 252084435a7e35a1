import type { ReactNode } from 'react';
import { Circle, G, Line, Path, Svg } from 'react-native-svg';

import { DOUBLED_RISE_PCT } from '@/lib/rise';
import type { RiseSeries } from '@/lib/starter/graph';
import { useTheme } from '@/theme/ThemeProvider';
import { buildAreaPath, buildLinePath } from '@/ui/chart/curvePaths';

import {
  getPositions,
  GRAPH_HEIGHT,
  type GraphLayout,
  omitOverlaps,
  PLOT_BOTTOM,
  PLOT_LEFT,
} from './graphLayout';

const MAX_SPARSE_FEEDING_COUNT = 8;
const SPARSE_SIZES = { lineWidth: 3, markerRadius: 6, markerOutline: 2 };
const DENSE_SIZES = { lineWidth: 2, markerRadius: 3.5, markerOutline: 1.25 };

export interface GraphPartProps {
  series: RiseSeries;
  layout: GraphLayout;
}

export function GraphPlot({ series, layout }: GraphPartProps): ReactNode {
  const { colors } = useTheme();
  const { width, yScale, riseTicks } = layout;
  const { lineWidth, markerRadius, markerOutline } =
    series.feedingTimes.length > MAX_SPARSE_FEEDING_COUNT ? DENSE_SIZES : SPARSE_SIZES;
  const curves = series.lines.map((points) => getPositions(points, layout));
  const isTrend = series.kind === 'trend';
  const markers = omitOverlaps(getPositions(series.markers, layout), 2 * markerRadius);

  return (
    <Svg width={width} height={GRAPH_HEIGHT}>
      <Path
        d={curves.map((curve) => buildAreaPath(curve, PLOT_BOTTOM)).join('')}
        fill={colors.timerMuted}
      />
      {riseTicks.map((risePct) => (
        <Line
          key={risePct}
          x1={PLOT_LEFT}
          x2={width}
          y1={yScale(risePct)}
          y2={yScale(risePct)}
          stroke={risePct === DOUBLED_RISE_PCT ? colors.fieldOutline : colors.divider}
          strokeDasharray={risePct === DOUBLED_RISE_PCT ? '4 4' : undefined}
        />
      ))}
      <G fill="none" stroke={colors.timerStrong} strokeWidth={lineWidth} strokeLinecap="round">
        <Path d={curves.map(buildLinePath).join('')} />
        <Path d={buildLinePath(getPositions(series.forecastLine, layout))} strokeDasharray="2 6" />
      </G>
      {markers.map(([x, y]) => (
        <Circle
          key={x}
          testID={isTrend ? 'peak-marker' : 'feeding-marker'}
          cx={x}
          cy={y}
          r={markerRadius}
          fill={isTrend ? colors.timer : colors.primary}
          stroke={colors.outline}
          strokeWidth={markerOutline}
        />
      ))}
    </Svg>
  );
}

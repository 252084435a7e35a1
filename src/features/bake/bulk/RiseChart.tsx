import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { Circle, Line, Path, Rect, Svg, Text as SvgText } from 'react-native-svg';

import { formatDurationMin } from '@/i18n/durations';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { ReadyRange } from '@/lib/bulk/estimate';
import type { LoggedStage } from '@/lib/bulk/loggedStage';
import { listMeasurements, type Measurement } from '@/lib/bulk/readings';
import { getTargetRisePct } from '@/lib/bulk/targetRise';
import { MS_PER_MIN } from '@/lib/time';
import { useTheme } from '@/theme/ThemeProvider';
import { getFontStyle } from '@/theme/typography';
import { Card } from '@/ui/Card';
import { ChartFrame } from '@/ui/chart/ChartFrame';
import { buildAreaPath, buildLinePath, type Position } from '@/ui/chart/curvePaths';

const HEIGHT = 160;
const LABEL_HEIGHT = 22;
const LABEL_GAP = 7;
const DOT_RADIUS = 5;
const SIDE_MARGIN = DOT_RADIUS + 1;

interface RiseChartProps {
  bulk: LoggedStage;
  range?: ReadyRange;
}

interface RisePlotProps extends RiseChartProps {
  latest: Measurement;
  width: number;
}

function RisePlot({ bulk, range, latest, width }: RisePlotProps): ReactNode {
  const { formatPercent, formatTime } = useFormatter();
  const { colors } = useTheme();
  const rises = listMeasurements(bulk.log, 'risePct');
  const { startedAt, endedAt = latest.loggedAt } = bulk.log;
  const endAt = range?.latestAt ?? endedAt;
  const targetPct = getTargetRisePct(bulk);
  const maxPct = Math.max(targetPct, ...rises.map(({ value }) => value));
  const getX = scaleLinear([startedAt, endAt], [SIDE_MARGIN, width - SIDE_MARGIN]);
  const getY = scaleLinear([0, maxPct], [HEIGHT - LABEL_HEIGHT, LABEL_HEIGHT]);
  const baseY = getY(0);
  const targetY = getY(targetPct);
  const positions = [{ loggedAt: startedAt, value: 0 }, ...rises].map(
    ({ loggedAt, value }): Position => [getX(loggedAt), getY(value)],
  );

  const { fontFamily, fontSize } = getFontStyle('micro', 1);
  const labelProps = { fontFamily, fontSize, fill: colors.textSecondary };
  const lineProps = { stroke: colors.timerStrong, strokeWidth: 3, fill: 'none' };

  return (
    <Svg width={width} height={HEIGHT}>
      <Path d={buildAreaPath(positions, baseY)} fill={colors.timerMuted} />
      {range && (
        <>
          <Rect
            x={getX(range.earliestAt)}
            y={targetY}
            width={getX(range.latestAt) - getX(range.earliestAt)}
            height={baseY - targetY}
            fill={colors.accentMuted}
          />
          <Line
            x1={getX(latest.loggedAt)}
            y1={getY(latest.value)}
            x2={getX(range.readyAt)}
            y2={targetY}
            strokeDasharray={[2, 7]}
            strokeLinecap="round"
            {...lineProps}
          />
          <SvgText
            x={getX(endAt)}
            y={targetY - LABEL_GAP}
            textAnchor="end"
            {...labelProps}
            fill={colors.accentStrong}
          >
            {t('bulk.chart.likelyReady')}
          </SvgText>
        </>
      )}
      <Line x2={width} y1={baseY} y2={baseY} stroke={colors.fieldOutline} />
      <Line
        x2={width}
        y1={targetY}
        y2={targetY}
        stroke={colors.fieldOutline}
        strokeDasharray={[4, 4]}
      />
      <Path d={buildLinePath(positions)} strokeLinecap="round" {...lineProps} />
      {rises.map(({ loggedAt, value }) => (
        <Circle
          key={loggedAt}
          cx={getX(loggedAt)}
          cy={getY(value)}
          r={DOT_RADIUS}
          fill={colors.accent}
          stroke={colors.onFill}
          strokeWidth={2}
        />
      ))}
      <SvgText y={targetY - LABEL_GAP} {...labelProps}>
        {t('bulk.chart.target', { target: formatPercent(targetPct) })}
      </SvgText>
      <SvgText y={baseY + LABEL_GAP + fontSize} {...labelProps}>
        {formatTime(startedAt)}
      </SvgText>
      <SvgText x={width} y={baseY + LABEL_GAP + fontSize} textAnchor="end" {...labelProps}>
        {formatTime(endAt)}
      </SvgText>
    </Svg>
  );
}

/** Rise over time against the target. With `range`, a dashed line continues to the estimate. */
export function RiseChart({ bulk, range }: RiseChartProps): ReactNode {
  const { formatPercent } = useFormatter();
  const latest = listMeasurements(bulk.log, 'risePct').at(-1);
  if (!latest) return null;

  const summary = t('bulk.chart.summary', {
    rise: formatPercent(latest.value),
    duration: formatDurationMin((latest.loggedAt - bulk.log.startedAt) / MS_PER_MIN),
    target: formatPercent(getTargetRisePct(bulk)),
  });
  return (
    <Card>
      <ChartFrame label={summary} height={HEIGHT}>
        {(width) => <RisePlot bulk={bulk} range={range} latest={latest} width={width} />}
      </ChartFrame>
    </Card>
  );
}

import { startOfDay } from 'date-fns/startOfDay';
import { type ReactNode, useState } from 'react';

import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { buildCycles } from '@/lib/starter/cycles';
import {
  buildRiseSeries,
  getDefaultRange,
  getRangeStart,
  GRAPH_RANGES,
  type GraphRange,
  type RiseSeries,
} from '@/lib/starter/graph';
import type { StarterStatus } from '@/lib/starter/status';
import { type StarterDetail, useStarterLogsSince } from '@/state/starters';
import { Card } from '@/ui/Card';
import { ChartFrame } from '@/ui/chart/ChartFrame';
import { ChipGroup } from '@/ui/ChipGroup';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { formatRise } from '../starterText';
import { AxisLabels } from './AxisLabels';
import { GraphCursor } from './GraphCursor';
import { createGraphLayout, GRAPH_HEIGHT } from './graphLayout';
import { GraphPlot } from './GraphPlot';

const RANGE_OPTIONS = GRAPH_RANGES.map((value) => ({
  value,
  label: t(`starter.graph.ranges.${value}`),
}));

function describeReadings(formatter: Formatter, series: RiseSeries): string {
  const count = series.feedingTimes.length;
  if (count === 0) return t('starter.graph.noFeedings');
  if (series.maxRisePct === undefined) return t('starter.graph.noReadings');
  return t(`starter.graph.${series.kind}`, {
    count,
    formattedCount: formatter.formatNumber(count),
    percent: formatRise(formatter, series.maxRisePct),
  });
}

interface RiseGraphProps {
  series: RiseSeries;
  now: number;
}

function GraphLayers({ series, now, width }: RiseGraphProps & { width: number }): ReactNode {
  const layout = createGraphLayout(series, width);
  return (
    <>
      <GraphPlot series={series} layout={layout} />
      <AxisLabels layout={layout} />
      <GraphCursor series={series} layout={layout} now={now} />
    </>
  );
}

function RiseGraph({ series, now }: RiseGraphProps): ReactNode {
  const summary = describeReadings(useFormatter(), series);
  return (
    <>
      <ChartFrame label={t('starter.graph.label', { summary })} height={GRAPH_HEIGHT}>
        {(width) => <GraphLayers series={series} now={now} width={width} />}
      </ChartFrame>
      <Text variant="caption" color="textSecondary" aria-hidden>
        {series.forecastLine.length > 0 ? `${summary} ${t('starter.graph.forecast')}` : summary}
      </Text>
    </>
  );
}

interface RiseGraphCardProps {
  detail: StarterDetail;
  status: StarterStatus;
  now: number;
}

export function RiseGraphCard({ detail, status, now }: RiseGraphCardProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const [selectedRange, setSelectedRange] = useState<GraphRange>();
  const range = selectedRange ?? getDefaultRange(status.lastFedAt, now);
  // Starting at midnight keeps the query's key the same from minute to minute.
  const queryStart = startOfDay(getRangeStart(range, now)).getTime();
  const logs = useStarterLogsSince(detail.starter.id, queryStart).data ?? detail.recentLogs;
  const series = buildRiseSeries(
    { cycles: buildCycles(logs), range, forecast: status.forecast },
    now,
  );

  const rangeChips = (
    <ChipGroup
      label={t('starter.graph.range')}
      layout={isCompact ? 'scroll' : 'stretch'}
      options={RANGE_OPTIONS}
      value={range}
      onChange={setSelectedRange}
    />
  );

  return (
    <>
      {isCompact && rangeChips}
      <Card>
        {!isCompact && rangeChips}
        <RiseGraph series={series} now={now} />
      </Card>
    </>
  );
}

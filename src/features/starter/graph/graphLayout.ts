// Converts a rise series to pixels.
import { type ScaleLinear, scaleLinear, type ScaleTime, scaleTime } from 'd3-scale';

import { DOUBLED_RISE_PCT } from '@/lib/rise';
import type { RisePoint } from '@/lib/starter/cycles';
import type { RiseSeries } from '@/lib/starter/graph';
import type { Position } from '@/ui/chart/curvePaths';

export const GRAPH_HEIGHT = 190;
export const TIME_LABEL_WIDTH = 68;
/** The margins hold the tooltip (top) and the axis labels (left and bottom). */
export const PLOT_LEFT = 42;
const PLOT_TOP = 30;
export const PLOT_BOTTOM = GRAPH_HEIGHT - 28;

/** Keeps a marker at either end of the time axis inside the plot. */
const MARKER_INSET = 8;
const MIN_AXIS_RISE_PCT = 150;
const PREFERRED_TICK_COUNT = 4;

export interface GraphLayout {
  width: number;
  xScale: ScaleTime<number, number>;
  yScale: ScaleLinear<number, number>;
  timeTicks: Date[];
  /** Always includes DOUBLED_RISE_PCT. */
  riseTicks: number[];
}

function getTimeTicks(xScale: GraphLayout['xScale'], width: number): Date[] {
  const ticks = xScale.ticks(PREFERRED_TICK_COUNT);
  const [firstTick, secondTick] = ticks;
  if (!firstTick || !secondTick) return ticks;
  const stride = Math.ceil(TIME_LABEL_WIDTH / (xScale(secondTick) - xScale(firstTick)));
  return ticks.filter(
    (tick, index) => index % stride === 0 && xScale(tick) + TIME_LABEL_WIDTH / 3 <= width,
  );
}

export function createGraphLayout(series: RiseSeries, width: number): GraphLayout {
  const risePcts = [...series.points, ...series.forecastLine].map(({ risePct }) => risePct);
  const yScale = scaleLinear()
    .domain([0, Math.max(MIN_AXIS_RISE_PCT, ...risePcts)])
    .range([PLOT_BOTTOM, PLOT_TOP])
    .nice(PREFERRED_TICK_COUNT);
  const xScale = scaleTime()
    .domain([series.startTime, series.endTime])
    .range([PLOT_LEFT + MARKER_INSET, width - MARKER_INSET]);
  return {
    width,
    xScale,
    yScale,
    timeTicks: getTimeTicks(xScale, width),
    riseTicks: [DOUBLED_RISE_PCT, ...yScale.domain()],
  };
}

export function getPositions(
  points: readonly RisePoint[],
  { xScale, yScale }: GraphLayout,
): Position[] {
  return points.map(({ time, risePct }) => [xScale(time), yScale(risePct)]);
}

/** Omits each position whose x is within `minDistance` of the previous one that was kept. */
export function omitOverlaps(positions: readonly Position[], minDistance: number): Position[] {
  const keptPositions: Position[] = [];
  for (const position of positions) {
    const previousX = keptPositions.at(-1)?.[0] ?? -Infinity;
    if (position[0] - previousX >= minDistance) keptPositions.push(position);
  }
  return keptPositions;
}

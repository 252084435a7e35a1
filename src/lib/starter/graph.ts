// What the rise graph shows, in time and percent. The graph component converts it to pixels.
import { sumBy } from '../math';
import { MS_PER_DAY, MS_PER_HOUR } from '../time';
import { type Cycle, findPeak, type RisePoint } from './cycles';

export const GRAPH_RANGES = ['twoDays', 'week', 'month', 'all'] as const;
export type GraphRange = (typeof GRAPH_RANGES)[number];

const RANGE_DAYS = { twoDays: 2, week: 7, month: 30 };
const MIN_SPAN_MS = 12 * MS_PER_HOUR;
/** Keeps a long pause after the last entry from compressing the curves before it. */
const MAX_TRAILING_GAP_MS = MS_PER_DAY;
/** More curves than this merge into a solid block at a phone's width. */
const MAX_CURVE_COUNT = 32;
const MAX_TREND_POINT_COUNT = 30;

/** Points that give the forecast its shape, as fractions of the time to peak and of the peak rise. */
const LAG_POINT = { timeFraction: 0.25, riseFraction: 0.12 };
const DECLINE_POINT = { timeFraction: 1.45, riseFraction: 0.85 };

export interface RiseSeries {
  /** `curves` has one line per measured cycle; `trend` has one line through the average peaks. */
  kind: 'curves' | 'trend';
  lines: RisePoint[][];
  /** The points that touch can select. */
  points: RisePoint[];
  /** The feedings, or a trend's own points, because its feedings would merge into a solid row. */
  markers: RisePoint[];
  forecastLine: RisePoint[];
  feedingTimes: number[];
  /** The highest reading. */
  maxRisePct: number | undefined;
  startTime: number;
  endTime: number;
}

export function getRangeStart(range: GraphRange, now: number): number {
  return range === 'all' ? 0 : now - RANGE_DAYS[range] * MS_PER_DAY;
}

/** The shortest range that includes the last feeding. */
export function getDefaultRange(lastFedAt: number | undefined, now: number): GraphRange {
  const boundedRanges = GRAPH_RANGES.filter((range) => range !== 'all');
  return boundedRanges.find((range) => getRangeStart(range, now) <= (lastFedAt ?? now)) ?? 'all';
}

function getFeedingPoint({ feeding }: Cycle): RisePoint {
  return { time: feeding.loggedAt, risePct: 0 };
}

function getLastPoint(cycle: Cycle): RisePoint {
  return cycle.readings.at(-1) ?? getFeedingPoint(cycle);
}

function buildForecastLine(cycle: Cycle, peak: RisePoint): RisePoint[] {
  const lastPoint = getLastPoint(cycle);
  if (peak.time <= lastPoint.time) return [];
  const { loggedAt } = cycle.feeding;
  function getPoint({ timeFraction, riseFraction }: typeof LAG_POINT): RisePoint {
    return {
      time: loggedAt + (peak.time - loggedAt) * timeFraction,
      risePct: peak.risePct * riseFraction,
    };
  }
  const lagPoints = cycle.readings.length === 0 ? [getPoint(LAG_POINT)] : [];
  return [lastPoint, ...lagPoints, peak, getPoint(DECLINE_POINT)];
}

/** Averages the peaks of consecutive cycles in groups of equal size. */
function buildTrendLine(cycles: readonly Cycle[]): RisePoint[] {
  const peaks = cycles.flatMap((cycle) => findPeak(cycle) ?? []);
  const groupSize = Math.ceil(peaks.length / MAX_TREND_POINT_COUNT);
  const points: RisePoint[] = [];
  for (let index = 0; index < peaks.length; index += groupSize) {
    const group = peaks.slice(index, index + groupSize);
    points.push({
      time: sumBy(group, ({ time }) => time) / group.length,
      risePct: sumBy(group, ({ risePct }) => risePct) / group.length,
    });
  }
  return points;
}

function buildLines(
  cycles: readonly Cycle[],
  forecast: RisePoint | undefined,
): Pick<RiseSeries, 'kind' | 'lines' | 'points' | 'markers' | 'forecastLine'> {
  if (cycles.length > MAX_CURVE_COUNT) {
    const points = buildTrendLine(cycles);
    return { kind: 'trend', lines: [points], points, markers: points, forecastLine: [] };
  }
  const curves = cycles.map((cycle) => [getFeedingPoint(cycle), ...cycle.readings]);
  const currentCycle = cycles.at(-1);
  return {
    kind: 'curves',
    lines: curves.filter((curve) => curve.length > 1),
    points: curves.flat(),
    markers: cycles.map(getFeedingPoint),
    forecastLine: currentCycle && forecast ? buildForecastLine(currentCycle, forecast) : [],
  };
}

interface SeriesInput {
  cycles: readonly Cycle[];
  range: GraphRange;
  forecast?: RisePoint;
}

/** Starts at the feeding of the first cycle with an entry in `range`, so that no curve is cut. */
export function buildRiseSeries({ cycles, range, forecast }: SeriesInput, now: number): RiseSeries {
  const rangeStart = getRangeStart(range, now);
  const visibleCycles = cycles.filter((cycle) => getLastPoint(cycle).time >= rangeStart);
  const content = buildLines(visibleCycles, forecast);
  const feedingTimes = visibleCycles.map(({ feeding }) => feeding.loggedAt);
  const peakPcts = visibleCycles.flatMap((cycle) => findPeak(cycle)?.risePct ?? []);
  const startTime = feedingTimes[0] ?? getRangeStart(range === 'all' ? 'month' : range, now);
  const lastEntryTime = visibleCycles.map(getLastPoint).at(-1)?.time ?? now;
  const dataEndTime = Math.min(now, lastEntryTime + MAX_TRAILING_GAP_MS);
  const forecastTimes = content.forecastLine.map(({ time }) => time);
  return {
    ...content,
    feedingTimes,
    maxRisePct: peakPcts.length > 0 ? Math.max(...peakPcts) : undefined,
    startTime,
    endTime: Math.max(dataEndTime, startTime + MIN_SPAN_MS, ...forecastTimes),
  };
}

export function findNearestPoint(
  points: readonly RisePoint[],
  time: number,
): RisePoint | undefined {
  const distances = points.map((point) => Math.abs(point.time - time));
  return points[distances.indexOf(Math.min(...distances))];
}

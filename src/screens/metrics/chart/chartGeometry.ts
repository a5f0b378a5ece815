import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type {
  SeriesPoint,
  SeriesSnapshot,
} from '../../../services/metrics/history/DownsampledSeries';
import type { ChartModel, PlotSize } from './types';

/** Scrubbing snaps to a line that ends within this many points of the finger. */
const SNAP_DISTANCE = 12;

export interface ChartScales {
  timeToX: ScaleLinear<number, number>;
  valueToY: ScaleLinear<number, number>;
}

/** SVG path data. */
export interface SeriesPaths {
  line: string;
  area: string;
}

export function createScales(
  { startTime, endTime, valueTicks }: ChartModel,
  { width, height }: PlotSize,
): ChartScales {
  return {
    timeToX: scaleLinear([startTime, endTime], [0, width]),
    valueToY: scaleLinear([0, valueTicks[valueTicks.length - 1]], [height, 0]).clamp(true),
  };
}

export function buildSeriesPaths(
  { segments }: SeriesSnapshot,
  { timeToX, valueToY }: ChartScales,
): SeriesPaths {
  const formatPoint = (time: number, value: number): string =>
    `${timeToX(time).toFixed(1)},${valueToY(value).toFixed(1)}`;
  const paths = { line: '', area: '' };
  for (const points of segments) {
    const coordinates = points.map(({ time, value }) => formatPoint(time, value));
    // Repeating the first point draws a lone sample as a dot.
    const line = `M${coordinates[0]}L${coordinates.join(' ')}`;
    paths.line += line;
    paths.area += `${line} ${formatPoint(points[points.length - 1].time, 0)} ${formatPoint(points[0].time, 0)}Z`;
  }
  return paths;
}

/** Returns the visible point that is nearest to `x`, or null if `x` is in a gap. */
export function findNearestPoint(
  { segments }: SeriesSnapshot,
  { timeToX }: ChartScales,
  x: number,
): SeriesPoint | null {
  const getDistance = (point: SeriesPoint): number => Math.abs(timeToX(point.time) - x);
  const isUnderFinger = (points: SeriesPoint[]): boolean =>
    x >= timeToX(points[0].time) - SNAP_DISTANCE &&
    x <= timeToX(points[points.length - 1].time) + SNAP_DISTANCE;
  const candidates = segments
    .filter(isUnderFinger)
    .flat()
    .filter(point => timeToX(point.time) >= 0);
  return candidates.reduce<SeriesPoint | null>(
    (nearest, point) => (nearest && getDistance(nearest) <= getDistance(point) ? nearest : point),
    null,
  );
}

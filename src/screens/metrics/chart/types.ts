import type { SeriesSnapshot } from '../../../services/metrics/history/DownsampledSeries';
import type { Tone } from '../../../theme';

export interface ChartLine {
  series: SeriesSnapshot;
  tone: Tone;
  /** Names the line in a chart that has several. */
  label?: string;
  /** A dashed line has no area below it. */
  isDashed?: boolean;
}

export interface ChartModel {
  startTime: number;
  endTime: number;
  lines: ChartLine[];
  /** The grid lines, from 0 to the top of the chart. */
  valueTicks: number[];
  warningValue?: number;
  formatValue(value: number): string;
}

export interface PlotSize {
  width: number;
  height: number;
}

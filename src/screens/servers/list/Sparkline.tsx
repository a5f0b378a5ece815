import type { ReactNode } from 'react';
import { Circle, Line, Polygon, Polyline, Svg } from 'react-native-svg';
import { TONES, useTheme, type Tone } from '../../../theme';

const DOT_RADIUS = 3;
/** The scale ends this far above the peak, so that a quiet server's line is low but not flat. */
const HEADROOM_PERCENT = 20;

interface Props {
  /** Oldest first. */
  percents: number[];
  tone: Tone;
  /** Ends the line halfway, and continues with dashes. */
  isInterrupted: boolean;
  width: number;
  height: number;
}

export function Sparkline({ percents, tone, isInterrupted, width, height }: Props): ReactNode {
  const color = useTheme().colors[TONES[tone].graphic];
  if (percents.length < 2) {
    return null;
  }
  const endX = isInterrupted ? width / 2 : width - DOT_RADIUS;
  const baselineY = height - 1;
  const maxPercent = Math.min(100, Math.max(...percents) + HEADROOM_PERCENT);
  const getY = (percent: number): number =>
    height - DOT_RADIUS - (percent / maxPercent) * (height - 2 * DOT_RADIUS);
  const points = percents
    .map((percent, index) => `${(index / (percents.length - 1)) * endX},${getY(percent)}`)
    .join(' ');
  return (
    <Svg width={width} height={height}>
      <Polygon points={`${points} ${endX},${height} 0,${height}`} fill={color} fillOpacity={0.14} />
      <Polyline
        points={points}
        fill="none"
        stroke={color}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
      <Circle cx={endX} cy={getY(percents[percents.length - 1])} r={DOT_RADIUS} fill={color} />
      {isInterrupted && (
        <Line
          x1={endX + 2 * DOT_RADIUS}
          x2={width}
          y1={baselineY}
          y2={baselineY}
          stroke={color}
          strokeWidth={1.4}
          strokeDasharray="3 4"
        />
      )}
    </Svg>
  );
}

import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui';
import { createThemedStyles, spacing, TONES, useTheme } from '../../../theme';
import { clampNumber } from '../../../utils/clampNumber';
import { createScales, findNearestPoint } from './chartGeometry';
import type { ChartModel, PlotSize } from './types';

const RING_SIZE = 12;
const TOOLTIP_DISTANCE = 14;

interface Props {
  model: ChartModel;
  size: PlotSize;
  touchX: number;
}

/** A vertical line at the sample nearest to `touchX`, with its value and time. */
export function ScrubMarker({ model, size, touchX }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [tooltipWidth, setTooltipWidth] = useState(0);
  const scales = createScales(model, size);
  const plotX = clampNumber(touchX, 0, size.width);
  const marks = model.lines.flatMap(line => {
    const point = findNearestPoint(line.series, scales, plotX);
    return point ? [{ line, point }] : [];
  });
  const time = marks[0]?.point.time ?? scales.timeToX.invert(plotX);
  const x = scales.timeToX(time);
  const valueTexts = marks.map(({ line, point }) =>
    `${line.label ?? ''} ${model.formatValue(point.value)}`.trim(),
  );
  const fitsOnRight = x + TOOLTIP_DISTANCE + tooltipWidth <= size.width;
  const tooltipLeft = fitsOnRight
    ? x + TOOLTIP_DISTANCE
    : Math.max(0, x - TOOLTIP_DISTANCE - tooltipWidth);
  return (
    <View style={styles.overlay}>
      <View style={[styles.rule, { left: x }]} />
      {marks.map(({ line, point }) => (
        <View
          key={line.tone}
          style={[
            styles.ring,
            {
              left: scales.timeToX(point.time),
              top: scales.valueToY(point.value),
              borderColor: colors[TONES[line.tone].graphic],
            },
          ]}
        />
      ))}
      <View
        onLayout={event => setTooltipWidth(event.nativeEvent.layout.width)}
        style={[
          styles.tooltip,
          { transform: [{ translateX: tooltipLeft }] },
          tooltipWidth === 0 && styles.unmeasured,
        ]}
      >
        <AppText variant="footnote" color="cardBackground">
          <AppText variant="footnoteStrong" color="cardBackground">
            {valueTexts.join('\n') || 'No sample'}
          </AppText>
          {valueTexts.length > 1 ? '\n' : ' '}at {format(time, 'HH:mm:ss')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  rule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.foregroundTertiary,
  },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
    backgroundColor: colors.cardBackground,
  },
  tooltip: {
    position: 'absolute',
    top: spacing.sm,
    left: 0,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: spacing.sm,
    backgroundColor: colors.foreground,
  },
  unmeasured: { opacity: 0 },
}));

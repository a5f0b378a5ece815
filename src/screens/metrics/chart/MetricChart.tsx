import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type TextProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText, Row } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatTime } from '../../../utils/format';
import { ChartCanvas } from './ChartCanvas';
import { createScales } from './chartGeometry';
import { describeChart } from './chartModels';
import { ScrubMarker } from './ScrubMarker';
import type { ChartModel, PlotSize } from './types';
import { useScrubGesture } from './useScrubGesture';

const VALUE_AXIS_WIDTH = 52;
/** A long label, such as "250 MB/s", extends into the card's padding. */
const VALUE_LABEL_WIDTH = 60;
const LABEL_HEIGHT = 16;
/** The axes have a fixed size, so their labels grow less than other text. */
const MAX_LABEL_SCALE = 1.1;
/** Every range divides into three whole numbers of minutes. */
const TIME_TICK_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

function AxisLabel({ style, isWarning, children }: TextProps & { isWarning?: boolean }): ReactNode {
  return (
    <AppText
      variant="footnote"
      color={isWarning ? 'statusWarning' : 'foregroundTertiary'}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      numberOfLines={1}
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

function ValueLabels({ model, size }: { model: ChartModel; size: PlotSize }): ReactNode {
  const { valueTicks, warningValue, formatValue } = model;
  const { valueToY } = createScales(model, size);
  // Zero takes the unit of the next label: "0 GB", not "0 B".
  const zeroLabel = formatValue(valueTicks[1]).replace(/^[\d.]+/, '0');
  return (
    <>
      {valueTicks.map(value => (
        <AxisLabel key={value} style={[styles.valueLabel, { top: valueToY(value) }]}>
          {value === 0 ? zeroLabel : formatValue(value)}
        </AxisLabel>
      ))}
      {warningValue !== undefined && (
        <AxisLabel isWarning style={[styles.warningLabel, { top: valueToY(warningValue) }]}>
          Warning above {formatValue(warningValue)}
        </AxisLabel>
      )}
    </>
  );
}

function TimeAxis({ model: { startTime, endTime } }: { model: ChartModel }): ReactNode {
  const labelStyles = [styles.firstTime, styles.middleTime, styles.middleTime, styles.lastTime];
  return (
    <Row gap={0}>
      {TIME_TICK_FRACTIONS.map((fraction, index) => (
        <AxisLabel key={fraction} style={labelStyles[index]}>
          {formatTime(startTime + fraction * (endTime - startTime))}
        </AxisLabel>
      ))}
    </Row>
  );
}

export function MetricChart({ title, model }: { title: string; model: ChartModel }): ReactNode {
  const [size, setSize] = useState<PlotSize | null>(null);
  const [gesture, touchX] = useScrubGesture();

  function measurePlot({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View accessible role="img" aria-label={describeChart(title, model)} style={styles.chart}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} onLayout={measurePlot} style={styles.plot}>
          {size && (
            <>
              <ChartCanvas model={model} size={size} />
              <ValueLabels model={model} size={size} />
              {touchX !== null && <ScrubMarker model={model} size={size} touchX={touchX} />}
            </>
          )}
        </View>
      </GestureDetector>
      <TimeAxis model={model} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flex: 1,
    gap: 7,
    paddingTop: spacing.lg,
    paddingLeft: VALUE_AXIS_WIDTH,
    paddingRight: 5,
  },
  plot: { flex: 1 },
  label: { fontSize: 11, lineHeight: LABEL_HEIGHT },
  valueLabel: {
    position: 'absolute',
    left: -VALUE_LABEL_WIDTH - spacing.sm,
    width: VALUE_LABEL_WIDTH,
    marginTop: -LABEL_HEIGHT / 2,
    textAlign: 'right',
  },
  warningLabel: { position: 'absolute', left: spacing.sm, marginTop: spacing.xs },
  // The outer labels take half the width of the inner ones, which centres those on their ticks.
  firstTime: { flex: 1 },
  middleTime: { flex: 2, textAlign: 'center' },
  lastTime: { flex: 1, textAlign: 'right' },
});

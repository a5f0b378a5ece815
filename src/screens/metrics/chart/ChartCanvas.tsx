import { Canvas, Circle, DashPathEffect, Group, Path } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, useTheme, type Colors } from '../../../theme';
import { buildSeriesPaths, createScales, type ChartScales } from './chartGeometry';
import type { ChartLine, ChartModel, PlotSize } from './types';

const LINE_WIDTH = 1.75;
const DOT_RADIUS = 3.5;
const DOT_OUTLINE_RADIUS = 5.5;
/** The canvas extends past the plot, so that a dot on its edge is whole. */
const CANVAS_MARGIN = 6;
const AREA_OPACITY = 0.12;
const DASH_INTERVALS = [4, 3];

interface LineProps {
  line: ChartLine;
  scales: ChartScales;
  size: PlotSize;
  /** Passed in, because React contexts do not reach into a Skia canvas. */
  colors: Colors;
}

function SeriesLine({
  line: { series, tone, isDashed },
  scales,
  size,
  colors,
}: LineProps): ReactNode {
  if (!series.statistics) {
    return null;
  }
  const paths = buildSeriesPaths(series, scales);
  const color = colors[TONES[tone].graphic];
  const { latest } = series.statistics;
  const dotCenter = { x: scales.timeToX(latest.time), y: scales.valueToY(latest.value) };
  const clip = {
    x: 0,
    y: -CANVAS_MARGIN,
    width: size.width,
    height: size.height + 2 * CANVAS_MARGIN,
  };
  return (
    <>
      <Group clip={clip} color={color}>
        {!isDashed && <Path path={paths.area} opacity={AREA_OPACITY} />}
        <Path
          path={paths.line}
          style="stroke"
          strokeWidth={LINE_WIDTH}
          strokeJoin="round"
          strokeCap={isDashed ? 'butt' : 'round'}
        >
          {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
        </Path>
      </Group>
      <Circle c={dotCenter} r={DOT_OUTLINE_RADIUS} color={colors.cardBackground} />
      <Circle c={dotCenter} r={DOT_RADIUS} color={color} />
    </>
  );
}

function ChartDrawing({ model, size }: { model: ChartModel; size: PlotSize }): ReactNode {
  const { colors } = useTheme();
  const scales = createScales(model, size);
  const buildRulePath = (value: number): string =>
    `M0,${Math.round(scales.valueToY(value))}H${size.width}`;
  return (
    <View style={styles.frame}>
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Group transform={[{ translateX: CANVAS_MARGIN }, { translateY: CANVAS_MARGIN }]}>
          <Path
            path={model.valueTicks.map(buildRulePath).join('')}
            color={colors.separator}
            opacity={0.7}
            style="stroke"
            strokeWidth={1}
          />
          {model.warningValue !== undefined && (
            <Path
              path={buildRulePath(model.warningValue)}
              color={colors.warningGraphic}
              style="stroke"
              strokeWidth={1}
            >
              <DashPathEffect intervals={DASH_INTERVALS} />
            </Path>
          )}
          {model.lines.map((line, index) => (
            <SeriesLine key={index} line={line} scales={scales} size={size} colors={colors} />
          ))}
        </Group>
      </Canvas>
    </View>
  );
}

/** Draws again only for a new model or size, so not for scrubbing, and not in a hidden tab. */
export const ChartCanvas = memo(ChartDrawing);

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: -CANVAS_MARGIN, pointerEvents: 'none' },
  canvas: { flex: 1 },
});

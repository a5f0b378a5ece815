import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useIsVisible } from '../../../hooks/useIsVisible';
import type { FrameSource } from '../../../services/terminal/display/FrameBuilder';
import type { Grid } from '../../../services/terminal/display/grid';
import type { TerminalAppearance } from '../../../types/terminalTheme';
import { recordPicture } from './Brush';
import { startRendering } from './startRendering';
import { TerminalRenderer } from './TerminalRenderer';
import { useTerminalFonts } from './useTerminalFonts';

/**
 * Runs on the UI thread, where Skia reads `layer`, so it never reads a disposed picture. A draw in
 * progress is safe too: the native view holds its own reference to the picture.
 */
function replacePicture(layer: SharedValue<SkPicture>, picture: SkPicture | null): void {
  'worklet';
  if (picture) {
    const previousPicture = layer.get();
    layer.set(picture);
    previousPicture.dispose();
  }
}

function usePictureLayer(): SharedValue<SkPicture> {
  const [emptyPicture] = useState(() => recordPicture(() => {}));
  return useSharedValue(emptyPicture);
}

interface Props {
  source: FrameSource;
  grid: Grid;
  appearance: TerminalAppearance;
  isFocused: boolean;
}

/** Draws a terminal. Frames reach the canvas through shared values, without a React render. */
export function TerminalCanvas({ source, grid, appearance, isFocused }: Props): ReactNode {
  const { theme, cursorShape, isCursorBlinking } = appearance;
  const fonts = useTerminalFonts();
  const isVisible = useIsVisible();
  const contentLayer = usePictureLayer();
  const cursorLayer = usePictureLayer();

  useEffect(() => {
    if (!fonts || !isVisible) {
      return undefined;
    }
    const replacePictures = (content: SkPicture | null, cursor: SkPicture | null): void => {
      'worklet';
      replacePicture(contentLayer, content);
      replacePicture(cursorLayer, cursor);
    };
    const renderer = new TerminalRenderer(fonts, grid, theme);
    const stopRendering = startRendering({
      source,
      renderer,
      cursorStyle: { shape: cursorShape, isBlinking: isCursorBlinking },
      isFocused,
      showPictures: (content, cursor) => scheduleOnUI(replacePictures, content, cursor),
    });
    return () => {
      stopRendering();
      renderer.dispose();
    };
  }, [
    contentLayer,
    cursorLayer,
    cursorShape,
    fonts,
    grid,
    isCursorBlinking,
    isFocused,
    isVisible,
    source,
    theme,
  ]);

  // A render of the canvas would read the layers from this thread while the UI thread disposes them.
  return useMemo(
    () => (
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Picture picture={contentLayer} />
        <Picture picture={cursorLayer} />
      </Canvas>
    ),
    [contentLayer, cursorLayer],
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
});

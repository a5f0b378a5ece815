import { useEffect, useMemo } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
  type ComposedGesture,
  type PinchGestureConfig,
} from 'react-native-gesture-handler';
import type { TerminalModel } from '../../../services/terminal/createTerminalModel';
import type { Grid } from '../../../services/terminal/display/grid';
import { useFontSize } from '../useFontSize';
import { createGestureConfigs, type TouchListener } from './createGestureConfigs';

function usePinchConfig(): PinchGestureConfig {
  const { getFontSize, setFontSize } = useFontSize();
  return useMemo(() => {
    let initialFontSize = getFontSize();
    return {
      disableReanimated: true,
      onActivate: () => {
        initialFontSize = getFontSize();
      },
      onUpdate: ({ scale }) => setFontSize(initialFontSize * scale),
    };
  }, [getFontSize, setFontSize]);
}

/** `listener` must keep its identity during a gesture. */
export function useTerminalGestures(
  model: TerminalModel,
  grid: Grid,
  listener: TouchListener,
): ComposedGesture {
  const configs = useMemo(
    () => createGestureConfigs(model, grid, listener),
    [grid, listener, model],
  );
  useEffect(() => configs.stopAnimations, [configs]);
  useEffect(() => model.input.subscribeToScrollResets(configs.stopMomentum), [configs, model]);
  return useCompetingGestures(
    usePinchGesture(usePinchConfig()),
    usePanGesture(configs.longPress),
    usePanGesture(configs.drag),
    useTapGesture(configs.tap),
  );
}

import { useEffect, useMemo, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
  type PanGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';

/** A finger that moves this far sideways scrubs. One that moves this far vertically first scrolls. */
const DRAG_THRESHOLD = 8;
const LONG_PRESS_MS = 250;
/** The value stays this long after the finger lifts, because the finger may have covered it. */
const HIDE_DELAY_MS = 3000;

interface Scrub {
  x: number;
  isTouching: boolean;
}

interface GestureConfigs {
  drag: PanGestureConfig;
  longPress: PanGestureConfig;
  tap: TapGestureConfig;
}

function createGestureConfigs(setScrub: (scrub: Scrub) => void): GestureConfigs {
  const moveScrub = ({ x }: { x: number }): void => setScrub({ x, isTouching: true });
  const endScrub = ({ x }: { x: number }): void => setScrub({ x, isTouching: false });
  const pan = {
    disableReanimated: true,
    onActivate: moveScrub,
    onUpdate: moveScrub,
    onDeactivate: endScrub,
  };
  return {
    drag: {
      ...pan,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    },
    longPress: { ...pan, activateAfterLongPress: LONG_PRESS_MS },
    tap: { disableReanimated: true, maxDistance: DRAG_THRESHOLD, onActivate: endScrub },
  };
}

/** Returns the gesture, and the x position that it points at, if any. */
export function useScrubGesture(): [ComposedGesture, number | null] {
  const [scrub, setScrub] = useState<Scrub | null>(null);
  const configs = useMemo(() => createGestureConfigs(setScrub), []);

  useEffect(() => {
    if (!scrub || scrub.isTouching) {
      return undefined;
    }
    const timer = setTimeout(() => setScrub(null), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [scrub]);

  const gesture = useCompetingGestures(
    usePanGesture(configs.drag),
    usePanGesture(configs.longPress),
    useTapGesture(configs.tap),
  );
  return [gesture, scrub?.x ?? null];
}

import type { PanGestureConfig, TapGestureConfig } from 'react-native-gesture-handler';
import type { TerminalModel } from '../../../services/terminal/createTerminalModel';
import { findScreenCell, type Grid, type Point } from '../../../services/terminal/display/grid';
import { findUrl } from '../../../services/terminal/display/textRanges';
import { ScrollController } from './ScrollController';
import { SelectionController } from './SelectionController';

const LONG_PRESS_MS = 400;
const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DISTANCE = 20;
const MAX_TAP_DISTANCE = 10;

export interface TouchListener {
  /** A tap that did nothing else. */
  onTap(): void;
  onUrlTap(url: string): void;
  onSelectionStart(): void;
  /** A selection gesture has ended at `point`. There may be no selection, after a press on a blank line. */
  onSelectionEnd(point: Point): void;
}

interface GestureConfigs {
  drag: PanGestureConfig;
  longPress: PanGestureConfig;
  tap: TapGestureConfig;
  stopMomentum(): void;
  stopAnimations(): void;
}

/** The callbacks read the terminal's buffer, so `disableReanimated` keeps them on the JS thread. */
export function createGestureConfigs(
  model: TerminalModel,
  grid: Grid,
  listener: TouchListener,
): GestureConfigs {
  const scrolling = new ScrollController(model, grid);
  const selecting = new SelectionController(model, grid);
  let touchStart: Point = { x: 0, y: 0 };
  let hasTouchStoppedMomentum = false;
  let previousTap = { x: 0, y: 0, time: -Infinity };

  function isDoubleTap({ x, y }: Point): boolean {
    const { time, ...previousPoint } = previousTap;
    previousTap = { x, y, time: performance.now() };
    return (
      previousTap.time - time < DOUBLE_TAP_MS &&
      Math.hypot(x - previousPoint.x, y - previousPoint.y) < DOUBLE_TAP_DISTANCE
    );
  }

  function handleTap(point: Point): void {
    if (hasTouchStoppedMomentum) {
      return;
    }
    if (isDoubleTap(point) && selecting.selectWord(point)) {
      return;
    }
    if (model.viewport.getSelection()) {
      selecting.narrowSelection(point);
      return;
    }
    const url = findUrl(model.emulator.buffer, selecting.findPosition(point));
    if (url) {
      listener.onUrlTap(url);
    } else {
      model.input.sendClick(findScreenCell(grid, point));
      listener.onTap();
    }
  }

  function endSelectionDrag(point: Point): void {
    selecting.endDrag();
    listener.onSelectionEnd(point);
  }

  return {
    drag: {
      disableReanimated: true,
      maxPointers: 1,
      enableTrackpadTwoFingerGesture: true,
      onBegin: ({ x, y }) => {
        touchStart = { x, y };
        hasTouchStoppedMomentum = scrolling.stopMomentum();
      },
      onActivate: () => {
        if (selecting.startHandleDrag(touchStart)) {
          listener.onSelectionStart();
        }
      },
      onUpdate: event =>
        selecting.isDragging ? selecting.moveDrag(event) : scrolling.dragBy(event.changeY, event),
      onDeactivate: event =>
        selecting.isDragging
          ? endSelectionDrag(event)
          : scrolling.startMomentum(event.velocityY, event),
    },
    longPress: {
      disableReanimated: true,
      maxPointers: 1,
      activateAfterLongPress: LONG_PRESS_MS,
      onActivate: ({ x, y }) => {
        selecting.startLongPress({ x, y });
        listener.onSelectionStart();
      },
      onUpdate: event => selecting.moveDrag(event),
      onDeactivate: endSelectionDrag,
    },
    tap: { disableReanimated: true, maxDistance: MAX_TAP_DISTANCE, onActivate: handleTap },
    stopMomentum: () => scrolling.stopMomentum(),
    stopAnimations: () => {
      scrolling.stopMomentum();
      selecting.endDrag();
    },
  };
}

import type { Unsubscribe } from '../../../types/device';
import { clampNumber } from '../../../utils/clampNumber';
import { FrameBuilder, type Frame, type FrameSource } from './FrameBuilder';

const MIN_FRAME_INTERVAL_MS = 16;

/** The longest that a flood, or a program that never ends a synchronized update, delays a frame. */
const MAX_FRAME_INTERVAL_MS = 150;

/** While output waits to be parsed, frames take at most this share of the time. */
const FLOOD_FRAME_TIME_SHARE = 0.1;

/**
 * Calls `onFrame` now and after each change. Scrolling and selecting get a frame at once, and output
 * is paced. A terminal that is idle, or has no subscriber, builds no frame.
 */
export function subscribeToFrames(
  source: FrameSource,
  onFrame: (frame: Frame) => void,
): Unsubscribe {
  const { emulator, viewport, search } = source;
  const frameBuilder = new FrameBuilder(source);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastFrameAt = 0;
  let lastFrameDurationMs = 0;
  let nextFrameAt = Infinity;

  function emitFrame(): void {
    clearTimeout(timer);
    nextFrameAt = Infinity;
    lastFrameAt = performance.now();
    onFrame(frameBuilder.buildFrame());
    lastFrameDurationMs = performance.now() - lastFrameAt;
  }

  function scheduleFrame(): void {
    const currentTime = performance.now();
    const intervalMs = emulator.hasPendingOutput ? lastFrameDurationMs / FLOOD_FRAME_TIME_SHARE : 0;
    const dueAt = emulator.xterm.modes.synchronizedOutputMode
      ? currentTime + MAX_FRAME_INTERVAL_MS
      : lastFrameAt + clampNumber(intervalMs, MIN_FRAME_INTERVAL_MS, MAX_FRAME_INTERVAL_MS);
    if (dueAt < nextFrameAt) {
      nextFrameAt = dueAt;
      clearTimeout(timer);
      timer = setTimeout(emitFrame, Math.max(0, dueAt - currentTime));
    }
  }

  const subscriptions = [
    emulator.subscribeToChanges(scheduleFrame),
    viewport.subscribeToChanges(emitFrame),
    search.store.subscribe(emitFrame),
  ];
  emitFrame();
  return () => {
    clearTimeout(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

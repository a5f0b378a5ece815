import type { SkPicture } from '@shopify/react-native-skia';
import type { Frame, FrameSource } from '../../../services/terminal/display/FrameBuilder';
import { subscribeToFrames } from '../../../services/terminal/display/subscribeToFrames';
import type { CursorShape } from '../../../types/terminalTheme';
import type { TerminalRenderer } from './TerminalRenderer';
import { TextBlinker } from './TextBlinker';

export const CURSOR_BLINK_INTERVAL_MS = 600;

interface RenderingOptions {
  source: FrameSource;
  renderer: TerminalRenderer;
  /** The user's setting, which a program can override. */
  cursorStyle: { shape: CursorShape; isBlinking: boolean };
  isFocused: boolean;
  /** Takes ownership of the pictures. Null stands for a layer that has not changed. */
  showPictures(content: SkPicture | null, cursor: SkPicture | null): void;
}

/** Draws each frame and blinks the cursor and text, until the returned function is called. */
export function startRendering({
  source,
  renderer,
  cursorStyle,
  isFocused,
  showPictures,
}: RenderingOptions): () => void {
  let cursorTimer: ReturnType<typeof setInterval> | undefined;
  let latestFrame: Frame;
  const textBlinker = new TextBlinker(() => showPictures(recordContent(), null));

  function recordContent(): SkPicture {
    return renderer.recordContent(textBlinker.applyPhase(latestFrame));
  }

  function drawFrame(frame: Frame): void {
    latestFrame = frame;
    textBlinker.recordFrame(frame);
    const { shape, isBlinking } = frame.cursor?.style ?? cursorStyle;
    showPictures(recordContent(), renderer.recordCursor(frame, isFocused ? shape : 'outline'));
    clearInterval(cursorTimer);
    if (frame.cursor && isFocused && isBlinking) {
      let isCursorShown = true;
      cursorTimer = setInterval(() => {
        isCursorShown = !isCursorShown;
        showPictures(null, renderer.recordCursor(frame, isCursorShown ? shape : null));
      }, CURSOR_BLINK_INTERVAL_MS);
    }
  }

  const unsubscribe = subscribeToFrames(source, drawFrame);
  return () => {
    unsubscribe();
    textBlinker.stopBlinking();
    clearInterval(cursorTimer);
  };
}

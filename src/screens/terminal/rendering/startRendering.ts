import type { SkPicture } from '@shopify/react-native-skia';
import type { Frame, FrameSource } from '../../../services/terminal/display/FrameBuilder';
import { subscribeToFrames } from '../../../services/terminal/display/subscribeToFrames';
import type { CursorShape } from '../../../types/terminalTheme';
import type { TerminalRenderer } from './TerminalRenderer';

export const CURSOR_BLINK_INTERVAL_MS = 600;

interface RenderingOptions {
  source: FrameSource;
  renderer: TerminalRenderer;
  /** The user's setting, which a program can override. */
  cursorStyle: { shape: CursorShape; isBlinking: boolean };
  isFocused: boolean;
  /** Takes ownership of the pictures. `content` is null when only the cursor has changed. */
  showPictures(content: SkPicture | null, cursor: SkPicture): void;
}

/** Draws each frame and blinks the cursor, until the returned function is called. */
export function startRendering({
  source,
  renderer,
  cursorStyle,
  isFocused,
  showPictures,
}: RenderingOptions): () => void {
  let blinkTimer: ReturnType<typeof setInterval> | undefined;

  function drawFrame(frame: Frame): void {
    const { shape, isBlinking } = frame.cursor?.style ?? cursorStyle;
    showPictures(
      renderer.recordContent(frame),
      renderer.recordCursor(frame, isFocused ? shape : 'outline'),
    );
    clearInterval(blinkTimer);
    if (frame.cursor && isFocused && isBlinking) {
      let isCursorShown = true;
      blinkTimer = setInterval(() => {
        isCursorShown = !isCursorShown;
        showPictures(null, renderer.recordCursor(frame, isCursorShown ? shape : null));
      }, CURSOR_BLINK_INTERVAL_MS);
    }
  }

  const unsubscribe = subscribeToFrames(source, drawFrame);
  return () => {
    unsubscribe();
    clearInterval(blinkTimer);
  };
}

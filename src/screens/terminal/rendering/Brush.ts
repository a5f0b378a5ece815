import {
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
  type SkRect,
} from '@shopify/react-native-skia';

/** Records `draw`. The caller disposes the picture. */
export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Two reusable paints. A recording copies the paint, so it can change after each call. */
export class Brush {
  private readonly fillPaint = Skia.Paint();
  private readonly strokePaint = Skia.Paint();
  private fillColor = '';

  constructor() {
    this.strokePaint.setStyle(PaintStyle.Stroke);
  }

  /** `color` is `#rrggbb` or `#rrggbbaa`. */
  getFillPaint(color: string): SkPaint {
    if (color !== this.fillColor) {
      this.fillColor = color;
      this.fillPaint.setColor(Skia.Color(color));
    }
    return this.fillPaint;
  }

  getStrokePaint(color: string, strokeWidth: number): SkPaint {
    this.strokePaint.setColor(Skia.Color(color));
    this.strokePaint.setStrokeWidth(strokeWidth);
    return this.strokePaint;
  }

  fillRect(canvas: SkCanvas, rect: SkRect, color: string): void {
    canvas.drawRect(rect, this.getFillPaint(color));
  }

  /** Draws a line of one point inside the edge of `rect`. */
  outlineRect(canvas: SkCanvas, { x, y, width, height }: SkRect, color: string): void {
    canvas.drawRect(
      { x: x + 0.5, y: y + 0.5, width: width - 1, height: height - 1 },
      this.getStrokePaint(color, 1),
    );
  }

  dispose(): void {
    this.fillPaint.dispose();
    this.strokePaint.dispose();
  }
}

/** Replaces the opacity of `#rrggbb` or `#rrggbbaa`. */
export function setOpacity(color: string, opacity: number): string {
  return (
    color.slice(0, 7) +
    Math.round(opacity * 0xff)
      .toString(16)
      .padStart(2, '0')
  );
}

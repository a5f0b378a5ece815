import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { getColumnX, roundToPixel, type Grid } from '../../../services/terminal/display/grid';
import { hasBackground, resolveRunColors } from '../../../services/terminal/display/runColors';
import {
  DIM_FLAG,
  INVISIBLE_FLAG,
  OVERLINE_FLAG,
  STRIKETHROUGH_FLAG,
  UNDERLINE_FLAG,
  type StyledRow,
  type StyledRun,
} from '../../../services/terminal/display/styledRow';
import type { TerminalTheme } from '../../../types/terminalTheme';
import { recordPicture, setOpacity, type Brush } from './Brush';
import type { GlyphPainter } from './GlyphPainter';

const DIM_OPACITY = 0.6;

/** Two layers, so that a selection lies over the backgrounds and under the text. */
export interface RowPictures {
  background: SkPicture | null;
  text: SkPicture;
}

/** Records each distinct row once, and keeps its pictures while it is in view. */
export class RowCache {
  private picturesByKey = new Map<string, RowPictures>();

  constructor(
    private readonly grid: Grid,
    private readonly theme: TerminalTheme,
    private readonly brush: Brush,
    private readonly glyphs: GlyphPainter,
  ) {}

  /** Returns the pictures of `rows`, and disposes all others. */
  updateRows(rows: StyledRow[]): RowPictures[] {
    const previousPictures = this.picturesByKey;
    this.picturesByKey = new Map();
    const rowPictures = rows.map(row => {
      const pictures =
        this.picturesByKey.get(row.key) ?? previousPictures.get(row.key) ?? this.recordRow(row);
      this.picturesByKey.set(row.key, pictures);
      previousPictures.delete(row.key);
      return pictures;
    });
    previousPictures.forEach(({ background, text }) => {
      background?.dispose();
      text.dispose();
    });
    return rowPictures;
  }

  dispose(): void {
    this.updateRows([]);
  }

  private recordRow({ runs }: StyledRow): RowPictures {
    const filledRuns = runs.filter(hasBackground);
    const drawBackgrounds = (canvas: SkCanvas): void =>
      filledRuns.forEach(run =>
        this.fillBand(
          canvas,
          run,
          0,
          this.grid.cellHeight,
          resolveRunColors(run, this.theme).background,
        ),
      );
    return {
      background: filledRuns.length > 0 ? recordPicture(drawBackgrounds) : null,
      text: recordPicture(canvas => runs.forEach(run => this.drawText(canvas, run))),
    };
  }

  private drawText(canvas: SkCanvas, run: StyledRun): void {
    if (run.flags & INVISIBLE_FLAG) {
      return;
    }
    const { baseline, strokeWidth } = this.glyphs;
    const { cellHeight, pixelRatio } = this.grid;
    const { text } = resolveRunColors(run, this.theme);
    const color = run.flags & DIM_FLAG ? setOpacity(text, DIM_OPACITY) : text;
    this.glyphs.drawRun(canvas, run, color);
    if (run.flags & UNDERLINE_FLAG) {
      this.fillBand(
        canvas,
        run,
        Math.min(baseline + 2 * strokeWidth, cellHeight - strokeWidth),
        strokeWidth,
        color,
      );
    }
    if (run.flags & STRIKETHROUGH_FLAG) {
      this.fillBand(canvas, run, roundToPixel(cellHeight / 2, pixelRatio), strokeWidth, color);
    }
    if (run.flags & OVERLINE_FLAG) {
      this.fillBand(canvas, run, 0, strokeWidth, color);
    }
  }

  private fillBand(
    canvas: SkCanvas,
    run: StyledRun,
    y: number,
    height: number,
    color: string,
  ): void {
    const x = getColumnX(this.grid, run.columnIndex);
    const width = getColumnX(this.grid, run.columnIndex + run.cells.length) - x;
    this.brush.fillRect(canvas, { x, y, width, height }, color);
  }
}

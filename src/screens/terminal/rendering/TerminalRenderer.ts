import { ClipOp, type SkCanvas, type SkPicture, type SkRect } from '@shopify/react-native-skia';
import type { Frame } from '../../../services/terminal/display/FrameBuilder';
import { getCellOrigin, getColumnX, type Grid } from '../../../services/terminal/display/grid';
import { INVISIBLE_FLAG, type StyledRun } from '../../../services/terminal/display/styledRow';
import type { CellPosition, CellRange } from '../../../services/terminal/types';
import type { CursorShape, TerminalTheme } from '../../../types/terminalTheme';
import { Brush, recordPicture, setOpacity } from './Brush';
import { GlyphPainter, type TerminalFonts } from './GlyphPainter';
import { RowCache } from './RowCache';

const YELLOW_INDEX = 3;
const BLUE_INDEX = 4;
const THIN_CURSOR_SIZE = 2;
const HANDLE_RADIUS = 5.5;
const SCROLL_THUMB = { width: 3, minHeight: 36 };

/** Returns the cell at `position` as a run of its own. */
function findCellRun(frame: Frame, { lineIndex, columnIndex }: CellPosition): StyledRun | null {
  const row = frame.rows[lineIndex - Math.floor(frame.scrollPosition)];
  const run = row?.runs.find(
    candidate => columnIndex < candidate.columnIndex + candidate.cells.length,
  );
  if (!run) {
    return null;
  }
  const cellIndex = columnIndex - run.columnIndex;
  const columnSpan = run.cells[cellIndex + 1] === '' ? 2 : 1;
  return { ...run, columnIndex, cells: run.cells.slice(cellIndex, cellIndex + columnSpan) };
}

/** Turns frames into pictures, for one grid and one theme. The caller disposes the pictures. */
export class TerminalRenderer {
  private readonly brush = new Brush();
  private readonly glyphs: GlyphPainter;
  private readonly rowCache: RowCache;

  constructor(
    fonts: TerminalFonts,
    private readonly grid: Grid,
    private readonly theme: TerminalTheme,
  ) {
    this.glyphs = new GlyphPainter(fonts, grid, this.brush);
    this.rowCache = new RowCache(grid, theme, this.brush, this.glyphs);
  }

  /** Records everything but the cursor. */
  recordContent(frame: Frame): SkPicture {
    const { theme } = this;
    const rowPictures = this.rowCache.updateRows(frame.rows);
    const selectionRects = frame.selection ? this.listRangeRects(frame, frame.selection) : [];
    return recordPicture(canvas => {
      canvas.save();
      this.clipToRows(canvas);
      // Opaque on the theme's background, and translucent on a program's own.
      selectionRects.forEach(rect => this.brush.fillRect(canvas, rect, theme.selection));
      this.drawRows(
        canvas,
        frame,
        rowPictures.map(pictures => pictures.background),
      );
      selectionRects.forEach(rect =>
        this.brush.fillRect(canvas, rect, setOpacity(theme.selection, 0.5)),
      );
      this.drawSearchHighlights(canvas, frame);
      this.drawRows(
        canvas,
        frame,
        rowPictures.map(pictures => pictures.text),
      );
      canvas.restore();
      if (frame.selection) {
        this.drawHandle(canvas, frame, frame.selection.start, 1 - HANDLE_RADIUS);
        this.drawHandle(
          canvas,
          frame,
          frame.selection.end,
          this.grid.cellHeight + HANDLE_RADIUS - 1,
        );
      }
      this.drawScrollThumb(canvas, frame);
    });
  }

  /** The picture is empty if `shape` is null or the frame has no cursor. */
  recordCursor(frame: Frame, shape: CursorShape | 'outline' | null): SkPicture {
    const { brush, grid, theme } = this;
    return recordPicture(canvas => {
      if (!frame.cursor || !shape) {
        return;
      }
      const run = findCellRun(frame, frame.cursor);
      const { x, y } = getCellOrigin(grid, frame.scrollPosition, frame.cursor);
      const width = getColumnX(grid, frame.cursor.columnIndex + (run?.cells.length ?? 1)) - x;
      const rect = { x, y: 0, width, height: grid.cellHeight };
      this.clipToRows(canvas);
      canvas.translate(0, y);
      if (shape === 'outline') {
        brush.outlineRect(canvas, rect, theme.cursor);
      } else if (shape === 'bar') {
        brush.fillRect(canvas, { ...rect, width: THIN_CURSOR_SIZE }, theme.cursor);
      } else if (shape === 'underline') {
        brush.fillRect(
          canvas,
          { ...rect, y: rect.height - THIN_CURSOR_SIZE, height: THIN_CURSOR_SIZE },
          theme.cursor,
        );
      } else {
        brush.fillRect(canvas, rect, theme.cursor);
        if (run && !(run.flags & INVISIBLE_FLAG)) {
          this.glyphs.drawRun(canvas, run, theme.background);
        }
      }
    });
  }

  dispose(): void {
    this.rowCache.dispose();
    this.glyphs.dispose();
    this.brush.dispose();
  }

  private clipToRows(canvas: SkCanvas): void {
    const { top, width, rowCount, cellHeight } = this.grid;
    canvas.clipRect(
      { x: 0, y: top, width, height: rowCount * cellHeight },
      ClipOp.Intersect,
      false,
    );
  }

  private drawRows(
    canvas: SkCanvas,
    { scrollPosition }: Frame,
    pictures: (SkPicture | null)[],
  ): void {
    pictures.forEach((picture, rowIndex) => {
      if (picture) {
        const position = { lineIndex: Math.floor(scrollPosition) + rowIndex, columnIndex: 0 };
        canvas.save();
        canvas.translate(0, getCellOrigin(this.grid, scrollPosition, position).y);
        canvas.drawPicture(picture);
        canvas.restore();
      }
    });
  }

  private listRangeRects({ scrollPosition, rows }: Frame, { start, end }: CellRange): SkRect[] {
    const { grid } = this;
    const topLineIndex = Math.floor(scrollPosition);
    const lastLineIndex = Math.min(end.lineIndex, topLineIndex + rows.length - 1);
    const rects: SkRect[] = [];
    for (
      let lineIndex = Math.max(start.lineIndex, topLineIndex);
      lineIndex <= lastLineIndex;
      lineIndex++
    ) {
      const columnIndex = lineIndex === start.lineIndex ? start.columnIndex : 0;
      const endX = getColumnX(
        grid,
        lineIndex === end.lineIndex ? end.columnIndex : grid.columnCount,
      );
      const { x, y } = getCellOrigin(grid, scrollPosition, { lineIndex, columnIndex });
      rects.push({ x, y, width: endX - x, height: grid.cellHeight });
    }
    return rects;
  }

  private drawSearchHighlights(canvas: SkCanvas, frame: Frame): void {
    const color = this.theme.ansiColors[YELLOW_INDEX];
    for (const { range, isCurrent } of frame.searchHighlights) {
      for (const rect of this.listRangeRects(frame, range)) {
        this.brush.fillRect(canvas, rect, setOpacity(color, isCurrent ? 0.45 : 0.25));
        if (isCurrent) {
          this.brush.outlineRect(canvas, rect, color);
        }
      }
    }
  }

  private drawHandle(
    canvas: SkCanvas,
    frame: Frame,
    position: CellPosition,
    knobOffset: number,
  ): void {
    const rowOffset = position.lineIndex - frame.scrollPosition;
    if (rowOffset <= -1 || rowOffset >= this.grid.rowCount) {
      return;
    }
    const color = this.theme.ansiColors[BLUE_INDEX];
    const { x, y } = getCellOrigin(this.grid, frame.scrollPosition, position);
    this.brush.fillRect(canvas, { x: x - 1, y, width: 2, height: this.grid.cellHeight }, color);
    canvas.drawCircle(x, y + knobOffset, HANDLE_RADIUS, this.brush.getFillPaint(color));
  }

  private drawScrollThumb(canvas: SkCanvas, { scrollPosition, maxScrollPosition }: Frame): void {
    if (scrollPosition >= maxScrollPosition) {
      return;
    }
    const { grid } = this;
    const { width, minHeight } = SCROLL_THUMB;
    const trackHeight = grid.rowCount * grid.cellHeight;
    const height = Math.max(
      minHeight,
      (trackHeight * grid.rowCount) / (maxScrollPosition + grid.rowCount),
    );
    const y = grid.top + ((trackHeight - height) * scrollPosition) / maxScrollPosition;
    canvas.drawRRect(
      { rect: { x: grid.width - 2 * width, y, width, height }, rx: width / 2, ry: width / 2 },
      this.brush.getFillPaint(setOpacity(this.theme.foreground, 0.4)),
    );
  }
}

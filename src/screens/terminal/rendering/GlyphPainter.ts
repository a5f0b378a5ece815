import {
  FontHinting,
  Skia,
  type SkCanvas,
  type SkFont,
  type SkParagraphBuilder,
  type SkPicture,
  type SkTypeface,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { getColumnX, roundToPixel, type Grid } from '../../../services/terminal/display/grid';
import {
  BOLD_FLAG,
  ITALIC_FLAG,
  type StyledRun,
} from '../../../services/terminal/display/styledRow';
import { recordPicture, setOpacity, type Brush } from './Brush';
import { getCellShape, type CellShape } from './cellShapes';

export interface TerminalFonts {
  /** Regular, bold, italic and bold italic, which is the order of `BOLD_FLAG | ITALIC_FLAG`. */
  typefaces: SkTypeface[];
  /** Holds `fontFamilies`. Skia tries them in order, and then the system's fonts. */
  fontProvider: SkTypefaceFontProvider;
  fontFamilies: string[];
}

/** Half of JetBrains Mono's ascent minus its descent, as a multiple of the font size. */
const BASELINE_BELOW_CENTER = 0.36;

/** More than a screen of distinct CJK characters. */
const MAX_CACHED_CELL_COUNT = 4000;

/** A cell can hold any number of combining marks. */
const MAX_CELL_LENGTH = 16;

const ASCII_PATTERN = /^[ -~]*$/;

/**
 * Draws the characters of a row whose top is at 0. Text in the terminal's font is drawn in strings.
 * Every other cell is a cached picture: a shape, or a paragraph, since only that has font fallback.
 */
export class GlyphPainter {
  readonly baseline: number;
  /** The width of a light line, in points. */
  readonly strokeWidth: number;

  private readonly fonts: SkFont[];
  private readonly paragraphBuilder: SkParagraphBuilder;
  private readonly fontCoverage = new Map<string, boolean>();
  private readonly cellPictures = new Map<string, SkPicture>();

  constructor(
    private readonly terminalFonts: TerminalFonts,
    private readonly grid: Grid,
    private readonly brush: Brush,
  ) {
    const { cellHeight, fontSize, pixelRatio } = grid;
    this.baseline = roundToPixel(cellHeight / 2 + fontSize * BASELINE_BELOW_CENTER, pixelRatio);
    this.strokeWidth = Math.max(1 / pixelRatio, roundToPixel(fontSize / 13, pixelRatio));
    this.paragraphBuilder = Skia.ParagraphBuilder.Make({}, terminalFonts.fontProvider);
    this.fonts = terminalFonts.typefaces.map(typeface => {
      const font = Skia.Font(typeface, fontSize);
      // Without these, advances are rounded and a string drifts off its columns.
      font.setHinting(FontHinting.None);
      font.setLinearMetrics(true);
      font.setSubpixel(true);
      return font;
    });
  }

  drawRun(canvas: SkCanvas, { cells, columnIndex, flags }: StyledRun, color: string): void {
    const font = this.fonts[flags & (BOLD_FLAG | ITALIC_FLAG)];
    const drawString = (text: string, cellIndex: number): void => {
      if (text.trim()) {
        const x = this.grid.horizontalPadding + (columnIndex + cellIndex) * this.grid.cellWidth;
        canvas.drawText(text, x, this.baseline, this.brush.getFillPaint(color), font);
      }
    };
    const runText = cells.join('');
    if (ASCII_PATTERN.test(runText)) {
      drawString(runText, 0);
      return;
    }
    let stringStart = 0;
    cells.forEach((cell, cellIndex) => {
      const columnSpan = cells[cellIndex + 1] === '' ? 2 : 1;
      if (cell !== '' && (columnSpan === 2 || !this.isDrawnByFont(cell))) {
        drawString(cells.slice(stringStart, cellIndex).join(''), stringStart);
        this.drawCell(canvas, cell, columnIndex + cellIndex, columnSpan, color);
        stringStart = cellIndex + columnSpan;
      }
    });
    drawString(cells.slice(stringStart).join(''), stringStart);
  }

  dispose(): void {
    this.clearCellPictures();
    // The native builder has no `dispose`, although its type declares one.
    this.paragraphBuilder.dispose?.();
    this.fonts.forEach(font => font.dispose());
  }

  private isDrawnByFont(cell: string): boolean {
    if (cell.length > 1) {
      return false;
    }
    const isCovered =
      this.fontCoverage.get(cell) ??
      (!this.getShape(cell, this.grid.cellWidth) && this.fonts[0].getGlyphIDs(cell)[0] !== 0);
    this.fontCoverage.set(cell, isCovered);
    return isCovered;
  }

  private getShape(cell: string, width: number): CellShape | null {
    const { cellHeight, pixelRatio } = this.grid;
    return getCellShape(cell, {
      width: Math.round(width * pixelRatio),
      height: Math.round(cellHeight * pixelRatio),
      strokeWidth: Math.round(this.strokeWidth * pixelRatio),
    });
  }

  private drawCell(
    canvas: SkCanvas,
    cell: string,
    columnIndex: number,
    columnSpan: number,
    color: string,
  ): void {
    const x = getColumnX(this.grid, columnIndex);
    const width = getColumnX(this.grid, columnIndex + columnSpan) - x;
    const key = `${cell} ${color} ${Math.round(width * this.grid.pixelRatio)}`;
    let picture = this.cellPictures.get(key);
    if (!picture) {
      if (this.cellPictures.size >= MAX_CACHED_CELL_COUNT) {
        this.clearCellPictures();
      }
      const shape = this.getShape(cell, width);
      picture = recordPicture(cellCanvas =>
        shape
          ? this.drawShape(cellCanvas, shape, color)
          : this.drawParagraph(cellCanvas, cell, width, color),
      );
      this.cellPictures.set(key, picture);
    }
    canvas.save();
    canvas.translate(x, 0);
    canvas.drawPicture(picture);
    canvas.restore();
  }

  private drawShape(canvas: SkCanvas, shape: CellShape, color: string): void {
    const { pixelRatio } = this.grid;
    canvas.scale(1 / pixelRatio, 1 / pixelRatio);
    if ('rects' in shape) {
      const shapeColor = shape.opacity < 1 ? setOpacity(color, shape.opacity) : color;
      shape.rects.forEach(rect => this.brush.fillRect(canvas, rect, shapeColor));
      return;
    }
    const path = Skia.Path.MakeFromSVGString(shape.svgPath);
    if (path) {
      canvas.drawPath(
        path,
        shape.isFilled
          ? this.brush.getFillPaint(color)
          : this.brush.getStrokePaint(color, this.strokeWidth * pixelRatio),
      );
      path.dispose();
    }
  }

  /** Centres `cell` on the baseline, and shrinks it if it is wider than `width`. */
  private drawParagraph(canvas: SkCanvas, cell: string, width: number, color: string): void {
    const { fontFamilies } = this.terminalFonts;
    this.paragraphBuilder.reset();
    this.paragraphBuilder.pushStyle({
      color: Skia.Color(color),
      fontFamilies,
      fontSize: this.grid.fontSize,
    });
    this.paragraphBuilder.addText(cell.slice(0, MAX_CELL_LENGTH));
    const paragraph = this.paragraphBuilder.build();
    paragraph.layout(this.grid.width);
    const [line] = paragraph.getLineMetrics();
    if (line?.width > 0) {
      const scale = Math.min(1, width / line.width);
      canvas.translate(width / 2, this.baseline);
      canvas.scale(scale, scale);
      paragraph.paint(canvas, -line.width / 2, -line.baseline);
    }
    paragraph.dispose();
  }

  private clearCellPictures(): void {
    this.cellPictures.forEach(picture => picture.dispose());
    this.cellPictures.clear();
  }
}

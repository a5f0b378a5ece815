import type { TerminalSize } from '../../../types/ssh';
import type { TerminalAppearance } from '../../../types/terminalTheme';
import { clampNumber } from '../../../utils/clampNumber';
import type { ScreenCell } from '../input/mouseEncoding';
import type { CellPosition } from '../types';

/** The advance of every JetBrains Mono glyph, as a multiple of the font size. */
const GLYPH_ADVANCE = 0.6;

/** Leaves room for the selection handles of the first and the last row. */
const VERTICAL_PADDING = 10;

export interface Point {
  x: number;
  y: number;
}

export interface ViewMetrics {
  width: number;
  height: number;
  horizontalPadding: number;
  pixelRatio: number;
}

/** Where the cells are within the terminal's view. Lengths are in points. */
export interface Grid extends TerminalSize, ViewMetrics {
  top: number;
  fontSize: number;
  cellWidth: number;
  /** A whole number of device pixels, so that rows meet without a seam. */
  cellHeight: number;
}

export function roundToPixel(length: number, pixelRatio: number): number {
  return Math.round(length * pixelRatio) / pixelRatio;
}

export function calculateGrid(
  view: ViewMetrics,
  { fontSize, lineHeight }: Pick<TerminalAppearance, 'fontSize' | 'lineHeight'>,
): Grid {
  const cellWidth = fontSize * GLYPH_ADVANCE;
  const cellHeight = roundToPixel(fontSize * lineHeight, view.pixelRatio);
  return {
    ...view,
    top: VERTICAL_PADDING,
    fontSize,
    cellWidth,
    cellHeight,
    columnCount: Math.max(2, Math.floor((view.width - 2 * view.horizontalPadding) / cellWidth)),
    rowCount: Math.max(1, Math.floor((view.height - 2 * VERTICAL_PADDING) / cellHeight)),
  };
}

/** Returns the left edge of a column, on a device pixel. */
export function getColumnX(grid: Grid, columnIndex: number): number {
  return roundToPixel(grid.horizontalPadding + columnIndex * grid.cellWidth, grid.pixelRatio);
}

/** Returns the top left corner of a cell, on a device pixel. */
export function getCellOrigin(
  grid: Grid,
  scrollPosition: number,
  { lineIndex, columnIndex }: CellPosition,
): Point {
  const scrollOffset = roundToPixel(scrollPosition * grid.cellHeight, grid.pixelRatio);
  return {
    x: getColumnX(grid, columnIndex),
    y: grid.top + lineIndex * grid.cellHeight - scrollOffset,
  };
}

/** Returns the cell in view that is nearest to `point`. */
export function findCellPosition(
  grid: Grid,
  scrollPosition: number,
  { x, y }: Point,
): CellPosition {
  const rowOffset = clampNumber((y - grid.top) / grid.cellHeight, 0, grid.rowCount - 0.5);
  const columnOffset = (x - grid.horizontalPadding) / grid.cellWidth;
  return {
    lineIndex: Math.floor(scrollPosition + rowOffset),
    columnIndex: clampNumber(Math.floor(columnOffset), 0, grid.columnCount - 1),
  };
}

export function findScreenCell(grid: Grid, point: Point): ScreenCell {
  const { lineIndex, columnIndex } = findCellPosition(grid, 0, point);
  return { rowIndex: lineIndex, columnIndex };
}

import type { IBufferCell, IBufferLine } from '@xterm/headless';
import { DEFAULT_COLOR, RGB_COLOR_FLAG } from '../emulator/palette';

export const BOLD_FLAG = 1;
export const ITALIC_FLAG = 2;
export const DIM_FLAG = 4;
export const UNDERLINE_FLAG = 8;
export const INVERSE_FLAG = 16;
export const INVISIBLE_FLAG = 32;
export const STRIKETHROUGH_FLAG = 64;
export const OVERLINE_FLAG = 128;
export const BLINK_FLAG = 256;

const SPACE_CODE = 0x20;

/** Adjacent cells with one style. The colours are encoded as in `palette.ts`. */
export interface StyledRun {
  columnIndex: number;
  /** The text of each column. The second column of a wide character is empty. */
  cells: string[];
  foreground: number;
  background: number;
  flags: number;
}

export interface StyledRow {
  /** Equal for rows that look the same, wherever they are. Empty for a blank row. */
  key: string;
  runs: StyledRun[];
}

function readFlags(cell: IBufferCell): number {
  return (
    (cell.isBold() && BOLD_FLAG) |
    (cell.isItalic() && ITALIC_FLAG) |
    (cell.isDim() && DIM_FLAG) |
    (cell.isUnderline() && UNDERLINE_FLAG) |
    (cell.isInverse() && INVERSE_FLAG) |
    (cell.isInvisible() && INVISIBLE_FLAG) |
    (cell.isStrikethrough() && STRIKETHROUGH_FLAG) |
    (cell.isOverline() && OVERLINE_FLAG) |
    (cell.isBlink() && BLINK_FLAG)
  );
}

function countUsedColumns(
  line: IBufferLine,
  columnCount: number,
  scratchCell: IBufferCell,
): number {
  for (let columnIndex = columnCount - 1; columnIndex >= 0; columnIndex--) {
    const cell = line.getCell(columnIndex, scratchCell);
    if (cell && (cell.getCode() > SPACE_CODE || !cell.isAttributeDefault())) {
      return columnIndex + 1;
    }
  }
  return 0;
}

/** `scratchCell` saves an allocation for each column. */
export function readStyledRow(
  line: IBufferLine,
  columnCount: number,
  scratchCell: IBufferCell,
): StyledRow {
  const usedColumnCount = countUsedColumns(line, columnCount, scratchCell);
  // Metro compiles each use of an import to a `require` call, which is too slow for this loop.
  const defaultColor = DEFAULT_COLOR;
  const rgbFlag = RGB_COLOR_FLAG;
  const runs: StyledRun[] = [];
  let run: StyledRun | undefined;
  for (let columnIndex = 0; columnIndex < usedColumnCount; columnIndex++) {
    const cell = line.getCell(columnIndex, scratchCell) ?? scratchCell;
    let foreground = defaultColor;
    let background = defaultColor;
    let flags = 0;
    if (!cell.isAttributeDefault()) {
      foreground = cell.getFgColor() | (cell.isFgRGB() ? rgbFlag : 0);
      background = cell.getBgColor() | (cell.isBgRGB() ? rgbFlag : 0);
      flags = readFlags(cell);
    }
    if (
      !run ||
      run.foreground !== foreground ||
      run.background !== background ||
      run.flags !== flags
    ) {
      run = { columnIndex, cells: [], foreground, background, flags };
      runs.push(run);
    }
    run.cells.push(cell.getChars() || (cell.getWidth() === 0 ? '' : ' '));
  }
  return createStyledRow(runs);
}

export function createStyledRow(runs: StyledRun[]): StyledRow {
  return { key: runs.map(formatRunKey).join('\n'), runs };
}

function formatRunKey({ foreground, background, flags, cells }: StyledRun): string {
  return `${foreground},${background},${flags},${cells.join('')}`;
}

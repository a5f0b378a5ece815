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
    (cell.isOverline() && OVERLINE_FLAG)
  );
}

function countUsedColumns(line: IBufferLine, columnCount: number, cell: IBufferCell): number {
  let usedCount = Math.min(columnCount, line.length);
  while (
    line.getCell(usedCount - 1, cell) &&
    cell.getCode() <= SPACE_CODE &&
    cell.isAttributeDefault()
  ) {
    usedCount -= 1;
  }
  return usedCount;
}

/** `cell` is scratch space, which saves an allocation for each column. */
export function readStyledRow(
  line: IBufferLine,
  columnCount: number,
  cell: IBufferCell,
): StyledRow {
  const usedColumnCount = countUsedColumns(line, columnCount, cell);
  // Metro compiles each use of an import to a `require` call, which is too slow for this loop.
  const defaultColor = DEFAULT_COLOR;
  const rgbFlag = RGB_COLOR_FLAG;
  const runs: StyledRun[] = [];
  let run: StyledRun | undefined;
  for (let columnIndex = 0; columnIndex < usedColumnCount; columnIndex++) {
    line.getCell(columnIndex, cell);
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
  return { key: runs.map(formatRunKey).join('\n'), runs };
}

function formatRunKey({ foreground, background, flags, cells }: StyledRun): string {
  return `${foreground},${background},${flags},${cells.join('')}`;
}

import type { IBuffer } from '@xterm/headless';
import type { CellPosition, CellRange } from '../types';

/** One line as the program printed it, which wrapping may have spread over several buffer lines. */
export interface LogicalLine {
  text: string;
  firstLineIndex: number;
  lastLineIndex: number;
}

/** Minified JSON can fill the scrollback with one line, which is then read in parts of this size. */
const MAX_WRAPPED_LINE_COUNT = 64;

function continuesLogicalLine(buffer: IBuffer, lineIndex: number): boolean {
  if (lineIndex <= 0 || lineIndex >= buffer.length || !buffer.getLine(lineIndex)?.isWrapped) {
    return false;
  }
  const partStartIndex = lineIndex - MAX_WRAPPED_LINE_COUNT;
  return (
    lineIndex % MAX_WRAPPED_LINE_COUNT !== 0 ||
    findWrapStart(buffer, lineIndex, partStartIndex) > partStartIndex
  );
}

/** Returns the nearest line at or above `lineIndex` that is not wrapped, but at least `minIndex`. */
export function findWrapStart(buffer: IBuffer, lineIndex: number, minIndex: number): number {
  let startIndex = lineIndex;
  while (startIndex > minIndex && buffer.getLine(startIndex)?.isWrapped) {
    startIndex -= 1;
  }
  return startIndex;
}

/** Returns the logical line that contains the buffer line `lineIndex`. */
export function readLogicalLine(buffer: IBuffer, lineIndex: number): LogicalLine {
  let firstLineIndex = lineIndex;
  while (continuesLogicalLine(buffer, firstLineIndex)) {
    firstLineIndex -= 1;
  }
  let text = '';
  let nextLineIndex = firstLineIndex;
  do {
    text += buffer.getLine(nextLineIndex)?.translateToString(true) ?? '';
    nextLineIndex += 1;
  } while (continuesLogicalLine(buffer, nextLineIndex));
  return { text, firstLineIndex, lastLineIndex: nextLineIndex - 1 };
}

/** Returns the whole logical lines that touch the buffer lines from `startIndex` up to `endIndex`. */
export function readLogicalLines(
  buffer: IBuffer,
  startIndex: number,
  endIndex: number,
): LogicalLine[] {
  const lines: LogicalLine[] = [];
  let lineIndex = Math.max(0, startIndex);
  while (lineIndex < Math.min(endIndex, buffer.length)) {
    const line = readLogicalLine(buffer, lineIndex);
    lines.push(line);
    lineIndex = line.lastLineIndex + 1;
  }
  return lines;
}

/** Returns the text of `range`, with wrapped lines joined and trailing spaces removed. */
export function readRangeText(buffer: IBuffer, { start, end }: CellRange): string {
  const lines: string[] = [];
  for (let lineIndex = start.lineIndex; lineIndex <= end.lineIndex; lineIndex++) {
    const line = buffer.getLine(lineIndex);
    const startColumn = lineIndex === start.lineIndex ? start.columnIndex : 0;
    const endColumn = lineIndex === end.lineIndex ? end.columnIndex : undefined;
    const text = line?.translateToString(true, startColumn, endColumn) ?? '';
    lines.push(line?.isWrapped ? (lines.pop() ?? '') + text : text);
  }
  return lines.map(line => line.trimEnd()).join('\n');
}

/** Returns the last `lineCount` buffer lines. No logical line is cut, so neither is a secret in it. */
export function readRecentOutput(buffer: IBuffer, lineCount: number): string {
  const start = {
    lineIndex: findWrapStart(buffer, Math.max(0, buffer.length - lineCount), 0),
    columnIndex: 0,
  };
  const end = { lineIndex: buffer.length - 1, columnIndex: Infinity };
  return readRangeText(buffer, { start, end }).trim();
}

/** Returns the cells of each UTF-16 code unit of `line.text`. */
export function mapTextToCells(buffer: IBuffer, line: LogicalLine): CellRange[] {
  const ranges: CellRange[] = [];
  const scratchCell = buffer.getNullCell();
  for (let lineIndex = line.firstLineIndex; lineIndex <= line.lastLineIndex; lineIndex++) {
    const bufferLine = buffer.getLine(lineIndex);
    const endOffset = ranges.length + (bufferLine?.translateToString(true).length ?? 0);
    let columnIndex = 0;
    while (ranges.length < endOffset) {
      const cell = bufferLine?.getCell(columnIndex, scratchCell);
      const start = { lineIndex, columnIndex };
      columnIndex += cell?.getWidth() || 1;
      const range = { start, end: { lineIndex, columnIndex } };
      for (let unitCount = cell?.getChars().length || 1; unitCount > 0; unitCount--) {
        ranges.push(range);
      }
    }
  }
  return ranges;
}

/** Returns a negative number if `first` comes before `second` in reading order. */
export function comparePositions(first: CellPosition, second: CellPosition): number {
  return first.lineIndex - second.lineIndex || first.columnIndex - second.columnIndex;
}

export function containsPosition({ start, end }: CellRange, position: CellPosition): boolean {
  return comparePositions(start, position) <= 0 && comparePositions(position, end) < 0;
}

/** Returns the smallest range that contains both. */
export function joinRanges(first: CellRange, second: CellRange): CellRange {
  return {
    start: comparePositions(first.start, second.start) <= 0 ? first.start : second.start,
    end: comparePositions(first.end, second.end) >= 0 ? first.end : second.end,
  };
}

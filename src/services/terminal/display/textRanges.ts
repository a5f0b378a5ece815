import type { IBuffer } from '@xterm/headless';
import {
  containsPosition,
  mapTextToCells,
  readLogicalLine,
  readLogicalLines,
  type LogicalLine,
} from '../emulator/bufferText';
import type { CellPosition, CellRange } from '../types';

/** A path, an address or a hash is one word. */
const WORD_PATTERN = /[^\s"'`()[\]{}<>|,;=│]+/g;

/** ASCII only, so that no lookalike or bidirectional character can disguise the address. */
const URL_PATTERN = /https?:\/\/[\w\-.~:/?#[\]@!$&()*+,;=%]+/gi;

/** `user@host:~$ `, `[user@host ~]# `, `bash-5.2$ `, `❯ ` or `PS C:\> `, at the start of a line. */
const PROMPT_LINE_PATTERN =
  /^(\(\S+\) )?(\[?[\w.-]{1,64}@[\w.-]{1,64}[^$#%>]{0,200}[$#%>]|[\w.-]{1,64}[$#]|[$❯➜]|PS [^>]{1,200}>)( |$)/;

/** How far an output block extends from the touched line, in each direction. */
const MAX_BLOCK_LINE_COUNT = 200;

interface TextMatch {
  text: string;
  range: CellRange;
}

function findMatchAt(buffer: IBuffer, position: CellPosition, pattern: RegExp): TextMatch | null {
  const line = readLogicalLine(buffer, position.lineIndex);
  const cells = mapTextToCells(buffer, line);
  for (const { 0: text, index } of line.text.matchAll(pattern)) {
    const range = { start: cells[index].start, end: cells[index + text.length - 1].end };
    if (containsPosition(range, position)) {
      return { text, range };
    }
  }
  return null;
}

/** Returns the cell at `position`, or both cells of a wide character. */
export function findCharacterRange(
  buffer: IBuffer,
  { lineIndex, columnIndex }: CellPosition,
): CellRange {
  const width = buffer.getLine(lineIndex)?.getCell(columnIndex)?.getWidth() ?? 1;
  return {
    start: { lineIndex, columnIndex: width === 0 ? columnIndex - 1 : columnIndex },
    end: { lineIndex, columnIndex: columnIndex + Math.max(1, width) },
  };
}

export function findWordRange(buffer: IBuffer, position: CellPosition): CellRange | null {
  return findMatchAt(buffer, position, WORD_PATTERN)?.range ?? null;
}

/** Returns the web address at `position`, without the punctuation of the sentence around it. */
export function findUrl(buffer: IBuffer, position: CellPosition): string | null {
  const url = findMatchAt(buffer, position, URL_PATTERN)?.text.replace(/[.,;:!?]{1,3}$/, '');
  if (!url) {
    return null;
  }
  const endsWithOuterBracket =
    (url.endsWith(')') && !url.includes('(')) || (url.endsWith(']') && !url.includes('['));
  return endsWithOuterBracket ? url.slice(0, -1) : url;
}

function getLinesRange(buffer: IBuffer, firstLineIndex: number, lastLineIndex: number): CellRange {
  return {
    start: { lineIndex: firstLineIndex, columnIndex: 0 },
    end: { lineIndex: lastLineIndex, columnIndex: buffer.getLine(lastLineIndex)?.length ?? 0 },
  };
}

function hasText(line: LogicalLine): boolean {
  return line.text.trim() !== '';
}

/**
 * Returns the output of the command that printed the line `lineIndex`: the lines between two
 * prompts. On a prompt, or with no prompt nearby, it returns that line alone.
 */
export function findOutputRange(buffer: IBuffer, lineIndex: number): CellRange | null {
  const touchedLine = readLogicalLine(buffer, lineIndex);
  if (!hasText(touchedLine)) {
    return null;
  }
  const lines = readLogicalLines(
    buffer,
    lineIndex - MAX_BLOCK_LINE_COUNT,
    lineIndex + MAX_BLOCK_LINE_COUNT,
  ).filter(hasText);
  const promptIndexes = lines
    .filter(line => PROMPT_LINE_PATTERN.test(line.text))
    .map(line => line.firstLineIndex);
  if (promptIndexes.length === 0 || promptIndexes.includes(touchedLine.firstLineIndex)) {
    return getLinesRange(buffer, touchedLine.firstLineIndex, touchedLine.lastLineIndex);
  }
  const previousPromptIndex = Math.max(...promptIndexes.filter(index => index < lineIndex));
  const nextPromptIndex = Math.min(...promptIndexes.filter(index => index > lineIndex));
  const block = lines.filter(
    line => line.firstLineIndex > previousPromptIndex && line.firstLineIndex < nextPromptIndex,
  );
  return getLinesRange(buffer, block[0].firstLineIndex, block[block.length - 1].lastLineIndex);
}

/** Returns the scrollback and the screen, down to the last line with text. */
export function findContentRange(buffer: IBuffer): CellRange {
  let lastLineIndex = buffer.length - 1;
  while (lastLineIndex > 0 && !buffer.getLine(lastLineIndex)?.translateToString(true)) {
    lastLineIndex -= 1;
  }
  return getLinesRange(buffer, 0, lastLineIndex);
}

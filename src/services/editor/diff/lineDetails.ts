/** The details of a diff row. They are computed only for the rows on screen. */
import type { DiffLine } from './unifiedDiff';

/** A minified file can be one line of 2 MB. These bound what a row shows of a line. */
const MAX_UNCHANGED_LENGTH = 120;
const MAX_CHANGED_LENGTH = 1000;

const MAX_HEADING_SEARCH_LINES = 500;
const MAX_HEADING_DEPTH = 3;
const WORD_CHARACTER_PATTERN = /[\w\u0080-\uffff]/;

export interface LineSegments {
  before: string;
  /** The words that differ from the line's counterpart. */
  changed: string;
  after: string;
  /** Names a difference that the text cannot show. */
  note: string | null;
}

function stripLineEnd(line: string): string {
  return line.endsWith('\n') ? line.slice(0, line.endsWith('\r\n') ? -2 : -1) : line;
}

function describeLineEnd(line: string): string {
  if (!line.endsWith('\n')) {
    return 'no newline at end';
  }
  return line.endsWith('\r\n') ? 'CRLF' : 'LF';
}

function truncateEnd(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}

function isInsideWord(text: string, offset: number): boolean {
  return (
    WORD_CHARACTER_PATTERN.test(text.charAt(offset - 1)) &&
    WORD_CHARACTER_PATTERN.test(text.charAt(offset))
  );
}

/** Returns the range of `text` between the whole words that it shares with `other` at both ends. */
function findChangedRange(text: string, other: string): { start: number; end: number } {
  const maxLength = Math.min(text.length, other.length);
  let start = 0;
  while (start < maxLength && text[start] === other[start]) {
    start += 1;
  }
  while (isInsideWord(text, start) || isInsideWord(other, start)) {
    start -= 1;
  }
  let suffixLength = 0;
  while (
    start + suffixLength < maxLength &&
    text[text.length - suffixLength - 1] === other[other.length - suffixLength - 1]
  ) {
    suffixLength += 1;
  }
  while (
    isInsideWord(text, text.length - suffixLength) ||
    isInsideWord(other, other.length - suffixLength)
  ) {
    suffixLength -= 1;
  }
  return { start, end: text.length - suffixLength };
}

export function segmentLine({ kind, line, counterpart }: DiffLine): LineSegments {
  const text = stripLineEnd(line);
  if (counterpart === undefined) {
    const before = truncateEnd(
      text,
      kind === 'context' ? MAX_UNCHANGED_LENGTH : MAX_CHANGED_LENGTH,
    );
    return { before, changed: '', after: '', note: null };
  }
  const { start, end } = findChangedRange(text, stripLineEnd(counterpart));
  const omittedLength = Math.max(0, start - MAX_UNCHANGED_LENGTH);
  return {
    before: (omittedLength > 0 ? '…' : '') + text.slice(omittedLength, start),
    changed: truncateEnd(text.slice(start, end), MAX_CHANGED_LENGTH),
    after: truncateEnd(text.slice(end), MAX_UNCHANGED_LENGTH),
    note: describeLineEnd(line) === describeLineEnd(counterpart) ? null : describeLineEnd(line),
  };
}

/** Names the blocks around a line by their indentation, or its INI section: "http › server". */
export function describeEnclosingBlocks(lines: string[], lineIndex: number): string {
  const names: string[] = [];
  let indentLength = Math.max(0, lines[lineIndex]?.search(/\S/) ?? 0);
  for (
    let index = lineIndex - 1;
    index >= Math.max(0, lineIndex - MAX_HEADING_SEARCH_LINES);
    index--
  ) {
    const line = lines[index].slice(0, MAX_UNCHANGED_LENGTH).trimEnd();
    if (/^\[.+\]$/.test(line)) {
      names.unshift(line);
      break;
    }
    if (/^\s*["'<\w-]/.test(line) && line.search(/\S/) < indentLength) {
      indentLength = line.search(/\S/);
      names.unshift(line.replace(/[\s:{[(]+$/, '').trim());
    }
  }
  return names.slice(-MAX_HEADING_DEPTH).join(' › ') || `Line ${lineIndex + 1}`;
}

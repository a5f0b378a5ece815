import { findLineChanges, splitLines } from './lineDiff';
import type { LineChange } from './lineDiff';

const CONTEXT_LINE_COUNT = 2;
/** No one reads more rows than this, and the totals still count every change. */
const MAX_ROW_COUNT = 5000;

export interface DiffLine {
  kind: 'context' | 'removed' | 'added';
  /** With its line end. */
  line: string;
  oldNumber?: number;
  newNumber?: number;
  /** The line that this one replaces or is replaced by. */
  counterpart?: string;
}

/** `lineIndex` is that of the hunk's first change, in the new text. */
export type DiffRow = DiffLine | { kind: 'hunkStart'; lineIndex: number } | { kind: 'hunkEnd' };

export interface UnifiedDiff {
  rows: DiffRow[];
  isTruncated: boolean;
  newLines: string[];
  changeCount: number;
  addedLineCount: number;
  removedLineCount: number;
}

function* generateContext(
  oldLines: string[],
  start: number,
  end: number,
  newOffset: number,
): Generator<DiffRow> {
  for (let index = Math.max(0, start); index < Math.min(end, oldLines.length); index++) {
    yield {
      kind: 'context',
      line: oldLines[index],
      oldNumber: index + 1,
      newNumber: index + newOffset + 1,
    };
  }
}

function* generateChange(
  oldLines: string[],
  newLines: string[],
  change: LineChange,
): Generator<DiffRow> {
  const removedLines = oldLines.slice(change.oldStart, change.oldEnd);
  const addedLines = newLines.slice(change.newStart, change.newEnd);
  for (const [index, line] of removedLines.entries()) {
    yield {
      kind: 'removed',
      line,
      oldNumber: change.oldStart + index + 1,
      counterpart: addedLines[index],
    };
  }
  for (const [index, line] of addedLines.entries()) {
    yield {
      kind: 'added',
      line,
      newNumber: change.newStart + index + 1,
      counterpart: removedLines[index],
    };
  }
}

function* generateRows(
  oldLines: string[],
  newLines: string[],
  changes: LineChange[],
): Generator<DiffRow> {
  let isInHunk = false;
  for (const [index, change] of changes.entries()) {
    const { oldStart, oldEnd, newStart, newEnd } = change;
    if (!isInHunk) {
      yield { kind: 'hunkStart', lineIndex: newStart };
      yield* generateContext(
        oldLines,
        oldStart - CONTEXT_LINE_COUNT,
        oldStart,
        newStart - oldStart,
      );
    }
    yield* generateChange(oldLines, newLines, change);
    const nextStart = changes[index + 1]?.oldStart ?? Infinity;
    isInHunk = nextStart - oldEnd <= 2 * CONTEXT_LINE_COUNT;
    yield* generateContext(
      oldLines,
      oldEnd,
      isInHunk ? nextStart : oldEnd + CONTEXT_LINE_COUNT,
      newEnd - oldEnd,
    );
    if (!isInHunk) {
      yield { kind: 'hunkEnd' };
    }
  }
}

function findSharedIndentation(diffLines: DiffLine[]): string {
  const lines = diffLines.map(({ line }) => line).filter(line => !/^\r?\n$/.test(line));
  let indentation = /^[ \t]*/.exec(lines[0] ?? '')?.[0] ?? '';
  for (const line of lines) {
    while (!line.startsWith(indentation)) {
      indentation = indentation.slice(0, -1);
    }
  }
  return indentation;
}

function removePrefix(text: string, prefix: string): string {
  return text.startsWith(prefix) ? text.slice(prefix.length) : text;
}

/** Removes the indentation that all lines of a hunk share, so that nested code fits a phone. */
function outdentHunks(rows: DiffRow[]): void {
  let hunkLines: DiffLine[] = [];
  for (const row of rows) {
    if (row.kind === 'hunkStart') {
      hunkLines = [];
    } else if (row.kind === 'hunkEnd') {
      const indentation = findSharedIndentation(hunkLines);
      for (const hunkLine of hunkLines) {
        hunkLine.line = removePrefix(hunkLine.line, indentation);
        hunkLine.counterpart &&= removePrefix(hunkLine.counterpart, indentation);
      }
    } else {
      hunkLines.push(row);
    }
  }
}

export function buildUnifiedDiff(oldText: string, newText: string): UnifiedDiff {
  const oldLines = splitLines(oldText);
  const newLines = splitLines(newText);
  const changes = findLineChanges(oldLines, newLines);
  const rows: DiffRow[] = [];
  for (const row of generateRows(oldLines, newLines, changes)) {
    if (rows.push(row) > MAX_ROW_COUNT) {
      break;
    }
  }
  const isTruncated = rows.length > MAX_ROW_COUNT;
  if (isTruncated && rows[MAX_ROW_COUNT].kind !== 'hunkEnd') {
    rows.push({ kind: 'hunkEnd' });
  }
  outdentHunks(rows);
  return {
    rows,
    isTruncated,
    newLines,
    changeCount: changes.length,
    addedLineCount: changes.reduce((total, change) => total + change.newEnd - change.newStart, 0),
    removedLineCount: changes.reduce((total, change) => total + change.oldEnd - change.oldStart, 0),
  };
}

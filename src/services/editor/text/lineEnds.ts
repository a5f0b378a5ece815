/**
 * The editor works on text with LF line ends and no byte order mark ("editor text"). These functions
 * convert a file's exact text to that form and back.
 */
import { findLineChanges } from '../diff/lineDiff';

const BYTE_ORDER_MARK = '\ufeff';

export type LineEnd = '\n' | '\r\n' | '\r';

export interface TextFormat {
  hasByteOrderMark: boolean;
  /** The most frequent line end, which new lines get. */
  lineEnd: LineEnd;
  hasMixedLineEnds: boolean;
}

/** A CR ends a line only in a file that has no LF. Elsewhere a lone CR is part of its line. */
export function detectTextFormat(fileText: string): TextFormat {
  const hasByteOrderMark = fileText.startsWith(BYTE_ORDER_MARK);
  if (!fileText.includes('\r')) {
    return { hasByteOrderMark, lineEnd: '\n', hasMixedLineEnds: false };
  }
  if (!fileText.includes('\n')) {
    return { hasByteOrderMark, lineEnd: '\r', hasMixedLineEnds: false };
  }
  const crlfCount = fileText.split('\r\n').length - 1;
  const lfCount = fileText.split('\n').length - 1 - crlfCount;
  return {
    hasByteOrderMark,
    lineEnd: crlfCount > lfCount ? '\r\n' : '\n',
    hasMixedLineEnds: crlfCount > 0 && lfCount > 0,
  };
}

export function convertToEditorText(fileText: string): string {
  const text = fileText.startsWith(BYTE_ORDER_MARK) ? fileText.slice(1) : fileText;
  return text.split(text.includes('\n') ? '\r\n' : '\r').join('\n');
}

/** A line keeps its line end if it is unchanged, moved within a change, or edited in place. */
function restoreMixedLineEnds(
  editorText: string,
  originalText: string,
  defaultLineEnd: LineEnd,
): string {
  const oldLines = convertToEditorText(originalText).split('\n');
  const newLines = editorText.split('\n');
  const oldLineEnds: LineEnd[] = originalText
    .split('\n')
    .map(line => (line.endsWith('\r') ? '\r\n' : '\n'));
  oldLineEnds[oldLines.length - 1] = defaultLineEnd;

  const segments: LineEnd[][] = [];
  let oldIndex = 0;
  for (const { oldStart, oldEnd, newStart, newEnd } of findLineChanges(oldLines, newLines)) {
    const replacedLineEnds = oldLineEnds.slice(oldStart, oldEnd);
    const lineEndsByLine = new Map(
      replacedLineEnds.map((lineEnd, index) => [oldLines[oldStart + index], lineEnd]),
    );
    segments.push(
      oldLineEnds.slice(oldIndex, oldStart),
      newLines
        .slice(newStart, newEnd)
        .map(
          (line, index) => lineEndsByLine.get(line) ?? replacedLineEnds[index] ?? defaultLineEnd,
        ),
    );
    oldIndex = oldEnd;
  }
  const newLineEnds = [...segments, oldLineEnds.slice(oldIndex)].flat();
  return newLines
    .map((line, index) => (index < newLines.length - 1 ? line + newLineEnds[index] : line))
    .join('');
}

/** Gives `editorText` the byte order mark and the line ends of the file that it was edited from. */
export function convertToFileText(editorText: string, originalText: string): string {
  const { hasByteOrderMark, lineEnd, hasMixedLineEnds } = detectTextFormat(originalText);
  const text = hasMixedLineEnds
    ? restoreMixedLineEnds(editorText, originalText, lineEnd)
    : editorText.split('\n').join(lineEnd);
  return hasByteOrderMark ? BYTE_ORDER_MARK + text : text;
}

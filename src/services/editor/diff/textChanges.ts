import { ChangeSet, Text } from '@codemirror/state';
import { findLineChanges, splitLines } from './lineDiff';

export function createDocument(text: string): Text {
  return Text.of(text.split('\n'));
}

/** Returns the replacements of whole lines that turn `oldText` into `newText`. */
export function computeChangeSet(oldText: string, newText: string): ChangeSet {
  if (oldText === newText) {
    return ChangeSet.empty(oldText.length);
  }
  const oldLines = splitLines(oldText);
  const newLines = splitLines(newText);
  const lineOffsets = [0];
  oldLines.forEach((line, index) => lineOffsets.push(lineOffsets[index] + line.length));
  const replacements = findLineChanges(oldLines, newLines).map(change => ({
    from: lineOffsets[change.oldStart],
    to: lineOffsets[change.oldEnd],
    insert: newLines.slice(change.newStart, change.newEnd).join(''),
  }));
  return ChangeSet.of(replacements, oldText.length, '\n');
}

/** Returns `baseText` with the edits of both sides, or null if they changed the same or adjacent lines. */
export function mergeTexts(baseText: string, localText: string, serverText: string): string | null {
  const localChanges = computeChangeSet(baseText, localText);
  const serverChanges = computeChangeSet(baseText, serverText);
  const ranges: { from: number; to: number }[] = [];
  localChanges.iterChangedRanges((from, to) => ranges.push({ from, to }));
  serverChanges.iterChangedRanges((from, to) => ranges.push({ from, to }));
  ranges.sort((left, right) => left.from - right.from);
  if (ranges.some((range, index) => index > 0 && range.from <= ranges[index - 1].to)) {
    return null;
  }
  return localChanges.map(serverChanges).apply(createDocument(serverText)).toString();
}

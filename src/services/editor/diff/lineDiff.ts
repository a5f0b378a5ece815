/**
 * A patience diff: lines that occur once in each text divide the work, and Myers' algorithm compares
 * only the gaps between them. Myers' alone is quadratic in the number of changes.
 */
import { diffArrays } from 'diff';

/** After this time in Myers' algorithm, the remaining gaps get a coarser, still correct, result. */
const MYERS_TIMEOUT_MS = 400;

/** Old lines that new lines replace, as half-open index ranges. Either range may be empty. */
export interface LineChange {
  oldStart: number;
  oldEnd: number;
  newStart: number;
  newEnd: number;
}

interface Anchor {
  oldIndex: number;
  newIndex: number;
  previous?: Anchor;
}

/** Each line keeps its LF, so joining the lines restores `text`. */
export function splitLines(text: string): string[] {
  const lines = [];
  let start = 0;
  while (start < text.length) {
    const end = text.indexOf('\n', start) + 1 || text.length;
    lines.push(text.slice(start, end));
    start = end;
  }
  return lines;
}

function trimEqualLines(oldLines: string[], newLines: string[], range: LineChange): LineChange {
  let { oldStart, oldEnd, newStart, newEnd } = range;
  while (oldStart < oldEnd && newStart < newEnd && oldLines[oldStart] === newLines[newStart]) {
    oldStart += 1;
    newStart += 1;
  }
  while (oldStart < oldEnd && newStart < newEnd && oldLines[oldEnd - 1] === newLines[newEnd - 1]) {
    oldEnd -= 1;
    newEnd -= 1;
  }
  return { oldStart, oldEnd, newStart, newEnd };
}

/** Maps each line of the range to its index, or to -1 if it occurs more than once. */
function indexUniqueLines(lines: string[], start: number, end: number): Map<string, number> {
  const indexesByLine = new Map<string, number>();
  for (let index = start; index < end; index++) {
    indexesByLine.set(lines[index], indexesByLine.has(lines[index]) ? -1 : index);
  }
  return indexesByLine;
}

function countAnchorsBefore(sortedAnchors: Anchor[], newIndex: number): number {
  let low = 0;
  let high = sortedAnchors.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedAnchors[middle].newIndex < newIndex) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the longest sequence of unique lines that has the same order in both texts. */
function findAnchors(oldLines: string[], newLines: string[], range: LineChange): Anchor[] {
  const newIndexes = indexUniqueLines(newLines, range.newStart, range.newEnd);
  const sequenceEnds: Anchor[] = [];
  indexUniqueLines(oldLines, range.oldStart, range.oldEnd).forEach((oldIndex, line) => {
    const newIndex = newIndexes.get(line) ?? -1;
    if (oldIndex !== -1 && newIndex !== -1) {
      const length = countAnchorsBefore(sequenceEnds, newIndex);
      sequenceEnds[length] = { oldIndex, newIndex, previous: sequenceEnds[length - 1] };
    }
  });
  const anchors = [];
  let anchor: Anchor | undefined = sequenceEnds[sequenceEnds.length - 1];
  for (; anchor; anchor = anchor.previous) {
    anchors.push(anchor);
  }
  return anchors.reverse();
}

class LineComparison {
  readonly changes: LineChange[] = [];
  private readonly deadline = Date.now() + MYERS_TIMEOUT_MS;

  constructor(
    private readonly oldLines: string[],
    private readonly newLines: string[],
  ) {}

  compareGap(untrimmedGap: LineChange): void {
    const gap = trimEqualLines(this.oldLines, this.newLines, untrimmedGap);
    const oldCount = gap.oldEnd - gap.oldStart;
    const newCount = gap.newEnd - gap.newStart;
    if (oldCount + newCount === 0 || (oldCount * newCount > 1 && this.compareWithMyers(gap))) {
      return;
    }
    if (oldCount === newCount) {
      this.compareByPosition(gap);
    } else {
      this.addChange(gap);
    }
  }

  /** Returns false, and adds nothing, if the deadline passes. */
  private compareWithMyers(gap: LineChange): boolean {
    const timeout = this.deadline - Date.now();
    const parts =
      timeout > 0 &&
      diffArrays(
        this.oldLines.slice(gap.oldStart, gap.oldEnd),
        this.newLines.slice(gap.newStart, gap.newEnd),
        { timeout },
      );
    if (!parts) {
      return false;
    }
    let { oldStart, newStart } = gap;
    for (const { added, removed, count } of parts) {
      const oldEnd = added ? oldStart : oldStart + count;
      const newEnd = removed ? newStart : newStart + count;
      if (added || removed) {
        this.addChange({ oldStart, oldEnd, newStart, newEnd });
      }
      oldStart = oldEnd;
      newStart = newEnd;
    }
    return true;
  }

  private compareByPosition(gap: LineChange): void {
    for (let oldStart = gap.oldStart; oldStart < gap.oldEnd; oldStart++) {
      const newStart = gap.newStart + oldStart - gap.oldStart;
      if (this.oldLines[oldStart] !== this.newLines[newStart]) {
        this.addChange({ oldStart, oldEnd: oldStart + 1, newStart, newEnd: newStart + 1 });
      }
    }
  }

  private addChange(change: LineChange): void {
    const lastChange = this.changes[this.changes.length - 1];
    if (lastChange?.oldEnd === change.oldStart) {
      lastChange.oldEnd = change.oldEnd;
      lastChange.newEnd = change.newEnd;
    } else {
      this.changes.push(change);
    }
  }
}

/** Returns the changes in order, with at least one equal line between two of them. */
export function findLineChanges(oldLines: string[], newLines: string[]): LineChange[] {
  const range = trimEqualLines(oldLines, newLines, {
    oldStart: 0,
    oldEnd: oldLines.length,
    newStart: 0,
    newEnd: newLines.length,
  });
  const anchors = findAnchors(oldLines, newLines, range);
  const comparison = new LineComparison(oldLines, newLines);
  let { oldStart, newStart } = range;
  for (const { oldIndex, newIndex } of anchors) {
    if (oldIndex > oldStart || newIndex > newStart) {
      comparison.compareGap({ oldStart, oldEnd: oldIndex, newStart, newEnd: newIndex });
    }
    oldStart = oldIndex + 1;
    newStart = newIndex + 1;
  }
  comparison.compareGap({ ...range, oldStart, newStart });
  return comparison.changes;
}

import { isRuntimeWarning } from '../runtimeWarnings';
import { compareTimestamps, parseLogLine, type LogLine } from './logLine';

export const MAX_LOG_LINE_COUNT = 5000;
/** A longer line would fill several screens, and take more than a frame to lay out. */
export const MAX_LOG_LINE_LENGTH = 4000;
/** Bounds the memory of a log whose lines are all long, to 4 MB. */
export const MAX_LOG_LENGTH = 2_000_000;

/** Hermes parses this many coloured lines in about 35 ms. Of a larger batch, the newest are kept. */
export const MAX_BATCH_LINE_COUNT = 1000;
/** stdout and stderr interleave, so the newest timestamp is among this many last lines. */
const CURSOR_SEARCH_LINE_COUNT = 100;

export const GAP_NOTICE = '… some lines may be missing here …';

/** The newest timestamp, and how many lines have it: Podman gives one to each read. */
interface LogCursor {
  timestamp: string;
  lineCount: number;
}

function truncateLine(rawLine: string): string {
  return rawLine.length > MAX_LOG_LINE_LENGTH
    ? `${rawLine.slice(0, MAX_LOG_LINE_LENGTH)}…`
    : rawLine;
}

function keepNewestLines(lines: LogLine[]): LogLine[] {
  const minIndex = Math.max(0, lines.length - MAX_LOG_LINE_COUNT);
  let startIndex = lines.length;
  let freeLength = MAX_LOG_LENGTH;
  while (startIndex > minIndex && lines[startIndex - 1].text.length <= freeLength) {
    startIndex -= 1;
    freeLength -= lines[startIndex].text.length;
  }
  return lines.slice(startIndex);
}

function findCursor(lines: LogLine[]): LogCursor | null {
  const timestamp = lines
    .slice(-CURSOR_SEARCH_LINE_COUNT)
    .flatMap(line => line.timestamp ?? [])
    .sort(compareTimestamps)
    .at(-1);
  return timestamp === undefined
    ? null
    : { timestamp, lineCount: lines.filter(line => line.timestamp === timestamp).length };
}

/**
 * Collects the output of successive `logs --tail --timestamps` commands in bounded memory. Parsing
 * waits for `readLines`, so a flood of output costs little more than splitting it.
 */
export class LogBuffer {
  private lines: LogLine[] = [];
  private rawLines: string[] = [];
  private partialLine = '';
  private hasDroppedLines = false;
  private nextId = 0;
  /** Set while a new stream repeats lines that the buffer already has. */
  private replay: (LogCursor & { hasOverlap: boolean }) | null = null;

  /** Call before the first text of each command. */
  startStream(): void {
    const cursor = findCursor(this.readLines());
    this.replay = cursor && { ...cursor, hasOverlap: false };
    this.partialLine = '';
  }

  appendText(text: string): void {
    const rawLines = (this.partialLine + text).split('\n');
    this.partialLine = truncateLine(rawLines.pop() ?? '');
    rawLines.forEach(rawLine => this.rawLines.push(truncateLine(rawLine)));
    if (this.rawLines.length > MAX_BATCH_LINE_COUNT) {
      this.rawLines = this.rawLines.slice(-MAX_BATCH_LINE_COUNT);
      this.hasDroppedLines = true;
    }
  }

  /** Call when a command has exited by itself, so that a last line without a newline is complete. */
  endStream(): void {
    if (this.partialLine !== '') {
      this.appendText('\n');
    }
  }

  /** Returns the same array until there are new lines. */
  readLines(): LogLine[] {
    const newLines: LogLine[] = [];
    let previousLevel = this.lines.at(-1)?.level ?? null;
    for (const rawLine of this.rawLines.splice(0)) {
      const { timestamp, text, level } = parseLogLine(rawLine, previousLevel);
      // A container's own warning starts with a timestamp, so it does not match.
      if (isRuntimeWarning(rawLine) || this.skipReplayedLine(timestamp)) {
        continue;
      }
      if (this.hasDroppedLines || this.replay?.hasOverlap === false) {
        newLines.push({ id: this.nextId++, timestamp: null, text: GAP_NOTICE, level: null });
      }
      this.hasDroppedLines = false;
      this.replay = null;
      newLines.push({ id: this.nextId++, timestamp, text, level });
      previousLevel = level;
    }
    if (newLines.length > 0) {
      this.lines = keepNewestLines(this.lines.concat(newLines));
    }
    return this.lines;
  }

  /** Returns whether the line was read before. The runtime's messages repeat without a timestamp. */
  private skipReplayedLine(timestamp: string | null): boolean {
    const { replay } = this;
    if (!replay || timestamp === null) {
      return replay !== null;
    }
    const order = compareTimestamps(timestamp, replay.timestamp);
    if (order > 0 || (order === 0 && replay.lineCount === 0)) {
      return false;
    }
    replay.hasOverlap = true;
    replay.lineCount -= order === 0 ? 1 : 0;
    return true;
  }
}

import stripAnsi from 'strip-ansi';
import { removeHiddenCharacters } from '../../ai/hiddenCharacters';

export type LogLevel = 'error' | 'warning' | 'info' | 'debug';

export interface LogLine {
  /** Increases by one with each line. */
  id: number;
  /** RFC 3339, as the runtime prints it. Null for a message that is not from the container. */
  timestamp: string | null;
  text: string;
  level: LogLevel | null;
}

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?(?:Z|[+-]\d\d:\d\d)/;
const NON_PRINTABLE_ASCII_PATTERN = /[^ -~]/;
/** Matches `ERROR`, `[error]`, `level=error` and `"level":"error"`, but not the word in a sentence. */
const LEVEL_PATTERN =
  /\b(FATAL|PANIC|CRITICAL|ERROR|WARNING|WARN|NOTICE|INFO|DEBUG|TRACE)\b|(?:\[|level"?[=:] ?"?)(fatal|panic|emerg|crit|error|warn|notice|info|debug|trace)/;
/** Log formats put the level near the start, after at most a time and a source. */
const LEVEL_SEARCH_LENGTH = 80;

const LEVELS_BY_WORD: Record<string, LogLevel> = {
  fatal: 'error',
  panic: 'error',
  emerg: 'error',
  crit: 'error',
  critical: 'error',
  error: 'error',
  warn: 'warning',
  warning: 'warning',
  notice: 'info',
  info: 'info',
  debug: 'debug',
  trace: 'debug',
};

/** Removes escape sequences and control characters. Of a progress bar, it keeps the last state. */
function cleanText(rawText: string): string {
  if (!NON_PRINTABLE_ASCII_PATTERN.test(rawText)) {
    return rawText;
  }
  const text = stripAnsi(rawText).trimEnd();
  return removeHiddenCharacters(text.slice(text.lastIndexOf('\r') + 1));
}

/** An indented line, as in a stack trace, keeps `previousLevel`. */
export function parseLogLine(rawLine: string, previousLevel: LogLevel | null): Omit<LogLine, 'id'> {
  const timestamp = TIMESTAMP_PATTERN.exec(rawLine)?.[0] ?? null;
  const text = cleanText(timestamp ? rawLine.slice(timestamp.length + 1) : rawLine);
  const levelMatch = LEVEL_PATTERN.exec(text.slice(0, LEVEL_SEARCH_LENGTH));
  if (levelMatch) {
    const levelWord = levelMatch[1] ?? levelMatch[2];
    return { timestamp, text, level: LEVELS_BY_WORD[levelWord.toLowerCase()] };
  }
  const isIndented = text.startsWith(' ') || text.startsWith('\t');
  return { timestamp, text, level: isIndented ? previousLevel : null };
}

/** Returns the time of `timestamp` in milliseconds, rounded down to a second. */
export function parseLogTime(timestamp: string): number {
  return Date.parse(timestamp.replace(/\.\d+/, ''));
}

/** Compares to the nanosecond. Podman prints local time, whose offset can change within a log. */
export function compareTimestamps(left: string, right: string): number {
  const parseFraction = (timestamp: string): number => Number(/\.\d+/.exec(timestamp)?.[0] ?? 0);
  return parseLogTime(left) - parseLogTime(right) || parseFraction(left) - parseFraction(right);
}

export function searchLogLines(lines: LogLine[], query: string): LogLine[] {
  const lowercaseQuery = query.toLowerCase();
  return query === ''
    ? lines
    : lines.filter(line => line.text.toLowerCase().includes(lowercaseQuery));
}

/** Returns the newest whole lines that fit in `maxLength` characters, each with its time. */
export function formatLogText(lines: LogLine[], maxLength: number = Infinity): string {
  const text = lines
    .map(line => `${line.timestamp?.replace(/(\.\d{3})\d+/, '$1').concat(' ') ?? ''}${line.text}`)
    .join('\n');
  return text.length <= maxLength
    ? text
    : text.slice(text.indexOf('\n', text.length - maxLength - 1) + 1);
}

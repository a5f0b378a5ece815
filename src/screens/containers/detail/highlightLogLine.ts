import type { CodeToken } from '../../../components/code/types';
import type { LogLevel } from '../../../services/containers/logs/logLine';
import type { ColorName } from '../../../theme';

export const LEVEL_COLORS: Record<LogLevel, ColorName> = {
  error: 'statusError',
  warning: 'statusWarning',
  info: 'statusInfo',
  debug: 'foregroundTertiary',
};

/** A number between spaces, alone or as a duration. `split` keeps the captured text. */
const NUMBER_PATTERN = /( \d+(?:\.\d+)?(?: ?ms|s)?)(?= |$)/;
/** The end of the request that an HTTP status follows. */
const REQUEST_PATTERN = /\b(GET|HEAD|POST|PUT|PATCH|DELETE|OPTIONS) \S+( HTTP\/[\d.]+)?"?$/;
const STATUS_COLORS_BY_CLASS: Record<number, ColorName | undefined> = {
  2: 'primary',
  3: 'statusInfo',
  4: 'statusWarning',
  5: 'statusError',
};
const SLOW_DURATION_MS = 1000;
/** Longer lines are dumps, whose many spans would slow the list. */
const MAX_HIGHLIGHTED_LENGTH = 400;

function getNumberColor(text: string, precedingText: string): ColorName {
  const value = parseFloat(text);
  if (text.endsWith('s')) {
    const durationMs = text.endsWith('ms') ? value : value * 1000;
    return durationMs >= SLOW_DURATION_MS ? 'statusWarning' : 'foregroundTertiary';
  }
  const statusColor = STATUS_COLORS_BY_CLASS[Math.floor(value / 100)];
  return statusColor && REQUEST_PATTERN.test(precedingText) ? statusColor : 'cyan';
}

/** Colours HTTP statuses, durations and other numbers. The remaining text gets `textColor`. */
export function highlightLogLine(message: string, textColor: ColorName): CodeToken[] {
  const parts = message.length > MAX_HIGHLIGHTED_LENGTH ? [message] : message.split(NUMBER_PATTERN);
  return parts.map((text, index) => ({
    text,
    color: index % 2 === 1 ? getNumberColor(text, parts[index - 1]) : textColor,
  }));
}

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Row } from '../../../components/ui';
import { parseLogTime, type LogLine } from '../../../services/containers/logs/logLine';
import { createThemedStyles, spacing, type ColorName } from '../../../theme';
import { formatDate } from '../../../utils/format';
import { highlightLogLine, LEVEL_COLORS } from './highlightLogLine';
import { TokenSpans } from './TokenSpans';

/** A level that starts its line gets a column of its own, which is blank for an indented line. */
const LEADING_LEVEL_PATTERN = /^(?:(?:FATAL|ERROR|WARN|INFO|DEBUG|TRACE) +|(?=\s))/;
const LEVEL_COLUMN_LENGTH = 5;
const TIME_LENGTH = 'HH:mm:ss'.length;

function getTextColor({ timestamp, level }: LogLine, hasLevelColumn: boolean): ColorName {
  if (timestamp === null || level === 'debug') {
    return 'foregroundTertiary';
  }
  return level === 'warning' && !hasLevelColumn ? 'statusWarning' : 'foreground';
}

/** Returns the date of `timestamp`, or null if `previousTimestamp` is on the same local day. */
function formatNewDate(timestamp: string, previousTimestamp: string | null): string | null {
  const date = new Date(parseLogTime(timestamp));
  const previousDate = previousTimestamp ? new Date(parseLogTime(previousTimestamp)) : null;
  return date.toDateString() === previousDate?.toDateString() ? null : formatDate(date.getTime());
}

interface Props {
  line: LogLine;
  previousTimestamp: string | null;
  query: string;
}

function LogRowView({ line, previousTimestamp, query }: Props): ReactNode {
  const styles = useStyles();
  const { timestamp, text, level } = line;
  const levelPrefix = LEADING_LEVEL_PATTERN.exec(text)?.[0];
  const textColor = getTextColor(line, levelPrefix !== undefined);
  const dateText = timestamp && formatNewDate(timestamp, previousTimestamp);
  return (
    <View>
      {dateText ? (
        <AppText variant="caption" color="foregroundTertiary" style={styles.date}>
          {dateText}
        </AppText>
      ) : null}
      <Row accessible style={[styles.row, level === 'error' && styles.errorRow]}>
        {timestamp !== null && (
          <AppText variant="monospaceSmall" color="foregroundTertiary" style={styles.column}>
            {new Date(parseLogTime(timestamp)).toTimeString().slice(0, TIME_LENGTH)}
          </AppText>
        )}
        {level && levelPrefix !== undefined && (
          <AppText variant="monospaceSmall" color={LEVEL_COLORS[level]} style={styles.column}>
            {levelPrefix.trim().padEnd(LEVEL_COLUMN_LENGTH, '\u00a0')}
          </AppText>
        )}
        <AppText variant="monospaceSmall" selectable style={styles.message}>
          <TokenSpans
            tokens={highlightLogLine(text.slice(levelPrefix?.length), textColor)}
            query={query}
          />
        </AppText>
      </Row>
    </View>
  );
}

export const LogRow = memo(LogRowView);

const useStyles = createThemedStyles(colors => ({
  date: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
  errorRow: { backgroundColor: colors.statusErrorTint },
  column: { flexShrink: 0 },
  message: { flex: 1, minWidth: 0, writingDirection: 'ltr' },
}));

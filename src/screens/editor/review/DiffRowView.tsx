import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '../../../components/ui';
import { describeEnclosingBlocks, segmentLine } from '../../../services/editor/diff/lineDetails';
import type { DiffLine, DiffRow, UnifiedDiff } from '../../../services/editor/diff/unifiedDiff';
import {
  createThemedStyles,
  fonts,
  radius,
  spacing,
  useTheme,
  type ColorName,
} from '../../../theme';

/** Appended to a colour, for the background of the changed words. */
const HIGHLIGHT_OPACITY_HEX = '47';

const LINE_STYLES: Record<
  DiffLine['kind'],
  { sign: string; label: string; accent: ColorName; background: ColorName }
> = {
  context: {
    sign: '\u00a0',
    label: 'Line',
    accent: 'foregroundTertiary',
    background: 'cardBackground',
  },
  removed: {
    sign: '-',
    label: 'Removed line',
    accent: 'statusError',
    background: 'statusErrorTint',
  },
  added: { sign: '+', label: 'Added line', accent: 'primary', background: 'primaryTint' },
};

function DiffLineView({ row, digitCount }: { row: DiffLine; digitCount: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { sign, label, accent, background } = LINE_STYLES[row.kind];
  const { before, changed, after, note } = segmentLine(row);
  const lineNumbers = [row.oldNumber, row.newNumber].map(lineNumber =>
    String(lineNumber ?? '').padStart(digitCount),
  );
  return (
    <View
      accessible
      aria-label={`${label} ${row.newNumber ?? row.oldNumber}: ${(before + changed + after).trim()}`}
      style={[styles.line, { backgroundColor: colors[background] }]}
    >
      <View>
        <AppText variant="monospaceSmall" color="foregroundTertiary">
          {lineNumbers.join(' ')} <Text style={{ color: colors[accent] }}>{sign}</Text>
        </AppText>
      </View>
      <AppText
        variant="monospaceSmall"
        color={row.kind === 'context' ? 'foregroundSecondary' : 'foreground'}
        style={styles.code}
      >
        {before}
        <Text style={{ backgroundColor: colors[accent] + HIGHLIGHT_OPACITY_HEX }}>{changed}</Text>
        {after}
        {note && <Text style={styles.note}>{`  ${note}`}</Text>}
      </AppText>
    </View>
  );
}

/** The rows of a hunk draw one card between them, so that the list can recycle single lines. */
export function DiffRowView({ row, diff }: { row: DiffRow; diff: UnifiedDiff }): ReactNode {
  const styles = useStyles();
  switch (row.kind) {
    case 'hunkStart':
      return (
        <View style={styles.hunkStart}>
          <AppText variant="monospaceSmall" color="foregroundTertiary" numberOfLines={1}>
            {describeEnclosingBlocks(diff.newLines, row.lineIndex)}
          </AppText>
        </View>
      );
    case 'hunkEnd':
      return <View style={styles.hunkEnd} />;
    default:
      return (
        <DiffLineView
          row={row}
          digitCount={String(diff.newLines.length + diff.removedLineCount).length}
        />
      );
  }
}

const useStyles = createThemedStyles(colors => ({
  hunkStart: {
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
    borderColor: colors.separator,
    backgroundColor: colors.cardBackground,
  },
  hunkEnd: {
    height: radius.field,
    marginBottom: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: radius.field,
    borderBottomRightRadius: radius.field,
    borderColor: colors.separator,
    backgroundColor: colors.cardBackground,
  },
  line: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: 3,
    paddingBottom: 2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.separator,
  },
  code: { flex: 1 },
  note: { fontFamily: fonts.italic, color: colors.foregroundSecondary },
}));

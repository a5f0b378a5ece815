import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { StatusBadge } from '../../../components/ui';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { useServices } from '../../../hooks/useServices';
import { createThemedStyles, radius, spacing } from '../../../theme';
import type { CursorShape, TerminalTheme } from '../../../types/terminalTheme';
import { SampleLine, type SampleSpan } from './SampleLine';

/** JetBrains Mono's advance width, as a fraction of the font size. */
const CELL_WIDTH_RATIO = 0.6;
const MIN_WIDTH_FOR_BADGE = 440;

const PROMPT: SampleSpan[] = [['green', 'deploy@web-01'], ':', ['blue', '~'], '$ '];
const SAMPLE_LINES: SampleSpan[][] = [
  [...PROMPT, 'ls /srv/orders'],
  [
    ['cyan', 'current  '],
    ['magenta', 'logo.png  '],
    ['red', 'app.tgz  '],
    ['blue', 'src'],
  ],
  [...PROMPT, 'git log -1'],
  [['yellow', 'd27b9a3 ('], ['cyan', 'HEAD -> '], ['green', 'main'], ['yellow', ')'], ' Fix logs'],
];
const SELECTED_LINE_INDEX = 3;

function getCursorSize(shape: CursorShape, fontSize: number): ViewStyle {
  return {
    width: shape === 'bar' ? 2 : fontSize * CELL_WIDTH_RATIO,
    height: shape === 'underline' ? 2 : fontSize * 1.2,
    marginTop: shape === 'underline' ? fontSize : 0,
  };
}

interface Props {
  theme: TerminalTheme;
  showsSelection?: boolean;
}

/** Sample output in `theme`, with the current text and cursor settings. */
export function ThemePreview({ theme, showsSelection }: Props): ReactNode {
  const styles = useStyles();
  const { fontSize, lineHeight, cursorShape } = useStore(useServices().terminalSettings.store);
  const [width, handleLayout] = useMeasuredWidth();
  const lineProps = { theme, fontSize, rowHeight: Math.round(fontSize * lineHeight) };
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of ${theme.name}`}
      onLayout={handleLayout}
      style={[styles.preview, { backgroundColor: theme.background }]}
    >
      {SAMPLE_LINES.map((spans, index) => (
        <View
          key={index}
          style={
            showsSelection && index === SELECTED_LINE_INDEX && { backgroundColor: theme.selection }
          }
        >
          <SampleLine spans={spans} {...lineProps} />
        </View>
      ))}
      <View style={styles.cursorLine}>
        <SampleLine spans={[...PROMPT.slice(0, -1), '$']} {...lineProps} />
        <View
          style={[
            getCursorSize(cursorShape, fontSize),
            { marginLeft: fontSize * CELL_WIDTH_RATIO, backgroundColor: theme.cursor },
          ]}
        />
      </View>
      {width >= MIN_WIDTH_FOR_BADGE && (
        <StatusBadge label="Live preview" tone="neutral" style={styles.badge} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: {
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  cursorLine: { flexDirection: 'row', alignItems: 'center' },
  badge: { position: 'absolute', top: spacing.md, right: spacing.md },
}));

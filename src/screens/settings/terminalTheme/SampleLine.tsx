import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fonts } from '../../../theme';
import type { TerminalTheme } from '../../../types/terminalTheme';

const ANSI_INDEXES = { red: 1, green: 2, yellow: 3, blue: 4, magenta: 5, cyan: 6 };

/** Plain text, or a colour and its text. */
export type SampleSpan = string | [keyof typeof ANSI_INDEXES, string];

interface Props {
  spans: SampleSpan[];
  theme: TerminalTheme;
  fontSize: number;
  rowHeight: number;
}

/** One line of made-up terminal output. Like a terminal, it ignores Dynamic Type. */
export function SampleLine({ spans, theme, fontSize, rowHeight }: Props): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.line, { fontSize, lineHeight: rowHeight, color: theme.foreground }]}
    >
      {spans.map((span, index) =>
        typeof span === 'string' ? (
          span
        ) : (
          <Text key={index} style={{ color: theme.ansiColors[ANSI_INDEXES[span[0]]] }}>
            {span[1]}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { fontFamily: fonts.monospace },
});

import { useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../ui';
import { highlightCode } from './highlightCode';

interface Props extends Pick<TextProps, 'numberOfLines' | 'selectable' | 'style'> {
  code: string;
  /** A Markdown fence's language, such as `bash`, `python` or `json`. */
  language: string;
  variant?: 'monospace' | 'monospaceSmall';
}

export function HighlightedCode({
  code,
  language,
  variant = 'monospace',
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const spans = useMemo(
    () =>
      highlightCode(code, language).map(({ text, color }, index) => (
        <Text key={index} style={{ color: colors[color] }}>
          {text}
        </Text>
      )),
    [code, colors, language],
  );
  return (
    <AppText variant={variant} style={[styles.code, style]} {...textProps}>
      {spans}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Code that starts with a right-to-left letter must not reverse the order of its words.
  code: { writingDirection: 'ltr' },
});

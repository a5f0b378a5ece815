import { useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme, type ColorName } from '../../theme';
import { AppText } from '../ui';
import { highlightCode } from './highlightCode';

const COMMAND_COLORS: ColorName[] = ['primary', 'violet'];

interface Props extends Pick<TextProps, 'numberOfLines' | 'selectable' | 'style'> {
  code: string;
  /** A Markdown fence's language, such as `bash`, `python` or `json`. */
  language: string;
  variant?: 'monospace' | 'monospaceSmall';
  /** Draws commands and their flags in the error colour. */
  isDestructive?: boolean;
}

export function HighlightedCode({
  code,
  language,
  variant = 'monospace',
  isDestructive,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const spans = useMemo(
    () =>
      highlightCode(code, language).map(({ text, color }, index) => (
        <Text
          key={index}
          style={{
            color: colors[isDestructive && COMMAND_COLORS.includes(color) ? 'statusError' : color],
          }}
        >
          {text}
        </Text>
      )),
    [code, colors, isDestructive, language],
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

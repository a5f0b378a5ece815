import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, textVariants, useTheme } from '../../theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /**
   * Uses the monospace font and the ASCII keyboard, which keeps quotes and dashes straight. That
   * keyboard has no other scripts, so pass `keyboardType="default"` for paths and search.
   */
  isCode?: boolean;
}

/** A themed TextInput that leaves typed text as it is: no capitalisation or autocorrection. */
export function AppTextInput({
  isCode,
  style,
  value,
  onChangeText,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  // A lineHeight would shift the text of a single-line field on iOS.
  const { fontFamily, fontSize } = textVariants[isCode ? 'monospace' : 'body'];

  // In a Portal, the new `value` arrives one commit after the keystroke. Without `typedText` for that
  // commit, iOS would restore the old text, which moves the caret and ends an IME composition.
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => setTypedText(null), [typedText]);

  return (
    <TextInput
      value={value === undefined ? undefined : (typedText ?? value)}
      onChangeText={text => {
        setTypedText(text);
        onChangeText?.(text);
      }}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      keyboardType={isCode ? 'ascii-capable' : 'default'}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.foregroundTertiary}
      selectionColor={colors.primaryGraphic}
      style={[{ fontFamily, fontSize, color: colors.foreground }, style]}
      {...inputProps}
    />
  );
}

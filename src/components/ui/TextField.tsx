import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../theme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, 'style'> {
  /** Marks a field that is too narrow for its message, which the form shows with `FieldError`. */
  isInvalid?: boolean;
  /** Shown inside the box, after the text. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  errorMessage,
  hint,
  style,
  isInvalid = Boolean(errorMessage),
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} errorMessage={errorMessage} hint={hint} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          isInvalid && fieldStyles.invalidBox,
        ]}
      >
        <AppTextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          style={[fieldStyles.value, inputProps.multiline ? styles.multiline : styles.singleLine]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  singleLine: { minHeight: TOUCH_TARGET },
  multiline: { minHeight: 112, maxHeight: 220, paddingTop: spacing.md, paddingBottom: spacing.md },
});

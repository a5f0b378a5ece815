import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Turn off for a control whose text explains why it is disabled. */
  dimsWhenDisabled?: boolean;
}

/** A Pressable with the app's pressed and disabled states. Its role defaults to `button`. */
export function Touchable({
  style,
  disabled,
  dimsWhenDisabled = true,
  ...pressableProps
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && dimsWhenDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { radius, TOUCH_TARGET, useTheme } from '../../theme';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress(event: GestureResponderEvent): void;
  variant?: ButtonVariant;
  isIconFilled?: boolean;
  /** For a button that switches something on and off. */
  isSelected?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isIconFilled,
  isSelected,
  isDisabled,
  isLoading,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, content } = BUTTON_VARIANTS[isSelected ? 'tinted' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      {isLoading ? (
        <Spinner color={content} />
      ) : (
        <Icon icon={icon} color={content} size={isIconFilled ? 16 : 20} isFilled={isIconFilled} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, spacing, TOUCH_TARGET, useTheme } from '../../theme';
import { AppText } from './AppText';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const COMPACT_HEIGHT = 36;

interface Props {
  label: string;
  onPress(event: GestureResponderEvent): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isIconFilled,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const isGreyedOut = isDisabled && BUTTON_VARIANTS[variant].background !== null;
  const { background, content } = BUTTON_VARIANTS[isGreyedOut ? 'secondary' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? (TOUCH_TARGET - COMPACT_HEIGHT) / 2 : 0}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <Spinner color={content} />}
      {icon && !isLoading && (
        <Icon icon={icon} color={content} size={isCompact ? 16 : 18} isFilled={isIconFilled} />
      )}
      <AppText
        variant={isCompact ? 'detailStrong' : 'bodyStrong'}
        color={content}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});

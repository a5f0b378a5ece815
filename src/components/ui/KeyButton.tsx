import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';
import { radius, spacing, TOUCH_TARGET, useTheme } from '../../theme';
import { AppText } from './AppText';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  /** Shown unless there is an `icon`, and the default accessibility label. */
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
}

/** One key of the bar above the keyboard. */
export function KeyButton({
  label,
  icon,
  variant = 'secondary',
  ...pressableProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, content } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.key, background && { backgroundColor: colors[background] }]}
      {...pressableProps}
    >
      {icon ? (
        <Icon icon={icon} size={17} color={content} />
      ) : (
        <AppText variant={label.length === 1 ? 'bodyStrong' : 'detailStrong'} color={content}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile,
  },
});

import type { ReactNode } from 'react';
import { createThemedStyles, radius, spacing, TOUCH_TARGET } from '../../theme';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** A filter that switches on and off, such as a tag. */
export function Chip({ label, isSelected, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText
          variant="detailStrong"
          color={isSelected ? 'primary' : 'foregroundSecondary'}
          numberOfLines={1}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBackground,
  },
  selected: { backgroundColor: colors.primaryTint },
}));

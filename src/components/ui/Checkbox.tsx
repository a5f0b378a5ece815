import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface MarkProps {
  isChecked: boolean | 'mixed';
}

/** The circle alone, for a row that is itself the checkbox or the radio button. */
export function CheckMark({ isChecked }: MarkProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked ? styles.checked : styles.unchecked]}>
      {isChecked !== false && (
        <Icon icon={isChecked === 'mixed' ? Minus : Check} size={15} color="onPrimary" />
      )}
    </View>
  );
}

interface Props extends MarkProps {
  accessibilityLabel: string;
  onPress(): void;
}

export function Checkbox({ isChecked, accessibilityLabel, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

/** A list row that is one choice of several. */
export function RadioRow({
  isChecked,
  ...rowProps
}: { isChecked: boolean } & ListRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isChecked}
      accessory={<CheckMark isChecked={isChecked} />}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 22,
    height: 22,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: colors.primaryFill },
  unchecked: { borderWidth: 1, borderColor: colors.foregroundTertiary },
}));

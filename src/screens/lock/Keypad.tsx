import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/ui';
import { createThemedStyles, spacing } from '../../theme';

const COLUMN_GAP = spacing.xxl;
const MIN_HEIGHT_FOR_LARGE_KEYS = 800;

export interface KeypadAction {
  label: string;
  icon: LucideIcon;
  onPress(): void;
}

interface Props {
  isDisabled: boolean;
  /** Fills the corner left of the zero. */
  cornerAction?: KeypadAction;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function Keypad({ isDisabled, cornerAction, onDigit, onDelete }: Props): ReactNode {
  const styles = useStyles();
  const keySize = useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_KEYS ? 76 : 58;
  const keyStyle = [styles.key, { width: keySize, height: keySize, borderRadius: keySize / 2 }];

  const renderDigit = (digit: string): ReactNode => (
    <Touchable
      key={digit}
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[keyStyle, styles.digitKey]}
    >
      <AppText allowFontScaling={false} style={styles.digit}>
        {digit}
      </AppText>
    </Touchable>
  );
  const renderAction = ({ label, icon, onPress }: KeypadAction): ReactNode => (
    <Touchable aria-label={label} onPress={() => onPress()} style={keyStyle}>
      <Icon icon={icon} size={26} />
    </Touchable>
  );

  return (
    <View style={[styles.grid, { width: 3 * (keySize + COLUMN_GAP) }]}>
      {[...'123456789'].map(renderDigit)}
      {cornerAction ? renderAction(cornerAction) : <View style={keyStyle} />}
      {renderDigit('0')}
      {renderAction({ label: 'Delete', icon: Delete, onPress: onDelete })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: COLUMN_GAP,
    rowGap: 14,
  },
  key: { alignItems: 'center', justifyContent: 'center' },
  digitKey: { backgroundColor: colors.controlBackground },
  digit: { fontSize: 30, lineHeight: 38 },
}));

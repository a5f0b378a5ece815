import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { createThemedStyles, radius } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  /** Completes "Increase …" and "Decrease …". */
  valueName: string;
  valueText: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep(direction: -1 | 1): void;
}

export function Stepper({
  valueName,
  valueText,
  canDecrease,
  canIncrease,
  onStep,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={0} style={styles.stepper}>
      <IconButton
        icon={Minus}
        accessibilityLabel={`Decrease ${valueName}`}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <AppText variant="bodyStrong" isCentered style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon={Plus}
        accessibilityLabel={`Increase ${valueName}`}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: { borderRadius: radius.pill, backgroundColor: colors.controlBackground },
  value: { minWidth: 48 },
}));

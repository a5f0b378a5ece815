import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Fill } from './Row';

const SNAP_POINTS = ['100%'];

interface Props {
  onClose(): void;
  children: ReactNode;
}

/** A tall bottom sheet. Only its handle drags, so ordinary lists scroll inside it. */
export function DraggableSheet({ onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      accessible={false}
      snapPoints={SNAP_POINTS}
      topInset={insets.top + spacing.xxl}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      enablePanDownToClose
      onClose={onClose}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handleIndicator}
    >
      <Fill style={{ paddingBottom: insets.bottom }}>{children}</Fill>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.navigationBackground,
  },
  handleIndicator: { width: 36, backgroundColor: colors.toggleTrack },
}));

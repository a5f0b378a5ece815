import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScreenScrollView } from '../../../components/ui';
import { createThemedStyles, spacing } from '../../../theme';

/** In a lower window, a pinned preview would leave too little space for the controls. */
const MIN_HEIGHT_FOR_PINNED_PREVIEW = 700;
const PREVIEW_INDEXES = [0];

interface Props {
  preview: ReactNode;
  children: ReactNode;
}

/** Scrolls `children` under a preview that stays in view. */
export function PreviewScrollView({ preview, children }: Props): ReactNode {
  const styles = useStyles();
  const isPinned = useWindowDimensions().height >= MIN_HEIGHT_FOR_PINNED_PREVIEW;
  return (
    <ScreenScrollView
      stickyHeaderIndices={isPinned ? PREVIEW_INDEXES : undefined}
      contentContainerStyle={styles.column}
    >
      <View style={styles.preview}>{preview}</View>
      <View style={styles.controls}>{children}</View>
    </ScreenScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: { gap: 0, paddingTop: 0 },
  preview: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.screenBackground,
  },
  controls: { gap: spacing.lg },
}));

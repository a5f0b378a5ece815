import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';

interface Props extends ViewProps {
  /** Adds the card padding, and a gap between children. */
  isPadded?: boolean;
}

export function Card({ isPadded, style, ...viewProps }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));

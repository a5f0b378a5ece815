import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui';
import { createThemedStyles, radius, spacing } from '../../theme';

/** The text that a question is about: a paste or an address. */
export function QuotedText({ text }: { text: string }): ReactNode {
  return (
    <View style={useStyles().block}>
      <AppText variant="monospaceSmall">{text}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: {
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.screenBackground,
  },
}));

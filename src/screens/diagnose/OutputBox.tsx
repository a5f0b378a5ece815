import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/ui';
import { createThemedStyles, radius, spacing } from '../../theme';

/** A table is read by scrolling sideways. Longer lines, as in a log, are easier to read wrapped. */
const MAX_UNWRAPPED_LINE_LENGTH = 140;

export function OutputBox({ output }: { output: string }): ReactNode {
  const styles = useStyles();
  const isTable = output.split('\n').every(line => line.length <= MAX_UNWRAPPED_LINE_LENGTH);
  const text = (
    <AppText variant="monospaceSmall" selectable style={styles.text}>
      {output}
    </AppText>
  );
  return (
    <View style={styles.box}>{isTable ? <ScrollView horizontal>{text}</ScrollView> : text}</View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.screenBackground,
  },
  text: { padding: spacing.md },
}));

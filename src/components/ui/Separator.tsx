import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme';

export function Separator({ isVertical }: { isVertical?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={isVertical ? styles.vertical : styles.horizontal} />;
}

const useStyles = createThemedStyles(colors => ({
  horizontal: { height: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
  vertical: {
    width: StyleSheet.hairlineWidth,
    alignSelf: 'stretch',
    backgroundColor: colors.separator,
  },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme';

interface Props {
  width: number;
  children: ReactNode;
}

/** The surface of the pane and the rail. It extends under the safe area, and its content does not. */
export function NavigationColumn({ width, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[
        styles.column,
        { width: width + left, paddingTop: top, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {
    height: '100%',
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.navigationBackground,
  },
}));

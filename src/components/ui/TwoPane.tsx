import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill } from './Row';
import { Separator } from './Separator';

interface Props {
  list: ReactNode;
  detail: ReactNode;
}

/** Two Screens side by side. In a compact window, render the list alone and push the detail. */
export function TwoPane({ list, detail }: Props): ReactNode {
  return (
    <View style={styles.panes}>
      <View style={styles.list}>{list}</View>
      <Separator isVertical />
      <Fill>{detail}</Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: 300 },
});

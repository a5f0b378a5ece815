import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface Props extends ViewProps {
  gap?: number;
}

/** Lays its children out side by side, centred vertically. */
export function Row({ gap = spacing.sm, style, ...viewProps }: Props): ReactNode {
  return <View style={[styles.row, { gap }, style]} {...viewProps} />;
}

/** Takes the remaining space of a row or a column. */
export function Fill({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});

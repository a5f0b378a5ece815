import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

const MIN_TWO_COLUMN_WIDTH = 620;

export function getColumnWidth(gridWidth: number): number {
  return gridWidth < MIN_TWO_COLUMN_WIDTH ? gridWidth : (gridWidth - spacing.md) / 2;
}

/** Lays its children out in two equal columns if `width` allows, and otherwise in one. */
export function ColumnGrid({ width, children }: { width: number; children: ReactNode }): ReactNode {
  const cellStyle = width < MIN_TWO_COLUMN_WIDTH ? styles.fullCell : styles.halfCell;
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (child ? <View style={cellStyle}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fullCell: { width: '100%' },
  halfCell: { width: '40%', flexGrow: 1 },
});

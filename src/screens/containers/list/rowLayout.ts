import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../../theme';

/** A wide table adds the ports column and the shell button. */
export type RowLayout = 'stacked' | 'table' | 'wideTable';

const MIN_TABLE_WIDTH = 620;
const MIN_WIDE_TABLE_WIDTH = 860;

export function getRowLayout(listWidth: number): RowLayout {
  if (listWidth < MIN_TABLE_WIDTH) {
    return 'stacked';
  }
  return listWidth < MIN_WIDE_TABLE_WIDTH ? 'table' : 'wideTable';
}

/** Shared by the table's header and its rows. */
export const columnStyles = StyleSheet.create({
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxl,
  },
  ports: { width: 160 },
  state: { width: 106, alignItems: 'flex-start' },
  cpu: { width: 56 },
  memory: { width: 60, marginLeft: spacing.md },
  actions: { width: 3 * TOUCH_TARGET, marginRight: 6 },
  wideActions: { width: 4 * TOUCH_TARGET, marginRight: 6 },
});

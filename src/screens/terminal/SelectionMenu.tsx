import Sparkles from 'lucide-react-native/icons/sparkles';
import { Fragment, useSyncExternalStore, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/ui';
import { getCellOrigin, type Grid, type Point } from '../../services/terminal/display/grid';
import type { TerminalViewport } from '../../services/terminal/display/TerminalViewport';
import type { TerminalSession } from '../../services/terminal/TerminalSession';
import { createThemedStyles, radius, spacing, TOUCH_TARGET } from '../../theme';
import { clampNumber } from '../../utils/clampNumber';
import { useClipboardActions } from './useClipboardActions';

const MENU_HEIGHT = TOUCH_TARGET;
/** Keeps the menu clear of a selection handle. */
const MENU_GAP = 18;

/** Returns the middle of the menu's top edge: below the selection, else above it, else over it. */
function locateMenu(viewport: TerminalViewport, grid: Grid, pressPoint: Point | null): Point {
  const selection = viewport.getSelection();
  const maxTop = grid.height - MENU_HEIGHT - spacing.xs;
  if (!selection) {
    const top = (pressPoint?.y ?? 0) - MENU_HEIGHT - MENU_GAP;
    return { x: pressPoint?.x ?? 0, y: clampNumber(top, spacing.xs, maxTop) };
  }
  const start = getCellOrigin(grid, viewport.getScrollPosition(), selection.start);
  const end = getCellOrigin(grid, viewport.getScrollPosition(), selection.end);
  const candidates = [end.y + grid.cellHeight + MENU_GAP, start.y - MENU_GAP - MENU_HEIGHT];
  return {
    x: start.y === end.y ? (start.x + end.x) / 2 : grid.width / 2,
    y: candidates.find(top => top >= 0 && top <= maxTop) ?? maxTop / 2,
  };
}

interface Props {
  session: TerminalSession;
  grid: Grid;
  /** Where the user pressed a blank line. It positions the menu when nothing is selected. */
  pressPoint: Point | null;
  hasSelection: boolean;
  onExplain(text: string): void;
  onDismiss(): void;
}

export function SelectionMenu({
  session,
  grid,
  pressPoint,
  hasSelection,
  onExplain,
  onDismiss,
}: Props): ReactNode {
  const styles = useStyles();
  const { viewport } = session.model;
  const { copySelection, pasteClipboard, selectAll, shareSelection } = useClipboardActions(session);
  const x = useSyncExternalStore(
    viewport.subscribeToChanges,
    () => locateMenu(viewport, grid, pressPoint).x,
  );
  const top = useSyncExternalStore(
    viewport.subscribeToChanges,
    () => locateMenu(viewport, grid, pressPoint).y,
  );
  const items = [
    {
      label: 'Explain',
      icon: Sparkles,
      needsSelection: true,
      onSelect: () => onExplain(viewport.getSelectedText()),
    },
    { label: 'Copy', needsSelection: true, onSelect: copySelection },
    { label: 'Paste', needsSelection: false, onSelect: pasteClipboard },
    { label: 'Select all', needsSelection: false, onSelect: selectAll },
    { label: 'Share', needsSelection: true, onSelect: shareSelection },
  ].filter(item => hasSelection || !item.needsSelection);

  // The spacers share the free width in the ratio of `x`, so the menu is near it and fully in view.
  return (
    <View style={[styles.track, { top }]}>
      <View style={[styles.spacer, { flexGrow: Math.max(0, x) }]} />
      <View role="menu" aria-label="Selection" style={styles.menu}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          alwaysBounceHorizontal={false}
        >
          {items.map(({ label, icon, onSelect }, index) => (
            <Fragment key={label}>
              {index > 0 && <View style={styles.divider} />}
              <Touchable
                role="menuitem"
                style={styles.item}
                onPress={() => {
                  onDismiss();
                  onSelect();
                }}
              >
                {icon && <Icon icon={icon} size={16} color="primary" />}
                <AppText variant="detailStrong" color={icon ? 'primary' : 'foreground'}>
                  {label}
                </AppText>
              </Touchable>
            </Fragment>
          ))}
        </ScrollView>
      </View>
      <View style={[styles.spacer, { flexGrow: Math.max(0, grid.width - x) }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  spacer: { pointerEvents: 'none' },
  menu: {
    flexShrink: 1,
    borderRadius: radius.field,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.toggleTrack,
    backgroundColor: colors.controlBackground,
    boxShadow: '0 4px 16px #00000033',
  },
  item: {
    height: MENU_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  divider: { width: 1, marginVertical: spacing.md, backgroundColor: colors.toggleTrack },
}));

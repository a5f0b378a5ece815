import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View, type ScaledSize, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import type { MenuItem, MenuRequest } from '../../stores/Dialogs';
import { createThemedStyles, radius, spacing } from '../../theme';
import { clampNumber } from '../../utils/clampNumber';
import { AppText, Button, Fill, Icon, SearchField, Separator, Touchable } from '../ui';
import { Overlay } from '../ui/Overlay';

const POPOVER_WIDTH = 300;
/** A longer menu does not fit a phone's screen, and gets a search field. */
const MAX_ITEMS_WITHOUT_SEARCH = 14;

/** Returns the padding that puts a popover below `anchor`, or above it in the window's lower half. */
function getPopoverLayout(
  { pageX, pageY }: NonNullable<MenuRequest['anchor']>,
  { width, height }: ScaledSize,
): ViewStyle {
  const paddingLeft = clampNumber(
    pageX - POPOVER_WIDTH / 2,
    spacing.md,
    width - POPOVER_WIDTH - spacing.md,
  );
  return pageY < height / 2
    ? { paddingLeft, paddingTop: pageY + spacing.xxl }
    : { paddingLeft, paddingBottom: height - pageY + spacing.xxl, justifyContent: 'flex-end' };
}

function MenuRow({ item, onPress }: { item: MenuItem; onPress(): void }): ReactNode {
  const styles = useStyles();
  const labelColor = item.isDestructive ? 'statusError' : 'foreground';
  return (
    <Touchable
      role="menuitem"
      aria-selected={item.isChecked}
      disabled={item.isDisabled}
      dimsWhenDisabled={!item.detail}
      onPress={onPress}
      style={styles.row}
    >
      {item.icon && (
        <Icon icon={item.icon} color={item.isDestructive ? 'statusError' : 'foregroundSecondary'} />
      )}
      <Fill>
        <AppText color={item.isDisabled ? 'foregroundTertiary' : labelColor} numberOfLines={2}>
          {item.label}
        </AppText>
        {item.detail ? (
          <AppText variant="footnote" color="foregroundSecondary">
            {item.detail}
          </AppText>
        ) : null}
      </Fill>
      {item.isChecked && <Icon icon={Check} size={18} color="primary" />}
    </Touchable>
  );
}

interface Props {
  request: MenuRequest;
  onClose(): void;
}

/** An action sheet in a compact window, and a popover in a wider one. */
export function MenuDialog({ request: { title, items, anchor }, onClose }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const { isCompact } = useLayout();
  const [query, setQuery] = useState('');
  const matchingItems = items.filter(item =>
    item.label.toLowerCase().includes(query.trim().toLowerCase()),
  );
  // A press that comes from the keyboard has no coordinates.
  const wideLayout = anchor?.pageX ? getPopoverLayout(anchor, windowSize) : styles.centeredLayout;

  function selectItem(item: MenuItem): void {
    onClose();
    item.onSelect();
  }

  return (
    <Overlay
      accessibilityLabel={title}
      onDismiss={onClose}
      entersFrom={isCompact ? 'bottom' : 'none'}
      style={[
        { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md },
        isCompact ? styles.bottomLayout : wideLayout,
      ]}
    >
      <View role="menu" style={[styles.menu, !isCompact && styles.popover]}>
        <AppText
          variant="detailStrong"
          color="foregroundTertiary"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {items.length > MAX_ITEMS_WITHOUT_SEARCH && (
          <SearchField
            placeholder="Search"
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
        )}
        <Separator />
        <FlatList
          data={matchingItems}
          renderItem={({ item }) => <MenuRow item={item} onPress={() => selectItem(item)} />}
          ItemSeparatorComponent={Separator}
          ListEmptyComponent={
            <AppText color="foregroundTertiary" style={styles.title}>
              No matches
            </AppText>
          }
          initialNumToRender={MAX_ITEMS_WITHOUT_SEARCH}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        />
      </View>
      {isCompact && <Button label="Cancel" onPress={onClose} />}
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  bottomLayout: { justifyContent: 'flex-end', gap: spacing.sm, paddingHorizontal: spacing.md },
  centeredLayout: { alignItems: 'center', justifyContent: 'center' },
  menu: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.cardBackground,
  },
  popover: { width: POPOVER_WIDTH },
  title: { flexShrink: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  search: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));

import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme';
import type { Breakpoint } from '../../../theme/layout';
import { ServerCard } from './ServerCard';
import type { ServerEntry } from './useServerFilters';

const COLUMN_COUNTS: Record<Breakpoint, number> = { compact: 1, medium: 2, expanded: 3 };
/** Half of the gap between two cards. */
const CELL_PADDING = spacing.md / 2;

export function ServerGrid({ entries }: { entries: ServerEntry[] }): ReactNode {
  const { breakpoint, screenMargin } = useLayout();
  const [swipedServerId, setSwipedServerId] = useState<string | null>(null);
  return (
    <FlashList
      data={entries}
      extraData={swipedServerId}
      numColumns={COLUMN_COUNTS[breakpoint]}
      keyExtractor={entry => entry.server.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <ServerCard
            {...item}
            isSwiped={item.server.id === swipedServerId}
            onSwipe={setSwipedServerId}
          />
        </View>
      )}
      // Otherwise the list follows its first card to wherever a new sort order moves it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScrollBeginDrag={() => setSwipedServerId(null)}
      contentContainerStyle={{ paddingHorizontal: screenMargin - CELL_PADDING }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
});

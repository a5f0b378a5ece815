import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { FileEntry } from '../../../services/files/listing/fileEntry';
import { isWithinDirectory } from '../../../services/files/remotePath';
import type { ServerFiles } from '../../../services/files/ServerFiles';
import { useTheme } from '../../../theme';
import type { EntryActions } from '../useEntryActions';
import type { ListingView } from '../useListingView';
import type { Column } from './columns';
import { FileRow } from './FileRow';
import { useSortOrder } from './useSortOrder';

/** Only "Today" and "Yesterday" depend on the time. */
const DATE_REFRESH_INTERVAL_MS = 60_000;
/** Otherwise rows that arrive above the first one would push the list away from its top. */
const FIXED_SCROLL_OFFSET = { disabled: true };

function getEntryKey(entry: FileEntry): string {
  return entry.name;
}

interface Props {
  files: ServerFiles;
  columns: Column[];
  view: ListingView;
  actions: EntryActions;
  isComplete: boolean;
}

export function FileList({ view, isComplete, ...rowProps }: Props): ReactNode {
  const { colors } = useTheme();
  const currentTime = useCurrentTime(DATE_REFRESH_INTERVAL_MS);
  const [{ sortField, isDescending }] = useSortOrder();
  const [refreshListing, isRefreshing] = useAsyncAction(() =>
    rowProps.files.browser.refreshDirectory(),
  );
  const list = useRef<FlashListRef<FileEntry>>(null);
  const [hasLayout, setHasLayout] = useState(false);

  const scrollToPreviousDirectory = useEffectEvent(() => {
    const { previousPath, visibleEntries } = view;
    const index = visibleEntries.findIndex(
      entry => entry.kind !== 'file' && previousPath && isWithinDirectory(previousPath, entry.path),
    );
    if (index >= 0 && list.current && index > list.current.computeVisibleIndices().endIndex) {
      list.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  });
  useEffect(() => {
    if (isComplete && hasLayout) {
      scrollToPreviousDirectory();
    }
  }, [hasLayout, isComplete]);

  return (
    <FlashList
      ref={list}
      onLoad={() => setHasLayout(true)}
      // A new order starts at the top.
      key={`${sortField} ${isDescending}`}
      data={view.visibleEntries}
      keyExtractor={getEntryKey}
      renderItem={({ item }) => (
        <FileRow
          entry={item}
          currentTime={currentTime}
          isSelecting={view.selectedNames !== null}
          isSelected={view.selectedNames?.has(item.name) ?? false}
          onToggle={view.toggleEntry}
          {...rowProps}
        />
      )}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshListing}
          tintColor={colors.foregroundSecondary}
        />
      }
    />
  );
}

import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { FileEntry } from '../../../services/files/listing/fileEntry';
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
}

export function FileList(props: Props): ReactNode {
  const { colors } = useTheme();
  const currentTime = useCurrentTime(DATE_REFRESH_INTERVAL_MS);
  const [{ sortField, isDescending }] = useSortOrder();
  const [refreshListing, isRefreshing] = useAsyncAction(() =>
    props.files.browser.refreshDirectory(),
  );
  return (
    <FlashList
      // A new order starts at the top.
      key={`${sortField} ${isDescending}`}
      data={props.view.visibleEntries}
      keyExtractor={getEntryKey}
      renderItem={({ item }) => <FileRow entry={item} currentTime={currentTime} {...props} />}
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

import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { Button, EmptyState, ErrorState, LoadingState } from '../../../components/ui';
import type { DirectoryBrowser, Listing } from '../../../services/files/listing/DirectoryBrowser';
import { getParentPath, ROOT_PATH } from '../../../services/files/remotePath';
import { hasErrorCode } from '../../../utils/errors/AppError';
import type { DirectoryActions } from '../useDirectoryActions';
import type { ListingView } from '../useListingView';

interface Props {
  browser: DirectoryBrowser;
  listing: Listing;
  view: ListingView;
  actions: DirectoryActions;
}

/** Says why the listing has no rows. */
export function ListingPlaceholder({ browser, listing, view, actions }: Props): ReactNode {
  const { path, status, error, entries } = listing;
  if (status === 'failed') {
    const canGoUp = path !== null && path !== ROOT_PATH && !hasErrorCode(error, 'connectionLost');
    return (
      <ErrorState error={error} onRetry={() => browser.refreshDirectory()}>
        {canGoUp && (
          <Button label="Go up" onPress={() => browser.openDirectory(getParentPath(path))} />
        )}
      </ErrorState>
    );
  }
  if (status !== 'loaded') {
    return <LoadingState message="Reading folder…" />;
  }
  if (view.isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No matches"
        message="No name in this folder contains that text."
      >
        <Button label="Clear filter" onPress={() => view.setFilterText(null)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={FolderOpen}
      tone="info"
      title={entries.length > 0 ? 'Only hidden files here' : 'This folder is empty'}
      message="Upload files from this device, or start a new one."
    >
      <Button label="Upload files" variant="primary" icon={Upload} onPress={actions.pickUploads} />
      <Button label="New file" icon={FilePlus} onPress={actions.requestNewFile} />
    </EmptyState>
  );
}

import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import FilePlus from 'lucide-react-native/icons/file-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/ui';
import type { ServerFiles } from '../../services/files/ServerFiles';
import type { MenuItem } from '../../stores/Dialogs';
import { ServerTitleActions } from '../serverDetail/titleBarSlots';
import { GoToSheet } from './GoToSheet';
import { useBookmarkedPaths } from './useBookmarkedPaths';
import type { DirectoryActions } from './useDirectoryActions';
import type { EntryActions } from './useEntryActions';
import type { ListingView } from './useListingView';

interface Props {
  files: ServerFiles;
  directory: string;
  view: ListingView;
  directoryActions: DirectoryActions;
  entryActions: EntryActions;
  hasFilterButton: boolean;
}

export function FileTitleActions({
  files,
  directory,
  view,
  directoryActions,
  entryActions,
  hasFilterButton,
}: Props): ReactNode {
  const [isGoToOpen, setIsGoToOpen] = useState(false);
  const isBookmarked = useBookmarkedPaths(files.serverId).includes(directory);
  const menuItems: MenuItem[] = [
    { label: 'New file', icon: FilePlus, onSelect: directoryActions.requestNewFile },
    {
      label: 'Select items',
      icon: CircleCheck,
      isDisabled: view.visibleEntries.length === 0,
      onSelect: view.startSelection,
    },
    {
      label: 'Show hidden files',
      icon: Eye,
      isChecked: view.showsHiddenFiles,
      onSelect: view.toggleHiddenFiles,
    },
    { label: 'Refresh', icon: RotateCw, onSelect: () => files.browser.refreshDirectory() },
    ...entryActions.listPathActions(directory, true),
  ];
  return (
    <>
      <ServerTitleActions serverId={files.serverId} menuItems={menuItems}>
        {hasFilterButton && (
          <IconButton
            icon={Search}
            accessibilityLabel="Filter"
            onPress={() => view.setFilterText(view.filterText === null ? '' : null)}
          />
        )}
        <IconButton
          icon={Bookmark}
          variant={isBookmarked ? 'accent' : 'plain'}
          isIconFilled={isBookmarked}
          accessibilityLabel="Go to a path or bookmark"
          onPress={() => setIsGoToOpen(true)}
        />
      </ServerTitleActions>
      {isGoToOpen && (
        <GoToSheet
          files={files}
          directory={directory}
          onOpenEntry={entryActions.openEntry}
          onClose={() => setIsGoToOpen(false)}
        />
      )}
    </>
  );
}

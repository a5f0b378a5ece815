import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton, MenuButton, Row, SearchField } from '../../components/ui';
import { SORT_FIELDS } from '../../services/files/fileSettings';
import type { Listing } from '../../services/files/listing/DirectoryBrowser';
import { ROOT_PATH } from '../../services/files/remotePath';
import type { ServerFiles } from '../../services/files/ServerFiles';
import { spacing } from '../../theme';
import { hasErrorCode } from '../../utils/errors/AppError';
import { OpenFilesButton } from '../editor/OpenFilesButton';
import { Breadcrumbs } from './Breadcrumbs';
import { SORT_FIELD_LABELS } from './listing/columns';
import { useSortOrder } from './listing/useSortOrder';
import type { DirectoryActions } from './useDirectoryActions';
import type { ListingView } from './useListingView';

function SortMenuButton(): ReactNode {
  const [{ sortField, isDescending }, sortByField] = useSortOrder();
  const direction = isDescending ? 'Descending' : 'Ascending';
  const items = SORT_FIELDS.map(field => ({
    label: SORT_FIELD_LABELS[field],
    detail: field === sortField ? direction : undefined,
    isChecked: field === sortField,
    onSelect: () => sortByField(field),
  }));
  return <MenuButton icon={ArrowUpDown} accessibilityLabel="Sort" title="Sort by" items={items} />;
}

interface Props {
  files: ServerFiles;
  listing: Listing;
  view: ListingView;
  actions: DirectoryActions;
  isWide: boolean;
}

export function FileToolbar({ files, listing, view, actions, isWide }: Props): ReactNode {
  // A directory that cannot be listed may still be writable.
  const isDisabled = listing.path === null || hasErrorCode(listing.error, 'fileNotFound');
  const filterProps = {
    placeholder: 'Filter this folder',
    value: view.filterText ?? '',
    onChangeText: view.setFilterText,
  };

  if (!isWide && view.filterText !== null) {
    return (
      <Row gap={0} style={styles.filterRow}>
        <SearchField {...filterProps} autoFocus style={styles.stretchedFilter} />
        <Button
          label="Cancel"
          accessibilityLabel="Cancel filter"
          variant="accent"
          onPress={() => view.setFilterText(null)}
        />
      </Row>
    );
  }
  return (
    <Row gap={isWide ? spacing.sm : 0} style={isWide ? styles.wideToolbar : styles.toolbar}>
      <Breadcrumbs
        background="screenBackground"
        path={listing.path ?? ROOT_PATH}
        onOpen={path => files.browser.openDirectory(path)}
      />
      <OpenFilesButton serverId={files.serverId} />
      {isWide ? (
        <>
          <SearchField {...filterProps} style={styles.filter} />
          <Button
            label="New folder"
            icon={FolderPlus}
            isDisabled={isDisabled}
            onPress={actions.requestNewDirectory}
          />
          <Button
            label="Upload"
            variant="primary"
            icon={Upload}
            isDisabled={isDisabled}
            onPress={actions.pickUploads}
          />
        </>
      ) : (
        <>
          <SortMenuButton />
          <IconButton
            icon={FolderPlus}
            accessibilityLabel="New folder"
            isDisabled={isDisabled}
            onPress={actions.requestNewDirectory}
          />
          <IconButton
            icon={Upload}
            variant="accent"
            accessibilityLabel="Upload"
            isDisabled={isDisabled}
            onPress={actions.pickUploads}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingVertical: spacing.xs },
  wideToolbar: { paddingVertical: 10, paddingLeft: spacing.xs },
  filterRow: { paddingVertical: spacing.sm, marginRight: -spacing.md },
  filter: { width: 220 },
  stretchedFilter: { flex: 1 },
});

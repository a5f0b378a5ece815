import { FlashList } from '@shopify/flash-list';
import Folder from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderSymlink from 'lucide-react-native/icons/folder-symlink';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  EmptyState,
  ErrorNotice,
  ErrorState,
  Fill,
  IconButton,
  ListRow,
  LoadingState,
  Row,
  Separator,
  Sheet,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatFileName } from '../../../services/files/fileNames';
import type { SortOrder } from '../../../services/files/fileSettings';
import { DirectoryBrowser } from '../../../services/files/listing/DirectoryBrowser';
import type { FileEntry } from '../../../services/files/listing/fileEntry';
import { createDirectory, moveEntries } from '../../../services/files/operations/entryOperations';
import { getParentPath, joinPath } from '../../../services/files/remotePath';
import type { ServerFiles } from '../../../services/files/ServerFiles';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { Breadcrumbs } from '../Breadcrumbs';
import { describeContent, describeEntries } from '../listing/describeEntry';
import { useLinkTarget } from '../listing/useLinkTarget';
import { useNamePrompt } from '../useNamePrompt';
import type { FileTaskProps } from './fileTask';

const NAME_ORDER: SortOrder = { sortField: 'name', isDescending: false };

interface ListProps {
  files: ServerFiles;
  browser: DirectoryBrowser;
}

function DestinationRow({ files, browser, entry }: ListProps & { entry: FileEntry }): ReactNode {
  const target = useLinkTarget(files, entry);
  const isLink = entry.kind === 'symlink';
  return (
    <ListRow
      title={formatFileName(entry.name)}
      subtitle={isLink ? describeContent(entry, target) : undefined}
      icon={isLink ? FolderSymlink : Folder}
      tone="info"
      isDisabled={(target ?? entry).kind !== 'directory'}
      onPress={() => browser.openDirectory(entry.path)}
    />
  );
}

function DestinationList({
  movedEntries,
  ...props
}: ListProps & { movedEntries: FileEntry[] }): ReactNode {
  const { entries, status, error } = useStore(props.browser.store);
  const destinations = useMemo(() => {
    const movedPaths = new Set(movedEntries.map(entry => entry.path));
    return entries.filter(
      ({ kind, path }) => (kind === 'directory' || kind === 'symlink') && !movedPaths.has(path),
    );
  }, [entries, movedEntries]);

  if (status === 'failed') {
    return <ErrorState error={error} onRetry={() => props.browser.refreshDirectory()} />;
  }
  if (destinations.length > 0) {
    return (
      <FlashList
        data={destinations}
        keyExtractor={entry => entry.name}
        renderItem={({ item }) => <DestinationRow entry={item} {...props} />}
        ItemSeparatorComponent={Separator}
      />
    );
  }
  return status === 'loaded' ? (
    <EmptyState
      icon={FolderOpen}
      tone="info"
      title="No folders inside"
      message="Use this folder, create one, or go back up."
    />
  ) : (
    <LoadingState message="Reading folder…" />
  );
}

export function MoveSheet({ files, entries, onFinish, onClose }: FileTaskProps): ReactNode {
  const dialogs = useDialogs();
  const promptForName = useNamePrompt();
  const sourceDirectory = getParentPath(entries[0].path);
  const [browser] = useState(() => new DirectoryBrowser(files, () => NAME_ORDER));
  const directory = useStore(browser.store, listing => listing.path) ?? sourceDirectory;
  const [failure, setFailure] = useState<{ directory: string; error: unknown } | null>(null);

  useEffect(() => {
    browser.openDirectory(sourceDirectory);
    return () => browser.closeDirectory();
  }, [browser, sourceDirectory]);

  const [moveToDirectory, isMoving] = useAsyncAction(
    async () => {
      await files.changeFiles(sftp => moveEntries(sftp, entries, directory));
      dialogs.showToast(`Moved ${formatCount(entries.length, 'item')}`);
      onFinish();
    },
    error => setFailure({ directory, error }),
  );

  function requestNewDirectory(): void {
    promptForName(directory, {
      title: 'New folder',
      confirmLabel: 'Create',
      onSubmit: async name => {
        await files.changeFiles(sftp => createDirectory(sftp, directory, name));
        browser.openDirectory(joinPath(directory, name));
      },
    });
  }

  return (
    <Sheet
      title={`Move ${describeEntries(entries)}`}
      subtitle="Choose a folder"
      icon={FolderInput}
      tone="info"
      hasOwnList
      onClose={onClose}
      footer={
        <>
          {failure?.directory === directory && <ErrorNotice error={failure.error} />}
          <Button
            label="Move here"
            variant="primary"
            isDisabled={directory === sourceDirectory}
            isLoading={isMoving}
            onPress={moveToDirectory}
          />
        </>
      }
    >
      <Row style={styles.toolbar}>
        <Breadcrumbs
          background="navigationBackground"
          path={directory}
          onOpen={path => browser.openDirectory(path)}
        />
        <IconButton
          icon={FolderPlus}
          accessibilityLabel="New folder"
          onPress={requestNewDirectory}
        />
      </Row>
      <Separator />
      <Fill>
        <DestinationList key={directory} files={files} browser={browser} movedEntries={entries} />
      </Fill>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingLeft: spacing.md, paddingRight: spacing.sm, paddingVertical: spacing.xxs },
});

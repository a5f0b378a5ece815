import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Card, Fill, Separator } from '../../components/ui';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useServices } from '../../hooks/useServices';
import { ROOT_PATH } from '../../services/files/remotePath';
import { MAX_FONT_SCALE, spacing } from '../../theme';
import { clampNumber } from '../../utils/clampNumber';
import { FileTitleActions } from './FileTitleActions';
import { FileToolbar } from './FileToolbar';
import { listColumns } from './listing/columns';
import { FileList } from './listing/FileList';
import { ListingFooter } from './listing/ListingFooter';
import { ListingPlaceholder } from './listing/ListingPlaceholder';
import { SelectionBar } from './listing/SelectionBar';
import { TableHeader } from './listing/TableHeader';
import { DeleteDialog } from './tasks/DeleteDialog';
import type { FileTask, FileTaskProps } from './tasks/fileTask';
import { ImagePreviewSheet } from './tasks/ImagePreviewSheet';
import { MoveSheet } from './tasks/MoveSheet';
import { PermissionsSheet } from './tasks/PermissionsSheet';
import { TransferPanel } from './transfers/TransferPanel';
import { useDirectoryActions } from './useDirectoryActions';
import { useEntryActions } from './useEntryActions';
import { useListingView } from './useListingView';

/** From this width, the toolbar and the selection bar have room for labelled buttons. */
const MIN_WIDE_WIDTH = 740;

const TASK_COMPONENTS: Record<FileTask['kind'], ComponentType<FileTaskProps>> = {
  delete: DeleteDialog,
  move: MoveSheet,
  permissions: PermissionsSheet,
  preview: ImagePreviewSheet,
};

export function FileBrowser({ serverId }: { serverId: string }): ReactNode {
  const files = useServices().files.getServerFiles(serverId);
  const listing = useStore(files.browser.store);
  const view = useListingView(listing);
  const [task, setTask] = useState<FileTask | null>(null);
  const directoryActions = useDirectoryActions(files, listing.path ?? ROOT_PATH);
  const entryActions = useEntryActions(files, view, setTask);

  const { screenMargin } = useLayout();
  const [width, handleLayout] = useMeasuredWidth();
  const fontScale = clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const columns = listColumns(width, fontScale);
  const isWide = width >= MIN_WIDE_WIDTH * fontScale;

  // The terminal or the editor may have changed the directory meanwhile.
  const isVisible = useIsVisible();
  useEffect(() => {
    if (isVisible) {
      files.browser.refreshUnlessLarge();
    }
  }, [files, isVisible]);

  function finishTask(): void {
    setTask(null);
    view.endSelection();
  }

  const TaskComponent = task && TASK_COMPONENTS[task.kind];
  return (
    <Fill onLayout={handleLayout} style={[styles.browser, { paddingHorizontal: screenMargin }]}>
      <FileToolbar
        files={files}
        listing={listing}
        view={view}
        actions={directoryActions}
        isWide={isWide}
      />
      <Card style={styles.listing}>
        {columns.length > 0 && <TableHeader columns={columns} view={view} />}
        <Fill>
          {view.visibleEntries.length > 0 ? (
            <FileList
              key={listing.path}
              isComplete={listing.status === 'loaded'}
              files={files}
              columns={columns}
              view={view}
              actions={entryActions}
            />
          ) : (
            <ListingPlaceholder
              browser={files.browser}
              listing={listing}
              view={view}
              actions={directoryActions}
            />
          )}
        </Fill>
        {listing.entries.length > 0 && (
          <>
            <Separator />
            {view.selectedNames ? (
              <SelectionBar
                view={view}
                actions={entryActions.listBatchActions(view.selectedEntries)}
                isWide={isWide}
              />
            ) : (
              <ListingFooter listing={listing} view={view} />
            )}
          </>
        )}
      </Card>
      <TransferPanel queue={files.transfers} width={width / fontScale} />
      {listing.path !== null && (
        <FileTitleActions
          files={files}
          directory={listing.path}
          view={view}
          directoryActions={directoryActions}
          entryActions={entryActions}
          hasFilterButton={!isWide}
        />
      )}
      {TaskComponent && (
        <TaskComponent
          files={files}
          entries={task.entries}
          onFinish={finishTask}
          onClose={() => setTask(null)}
        />
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  browser: { paddingBottom: spacing.sm },
  listing: { flex: 1 },
});

import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { AlertCard, AppText, Button, Notice, UsageBar } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRecord } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { formatDisplayPath, formatFileName } from '../../../services/files/fileNames';
import type { FileEntry } from '../../../services/files/listing/fileEntry';
import { deleteTree } from '../../../services/files/operations/deleteTree';
import {
  scanTree,
  summarizeTree,
  type RemoteTree,
  type TreeSummary,
} from '../../../services/files/operations/remoteTree';
import { hasErrorCode } from '../../../utils/errors/AppError';
import { describeError } from '../../../utils/errors/describeError';
import { formatBytes, formatCount } from '../../../utils/format';
import { describeEntries } from '../listing/describeEntry';
import type { FileTaskProps } from './fileTask';
import { useTaskData } from './useTaskData';

/** More names would push the buttons off a small phone. */
const MAX_LISTED_NAME_COUNT = 4;
const NO_BREAK_SPACE = '\u00a0';

function describeDeletion({ countsByKind, totalBytes }: TreeSummary, serverName: string): string {
  const counts = {
    file: countsByKind.file + countsByKind.special,
    folder: countsByKind.directory,
    link: countsByKind.symlink,
  };
  const countText = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ')
    .replace(/, (?!.*, )/, ' and ');
  const sizeText =
    totalBytes > 0 ? ` (${formatBytes(totalBytes).replace(' ', NO_BREAK_SPACE)})` : '';
  const linkText = counts.link > 0 ? ' What a link points to stays.' : '';
  return `This removes ${countText}${sizeText} from ${serverName}, and can’t be undone.${linkText}`;
}

function listNames(entries: FileEntry[]): string {
  if (entries.length === 1) {
    return formatDisplayPath(entries[0].path);
  }
  const names = entries.slice(0, MAX_LISTED_NAME_COUNT).map(entry => formatFileName(entry.name));
  const otherCount = entries.length - names.length;
  return [
    ...names,
    ...(otherCount > 0 ? [`and ${otherCount.toLocaleString('en')} more`] : []),
  ].join('\n');
}

/** Counts what a deletion removes, asks, and then removes exactly that. */
export function DeleteDialog({ files, entries, onFinish, onClose }: FileTaskProps): ReactNode {
  const serverName = useRecord(useServices().servers, files.serverId)?.name ?? 'the server';
  const dialogs = useDialogs();
  const [scannedCount, setScannedCount] = useState(entries.length);
  const [deletedPercent, setDeletedPercent] = useState(0);
  const [deletionError, setDeletionError] = useState<unknown>(null);
  const [deletion] = useState(() => new AbortController());

  const { data: scan, error: scanError } = useTaskData(async signal => {
    const tree = await scanTree(await files.getSftp(), entries, {
      signal,
      onProgress: setScannedCount,
    });
    return { tree, summary: summarizeTree(tree) };
  });

  const [deleteEntries, isDeleting] = useAsyncAction(
    async (tree: RemoteTree, entryCount: number) => {
      const onProgress = (deletedCount: number): void =>
        setDeletedPercent(Math.floor((100 * deletedCount) / entryCount));
      await files.changeFiles(sftp =>
        deleteTree(sftp, tree, { signal: deletion.signal, onProgress }),
      );
      dialogs.showToast(`Deleted ${formatCount(entries.length, 'item')}`);
      onFinish();
    },
    error => (hasErrorCode(error, 'cancelled') ? onClose() : setDeletionError(error)),
  );

  const error = scanError ?? deletionError;
  if (error) {
    return (
      <AlertCard
        icon={TriangleAlert}
        tone="error"
        {...describeError(error)}
        onDismiss={onClose}
        buttons={<Button label="Close" onPress={onClose} />}
      />
    );
  }
  if (isDeleting) {
    return (
      <AlertCard
        icon={Trash}
        tone="error"
        title={`Deleting ${describeEntries(entries)}`}
        buttons={<Button label="Stop" onPress={() => deletion.abort()} />}
      >
        <UsageBar percent={deletedPercent} tone="error" accessibilityLabel="Deleted so far" />
      </AlertCard>
    );
  }
  return (
    <AlertCard
      icon={Trash}
      tone="error"
      title={`Delete ${describeEntries(entries)}?`}
      message={
        scan
          ? describeDeletion(scan.summary, serverName)
          : `Counting what this removes: ${formatCount(scannedCount, 'item')} so far…`
      }
      onDismiss={onClose}
      buttons={
        <>
          <Button
            label="Delete"
            variant="destructive"
            isLoading={!scan}
            onPress={() => scan && deleteEntries(scan.tree, scan.summary.entryCount)}
          />
          <Button label="Cancel" onPress={onClose} />
        </>
      }
    >
      <AppText variant="monospaceSmall" color="foregroundTertiary" isCentered>
        {listNames(entries)}
      </AppText>
      {scan && scan.tree.unreadableDirectoryCount > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={`${formatCount(scan.tree.unreadableDirectoryCount, 'folder')} can’t be read`}
          message="Anything inside stays on the server."
        />
      )}
    </AlertCard>
  );
}

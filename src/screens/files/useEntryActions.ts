import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import FolderInput from 'lucide-react-native/icons/folder-input';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Trash from 'lucide-react-native/icons/trash-2';
import { Keyboard } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useOpenTerminal } from '../../hooks/useOpenTerminal';
import { useServices } from '../../hooks/useServices';
import { getFileCategory } from '../../services/files/fileCategory';
import { formatMode } from '../../services/files/fileMode';
import { formatFileName } from '../../services/files/fileNames';
import type { FileEntry, LinkTarget } from '../../services/files/listing/fileEntry';
import { renameEntry } from '../../services/files/operations/entryOperations';
import { formatRemotePath, getParentPath } from '../../services/files/remotePath';
import type { ServerFiles } from '../../services/files/ServerFiles';
import type { MenuItem } from '../../stores/Dialogs';
import { AppError } from '../../utils/errors/AppError';
import type { FileTask } from './tasks/fileTask';
import type { ListingView } from './useListingView';
import { useNamePrompt } from './useNamePrompt';

export type EntryAction = MenuItem & Required<Pick<MenuItem, 'icon'>>;

export interface EntryActions {
  openEntry(entry: FileEntry): Promise<void>;
  /** For a symlink, `targetKind` describes its target. */
  listMenuItems(entry: FileEntry, targetKind: LinkTarget['kind']): MenuItem[];
  listBatchActions(entries: FileEntry[]): EntryAction[];
  listPathActions(path: string, isDirectory: boolean): MenuItem[];
}

export function useEntryActions(
  files: ServerFiles,
  view: ListingView,
  startTask: (task: FileTask) => void,
): EntryActions {
  const { editor } = useServices();
  const copyText = useCopyText();
  const openTerminal = useOpenTerminal();
  const promptForName = useNamePrompt();

  const [openEntry] = useAsyncAction(async (entry: FileEntry) => {
    Keyboard.dismiss();
    const target = entry.kind === 'symlink' ? await files.resolveLink(entry) : null;
    if (target?.kind === 'missing') {
      throw new AppError('linkTargetMissing', `${entry.path} is a broken symlink`, {
        detail: formatFileName(target.text),
      });
    }
    const { kind } = target ?? entry;
    if (kind === 'directory') {
      files.browser.openDirectory(entry.path);
    } else if (kind === 'file' && getFileCategory(entry.name) === 'image') {
      startTask({ kind: 'preview', entries: [entry] });
    } else {
      editor.openFile(files.serverId, entry.path);
    }
  });

  function requestRename(entry: FileEntry): void {
    promptForName(getParentPath(entry.path), {
      title: 'Rename',
      confirmLabel: 'Rename',
      initialText: entry.name,
      onSubmit: name => files.changeFiles(sftp => renameEntry(sftp, entry, name)),
    });
  }

  function downloadEntries(entries: FileEntry[]): void {
    files.downloadEntries(entries);
    view.endSelection();
  }

  function listBatchActions(entries: FileEntry[]): EntryAction[] {
    const [first] = entries;
    return [
      { label: 'Move', icon: FolderInput, onSelect: () => startTask({ kind: 'move', entries }) },
      {
        label: 'Permissions',
        detail:
          entries.length === 1
            ? `${formatMode(first.mode)} · ${first.owner}:${first.group}`
            : undefined,
        icon: LockKeyhole,
        isDisabled: entries.length > 1 && entries.every(entry => entry.kind === 'symlink'),
        onSelect: () => startTask({ kind: 'permissions', entries }),
      },
      { label: 'Download', icon: Download, onSelect: () => downloadEntries(entries) },
      {
        label: 'Delete',
        icon: Trash,
        isDestructive: true,
        onSelect: () => startTask({ kind: 'delete', entries }),
      },
    ];
  }

  function listPathActions(path: string, isDirectory: boolean): MenuItem[] {
    const copyItem = {
      label: 'Copy path',
      icon: Copy,
      onSelect: () => copyText(formatRemotePath(path), 'Path copied'),
    };
    const terminalItem = {
      label: 'Open terminal here',
      icon: SquareTerminal,
      onSelect: () => openTerminal(files.serverId, { directory: path }),
    };
    return isDirectory ? [copyItem, terminalItem] : [copyItem];
  }

  function listMenuItems(entry: FileEntry, targetKind: LinkTarget['kind']): MenuItem[] {
    const shareItem = {
      label: 'Share',
      icon: Share,
      onSelect: () => files.downloadEntries([entry], 'share'),
    };
    const [moveItem, permissionsItem, downloadItem, deleteItem] = listBatchActions([entry]);
    const hasContent = targetKind !== 'special' && targetKind !== 'missing';
    return [
      { label: 'Select', icon: CircleCheck, onSelect: () => view.toggleEntry(entry) },
      ...(hasContent ? [downloadItem, shareItem] : []),
      { label: 'Rename', icon: Pencil, onSelect: () => requestRename(entry) },
      moveItem,
      permissionsItem,
      ...listPathActions(entry.path, targetKind === 'directory'),
      deleteItem,
    ];
  }

  return { openEntry, listMenuItems, listBatchActions, listPathActions };
}

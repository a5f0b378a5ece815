import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { createDirectory, createEmptyFile } from '../../services/files/operations/entryOperations';
import { joinPath } from '../../services/files/remotePath';
import type { ServerFiles } from '../../services/files/ServerFiles';
import { useNamePrompt, useRevealNames } from './useNamePrompt';

export interface DirectoryActions {
  requestNewDirectory(): void;
  requestNewFile(): void;
  pickUploads(): void;
}

/** The actions that add entries to `directory`. */
export function useDirectoryActions(files: ServerFiles, directory: string): DirectoryActions {
  const { editor, platform } = useServices();
  const promptForName = useNamePrompt();
  const revealNames = useRevealNames();

  const [pickUploads] = useAsyncAction(async () => {
    const pickedFiles = await platform.deviceFiles.pickFiles({ allowsMultiple: true });
    files.uploadFiles(pickedFiles, directory);
    await revealNames(pickedFiles.map(file => file.name));
  });

  return {
    pickUploads,
    requestNewDirectory: () =>
      promptForName(directory, {
        title: 'New folder',
        confirmLabel: 'Create',
        onSubmit: name => files.changeFiles(sftp => createDirectory(sftp, directory, name)),
      }),
    requestNewFile: () =>
      promptForName(directory, {
        title: 'New file',
        confirmLabel: 'Create',
        onSubmit: async name => {
          await files.changeFiles(sftp => createEmptyFile(sftp, directory, name));
          editor.openFile(files.serverId, joinPath(directory, name));
        },
      }),
  };
}

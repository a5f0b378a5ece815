import type { SftpClient } from '../../../types/sftp';
import { AppError, hasErrorCode } from '../../../utils/errors/AppError';
import { formatCount } from '../../../utils/format';
import { assertNotAborted, runInParallel } from '../concurrency';
import { getFileKind } from '../fileMode';
import { formatDisplayPath } from '../fileNames';
import type { FileEntry } from '../listing/fileEntry';
import { ignoreMissingFile } from '../sftpAccess';
import type { RemoteTree } from './remoteTree';

interface DeletionOptions {
  signal: AbortSignal;
  onProgress?(deletedCount: number): void;
}

/** If a symlink has replaced a directory since the scan, the paths below it lead somewhere else. */
async function assertStillDirectory(sftp: SftpClient, path: string): Promise<void> {
  const attributes = await sftp.getLinkAttributes(path).catch(error => {
    // Nothing below a path that is missing or inaccessible can be deleted either.
    if (!hasErrorCode(error, 'fileNotFound', 'permissionDenied')) {
      throw error;
    }
  });
  if (attributes && getFileKind(attributes.mode) !== 'directory') {
    throw new AppError('entryChanged', `path ${path} is no longer a directory`);
  }
}

/**
 * Deletes exactly the entries of `tree`, so a file that appeared after the scan stays. As `rm -r`
 * does, it continues past an entry that the server refuses, and reports it at the end.
 */
export async function deleteTree(
  sftp: SftpClient,
  { levels }: RemoteTree,
  { signal, onProgress }: DeletionOptions,
): Promise<void> {
  const failures: { path: string; error: unknown }[] = [];
  let deletedCount = 0;

  async function deleteEntry({ kind, path }: FileEntry): Promise<void> {
    assertNotAborted(signal);
    try {
      await ignoreMissingFile(
        kind === 'directory' ? sftp.removeDirectory(path) : sftp.removeFile(path),
      );
      deletedCount += 1;
      onProgress?.(deletedCount);
    } catch (error) {
      if (!hasErrorCode(error, 'permissionDenied', 'sftpFailure')) {
        throw error;
      }
      failures.push({ path, error });
    }
  }

  for (const level of levels) {
    await runInParallel(level, entry =>
      entry.kind === 'directory' ? assertStillDirectory(sftp, entry.path) : deleteEntry(entry),
    );
  }
  for (const level of [...levels].reverse()) {
    await runInParallel(
      level.filter(entry => entry.kind === 'directory'),
      deleteEntry,
    );
  }

  if (failures.length > 0) {
    const [{ path, error }] = failures;
    const isDenied = hasErrorCode(error, 'permissionDenied');
    if (isDenied && deletedCount === 0) {
      throw error;
    }
    const reason = isDenied
      ? 'can’t be deleted by your account'
      : 'is in use, read-only or not empty';
    const detail = `${formatCount(failures.length, 'item')} stayed. ${formatDisplayPath(path)} ${reason}.`;
    throw new AppError('deletionIncomplete', `${failures.length} entries were not deleted`, {
      detail,
      cause: error,
    });
  }
}

import type { SftpClient } from '../../../types/sftp';
import { AppError, hasErrorCode } from '../../../utils/errors/AppError';
import { runInParallel } from '../concurrency';
import { formatFileName, validateFileName } from '../fileNames';
import type { FileEntry } from '../listing/fileEntry';
import { getBaseName, getParentPath, isWithinDirectory, joinPath } from '../remotePath';
import { hasRemotePath } from '../sftpAccess';

/** Returns the path of a new entry. Throws `fileNameInvalid` if `name` would lead anywhere else. */
export function buildEntryPath(directory: string, name: string): string {
  const detail = validateFileName(name, directory);
  if (detail !== null) {
    throw new AppError('fileNameInvalid', `name ${JSON.stringify(name)} is invalid`, { detail });
  }
  return joinPath(directory, name);
}

/** SFTP 3 has no status for an existing name, and some servers let a rename overwrite one. */
async function assertPathIsFree(sftp: SftpClient, path: string): Promise<void> {
  if (await hasRemotePath(sftp, path)) {
    const detail = `“${formatFileName(getBaseName(path))}” is already in this folder.`;
    throw new AppError('fileNameTaken', `path ${path} exists`, { detail });
  }
}

export async function createDirectory(
  sftp: SftpClient,
  directory: string,
  name: string,
): Promise<void> {
  const path = buildEntryPath(directory, name);
  await assertPathIsFree(sftp, path);
  await sftp.createDirectory(path);
}

export async function createEmptyFile(
  sftp: SftpClient,
  directory: string,
  name: string,
): Promise<void> {
  const path = buildEntryPath(directory, name);
  await assertPathIsFree(sftp, path);
  await sftp.closeHandle(await sftp.openFile(path, 'wx'));
}

export async function renameEntry(
  sftp: SftpClient,
  entry: FileEntry,
  newName: string,
): Promise<void> {
  if (newName !== entry.name) {
    const newPath = buildEntryPath(getParentPath(entry.path), newName);
    await assertPathIsFree(sftp, newPath);
    await sftp.renamePath(entry.path, newPath);
  }
}

/** Checks every entry first, so a taken name or a move into itself moves nothing. */
export async function moveEntries(
  sftp: SftpClient,
  entries: readonly FileEntry[],
  directory: string,
): Promise<void> {
  // `directory` may contain a symlink that leads into an entry, or that is itself being moved.
  const realDirectory = await sftp.resolvePath(directory);
  await runInParallel(entries, async ({ kind, name, path }) => {
    if (kind === 'directory' && isWithinDirectory(realDirectory, await sftp.resolvePath(path))) {
      throw new AppError('moveIntoItself', `directory ${directory} is inside ${path}`);
    }
    await assertPathIsFree(sftp, joinPath(directory, name));
  });
  try {
    await runInParallel(entries, ({ name, path }) =>
      sftp.renamePath(path, joinPath(realDirectory, name)),
    );
  } catch (error) {
    throw hasErrorCode(error, 'sftpFailure')
      ? new AppError('moveRefused', `rename into ${directory} failed`, { cause: error })
      : error;
  }
}

import type { SftpAttributes, SftpClient } from '../../../types/sftp';
import { hasErrorCode } from '../../../utils/errors/AppError';
import { ACCESS_BITS, getFileKind, PERMISSION_BITS } from '../fileMode';
import { findFreeName } from '../fileNames';
import { buildEntryPath } from '../operations/entryOperations';
import { joinPath } from '../remotePath';
import { hasRemotePath, ignoreMissingFile } from '../sftpAccess';
import { NameConflictError, type TransferAttempt } from './types';

export interface UploadTarget {
  /** The name in the destination directory. */
  name: string;
  /** Where the content goes. If `name` is a symlink, this is the link's target. */
  path: string;
  replacedFile: SftpAttributes | null;
}

/** Rejects with NameConflictError if `name` exists and `conflictChoice` does not settle that. */
export async function findUploadTarget(
  { sftp, conflictChoice }: TransferAttempt,
  directory: string,
  name: string,
): Promise<UploadTarget> {
  const path = buildEntryPath(directory, name);
  if (conflictChoice === 'keepBoth') {
    const freeName = await findFreeName(name, candidate =>
      hasRemotePath(sftp, joinPath(directory, candidate)),
    );
    return { name: freeName, path: joinPath(directory, freeName), replacedFile: null };
  }
  const entry = await ignoreMissingFile(sftp.getLinkAttributes(path));
  if (!entry) {
    return { name, path, replacedFile: null };
  }
  const linkedFile =
    getFileKind(entry.mode) === 'symlink'
      ? await ignoreMissingFile(sftp.getAttributes(path))
      : null;
  const linkTargetPath = linkedFile ? await sftp.resolvePath(path) : undefined;
  const existing = linkedFile ?? entry;
  const kind = getFileKind(existing.mode);
  if (conflictChoice === 'replace' && kind === 'file') {
    return { name, path: linkTargetPath ?? path, replacedFile: existing };
  }
  throw new NameConflictError({
    canReplace: kind === 'file',
    isDirectory: kind === 'directory',
    size: existing.size,
    modifiedAt: existing.modifiedAtSec * 1000,
    linkTargetPath,
  });
}

/** Resolves false if the server refuses, as it does unless the account is root or in the group. */
async function trySetOwner(
  sftp: SftpClient,
  path: string,
  uid: number,
  gid: number,
): Promise<boolean> {
  try {
    await sftp.setOwner(path, uid, gid);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'connectionLost')) {
      throw error;
    }
    return false;
  }
}

/** Gives `path` the mode of `original`, and its owner and group as far as the account may. */
export async function copyOwnerAndMode(
  sftp: SftpClient,
  path: string,
  original: SftpAttributes,
): Promise<void> {
  const { uid, gid } = await sftp.getLinkAttributes(path);
  const hasSameOwner =
    (uid === original.uid && gid === original.gid) ||
    (await trySetOwner(sftp, path, original.uid, original.gid));
  if (!hasSameOwner) {
    await trySetOwner(sftp, path, uid, original.gid);
  }
  // Under another owner, setuid and setgid would grant other rights than before.
  await sftp.setMode(path, original.mode & (hasSameOwner ? PERMISSION_BITS : ACCESS_BITS));
}

function getBackupPath(partialPath: string): string {
  return `${partialPath}.old`;
}

/** Completes or undoes a `replaceRemoteFile` that was interrupted between its renames. */
export async function settleReplacement(
  sftp: SftpClient,
  partialPath: string,
  targetPath: string,
): Promise<void> {
  const backupPath = getBackupPath(partialPath);
  const hasTarget = await hasRemotePath(sftp, targetPath);
  await ignoreMissingFile(
    hasTarget ? sftp.removeFile(backupPath) : sftp.renamePath(backupPath, targetPath),
  );
}

/** Atomic where the server has posix-rename. Elsewhere the old file is kept until the new one is in place. */
export async function replaceRemoteFile(
  sftp: SftpClient,
  partialPath: string,
  targetPath: string,
): Promise<void> {
  try {
    await sftp.replacePath(partialPath, targetPath);
  } catch (error) {
    if (!hasErrorCode(error, 'sftpUnsupported')) {
      throw error;
    }
    await sftp.renamePath(targetPath, getBackupPath(partialPath));
    await sftp
      .renamePath(partialPath, targetPath)
      .finally(() => settleReplacement(sftp, partialPath, targetPath));
  }
}

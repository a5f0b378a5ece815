import type { SftpClient } from '../../../types/sftp';
import { AppError } from '../../../utils/errors/AppError';
import { runInParallel } from '../concurrency';
import { getFileKind, PERMISSION_BITS } from '../fileMode';
import type { FileEntry } from '../listing/fileEntry';

export interface PermissionTarget {
  path: string;
  mode: number;
}

/** A bit in neither mask keeps its value on each file. */
export interface ModeChange {
  addedBits: number;
  removedBits: number;
}

export function applyModeChange(mode: number, { addedBits, removedBits }: ModeChange): number {
  return (mode & ~removedBits) | addedBits;
}

export function createExactModeChange(mode: number): ModeChange {
  return { addedBits: mode, removedBits: PERMISSION_BITS & ~mode };
}

export function getBitState(modes: readonly number[], bit: number): boolean | 'mixed' {
  const setCount = modes.filter(mode => mode & bit).length;
  return setCount > 0 && setCount < modes.length ? 'mixed' : setCount > 0;
}

export function setModeBit(
  { addedBits, removedBits }: ModeChange,
  bit: number,
  isSet: boolean,
): ModeChange {
  return isSet
    ? { addedBits: addedBits | bit, removedBits: removedBits & ~bit }
    : { addedBits: addedBits & ~bit, removedBits: removedBits | bit };
}

/**
 * A symlink has no permissions of its own. A single one stands for its target, which the caller
 * must name to the user. Among several entries, symlinks are left out.
 */
export async function findPermissionTargets(
  sftp: SftpClient,
  entries: readonly FileEntry[],
): Promise<PermissionTarget[]> {
  if (entries.length === 1 && entries[0].kind === 'symlink') {
    const path = await sftp.resolvePath(entries[0].path);
    return [{ path, mode: (await sftp.getAttributes(path)).mode }];
  }
  return entries.filter(entry => entry.kind !== 'symlink');
}

/** Rejects with `entryChanged` for a target that has become a symlink, which chmod would follow. */
export function changePermissions(
  sftp: SftpClient,
  targets: readonly PermissionTarget[],
  change: ModeChange,
): Promise<void> {
  return runInParallel(targets, async ({ path }) => {
    const { mode } = await sftp.getLinkAttributes(path);
    if (getFileKind(mode) === 'symlink') {
      throw new AppError('entryChanged', `path ${path} is now a symlink`);
    }
    await sftp.setMode(path, applyModeChange(mode, change) & PERMISSION_BITS);
  });
}

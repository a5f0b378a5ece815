import type { SftpClient } from '../../../types/sftp';
import { AppError, hasErrorCode } from '../../../utils/errors/AppError';
import { runInParallel } from '../concurrency';
import { getFileKind, type FileKind } from '../fileMode';
import { getContentSize } from '../listing/entryOrder';
import type { FileEntry } from '../listing/fileEntry';
import { readDirectory } from '../listing/readDirectory';

/** The tree is held in memory, at about 400 bytes an entry. */
export const MAX_TREE_ENTRY_COUNT = 200_000;

export interface RemoteTree {
  /** The roots, then their children, then their grandchildren, and so on. */
  levels: FileEntry[][];
  unreadableDirectoryCount: number;
}

interface ScanOptions {
  signal: AbortSignal;
  onProgress?(entryCount: number): void;
}

/** Lists everything below `roots`. It never follows a symlink. */
export async function scanTree(
  sftp: SftpClient,
  roots: readonly FileEntry[],
  { signal, onProgress }: ScanOptions,
): Promise<RemoteTree> {
  const tree: RemoteTree = { levels: [], unreadableDirectoryCount: 0 };
  let nextLevel = roots.map(root => ({ ...root }));
  let entryCount = roots.length;

  function addEntries(entries: FileEntry[]): void {
    nextLevel.push(...entries);
    entryCount += entries.length;
    if (entryCount > MAX_TREE_ENTRY_COUNT) {
      throw new AppError('treeTooLarge', `the tree has over ${MAX_TREE_ENTRY_COUNT} entries`);
    }
    onProgress?.(entryCount);
  }

  async function scanDirectory(entry: FileEntry): Promise<void> {
    try {
      // The listing may be old, and some servers list a symlink with its target's attributes.
      entry.kind = getFileKind((await sftp.getLinkAttributes(entry.path)).mode);
      if (entry.kind === 'directory') {
        await readDirectory(sftp, entry.path, signal, addEntries);
      }
    } catch (error) {
      if (hasErrorCode(error, 'permissionDenied')) {
        tree.unreadableDirectoryCount += 1;
      } else if (!hasErrorCode(error, 'fileNotFound')) {
        throw error;
      }
    }
  }

  while (nextLevel.length > 0) {
    const directories = nextLevel.filter(entry => entry.kind === 'directory');
    tree.levels.push(nextLevel);
    nextLevel = [];
    await runInParallel(directories, scanDirectory);
  }
  return tree;
}

export interface TreeSummary {
  countsByKind: Record<FileKind, number>;
  entryCount: number;
  totalBytes: number;
}

export function summarizeTree({ levels }: RemoteTree): TreeSummary {
  const countsByKind = { file: 0, directory: 0, symlink: 0, special: 0 };
  const entries = levels.flat();
  let totalBytes = 0;
  for (const entry of entries) {
    countsByKind[entry.kind] += 1;
    totalBytes += getContentSize(entry);
  }
  return { countsByKind, entryCount: entries.length, totalBytes };
}

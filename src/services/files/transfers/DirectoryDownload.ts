import type { DeviceFiles } from '../../../types/deviceFiles';
import type { SftpClient } from '../../../types/sftp';
import { AppError, hasErrorCode } from '../../../utils/errors/AppError';
import { isKernelPath } from '../../editor/remoteFile/kernelFiles';
import { assertNotAborted, runInParallel } from '../concurrency';
import { createLocalName, findFreeName } from '../fileNames';
import { getContentSize } from '../listing/entryOrder';
import type { FileEntry } from '../listing/fileEntry';
import { readDirectory } from '../listing/readDirectory';
import { scanTree } from '../operations/remoteTree';
import { getParentPath, joinPath } from '../remotePath';
import { DEVICE_BLOCK_BYTES } from './deviceBlocks';
import { FileDownload } from './FileDownload';

/** The device, or wherever the user copies the directory, may ignore case and Unicode form. */
function getCollisionKey(localPath: string): string {
  return localPath.normalize('NFC').toLowerCase();
}

/**
 * Copies a directory tree to `localPath`, and resumes like FileDownload. A symlink to a file becomes
 * a copy of it. Other symlinks, special files and unreadable entries are skipped and counted.
 */
export class DirectoryDownload {
  skippedCount = 0;
  private remainingFiles: Set<FileDownload> | null = null;
  private completedBytes = 0;

  constructor(
    private readonly deviceFiles: DeviceFiles,
    private readonly remotePath: string,
    private readonly localPath: string,
  ) {}

  get receivedBytes(): number {
    return this.listRemainingFiles().reduce(
      (total, file) => total + file.receivedBytes,
      this.completedBytes,
    );
  }

  get size(): number {
    return this.listRemainingFiles().reduce(
      (total, file) => total + file.size,
      this.completedBytes,
    );
  }

  async copyToDevice(sftp: SftpClient, signal: AbortSignal): Promise<void> {
    // The system may purge the temporary directory between attempts.
    if (!this.remainingFiles || !(await this.deviceFiles.getInfo(this.localPath))) {
      await this.createLocalTree(sftp, signal);
    }
    const copyFile = (file: FileDownload): Promise<void> => this.copyOrSkipFile(file, sftp, signal);
    await runInParallel(
      this.listRemainingFiles().filter(file => file.size <= DEVICE_BLOCK_BYTES),
      copyFile,
    );
    // One large file fills the link by itself.
    await runInParallel(this.listRemainingFiles(), copyFile, 1);
  }

  private listRemainingFiles(): FileDownload[] {
    return Array.from(this.remainingFiles ?? []);
  }

  private async createLocalTree(sftp: SftpClient, signal: AbortSignal): Promise<void> {
    if (isKernelPath(joinPath(await sftp.resolvePath(this.remotePath), ''))) {
      throw new AppError('notDownloadable', `path ${this.remotePath} is a kernel directory`);
    }
    const children: FileEntry[] = [];
    await readDirectory(sftp, this.remotePath, signal, entries => children.push(...entries));
    const tree = await scanTree(sftp, children, { signal });

    const files = new Set<FileDownload>();
    const localPathsByDirectory = new Map<string, string>();
    const collisionKeys = new Set<string>();
    await this.deviceFiles.createDirectory(this.localPath);
    for (const entry of tree.levels.flat()) {
      assertNotAborted(signal);
      const parent = localPathsByDirectory.get(getParentPath(entry.path)) ?? this.localPath;
      const isTaken = (name: string): boolean =>
        collisionKeys.has(getCollisionKey(joinPath(parent, name)));
      const localPath = joinPath(parent, await findFreeName(createLocalName(entry.name), isTaken));
      collisionKeys.add(getCollisionKey(localPath));
      if (entry.kind === 'directory') {
        localPathsByDirectory.set(entry.path, localPath);
        await this.deviceFiles.createDirectory(localPath);
      } else {
        files.add(new FileDownload(this.deviceFiles, entry.path, localPath, getContentSize(entry)));
      }
    }
    this.remainingFiles = files;
    this.completedBytes = 0;
    this.skippedCount = tree.unreadableDirectoryCount;
  }

  private async copyOrSkipFile(
    file: FileDownload,
    sftp: SftpClient,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      await file.copyToDevice(sftp, signal);
      this.completedBytes += file.size;
    } catch (error) {
      if (!hasErrorCode(error, 'notDownloadable', 'permissionDenied', 'fileNotFound')) {
        throw error;
      }
      await this.deviceFiles.removePath(file.localPath);
      this.skippedCount += 1;
    }
    this.remainingFiles?.delete(file);
  }
}

import type { DeviceFiles } from '../../../types/deviceFiles';
import type { PlatformServices } from '../../../types/platformServices';
import type { SftpClient } from '../../../types/sftp';
import { assertNotAborted } from '../concurrency';
import { getFileKind } from '../fileMode';
import { createLocalName, findFreeName } from '../fileNames';
import { getContentSize } from '../listing/entryOrder';
import type { FileEntry } from '../listing/fileEntry';
import { getBaseName, getParentPath, joinPath } from '../remotePath';
import { DEVICE_BLOCK_BYTES } from './deviceBlocks';
import { DirectoryDownload } from './DirectoryDownload';
import { FileDownload } from './FileDownload';
import {
  NameConflictError,
  type TransferAttempt,
  type TransferJob,
  type TransferProgress,
  type TransferResult,
} from './types';

/** Copies a file or a directory into a temporary directory. A download then moves to the Files app. */
export class Download implements TransferJob {
  readonly description: TransferJob['description'];
  readonly isLarge: boolean;

  private readonly deviceFiles: DeviceFiles;
  private readonly stagingDirectory: string;
  private content: FileDownload | DirectoryDownload | null = null;

  constructor(
    { deviceFiles, crypto }: Pick<PlatformServices, 'deviceFiles' | 'crypto'>,
    private readonly entry: FileEntry,
    kind: 'download' | 'share',
  ) {
    this.description = { kind, name: entry.name, remoteDirectory: getParentPath(entry.path) };
    this.isLarge = entry.kind !== 'file' || entry.size > DEVICE_BLOCK_BYTES;
    this.deviceFiles = deviceFiles;
    this.stagingDirectory = joinPath(deviceFiles.temporaryDirectory, crypto.randomUUID());
  }

  getProgress(): TransferProgress {
    return {
      transferredBytes: this.content?.receivedBytes ?? 0,
      totalBytes: this.content?.size ?? getContentSize(this.entry),
    };
  }

  async runAttempt(attempt: TransferAttempt): Promise<Required<TransferResult>> {
    const { sftp, signal } = attempt;
    const isShare = this.description.kind === 'share';
    const stagedPath = joinPath(this.stagingDirectory, createLocalName(this.entry.name));
    this.content ??= await this.createContent(sftp, stagedPath);
    if (!isShare) {
      await this.findDestination(attempt);
    }
    await this.deviceFiles.createDirectory(this.stagingDirectory);
    await this.content.copyToDevice(sftp, signal);
    assertNotAborted(signal);
    const localPath = isShare ? stagedPath : await this.moveToDestination(attempt, stagedPath);
    const skippedCount = this.content instanceof DirectoryDownload ? this.content.skippedCount : 0;
    return { finalName: getBaseName(localPath), localPath, skippedCount };
  }

  removeLocalTemporaryFiles(): Promise<void> {
    return this.deviceFiles.removePath(this.stagingDirectory);
  }

  private async createContent(
    sftp: SftpClient,
    stagedPath: string,
  ): Promise<FileDownload | DirectoryDownload> {
    const { mode, size } =
      this.entry.kind === 'symlink' ? await sftp.getAttributes(this.entry.path) : this.entry;
    return getFileKind(mode) === 'directory'
      ? new DirectoryDownload(this.deviceFiles, this.entry.path, stagedPath)
      : new FileDownload(this.deviceFiles, this.entry.path, stagedPath, size);
  }

  /** Rejects with NameConflictError if the name exists and `conflictChoice` does not settle that. */
  private async findDestination({
    conflictChoice,
  }: TransferAttempt): Promise<{ path: string; isReplacement: boolean }> {
    const { deviceFiles } = this;
    const getPath = (name: string): string => joinPath(deviceFiles.downloadDirectory, name);
    // The Files app never shows a name that starts with a dot, and iOS reserves Documents/Inbox.
    const name = createLocalName(this.entry.name.replace(/^\.|^Inbox$/, '_$&'));
    if (conflictChoice === 'keepBoth') {
      const freeName = await findFreeName(
        name,
        async candidate => (await deviceFiles.getInfo(getPath(candidate))) !== null,
      );
      return { path: getPath(freeName), isReplacement: false };
    }
    const existing = await deviceFiles.getInfo(getPath(name));
    const isDirectory = this.content instanceof DirectoryDownload;
    const canReplace = existing?.isDirectory === isDirectory;
    if (existing && !(conflictChoice === 'replace' && canReplace)) {
      throw new NameConflictError({ ...existing, canReplace });
    }
    return { path: getPath(name), isReplacement: existing !== null };
  }

  /** Looks for the destination again, because another download may have taken the name. */
  private async moveToDestination(attempt: TransferAttempt, stagedPath: string): Promise<string> {
    const { deviceFiles } = this;
    const { path, isReplacement } = await this.findDestination(attempt);
    const backupPath = `${this.stagingDirectory}.old`;
    if (isReplacement) {
      await deviceFiles.movePath(path, backupPath);
    }
    try {
      await deviceFiles.movePath(stagedPath, path);
    } catch (error) {
      if (isReplacement) {
        await deviceFiles.movePath(backupPath, path);
      } else if (await deviceFiles.getInfo(path)) {
        return this.moveToDestination(attempt, stagedPath);
      }
      throw error;
    }
    // The download has succeeded either way, and the system purges the temporary directory.
    await Promise.allSettled([
      deviceFiles.removePath(backupPath),
      this.removeLocalTemporaryFiles(),
    ]);
    return path;
  }
}

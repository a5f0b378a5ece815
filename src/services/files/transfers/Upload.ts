import type { PickedFile } from '../../../types/deviceFiles';
import type { PlatformServices } from '../../../types/platformServices';
import type { SftpClient, SftpHandle } from '../../../types/sftp';
import { AppError, hasErrorCode } from '../../../utils/errors/AppError';
import { assertNotAborted } from '../concurrency';
import { joinPath } from '../remotePath';
import { hasRemotePath, ignoreMissingFile, releaseHandle } from '../sftpAccess';
import { writeRemoteChunks } from '../sftpStreams';
import { BlockReader } from './BlockReader';
import { DEVICE_BLOCK_BYTES, hasSameTail } from './deviceBlocks';
import type { TransferAttempt, TransferJob, TransferProgress, TransferResult } from './types';
import {
  copyOwnerAndMode,
  findUploadTarget,
  replaceRemoteFile,
  settleReplacement,
  type UploadTarget,
} from './uploadTarget';

/** The replacement of a private file must not be readable while it is partial. */
const PRIVATE_MODE = 0o600;

/** Writes a hidden partial file in the destination directory, and renames it when it is complete. */
export class Upload implements TransferJob {
  readonly description: TransferJob['description'];
  readonly isLarge: boolean;

  private readonly partialPath: string;
  private mayHavePartialFile = false;
  /**
   * The server has acknowledged every byte before this offset. The partial file's size is no
   * substitute, because pipelined writes can complete in any order and leave holes.
   */
  private acknowledgedBytes = 0;
  /** Set before the final rename, whose reply a lost connection can swallow. */
  private renameTarget: UploadTarget | null = null;

  constructor(
    private readonly platform: Pick<PlatformServices, 'deviceFiles' | 'crypto'>,
    private readonly file: PickedFile,
    private readonly directory: string,
  ) {
    this.description = { kind: 'upload', name: file.name, remoteDirectory: directory };
    this.isLarge = file.size > DEVICE_BLOCK_BYTES;
    this.partialPath = joinPath(directory, `.rackside-${platform.crypto.randomUUID()}.part`);
  }

  getProgress(): TransferProgress {
    return { transferredBytes: this.acknowledgedBytes, totalBytes: this.file.size };
  }

  async runAttempt(attempt: TransferAttempt): Promise<TransferResult> {
    let target = await this.findCompletedRename(attempt.sftp);
    if (!target) {
      const handle = await this.writePartialFile(attempt);
      // The directory may have changed during the upload. Both requests share one round trip.
      const [, currentTarget] = await Promise.all([
        attempt.sftp.closeHandle(handle),
        this.findTarget(attempt),
      ]);
      target = await this.renamePartialFile(attempt, currentTarget);
    }
    this.renameTarget = null;
    this.mayHavePartialFile = false;
    // The upload has succeeded either way, and the system purges the temporary directory.
    await this.removeLocalTemporaryFiles().catch(() => {});
    return { finalName: target.name };
  }

  removeLocalTemporaryFiles(): Promise<void> {
    return this.platform.deviceFiles.removePath(this.file.path);
  }

  async removeRemoteTemporaryFiles(sftp: SftpClient): Promise<void> {
    if (this.renameTarget) {
      await settleReplacement(sftp, this.partialPath, this.renameTarget.path);
    }
    if (this.mayHavePartialFile) {
      await ignoreMissingFile(sftp.removeFile(this.partialPath));
    }
    this.renameTarget = null;
    this.mayHavePartialFile = false;
    this.acknowledgedBytes = 0;
  }

  private async findCompletedRename(sftp: SftpClient): Promise<UploadTarget | null> {
    const target = this.renameTarget;
    if (!target) {
      return null;
    }
    await settleReplacement(sftp, this.partialPath, target.path);
    if (await hasRemotePath(sftp, this.partialPath)) {
      return null;
    }
    const attributes = await ignoreMissingFile(sftp.getAttributes(target.path));
    if (attributes?.size !== this.file.size) {
      return null;
    }
    const handle = await sftp.openFile(target.path, 'r');
    const isUploadedFile = await this.hasAcknowledgedContent(sftp, handle).finally(() =>
      releaseHandle(sftp, handle),
    );
    return isUploadedFile ? target : null;
  }

  private findTarget(attempt: TransferAttempt): Promise<UploadTarget> {
    return findUploadTarget(attempt, this.directory, this.file.name);
  }

  /** Resolves the handle of the complete file, which the caller closes. */
  private async writePartialFile(attempt: TransferAttempt): Promise<SftpHandle> {
    const { sftp, signal } = attempt;
    const { replacedFile } = await this.findTarget(attempt);
    await this.assertSourceUnchanged();
    const handle =
      (await this.reopenPartialFile(sftp)) ??
      (await this.createPartialFile(sftp, replacedFile ? PRIVATE_MODE : undefined));
    const reader = new BlockReader(this.platform.deviceFiles, this.file, this.acknowledgedBytes);
    try {
      await writeRemoteChunks(
        sftp,
        { handle, start: this.acknowledgedBytes, end: this.file.size },
        {
          readNextBlock: () => reader.readNextBlock(),
          onAcknowledged: position => {
            this.acknowledgedBytes = position;
            assertNotAborted(signal);
          },
        },
      );
      return handle;
    } catch (error) {
      await sftp.closeHandle(handle);
      throw error;
    }
  }

  /** Resolves null if there is nothing to resume from. */
  private async reopenPartialFile(sftp: SftpClient): Promise<SftpHandle | null> {
    const handle =
      this.acknowledgedBytes > 0
        ? await ignoreMissingFile(sftp.openFile(this.partialPath, 'r+'))
        : null;
    if (handle === null || (await this.hasAcknowledgedContent(sftp, handle))) {
      return handle;
    }
    await sftp.closeHandle(handle);
    return null;
  }

  private async createPartialFile(sftp: SftpClient, mode?: number): Promise<SftpHandle> {
    await this.removeRemoteTemporaryFiles(sftp);
    this.mayHavePartialFile = true;
    return sftp.openFile(this.partialPath, 'wx', mode);
  }

  /** Resolves `target`, or the one that replaced it because its name was taken meanwhile. */
  private async renamePartialFile(
    attempt: TransferAttempt,
    target: UploadTarget,
  ): Promise<UploadTarget> {
    const { sftp, signal } = attempt;
    if (target.replacedFile) {
      await copyOwnerAndMode(sftp, this.partialPath, target.replacedFile);
    }
    assertNotAborted(signal);
    this.renameTarget = target;
    if (target.replacedFile) {
      await replaceRemoteFile(sftp, this.partialPath, target.path);
      return target;
    }
    try {
      await sftp.renamePath(this.partialPath, target.path);
      return target;
    } catch (error) {
      const wasNameTaken =
        hasErrorCode(error, 'sftpFailure') && (await hasRemotePath(sftp, target.path));
      if (!wasNameTaken) {
        throw error;
      }
      return this.renamePartialFile(attempt, await this.findTarget(attempt));
    }
  }

  private hasAcknowledgedContent(sftp: SftpClient, handle: SftpHandle): Promise<boolean> {
    const { deviceFiles } = this.platform;
    return hasSameTail(
      { sftp, handle },
      { deviceFiles, path: this.file.path },
      this.acknowledgedBytes,
    );
  }

  /** The source is the app's own copy, so only the system's purge can change it. */
  private async assertSourceUnchanged(): Promise<void> {
    const info = await this.platform.deviceFiles.getInfo(this.file.path);
    if (info?.size !== this.file.size) {
      throw new AppError(
        'uploadSourceMissing',
        `expected size ${this.file.size}, found ${info?.size}`,
      );
    }
  }
}

import type { DeviceFiles } from '../../../types/deviceFiles';
import {
  SFTP_CHUNK_BYTES,
  type SftpAttributes,
  type SftpClient,
  type SftpHandle,
} from '../../../types/sftp';
import { AppError } from '../../../utils/errors/AppError';
import { isKernelPath } from '../../editor/remoteFile/kernelFiles';
import { assertNotAborted } from '../concurrency';
import { getFileKind } from '../fileMode';
import { releaseHandle } from '../sftpAccess';
import { readRemoteChunks } from '../sftpStreams';
import { BlockWriter } from './BlockWriter';
import { hasSameTail } from './deviceBlocks';

/** Copies one regular file to `localPath`. After a failure, `copyToDevice` resumes if the source is unchanged. */
export class FileDownload {
  receivedBytes = 0;
  private modifiedAtSec: number | null = null;

  constructor(
    private readonly deviceFiles: DeviceFiles,
    private readonly remotePath: string,
    readonly localPath: string,
    /** An estimate until `copyToDevice` has examined the source. */
    public size: number,
  ) {}

  async copyToDevice(sftp: SftpClient, signal: AbortSignal): Promise<void> {
    assertNotAborted(signal);
    const [attributes, realPath] = await Promise.all([
      sftp.getAttributes(this.remotePath),
      sftp.resolvePath(this.remotePath),
    ]);
    // Opening a FIFO would block the server's SFTP process, and a kernel file reports a false size.
    if (getFileKind(attributes.mode) !== 'file' || isKernelPath(realPath)) {
      throw new AppError('notDownloadable', `path ${realPath} is not a stored regular file`);
    }
    const handle = await sftp.openFile(this.remotePath, 'r');
    try {
      if (!(await this.canResume(sftp, handle, attributes))) {
        await this.restartFile(attributes);
      }
      await this.appendRemainder(sftp, handle, signal);
      if (this.receivedBytes < this.size || (await this.wasRewritten(sftp, handle))) {
        throw new AppError('transferSourceChanged', `path ${realPath} changed during its download`);
      }
    } finally {
      releaseHandle(sftp, handle);
    }
  }

  private async canResume(
    sftp: SftpClient,
    handle: SftpHandle,
    source: SftpAttributes,
  ): Promise<boolean> {
    const { deviceFiles, localPath, receivedBytes } = this;
    return (
      source.size === this.size &&
      source.modifiedAtSec === this.modifiedAtSec &&
      (await deviceFiles.getInfo(localPath))?.size === receivedBytes &&
      this.matchesSource(sftp, handle, receivedBytes)
    );
  }

  private async restartFile(source: SftpAttributes): Promise<void> {
    await this.deviceFiles.writeFile(this.localPath, new Uint8Array());
    this.receivedBytes = 0;
    this.size = source.size;
    this.modifiedAtSec = source.modifiedAtSec;
  }

  private async appendRemainder(
    sftp: SftpClient,
    handle: SftpHandle,
    signal: AbortSignal,
  ): Promise<void> {
    const writer = new BlockWriter(this.deviceFiles, this.localPath);
    await readRemoteChunks(sftp, { handle, start: this.receivedBytes, end: this.size }, bytes => {
      assertNotAborted(signal);
      this.receivedBytes += bytes.length;
      return writer.writeChunk(bytes);
    }).finally(() => writer.flushChunks());
  }

  /**
   * A file that only grew, as a log does, counts as unchanged: the copy ends at its earlier size. A
   * larger file whose first chunk differs from the copy has been rewritten instead.
   */
  private async wasRewritten(sftp: SftpClient, handle: SftpHandle): Promise<boolean> {
    const { size, modifiedAtSec } = await sftp.getAttributes(this.remotePath);
    if (size > this.size) {
      return !(await this.matchesSource(sftp, handle, Math.min(this.size, SFTP_CHUNK_BYTES)));
    }
    return size < this.size || modifiedAtSec !== this.modifiedAtSec;
  }

  /** Compares the chunk that ends at `position`. */
  private matchesSource(sftp: SftpClient, handle: SftpHandle, position: number): Promise<boolean> {
    const { deviceFiles, localPath } = this;
    return hasSameTail({ sftp, handle }, { deviceFiles, path: localPath }, position);
  }
}

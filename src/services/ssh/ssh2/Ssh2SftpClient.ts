import type { Attributes, FileEntry, SFTPWrapper } from 'ssh2';
import type {
  SftpAttributes,
  SftpClient,
  SftpEntry,
  SftpHandle,
  SftpOpenFlags,
} from '../../../types/sftp';
import { decodePath, encodePath } from '../../../utils/pathEncoding';
import { convertSftpError, type Ssh2Error } from './convertErrors';
import type { PendingRequests, RequestCallback } from './PendingRequests';
import { toBuffer } from './Ssh2Channel';

const SFTP_STATUS_EOF = 1;

/** A server may omit any attribute. */
function convertAttributes(attributes: Partial<Attributes>): SftpAttributes {
  const { mode = 0, size = 0, uid = 0, gid = 0, mtime = 0 } = attributes;
  return { mode, size, uid, gid, modifiedAtSec: mtime };
}

export class Ssh2SftpClient implements SftpClient {
  private readonly serverHandles = new Map<SftpHandle, Buffer>();
  private nextHandle = 1;

  constructor(
    private readonly sftp: SFTPWrapper,
    private readonly requests: PendingRequests,
  ) {
    sftp.encodePath = encodePath;
    sftp.decodePath = decodePath;
  }

  resolvePath(path: string): Promise<string> {
    return this.sendRequest(callback => this.sftp.realpath(path, callback));
  }

  async getAttributes(path: string): Promise<SftpAttributes> {
    return convertAttributes(
      await this.sendRequest<Attributes>(callback => this.sftp.stat(path, callback)),
    );
  }

  async getLinkAttributes(path: string): Promise<SftpAttributes> {
    return convertAttributes(
      await this.sendRequest<Attributes>(callback => this.sftp.lstat(path, callback)),
    );
  }

  readLink(path: string): Promise<string> {
    return this.sendRequest(callback => this.sftp.readlink(path, callback));
  }

  setMode(path: string, mode: number): Promise<void> {
    return this.sendRequest(callback => this.sftp.chmod(path, mode, callback));
  }

  setOwner(path: string, uid: number, gid: number): Promise<void> {
    return this.sendRequest(callback => this.sftp.chown(path, uid, gid, callback));
  }

  openDirectory(path: string): Promise<SftpHandle> {
    return this.openHandle(callback => this.sftp.opendir(path, callback));
  }

  async readDirectory(handle: SftpHandle): Promise<SftpEntry[] | null> {
    const entries = await this.sendRequest<FileEntry[] | null>(callback =>
      this.sftp.readdir(this.getServerHandle(handle), (error: Ssh2Error | undefined, list) =>
        error?.code === SFTP_STATUS_EOF ? callback(null, null) : callback(error, list),
      ),
    );
    return (
      entries?.map(({ filename, longname, attrs }) => ({
        name: filename,
        longName: longname,
        attributes: convertAttributes(attrs),
      })) ?? null
    );
  }

  openFile(path: string, flags: SftpOpenFlags, creationMode?: number): Promise<SftpHandle> {
    return this.openHandle(callback =>
      this.sftp.open(path, flags, { mode: creationMode }, callback),
    );
  }

  async readChunk(handle: SftpHandle, position: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(length);
    if (length === 0) {
      return bytes;
    }
    const byteCount = await this.sendRequest<number>(callback =>
      this.sftp.read(this.getServerHandle(handle), toBuffer(bytes), 0, length, position, callback),
    );
    return bytes.subarray(0, byteCount);
  }

  async writeChunk(handle: SftpHandle, position: number, bytes: Uint8Array): Promise<void> {
    const buffer = toBuffer(bytes);
    await this.sendRequest(callback =>
      this.sftp.write(this.getServerHandle(handle), buffer, 0, buffer.length, position, callback),
    );
  }

  truncateFile(handle: SftpHandle, size: number): Promise<void> {
    return this.sendRequest(callback =>
      this.sftp.fsetstat(this.getServerHandle(handle), { size }, callback),
    );
  }

  closeHandle(handle: SftpHandle): Promise<void> {
    return this.sendRequest(callback => {
      this.sftp.close(this.getServerHandle(handle), callback);
      this.serverHandles.delete(handle);
    });
  }

  createDirectory(path: string, mode?: number): Promise<void> {
    return this.sendRequest(callback => this.sftp.mkdir(path, { mode }, callback));
  }

  removeDirectory(path: string): Promise<void> {
    return this.sendRequest(callback => this.sftp.rmdir(path, callback));
  }

  removeFile(path: string): Promise<void> {
    return this.sendRequest(callback => this.sftp.unlink(path, callback));
  }

  renamePath(sourcePath: string, destinationPath: string): Promise<void> {
    return this.sendRequest(callback => this.sftp.rename(sourcePath, destinationPath, callback));
  }

  replacePath(sourcePath: string, destinationPath: string): Promise<void> {
    return this.sendRequest(callback =>
      this.sftp.ext_openssh_rename(sourcePath, destinationPath, callback),
    );
  }

  private sendRequest<Result = void>(
    startRequest: (callback: RequestCallback<Result>) => void,
  ): Promise<Result> {
    return this.requests.sendRequest(startRequest, convertSftpError);
  }

  private async openHandle(
    startRequest: (callback: RequestCallback<Buffer>) => void,
  ): Promise<SftpHandle> {
    const handle = this.nextHandle++;
    this.serverHandles.set(handle, await this.sendRequest(startRequest));
    return handle;
  }

  private getServerHandle(handle: SftpHandle): Buffer {
    const serverHandle = this.serverHandles.get(handle);
    if (!serverHandle) {
      throw new RangeError(`SFTP handle ${handle} is not open`);
    }
    return serverHandle;
  }
}

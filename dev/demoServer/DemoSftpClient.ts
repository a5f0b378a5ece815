import { posix } from 'node:path';
import type {
  SftpAttributes,
  SftpClient,
  SftpEntry,
  SftpHandle,
  SftpOpenFlags,
} from '../../src/types/sftp';
import { AppError } from '../../src/utils/errors/AppError';
import type { ErrorCode } from '../../src/utils/errors/errorMessages';
import {
  formatLongName,
  getModeWithType,
  getNodeSize,
  getUserId,
  readNodeRange,
  resizeNode,
  writeNodeRange,
} from './FileNode';
import type { FileNode } from './FileNode';
import { FileSystemError } from './UserFileSystem';
import type { UserFileSystem } from './UserFileSystem';

/** As in OpenSSH's sftp-server, like the error codes below. */
const ENTRIES_PER_READ = 100;
const ERROR_CODES: Partial<Record<FileSystemError['code'], ErrorCode>> = {
  EACCES: 'permissionDenied',
  ELOOP: 'fileNotFound',
  ENOENT: 'fileNotFound',
  ENOTDIR: 'fileNotFound',
};
const UMASK = 0o022;

function describeNode(node: FileNode): SftpAttributes {
  return {
    mode: getModeWithType(node),
    size: getNodeSize(node),
    uid: getUserId(node.owner),
    gid: getUserId(node.group),
    modifiedAtSec: Math.floor(node.modifiedAt.getTime() / 1000),
  };
}

function getByHandle<Value>(values: Map<SftpHandle, Value>, handle: SftpHandle): Value {
  const value = values.get(handle);
  if (!value) {
    throw new AppError('sftpFailure', `handle ${handle} is not open`);
  }
  return value;
}

export class DemoSftpClient implements SftpClient {
  private readonly openFiles = new Map<SftpHandle, FileNode>();
  private readonly unreadEntries = new Map<SftpHandle, [string, FileNode][]>();
  private lastHandle = 0;

  constructor(
    private readonly files: UserFileSystem,
    private readonly homeDirectory: string,
    private readonly assertConnected: () => void,
  ) {}

  /** As with OpenSSH, the last component of `path` need not exist. */
  resolvePath(path: string): Promise<string> {
    const absolutePath = this.getAbsolutePath(path);
    const { dir, base } = posix.parse(absolutePath);
    return this.runRequest(() =>
      this.files.hasPath(absolutePath)
        ? this.files.getRealPath(absolutePath)
        : posix.join(this.files.getRealPath(dir), base),
    );
  }

  getAttributes(path: string): Promise<SftpAttributes> {
    return this.runRequest(() => describeNode(this.files.getNode(this.getAbsolutePath(path))));
  }

  getLinkAttributes(path: string): Promise<SftpAttributes> {
    return this.runRequest(() => describeNode(this.files.getLinkNode(this.getAbsolutePath(path))));
  }

  readLink(path: string): Promise<string> {
    return this.runRequest(() => this.files.readLink(this.getAbsolutePath(path)));
  }

  setMode(path: string, mode: number): Promise<void> {
    return this.runRequest(() => this.files.setMode(this.getAbsolutePath(path), mode));
  }

  /** The demo account is not root, so it can only confirm the current owner and group. */
  async setOwner(path: string, uid: number, gid: number): Promise<void> {
    const attributes = await this.getAttributes(path);
    if (attributes.uid !== uid || attributes.gid !== gid) {
      throw new AppError('permissionDenied', `cannot change the owner of ${path} to ${uid}:${gid}`);
    }
  }

  openDirectory(path: string): Promise<SftpHandle> {
    return this.runRequest(() => {
      const entries = this.files.listDirectory(this.getAbsolutePath(path));
      this.unreadEntries.set(++this.lastHandle, entries);
      return this.lastHandle;
    });
  }

  readDirectory(handle: SftpHandle): Promise<SftpEntry[] | null> {
    return this.runRequest(() => {
      const entries = getByHandle(this.unreadEntries, handle)
        .splice(0, ENTRIES_PER_READ)
        .map(([name, node]) => ({
          name,
          longName: formatLongName(node, name),
          attributes: describeNode(node),
        }));
      return entries.length > 0 ? entries : null;
    });
  }

  openFile(path: string, flags: SftpOpenFlags, creationMode: number = 0o666): Promise<SftpHandle> {
    const absolutePath = this.getAbsolutePath(path);
    const mode = creationMode & ~UMASK;
    const openers: Record<SftpOpenFlags, () => FileNode> = {
      r: () => this.files.openFile(absolutePath, 'read'),
      'r+': () => this.files.openFile(absolutePath, 'write'),
      w: () => this.files.openEmptyFile(absolutePath, mode),
      wx: () => this.files.createEntry(absolutePath, 'file', { mode }),
    };
    return this.runRequest(() => {
      this.openFiles.set(++this.lastHandle, openers[flags]());
      return this.lastHandle;
    });
  }

  readChunk(handle: SftpHandle, position: number, length: number): Promise<Uint8Array> {
    return this.runRequest(
      () => new Uint8Array(readNodeRange(getByHandle(this.openFiles, handle), position, length)),
    );
  }

  writeChunk(handle: SftpHandle, position: number, bytes: Uint8Array): Promise<void> {
    return this.runRequest(() =>
      writeNodeRange(getByHandle(this.openFiles, handle), position, bytes),
    );
  }

  truncateFile(handle: SftpHandle, size: number): Promise<void> {
    return this.runRequest(() => resizeNode(getByHandle(this.openFiles, handle), size));
  }

  closeHandle(handle: SftpHandle): Promise<void> {
    return this.runRequest(() => {
      this.openFiles.delete(handle);
      this.unreadEntries.delete(handle);
    });
  }

  createDirectory(path: string, mode: number = 0o777): Promise<void> {
    return this.runRequest(() => {
      this.files.createEntry(this.getAbsolutePath(path), 'directory', { mode: mode & ~UMASK });
    });
  }

  removeDirectory(path: string): Promise<void> {
    return this.runRequest(() => {
      if (this.files.getLinkNode(this.getAbsolutePath(path)).type !== 'directory') {
        throw new FileSystemError('ENOTDIR', path);
      }
      this.files.removeEntry(this.getAbsolutePath(path));
    });
  }

  removeFile(path: string): Promise<void> {
    return this.runRequest(() => {
      if (this.files.getLinkNode(this.getAbsolutePath(path)).type === 'directory') {
        throw new FileSystemError('EISDIR', path);
      }
      this.files.removeEntry(this.getAbsolutePath(path));
    });
  }

  renamePath(sourcePath: string, destinationPath: string): Promise<void> {
    return this.runRequest(() => {
      if (this.files.findLinkNode(this.getAbsolutePath(destinationPath))) {
        throw new FileSystemError('EEXIST', destinationPath);
      }
      this.files.moveEntry(this.getAbsolutePath(sourcePath), this.getAbsolutePath(destinationPath));
    });
  }

  replacePath(sourcePath: string, destinationPath: string): Promise<void> {
    return this.runRequest(() =>
      this.files.moveEntry(this.getAbsolutePath(sourcePath), this.getAbsolutePath(destinationPath)),
    );
  }

  private getAbsolutePath(path: string): string {
    return posix.resolve(this.homeDirectory, path);
  }

  private async runRequest<Result>(operation: () => Result): Promise<Result> {
    this.assertConnected();
    try {
      return operation();
    } catch (error) {
      if (error instanceof FileSystemError) {
        throw new AppError(ERROR_CODES[error.code] ?? 'sftpFailure', error.message);
      }
      throw error;
    }
  }
}

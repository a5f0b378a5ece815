import { posix } from 'node:path';
import type { BufferEncoding, FileContent, FsStat, IFileSystem } from 'just-bash';
import { getNodeSize, readNodeRange, writeNodeRange } from './FileNode';
import type { FileNode } from './FileNode';
import { FileSystemError } from './UserFileSystem';
import type { UserFileSystem } from './UserFileSystem';

type EncodingOption = BufferEncoding | { encoding?: BufferEncoding | null } | undefined;

/** Write-only files by path. Each passes what is written to its function. */
export type OutputDevices = Record<string, (bytes: Uint8Array) => void>;

/** just-bash reads a file whole, so its commands see only this much of a virtual file. */
const MAX_VIRTUAL_READ_BYTES = 4 * 1024 * 1024;

function getEncoding(option: EncodingOption): BufferEncoding {
  return (typeof option === 'string' ? option : option?.encoding) ?? 'utf8';
}

function encodeContent(content: FileContent, option: EncodingOption): Uint8Array {
  return typeof content === 'string' ? Buffer.from(content, getEncoding(option)) : content;
}

function describeNode(node: FileNode): FsStat {
  return {
    isFile: node.type === 'file',
    isDirectory: node.type === 'directory',
    isSymbolicLink: node.type === 'symlink',
    mode: node.mode,
    size: getNodeSize(node),
    mtime: node.modifiedAt,
    identity: String(node.inode),
  };
}

function readWholeFile(files: UserFileSystem, path: string): Buffer {
  const node = files.openFile(path, 'read');
  const virtualLength = MAX_VIRTUAL_READ_BYTES - (MAX_VIRTUAL_READ_BYTES % node.content.length);
  return readNodeRange(node, 0, node.virtualSize === undefined ? Infinity : virtualLength);
}

function createDirectories(files: UserFileSystem, path: string): void {
  if (!files.hasPath(path)) {
    createDirectories(files, posix.dirname(path));
    files.createEntry(path, 'directory');
  }
}

function removeTree(files: UserFileSystem, path: string): void {
  [...files.getLinkNode(path).children.keys()].forEach(name =>
    removeTree(files, posix.join(path, name)),
  );
  files.removeEntry(path);
}

function copyTree(files: UserFileSystem, sourcePath: string, destinationPath: string): void {
  if (files.getNode(sourcePath).type === 'directory') {
    const entries = files.listDirectory(sourcePath);
    createDirectories(files, destinationPath);
    entries.forEach(([name]) =>
      copyTree(files, posix.join(sourcePath, name), posix.join(destinationPath, name)),
    );
    return;
  }
  const { content, virtualSize, mode } = files.openFile(sourcePath, 'read');
  const copy = files.openEmptyFile(destinationPath, mode);
  Object.assign(copy, { content: Buffer.from(content), virtualSize });
}

/** Adapts `files` to the file system interface of just-bash. */
export function createShellFileSystem(files: UserFileSystem, devices: OutputDevices): IFileSystem {
  function writeBytes(path: string, bytes: Uint8Array, isAppend: boolean): void {
    if (path in devices) {
      devices[path](bytes);
      return;
    }
    const node =
      isAppend && files.hasPath(path) ? files.openFile(path, 'write') : files.openEmptyFile(path);
    writeNodeRange(node, getNodeSize(node), bytes);
  }

  return {
    readFile: async (path, option) => readWholeFile(files, path).toString(getEncoding(option)),
    readFileBuffer: async path => readWholeFile(files, path),
    writeFile: async (path, content, option) =>
      writeBytes(path, encodeContent(content, option), false),
    appendFile: async (path, content, option) =>
      writeBytes(path, encodeContent(content, option), true),
    exists: async path => files.hasPath(path),
    stat: async path => describeNode(files.getNode(path)),
    lstat: async path => describeNode(files.getLinkNode(path)),
    realpath: async path => files.getRealPath(path),
    readlink: async path => files.readLink(path),
    readdir: async path => files.listDirectory(path).map(([name]) => name),
    resolvePath: (base, path) => posix.resolve(base, path),
    getAllPaths: () => [],
    chmod: async (path, mode) => files.setMode(path, mode),
    cp: async (sourcePath, destinationPath) => copyTree(files, sourcePath, destinationPath),
    mv: async (sourcePath, destinationPath) => files.moveEntry(sourcePath, destinationPath),
    link: async (existingPath, path) => files.linkNode(path, files.getNode(existingPath)),
    async symlink(target, path) {
      files.createEntry(path, 'symlink', { content: Buffer.from(target) });
    },
    async createExclusive(path, { mode, directory }) {
      files.createEntry(path, directory ? 'directory' : 'file', { mode });
    },
    async mkdir(path, options) {
      if (options?.recursive) {
        createDirectories(files, path);
      } else {
        files.createEntry(path, 'directory');
      }
    },
    async rm(path, options) {
      try {
        return options?.recursive ? removeTree(files, path) : files.removeEntry(path);
      } catch (error) {
        if (!(options?.force && error instanceof FileSystemError && error.code === 'ENOENT')) {
          throw error;
        }
      }
    },
    async utimes(path, _accessedAt, modifiedAt) {
      files.getNode(path).modifiedAt = modifiedAt;
    },
  };
}

import { posix } from 'node:path';
import { createNode, resizeNode } from './FileNode';
import type { FileNode } from './FileNode';

const ERROR_DESCRIPTIONS = {
  EACCES: 'Permission denied',
  EEXIST: 'File exists',
  EINVAL: 'Invalid argument',
  EISDIR: 'Is a directory',
  ELOOP: 'Too many levels of symbolic links',
  ENOENT: 'No such file or directory',
  ENOTDIR: 'Not a directory',
  ENOTEMPTY: 'Directory not empty',
};
const ACCESS_BITS = { read: 4, write: 2, search: 1 };

/** Linux's own limit. */
const MAX_SYMLINK_DEPTH = 40;

export class FileSystemError extends Error {
  readonly description: string;

  constructor(
    readonly code: keyof typeof ERROR_DESCRIPTIONS,
    readonly path: string,
  ) {
    super(`${code}: ${ERROR_DESCRIPTIONS[code].toLowerCase()}, '${path}'`);
    this.description = ERROR_DESCRIPTIONS[code];
  }
}

/** A host's file tree with one account's permissions. All paths are absolute. */
export class UserFileSystem {
  constructor(
    private readonly root: FileNode,
    readonly username: string,
  ) {}

  /** Follows symlinks. */
  getNode(path: string): FileNode {
    return this.resolveNode(path).node;
  }

  /** Does not follow a symlink at the end of `path`. */
  getLinkNode(path: string): FileNode {
    return this.findLinkNode(path) ?? this.getNode(path);
  }

  findLinkNode(path: string): FileNode | undefined {
    return this.getDirectory(posix.dirname(path), 'search').children.get(posix.basename(path));
  }

  getRealPath(path: string): string {
    return this.resolveNode(path).realPath;
  }

  hasPath(path: string): boolean {
    try {
      return Boolean(this.getNode(path));
    } catch {
      return false;
    }
  }

  /** Every login account is in the group `adm`, which may read logs. */
  hasAccess(node: FileNode, access: keyof typeof ACCESS_BITS): boolean {
    const groupShift = [this.username, 'adm'].includes(node.group) ? 3 : 0;
    const shift = node.owner === this.username ? 6 : groupShift;
    return this.username === 'root' || Boolean((node.mode >> shift) & ACCESS_BITS[access]);
  }

  listDirectory(path: string): [name: string, node: FileNode][] {
    const entries = [...this.getDirectory(path, 'read').children];
    return entries.sort(([first], [second]) => (first < second ? -1 : 1));
  }

  readLink(path: string): string {
    const node = this.getLinkNode(path);
    if (node.type !== 'symlink') {
      throw new FileSystemError('EINVAL', path);
    }
    return node.content.toString();
  }

  openFile(path: string, access: 'read' | 'write'): FileNode {
    const node = this.getNode(path);
    if (node.type === 'directory') {
      throw new FileSystemError('EISDIR', path);
    }
    this.assertAccess(node, access, path);
    return node;
  }

  /** Creates the file or truncates it. */
  openEmptyFile(path: string, creationMode: number = 0o644): FileNode {
    if (!this.hasPath(path)) {
      return this.createEntry(path, 'file', { mode: creationMode });
    }
    const node = this.openFile(path, 'write');
    resizeNode(node, 0);
    return node;
  }

  createEntry(path: string, type: FileNode['type'], fields: Partial<FileNode> = {}): FileNode {
    const node = createNode(type, { owner: this.username, ...fields });
    this.linkNode(path, node);
    return node;
  }

  linkNode(path: string, node: FileNode): void {
    if (path === '/' || this.findLinkNode(path)) {
      throw new FileSystemError('EEXIST', path);
    }
    this.openParentEntries(path).set(posix.basename(path), node);
  }

  removeEntry(path: string): void {
    if (this.getLinkNode(path).children.size > 0) {
      throw new FileSystemError('ENOTEMPTY', path);
    }
    this.openParentEntries(path).delete(posix.basename(path));
  }

  /** Replaces `destinationPath`, as rename(2) does. */
  moveEntry(sourcePath: string, destinationPath: string): void {
    const node = this.getLinkNode(sourcePath);
    const replacedNode = this.findLinkNode(destinationPath);
    if (destinationPath.startsWith(`${sourcePath}/`)) {
      throw new FileSystemError('EINVAL', destinationPath);
    }
    if (replacedNode && [node.type, replacedNode.type].includes('directory')) {
      throw new FileSystemError('EEXIST', destinationPath);
    }
    const destinationEntries = this.openParentEntries(destinationPath);
    this.openParentEntries(sourcePath).delete(posix.basename(sourcePath));
    destinationEntries.set(posix.basename(destinationPath), node);
  }

  setMode(path: string, mode: number): void {
    const node = this.getNode(path);
    if (!['root', node.owner].includes(this.username)) {
      throw new FileSystemError('EACCES', path);
    }
    node.mode = mode & 0o7777;
  }

  private assertAccess(node: FileNode, access: keyof typeof ACCESS_BITS, path: string): void {
    if (!this.hasAccess(node, access)) {
      throw new FileSystemError('EACCES', path);
    }
  }

  private getDirectory(path: string, access: keyof typeof ACCESS_BITS): FileNode {
    const node = this.getNode(path);
    if (node.type !== 'directory') {
      throw new FileSystemError('ENOTDIR', path);
    }
    this.assertAccess(node, access, path);
    return node;
  }

  private openParentEntries(path: string): Map<string, FileNode> {
    const parent = this.getDirectory(posix.dirname(path), 'write');
    parent.modifiedAt = new Date();
    return parent.children;
  }

  private resolveNode(path: string, depth: number = 0): { node: FileNode; realPath: string } {
    if (depth > MAX_SYMLINK_DEPTH) {
      throw new FileSystemError('ELOOP', path);
    }
    let current = { node: this.root, realPath: '/' };
    for (const name of posix.resolve('/', path).split('/').filter(Boolean)) {
      if (current.node.type !== 'directory') {
        throw new FileSystemError('ENOTDIR', path);
      }
      this.assertAccess(current.node, 'search', path);
      const node = current.node.children.get(name);
      if (!node) {
        throw new FileSystemError('ENOENT', path);
      }
      current =
        node.type === 'symlink'
          ? this.resolveNode(posix.resolve(current.realPath, node.content.toString()), depth + 1)
          : { node, realPath: posix.join(current.realPath, name) };
    }
    return current;
  }
}

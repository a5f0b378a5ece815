import { randomInt } from 'node:crypto';
import { constants } from 'node:fs';
import { format } from 'date-fns/format';

/** A file, directory or symlink of a demo host. */
export interface FileNode {
  type: 'file' | 'directory' | 'symlink';
  inode: number;
  /** The permission bits, without the file type. */
  mode: number;
  owner: string;
  group: string;
  modifiedAt: Date;
  /** A file's bytes, or a symlink's target. */
  content: Buffer;
  /** Makes `content` repeat up to this size, so that a huge file costs no memory. */
  virtualSize?: number;
  /** Replaces `content` at each read, as in /proc. */
  generateContent?: () => string;
  children: Map<string, FileNode>;
}

const DIRECTORY_SIZE_BYTES = 4096;
const DEFAULT_MODES = { file: 0o644, directory: 0o755, symlink: 0o777 };
const TYPE_LETTERS = { file: '-', directory: 'd', symlink: 'l' };
const TYPE_BITS = {
  file: constants.S_IFREG,
  directory: constants.S_IFDIR,
  symlink: constants.S_IFLNK,
};
const SYSTEM_USER_IDS: Record<string, number> = { root: 0, adm: 4, 'www-data': 33, orders: 998 };
const LOGIN_USER_ID = 1000;

/** Each account has a group of the same name and ID. */
export function getUserId(name: string): number {
  return SYSTEM_USER_IDS[name] ?? LOGIN_USER_ID;
}

export function createNode(type: FileNode['type'], fields: Partial<FileNode> = {}): FileNode {
  const { owner = 'root' } = fields;
  return {
    type,
    inode: randomInt(2 ** 40),
    mode: DEFAULT_MODES[type],
    owner,
    group: owner,
    modifiedAt: new Date(),
    content: Buffer.alloc(0),
    children: new Map(),
    ...fields,
  };
}

export function getNodeSize(node: FileNode): number {
  return node.type === 'directory'
    ? DIRECTORY_SIZE_BYTES
    : (node.virtualSize ?? node.content.length);
}

export function getTreeSize(node: FileNode): number {
  const childSizes = [...node.children.values()].map(getTreeSize);
  return childSizes.reduce((total, size) => total + size, getNodeSize(node));
}

/** Returns `st_mode`. */
export function getModeWithType(node: FileNode): number {
  return TYPE_BITS[node.type] | node.mode;
}

export function readNodeRange(node: FileNode, position: number, length: number): Buffer {
  const content = node.generateContent ? Buffer.from(node.generateContent()) : node.content;
  if (node.virtualSize === undefined) {
    return Buffer.from(content.subarray(position, position + length));
  }
  const offset = position % content.length;
  const pattern = Buffer.concat([content.subarray(offset), content.subarray(0, offset)]);
  return Buffer.alloc(Math.max(0, Math.min(length, node.virtualSize - position)), pattern);
}

export function resizeNode(node: FileNode, size: number): void {
  const content = node.virtualSize === undefined ? node.content : readNodeRange(node, 0, size);
  node.content = Buffer.concat([content], size);
  node.virtualSize = undefined;
  node.modifiedAt = new Date();
}

export function writeNodeRange(node: FileNode, position: number, bytes: Uint8Array): void {
  resizeNode(node, Math.max(getNodeSize(node), position + bytes.length));
  node.content.set(bytes, position);
}

/** Returns the line that `ls -l` prints. */
export function formatLongName(
  node: FileNode,
  name: string,
  sizeText: string = String(getNodeSize(node)),
): string {
  const permissions = [...'rwxrwxrwx'].map((letter, index) =>
    node.mode & (0o400 >> index) ? letter : '-',
  );
  return [
    TYPE_LETTERS[node.type] + permissions.join(''),
    node.type === 'directory' ? 2 : 1,
    node.owner.padEnd(8),
    node.group.padEnd(8),
    sizeText.padStart(8),
    format(node.modifiedAt, 'MMM dd HH:mm').replace(/ 0(\d) /, '  $1 '),
    name,
  ].join(' ');
}

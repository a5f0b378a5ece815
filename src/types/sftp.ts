export interface SftpAttributes {
  /** The file type and permission bits, as in `st_mode`. */
  mode: number;
  size: number;
  uid: number;
  gid: number;
  modifiedAtSec: number;
}

export interface SftpEntry {
  name: string;
  /** The server's `ls -l` line, the only source of owner and group names in SFTP 3. */
  longName: string;
  attributes: SftpAttributes;
}

/** Identifies an open file or directory within its client. */
export type SftpHandle = number;

/** As in `fs.open`: read, read and write, create or truncate, create exclusively. */
export type SftpOpenFlags = 'r' | 'r+' | 'w' | 'wx';

/** The largest read or write that every SFTP server must accept. */
export const SFTP_CHUNK_BYTES = 32 * 1024;

/**
 * One method per SFTP request. Requests are sent in call order and may overlap, which is how
 * callers pipeline them. A failure is an AppError with code `fileNotFound`, `permissionDenied`,
 * `sftpUnsupported`, `sftpFailure` or `connectionLost`.
 */
export interface SftpClient {
  resolvePath(path: string): Promise<string>;
  /** Follows symlinks. */
  getAttributes(path: string): Promise<SftpAttributes>;
  /** Does not follow symlinks. */
  getLinkAttributes(path: string): Promise<SftpAttributes>;
  readLink(path: string): Promise<string>;
  setMode(path: string, mode: number): Promise<void>;
  setOwner(path: string, uid: number, gid: number): Promise<void>;
  openDirectory(path: string): Promise<SftpHandle>;
  /** Resolves the next entries, without `.` and `..`, or null at the end. */
  readDirectory(handle: SftpHandle): Promise<SftpEntry[] | null>;
  openFile(path: string, flags: SftpOpenFlags, creationMode?: number): Promise<SftpHandle>;
  /** Resolves at most `length` bytes, and none at the end of the file. */
  readChunk(handle: SftpHandle, position: number, length: number): Promise<Uint8Array>;
  writeChunk(handle: SftpHandle, position: number, bytes: Uint8Array): Promise<void>;
  truncateFile(handle: SftpHandle, size: number): Promise<void>;
  closeHandle(handle: SftpHandle): Promise<void>;
  createDirectory(path: string, mode?: number): Promise<void>;
  removeDirectory(path: string): Promise<void>;
  removeFile(path: string): Promise<void>;
  /** Fails if `destinationPath` exists. */
  renamePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces `destinationPath` atomically. Fails with `sftpUnsupported` without posix-rename. */
  replacePath(sourcePath: string, destinationPath: string): Promise<void>;
}

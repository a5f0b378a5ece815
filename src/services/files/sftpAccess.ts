import type { SftpClient, SftpHandle } from '../../types/sftp';
import { hasErrorCode } from '../../utils/errors/AppError';

/** The SFTP client of one server. It never starts a login. */
export interface SftpSource {
  isConnected(): boolean;
  /** Rejects with `connectionLost` unless the server is connected. */
  getSftp(): Promise<SftpClient>;
}

/** Resolves null if `request` fails with `fileNotFound`. */
export async function ignoreMissingFile<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'fileNotFound')) {
      return null;
    }
    throw error;
  }
}

/** A broken symlink counts as existing. */
export async function hasRemotePath(sftp: SftpClient, path: string): Promise<boolean> {
  return (await ignoreMissingFile(sftp.getLinkAttributes(path))) !== null;
}

/** Closes a handle that was only read. The reply cannot change any result, so nothing waits for it. */
export function releaseHandle(sftp: SftpClient, handle: SftpHandle): void {
  sftp.closeHandle(handle).catch(() => {});
}

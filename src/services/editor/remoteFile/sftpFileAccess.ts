import { SFTP_CHUNK_BYTES } from '../../../types/sftp';
import type { SftpClient, SftpHandle } from '../../../types/sftp';
import { concatenateBytes } from '../../../utils/bytes';
import { AppError, hasErrorCode } from '../../../utils/errors/AppError';
import { getFileKind, PERMISSION_BITS } from '../../files/fileMode';
import { releaseHandle } from '../../files/sftpAccess';
import { readRemoteRange, writeRemoteRange } from '../../files/sftpStreams';
import { isBinary, MAX_WHOLE_FILE_BYTES, TAIL_BYTES } from './fileContent';
import type { FileWrite, RemoteFileBytes } from './fileContent';
import { assertFiniteFile, isKernelPath } from './kernelFiles';

/** Reads to the real end: a file in /proc reports size 0, and a log can grow meanwhile. */
async function readRemainder(
  sftp: SftpClient,
  handle: SftpHandle,
  head: Uint8Array,
  size: number,
): Promise<Uint8Array> {
  const chunks = [head];
  let position = head.length;
  let hasMore = head.length === SFTP_CHUNK_BYTES;
  while (hasMore && position <= MAX_WHOLE_FILE_BYTES) {
    const length = Math.max(0, size - position) + SFTP_CHUNK_BYTES;
    const chunk = await readRemoteRange(sftp, handle, position, length);
    chunks.push(chunk);
    position += chunk.length;
    hasMore = chunk.length === length;
  }
  return concatenateBytes(chunks);
}

export async function readFileWithSftp(sftp: SftpClient, path: string): Promise<RemoteFileBytes> {
  const [{ mode, size }, realPath] = await Promise.all([
    sftp.getAttributes(path),
    sftp.resolvePath(path),
  ]);
  // Opening a FIFO would block the server's SFTP process, which every feature shares.
  if (getFileKind(mode) !== 'file') {
    throw new AppError('notRegularFile', `the file has mode ${mode.toString(8)}`);
  }
  assertFiniteFile(realPath);
  const attributes = { size, mode: mode & PERMISSION_BITS, isKernelFile: isKernelPath(realPath) };
  const handle = await sftp.openFile(path, 'r');
  try {
    const head = await readRemoteRange(sftp, handle, 0, SFTP_CHUNK_BYTES);
    if (isBinary(head)) {
      return { ...attributes, bytes: head, isTail: false };
    }
    const isTail = size > MAX_WHOLE_FILE_BYTES;
    const bytes = isTail
      ? await readRemoteRange(sftp, handle, size - TAIL_BYTES, TAIL_BYTES)
      : await readRemainder(sftp, handle, head, size);
    return { ...attributes, bytes, isTail };
  } finally {
    releaseHandle(sftp, handle);
  }
}

/** Some restricted servers refuse to set a size. There, only opening with `w` shortens a file. */
async function shortenFile(
  sftp: SftpClient,
  handle: SftpHandle,
  { path, bytes }: FileWrite,
): Promise<void> {
  try {
    await sftp.truncateFile(handle, bytes.length);
  } catch (error) {
    if (!hasErrorCode(error, 'permissionDenied', 'sftpUnsupported')) {
      throw error;
    }
    const emptyFileHandle = await sftp.openFile(path, 'w');
    await writeRemoteRange(sftp, emptyFileHandle, 0, bytes).finally(() =>
      sftp.closeHandle(emptyFileHandle),
    );
  }
}

/** Uses the write order of `writeFileWithShell`, which survives a full disk. A disconnect can interrupt it. */
export async function writeFileWithSftp(sftp: SftpClient, write: FileWrite): Promise<void> {
  const { path, bytes, expected, mode } = write;
  const oldSize = expected?.size ?? 0;
  const handle = expected ? await sftp.openFile(path, 'r+') : await sftp.openFile(path, 'wx', mode);
  try {
    try {
      await writeRemoteRange(sftp, handle, oldSize, bytes.subarray(oldSize));
    } catch (error) {
      await sftp.truncateFile(handle, oldSize);
      throw error;
    }
    await writeRemoteRange(sftp, handle, 0, bytes.subarray(0, oldSize));
    if (bytes.length < oldSize) {
      await shortenFile(sftp, handle, write);
    }
  } finally {
    await sftp.closeHandle(handle);
  }
}

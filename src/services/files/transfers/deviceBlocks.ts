import type { DeviceFiles } from '../../../types/deviceFiles';
import { SFTP_CHUNK_BYTES, type SftpClient, type SftpHandle } from '../../../types/sftp';
import { readRemoteRange } from '../sftpStreams';

/** Each device read reopens the file and crosses to native code, so it moves this much. */
export const DEVICE_BLOCK_BYTES = 1024 * 1024;

/**
 * Compares the last chunk before `position` in both files. It detects what size and time cannot: a
 * rewrite within the same second, and acknowledged writes that a server crash has lost.
 */
export async function hasSameTail(
  remote: { sftp: SftpClient; handle: SftpHandle },
  local: { deviceFiles: DeviceFiles; path: string },
  position: number,
): Promise<boolean> {
  const length = Math.min(position, SFTP_CHUNK_BYTES);
  const [remoteBytes, localBytes] = await Promise.all([
    readRemoteRange(remote.sftp, remote.handle, position - length, length),
    local.deviceFiles.readChunk(local.path, position - length, length),
  ]);
  return (
    remoteBytes.length === length && remoteBytes.every((byte, index) => byte === localBytes[index])
  );
}

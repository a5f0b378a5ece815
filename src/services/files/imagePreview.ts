import type { PlatformServices } from '../../types/platformServices';
import type { SftpClient } from '../../types/sftp';
import { AppError } from '../../utils/errors/AppError';
import type { FileEntry } from './listing/fileEntry';
import { Download } from './transfers/Download';

/** A preview starts with one tap, so it must not cost much mobile data. */
const MAX_PREVIEW_BYTES = 25 * 1024 * 1024;

/** Resolves the path of a temporary copy of `entry`, which is removed when `signal` aborts. */
export async function downloadImagePreview(
  platform: Pick<PlatformServices, 'deviceFiles' | 'crypto'>,
  sftp: SftpClient,
  entry: FileEntry,
  signal: AbortSignal,
): Promise<string> {
  const { size } = await sftp.getAttributes(entry.path);
  if (size > MAX_PREVIEW_BYTES) {
    throw new AppError('imageTooLarge', `size ${size} is above ${MAX_PREVIEW_BYTES}`);
  }
  const download = new Download(platform, entry, 'share');
  // The system purges the temporary directory, so a failure here needs no report.
  const removeCopy = (): Promise<void> => download.removeLocalTemporaryFiles().catch(() => {});
  try {
    const { localPath } = await download.runAttempt({ sftp, signal, conflictChoice: null });
    signal.addEventListener('abort', removeCopy);
    return localPath;
  } catch (error) {
    await removeCopy();
    throw error;
  }
}

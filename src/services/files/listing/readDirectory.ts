import type { SftpClient, SftpEntry } from '../../../types/sftp';
import { assertNotAborted } from '../concurrency';
import { RequestPipeline } from '../RequestPipeline';
import { releaseHandle } from '../sftpAccess';
import { createFileEntry, type FileEntry } from './fileEntry';

/** OpenSSH answers with 100 entries, so most directories take one round trip. */
const INITIAL_READS_IN_FLIGHT = 8;
/** Every request past the end is wasted, and more would not be parsed any sooner. */
const MAX_READS_IN_FLIGHT = 48;

/** Only a faulty server sends any other name, and an operation on it would reach another path. */
function isPathComponent({ name }: SftpEntry): boolean {
  return name !== '' && name !== '.' && name !== '..' && !name.includes('/');
}

/** Passes the entries of `path` to `onEntries` as they arrive, in the server's order. */
export async function readDirectory(
  sftp: SftpClient,
  path: string,
  signal: AbortSignal,
  onEntries: (entries: FileEntry[]) => void,
): Promise<void> {
  function emitEntries(entries: SftpEntry[] | null): void {
    assertNotAborted(signal);
    if (entries) {
      onEntries(entries.filter(isPathComponent).map(entry => createFileEntry(path, entry)));
    }
  }

  const handle = await sftp.openDirectory(path);
  const pipeline = new RequestPipeline<SftpEntry[] | null>(
    INITIAL_READS_IN_FLIGHT,
    MAX_READS_IN_FLIGHT,
  );
  try {
    let entries: SftpEntry[] | null;
    let replyCount = 0;
    do {
      // A directory that ends within the first reads must not wait a round trip for later ones.
      const needsMoreReads = replyCount === 0 || replyCount >= INITIAL_READS_IN_FLIGHT;
      while (needsMoreReads && !pipeline.isFull) {
        pipeline.addRequest(sftp.readDirectory(handle));
      }
      entries = await pipeline.takeResult();
      replyCount += 1;
      emitEntries(entries);
    } while (entries);
    // A server that runs requests in parallel can put entries in a reply after the end marker.
    (await pipeline.drainResults()).forEach(emitEntries);
  } finally {
    releaseHandle(sftp, handle);
  }
}

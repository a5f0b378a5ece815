import type { DeviceFiles } from '../../../types/deviceFiles';
import { concatenateBytes } from '../../../utils/bytes';

/** Even a fast link takes longer to deliver this much than the device takes to append it. */
const APPEND_BYTES = 4 * 1024 * 1024;

/** Appends chunks to a device file. It collects the next block while the last one is being written. */
export class BlockWriter {
  private readonly chunks: Uint8Array[] = [];
  private bufferedBytes = 0;
  private lastAppend: Promise<void> = Promise.resolve();

  constructor(
    private readonly deviceFiles: Pick<DeviceFiles, 'appendChunk'>,
    private readonly path: string,
  ) {}

  async writeChunk(bytes: Uint8Array): Promise<void> {
    this.chunks.push(bytes);
    this.bufferedBytes += bytes.length;
    if (this.bufferedBytes >= APPEND_BYTES) {
      await this.startAppend();
    }
  }

  /** Resolves when every chunk is in the file. */
  async flushChunks(): Promise<void> {
    if (this.bufferedBytes > 0) {
      await this.startAppend();
    }
    await this.lastAppend;
  }

  /** Rejects if an earlier append has failed, so the file never has a gap. */
  private async startAppend(): Promise<void> {
    await this.lastAppend;
    this.bufferedBytes = 0;
    this.lastAppend = this.deviceFiles.appendChunk(
      this.path,
      concatenateBytes(this.chunks.splice(0)),
    );
    // The next `startAppend` or `flushChunks` reports the failure.
    this.lastAppend.catch(() => {});
  }
}

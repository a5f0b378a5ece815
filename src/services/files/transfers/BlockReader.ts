import type { DeviceFiles, PickedFile } from '../../../types/deviceFiles';
import { AppError } from '../../../utils/errors/AppError';
import { RequestPipeline } from '../RequestPipeline';
import { DEVICE_BLOCK_BYTES } from './deviceBlocks';

/** Twice the 2 MB that OpenSSH accepts in one round trip. */
const READ_AHEAD_BLOCK_COUNT = 4;

/** Reads a device file in order from `position`, and reads ahead so that the link never waits. */
export class BlockReader {
  private readonly reads = new RequestPipeline<Uint8Array>(
    READ_AHEAD_BLOCK_COUNT,
    READ_AHEAD_BLOCK_COUNT,
  );

  constructor(
    private readonly deviceFiles: Pick<DeviceFiles, 'readChunk'>,
    private readonly file: PickedFile,
    private position: number,
  ) {}

  readNextBlock(): Promise<Uint8Array> {
    while (this.position < this.file.size && !this.reads.isFull) {
      const length = Math.min(DEVICE_BLOCK_BYTES, this.file.size - this.position);
      this.reads.addRequest(this.readBlock(this.position, length));
      this.position += length;
    }
    return this.reads.takeResult();
  }

  private async readBlock(position: number, length: number): Promise<Uint8Array> {
    const block = await this.deviceFiles.readChunk(this.file.path, position, length);
    if (block.length < length) {
      throw new AppError(
        'uploadSourceMissing',
        `the source ends at position ${position + block.length}`,
      );
    }
    return block;
  }
}

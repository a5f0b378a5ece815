import { SFTP_CHUNK_BYTES, type SftpClient, type SftpHandle } from '../../types/sftp';
import { concatenateBytes } from '../../utils/bytes';
import { RequestPipeline } from './RequestPipeline';

/** 256 KB, which a 2 Mbit/s link clears in a second. */
const INITIAL_CHUNKS_IN_FLIGHT = 8;
/** 8 MB: half of the SFTP channel's window, which also bounds a transfer's memory. */
const MAX_READS_IN_FLIGHT = 256;
/** 4 MB: twice OpenSSH's channel window. More would only wait in the app's own memory. */
const MAX_WRITES_IN_FLIGHT = 128;
/** Leaves room for the request's header, so that a write is one 32 KB SSH packet instead of two. */
const WRITE_CHUNK_BYTES = SFTP_CHUNK_BYTES - 512;

/** Byte offsets in an open file. `end` is exclusive. */
interface RemoteRange {
  handle: SftpHandle;
  start: number;
  end: number;
}

/** A server may answer with fewer bytes than `length` anywhere; only an empty answer is the end. */
async function readFullChunk(
  sftp: SftpClient,
  handle: SftpHandle,
  position: number,
  length: number,
): Promise<Uint8Array> {
  const bytes = await sftp.readChunk(handle, position, length);
  if (bytes.length === 0 || bytes.length >= length) {
    return bytes;
  }
  const rest = await readFullChunk(sftp, handle, position + bytes.length, length - bytes.length);
  return concatenateBytes([bytes, rest]);
}

/** Passes the range to `onChunk` in order, and stops early at the end of the file. */
export async function readRemoteChunks(
  sftp: SftpClient,
  { handle, start, end }: RemoteRange,
  onChunk: (bytes: Uint8Array) => Promise<void> | void,
): Promise<void> {
  const pipeline = new RequestPipeline<Uint8Array>(INITIAL_CHUNKS_IN_FLIGHT, MAX_READS_IN_FLIGHT);
  let position = start;
  while (position < end || !pipeline.isEmpty) {
    if (position < end && !pipeline.isFull) {
      const length = Math.min(SFTP_CHUNK_BYTES, end - position);
      pipeline.addRequest(readFullChunk(sftp, handle, position, length));
      position += length;
    } else {
      const bytes = await pipeline.takeResult();
      await onChunk(bytes);
      if (bytes.length < SFTP_CHUNK_BYTES) {
        return;
      }
    }
  }
}

/** Resolves `length` bytes, or fewer at the end of the file. */
export async function readRemoteRange(
  sftp: SftpClient,
  handle: SftpHandle,
  position: number,
  length: number,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await readRemoteChunks(sftp, { handle, start: position, end: position + length }, bytes => {
    chunks.push(bytes);
  });
  return concatenateBytes(chunks);
}

interface ChunkSource {
  /** Resolves one or more bytes, and none past the end of the range. */
  readNextBlock(): Promise<Uint8Array> | Uint8Array;
  /** The server has written every byte before `position`. Throwing stops the write. */
  onAcknowledged?(position: number): void;
}

/** Fills the range from `source`. No write is in flight when it resolves or rejects. */
export async function writeRemoteChunks(
  sftp: SftpClient,
  { handle, start, end }: RemoteRange,
  source: ChunkSource,
): Promise<void> {
  const pipeline = new RequestPipeline<number>(INITIAL_CHUNKS_IN_FLIGHT, MAX_WRITES_IN_FLIGHT);
  let position = start;
  let block: Uint8Array = new Uint8Array();
  try {
    while (position < end || !pipeline.isEmpty) {
      if (position < end && !pipeline.isFull) {
        block = block.length > 0 ? block : await source.readNextBlock();
        const chunk = block.subarray(0, WRITE_CHUNK_BYTES);
        const chunkEnd = position + chunk.length;
        pipeline.addRequest(sftp.writeChunk(handle, position, chunk).then(() => chunkEnd));
        block = block.subarray(chunk.length);
        position = chunkEnd;
      } else {
        const acknowledgedPosition = await pipeline.takeResult();
        source.onAcknowledged?.(acknowledgedPosition);
      }
    }
  } finally {
    await pipeline.drainResults();
  }
}

/** No write is in flight when it resolves or rejects. */
export function writeRemoteRange(
  sftp: SftpClient,
  handle: SftpHandle,
  position: number,
  bytes: Uint8Array,
): Promise<void> {
  const range = { handle, start: position, end: position + bytes.length };
  return writeRemoteChunks(sftp, range, { readNextBlock: () => bytes });
}

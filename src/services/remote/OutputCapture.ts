import { concatenateBytes, createUtf8StreamDecoder, decodeUtf8 } from '../../utils/bytes';
import type { CommandOptions, ScriptResult, StreamName } from './types';

/** Twice the largest file that the editor opens for editing. */
const DEFAULT_MAX_OUTPUT_BYTES = 4 * 1024 * 1024;

interface CapturedStream {
  chunks: Uint8Array[];
  byteCount: number;
  decodeChunk(bytes: Uint8Array): string;
  onText?(text: string): void;
}

function createStream(onText?: (text: string) => void): CapturedStream {
  return { chunks: [], byteCount: 0, decodeChunk: createUtf8StreamDecoder(), onText };
}

/** Passes a script's output to its listeners, and keeps the start of it for the result. */
export class OutputCapture {
  private readonly streams: Record<StreamName, CapturedStream>;
  private readonly maxBytes: number;

  constructor(options: CommandOptions) {
    this.maxBytes = options.maxOutputBytes ?? DEFAULT_MAX_OUTPUT_BYTES;
    this.streams = {
      stdout: createStream(options.onStdout),
      stderr: createStream(options.onStderr),
    };
  }

  appendBytes(streamName: StreamName, bytes: Uint8Array): void {
    const stream = this.streams[streamName];
    if (stream.byteCount < this.maxBytes) {
      stream.chunks.push(bytes.subarray(0, this.maxBytes - stream.byteCount));
    }
    stream.byteCount += bytes.length;
    stream.onText?.(stream.decodeChunk(bytes));
  }

  buildResult(exitCode: number): ScriptResult {
    const { stdout, stderr } = this.streams;
    const stdoutBytes = concatenateBytes(stdout.chunks);
    return {
      exitCode,
      stdoutBytes,
      stdout: decodeUtf8(stdoutBytes),
      stderr: decodeUtf8(concatenateBytes(stderr.chunks)),
      isTruncated: Math.max(stdout.byteCount, stderr.byteCount) > this.maxBytes,
    };
  }
}

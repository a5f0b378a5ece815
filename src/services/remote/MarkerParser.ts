import { concatenateBytes, decodeUtf8, encodeUtf8 } from '../../utils/bytes';

/** A message from the app's wrapper script, embedded in stdout or stderr. */
export interface Marker {
  name: MarkerName;
  value: string;
}

export type MarkerName = 'start' | 'end' | 'sudoStart' | 'sudoPrompt' | 'sudoReady' | 'askpass';

interface MarkerListener {
  onOutput(bytes: Uint8Array): void;
  onMarker(marker: Marker): void;
}

const TERMINATOR = ';';

/** A value is an exit code or a process ID, so a longer marker is not ours. */
const MAX_PAYLOAD_BYTES = 64;

function formatPrefix(token: string): string {
  return `^rackside%${token}:`;
}

/** `token` is random for each channel, so that no file's content can imitate a marker. */
export function formatMarker(token: string, name: MarkerName, value: string = ''): string {
  return `${formatPrefix(token)}${name}=${value}${TERMINATOR}`;
}

/**
 * Returns the marker as a format for `printf` or `sudo -p`. Its doubled `%` also means that the
 * command is not a marker when `ps` or sudo's log shows it.
 */
export function formatMarkerTemplate(token: string, name: MarkerName, value?: string): string {
  return formatMarker(token, name, value).replace('%', '%%');
}

/** Separates the markers in one stream from its output, wherever the chunks are split. */
export class MarkerParser {
  private readonly prefix: Uint8Array;
  private pendingBytes: Uint8Array = new Uint8Array(0);

  constructor(
    token: string,
    private readonly listener: MarkerListener,
  ) {
    this.prefix = encodeUtf8(formatPrefix(token));
  }

  parseChunk(chunk: Uint8Array): void {
    let bytes = this.pendingBytes.length > 0 ? concatenateBytes([this.pendingBytes, chunk]) : chunk;
    while (bytes.length > 0) {
      bytes = this.emitOutput(bytes, this.findPrefixIndex(bytes));
      const payload = bytes.subarray(this.prefix.length, this.prefix.length + MAX_PAYLOAD_BYTES);
      const payloadLength = payload.indexOf(TERMINATOR.charCodeAt(0));
      if (payloadLength >= 0) {
        const [name, value] = decodeUtf8(payload.subarray(0, payloadLength)).split('=');
        this.listener.onMarker({ name: name as MarkerName, value });
        bytes = bytes.subarray(this.prefix.length + payloadLength + TERMINATOR.length);
      } else if (payload.length === MAX_PAYLOAD_BYTES) {
        bytes = this.emitOutput(bytes, this.prefix.length);
      } else {
        break;
      }
    }
    this.pendingBytes = bytes;
  }

  /** Emits the bytes that were held back because a marker could have started with them. */
  flushOutput(): void {
    this.pendingBytes = this.emitOutput(this.pendingBytes, this.pendingBytes.length);
  }

  /** Emits the first `byteCount` bytes and returns the rest. */
  private emitOutput(bytes: Uint8Array, byteCount: number): Uint8Array {
    if (byteCount > 0) {
      this.listener.onOutput(bytes.subarray(0, byteCount));
    }
    return bytes.subarray(byteCount);
  }

  /** Returns the index of the first prefix, whole or cut off at the end, or else `bytes.length`. */
  private findPrefixIndex(bytes: Uint8Array): number {
    const { prefix } = this;
    let index = bytes.indexOf(prefix[0]);
    while (index >= 0) {
      let matchLength = 1;
      while (matchLength < prefix.length && bytes[index + matchLength] === prefix[matchLength]) {
        matchLength++;
      }
      if (matchLength === prefix.length || index + matchLength === bytes.length) {
        return index;
      }
      index = bytes.indexOf(prefix[0], index + 1);
    }
    return bytes.length;
  }
}

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { decodeUtf8 } from '../../../utils/bytes';

export const MAX_EDITABLE_BYTES = 2 * 1024 * 1024;
/** A larger file is not downloaded whole: it would take too long on a mobile link. */
export const MAX_WHOLE_FILE_BYTES = 8 * 1024 * 1024;
/** About 8,000 lines of a typical log. */
export const TAIL_BYTES = 1024 * 1024;

const LINE_FEED = 0x0a;

export interface RemoteFileBytes {
  bytes: Uint8Array;
  /** Whether `bytes` is only the end of the file. */
  isTail: boolean;
  /** Whether the file is in /proc or /sys, where a write is a command to the kernel. */
  isKernelFile: boolean;
  size: number;
  /** The permission bits. */
  mode: number;
}

export interface FileWrite {
  path: string;
  bytes: Uint8Array;
  /** What the file must hold for the write to start, or null to create it. */
  expected: { size: number; sha256: string } | null;
  /** The permission bits of a created file. */
  mode: number;
}

export type ReadOnlyReason =
  'binary' | 'tailOnly' | 'tooLarge' | 'utf16' | 'notUtf8' | 'kernelFile';

export interface FileContent {
  /** Encodes to exactly the file's bytes if `readOnlyReason` is null. */
  text: string;
  readOnlyReason: ReadOnlyReason | null;
  size: number;
  mode: number;
}

function findUtf16Encoding([firstByte, secondByte]: Uint8Array): string | null {
  if (firstByte === 0xff && secondByte === 0xfe) {
    return 'utf-16le';
  }
  return firstByte === 0xfe && secondByte === 0xff ? 'utf-16be' : null;
}

/** Uses the rule of Git and grep: a null byte means binary. */
export function isBinary(bytes: Uint8Array): boolean {
  return bytes.includes(0) && findUtf16Encoding(bytes) === null;
}

function decodeStrictUtf8(bytes: Uint8Array): string | null {
  try {
    return utf8toString(bytes);
  } catch {
    return null;
  }
}

function decodeText({
  bytes,
  isTail,
  isKernelFile,
}: RemoteFileBytes): Pick<FileContent, 'text' | 'readOnlyReason'> {
  if (isBinary(bytes)) {
    return { text: '', readOnlyReason: 'binary' };
  }
  if (isTail) {
    const firstWholeLineOffset = bytes.subarray(0, -1).indexOf(LINE_FEED) + 1;
    return { text: decodeUtf8(bytes.subarray(firstWholeLineOffset)), readOnlyReason: 'tailOnly' };
  }
  const utf16Encoding = findUtf16Encoding(bytes);
  if (utf16Encoding) {
    return { text: new TextDecoder(utf16Encoding).decode(bytes), readOnlyReason: 'utf16' };
  }
  const text = decodeStrictUtf8(bytes);
  if (text === null) {
    return { text: decodeUtf8(bytes), readOnlyReason: 'notUtf8' };
  }
  if (bytes.length > MAX_EDITABLE_BYTES) {
    return { text, readOnlyReason: 'tooLarge' };
  }
  return { text, readOnlyReason: isKernelFile ? 'kernelFile' : null };
}

export function decodeFileContent(file: RemoteFileBytes): FileContent {
  return { ...decodeText(file), size: file.size, mode: file.mode };
}

import { concatenateBytes, decodeUtf8, encodeUtf8 } from './bytes';

/** As in Python's `surrogateescape`, byte 0xNN is represented by the lone surrogate U+DCNN. */
const ESCAPE_BASE = 0xdc00;
const ESCAPED_BYTE_PATTERN = /[\udc80-\udcff]/;
const REPLACEMENT_CHARACTER = '\ufffd';

function getSequenceLength(leadByte: number): number {
  if (leadByte >= 0xf0) {
    return 4;
  }
  if (leadByte >= 0xe0) {
    return 3;
  }
  return leadByte >= 0xc0 ? 2 : 1;
}

function isValidUtf8(bytes: Uint8Array): boolean {
  return encodeUtf8(decodeUtf8(bytes)).join() === bytes.join();
}

/** Decodes UTF-8 without loss: `encodePath` restores `bytes`, invalid sequences included. */
export function decodePath(bytes: Uint8Array): string {
  const lossyPath = decodeUtf8(bytes);
  if (!lossyPath.includes(REPLACEMENT_CHARACTER)) {
    return lossyPath;
  }
  let path = '';
  let offset = 0;
  while (offset < bytes.length) {
    const sequence = bytes.subarray(offset, offset + getSequenceLength(bytes[offset]));
    if (isValidUtf8(sequence)) {
      path += decodeUtf8(sequence);
      offset += sequence.length;
    } else {
      path += String.fromCharCode(ESCAPE_BASE + bytes[offset]);
      offset += 1;
    }
  }
  return path;
}

/** Encodes a path from `decodePath`, or a command that contains one. Other text becomes UTF-8. */
export function encodePath(path: string): Uint8Array {
  if (!ESCAPED_BYTE_PATTERN.test(path)) {
    return encodeUtf8(path);
  }
  return concatenateBytes(
    Array.from(path, character =>
      character.length === 1 && ESCAPED_BYTE_PATTERN.test(character)
        ? Uint8Array.of(character.charCodeAt(0) - ESCAPE_BASE)
        : encodeUtf8(character),
    ),
  );
}

import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

export function encodeUtf8(text: string): Uint8Array {
  return utf8fromStringLoose(text);
}

/** Invalid sequences become U+FFFD. A byte order mark is kept. */
export function decodeUtf8(bytes: Uint8Array): string {
  return utf8toStringLoose(bytes);
}

/** Returns a decoder for one stream, which holds back a sequence that is split across chunks. */
export function createUtf8StreamDecoder(): (chunk: Uint8Array) => string {
  const decoder = new TextDecoder();
  return chunk => decoder.decode(chunk, { stream: true });
}

export function encodeBase64(bytes: Uint8Array): string {
  return toBase64(bytes);
}

export function decodeBase64(text: string): Uint8Array {
  return fromBase64(text);
}

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const result = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}

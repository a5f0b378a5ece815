const BASE64_GROUP_BYTES = 3;

/** Returns substrings, one of which occurs wherever `text` is stored raw, in hex or in base64. */
export function listEncodings(text: string): string[] {
  const bytes = Buffer.from(text);
  // Inside longer base64, `text` can start at any byte of a group. Only whole groups are fixed.
  const base64Forms = [0, 1, 2].map(startIndex => {
    const endIndex = bytes.length - ((bytes.length - startIndex) % BASE64_GROUP_BYTES);
    return bytes.toString('base64', startIndex, endIndex);
  });
  return [text, bytes.toString('hex'), ...base64Forms];
}

import { encodePath } from '../../utils/pathEncoding';
import { formatRemotePath, isWindowsPath } from './remotePath';

/** NAME_MAX of ext4, XFS and APFS. */
const MAX_NAME_BYTES = 255;
const EXTENSION_PATTERN = /(?!^)(\.tar)?\.[A-Za-z0-9]{1,10}$/;
/** Control characters, direction overrides, and the surrogates that stand for invalid bytes. */
const UNPRINTABLE_PATTERN = /^[\x00-\x1f\x7f-\x9f\u2028-\u202e\u2066-\u2069\udc80-\udcff]$/;
const CHARACTER_ESCAPES: Record<string, string | undefined> = {
  '\n': '\\n',
  '\r': '\\r',
  '\t': '\\t',
};

function replaceUnprintable(name: string, getReplacement: (character: string) => string): string {
  return Array.from(name, character =>
    UNPRINTABLE_PATTERN.test(character) ? getReplacement(character) : character,
  ).join('');
}

/** Returns each byte of `character` as `prefix` and two hex digits. */
function escapeBytes(character: string, prefix: string): string {
  return Array.from(
    encodePath(character),
    byte => prefix + byte.toString(16).toUpperCase().padStart(2, '0'),
  ).join('');
}

/** Returns `name` for display, with escapes such as `\n` and `\xE9` for what cannot be printed. */
export function formatFileName(name: string): string {
  return replaceUnprintable(
    name,
    character => CHARACTER_ESCAPES[character] ?? escapeBytes(character, '\\x'),
  );
}

/** Returns `path` for display. To copy it, use `formatRemotePath`, which escapes nothing. */
export function formatDisplayPath(path: string): string {
  return formatFileName(formatRemotePath(path));
}

/** Returns the message for a name that cannot be created in `directory`, or null. */
export function validateFileName(name: string, directory: string): string | null {
  if (name === '') {
    return 'Enter a name.';
  }
  if (name === '.' || name === '..') {
    return 'A name can’t be “.” or “..”.';
  }
  if (name.includes('/') || name.includes('\0')) {
    return 'A name can’t contain “/”.';
  }
  if (isWindowsPath(directory) && /[\\:*?"<>|]/.test(name)) {
    return 'On Windows, a name can’t contain \\ : * ? " < > or |.';
  }
  return encodePath(name).length > MAX_NAME_BYTES ? 'That name is too long.' : null;
}

/** Inserts `suffix` before the extension, and shortens the rest to fit MAX_NAME_BYTES. */
function buildName(name: string, suffix: string): string {
  const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  const stem = Array.from(name.slice(0, name.length - extension.length)).slice(0, MAX_NAME_BYTES);
  while (encodePath(stem.join('') + suffix + extension).length > MAX_NAME_BYTES) {
    stem.pop();
  }
  return stem.join('') + suffix + extension;
}

/** Resolves the first free one of "site.tar.gz", "site 2.tar.gz", "site 3.tar.gz" and so on. */
export async function findFreeName(
  name: string,
  isTaken: (candidate: string) => Promise<boolean> | boolean,
): Promise<string> {
  let candidate = name;
  for (let copyNumber = 2; await isTaken(candidate); copyNumber += 1) {
    candidate = buildName(name, ` ${copyNumber}`);
  }
  return candidate;
}

/** Returns one valid path component on the device for any name that a server sends. */
export function createLocalName(remoteName: string): string {
  // Escapes keep names in a legacy encoding distinct, where every byte can be unprintable.
  const name = replaceUnprintable(remoteName, character => escapeBytes(character, '%')).replace(
    /[/\\:]/g,
    '_',
  );
  return /^\.{0,2}$/.test(name) ? `_${name}` : buildName(name, '');
}

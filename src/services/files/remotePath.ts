/** SFTP paths use forward slashes on every server. On Windows they look like `/C:/Users/name`. */
export const ROOT_PATH = '/';

const WINDOWS_PATH_PATTERN = /^\/[A-Za-z]:(\/|$)/;
const TYPED_DRIVE_PATTERN = /^\/?[A-Za-z]:([\\/]|$)/;

export function isWindowsPath(path: string): boolean {
  return WINDOWS_PATH_PATTERN.test(path);
}

export function joinPath(directory: string, name: string): string {
  return directory.endsWith('/') ? directory + name : `${directory}/${name}`;
}

/** Returns "/" for the root. */
export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1) || ROOT_PATH;
}

/** Returns "/" for the root. */
export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/'))) || ROOT_PATH;
}

/** Returns the paths from the root down to `path`, both included. */
export function listAncestorPaths(path: string): string[] {
  return path === ROOT_PATH ? [path] : [...listAncestorPaths(getParentPath(path)), path];
}

/** Returns whether `path` is `directory` or lies below it. */
export function isWithinDirectory(path: string, directory: string): boolean {
  return path === directory || path.startsWith(joinPath(directory, ''));
}

/** Returns `path` as the server's own programs write it: `C:\Users\name` on Windows. */
export function formatRemotePath(path: string): string {
  if (!isWindowsPath(path)) {
    return path;
  }
  const [drive, ...names] = path.slice(1).split('/');
  return `${drive}\\${names.join('\\')}`;
}

function normalizePath(path: string): string {
  const names: string[] = [];
  for (const name of path.split('/')) {
    if (name === '..') {
      names.pop();
    } else if (name !== '' && name !== '.') {
      names.push(name);
    }
  }
  return ROOT_PATH + names.join('/');
}

/** Returns the absolute path for typed or pasted `text`: absolute, relative, `~/…` or `C:\…`. */
export function parseTypedPath(
  text: string,
  currentDirectory: string,
  homeDirectory: string,
): string {
  const unquotedText = text.trim().replace(/^(["'])(.*)\1$/, '$2');
  const hasDrive = TYPED_DRIVE_PATTERN.test(unquotedText);
  const path =
    hasDrive || isWindowsPath(homeDirectory) ? unquotedText.replace(/\\/g, '/') : unquotedText;
  if (hasDrive || path.startsWith('/')) {
    return normalizePath(path);
  }
  const isFromHome = path === '~' || path.startsWith('~/');
  return normalizePath(
    isFromHome ? homeDirectory + path.slice(1) : joinPath(currentDirectory, path),
  );
}

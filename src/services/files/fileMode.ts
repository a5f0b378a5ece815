export type FileKind = 'file' | 'directory' | 'symlink' | 'special';

/** Read, write and execute for owner, group and others. */
export const ACCESS_BITS = 0o777;
/** The access bits, with setuid, setgid and sticky. */
export const PERMISSION_BITS = 0o7777;
const FILE_TYPE_BITS = 0o170000;

const FILE_TYPES: Record<number, { kind: FileKind; letter: string } | undefined> = {
  0o010000: { kind: 'special', letter: 'p' },
  0o020000: { kind: 'special', letter: 'c' },
  0o040000: { kind: 'directory', letter: 'd' },
  0o060000: { kind: 'special', letter: 'b' },
  0o100000: { kind: 'file', letter: '-' },
  0o120000: { kind: 'symlink', letter: 'l' },
  0o140000: { kind: 'special', letter: 's' },
};

export function getFileKind(mode: number): FileKind {
  return FILE_TYPES[mode & FILE_TYPE_BITS]?.kind ?? 'special';
}

function formatTriplet(bits: number, specialLetter: string | null): string {
  const executeLetter = bits & 1 ? (specialLetter ?? 'x') : (specialLetter?.toUpperCase() ?? '-');
  return (bits & 4 ? 'r' : '-') + (bits & 2 ? 'w' : '-') + executeLetter;
}

/** Returns `mode` as `ls -l` prints it: "drwxr-xr-x". */
export function formatMode(mode: number): string {
  return (
    (FILE_TYPES[mode & FILE_TYPE_BITS]?.letter ?? '?') +
    formatTriplet(mode >> 6, mode & 0o4000 ? 's' : null) +
    formatTriplet(mode >> 3, mode & 0o2000 ? 's' : null) +
    formatTriplet(mode, mode & 0o1000 ? 't' : null)
  );
}

/** Returns "644" or "2775". */
export function formatOctalMode(mode: number): string {
  return (mode & PERMISSION_BITS).toString(8).padStart(3, '0');
}

/** Returns null unless `text` is three or four octal digits. */
export function parseOctalMode(text: string): number | null {
  return /^[0-7]{3,4}$/.test(text.trim()) ? parseInt(text, 8) : null;
}

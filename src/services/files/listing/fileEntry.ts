import type { SftpClient, SftpEntry } from '../../../types/sftp';
import { hasErrorCode } from '../../../utils/errors/AppError';
import { getFileKind, type FileKind } from '../fileMode';
import { joinPath } from '../remotePath';

/** A directory entry. For a symlink, every field describes the link itself. */
export interface FileEntry {
  name: string;
  path: string;
  kind: FileKind;
  size: number;
  modifiedAt: number;
  mode: number;
  owner: string;
  group: string;
  lowerCaseName: string;
  /** Compared with `<`, it ignores case and puts "log.2" before "log.10". */
  sortKey: string;
}

export interface LinkTarget {
  /** The link's own text, which may be a relative path. */
  text: string;
  /** `missing` is a broken link, and `unknown` one whose target this account cannot examine. */
  kind: FileKind | 'missing' | 'unknown';
}

/** Mode, link count, owner, group. Windows prints "-" for both names. */
const LONG_NAME_PATTERN = /^\S+\s+\S+\s+(\S+)\s+(\S+)\s/;
const NUMBER_PATTERN = /\d+/g;
/** Holds a timestamp such as 20270108143000. */
const PADDED_NUMBER_LENGTH = 14;

function padNumber(digits: string): string {
  return digits.padStart(PADDED_NUMBER_LENGTH, '0');
}

export function createFileEntry(
  directory: string,
  { name, longName, attributes }: SftpEntry,
): FileEntry {
  const longNameMatch = LONG_NAME_PATTERN.exec(longName);
  const lowerCaseName = name.toLowerCase();
  return {
    name,
    path: joinPath(directory, name),
    kind: getFileKind(attributes.mode),
    size: attributes.size,
    modifiedAt: attributes.modifiedAtSec * 1000,
    mode: attributes.mode,
    owner: longNameMatch?.[1] ?? String(attributes.uid),
    group: longNameMatch?.[2] ?? String(attributes.gid),
    lowerCaseName,
    sortKey: lowerCaseName.replace(NUMBER_PATTERN, padNumber),
  };
}

export async function readLinkTarget(sftp: SftpClient, path: string): Promise<LinkTarget> {
  const [text, kind] = await Promise.all([
    sftp.readLink(path),
    sftp.getAttributes(path).then(
      ({ mode }) => getFileKind(mode),
      (error): LinkTarget['kind'] => (hasErrorCode(error, 'fileNotFound') ? 'missing' : 'unknown'),
    ),
  ]);
  return { text, kind };
}

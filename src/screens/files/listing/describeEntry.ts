import type { FileIconType } from '../../../components/FileTypeIcon';
import { getFileCategory } from '../../../services/files/fileCategory';
import { formatFileName } from '../../../services/files/fileNames';
import type { FileEntry, LinkTarget } from '../../../services/files/listing/fileEntry';
import { formatBytes, formatCount } from '../../../utils/format';

export function getIconType({ kind, name }: FileEntry, target: LinkTarget | null): FileIconType {
  if (kind !== 'symlink') {
    return kind === 'file' ? getFileCategory(name) : kind;
  }
  if (target?.kind === 'missing') {
    return 'brokenLink';
  }
  return target?.kind === 'directory' ? 'directoryLink' : 'fileLink';
}

/** Returns "Folder", "184 KB" or "Link to releases/42". */
export function describeContent({ kind, size }: FileEntry, target: LinkTarget | null): string {
  if (target) {
    return `${target.kind === 'missing' ? 'Broken link' : 'Link'} to ${formatFileName(target.text)}`;
  }
  return { file: formatBytes(size), directory: 'Folder', symlink: 'Link', special: 'Special file' }[
    kind
  ];
}

/** Returns the quoted name of a single entry, or "3 items". */
export function describeEntries(entries: readonly FileEntry[]): string {
  return entries.length === 1
    ? `“${formatFileName(entries[0].name)}”`
    : formatCount(entries.length, 'item');
}

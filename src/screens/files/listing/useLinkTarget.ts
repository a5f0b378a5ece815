import { useEffect, useState } from 'react';
import type { FileEntry, LinkTarget } from '../../../services/files/listing/fileEntry';
import type { ServerFiles } from '../../../services/files/ServerFiles';

/** Returns null unless `entry` is a symlink whose target has been read. */
export function useLinkTarget(files: ServerFiles, entry: FileEntry): LinkTarget | null {
  const [resolved, setResolved] = useState<{ path: string; target: LinkTarget } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    if (entry.kind === 'symlink') {
      files.resolveLink(entry).then(
        target => isCurrent && setResolved({ path: entry.path, target }),
        // The row stays a plain link, and opening it reports the error.
        () => {},
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [entry, files]);

  // The list recycles rows, so the state may still belong to another entry.
  return entry.kind === 'symlink' && resolved?.path === entry.path ? resolved.target : null;
}

import type { FileEntry } from '../../../services/files/listing/fileEntry';
import type { ServerFiles } from '../../../services/files/ServerFiles';

/** A sheet or dialog that acts on entries of one directory. */
export interface FileTask {
  kind: 'move' | 'permissions' | 'delete' | 'preview';
  entries: FileEntry[];
}

export interface FileTaskProps {
  files: ServerFiles;
  entries: FileEntry[];
  /** Closes the task after it has succeeded, and ends the selection. */
  onFinish(): void;
  onClose(): void;
}

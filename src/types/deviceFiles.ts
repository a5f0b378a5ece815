/** A temporary copy of a file that the user picked. The caller deletes it after use. */
export interface PickedFile {
  name: string;
  path: string;
  size: number;
}

/** Files on the device, by absolute POSIX path. */
export interface DeviceFiles {
  /** The directory that the Files app shows. */
  readonly downloadDirectory: string;
  /** A private directory, on the same volume, that the system may purge. */
  readonly temporaryDirectory: string;
  /** Resolves an empty array if the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Opens the share sheet, and resolves when it closes. */
  shareFile(path: string): Promise<void>;
  /** Returns a URI that an Image can load. */
  getFileUri(path: string): string;
  /** Resolves null if nothing exists at `path`. */
  getInfo(path: string): Promise<{ size: number; isDirectory: boolean } | null>;
  /** Resolves at most `length` bytes. */
  readChunk(path: string, position: number, length: number): Promise<Uint8Array>;
  /** Creates or replaces the file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends to an existing file. */
  appendChunk(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates missing parents too, and succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Fails if `destinationPath` exists. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree, and succeeds if nothing exists at `path`. */
  removePath(path: string): Promise<void>;
}

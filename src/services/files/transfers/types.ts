import type { SftpClient } from '../../../types/sftp';

/** A share is a download that stays in the temporary directory, for the share sheet. */
export type TransferKind = 'upload' | 'download' | 'share';

/** `paused` waits for the connection, and `conflict` for the user. */
export type TransferStatus = 'queued' | 'running' | 'paused' | 'conflict' | 'failed' | 'completed';

export type ConflictChoice = 'replace' | 'keepBoth' | 'skip';

/** What already has the name that a transfer needs. */
export interface NameConflict {
  /** False unless both are files or both are directories. */
  canReplace: boolean;
  isDirectory: boolean;
  size: number;
  modifiedAt?: number;
  /** The file that a replacement changes, if the name is a symlink. */
  linkTargetPath?: string;
}

export class NameConflictError extends Error {
  constructor(readonly conflict: NameConflict) {
    super('the destination name exists');
  }
}

export interface TransferProgress {
  transferredBytes: number;
  totalBytes: number;
}

export interface TransferResult {
  finalName: string;
  /** Where a download or a share is on the device. */
  localPath?: string;
  /** Entries of a directory that are unreadable, or neither files nor directories. */
  skippedCount?: number;
}

export interface TransferAttempt {
  sftp: SftpClient;
  signal: AbortSignal;
  conflictChoice: ConflictChoice | null;
}

interface TransferDescription {
  kind: TransferKind;
  name: string;
  /** The destination of an upload, or the source of a download. */
  remoteDirectory: string;
}

/** The work of one transfer. It remembers its position between attempts. */
export interface TransferJob {
  readonly description: TransferDescription;
  /** Whether bandwidth limits it rather than latency. */
  readonly isLarge: boolean;
  getProgress(): TransferProgress;
  /** Rejects with NameConflictError if the name exists and `conflictChoice` does not settle that. */
  runAttempt(attempt: TransferAttempt): Promise<TransferResult>;
  removeLocalTemporaryFiles(): Promise<void>;
  removeRemoteTemporaryFiles?(sftp: SftpClient): Promise<void>;
}

export interface TransferState extends TransferDescription, TransferProgress {
  id: number;
  /** Shared by the transfers that one action of the user started. */
  batchId: number;
  status: TransferStatus;
  bytesPerSecond: number | null;
  conflict: NameConflict | null;
  error: unknown;
  result: TransferResult | null;
}

import type { EncryptedRecord } from './storage';

export type SyncAccountStatus =
  | { isAvailable: false }
  /** `accountId` differs after the user signs in to another iCloud account. */
  | { isAvailable: true; accountId: string };

export interface RemoteRecord {
  record: EncryptedRecord;
  /** Opaque. Identifies this version of the record in the store. */
  versionTag: string;
}

export interface PushRequest {
  record: EncryptedRecord;
  /** The version that `record` replaces, or null if the store is not known to hold one. */
  versionTag: string | null;
}

export type PushResult =
  | { outcome: 'saved'; id: string; versionTag: string }
  /** The store holds another version than the request named, and kept it. */
  | { outcome: 'conflict'; id: string; remote: RemoteRecord };

export interface PulledChanges {
  records: RemoteRecord[];
  changeToken: string;
  hasMore: boolean;
}

/**
 * The user's private record store in iCloud. A failure is an AppError with a code from
 * `utils/errors/messages/syncStore.ts`. A push that fails may have saved some of its records.
 */
export interface SyncStore {
  getStatus(): Promise<SyncAccountStatus>;
  /** Resolves one result for each request, in the same order. */
  pushRecords(requests: PushRequest[]): Promise<PushResult[]>;
  /** A null `changeToken` requests every record. */
  pullChanges(changeToken: string | null): Promise<PulledChanges>;
}

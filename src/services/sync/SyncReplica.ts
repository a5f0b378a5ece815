import type { EncryptedRecord } from '../../types/storage';
import type { PushRequest, PushResult, RemoteRecord } from '../../types/sync';
import type { RecordStore } from '../storage/RecordStore';

/** The newest version wins. At the same time a tombstone wins, and then the greater ciphertext. */
export function isNewerVersion(candidate: EncryptedRecord, other: EncryptedRecord): boolean {
  if (candidate.updatedAt !== other.updatedAt) {
    return candidate.updatedAt > other.updatedAt;
  }
  const isTombstone = candidate.deletedAt !== null;
  return isTombstone === (other.deletedAt !== null)
    ? candidate.payload > other.payload
    : isTombstone;
}

/** This device's copy of the synced records. Merging reads only headers, so it needs no master key. */
export class SyncReplica {
  constructor(private readonly records: RecordStore) {}

  listPendingPushes(): Promise<PushRequest[]> {
    return this.records.table.listPendingPushes();
  }

  /** Queues every record again, for a store that holds none of this device's versions. */
  resetPushState(): Promise<void> {
    return this.records.table.resetPushState();
  }

  mergeRemoteRecords(remoteRecords: RemoteRecord[]): Promise<void> {
    const { table } = this.records;
    return this.records.runExclusive(async () => {
      const localById = await table.findRecords(remoteRecords.map(({ record }) => record.id));
      const merged = remoteRecords.map(({ record, versionTag }) => {
        const local = localById.get(record.id);
        const isLocalNewer = local !== undefined && isNewerVersion(local, record);
        return { record: isLocalNewer ? local : record, versionTag, isPushPending: isLocalNewer };
      });
      await table.writeMergedRecords(merged);
      const winners = merged.map(({ record }) => record);
      await this.records.applyStoredRecords(
        winners.filter(record => record.payload !== localById.get(record.id)?.payload),
      );
    });
  }

  /** A saved record is merged like a pulled one, so an edit made during the push stays queued. */
  applyPushResults(requests: PushRequest[], results: PushResult[]): Promise<void> {
    return this.mergeRemoteRecords(
      results.map((result, index) =>
        result.outcome === 'saved'
          ? { record: requests[index].record, versionTag: result.versionTag }
          : result.remote,
      ),
    );
  }
}

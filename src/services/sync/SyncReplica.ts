import type { EncryptedRecord } from '../../types/storage';
import type { PushRequest, PushResult, RemoteRecord } from '../../types/sync';
import type { RecordStore } from '../storage/RecordStore';

/** The newest version wins. At the same time a tombstone wins, and then the greater ciphertext. */
function isNewerVersion(candidate: EncryptedRecord, other: EncryptedRecord): boolean {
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
      const remoteWinners = merged
        .map(({ record }) => record)
        .filter(record => record.payload !== localById.get(record.id)?.payload);
      // A winner may be unreadable here, so the version that it replaces becomes its fallback.
      const fallbacks = remoteWinners
        .filter(({ id, type }) => this.records.findCollection(type)?.isStoredVersionReadable(id))
        .flatMap(({ id }) => localById.get(id) ?? []);
      await table.writeMergedRecords(merged, fallbacks);
      await this.records.applyStoredRecords(remoteWinners);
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

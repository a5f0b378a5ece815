import type {
  PulledChanges,
  PushRequest,
  PushResult,
  RemoteRecord,
  SyncAccountStatus,
  SyncStore,
} from '../../src/types/sync';

/** One iCloud account's private record store, in memory. Devices share it by sharing the instance. */
export class MemorySyncStore implements SyncStore {
  status: SyncAccountStatus = { isAvailable: true, accountId: 'account-1' };
  pageSize = 200;
  /** In order of change. A record's version tag is its change number. */
  readonly recordsById = new Map<string, RemoteRecord>();
  private changeCount = 0;

  async getStatus(): Promise<SyncAccountStatus> {
    return this.status;
  }

  async pushRecords(requests: PushRequest[]): Promise<PushResult[]> {
    return requests.map(request => this.saveRecord(request));
  }

  async pullChanges(changeToken: string | null): Promise<PulledChanges> {
    const changedRecords = [...this.recordsById.values()].filter(
      ({ versionTag }) => Number(versionTag) > Number(changeToken),
    );
    const records = changedRecords.slice(0, this.pageSize);
    return {
      records,
      changeToken: records.at(-1)?.versionTag ?? String(this.changeCount),
      hasMore: changedRecords.length > records.length,
    };
  }

  private saveRecord({ record, versionTag }: PushRequest): PushResult {
    const remote = this.recordsById.get(record.id);
    if (remote && remote.versionTag !== versionTag) {
      return { outcome: 'conflict', id: record.id, remote };
    }
    this.changeCount += 1;
    this.recordsById.delete(record.id);
    this.recordsById.set(record.id, { record, versionTag: String(this.changeCount) });
    return { outcome: 'saved', id: record.id, versionTag: String(this.changeCount) };
  }
}

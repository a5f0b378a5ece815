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
  private readonly recordsById = new Map<string, RemoteRecord>();
  private changeCount = 0;

  async getStatus(): Promise<SyncAccountStatus> {
    return { isAvailable: true, accountId: 'account' };
  }

  async pushRecords(requests: PushRequest[]): Promise<PushResult[]> {
    return requests.map(request => this.saveRecord(request));
  }

  async pullChanges(changeToken: string | null): Promise<PulledChanges> {
    const records = [...this.recordsById.values()].filter(
      ({ versionTag }) => Number(versionTag) > Number(changeToken),
    );
    return { records, changeToken: String(this.changeCount), hasMore: false };
  }

  private saveRecord({ record, versionTag }: PushRequest): PushResult {
    const remote = this.recordsById.get(record.id);
    if (remote && remote.versionTag !== versionTag) {
      return { outcome: 'conflict', id: record.id, remote };
    }
    this.changeCount += 1;
    this.recordsById.set(record.id, { record, versionTag: String(this.changeCount) });
    return { outcome: 'saved', id: record.id, versionTag: String(this.changeCount) };
  }
}

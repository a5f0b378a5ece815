import type { KnownHost } from '../../types/knownHost';
import type { PlatformServices } from '../../types/platformServices';
import type { HostKey } from '../../types/ssh';
import type { RecordCollection } from '../storage/RecordCollection';
import { serializeHostIdentity, type HostIdentity } from './hostIdentity';

/** The ID breaks ties, so that every device trusts the same record. */
function sortOldestFirst(records: KnownHost[]): KnownHost[] {
  return [...records].sort(
    (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  );
}

/** Returns the newest record of each host. Two devices can each have stored one before a sync. */
export function selectTrustedHosts(records: KnownHost[]): KnownHost[] {
  const recordsByIdentity = new Map<string, KnownHost>();
  for (const record of sortOldestFirst(records)) {
    recordsByIdentity.set(serializeHostIdentity(record), record);
  }
  return [...recordsByIdentity.values()];
}

export class TrustedHostKeys {
  constructor(
    private readonly knownHosts: RecordCollection<KnownHost>,
    private readonly platform: Pick<PlatformServices, 'clock' | 'crypto'>,
  ) {}

  findKnownHost(identity: HostIdentity): KnownHost | null {
    return this.listRecords(identity).pop() ?? null;
  }

  /** Replaces any key that is stored for `identity`. */
  async trustHostKey(identity: HostIdentity, { keyType, fingerprint }: HostKey): Promise<void> {
    const replacedRecords = this.listRecords(identity);
    await this.knownHosts.saveRecord({
      ...identity,
      id: this.platform.crypto.randomUUID(),
      keyType,
      fingerprint,
      createdAt: this.platform.clock.getTime(),
    });
    await this.deleteRecords(replacedRecords);
  }

  forgetHost(identity: HostIdentity): Promise<void> {
    return this.deleteRecords(this.listRecords(identity));
  }

  private listRecords(identity: HostIdentity): KnownHost[] {
    const serializedIdentity = serializeHostIdentity(identity);
    return sortOldestFirst(
      this.knownHosts
        .listRecords()
        .filter(record => serializeHostIdentity(record) === serializedIdentity),
    );
  }

  /** Deletes in order, so that a failure never leaves an older key as the trusted one. */
  private async deleteRecords(records: KnownHost[]): Promise<void> {
    for (const record of records) {
      await this.knownHosts.deleteRecord(record.id);
    }
  }
}

import type { PushRequest, SyncStore } from '../../types/sync';
import { AppError, hasErrorCode } from '../../utils/errors/AppError';
import type { SettingsGroup } from '../storage/SettingsGroup';
import type { SyncReplica } from './SyncReplica';
import type { SyncSettings } from './syncSettings';

/** CloudKit accepts about 400 records and 2 MB a request. A batch that it refuses is halved. */
const PUSH_BATCH_SIZE = 100;

export async function fetchAccountId(store: SyncStore): Promise<string> {
  const status = await store.getStatus();
  if (!status.isAvailable) {
    throw new AppError('syncUnavailable', 'no iCloud account is available');
  }
  return status.accountId;
}

/** One exchange with iCloud: check the account, pull, push. It is safe to interrupt and to repeat. */
export class SyncCycle {
  constructor(
    private readonly store: SyncStore,
    private readonly replica: SyncReplica,
    private readonly settings: SettingsGroup<SyncSettings>,
    private readonly isCancelled: () => boolean,
  ) {}

  async run(): Promise<void> {
    await this.pullFrom(this.settings.getValues().changeToken);
    // A push that conflicts with an older version stays queued, so the queue is read until empty.
    for (
      let pending = await this.replica.listPendingPushes();
      pending.length > 0;
      pending = await this.replica.listPendingPushes()
    ) {
      for (let index = 0; index < pending.length; index += PUSH_BATCH_SIZE) {
        await this.pushBatch(pending.slice(index, index + PUSH_BATCH_SIZE));
      }
    }
  }

  /** Runs before each request, since the user can change accounts while a cycle is suspended. */
  private async verifyAccount(): Promise<void> {
    const currentAccountId = await fetchAccountId(this.store);
    this.throwIfCancelled();
    const { accountId } = this.settings.getValues();
    if (accountId === null) {
      await this.settings.updateValues({ accountId: currentAccountId });
    } else if (accountId !== currentAccountId) {
      throw new AppError('syncAccountChanged', 'accountId differs from the one last synced with');
    }
  }

  private async pullFrom(changeToken: string | null): Promise<void> {
    await this.verifyAccount();
    const changes = await this.store.pullChanges(changeToken).catch((error: unknown) => {
      if (!hasErrorCode(error, 'syncTokenExpired')) {
        throw error;
      }
      return this.store.pullChanges(null);
    });
    this.throwIfCancelled();
    // The token is stored after its records, so an interruption repeats them instead of losing them.
    await this.replica.mergeRemoteRecords(changes.records);
    await this.settings.updateValues({ changeToken: changes.changeToken });
    if (changes.hasMore) {
      await this.pullFrom(changes.changeToken);
    }
  }

  private async pushBatch(requests: PushRequest[]): Promise<void> {
    await this.verifyAccount();
    try {
      const results = await this.store.pushRecords(requests);
      this.throwIfCancelled();
      await this.replica.applyPushResults(requests, results);
    } catch (error) {
      if (!hasErrorCode(error, 'syncBatchTooLarge') || requests.length === 1) {
        throw error;
      }
      const middleIndex = Math.ceil(requests.length / 2);
      await this.pushBatch(requests.slice(0, middleIndex));
      await this.pushBatch(requests.slice(middleIndex));
    }
  }

  private throwIfCancelled(): void {
    if (this.isCancelled()) {
      throw new AppError('cancelled', 'sync was turned off or disposed during a cycle');
    }
  }
}

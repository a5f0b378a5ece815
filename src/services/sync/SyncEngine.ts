import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { PlatformServices } from '../../types/platformServices';
import { AppError, hasErrorCode } from '../../utils/errors/AppError';
import { requireDeviceOwner } from '../lock/deviceOwner';
import type { SettingsGroup } from '../storage/SettingsGroup';
import { fetchAccountId, SyncCycle } from './SyncCycle';
import type { SyncReplica } from './SyncReplica';
import type { SyncSettings } from './syncSettings';
import { withCallTimeout } from './withCallTimeout';

export const SYNC_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;

export interface SyncState {
  status: 'idle' | 'syncing' | 'error';
  /** The last cycle's failure. It stays set while the next cycle runs. */
  error: unknown;
}

type SyncPlatform = Pick<
  PlatformServices,
  'syncStore' | 'network' | 'lifecycle' | 'clock' | 'biometrics'
>;

/** Runs sync cycles one at a time, repeats them at an interval, and publishes their status. */
export class SyncEngine {
  readonly store = createStore<SyncState>(() => ({ status: 'idle', error: null }));
  private readonly cycleQueue = pLimit(1);
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  /** Monotonic time before which iCloud has asked for no further call. */
  private throttledUntil = 0;
  private isDisposed = false;

  constructor(
    readonly settings: SettingsGroup<SyncSettings>,
    private readonly replica: SyncReplica,
    private readonly platform: SyncPlatform,
  ) {}

  /** Sync restores data that a passcode reset erased, so it needs the device's own authentication. */
  async enableSync(): Promise<void> {
    await requireDeviceOwner(this.platform.biometrics, 'Sync Rackside with iCloud');
    await this.settings.updateValues({ isEnabled: true });
    await this.syncNow();
  }

  async disableSync(): Promise<void> {
    clearTimeout(this.timer);
    await this.settings.updateValues({ isEnabled: false });
    this.store.setState({ status: 'idle', error: null });
  }

  /** The user's answer to a changed account or to removed iCloud data. */
  async uploadToCurrentAccount(): Promise<void> {
    await requireDeviceOwner(
      this.platform.biometrics,
      'Upload Rackside’s data to this iCloud account',
    );
    // The consent covers this account only, even if the upload starts much later.
    const accountId = await fetchAccountId(withCallTimeout(this.platform.syncStore));
    await this.cycleQueue(async () => {
      await this.replica.resetPushState();
      await this.settings.updateValues({ accountId, changeToken: null });
    });
    await this.syncNow();
  }

  /** Never rejects: the outcome is in `store`. */
  syncNow(): Promise<void> {
    return this.cycleQueue(() => this.runCycle());
  }

  /** Replaces the next scheduled cycle. */
  scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isActive() && this.platform.lifecycle.getActivity() !== 'background') {
      const throttleMs = this.throttledUntil - this.platform.clock.getMonotonicTime();
      this.timer = setTimeout(() => this.syncNow(), Math.max(delayMs, throttleMs));
    }
  }

  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.timer);
  }

  private isActive(): boolean {
    return !this.isDisposed && this.settings.getValues().isEnabled;
  }

  private async runCycle(): Promise<void> {
    if (!this.isActive()) {
      return;
    }
    const { syncStore, network, clock } = this.platform;
    clearTimeout(this.timer);
    this.store.setState({ status: 'syncing' });
    try {
      if (!network.getState().isConnected) {
        throw new AppError('noNetwork', 'sync needs a network');
      }
      await new SyncCycle(
        withCallTimeout(syncStore),
        this.replica,
        this.settings,
        () => !this.isActive(),
      ).run();
      await this.settings.updateValues({ lastSyncAt: clock.getTime() });
      this.failureCount = 0;
      this.store.setState({ status: 'idle', error: null });
      this.scheduleSync(SYNC_INTERVAL_MS);
    } catch (error) {
      if (this.isActive()) {
        this.store.setState({ status: 'error', error });
        this.scheduleRetry(error);
      }
    }
  }

  private scheduleRetry(error: unknown): void {
    if (error instanceof AppError && error.retryAfterMs) {
      this.throttledUntil = this.platform.clock.getMonotonicTime() + error.retryAfterMs;
    }
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, SYNC_INTERVAL_MS);
    this.failureCount += 1;
    this.scheduleSync(hasErrorCode(error, 'syncTemporaryFailure') ? backoffMs : SYNC_INTERVAL_MS);
  }
}

import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppActivity } from '../../types/device';
import type { PlatformServices } from '../../types/platformServices';
import type { AppStorage } from '../storage/openStorage';
import type { SettingsGroup } from '../storage/SettingsGroup';
import { requireDeviceOwner } from './deviceOwner';
import { lockSettingsSchema, type LockSettings } from './lockSettings';
import { hashPasscode, matchesPasscodeHash } from './passcodeHash';

const ATTEMPTS_BEFORE_DELAY = 5;
const ATTEMPT_DELAY_MS = 30_000;

interface LockState {
  isLocked: boolean;
  /** Monotonic time at which the app entered the background, or null in the foreground. */
  backgroundedAt: number | null;
  /** Monotonic time before which no passcode is checked. */
  nextAttemptAt: number;
}

/** Decides when the app is locked. All durations use the monotonic clock, which users cannot set. */
export class AppLock {
  readonly store: StoreApi<LockState>;
  readonly settings: SettingsGroup<LockSettings>;
  private readonly attemptQueue = pLimit(1);

  constructor(
    private readonly storage: Pick<AppStorage, 'openSettings' | 'requestErasure'>,
    private readonly platform: Pick<PlatformServices, 'biometrics' | 'clock' | 'crypto'>,
  ) {
    this.settings = storage.openSettings('lock', lockSettingsSchema);
    // A launch starts the full delay again, since a reboot resets the monotonic clock.
    this.store = createStore<LockState>(() => ({
      isLocked: this.isEnabled(),
      backgroundedAt: null,
      nextAttemptAt: this.calculateNextAttemptAt(),
    }));
  }

  isEnabled(): boolean {
    return this.settings.getValues().passcodeHash !== null;
  }

  /** `inactive` does not start the timeout, because the system's Face ID prompt causes it too. */
  handleActivityChange(activity: AppActivity): void {
    const { isLocked, backgroundedAt } = this.store.getState();
    const currentTime = this.platform.clock.getMonotonicTime();
    if (activity === 'background' && this.isEnabled()) {
      this.store.setState({ backgroundedAt: backgroundedAt ?? currentTime });
    } else if (backgroundedAt !== null) {
      const hasTimedOut =
        currentTime - backgroundedAt >= this.settings.getValues().timeoutSec * 1000;
      this.store.setState({
        isLocked: this.isEnabled() && (isLocked || hasTimedOut),
        backgroundedAt: activity === 'active' ? null : backgroundedAt,
      });
    }
  }

  /** Counts as an attempt. During the delay it resolves false without checking `passcode`. */
  verifyPasscode(passcode: string): Promise<boolean> {
    return this.attemptQueue(async () => {
      const { passcodeHash, failedAttemptCount } = this.settings.getValues();
      if (
        !passcodeHash ||
        this.platform.clock.getMonotonicTime() < this.store.getState().nextAttemptAt
      ) {
        return false;
      }
      // Stored before the check, so that ending the app during the check gains no attempt.
      await this.storeFailedAttemptCount(failedAttemptCount + 1);
      const isCorrect = await matchesPasscodeHash(this.platform.crypto, passcode, passcodeHash);
      if (isCorrect) {
        await this.storeFailedAttemptCount(0);
      }
      this.store.setState({ nextAttemptAt: this.calculateNextAttemptAt() });
      return isCorrect;
    });
  }

  async unlockWithPasscode(passcode: string): Promise<boolean> {
    const isCorrect = await this.verifyPasscode(passcode);
    if (isCorrect) {
      this.store.setState({ isLocked: false });
    }
    return isCorrect;
  }

  async unlockWithBiometrics(): Promise<void> {
    const { usesBiometrics } = this.settings.getValues();
    if (usesBiometrics && (await this.platform.biometrics.verifyBiometrics('Unlock Rackside'))) {
      await this.storeFailedAttemptCount(0);
      this.store.setState({ isLocked: false, nextAttemptAt: 0 });
    }
  }

  /** A null `newPasscode` turns the lock off. Resolves false if the lock is on and `currentPasscode` is wrong. */
  async replacePasscode(currentPasscode: string, newPasscode: string | null): Promise<boolean> {
    if (this.isEnabled() && !(await this.verifyPasscode(currentPasscode))) {
      return false;
    }
    const passcodeHash =
      newPasscode === null ? null : await hashPasscode(this.platform.crypto, newPasscode);
    await this.storePasscodeHash(passcodeHash);
    return true;
  }

  /** For a forgotten passcode. The caller restarts the app, which erases its local data and the lock. */
  async requestReset(): Promise<void> {
    await requireDeviceOwner(this.platform.biometrics, 'Erase Rackside’s data on this device');
    await this.storage.requestErasure();
  }

  /** A failed write restores the previous hash, which is the one that the next launch checks. */
  private async storePasscodeHash(passcodeHash: LockSettings['passcodeHash']): Promise<void> {
    const previousHash = this.settings.getValues().passcodeHash;
    try {
      await this.settings.updateValues({ passcodeHash });
    } catch (error) {
      this.settings.store.setState({ passcodeHash: previousHash });
      throw error;
    }
  }

  /** On a full device the count is kept in memory only, so that the owner can still unlock. */
  private async storeFailedAttemptCount(failedAttemptCount: number): Promise<void> {
    await Promise.allSettled([this.settings.updateValues({ failedAttemptCount })]);
  }

  private calculateNextAttemptAt(): number {
    const isDelayed = this.settings.getValues().failedAttemptCount >= ATTEMPTS_BEFORE_DELAY;
    return isDelayed ? this.platform.clock.getMonotonicTime() + ATTEMPT_DELAY_MS : 0;
  }
}

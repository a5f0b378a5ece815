import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppActivity } from '../../types/device';
import type { PlatformServices } from '../../types/platformServices';
import { requestLocalDataErasure } from '../storage/localDataErasure';
import type { SettingsGroup } from '../storage/SettingsGroup';
import { requireDeviceOwner } from './deviceOwner';
import { hashPasscode, matchesPasscodeHash, passcodeHashSchema } from './passcodeHash';

const ATTEMPTS_BEFORE_DELAY = 5;
const ATTEMPT_DELAY_MS = 30_000;

export const lockSettingsSchema = z.object({
  /** Null while the lock is off. A damaged value fails to parse, and so never turns the lock off. */
  passcodeHash: passcodeHashSchema.nullable().default(null),
  timeoutSec: z.number().nonnegative().catch(60),
  usesBiometrics: z.boolean().catch(true),
  failedAttemptCount: z.number().catch(0),
});
type LockSettings = z.infer<typeof lockSettingsSchema>;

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
  private readonly attemptQueue = pLimit(1);

  constructor(
    readonly settings: SettingsGroup<LockSettings>,
    private readonly platform: Pick<
      PlatformServices,
      'biometrics' | 'clock' | 'crypto' | 'keyValueStore'
    >,
  ) {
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

  /** `inactive` is ignored, because the system's Face ID prompt causes it too. */
  handleActivityChange(activity: AppActivity): void {
    const { isLocked, backgroundedAt } = this.store.getState();
    const currentTime = this.platform.clock.getMonotonicTime();
    if (activity === 'background' && this.isEnabled()) {
      this.store.setState({ backgroundedAt: backgroundedAt ?? currentTime });
    } else if (activity === 'active' && backgroundedAt !== null) {
      const hasTimedOut =
        currentTime - backgroundedAt >= this.settings.getValues().timeoutSec * 1000;
      this.store.setState({ isLocked: isLocked || hasTimedOut, backgroundedAt: null });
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
    await this.settings.updateValues({ passcodeHash });
    return true;
  }

  /** For a forgotten passcode. The caller restarts the app, which erases its local data and the lock. */
  async requestReset(): Promise<void> {
    await requireDeviceOwner(this.platform.biometrics, 'Erase Rackside’s data on this device');
    await requestLocalDataErasure(this.platform.keyValueStore);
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

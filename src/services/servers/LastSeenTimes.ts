import { z } from 'zod';
import type { CoreServices } from '../createCoreServices';
import type { SettingsGroup } from '../storage/SettingsGroup';

/** A round of probes ends in one write, not in one for each server. */
const SAVE_DELAY_MS = 2000;

const storedTimesSchema = z.object({ timesByServerId: z.record(z.string(), z.number()).catch({}) });

/** When each server last answered this device. */
export class LastSeenTimes {
  private readonly storedTimes: SettingsGroup<z.infer<typeof storedTimesSchema>>;
  private readonly timesByServerId: Map<string, number>;
  private saveTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly services: Pick<CoreServices, 'platform' | 'storage'>) {
    this.storedTimes = services.storage.openSettings('lastSeen', storedTimesSchema);
    this.timesByServerId = new Map(Object.entries(this.storedTimes.getValues().timesByServerId));
  }

  findTime(serverId: string): number | undefined {
    return this.timesByServerId.get(serverId);
  }

  markSeen(serverId: string): void {
    this.timesByServerId.set(serverId, this.services.platform.clock.getTime());
    this.scheduleSave();
  }

  removeServer(serverId: string): void {
    if (this.timesByServerId.delete(serverId)) {
      this.scheduleSave();
    }
  }

  dispose(): void {
    clearTimeout(this.saveTimer);
  }

  private scheduleSave(): void {
    this.saveTimer ??= setTimeout(() => {
      this.saveTimer = undefined;
      const timesByServerId = Object.fromEntries(this.timesByServerId);
      // After a failure, the next save writes the same times.
      this.storedTimes.updateValues({ timesByServerId }).catch(() => {});
    }, SAVE_DELAY_MS);
  }
}

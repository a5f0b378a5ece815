import type { Unsubscribe } from '../../types/device';
import type { RecordStore } from '../storage/RecordStore';

export const KEY_POLL_INTERVAL_MS = 5000;

/** Polls the keychain while records wait for a master key, since iOS reports no new keychain items. */
export function watchForMasterKeys(records: RecordStore): Unsubscribe {
  let timer: ReturnType<typeof setInterval> | undefined;

  function updateTimer(): void {
    if (records.countUnreadableRecords('waitingForKey') > 0) {
      timer ??= setInterval(() => records.retryWaitingRecords(), KEY_POLL_INTERVAL_MS);
    } else {
      clearInterval(timer);
      timer = undefined;
    }
  }

  updateTimer();
  const unsubscribe = records.subscribeToCollections(updateTimer);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

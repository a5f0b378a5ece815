import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { describeError } from '../../utils/errors/describeError';
import { formatTime } from '../../utils/format';

/** Returns the state of sync in a few words. */
export function useSyncStatus(): { label: string; icon: LucideIcon; hasFailed: boolean } {
  const { sync } = useServices();
  const { isEnabled, lastSyncAt } = useStore(sync.settings.store);
  const { error } = useStore(sync.store);
  if (!isEnabled) {
    return { label: 'iCloud sync is off', icon: CloudOff, hasFailed: false };
  }
  if (error) {
    return { label: describeError(error).title, icon: CloudAlert, hasFailed: true };
  }
  const label =
    lastSyncAt === null ? 'Syncing with iCloud…' : `Synced at ${formatTime(lastSyncAt)}`;
  return { label, icon: Cloud, hasFailed: false };
}

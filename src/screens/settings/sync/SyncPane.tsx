import Cloud from 'lucide-react-native/icons/cloud';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { UnreadableRecordsNotice } from '../../../components/sync/UnreadableRecordsNotice';
import { useSyncStatus } from '../../../components/sync/useSyncStatus';
import {
  Button,
  ErrorNotice,
  ListRow,
  ScreenScrollView,
  Section,
  ToggleRow,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { hasErrorCode } from '../../../utils/errors/AppError';
import { formatDateTime } from '../../../utils/format';

export function useSyncSummary(): string {
  const isEnabled = useStore(useServices().sync.settings.store, settings => settings.isEnabled);
  const { label } = useSyncStatus();
  return isEnabled ? label : 'Off';
}

function SyncFailureNotice({ error }: { error: unknown }): ReactNode {
  const { sync } = useServices();
  const dialogs = useDialogs();
  const [uploadData, isUploading] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Upload to this iCloud account?',
      message:
        'The servers, keys and snippets on this device will reach every device that is signed in to it.',
      icon: CloudUpload,
      confirmLabel: 'Upload',
    });
    if (isConfirmed) {
      await sync.uploadToCurrentAccount();
    }
  });
  return (
    <ErrorNotice error={error}>
      {hasErrorCode(error, 'syncAccountChanged', 'syncZoneDeleted') && (
        <Button label="Upload my data" isCompact isLoading={isUploading} onPress={uploadData} />
      )}
    </ErrorNotice>
  );
}

export function SyncPane(): ReactNode {
  const { sync, platform } = useServices();
  const dialogs = useDialogs();
  const { isEnabled, lastSyncAt } = useStore(sync.settings.store);
  const { status, error } = useStore(sync.store);
  return (
    <ScreenScrollView>
      {error !== null && <SyncFailureNotice error={error} />}
      <UnreadableRecordsNotice />
      <Section footer="Changes made offline go out later. Turning sync off keeps everything on this device.">
        <ToggleRow
          title="Sync with iCloud"
          icon={Cloud}
          isOn={isEnabled}
          onChange={isOn =>
            (isOn ? sync.enableSync() : sync.disableSync()).catch(dialogs.showError)
          }
        />
        {isEnabled && (
          <ListRow
            title="Last synced"
            subtitle={
              lastSyncAt === null ? 'Never' : formatDateTime(lastSyncAt, platform.clock.getTime())
            }
            icon={RefreshCw}
            accessory={
              <Button
                label="Sync now"
                isCompact
                isLoading={status === 'syncing'}
                onPress={() => sync.syncNow()}
              />
            }
          />
        )}
      </Section>
      <Section title="What syncs">
        <ListRow
          title="Encrypted in iCloud"
          subtitle="Servers, keys, known hosts, snippets, AI providers, schedules, bookmarks and themes. The encryption key travels through iCloud Keychain."
          icon={ShieldCheck}
          tone="info"
        />
        <ListRow
          title="Only on this device"
          subtitle="The app lock, metrics, AI conversations, batch history and unsaved edits."
          icon={TabletSmartphone}
          tone="neutral"
        />
      </Section>
    </ScreenScrollView>
  );
}

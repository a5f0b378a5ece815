import Cloud from 'lucide-react-native/icons/cloud';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { Card, ListRow, Spinner } from '../ui';

/** Offers a new device the data in iCloud, and then the app lock, which does not sync. */
export function RestoreFromICloudCard(): ReactNode {
  const { sync, appLock } = useServices();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const isSyncEnabled = useStore(sync.settings.store, settings => settings.isEnabled);

  async function offerAppLock(): Promise<void> {
    const isAccepted = await dialogs.confirmAction({
      title: 'iCloud sync is on',
      message: 'The app lock doesn’t sync. Set one up to protect your servers on this device.',
      icon: LockKeyhole,
      confirmLabel: 'Set up app lock',
      cancelLabel: 'Not now',
    });
    if (isAccepted) {
      navigation.navigate('SettingsSection', { sectionId: 'appLock' });
    }
  }

  const [restoreData, isRestoring] = useAsyncAction(async () => {
    await sync.enableSync();
    const { error } = sync.store.getState();
    if (error) {
      dialogs.showError(error);
    } else if (!appLock.isEnabled()) {
      await offerAppLock();
    }
  });

  if (isSyncEnabled && !isRestoring) {
    return null;
  }
  return (
    <Card>
      <ListRow
        title="Already use Rackside?"
        subtitle="Turn on iCloud sync to get your servers."
        icon={Cloud}
        tone="info"
        accessory={isRestoring ? <Spinner /> : undefined}
        onPress={restoreData}
      />
    </Card>
  );
}

import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import type { UnreadableReason } from '../../services/storage/RecordCipher';
import { formatCount } from '../../utils/format';
import { Button, Notice } from '../ui';

const REASON_TEXTS: Record<UnreadableReason, { state: string; advice: string }> = {
  waitingForKey: {
    state: 'waiting for your encryption key',
    advice:
      'Turn on iCloud Keychain on both devices: open Settings, tap your name, then iCloud, then Passwords and Keychain. They appear or update as soon as the key arrives.',
  },
  newerFormat: {
    state: 'from a newer Rackside',
    advice: 'Update the app to see them. Until then, they’re kept untouched.',
  },
  damaged: {
    state: 'damaged',
    advice: 'They can’t be read, and are kept untouched. A backup can restore them.',
  },
};

interface Props {
  /** Limits the notice to one collection. Without it, every synced record counts. */
  collection?: { countUnreadableRecords(reason: UnreadableReason): number };
}

function ReasonNotice({ reason, collection }: Props & { reason: UnreadableReason }): ReactNode {
  const { records } = useServices().storage;
  const navigation = useAppNavigation();
  const recordCount = useSyncExternalStore(records.subscribeToCollections, () =>
    (collection ?? records).countUnreadableRecords(reason),
  );
  if (recordCount === 0) {
    return null;
  }
  const { state, advice } = REASON_TEXTS[reason];
  return (
    <Notice
      tone="warning"
      icon={reason === 'waitingForKey' ? KeyRound : TriangleAlert}
      title={`${formatCount(recordCount, 'item is', 'items are')} ${state}`}
      message={advice}
    >
      {reason !== 'newerFormat' && (
        <Button
          label="Import a backup"
          isCompact
          onPress={() => navigation.navigate('SettingsSection', { sectionId: 'backup' })}
        />
      )}
    </Notice>
  );
}

/** Explains why stored records are missing from a list. */
export function UnreadableRecordsNotice({ collection }: Props): ReactNode {
  return (['waitingForKey', 'newerFormat', 'damaged'] as const).map(reason => (
    <ReasonNotice key={reason} reason={reason} collection={collection} />
  ));
}

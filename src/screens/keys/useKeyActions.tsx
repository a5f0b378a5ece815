import Trash2 from 'lucide-react-native/icons/trash-2';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { validateKeyLabel } from '../../services/keys/keyLabel';
import { listServersUsingKey } from '../../services/keys/keyUsage';
import type { SshKey } from '../../types/sshKey';
import { AffectedServers } from './AffectedServers';

interface KeyActions {
  requestRename(): void;
  requestDeletion(): Promise<void>;
}

export function useKeyActions(sshKey: SshKey): KeyActions {
  const { keys, sshKeys, servers } = useServices();
  const dialogs = useDialogs();

  function requestRename(): void {
    const otherKeys = sshKeys.listRecords().filter(key => key.id !== sshKey.id);
    dialogs.requestText({
      title: 'Rename key',
      label: 'Key name',
      confirmLabel: 'Rename',
      initialText: sshKey.label,
      validateText: text => validateKeyLabel(text, otherKeys),
      onSubmit: label => keys.renameKey(sshKey.id, label),
    });
  }

  const [requestDeletion] = useAsyncAction(async () => {
    const affectedServers = listServersUsingKey(sshKey.id, servers.listRecords());
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete “${sshKey.label}”?`,
      message:
        'The private key can’t be recovered. The public key stays on any server that has it.',
      details: affectedServers.length > 0 && <AffectedServers servers={affectedServers} />,
      icon: Trash2,
      confirmLabel: 'Delete key',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sshKeys.deleteRecord(sshKey.id);
    }
  });

  return { requestRename, requestDeletion };
}

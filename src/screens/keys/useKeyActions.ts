import Trash2 from 'lucide-react-native/icons/trash-2';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { validateKeyLabel } from '../../services/keys/keyLabel';
import { formatServerNames, listServersUsingKey } from '../../services/keys/keyUsage';
import type { Server } from '../../types/server';
import type { SshKey } from '../../types/sshKey';

/** More names would push the dialog's buttons off a phone's screen. */
const MAX_DIALOG_SERVER_NAMES = 12;

interface KeyActions {
  requestRename(): void;
  requestDeletion(): Promise<void>;
}

function describeDeletion(affectedServers: Server[]): string {
  const consequence =
    'The private key can’t be recovered. Its public key stays on any server that has it.';
  if (affectedServers.length === 0) {
    return consequence;
  }
  const names = formatServerNames(affectedServers, MAX_DIALOG_SERVER_NAMES);
  return `You use this key to log in to ${names}, and will need another key or a password. ${consequence}`;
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
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete “${sshKey.label}”?`,
      message: describeDeletion(listServersUsingKey(sshKey.id, servers.listRecords())),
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

import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Power from 'lucide-react-native/icons/power';
import Trash from 'lucide-react-native/icons/trash-2';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDialogs } from '../../../hooks/useDialogs';
import { useNetworkState } from '../../../hooks/useNetworkState';
import { useAppNavigation } from '../../../navigation/routes';
import { getWakeRestriction } from '../../../services/wakeOnLan/WakeOnLan';
import type { MenuItem } from '../../../stores/Dialogs';
import type { Server } from '../../../types/server';
import { ERROR_MESSAGES } from '../../../utils/errors/errorMessages';
import { useDeleteServer } from '../useDeleteServer';
import { useWakeServer } from './useWakeServer';

export interface ServerAction extends MenuItem {
  /** Says in two words why the action is disabled, where `detail` does not fit. */
  shortDetail?: string;
}

export type ServerActions = Record<'edit' | 'duplicate' | 'copy' | 'wake' | 'delete', ServerAction>;

/** The actions of a card, which its menu, its swipe buttons and VoiceOver share. */
export function useServerActions(server: Server): ServerActions {
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const copyText = useCopyText();
  const wakeServer = useWakeServer();
  const deleteServer = useDeleteServer();
  const wakeRestriction = getWakeRestriction(server, useNetworkState());
  const wakeReason = wakeRestriction ? ERROR_MESSAGES[wakeRestriction] : undefined;
  return {
    edit: {
      label: 'Edit',
      icon: Pencil,
      onSelect: () => navigation.navigate('ServerEditor', { serverId: server.id }),
    },
    duplicate: {
      label: 'Duplicate',
      icon: CopyPlus,
      onSelect: () =>
        navigation.navigate('ServerEditor', { serverId: server.id, isDuplicate: true }),
    },
    copy: { label: 'Copy hostname', icon: Copy, onSelect: () => copyText(server.hostname) },
    wake: {
      label: 'Wake',
      icon: Power,
      isDisabled: wakeRestriction !== null,
      detail: wakeReason?.message,
      shortDetail: wakeReason?.title,
      onSelect: () => wakeServer(server).catch(dialogs.showError),
    },
    delete: {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onSelect: () => deleteServer(server).catch(dialogs.showError),
    },
  };
}

import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, Notice } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import type { Server } from '../../types/server';

interface Props {
  serverId: string;
  onDismiss(): void;
}

/** Offers "Keep terminals running" after a lost connection has ended a busy shell. */
export function InterruptionNotice({ serverId, onDismiss }: Props): ReactNode {
  const { servers } = useServices();
  const dialogs = useDialogs();
  const server = useStore(servers.store, state => state.itemsById.get(serverId));
  const [keepTerminalsRunning] = useAsyncAction(async (savedServer: Server) => {
    await servers.saveRecord({ ...savedServer, keepsTerminalsRunning: true });
    dialogs.showToast('New terminals will keep running');
  });

  if (!server || server.keepsTerminalsRunning || server.osFamily === 'windows') {
    return null;
  }
  return (
    <Notice
      isBanner
      tone="info"
      icon={Unplug}
      title="The last shell ended with the connection"
      message="If the server has tmux, new terminals can keep running when the connection drops."
    >
      <Button label="Dismiss" isCompact onPress={onDismiss} />
      <Button
        label="Turn on"
        variant="primary"
        isCompact
        onPress={() => keepTerminalsRunning(server)}
      />
    </Notice>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useEffect, useState, type ReactNode } from 'react';
import { ConnectionGate } from '../../components/connection/ConnectionGate';
import { Button, EmptyState, LoadingState } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { TerminalWorkspace } from './TerminalWorkspace';
import { useActiveTabId } from './useTerminalTabs';

function ConnectedTerminals({ serverId }: { serverId: string }): ReactNode {
  const { terminals } = useServices();
  const activeTabId = useActiveTabId(serverId);
  const session = activeTabId && terminals.getServerTerminals(serverId).findSession(activeTabId);
  const [isOpening, setIsOpening] = useState(true);

  useEffect(() => {
    void terminals.ensureTerminal(serverId).finally(() => setIsOpening(false));
  }, [serverId, terminals]);

  if (session) {
    return <TerminalWorkspace serverId={serverId} session={session} />;
  }
  if (isOpening) {
    return <LoadingState message="Opening terminal…" />;
  }
  return (
    <EmptyState
      icon={SquareTerminal}
      title="No open terminals"
      message="Open one to run commands on this server."
    >
      <Button
        label="New terminal"
        variant="primary"
        icon={Plus}
        onPress={() => terminals.openTerminal(serverId)}
      />
    </EmptyState>
  );
}

export function TerminalTab({ serverId }: { serverId: string }): ReactNode {
  return (
    <ConnectionGate serverId={serverId}>
      <ConnectedTerminals serverId={serverId} />
    </ConnectionGate>
  );
}

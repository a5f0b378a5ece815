import Info from 'lucide-react-native/icons/info';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactNode } from 'react';
import { useOpenServer } from '../hooks/useOpenServer';
import { Button, EmptyState } from './ui';

interface Props {
  serverId: string;
  featureName: 'Metrics' | 'Containers' | 'AI diagnostics';
}

/** Replaces a tab that Windows servers do not have. */
export function LimitedSupportState({ serverId, featureName }: Props): ReactNode {
  const openServer = useOpenServer();
  return (
    <EmptyState
      icon={Info}
      tone="info"
      title="Limited support"
      message={`${featureName} aren’t available on Windows servers. You can still use the terminal and files.`}
    >
      <Button
        label="Open terminal"
        icon={SquareTerminal}
        onPress={() => openServer(serverId, 'terminal')}
      />
    </EmptyState>
  );
}

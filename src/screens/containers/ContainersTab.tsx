import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useState, type ReactNode } from 'react';
import { ConnectionGate } from '../../components/connection/ConnectionGate';
import { LimitedSupportState } from '../../components/LimitedSupportState';
import { EmptyState, ErrorNotice, LoadingState } from '../../components/ui';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useIsInBackground } from '../../hooks/useIsInBackground';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { AccessMenu } from './AccessMenu';
import { NewContainerSheet } from './create/NewContainerSheet';
import { ContainerBrowser } from './list/ContainerBrowser';
import { ListFailure } from './ListFailure';
import { useServerContainers } from './useServerContainers';

function ConnectedContainers({ serverId }: { serverId: string }): ReactNode {
  const { serverContainers, containers, error, sudoError, usesSudo, preferredRuntimeName } =
    useServerContainers(serverId);
  const isConnected = useConnectionState(serverId)?.status === 'connected';
  const isVisible = useIsVisible();
  const isInBackground = useIsInBackground();
  const shouldPoll = isConnected && isVisible && !isInBackground;
  const [isCreating, setIsCreating] = useState(false);

  // A change of access starts polling again, so that the other list loads at once.
  useEffect(
    () => (shouldPoll ? serverContainers.startPolling() : undefined),
    [preferredRuntimeName, serverContainers, shouldPoll, usesSudo],
  );

  function renderContent(): ReactNode {
    if (containers) {
      return (
        <ContainerBrowser
          serverId={serverId}
          containers={containers}
          error={error}
          onCreate={() => setIsCreating(true)}
        />
      );
    }
    if (!isConnected) {
      return (
        <EmptyState
          icon={Unplug}
          tone="neutral"
          title="Not connected"
          message="The containers appear when the connection is back."
        />
      );
    }
    return error === null ? (
      <LoadingState message="Loading containers…" />
    ) : (
      <ListFailure serverId={serverId} />
    );
  }

  return (
    <>
      <AccessMenu serverId={serverId} />
      {sudoError !== null && <ErrorNotice error={sudoError} isBanner />}
      {renderContent()}
      {isCreating && <NewContainerSheet serverId={serverId} onClose={() => setIsCreating(false)} />}
    </>
  );
}

export function ContainersTab({ serverId }: { serverId: string }): ReactNode {
  const server = useRecord(useServices().servers, serverId);
  if (server?.osFamily === 'windows') {
    return <LimitedSupportState serverId={serverId} featureName="Containers" />;
  }
  return (
    <ConnectionGate serverId={serverId}>
      <ConnectedContainers serverId={serverId} />
    </ConnectionGate>
  );
}

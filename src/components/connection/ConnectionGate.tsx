import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { hasErrorCode } from '../../utils/errors/AppError';
import { describeError } from '../../utils/errors/describeError';
import { Button, EmptyState, ErrorState, LoadingState } from '../ui';
import { useConnectionActions } from './useConnectionActions';

function ConnectionFailure({ serverId, error }: { serverId: string; error: unknown }): ReactNode {
  const { reconnect, openSettings } = useConnectionActions(serverId);
  const navigation = useAppNavigation();
  if (hasErrorCode(error, 'hostKeyChanged')) {
    return (
      <EmptyState icon={ShieldAlert} tone="error" {...describeError(error)}>
        <Button label="Review host key" onPress={reconnect} />
      </EmptyState>
    );
  }
  if (hasErrorCode(error, 'localNetworkDenied')) {
    return (
      <EmptyState icon={WifiOff} tone="warning" {...describeError(error)}>
        <Button label="Open Settings" variant="primary" onPress={openSettings} />
        <Button label="Try again" onPress={reconnect} />
      </EmptyState>
    );
  }
  return (
    <ErrorState error={error} onRetry={reconnect}>
      {!hasErrorCode(error, 'noNetwork') && (
        <Button
          label="Edit server"
          icon={Pencil}
          onPress={() => navigation.navigate('ServerEditor', { serverId })}
        />
      )}
    </ErrorState>
  );
}

interface Props {
  serverId: string;
  children: ReactNode;
}

/**
 * Connects when it becomes visible, and shows `children` from the first login on. They stay mounted
 * through a lost connection, until the user disconnects.
 */
export function ConnectionGate({ serverId, children }: Props): ReactNode {
  const server = useRecord(useServices().servers, serverId);
  const state = useConnectionState(serverId);
  const isVisible = useIsVisible();
  const { connect, reconnect, disconnect } = useConnectionActions(serverId);
  const status = state?.isOpenedByUser ? state.status : 'idle';

  const connectIfNeeded = useEffectEvent(() => {
    if (status === 'idle' || status === 'failed') {
      connect();
    }
  });
  // A layout effect starts the attempt before "Not connected" can be painted.
  useLayoutEffect(() => {
    if (isVisible) {
      connectIfNeeded();
    }
  }, [isVisible, serverId]);

  const isWaitingForUser =
    status === 'failed' && hasErrorCode(state?.error, 'cancelled', 'loginNeedsUser');
  if (status === 'idle' || isWaitingForUser) {
    return (
      <EmptyState
        icon={Unplug}
        tone="neutral"
        title="Not connected"
        message={`Connect to ${server?.name} to continue.`}
      >
        <Button label="Connect" variant="primary" onPress={reconnect} />
      </EmptyState>
    );
  }
  if (status === 'connecting') {
    return (
      <LoadingState message={`Connecting to ${server?.name}…`}>
        <Button label="Stop connecting" onPress={disconnect} />
      </LoadingState>
    );
  }
  if (status === 'failed') {
    return <ConnectionFailure serverId={serverId} error={state?.error} />;
  }
  return children;
}

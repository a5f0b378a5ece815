import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useLayout } from '../../hooks/useLayout';
import { useNetworkState } from '../../hooks/useNetworkState';
import type { ConnectionState } from '../../services/ssh/connectionState';
import { hasErrorCode } from '../../utils/errors/AppError';
import { describeError } from '../../utils/errors/describeError';
import { Button, Notice } from '../ui';
import { formatAttempt } from './connectionLabels';
import { useConnectionActions } from './useConnectionActions';

/** Below one second, so that the countdown never skips a number. */
const COUNTDOWN_REFRESH_MS = 250;

function describeProgress(
  { status, retry, error }: ConnectionState,
  currentTime: number,
  isCompact: boolean,
): string {
  if (retry) {
    const remainingSec = Math.ceil((retry.nextAttemptAt - currentTime) / 1000);
    const progress = remainingSec > 0 ? `Retrying in ${remainingSec} s` : 'Reconnecting';
    return `${progress} · ${formatAttempt(retry.attemptNumber)}`;
  }
  if (status === 'reconnecting') {
    return 'Reconnecting…';
  }
  if (hasErrorCode(error, 'cancelled', 'loginNeedsUser')) {
    return 'Log in again to continue.';
  }
  const { title, message } = describeError(error);
  return isCompact ? title : `${title}. ${message}`;
}

function DisconnectedNotice({
  serverId,
  state,
}: {
  serverId: string;
  state: ConnectionState;
}): ReactNode {
  const { reconnect, openSettings } = useConnectionActions(serverId);
  const { isCompact } = useLayout();
  const message = describeProgress(state, useCurrentTime(COUNTDOWN_REFRESH_MS), isCompact);
  const isManualAttempt = state.status === 'reconnecting' && !state.retry;
  return (
    <Notice isBanner tone="error" icon={Unplug} title="Disconnected" message={message}>
      {hasErrorCode(state.error, 'localNetworkDenied') && (
        <Button label="Open Settings" isCompact onPress={openSettings} />
      )}
      <Button
        label="Reconnect"
        variant="primary"
        isCompact
        isLoading={isManualAttempt}
        onPress={reconnect}
      />
    </Notice>
  );
}

/** Reports trouble with a connection that has been established. `ConnectionGate` covers the rest. */
export function ConnectionBanner({ serverId }: { serverId: string }): ReactNode {
  const state = useConnectionState(serverId);
  const network = useNetworkState();
  if (state?.status === 'reconnecting' || state?.status === 'disconnected') {
    return <DisconnectedNotice serverId={serverId} state={state} />;
  }
  if (state?.status === 'connected' && !network.isConnected) {
    return (
      <Notice
        isBanner
        tone="warning"
        icon={WifiOff}
        title="No network"
        message="The connection resumes when the network is back."
      />
    );
  }
  return null;
}

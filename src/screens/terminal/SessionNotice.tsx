import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, ErrorNotice, Notice } from '../../components/ui';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useServices } from '../../hooks/useServices';
import type { TerminalSession } from '../../services/terminal/TerminalSession';
import { InterruptionNotice } from './InterruptionNotice';
import { useTabActions } from './useTabActions';

/** Reports a shell that has ended or failed, and a missing tmux. `ConnectionBanner` reports a drop. */
export function SessionNotice({
  serverId,
  session,
}: {
  serverId: string;
  session: TerminalSession;
}): ReactNode {
  const terminals = useServices().terminals.getServerTerminals(serverId);
  const { closeTab } = useTabActions(serverId);
  const { status, exitCode, error, isTmuxMissing, wasInterrupted } = useStore(session.store);
  const isConnected = useConnectionState(serverId)?.status === 'connected';
  const [isTmuxNoticeDismissed, setIsTmuxNoticeDismissed] = useState(false);

  const buttons = (
    <>
      <Button label="Close tab" isCompact onPress={() => closeTab(session.id)} />
      <Button
        label="Start again"
        variant="primary"
        isCompact
        isDisabled={!isConnected}
        onPress={() => terminals.restartTab(session.id)}
      />
    </>
  );
  if (status === 'failed') {
    return (
      <ErrorNotice isBanner error={error}>
        {buttons}
      </ErrorNotice>
    );
  }
  if (status === 'ended') {
    return (
      <Notice
        isBanner
        tone={exitCode ? 'warning' : 'info'}
        icon={LogOut}
        title="Terminal ended"
        message={exitCode ? `Exit code ${exitCode}` : undefined}
      >
        {buttons}
      </Notice>
    );
  }
  if (isTmuxMissing && !isTmuxNoticeDismissed) {
    return (
      <Notice
        isBanner
        tone="warning"
        icon={TriangleAlert}
        title="This terminal won’t keep running"
        message="The server needs tmux 2.6 or later for that, so this is a plain shell."
      >
        <Button label="Dismiss" isCompact onPress={() => setIsTmuxNoticeDismissed(true)} />
      </Notice>
    );
  }
  if (wasInterrupted && status === 'running' && !isTmuxNoticeDismissed) {
    return (
      <InterruptionNotice serverId={serverId} onDismiss={() => setIsTmuxNoticeDismissed(true)} />
    );
  }
  return null;
}

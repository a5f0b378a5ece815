import { useMemo, type ReactNode } from 'react';
import { AnswerSheet } from '../../../components/ai/AnswerSheet';
import { useConnectionState } from '../../../hooks/useConnectionState';
import { useServices } from '../../../hooks/useServices';
import { useTerminalCommandTarget } from '../../../hooks/useTerminalCommandTarget';
import type { CommandTarget } from '../../../types/commandTarget';

export interface ExplainRequest {
  serverId: string;
  attachment: string;
}

/** A batch closes its connections, so a fix command first connects and opens a new terminal. */
function useConnectingTarget(serverId: string): CommandTarget {
  const { connections } = useServices();
  const terminalTarget = useTerminalCommandTarget(serverId);
  const wasOpenedByUser = useConnectionState(serverId)?.isOpenedByUser ?? false;
  return useMemo(
    () => ({
      ...terminalTarget,
      isConnected: terminalTarget.isConnected || !wasOpenedByUser,
      runCommand: command =>
        connections.connectServer(serverId).then(() => terminalTarget.runCommand(command)),
      insertCommand: command =>
        connections.connectServer(serverId).then(() => terminalTarget.insertCommand(command)),
    }),
    [connections, serverId, terminalTarget, wasOpenedByUser],
  );
}

export function ExplainResultSheet({
  serverId,
  attachment,
  onClose,
}: ExplainRequest & { onClose(): void }): ReactNode {
  return (
    <AnswerSheet
      serverId={serverId}
      purpose="explain"
      title="Explanation"
      question="Explain the result of this snippet."
      attachment={attachment}
      target={useConnectingTarget(serverId)}
      onClose={onClose}
    />
  );
}

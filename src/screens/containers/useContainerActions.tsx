import Copy from 'lucide-react-native/icons/copy';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { CodeBlock } from '../../components/code/CodeBlock';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useCopyText } from '../../hooks/useCopyText';
import { useDialogs } from '../../hooks/useDialogs';
import { useOpenTerminal } from '../../hooks/useOpenTerminal';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { listValidActions } from '../../services/containers/containerActions';
import { buildShellScript } from '../../services/containers/runtimeCommands';
import type { ContainerAction, ContainerInfo } from '../../services/containers/types';
import type { MenuItem } from '../../stores/Dialogs';
import { AppError } from '../../utils/errors/AppError';
import { ACTION_LABELS } from './containerLabels';
import { useServerContainers } from './useServerContainers';

export interface ContainerActions {
  /** Empty while the server is offline, or another action runs on `container`. */
  listAvailableActions(container: ContainerInfo): ContainerAction[];
  requestAction(container: ContainerInfo, action: ContainerAction): Promise<void>;
  canOpenShell(container: ContainerInfo): boolean;
  openShell(container: ContainerInfo): void;
  buildMenuItems(container: ContainerInfo): MenuItem[];
}

export function useContainerActions(serverId: string): ContainerActions {
  const server = useRecord(useServices().servers, serverId);
  const { serverContainers, runtime, usesSudo, pendingActionsById } = useServerContainers(serverId);
  const isConnected = useConnectionState(serverId)?.status === 'connected';
  const dialogs = useDialogs();
  const copyText = useCopyText();
  const openTerminal = useOpenTerminal();

  function listAvailableActions({ id, state }: ContainerInfo): ContainerAction[] {
    const isAvailable = runtime && isConnected && !pendingActionsById[id];
    return isAvailable ? listValidActions(state, runtime.name) : [];
  }

  /** The runtime's own error can be long, so it gets a dialog instead of a toast. */
  function showFailure(title: string, error: unknown): void {
    if (error instanceof AppError && error.code === 'containerCommandFailed') {
      const details = <CodeBlock code={error.detail ?? ''} language="text" canCopy />;
      void dialogs.chooseOption({ title, details, options: [], cancelLabel: 'OK' });
    } else {
      dialogs.showError(error);
    }
  }

  async function requestAction(container: ContainerInfo, action: ContainerAction): Promise<void> {
    const { label, icon, warning } = ACTION_LABELS[action];
    const isConfirmed =
      warning === undefined ||
      (await dialogs.confirmAction({
        title: `${label} ${container.name} on ${server?.name}?`,
        message: warning,
        icon,
        confirmLabel: label,
        isDestructive: true,
      }));
    if (isConfirmed) {
      await serverContainers
        .runAction(container.id, action)
        .catch(error => showFailure(`Couldn’t ${action} ${container.name}`, error));
    }
  }

  function canOpenShell({ state }: ContainerInfo): boolean {
    return isConnected && state === 'running';
  }

  function openShell({ id, name }: ContainerInfo): void {
    if (runtime) {
      openTerminal(serverId, { title: name, script: buildShellScript(runtime, id, usesSudo) });
    }
  }

  function buildMenuItems(container: ContainerInfo): MenuItem[] {
    return [
      {
        label: 'Open shell',
        icon: SquareTerminal,
        isDisabled: !canOpenShell(container),
        onSelect: () => openShell(container),
      },
      { label: 'Copy ID', icon: Copy, onSelect: () => copyText(container.id) },
      ...listAvailableActions(container).map(action => ({
        label: ACTION_LABELS[action].label,
        icon: ACTION_LABELS[action].icon,
        isDestructive: action === 'remove',
        onSelect: () => requestAction(container, action),
      })),
    ];
  }

  return { listAvailableActions, requestAction, canOpenShell, openShell, buildMenuItems };
}

import type { Unsubscribe } from '../../types/device';
import type { PlatformServices } from '../../types/platformServices';
import type { ConnectionManager } from './ConnectionManager';
import type { PromptQueue } from './PromptQueue';

/**
 * Checks the connections on return to the foreground and on a network change. While the app is away
 * with a connection or a prompt open, it delays suspension, so that both survive a short switch to
 * an authenticator app.
 */
export function followAppLifecycle(
  { lifecycle, network, backgroundTask }: PlatformServices,
  connections: ConnectionManager,
  prompts: PromptQueue,
): Unsubscribe {
  let endTask: (() => void) | null = null;

  function setTaskRunning(shouldRun: boolean): void {
    if (shouldRun) {
      endTask ??= backgroundTask.beginTask('SSH connections');
    } else {
      endTask?.();
      endTask = null;
    }
  }

  function updateTask(): void {
    const hasPrompt = prompts.store.getState().prompts.length > 0;
    const hasConnection = Object.values(connections.store.getState().statesByServerId).some(
      state => state?.status !== 'failed' && state?.status !== 'disconnected',
    );
    setTaskRunning(lifecycle.getActivity() !== 'active' && (hasPrompt || hasConnection));
  }

  function checkConnections(): void {
    if (lifecycle.getActivity() === 'active' && network.getState().isConnected) {
      connections.checkConnections();
    }
  }

  const subscriptions = [
    lifecycle.subscribe(updateTask),
    connections.store.subscribe(updateTask),
    prompts.store.subscribe(updateTask),
    lifecycle.subscribe(checkConnections),
    network.subscribe(checkConnections),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    setTaskRunning(false);
  };
}

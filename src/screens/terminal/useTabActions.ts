import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';

export interface TabActions {
  openTab(): void;
  selectTab(tabId: string): void;
  /** Asks first if anything could be running in the tab. */
  closeTab(tabId: string): Promise<void>;
}

export function useTabActions(serverId: string): TabActions {
  const { terminals } = useServices();
  const dialogs = useDialogs();

  async function closeTab(tabId: string): Promise<void> {
    const serverTerminals = terminals.getServerTerminals(serverId);
    const isConfirmed =
      !serverTerminals.findSession(tabId)?.mayHaveRunningWork ||
      (await dialogs.confirmAction({
        icon: SquareTerminal,
        title: 'Close this terminal?',
        message: 'Anything still running in it stops, and its output is discarded.',
        confirmLabel: 'Close terminal',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await serverTerminals.closeTab(tabId).catch(dialogs.showError);
    }
  }

  return {
    openTab: () => terminals.openTerminal(serverId),
    selectTab: tabId => terminals.getServerTerminals(serverId).selectTab(tabId),
    closeTab,
  };
}

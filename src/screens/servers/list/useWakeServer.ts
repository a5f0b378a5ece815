import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import type { Server } from '../../../types/server';
import { hasErrorCode } from '../../../utils/errors/AppError';
import { describeError } from '../../../utils/errors/describeError';

/** Returns a function that wakes a server and reports the progress. The caller shows its error. */
export function useWakeServer(): (server: Server) => Promise<void> {
  const { wakeOnLan, platform } = useServices();
  const dialogs = useDialogs();

  async function offerSettings(error: unknown): Promise<void> {
    const request = { ...describeError(error), icon: WifiOff, confirmLabel: 'Open Settings' };
    if (await dialogs.confirmAction(request)) {
      await platform.system.openSettings();
    }
  }

  return async server => {
    try {
      await wakeOnLan.sendPacket(server);
    } catch (error) {
      if (hasErrorCode(error, 'localNetworkDenied')) {
        return offerSettings(error);
      }
      throw error;
    }
    dialogs.showToast('Wake packet sent');
    if (await wakeOnLan.waitUntilAwake(server)) {
      platform.haptics.playFeedback('success');
      dialogs.showToast(`${server.name} is awake`);
    }
  };
}

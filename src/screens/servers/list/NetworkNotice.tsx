import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../../components/ui';
import { useNetworkState } from '../../../hooks/useNetworkState';
import { useServices } from '../../../hooks/useServices';
import { ERROR_MESSAGES } from '../../../utils/errors/errorMessages';
import { OpenSettingsButton } from '../OpenSettingsButton';

/** Explains why the servers' states are unknown. */
export function NetworkNotice(): ReactNode {
  const { isConnected } = useNetworkState();
  const isBlocked = useStore(useServices().reachability.store, state =>
    Object.values(state.resultsByEndpoint).includes('blocked'),
  );
  if (!isConnected) {
    return (
      <Notice
        tone="neutral"
        icon={WifiOff}
        title="You’re offline"
        message="You can still add and edit servers."
      />
    );
  }
  return (
    isBlocked && (
      <Notice tone="warning" icon={WifiOff} {...ERROR_MESSAGES.localNetworkDenied}>
        <OpenSettingsButton />
      </Notice>
    )
  );
}

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { DeviceSystem } from 'rackside-native';
import { shallow } from 'zustand/vanilla/shallow';
import type { AppLifecycle, NetworkMonitor, NetworkState } from '../types/device';
import { ListenerSet } from '../utils/ListenerSet';

/** iOS reports a denial at once, so a connection that is still pending after this is allowed. */
const DENIAL_CHECK_TIMEOUT_MS = 1500;

/** NetInfo reports 0.0.0.0 for an interface without an IPv4 address. */
function convertAddress(address: string | null | undefined): string | null {
  return address && address !== '0.0.0.0' ? address : null;
}

function convertState(state: NetInfoState): NetworkState {
  const lanDetails = state.type === 'wifi' || state.type === 'ethernet' ? state.details : null;
  return {
    // An unknown state must not block a connection attempt.
    isConnected: state.type !== 'none',
    isWifi: lanDetails !== null,
    ipAddress: convertAddress(lanDetails?.ipAddress),
    subnetMask: convertAddress(lanDetails?.subnet),
  };
}

export function createNetworkMonitor(
  deviceSystem: DeviceSystem,
  lifecycle: AppLifecycle,
): NetworkMonitor {
  const listeners = new ListenerSet();
  let state: NetworkState = { isConnected: true, isWifi: false, ipAddress: null, subnetMask: null };

  // By default NetInfo polls a Google URL to test for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(netInfoState => {
    const nextState = convertState(netInfoState);
    if (!shallow(state, nextState)) {
      state = nextState;
      listeners.emit();
    }
  });
  // A suspended app receives no network events.
  lifecycle.subscribe(activity => {
    if (activity === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    getState: () => state,
    subscribe: listeners.subscribe,
    checkLocalNetworkDenied: async (hostname, port) =>
      deviceSystem.checkLocalNetworkDenied(hostname, port, DENIAL_CHECK_TIMEOUT_MS),
  };
}

import { nativeModules } from '../../test/support/native/nativeModules';
import { DeviceEventEmitter } from 'react-native';
import { FakeLifecycle } from '../../dev/standIns/fakeDevice';
import { waitUntil } from '../../test/support/waitUntil';
import { createNetworkMonitor } from './networkMonitor';

const WIFI_STATE = {
  type: 'wifi',
  isConnected: true,
  details: { ipAddress: '192.0.2.10', subnet: '255.255.255.0' },
};

function emitState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

function createMonitor({ deviceSystem = {}, lifecycle = new FakeLifecycle() } = {}) {
  return createNetworkMonitor(deviceSystem, lifecycle);
}

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('unexpected request'));
});

test('assumes a connection until iOS reports the state', () => {
  expect(createMonitor().getState().isConnected).toBe(true);
});

test('reports the Wi-Fi address and subnet mask', () => {
  const monitor = createMonitor();

  emitState(WIFI_STATE);

  expect(monitor.getState()).toEqual({
    isConnected: true,
    isWifi: true,
    ipAddress: '192.0.2.10',
    subnetMask: '255.255.255.0',
  });
});

test('reports no address on an IPv6-only network', () => {
  const monitor = createMonitor();

  emitState({ ...WIFI_STATE, details: { ipAddress: '0.0.0.0', subnet: '0.0.0.0' } });

  expect(monitor.getState()).toMatchObject({ isWifi: true, ipAddress: null, subnetMask: null });
});

test('reports a lost network', () => {
  const monitor = createMonitor();

  emitState({ type: 'none', isConnected: false });

  expect(monitor.getState().isConnected).toBe(false);
});

test('notifies once for a repeated state', () => {
  const listener = jest.fn();
  createMonitor().subscribe(listener);

  emitState(WIFI_STATE);
  emitState(WIFI_STATE);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('sends no reachability request', () => {
  createMonitor();

  emitState(WIFI_STATE);

  expect(fetch).not.toHaveBeenCalled();
});

test('picks up a change that happened while the app was suspended', async () => {
  const lifecycle = new FakeLifecycle();
  const monitor = createMonitor({ lifecycle });
  await new Promise(setImmediate);
  nativeModules.RNCNetInfo.getCurrentState.mockResolvedValueOnce(WIFI_STATE);

  lifecycle.setActivity('active');

  await waitUntil(() => monitor.getState().isWifi);
  expect(monitor.getState().ipAddress).toBe('192.0.2.10');
});

test('asks the native module whether local network access is denied', async () => {
  const checkLocalNetworkDenied = async (hostname, port) => hostname === 'nas.local' && port === 22;
  const monitor = createMonitor({ deviceSystem: { checkLocalNetworkDenied } });

  expect(await monitor.checkLocalNetworkDenied('nas.local', 22)).toBe(true);
});

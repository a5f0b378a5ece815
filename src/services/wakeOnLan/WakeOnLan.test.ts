import { addDemoServer } from '../../../test/support/addDemoServer';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import type { Server } from '../../types/server';
import { WAKE_PROBE_INTERVAL_MS, WAKE_TIMEOUT_MS } from './WakeOnLan';

const OFFLINE_HOSTNAME = '192.0.2.40';

let services: TestServices;
let server: Server;

beforeEach(async () => {
  services = await createTestServices();
  server = await addDemoServer(services, {
    hostname: OFFLINE_HOSTNAME,
    macAddress: '00:00:5E:00:53:1A',
    wolAuthorized: true,
  });
});

describe('sendPacket', () => {
  test('sends 102 bytes to port 9 at the broadcast address of the subnet', async () => {
    await services.wakeOnLan.sendPacket(server);

    const expectedBytes = new Uint8Array(
      Buffer.from('ff'.repeat(6) + '00005e00531a'.repeat(16), 'hex'),
    );
    expect(services.platform.udpSender.packets).toEqual([
      { bytes: expectedBytes, address: '192.0.2.255', port: 9 },
    ]);
  });

  test('derives the broadcast address of a /26 subnet', async () => {
    services.platform.network.setState({ ipAddress: '192.0.2.70', subnetMask: '255.255.255.192' });

    await services.wakeOnLan.sendPacket(server);

    expect(services.platform.udpSender.packets[0].address).toBe('192.0.2.127');
  });

  test('prefers the broadcast address of the server', async () => {
    await services.wakeOnLan.sendPacket({ ...server, broadcast: '198.51.100.255' });

    expect(services.platform.udpSender.packets[0].address).toBe('198.51.100.255');
  });

  test.each([
    ['wakeNotAuthorized', { wolAuthorized: false }, {}],
    ['wakeNeedsWifi', {}, { isWifi: false }],
    ['wakeSubnetUnknown', {}, { ipAddress: null }],
  ])('rejects with %s and sends nothing', async (code, serverChanges, networkChanges) => {
    services.platform.network.setState(networkChanges);

    await expect(
      services.wakeOnLan.sendPacket({ ...server, ...serverChanges }),
    ).rejects.toMatchObject({ code });

    expect(services.platform.udpSender.packets).toEqual([]);
  });

  test.each([
    ['wakeSendFailed', false],
    ['localNetworkDenied', true],
  ])('reports a failed send as %s', async (code, isLocalNetworkDenied) => {
    services.platform.udpSender.failure = new Error('No route to host');
    services.platform.network.isLocalNetworkDenied = isLocalNetworkDenied;

    await expect(services.wakeOnLan.sendPacket(server)).rejects.toMatchObject({ code });
  });
});

describe('waitUntilAwake', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const listWakingIds = () => services.wakeOnLan.store.getState().wakingServerIds;

  test('lists the server as waking until it answers', async () => {
    const result = services.wakeOnLan.waitUntilAwake(server);
    await jest.advanceTimersByTimeAsync(WAKE_TIMEOUT_MS / 2);
    expect(listWakingIds()).toEqual([server.id]);

    services.platform.sshTransport.setFault(OFFLINE_HOSTNAME, null);
    await jest.advanceTimersByTimeAsync(WAKE_PROBE_INTERVAL_MS);

    expect(await result).toBe(true);
    expect(listWakingIds()).toEqual([]);
  });

  test('rejects after the timeout', async () => {
    const result = services.wakeOnLan.waitUntilAwake(server).catch(error => error);

    await jest.advanceTimersByTimeAsync(WAKE_TIMEOUT_MS);

    expect(await result).toMatchObject({ code: 'wakeTimedOut' });
    expect(listWakingIds()).toEqual([]);
  });

  test('reports a server that woke while the app was in the background', async () => {
    const result = services.wakeOnLan.waitUntilAwake(server);
    services.platform.lifecycle.setActivity('background');
    services.platform.sshTransport.setFault(OFFLINE_HOSTNAME, null);
    await jest.advanceTimersByTimeAsync(WAKE_TIMEOUT_MS * 2);

    services.platform.lifecycle.setActivity('active');
    await jest.advanceTimersByTimeAsync(WAKE_PROBE_INTERVAL_MS);

    expect(await result).toBe(true);
  });
});

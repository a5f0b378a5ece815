import { addDemoServer } from '../../../test/support/addDemoServer';
import { buildServer } from '../../../test/support/buildServer';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import type { Server } from '../../types/server';
import {
  MAX_ANSWERED_PROBES,
  MAX_RESULT_AGE_MS,
  REACHABLE_PROBE_INTERVAL_MS,
  UNREACHABLE_PROBE_INTERVAL_MS,
} from './ProbeSchedule';
import { getServerStatus } from './serverStatus';

let services: TestServices;
let server: Server;
let checkReachability: jest.SpyInstance;

beforeEach(async () => {
  services = await createTestServices();
  server = await addDemoServer(services);
  checkReachability = jest.spyOn(services.platform.sshTransport, 'checkReachability');
  jest.useFakeTimers({ advanceTimers: true });
});

afterEach(() => jest.useRealTimers());

function getStatus(target = server) {
  return getServerStatus(target, {
    ...services.connections.store.getState(),
    ...services.reachability.store.getState(),
    ...services.wakeOnLan.store.getState(),
  });
}

async function watchServers(servers = [server]) {
  const stopWatching = services.reachability.watchServers(servers);
  await jest.advanceTimersByTimeAsync(0);
  return stopWatching;
}

test('reports a server that answers as online, without logging in', async () => {
  await watchServers();

  expect(getStatus()).toBe('online');
  expect(services.platform.sshTransport.countOpenConnections()).toBe(0);
});

test('probes an online server once in each interval', async () => {
  await watchServers();

  await jest.advanceTimersByTimeAsync(REACHABLE_PROBE_INTERVAL_MS * 1.5);

  expect(checkReachability).toHaveBeenCalledTimes(2);
});

test('notices that an offline server has come back', async () => {
  checkReachability.mockResolvedValueOnce(false);
  await watchServers();
  expect(getStatus()).toBe('offline');

  await jest.advanceTimersByTimeAsync(UNREACHABLE_PROBE_INTERVAL_MS * 1.5);

  expect(getStatus()).toBe('online');
});

test('does not probe again when a card scrolls back into view', async () => {
  (await watchServers())();

  await watchServers();

  expect(checkReachability).toHaveBeenCalledTimes(1);
});

test('shares one probe between servers with one address', async () => {
  await watchServers([server, buildServer({ username: 'root' })]);

  expect(checkReachability).toHaveBeenCalledTimes(1);
});

test('keeps the rate limit while the network keeps changing', async () => {
  await watchServers();

  for (let index = 0; index < 10; index += 1) {
    services.platform.network.setState({ ipAddress: `192.0.2.${index}` });
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(checkReachability).toHaveBeenCalledTimes(MAX_ANSWERED_PROBES);
});

test('repeats a probe during which the network changed', async () => {
  checkReachability.mockImplementationOnce(async () => {
    services.platform.network.setState({ isWifi: false });
    return false;
  });

  await watchServers();

  expect(getStatus()).toBe('online');
});

test('drops the queued probes of servers that are no longer watched', async () => {
  const servers = Array.from({ length: 500 }, (_, index) => buildServer({ port: index + 1 }));

  services.reachability.watchServers(servers)();
  await jest.advanceTimersByTimeAsync(0);

  expect(checkReachability).not.toHaveBeenCalled();
  expect(getStatus(servers[499])).toBe('unknown');
});

test('does not probe in the background', async () => {
  await watchServers();
  services.platform.lifecycle.setActivity('background');

  await jest.advanceTimersByTimeAsync(REACHABLE_PROBE_INTERVAL_MS * 3);

  expect(checkReachability).toHaveBeenCalledTimes(1);
});

test('does not probe a server behind a jump host', async () => {
  await watchServers([buildServer({ jumpServerId: server.id })]);

  expect(checkReachability).not.toHaveBeenCalled();
});

test('does not give a server behind a jump host the result of a local one', async () => {
  await watchServers();

  expect(getStatus(buildServer({ jumpServerId: server.id }))).toBe('unknown');
});

test('takes a login in place of a probe', async () => {
  await services.connections.connectServer(server.id);
  services.connections.disconnectServer(server.id);

  await watchServers();

  expect(getStatus()).toBe('online');
  expect(checkReachability).not.toHaveBeenCalled();
});

test('reports a server as offline once it refuses a login attempt', async () => {
  await watchServers();
  services.platform.sshTransport.setFault(server.hostname, 'refusesConnections');

  await expect(services.connections.connectServer(server.id)).rejects.toThrow();

  expect(getStatus()).toBe('offline');
});

test('reports unknown without a network', async () => {
  await watchServers();

  services.platform.network.setState({ isConnected: false });

  expect(getStatus()).toBe('unknown');
});

test('reports unknown when local network access is denied', async () => {
  checkReachability.mockResolvedValue(false);
  services.platform.network.isLocalNetworkDenied = true;

  await watchServers();

  expect(getStatus()).toBe('unknown');
});

test('discards an old result on return to the foreground', async () => {
  (await watchServers())();
  services.platform.clock.advanceTime(MAX_RESULT_AGE_MS);

  services.platform.lifecycle.setActivity('active');

  expect(getStatus()).toBe('unknown');
});

test('remembers after a restart when a server last answered', async () => {
  await watchServers();
  const expectedTime = services.lastSeenTimes.findTime(server.id);
  await jest.advanceTimersByTimeAsync(UNREACHABLE_PROBE_INTERVAL_MS);

  const restartedServices = await createTestServices(services.platform);

  expect(expectedTime).toBeDefined();
  expect(restartedServices.lastSeenTimes.findTime(server.id)).toBe(expectedTime);
});

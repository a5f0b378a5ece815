import { DEMO_PASSWORD } from '../../../dev/demoServer/demoHosts';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { createTestServices } from '../../../test/support/createTestServices';
import { buildLaterWindow } from '../../../test/support/metrics';
import { waitUntil } from '../../../test/support/waitUntil';
import type { Server } from '../../types/server';
import { createDefaultSchedule, type MetricSchedule } from './schedule';

afterEach(() => jest.useRealTimers());

async function setUpServer(overrides: Partial<Server> = {}) {
  const services = await createTestServices();
  const server = await addDemoServer(services, overrides);
  const getStatus = () => services.metricScheduler.getSampler(server.id).store.getState().status;
  return {
    ...services,
    server,
    getStatus,
    waitForStatus: (status: string) => waitUntil(() => getStatus() === status),
    enableSchedule: (changes: Partial<MetricSchedule> = {}) =>
      services.metricSchedules.saveRecord({
        ...createDefaultSchedule(server.id),
        enabled: true,
        ...changes,
      }),
  };
}

test('samples a watched server only once the user has connected it', async () => {
  const { metricScheduler, connections, server, getStatus } = await setUpServer();
  metricScheduler.watchServer(server.id);
  expect(getStatus()).toBe('stopped');

  await connections.connectServer(server.id);

  expect(getStatus()).toBe('starting');
});

test('stops when the last watcher leaves', async () => {
  const { metricScheduler, connections, server, getStatus } = await setUpServer();
  await connections.connectServer(server.id);
  const stopWatching = metricScheduler.watchServer(server.id);

  stopWatching();

  expect(getStatus()).toBe('stopped');
});

test('lets the user disconnect a watched server', async () => {
  const { metricScheduler, connections, platform, server, waitForStatus } = await setUpServer();
  await connections.connectServer(server.id);
  metricScheduler.watchServer(server.id);
  await waitForStatus('sampling');

  connections.disconnectServer(server.id);

  expect(platform.sshTransport.countOpenConnections()).toBe(0);
});

test('closes its connection in the background', async () => {
  const { platform, enableSchedule, waitForStatus } = await setUpServer();
  await enableSchedule();
  await waitForStatus('sampling');

  platform.lifecycle.setActivity('background');

  expect(platform.sshTransport.countOpenConnections()).toBe(0);
});

test('resumes in the foreground', async () => {
  const { platform, enableSchedule, getStatus } = await setUpServer();
  platform.lifecycle.setActivity('background');
  await enableSchedule();

  platform.lifecycle.setActivity('active');

  expect(getStatus()).toBe('starting');
});

test('keeps the login when the interval changes', async () => {
  const { platform, enableSchedule, waitForStatus } = await setUpServer();
  const connect = jest.spyOn(platform.sshTransport, 'connect');
  await enableSchedule();
  await waitForStatus('sampling');

  await enableSchedule({ intervalSec: 60 });
  await waitForStatus('sampling');

  expect(connect).toHaveBeenCalledTimes(1);
});

test('starts when the window opens', async () => {
  jest.useFakeTimers({
    now: new Date('2027-01-08T07:58:30'),
    doNotFake: ['nextTick', 'setImmediate'],
  });
  const { enableSchedule, getStatus } = await setUpServer();
  await enableSchedule({ windowStart: '08:00', windowEnd: '09:00' });
  await jest.advanceTimersByTimeAsync(89_999);
  expect(getStatus()).toBe('stopped');

  jest.advanceTimersByTime(1);

  expect(getStatus()).toBe('starting');
});

test.each([
  [false, 'stopped'],
  [true, 'starting'],
])(
  'outside the window, a watcher with ignoresWindow %s leaves it %s',
  async (ignoresWindow, expectedStatus) => {
    const { metricScheduler, connections, server, enableSchedule, getStatus } = await setUpServer();
    await enableSchedule(buildLaterWindow());
    await connections.connectServer(server.id);

    metricScheduler.watchServer(server.id, { ignoresWindow });

    expect(getStatus()).toBe(expectedStatus);
  },
);

test('never samples a Windows server', async () => {
  const { enableSchedule, getStatus } = await setUpServer({ osFamily: 'windows' });

  await enableSchedule();

  expect(getStatus()).toBe('stopped');
});

test('fails instead of prompting for a password', async () => {
  const { prompts, enableSchedule, waitForStatus } = await setUpServer({ secretEnc: null });

  await enableSchedule();
  await waitForStatus('failed');

  expect(prompts.store.getState().prompts).toEqual([]);
});

test('tries again after the login is edited', async () => {
  const { servers, storage, server, enableSchedule, waitForStatus, getStatus } = await setUpServer({
    secretEnc: null,
  });
  await enableSchedule();
  await waitForStatus('failed');

  await servers.saveRecord({
    ...server,
    secretEnc: await storage.secrets.encryptSecret(DEMO_PASSWORD),
  });

  expect(getStatus()).toBe('starting');
});

test('resumes an enabled schedule after a restart', async () => {
  const { platform, server, enableSchedule, dispose } = await setUpServer();
  await enableSchedule();
  dispose();

  const { metricScheduler } = await createTestServices(platform);

  const { store } = metricScheduler.getSampler(server.id);
  await waitUntil(() => store.getState().reading);
  expect(store.getState().status).toBe('sampling');
});

import { DEMO_PASSWORD, getDemoHostKey } from '../../../dev/demoServer/demoHosts';
import { FakeSshTransport } from '../../../dev/demoServer/FakeSshTransport';
import { buildServer } from '../../../test/support/buildServer';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { recordChannel } from '../../../test/support/recordChannel';
import type { Server } from '../../types/server';
import { describeError } from '../../utils/errors/describeError';
import { createCoreServices } from '../createCoreServices';
import { createSshServices } from './createSshServices';

const HOSTNAME = 'web-01.example.com';
const IDENTITY = { hostname: HOSTNAME, port: 22, jumpRoute: [] };

async function createFixture() {
  const transport = new FakeSshTransport();
  const platform = await createTestPlatform({ sshTransport: transport });
  const core = await createCoreServices(platform);
  const ssh = await createSshServices(core);
  const secretEnc = await core.storage.secrets.encryptSecret(DEMO_PASSWORD);
  await core.servers.saveRecord(buildServer({ id: 'web', secretEnc }));
  await ssh.trustedHostKeys.trustHostKey(IDENTITY, getDemoHostKey(HOSTNAME));
  return { ...core, ...ssh, platform, transport, connectSpy: jest.spyOn(transport, 'connect') };
}

let app: Awaited<ReturnType<typeof createFixture>>;
beforeEach(async () => {
  app = await createFixture();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});
afterEach(() => {
  app.dispose();
  jest.useRealTimers();
});

const connect = () => app.connections.connectServer('web');
const connectAndFail = () => connect().catch(error => error);
const acquireLease = () => app.connections.acquireConnection('web', { canPrompt: false });
const getState = () => app.connections.store.getState().statesByServerId.web;
const listPrompts = () => app.prompts.store.getState().prompts;
const editServer = (changes: Partial<Server>) =>
  app.servers.saveRecord({ ...app.servers.findRecord('web')!, ...changes });

/** Lets pending work run, without advancing the fake timers. */
async function runUntil(condition: () => unknown) {
  while (!condition()) {
    await new Promise(setImmediate);
  }
}

async function waitForPrompt() {
  await runUntil(() => listPrompts().length > 0);
  return listPrompts()[0];
}

async function connectAndDrop(fault: Parameters<FakeSshTransport['setFault']>[1]) {
  const connection = await connect();
  app.transport.setFault(HOSTNAME, fault);
  app.transport.dropConnections();
  app.connectSpy.mockClear();
  return connection;
}

describe('sharing', () => {
  test('concurrent callers share one login', async () => {
    await Promise.all([connect(), connect(), acquireLease()]);

    expect(app.connectSpy).toHaveBeenCalledTimes(1);
  });

  test('a leased connection closes with its last lease', async () => {
    const [first, second] = await Promise.all([acquireLease(), acquireLease()]);

    first.release();
    expect(app.transport.countOpenConnections()).toBe(1);
    second.release();
    expect(app.transport.countOpenConnections()).toBe(0);
  });

  test('a lease keeps the connection open after the user disconnects', async () => {
    await Promise.all([connect(), acquireLease()]);

    app.connections.disconnectServer('web');

    expect(getState()).toMatchObject({ status: 'connected', isOpenedByUser: false });
  });

  test('deleting the server closes its connection despite a lease', async () => {
    await Promise.all([connect(), acquireLease()]);

    await app.servers.deleteRecord('web');

    expect(app.transport.countOpenConnections()).toBe(0);
  });

  test('a connection test leaves nothing open', async () => {
    await app.connections.testConnection(app.servers.findRecord('web')!);

    expect(app.transport.countOpenConnections()).toBe(0);
  });
});

describe('host keys', () => {
  const storeOtherKey = () =>
    app.trustedHostKeys.trustHostKey(IDENTITY, getDemoHostKey(HOSTNAME, 1));

  test('stores a first key after the user confirms it', async () => {
    await app.trustedHostKeys.forgetHost(IDENTITY);

    const login = connect();
    (await waitForPrompt()).submit([]);
    await login;

    expect(app.knownHosts.listRecords()).toMatchObject([getDemoHostKey(HOSTNAME)]);
  });

  test('a changed key blocks the connection and is not stored', async () => {
    await storeOtherKey();

    const failure = connectAndFail();
    (await waitForPrompt()).cancel();

    expect((await failure).code).toBe('hostKeyChanged');
    expect(app.knownHosts.listRecords()).toMatchObject([getDemoHostKey(HOSTNAME, 1)]);
  });

  test('replacing a changed key removes the old one', async () => {
    await storeOtherKey();

    const login = connect();
    (await waitForPrompt()).submit([]);
    await login;

    expect(app.knownHosts.listRecords()).toMatchObject([getDemoHostKey(HOSTNAME)]);
  });

  test('warns of a different key that was stored during the first-use prompt', async () => {
    await app.trustedHostKeys.forgetHost(IDENTITY);
    void connectAndFail();
    const firstUsePrompt = await waitForPrompt();
    await storeOtherKey();

    firstUsePrompt.submit([]);
    await jest.advanceTimersByTimeAsync(0);

    expect(listPrompts()).toMatchObject([{ knownHost: getDemoHostKey(HOSTNAME, 1) }]);
  });

  test('trusts only the newest of two synced records', async () => {
    const [record] = app.knownHosts.listRecords();
    await app.knownHosts.saveRecord({
      ...record,
      ...getDemoHostKey(HOSTNAME, 1),
      id: 'newer',
      createdAt: record.createdAt + 1,
    });

    await expect(acquireLease()).rejects.toMatchObject({ code: 'hostKeyChanged' });
  });

  test('ignores the letter case of the hostname', async () => {
    await editServer({ hostname: HOSTNAME.toUpperCase() });

    await expect(acquireLease()).resolves.toBeDefined();
  });
});

describe('prompts', () => {
  beforeEach(() => editServer({ secretEnc: null }));

  test('a background lease fails instead of prompting', async () => {
    await expect(acquireLease()).rejects.toMatchObject({ code: 'loginNeedsUser' });
  });

  test('disconnecting withdraws the prompt', async () => {
    const failure = connectAndFail();
    await waitForPrompt();

    app.connections.disconnectServer('web');
    await jest.advanceTimersByTimeAsync(0);

    expect((await failure).code).toBe('cancelled');
    expect(listPrompts()).toEqual([]);
  });

  test('a login that continues only for a schedule does not prompt', async () => {
    const onPrompt = jest.fn(() => listPrompts()[0]?.cancel());
    app.prompts.store.subscribe(onPrompt);
    const requests = Promise.allSettled([connect(), acquireLease()]);

    app.connections.disconnectServer('web');
    await requests;

    expect(onPrompt).not.toHaveBeenCalled();
  });

  test('a background task runs only while the app is away from a prompt', async () => {
    void connectAndFail();
    await waitForPrompt();

    app.platform.lifecycle.setActivity('background');
    expect(app.platform.backgroundTask.runningTasks.size).toBe(1);
    app.platform.lifecycle.setActivity('active');
    expect(app.platform.backgroundTask.runningTasks.size).toBe(0);
  });
});

describe('failures', () => {
  test.each<[string, Partial<Server>]>([
    ['loginKeyMissing', { authType: 'key', keyId: 'deleted' }],
    ['jumpHostMissing', { jumpServerId: 'deleted' }],
    ['jumpHostLoop', { jumpServerId: 'behind-web' }],
  ])('reports %s without opening a socket', async (code, changes) => {
    await app.servers.saveRecord(buildServer({ id: 'behind-web', jumpServerId: 'web' }));
    await editServer(changes);

    expect((await connectAndFail()).code).toBe(code);
    expect(app.connectSpy).not.toHaveBeenCalled();
  });

  test('reports that there is no network', async () => {
    app.platform.network.setState({ isConnected: false });

    expect(describeError(await connectAndFail()).title).toBe('No network');
  });

  test('reports a denied local network permission', async () => {
    app.transport.setFault(HOSTNAME, 'offline');
    app.platform.network.isLocalNetworkDenied = true;

    expect((await connectAndFail()).code).toBe('localNetworkDenied');
  });

  test('names the jump host at which a login failed', async () => {
    await app.servers.saveRecord(
      buildServer({ id: 'jump', name: 'bastion', hostname: 'refused.example.com' }),
    );
    await editServer({ jumpServerId: 'jump' });

    expect(describeError(await connectAndFail()).message).toContain('jump host bastion');
  });
});

describe('a rejected password', () => {
  beforeEach(async () => {
    app.transport.setFault(HOSTNAME, 'rejectsLogins');
    await connectAndFail();
    app.transport.setFault(HOSTNAME, null);
  });

  test('is not sent again by a feature or a schedule', async () => {
    await Promise.allSettled([connect(), acquireLease()]);

    expect(app.connectSpy).toHaveBeenCalledTimes(1);
  });

  test('is sent again when the user reconnects', async () => {
    await expect(app.connections.reconnectServer('web')).resolves.toBeDefined();
  });

  test('does not block an edited password', async () => {
    await editServer({ secretEnc: await app.storage.secrets.encryptSecret(DEMO_PASSWORD) });

    await expect(connect()).resolves.toBeDefined();
  });
});

describe('a password that the jump host rejected', () => {
  const innerServer = buildServer({ id: 'inner', hostname: '192.0.2.9', jumpServerId: 'web' });

  beforeEach(async () => {
    await app.servers.saveRecord(innerServer);
    app.transport.setFault(HOSTNAME, 'rejectsLogins');
    await Promise.allSettled([app.connections.connectServer('inner')]);
    app.connectSpy.mockClear();
  });

  test('is not sent again by a feature of a server behind it', async () => {
    await Promise.allSettled([app.connections.connectServer('inner')]);

    expect(app.connectSpy).not.toHaveBeenCalled();
  });

  test('is not sent again for the next server of a batch run', async () => {
    await Promise.allSettled([app.connections.acquireConnection('inner', { canPrompt: true })]);

    expect(app.connectSpy).not.toHaveBeenCalled();
  });

  test('is sent again when the user reconnects a server behind it', async () => {
    await Promise.allSettled([app.connections.reconnectServer('inner')]);

    expect(app.connectSpy).toHaveBeenCalledTimes(1);
  });

  test('is sent again when the user tests a server behind it', async () => {
    await Promise.allSettled([app.connections.testConnection(innerServer)]);

    expect(app.connectSpy).toHaveBeenCalledTimes(1);
  });
});

describe('after a drop', () => {
  test('retries after 1, 2 and 4 s, then stops', async () => {
    await connectAndDrop('refusesConnections');
    const attemptCountsBySecond = [];

    for (let second = 1; second <= 8; second += 1) {
      await jest.advanceTimersByTimeAsync(1000);
      attemptCountsBySecond.push(app.connectSpy.mock.calls.length);
    }

    expect(attemptCountsBySecond).toEqual([1, 1, 2, 2, 2, 2, 3, 3]);
    expect(getState()).toMatchObject({ status: 'disconnected', retry: null });
  });

  test('a caller waits for the scheduled retry', async () => {
    await connectAndDrop(null);

    const request = connect();
    expect(app.connectSpy).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1000);

    await expect(request).resolves.toBeDefined();
  });

  test('the old connection runs no command', async () => {
    const connection = await connectAndDrop(null);
    await app.connections.reconnectServer('web');

    await expect(connection.openExec('true', recordChannel().listener)).rejects.toMatchObject({
      code: 'connectionLost',
    });
  });

  test.each([
    ['rejectsLogins', 'loginPasswordRejected'],
    ['needsSecondFactor', 'loginNeedsUser'],
    ['changesHostKey', 'hostKeyChanged'],
  ] as const)('retries stop if the server %s', async (fault, code) => {
    await connectAndDrop(fault);

    const failure = connectAndFail();
    await jest.advanceTimersByTimeAsync(1000);
    await failure;

    expect(getState()).toMatchObject({ status: 'disconnected', retry: null, error: { code } });
  });

  test('disconnecting cancels the retries', async () => {
    await connectAndDrop(null);

    app.connections.disconnectServer('web');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.connectSpy).not.toHaveBeenCalled();
  });

  test('reconnects at once when the network returns', async () => {
    await connectAndDrop(null);
    app.platform.network.setState({ isConnected: false });
    await jest.advanceTimersByTimeAsync(60_000);

    app.platform.network.setState({ isConnected: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(app.connectSpy).toHaveBeenCalledTimes(1);
  });
});

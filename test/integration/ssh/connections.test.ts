import { createNodeSshTransport } from '../../../dev/ssh/createNodeSshTransport';
import type { Server } from '../../../src/types/server';
import { addSshdServer } from '../../support/addSshdServer';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { recordChannel, runCommand } from '../../support/recordChannel';
import { startSshd, type SshdOptions } from '../../support/sshd';
import { findFreePort } from '../../support/sshDaemon';
import { startTcpProxy } from '../../support/tcpProxy';
import { waitUntil } from '../../support/waitUntil';
import { stopAfterTest, waitForPrompt } from './support';

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices({ sshTransport: createNodeSshTransport() });
});

/** Saves a server that is reached through a proxy, which counts its TCP connections. */
async function addServer(options: SshdOptions = {}, overrides: Partial<Server> = {}) {
  const sshd = await stopAfterTest(startSshd(options));
  const proxy = await stopAfterTest(startTcpProxy({ targetPort: sshd.port }));
  const { id } = await addSshdServer(services, sshd, { port: proxy.port, ...overrides });
  return { id, sshd, proxy };
}

const connectServer = ({ id }: { id: string }) => services.connections.connectServer(id);
const getStatus = ({ id }: { id: string }) =>
  services.connections.store.getState().statesByServerId[id]?.status;

test.each(['ssh-rsa', 'ecdsa-sha2-nistp256'])(
  'accepts a stored %s key from a server with several',
  async keyType => {
    const server = await addServer({ hostKeyTypes: ['ed25519', 'ecdsa', 'rsa'] });
    const [knownHost] = services.knownHosts.listRecords();
    await services.knownHosts.saveRecord({
      ...knownHost,
      ...server.sshd.hostKeys.find(key => key.keyType === keyType),
    });

    await services.connections.acquireConnection(server.id, { canPrompt: false });

    expect(services.connections.store.getState().statesByServerId[server.id]?.hostKeyType).toBe(
      keyType,
    );
  },
);

test('replaces a stalled connection on return to the foreground', async () => {
  const server = await addServer();
  await runCommand(await connectServer(server), 'true');
  services.platform.lifecycle.setActivity('background');
  server.proxy.stallConnections();
  // Lets bytes that the proxy has already forwarded arrive before the probe starts.
  await services.connections.testConnection(services.servers.findRecord(server.id)!);

  services.platform.lifecycle.setActivity('active');
  await waitUntil(() => getStatus(server) === 'reconnecting');

  expect((await runCommand(await connectServer(server), 'echo ok')).stdout).toBe('ok\n');
});

describe('session limit', () => {
  const size = { columnCount: 80, rowCount: 24 };

  async function runConcurrentCommands(server: { id: string }, commandCount: number) {
    const connection = await connectServer(server);
    const results = await Promise.all(
      Array.from({ length: commandCount }, () => runCommand(connection, 'echo >> runs')),
    );
    return results.map(result => result.exitCode);
  }

  test('queues 40 commands on one connection', async () => {
    const server = await addServer();

    expect(await runConcurrentCommands(server, 40)).toEqual(Array(40).fill(0));
    expect(server.proxy.getConnectionCount()).toBe(1);
  });

  test('runs each command once where MaxSessions is 1', async () => {
    const server = await addServer({ extraConfig: ['MaxSessions 1'] });
    await (await connectServer(server)).getSftp();

    await runConcurrentCommands(server, 20);

    expect(server.sshd.readFile('runs')).toBe('\n'.repeat(20));
  });

  test('opens a second connection for the 11th terminal and closes none', async () => {
    const server = await addServer();
    const connection = await connectServer(server);
    const onClose = jest.fn();

    for (let terminalCount = 0; terminalCount < 11; terminalCount += 1) {
      await connection.openShell({ size }, { ...recordChannel().listener, onClose });
    }

    expect(server.proxy.getConnectionCount()).toBe(2);
    expect(onClose).not.toHaveBeenCalled();
  });

  test('reports a server that allows no session', async () => {
    const connection = await connectServer(await addServer({ extraConfig: ['MaxSessions 0'] }));

    await expect(connection.getSftp()).rejects.toMatchObject({ code: 'sessionLimitReached' });
  });
});

describe('jump hosts', () => {
  test('checks the host key of each hop in a chain', async () => {
    const outer = await addServer();
    const inner = await addServer({}, { jumpServerId: outer.id });
    const target = await addServer({}, { jumpServerId: inner.id });
    await Promise.all(
      services.knownHosts.listRecords().map(({ id }) => services.knownHosts.deleteRecord(id)),
    );

    const login = connectServer(target);
    for (const hop of [outer, inner, target]) {
      const prompt = await waitForPrompt(services);
      expect(prompt).toMatchObject({ kind: 'hostKey', hostKey: hop.sshd.hostKey });
      prompt.submit([]);
    }

    expect((await runCommand(await login, 'pwd')).stdout.trim()).toBe(target.sshd.homeDirectory);
  });

  test('logs in to the jump host once for ten servers', async () => {
    const jump = await addServer();
    const sshd = await stopAfterTest(startSshd());
    const servers = await Promise.all(
      Array.from({ length: 10 }, () => addSshdServer(services, sshd, { jumpServerId: jump.id })),
    );

    await Promise.all(servers.map(connectServer));

    expect(jump.proxy.getConnectionCount()).toBe(1);
  });

  test('closes the jump connection with its last server', async () => {
    const jump = await addServer();
    const target = await addServer({}, { jumpServerId: jump.id });
    await connectServer(target);

    services.connections.disconnectServer(target.id);

    expect(getStatus(jump)).toBeUndefined();
    await waitUntil(() => jump.proxy.getOpenConnectionCount() === 0);
  });

  test('reconnects through a jump host that dropped', async () => {
    const jump = await addServer();
    const target = await addServer({}, { jumpServerId: jump.id });
    await connectServer(target);

    jump.proxy.dropConnections();
    await waitUntil(() => getStatus(target) === 'reconnecting');

    expect((await runCommand(await connectServer(target), 'echo ok')).stdout).toBe('ok\n');
  });

  test('reports a jump host that forbids forwarding', async () => {
    const jump = await addServer({ extraConfig: ['AllowTcpForwarding no'] });
    const target = await addServer({}, { jumpServerId: jump.id });

    await expect(connectServer(target)).rejects.toMatchObject({ code: 'jumpForwardingDenied' });
  });

  test('reports a closed port behind the jump host as refused', async () => {
    const jump = await addServer();
    const target = await addSshdServer(services, jump.sshd, {
      jumpServerId: jump.id,
      port: await findFreePort(),
    });

    await expect(connectServer(target)).rejects.toMatchObject({ code: 'connectionRefused' });
  });
});

/** The behaviour that the app relies on, checked against OpenSSH and against the demo servers. */
import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD, getDemoHostKey } from '../../dev/demoServer/demoHosts';
import { FakeSshTransport } from '../../dev/demoServer/FakeSshTransport';
import { createNodeSshTransport } from '../../dev/ssh/createNodeSshTransport';
import type { SftpClient } from '../../src/types/sftp';
import type { SshConnection, SshConnectOptions } from '../../src/types/ssh';
import { recordChannel, runCommand } from '../support/recordChannel';
import { buildConnectOptions, startSshd } from '../support/sshd';
import { startTcpProxy } from '../support/tcpProxy';
import { waitUntil } from '../support/waitUntil';

async function startRealServer() {
  const sshd = await startSshd();
  const proxy = await startTcpProxy({ targetPort: sshd.port });
  return {
    ...sshd,
    port: proxy.port,
    transport: createNodeSshTransport(),
    dropConnections: () => proxy.dropConnections(),
    stop: async () => {
      await proxy.stop();
      await sshd.stop();
    },
  };
}

async function startDemoServer() {
  const transport = new FakeSshTransport();
  const hostname = 'web-02.example.com';
  return {
    transport,
    hostname,
    port: 22,
    username: 'tester',
    password: DEMO_PASSWORD,
    privateKey: 'any key',
    hostKey: getDemoHostKey(hostname),
    homeDirectory: '/home/tester',
    dropConnections: () => transport.dropConnections(),
    stop: async () => {},
  };
}

describe.each([
  ['Ssh2Transport', startRealServer],
  ['FakeSshTransport', startDemoServer],
])('%s', (_, startServer) => {
  let server: Awaited<ReturnType<typeof startServer>>;
  const openConnections: SshConnection[] = [];

  beforeAll(async () => {
    server = await startServer();
  });
  afterEach(() => openConnections.splice(0).forEach(connection => connection.close()));
  afterAll(() => server.stop());

  async function connect(overrides: Partial<SshConnectOptions> = {}) {
    const connection = await server.transport.connect(buildConnectOptions(server, overrides));
    openConnections.push(connection);
    return connection;
  }

  describe('login', () => {
    const connectWithPassword = (password: string) =>
      connect({ getPrivateKey: async () => null, getPassword: async () => password });

    test('finds the server reachable', async () => {
      expect(await server.transport.checkReachability(server)).toBe(true);
    });

    test('presents the host key', async () => {
      const verifyHostKey = jest.fn(async () => {});

      await connect({ verifyHostKey });

      expect(verifyHostKey.mock.calls).toEqual([[server.hostKey]]);
    });

    test('requests no credential after the host key is refused', async () => {
      const refusal = new Error('the host key is not trusted');
      const getPrivateKey = jest.fn();

      const login = connect({ verifyHostKey: () => Promise.reject(refusal), getPrivateKey });

      await expect(login).rejects.toBe(refusal);
      expect(getPrivateKey).not.toHaveBeenCalled();
    });

    test('accepts the password', async () => {
      const connection = await connectWithPassword(server.password);

      expect((await runCommand(connection, 'whoami')).stdout).toBe('tester\n');
    });

    test('rejects a wrong password', async () => {
      await expect(connectWithPassword('wrong')).rejects.toMatchObject({
        code: 'loginPasswordRejected',
      });
    });

    test('can be cancelled during a prompt', async () => {
      const controller = new AbortController();
      const verifyHostKey = () => new Promise<void>(() => controller.abort());

      await expect(connect({ verifyHostKey, signal: controller.signal })).rejects.toMatchObject({
        code: 'cancelled',
      });
    });
  });

  describe('channels', () => {
    async function openShell(overrides: Partial<SshConnectOptions> = {}) {
      const connection = await connect(overrides);
      const recording = recordChannel();
      const size = { columnCount: 80, rowCount: 24 };
      const channel = await connection.openShell({ size }, recording.listener);
      await waitUntil(() => recording.getStdout().endsWith('$ '));
      return { ...recording, channel, connection };
    }

    test("returns a command's streams and exit code", async () => {
      const result = await runCommand(await connect(), 'echo é; echo problem >&2; exit 3');

      expect(result).toEqual({ stdout: 'é\n', stderr: 'problem\n', exitCode: 3 });
    });

    test('passes stdin to a command until EOF', async () => {
      const { listener, exit, getStdout } = recordChannel();
      const channel = await (await connect()).openExec('sh -s', listener);

      channel.write('echo from stdin\n');
      channel.endInput();

      await exit;
      expect(getStdout()).toBe('from stdin\n');
    });

    test('runs an edited line in a shell, and ends its output with CRLF', async () => {
      const { channel, exit, getStdout } = await openShell();

      channel.write('echo $((6*8\x7f7))\rexit 5\r');

      expect(await exit).toEqual({ exitCode: 5, isConnectionLost: false });
      expect(getStdout()).toContain('42\r\n');
    });

    test('interrupts a command at Ctrl+C', async () => {
      const { channel, getStdout } = await openShell();
      channel.write('echo $((6*7)); sleep 600\r');
      await waitUntil(() => getStdout().includes('42\r\n'));

      // A real shell can miss an interrupt that arrives between two commands.
      await waitUntil(() => {
        channel.write('\x03');
        return getStdout().endsWith('$ ');
      });

      expect(getStdout()).toContain('^C');
    });

    test('reports a dropped connection to its owner and its channels', async () => {
      const onConnectionLost = jest.fn();
      const { exit } = await openShell({ onConnectionLost });

      server.dropConnections();

      expect(await exit).toEqual({ exitCode: null, isConnectionLost: true });
      expect(onConnectionLost).toHaveBeenCalledTimes(1);
    });

    test('reports a closed connection to its channels only', async () => {
      const onConnectionLost = jest.fn();
      const { connection, exit } = await openShell({ onConnectionLost });

      connection.close();

      expect(await exit).toEqual({ exitCode: null, isConnectionLost: true });
      expect(onConnectionLost).not.toHaveBeenCalled();
    });
  });

  describe('SFTP', () => {
    let connection: SshConnection;
    let sftp: SftpClient;
    let directory: string;
    const getPath = (name: string) => `${directory}/${name}`;
    const readFile = async (name: string) =>
      (await runCommand(connection, `cat ${getPath(name)}`)).stdout;

    beforeEach(async () => {
      connection = await connect();
      sftp = await connection.openSftp();
      directory = `${server.homeDirectory}/${randomUUID()}`;
      await runCommand(
        connection,
        `mkdir -p ${directory}/nested && cd ${directory} && printf abcdef >file && ` +
          'printf inner >nested/file && ln -s file link && ln -s missing broken',
      );
    });

    test('starts in the home directory', async () => {
      expect(await sftp.resolvePath('.')).toBe(server.homeDirectory);
    });

    test('lists entries with their owner', async () => {
      const handle = await sftp.openDirectory(getPath('nested'));

      expect(await sftp.readDirectory(handle)).toMatchObject([
        {
          name: 'file',
          longName: expect.stringMatching(/^-rw\S+ +\S+ tester +tester +5 /),
          attributes: { size: 5 },
        },
      ]);
      expect(await sftp.readDirectory(handle)).toBeNull();
    });

    test('reads a range, and nothing past the end', async () => {
      const handle = await sftp.openFile(getPath('file'), 'r');

      expect(Buffer.from(await sftp.readChunk(handle, 4, 100)).toString()).toBe('ef');
      expect(await sftp.readChunk(handle, 6, 100)).toHaveLength(0);
    });

    test('overwrites and truncates in place, through a symlink', async () => {
      const handle = await sftp.openFile(getPath('link'), 'r+');

      await sftp.writeChunk(handle, 1, Buffer.from('XY'));
      await sftp.truncateFile(handle, 4);

      expect(await readFile('file')).toBe('aXYd');
    });

    test('creates a file with the requested mode', async () => {
      await sftp.closeHandle(await sftp.openFile(getPath('new'), 'wx', 0o600));

      expect((await sftp.getAttributes(getPath('new'))).mode).toBe(0o100600);
    });

    test('describes a broken symlink without following it', async () => {
      expect((await sftp.getLinkAttributes(getPath('broken'))).mode).toBe(0o120777);
      expect(await sftp.readLink(getPath('broken'))).toBe('missing');
    });

    test('removes a symlink and keeps its target', async () => {
      await sftp.removeFile(getPath('link'));

      expect([await readFile('link'), await readFile('file')]).toEqual(['', 'abcdef']);
    });

    test('replaces an existing file', async () => {
      await sftp.replacePath(getPath('nested/file'), getPath('file'));

      expect(await readFile('file')).toBe('inner');
    });

    test.each([
      ['a missing target', 'fileNotFound', () => sftp.getAttributes(getPath('broken'))],
      ['listing a file', 'fileNotFound', () => sftp.openDirectory(getPath('file'))],
      ['an existing file', 'sftpFailure', () => sftp.openFile(getPath('file'), 'wx')],
      ['an existing directory', 'sftpFailure', () => sftp.createDirectory(getPath('nested'))],
      ['a directory with entries', 'sftpFailure', () => sftp.removeDirectory(getPath('nested'))],
      ['a taken name', 'sftpFailure', () => sftp.renamePath(getPath('file'), getPath('broken'))],
    ])('reports %s as %s', async (_title, code, sendRequest) => {
      await expect(sendRequest()).rejects.toMatchObject({ code });
    });

    test('denies writing to a read-only file', async () => {
      await sftp.setMode(getPath('file'), 0o444);

      await expect(sftp.openFile(getPath('file'), 'w')).rejects.toMatchObject({
        code: 'permissionDenied',
      });
    });

    test('rejects requests after the connection has closed', async () => {
      connection.close();

      await expect(sftp.getAttributes(directory)).rejects.toMatchObject({ code: 'connectionLost' });
    });
  });
});

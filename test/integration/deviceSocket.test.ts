import crypto from 'node:crypto';
import { openTcpSocket } from '../../src/platform/tcpSocket';
import { Ssh2Transport } from '../../src/services/ssh/Ssh2Transport';
import { recordChannel, runCommand } from '../support/recordChannel';
import { buildConnectOptions, startSshd, type Sshd } from '../support/sshd';
import { startTcpProxy } from '../support/tcpProxy';
import { waitUntil } from '../support/waitUntil';

jest.mock('react-native', () => require('../support/native/tcpSocketsOverNode'));

let sshd: Sshd;
let proxy;
let connection;
let onConnectionLost;

beforeAll(async () => {
  sshd = await startSshd();
  proxy = await startTcpProxy({ targetPort: sshd.port });
});

afterAll(async () => {
  await proxy.stop();
  await sshd.stop();
});

beforeEach(async () => {
  onConnectionLost = jest.fn();
  connection = await new Ssh2Transport({ crypto, openSocket: openTcpSocket }).connect({
    ...buildConnectOptions(sshd),
    port: proxy.port,
    onConnectionLost,
  });
});

afterEach(() => connection.close());

test('runs a command over the device’s socket', async () => {
  expect(await runCommand(connection, 'echo ready')).toMatchObject({ stdout: 'ready\n' });
});

test('carries a megabyte in both directions unchanged', async () => {
  const text = crypto.randomBytes(512 * 1024).toString('hex');
  const recording = recordChannel();
  const channel = await connection.openExec(`head -c ${text.length}`, recording.listener);

  channel.write(text);
  await recording.exit;

  expect(recording.getStdout() === text).toBe(true);
});

test('reports a dropped connection', async () => {
  proxy.dropConnections();

  await waitUntil(() => onConnectionLost.mock.calls.length > 0);
  expect(onConnectionLost).toHaveBeenCalledTimes(1);
});

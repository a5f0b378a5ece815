import { createUtf8StreamDecoder } from '../../../src/utils/bytes';
import { recordChannel, runCommand } from '../../support/recordChannel';
import { SHELL_PROMPT, startSshd, type Sshd } from '../../support/sshd';
import { startTcpProxy } from '../../support/tcpProxy';
import { waitUntil } from '../../support/waitUntil';
import { openConnection, stopAfterTest } from './support';

const size = { columnCount: 80, rowCount: 24 };

let sshd: Sshd;
beforeAll(async () => {
  sshd = await startSshd();
});
afterAll(() => sshd.stop());

test('delivers stdout, stderr and the exit code', async () => {
  const result = await runCommand(await openConnection(sshd), 'echo out; echo err >&2; exit 3');

  expect(result).toEqual({ stdout: 'out\n', stderr: 'err\n', exitCode: 3 });
});

test('delivers a character that is split across chunks', async () => {
  const connection = await openConnection(sshd);
  const { listener, exit } = recordChannel();
  const decodeChunk = createUtf8StreamDecoder();
  const texts: string[] = [];
  const onStdout = (bytes: Uint8Array) => texts.push(decodeChunk(bytes));
  const channel = await connection.openExec(String.raw`printf '\342\224'; read; printf '\200'`, {
    ...listener,
    onStdout,
  });

  await waitUntil(() => texts.length > 0);
  channel.write('\n');
  await exit;

  expect(texts).toEqual(['', '─']);
});

test('sends input that is larger than the window', async () => {
  const recording = recordChannel();
  const channel = await (await openConnection(sshd)).openExec('wc -c', recording.listener);

  channel.write(new Uint8Array(5_000_000));
  channel.endInput();
  await recording.exit;

  expect(recording.getStdout()).toBe('5000000\n');
});

test('resizes the pseudo-terminal', async () => {
  const recording = recordChannel();
  const channel = await (await openConnection(sshd)).openShell({ size }, recording.listener);
  await waitUntil(() => recording.getStdout().includes(SHELL_PROMPT));

  channel.resize({ columnCount: 132, rowCount: 43 });
  channel.write('stty size; exit\n');
  await recording.exit;

  expect(recording.getStdout()).toContain('43 132');
});

test('loses no output through pauses', async () => {
  const recording = recordChannel();
  const command = 'read; head -c 3000000 /dev/zero';
  const channel = await (
    await openConnection(sshd)
  ).openShell(
    { size, command },
    {
      ...recording.listener,
      onStdout: bytes => {
        recording.listener.onStdout(bytes);
        channel.pause();
        setImmediate(() => channel.resume());
      },
    },
  );

  channel.write('\n');
  await recording.exit;

  expect(recording.getStdout().trim().length).toBe(3_000_000);
});

test('a paused terminal buffers far less than the default window', async () => {
  const connection = await openConnection(sshd);
  const channel = await connection.openShell(
    { size, command: 'read; cat /dev/zero' },
    recordChannel().listener,
  );

  channel.pause();
  channel.write('\n');
  await waitUntil(async () => (await connection.getReceivedByteCount!()) > 64 * 1024);
  for (let roundTripCount = 0; roundTripCount < 200; roundTripCount += 1) {
    await connection.measureLatency();
  }

  expect(await connection.getReceivedByteCount!()).toBeLessThan(200 * 1024);
});

test('reports a closed channel while its process still runs', async () => {
  const { listener, exit } = recordChannel();
  const channel = await (await openConnection(sshd)).openExec('sleep 600', listener);

  channel.close();

  expect(await exit).toEqual({ exitCode: null, isConnectionLost: false });
});

test('reports a lost connection to its owner before its channels', async () => {
  const proxy = await stopAfterTest(startTcpProxy({ targetPort: sshd.port }));
  const events: unknown[] = [];
  const connection = await openConnection(
    { ...sshd, port: proxy.port },
    { onConnectionLost: () => events.push('connection') },
  );
  await connection.openShell(
    { size },
    { ...recordChannel().listener, onClose: exit => events.push(exit) },
  );

  proxy.dropConnections();
  await waitUntil(() => events.length > 0);

  expect(events).toEqual(['connection', { exitCode: null, isConnectionLost: true }]);
});

test('reports a server that allows no terminal', async () => {
  const server = await stopAfterTest(startSshd({ extraConfig: ['PermitTTY no'] }));
  const connection = await openConnection(server);

  await expect(connection.openShell({ size }, recordChannel().listener)).rejects.toMatchObject({
    code: 'sessionRefused',
  });
});

import type { ChannelListener, SshChannel } from '../../types/ssh';
import { ListenerSet } from '../../utils/ListenerSet';
import { formatMarker, type MarkerName } from './MarkerParser';
import { ScriptRunner } from './ScriptRunner';
import type { ScriptOptions } from './types';

const TOKEN = 'token';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns a runner whose server side the test plays. */
function createRunner() {
  const requestPassword = jest.fn(async () => 'secret');
  const runner = new ScriptRunner({ randomUUID: () => TOKEN }, requestPassword);
  const closeListeners = new ListenerSet();
  const openExec = jest.fn<Promise<SshChannel>, [string, ChannelListener]>();
  const connection = { serverId: 'server', openExec, subscribeToClose: closeListeners.subscribe };

  async function startScript(options: ScriptOptions = {}) {
    const channel = { write: jest.fn(), close: jest.fn() };
    openExec.mockResolvedValueOnce(channel as unknown as SshChannel);
    const outcome = runner.runScript(connection, 'true', options).catch(error => error);
    await jest.advanceTimersByTimeAsync(0);
    const [, listener] = openExec.mock.lastCall!;

    async function sendMarkers(...names: MarkerName[]) {
      for (const name of names) {
        const bytes = Buffer.from(formatMarker(TOKEN, name, '0'));
        listener.onStderr(bytes);
        if (name === 'start' || name === 'end') {
          listener.onStdout(bytes);
        }
        await jest.advanceTimersByTimeAsync(0);
      }
    }
    return { channel, listener, outcome, sendMarkers };
  }

  async function runWithSudoPassword() {
    const { channel, sendMarkers } = await startScript({ sudo: 'wholeScript' });
    await sendMarkers('sudoStart', 'sudoPrompt', 'sudoReady', 'start', 'end');
    return channel;
  }
  return { runner, connection, closeListeners, requestPassword, startScript, runWithSudoPassword };
}

test('streams a character that is split across chunks whole', async () => {
  let text = '';
  const script = await createRunner().startScript({ onStdout: chunk => (text += chunk) });
  await script.sendMarkers('start');

  script.listener.onStdout(Uint8Array.of(0xe2, 0x94));
  script.listener.onStdout(Uint8Array.of(0x80));

  expect(text).toBe('─');
});

test('ignores what the login shell prints after the script', async () => {
  const { listener, outcome, sendMarkers } = await createRunner().startScript();
  await sendMarkers('start');

  listener.onStdout(Buffer.from(`output${formatMarker(TOKEN, 'end', '0')}Goodbye`));
  listener.onStderr(Buffer.from(formatMarker(TOKEN, 'end', '0')));

  expect(await outcome).toMatchObject({ stdout: 'output' });
});

test('opens no channel if the signal is already aborted', async () => {
  const { runner, connection } = createRunner();

  const run = runner.runScript(connection, 'true', { signal: AbortSignal.abort() });

  await expect(run).rejects.toMatchObject({ code: 'cancelled' });
  expect(connection.openExec).not.toHaveBeenCalled();
});

test('sends no script on a channel that opens after a cancel', async () => {
  const { runner, connection } = createRunner();
  const controller = new AbortController();
  const channel = { write: jest.fn(), close: jest.fn() };
  connection.openExec.mockResolvedValue(channel as unknown as SshChannel);

  const run = runner.runScript(connection, 'true', { signal: controller.signal });
  controller.abort();

  await expect(run).rejects.toMatchObject({ code: 'cancelled' });
  expect(channel.write).not.toHaveBeenCalled();
  expect(channel.close).toHaveBeenCalled();
});

test('ends the PowerShell process at the timeout', async () => {
  const { runner, connection } = createRunner();
  const channel = { write: jest.fn(), endInput: jest.fn(), close: jest.fn() };
  connection.openExec.mockImplementation(async (_, listener) => {
    listener.onStdout(Buffer.from(formatMarker(TOKEN, 'start', '4120')));
    listener.onStderr(Buffer.from(formatMarker(TOKEN, 'start', '4120')));
    return channel as unknown as SshChannel;
  });
  const outcome = runner.runPowerShell(connection, 'pause', { timeoutMs: 1 }).catch(error => error);

  await jest.advanceTimersByTimeAsync(10);

  expect(await outcome).toMatchObject({ code: 'commandTimedOut' });
  expect(connection.openExec.mock.lastCall?.[0]).toBe('taskkill /T /F /PID 4120');
});

describe('sudo', () => {
  test('sends a remembered password only after sudo has prompted', async () => {
    const { startScript, runWithSudoPassword } = createRunner();
    await runWithSudoPassword();
    const { channel, sendMarkers } = await startScript({ sudo: 'wholeScript' });

    await sendMarkers('sudoStart', 'sudoReady', 'start', 'end');

    expect(channel.write.mock.calls.join()).not.toContain('secret');
  });

  test('removes the line break after a pasted password', async () => {
    const { requestPassword, runWithSudoPassword } = createRunner();
    requestPassword.mockResolvedValue(' secret \r\n');

    expect((await runWithSudoPassword()).write).toHaveBeenCalledWith(' secret \n');
  });

  test('asks again after forgetSudoPasswords', async () => {
    const { runner, requestPassword, runWithSudoPassword } = createRunner();
    await runWithSudoPassword();

    runner.forgetSudoPasswords();
    await runWithSudoPassword();

    expect(requestPassword).toHaveBeenCalledTimes(2);
  });

  test('forgets the password when its connection closes', async () => {
    const { closeListeners, requestPassword, runWithSudoPassword } = createRunner();
    await runWithSudoPassword();

    closeListeners.emit();
    await runWithSudoPassword();

    expect(requestPassword).toHaveBeenCalledTimes(2);
  });

  test('pauses the timeout while the prompt is open', async () => {
    const { requestPassword, startScript } = createRunner();
    requestPassword.mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 100_000, 'secret')),
    );
    const script = await startScript({ sudo: 'wholeScript', timeoutMs: 1000 });
    await jest.advanceTimersByTimeAsync(400);
    await script.sendMarkers('sudoStart', 'sudoPrompt');
    await jest.advanceTimersByTimeAsync(100_000);
    await script.sendMarkers('sudoReady', 'start');

    await jest.advanceTimersByTimeAsync(599);
    expect(script.channel.close).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(await script.outcome).toMatchObject({ code: 'commandTimedOut' });
  });

  test('reports a missing sudo without the output of rc files', async () => {
    const script = await createRunner().startScript({ sudo: 'wholeScript' });
    script.listener.onStderr(Buffer.from('Welcome\n'));
    await script.sendMarkers('sudoStart');

    script.listener.onStderr(Buffer.from('sh: sudo: not found\n'));
    script.listener.onClose({ exitCode: 127, isConnectionLost: false });

    expect(await script.outcome).toMatchObject({
      code: 'sudoUnavailable',
      detail: 'sh: sudo: not found',
    });
  });
});

import { readRecentOutput } from '../../../src/services/terminal/emulator/bufferText';
import { TerminalKeyboard } from '../../../src/services/terminal/input/TerminalKeyboard';
import { buildKeyEvent } from '../../support/hardwareKeys';
import { startTcpProxy, type TcpProxy } from '../../support/tcpProxy';
import { createTerminalDriver, openSshdTerminal } from '../../support/terminalDriver';
import { startTerminalSshd, type TerminalSshd } from '../../support/terminalSshd';
import { waitUntil } from '../../support/waitUntil';

let sshd: TerminalSshd;
let proxy: TcpProxy;

beforeAll(async () => {
  sshd = await startTerminalSshd();
  proxy = await startTcpProxy({ targetPort: sshd.port });
});
afterAll(async () => {
  await proxy.stop();
  await sshd.stop();
});

test('tells the shell about a new size', async () => {
  const terminal = await openSshdTerminal(sshd);

  terminal.session.resize({ columnCount: 100, rowCount: 30 });
  terminal.typeText('stty size\r');

  await expect(terminal.waitForText(/^30 100$/m)).resolves.toBeUndefined();
});

test('interrupts a command with hardware Ctrl+C', async () => {
  const terminal = await openSshdTerminal(sshd);
  const keyboard = new TerminalKeyboard(terminal.input);
  terminal.typeText("sh -c 'echo started; exec sleep 100'\r");
  await terminal.waitForText(/^started$/m);

  keyboard.handleKeyDown(buildKeyEvent('c', { hasControl: true }));
  keyboard.handleKeyUp(buildKeyEvent('c'));
  await terminal.waitForPrompt();

  expect(terminal.readText()).toMatch(/started\n\^C\n\S+\$$/);
});

test('drops no output under flow control', async () => {
  const terminal = await openSshdTerminal(sshd);
  const expectedLines = Array.from({ length: 9000 }, (_, index) =>
    `${index + 1}`.padStart(70, '0'),
  );

  await terminal.enterCommand('seq -f %070.0f 9000');

  expect(readRecentOutput(terminal.emulator.buffer, 10_000).split('\n').slice(1, -1)).toEqual(
    expectedLines,
  );
});

test('opens a shell in a directory with special characters in its name', async () => {
  const { services, serverId } = await openSshdTerminal(sshd);
  const directory = sshd.createDirectory("it's $(id); x");

  const terminal = createTerminalDriver(services.terminals.openTerminal(serverId, { directory }));
  await terminal.waitForPrompt();
  await terminal.enterCommand('touch marker');

  expect(sshd.hasFile(`${directory}/marker`)).toBe(true);
});

test('marks a background tab that receives output', async () => {
  const { services, serverId, enterCommand } = await openSshdTerminal(sshd);
  services.terminals.openTerminal(serverId);

  await enterCommand('echo hello');

  const tabs = services.terminals.store.getState().tabsByServerId[serverId];
  expect(tabs?.map(tab => tab.hasActivity)).toEqual([true, false]);
});

test.each([
  ['its shell and directory', 'cd /usr/bin', 'bash · bin'],
  ['its running program', 'tail -f /dev/null', 'tail'],
  ['its window title', "printf '\\033]2;Deploy\\007'", 'Deploy'],
])('names a tab after %s', async (_name, command, expectedTitle) => {
  const { session, typeText } = await openSshdTerminal(sshd);

  typeText(`${command}\r`);

  await expect(
    waitUntil(() => session.store.getState().title === expectedTitle),
  ).resolves.toBeUndefined();
});

describe('after a lost connection', () => {
  test('starts a new shell below the kept scrollback', async () => {
    const terminal = await openSshdTerminal(sshd, { port: proxy.port });
    await terminal.enterCommand('echo before');

    proxy.dropConnections();
    await terminal.waitForText(/New shell[^]*\$$/);
    await terminal.enterCommand('echo after');

    expect(terminal.readText()).toMatch(/^before$[^]*New shell[^]*^after$/m);
  });

  test('does not report a shell at its prompt as interrupted', async () => {
    const terminal = await openSshdTerminal(sshd, { port: proxy.port });

    proxy.dropConnections();
    await terminal.waitForStatus('waiting');

    expect(terminal.session.store.getState().wasInterrupted).toBe(false);
  });

  test('discards what was typed while disconnected', async () => {
    const terminal = await openSshdTerminal(sshd, { port: proxy.port });
    proxy.dropConnections();
    await terminal.waitForStatus('waiting');

    terminal.typeText('touch typed-offline\r');
    await terminal.waitForText(/New shell[^]*\$$/);
    await terminal.enterCommand('true');

    expect(sshd.hasFile('typed-offline')).toBe(false);
  });

  test('does not run the script of a tab again', async () => {
    const { services, serverId } = await openSshdTerminal(sshd, { port: proxy.port });
    const script = 'echo run | tee -a runs; exec cat';
    const terminal = createTerminalDriver(services.terminals.openTerminal(serverId, { script }));
    await waitUntil(() => sshd.hasFile('runs') && sshd.readFile('runs'));
    await terminal.waitForStatus('running');

    proxy.dropConnections();
    await terminal.waitForStatus('ended');

    expect(sshd.readFile('runs')).toBe('run\n');
  });

  test('leaves a terminal that has exited alone', async () => {
    const terminal = await openSshdTerminal(sshd, { port: proxy.port });
    const otherTerminal = createTerminalDriver(
      terminal.services.terminals.openTerminal(terminal.serverId),
    );
    terminal.typeText('exit 3\r');
    await terminal.waitForStatus('ended');
    await otherTerminal.waitForPrompt();

    proxy.dropConnections();
    await otherTerminal.waitForText(/New shell/);

    expect(terminal.session.store.getState()).toMatchObject({ status: 'ended', exitCode: 3 });
  });
});

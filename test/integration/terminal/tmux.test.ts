import { createTestServices, type TestServices } from '../../support/createTestServices';
import { describeIfAvailable } from '../../support/describeIfAvailable';
import { startTcpProxy, type TcpProxy } from '../../support/tcpProxy';
import { createTerminalDriver, openSshdTerminal } from '../../support/terminalDriver';
import { startTerminalSshd, type TerminalSshd } from '../../support/terminalSshd';
import { waitUntil } from '../../support/waitUntil';

describeIfAvailable(['tmux', 'less', 'vim'], 'with "Keep terminals running"', () => {
  let sshd: TerminalSshd;
  let proxy: TcpProxy;

  beforeEach(async () => {
    sshd = await startTerminalSshd();
    proxy = await startTcpProxy({ targetPort: sshd.port });
  });
  afterEach(async () => {
    await proxy.stop();
    await sshd.stop();
  });

  function openTmuxTerminal() {
    return openSshdTerminal(sshd, { port: proxy.port, keepsTerminalsRunning: true });
  }

  async function restartApp(previous: { services: TestServices; serverId: string }) {
    previous.services.dispose();
    const { connections, terminals } = await createTestServices(previous.services.platform);
    await connections.connectServer(previous.serverId);
    return createTerminalDriver((await terminals.ensureTerminal(previous.serverId))!);
  }

  async function openScrolledTerminal() {
    const terminal = await openTmuxTerminal();
    await terminal.enterCommand('seq 200');
    terminal.dragBy(-100);
    await terminal.waitForText(/^85$/m);
    return terminal;
  }

  test('a reconnect returns to the same shell', async () => {
    const terminal = await openTmuxTerminal();
    await terminal.enterCommand('answer=42');

    proxy.dropConnections();
    await terminal.waitForStatus('waiting');
    await terminal.waitForStatus('running');
    await terminal.waitForPrompt();
    await terminal.enterCommand('echo $answer');

    expect(terminal.readText()).toMatch(/^42$/m);
  });

  test('a restart of the app returns to the same shell', async () => {
    const previousTerminal = await openTmuxTerminal();
    await previousTerminal.enterCommand('answer=42');

    const terminal = await restartApp(previousTerminal);
    await terminal.waitForPrompt();
    await terminal.enterCommand('echo $answer');

    expect(terminal.readText()).toMatch(/^42$/m);
  });

  test('closing a tab ends only its own session', async () => {
    const { services, serverId, session } = await openTmuxTerminal();
    const otherTerminal = createTerminalDriver(services.terminals.openTerminal(serverId));
    await otherTerminal.waitForPrompt();

    await services.terminals.getServerTerminals(serverId).closeTab(session.id);

    expect(sshd.listTmuxSessions()).toEqual([`rackside-${otherTerminal.session.id}`]);
  });

  test('closing a tab while disconnected ends its session after the next login', async () => {
    const { services, serverId, session, waitForStatus } = await openTmuxTerminal();
    proxy.dropConnections();
    await waitForStatus('waiting');

    await services.terminals.getServerTerminals(serverId).closeTab(session.id);
    await waitUntil(() => sshd.listTmuxSessions().length === 0);

    expect(services.terminals.store.getState().tabsByServerId[serverId]).toEqual([]);
  });

  test('exit ends the terminal and its session', async () => {
    const terminal = await openTmuxTerminal();

    terminal.typeText('exit\r');
    await terminal.waitForStatus('ended');

    expect(sshd.listTmuxSessions()).toEqual([]);
  });

  test('a script runs in its directory, and its failure stays on screen', async () => {
    const { services, serverId } = await openTmuxTerminal();
    const options = { directory: sshd.createDirectory("it's #{host};"), script: 'pwd; exit 1' };

    const terminal = createTerminalDriver(services.terminals.openTerminal(serverId, options));
    await terminal.waitForText(/Press Enter to close/);

    expect(terminal.readText()).toContain("it's #{host};");
  });

  test("the user's own tmux does not see the app's sessions", async () => {
    const terminal = await openTmuxTerminal();

    await terminal.enterCommand('tmux new -d -s own; tmux ls -F "#S"');

    expect(terminal.readText().split('\n').slice(1, -1)).toEqual(['own']);
  });

  test('a drag shows the scrollback and reports it', async () => {
    const terminal = await openScrolledTerminal();

    await waitUntil(() => terminal.tmuxScrollback.store.getState().isInCopyMode);

    expect(terminal.readText()).not.toMatch(/^200$/m);
  });

  test('typing after a drag reaches the shell', async () => {
    const terminal = await openScrolledTerminal();

    terminal.typeText('echo typed\r');
    await terminal.waitForText(/^typed$/m);

    expect(terminal.readText()).toMatch(/^200\n\S+\$ echo typed$/m);
  });

  test('Run works after a drag', async () => {
    const terminal = await openScrolledTerminal();

    expect(await terminal.sendCommand('touch scrolled')).toBe(true);
    await waitUntil(() => sshd.hasFile('scrolled'));
  });

  test('a tap types nothing', async () => {
    const terminal = await openTmuxTerminal();

    terminal.input.sendClick({ columnIndex: 3, rowIndex: 3 });
    await terminal.enterCommand('echo tapped');

    expect(terminal.readText()).toMatch(/^\S+\$ echo tapped\ntapped\n/);
  });

  test('Run does not feed later lines to a program in the first', async () => {
    const terminal = await openTmuxTerminal();

    await terminal.sendCommand(`read -p 'Name: ' name\necho "hello\t$name" > greeting`);
    await terminal.waitForText(/Name:$/);
    await terminal.enterCommand('admin');

    expect(sshd.readFile('greeting')).toBe('hello\tadmin\n');
  });

  test('Run asks first in vim', async () => {
    const terminal = await openTmuxTerminal();
    terminal.typeText('vim -u NONE -n\r');
    await terminal.waitForText(/^~$/m);

    expect(await terminal.sendCommand('touch unasked')).toBe(false);
  });

  test('a drag scrolls less', async () => {
    const terminal = await openTmuxTerminal();
    terminal.typeText('seq 200 | less\r');
    await terminal.waitForText(/^23\n:/m);

    terminal.dragBy(10);
    await terminal.waitForText(/^33\n:/m);

    expect(terminal.readText()).toMatch(/^11\n/);
  });
});

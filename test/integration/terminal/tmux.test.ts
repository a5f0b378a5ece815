import { TmuxSessions } from '../../../src/services/terminal/tmux/TmuxSessions';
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
    const driver = createTerminalDriver((await terminals.ensureTerminal(previous.serverId))!);
    return { ...driver, serverTerminals: terminals.getServerTerminals(previous.serverId) };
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

  test('a session that replaced one lost in a reboot survives a restart of the app', async () => {
    const previousTerminal = await openTmuxTerminal();
    proxy.dropConnections();
    sshd.stopTmux();
    await previousTerminal.waitForStatus('waiting');
    await previousTerminal.waitForStatus('running');
    await previousTerminal.waitForPrompt();

    const terminal = await restartApp(previousTerminal);

    expect(terminal.session.id).toBe(previousTerminal.session.id);
  });

  test("a restored tab drops its script's title when it starts a plain shell", async () => {
    const { services, serverId, session } = await openTmuxTerminal();
    const options = { title: 'postgres', script: 'echo started; read line' };
    await createTerminalDriver(services.terminals.openTerminal(serverId, options)).waitForText(
      /started/,
    );
    await services.terminals.getServerTerminals(serverId).closeTab(session.id);
    const terminal = await restartApp({ services, serverId });
    await terminal.waitForText(/started/);
    terminal.typeText('\r');
    await terminal.waitForStatus('ended');

    await terminal.serverTerminals.restartTab(terminal.session.id);

    expect(terminal.session.store.getState().title).toMatch(/^bash/);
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

  test('a login keeps the record of an open tab whose session is not created yet', async () => {
    const { services, serverId } = await openTmuxTerminal();
    const connection = await services.connections.connectServer(serverId);
    const tmuxSessions = new TmuxSessions(services);
    await tmuxSessions.rememberTab(serverId, 'starting');

    await tmuxSessions.listRestorableTabs(connection, ['starting']);
    sshd.createTmuxSession('rackside-starting');

    const tabs = await tmuxSessions.listRestorableTabs(connection, []);
    expect(tabs.map(tab => tab.id)).toContain('starting');
  });

  test('a login ends a session that appeared after its tab was closed', async () => {
    const { services, serverId } = await openTmuxTerminal();
    const connection = await services.connections.connectServer(serverId);
    const tmuxSessions = new TmuxSessions(services);
    await tmuxSessions.endSession(serverId, 'closed', connection);
    sshd.createTmuxSession('rackside-closed');

    await tmuxSessions.listRestorableTabs(connection, []);

    expect(sshd.listTmuxSessions()).not.toContain('rackside-closed');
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

  test('Run does not ask after less has quit', async () => {
    const terminal = await openTmuxTerminal();
    terminal.typeText('seq 200 | less\r');
    await terminal.waitForText(/^23\n:/m);

    terminal.typeText('q');
    await terminal.waitForText(/\$$/);

    expect(await terminal.sendCommand('true')).toBe(true);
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

import { describeIfAvailable } from '../../support/describeIfAvailable';
import { startTcpProxy, type TcpProxy } from '../../support/tcpProxy';
import { openSshdTerminal } from '../../support/terminalDriver';
import { startTerminalSshd, type TerminalSshd } from '../../support/terminalSshd';
import { waitUntil } from '../../support/waitUntil';

let sshd: TerminalSshd;

for (const loginShell of ['bash', 'dash', 'zsh', 'fish']) {
  describeIfAvailable([loginShell], `at a ${loginShell} prompt`, () => {
    beforeAll(async () => {
      sshd = await startTerminalSshd({ loginShell });
      sshd.writeFile('.zshrc', "PS1='%n@sshd %~ %# '\n");
      sshd.createDirectory('.local/share/fish/generated_completions');
    });
    afterAll(() => sshd.stop());

    test('Run executes tabs, quotes and several lines exactly', async () => {
      const terminal = await openSshdTerminal(sshd);

      await terminal.sendCommand(
        `echo 'a\t"b"  é' > exact\r\necho second >> exact\ntouch finished\n`,
      );
      await waitUntil(() => sshd.hasFile('finished'));

      expect(sshd.readFile('exact')).toBe('a\t"b"  é\nsecond\n');
    });

    test('Run expands no history and ignores a comment', async () => {
      const terminal = await openSshdTerminal(sshd);

      await terminal.sendCommand('echo "done!!" > literal # not an argument\ntouch written');
      await waitUntil(() => sshd.hasFile('written'));

      expect(sshd.readFile('literal')).toBe('done!!\n');
    });

    test('Insert leaves the command open for editing', async () => {
      const terminal = await openSshdTerminal(sshd);

      await terminal.sendCommand('touch inserted\n', { mode: 'insert' });
      terminal.typeText('-and-edited\r');
      await waitUntil(() => sshd.hasFile('inserted-and-edited'));

      expect(sshd.hasFile('inserted')).toBe(false);
    });
  });
}

describeIfAvailable(['tcsh'], 'at a tcsh prompt', () => {
  beforeAll(async () => {
    sshd = await startTerminalSshd({ loginShell: 'tcsh' });
  });
  afterAll(() => sshd.stop());

  test('Run expands no history, inside or outside quotes', async () => {
    const terminal = await openSshdTerminal(sshd);

    await terminal.sendCommand(`echo '!seen' "done!!" a!b > literal; touch written`);
    await waitUntil(() => sshd.hasFile('written'));

    expect(sshd.readFile('literal')).toBe('!seen done!! a!b\n');
  });
});

describe('in a busy terminal', () => {
  let proxy: TcpProxy;

  beforeAll(async () => {
    sshd = await startTerminalSshd();
    proxy = await startTcpProxy({ targetPort: sshd.port });
  });
  afterAll(async () => {
    await proxy.stop();
    await sshd.stop();
  });

  test.each([
    ['a half-typed line', 'echo half', /half$/],
    ['a password prompt', "read -sp 'Password: '\r", /^Password:$/m],
    ['a running program', 'echo started; cat\r', /^started$/m],
  ])('Run sends nothing unasked at %s', async (_name, typedText, readyPattern) => {
    const terminal = await openSshdTerminal(sshd);
    terminal.typeText(typedText);
    await terminal.waitForText(readyPattern);
    const write = jest.spyOn(terminal.session.shell!, 'write');

    expect(await terminal.sendCommand('touch unasked')).toBe(false);
    expect(write).not.toHaveBeenCalled();
  });

  test('Run can use a new terminal and leave the busy one alone', async () => {
    const terminal = await openSshdTerminal(sshd);
    terminal.typeText('echo half');

    await terminal.sendCommand('touch elsewhere', { chooseDestination: async () => 'newTerminal' });
    await waitUntil(() => sshd.hasFile('elsewhere'));

    expect(terminal.readText()).toMatch(/echo half$/);
  });

  test('Run fails if the shell was replaced during the question', async () => {
    const terminal = await openSshdTerminal(sshd, { port: proxy.port });
    terminal.typeText('echo half');

    const request = terminal.sendCommand('touch late', {
      chooseDestination: async () => {
        proxy.dropConnections();
        await terminal.waitForText(/New shell[^]*\$$/);
        return 'sameTerminal';
      },
    });

    await expect(request).rejects.toMatchObject({ code: 'terminalNotRunning' });
  });
});

import { NO_MODIFIERS } from '../../../src/services/terminal/input/keyEncoding';
import { describeIfAvailable } from '../../support/describeIfAvailable';
import { openSshdTerminal } from '../../support/terminalDriver';
import { buildNumberedLines, TEST_THEME } from '../../support/terminalModel';
import { startTerminalSshd, type TerminalSshd } from '../../support/terminalSshd';

const VIM = 'vim -u NONE -N -n -i NONE';
const CONTROL = { ...NO_MODIFIERS, hasControl: true };

let sshd: TerminalSshd;

beforeAll(async () => {
  sshd = await startTerminalSshd();
  sshd.writeFile('numbers', buildNumberedLines(200).replace(/\r/g, ''));
});
afterAll(() => sshd.stop());

async function startProgram(command: string, readyPattern: RegExp) {
  const terminal = await openSshdTerminal(sshd);
  terminal.services.terminals.getServerTerminals(terminal.serverId).setTheme(TEST_THEME);
  terminal.typeText(`${command}\r`);
  await terminal.waitForText(readyPattern);
  return terminal;
}

describeIfAvailable(['vim'], 'vim', () => {
  test('saves text that was typed with arrow keys and wide characters', async () => {
    const terminal = await startProgram(`${VIM} edited`, /^~$/m);

    terminal.typeText('i服务🚀');
    terminal.input.sendKey({ name: 'left' });
    terminal.typeText('x');
    terminal.input.sendKey({ name: 'escape' });
    await terminal.enterCommand(':wq');

    expect(sshd.readFile('edited')).toBe('服务x🚀\n');
  });

  test('receives a paste without indenting it', async () => {
    const terminal = await startProgram(`${VIM} '+set autoindent' +startinsert pasted`, /INSERT/);

    terminal.input.sendPaste('  a\n  b');
    terminal.input.sendKey({ name: 'escape' });
    await terminal.enterCommand(':wq');

    expect(sshd.readFile('pasted')).toBe('  a\n  b\n');
  });

  test('moves its cursor to a tap', async () => {
    const terminal = await startProgram(`${VIM} '+set mouse=a ttymouse=sgr ruler' numbers`, /1,1/);

    terminal.input.sendClick({ columnIndex: 3, rowIndex: 6 });
    await terminal.waitForText(/7,4/);

    expect(terminal.readText()).toMatch(/^line 1$/m);
  });

  test('restores the screen of the shell when it quits', async () => {
    const terminal = await startProgram(`echo before; ${VIM} numbers`, /line 20/);

    await terminal.enterCommand(':q');

    expect(terminal.readText()).toMatch(/\nbefore\n\S+\$$/);
  });
});

describeIfAvailable(['less'], 'less', () => {
  test('scrolls with a drag', async () => {
    const terminal = await startProgram('less numbers', /line 23\nnumbers/);

    terminal.dragBy(10);
    await terminal.waitForText(/line 33\n:/);

    expect(terminal.readText()).toMatch(/^line 11\n/);
  });
});

describeIfAvailable(['nano'], 'nano', () => {
  test('saves and quits with Ctrl keys', async () => {
    const terminal = await startProgram('nano note', /Exit/);

    terminal.typeText('hello');
    terminal.input.sendKey({ text: 'x' }, CONTROL);
    await terminal.waitForText(/Save modified/);
    await terminal.enterCommand('y');

    expect(sshd.readFile('note')).toBe('hello\n');
  });
});

describeIfAvailable(['htop'], 'htop', () => {
  test('quits with F10', async () => {
    const terminal = await startProgram('htop -p $$', /F1Help/);

    terminal.input.sendKey({ name: 'f10' });
    await terminal.waitForPrompt();

    expect(terminal.emulator.isAlternateScreen).toBe(false);
  });
});

describeIfAvailable(['tmux'], "the user's own tmux", () => {
  afterEach(() => sshd.stopTmux());

  test('splits its window with a line of box characters', async () => {
    const terminal = await startProgram('tmux', /\$\n[^]*0:/);

    terminal.input.sendKey({ text: 'b' }, CONTROL);
    terminal.typeText('%');
    await terminal.waitForText(/│\S+\$/);

    expect(terminal.readText().match(/│/g)).toHaveLength(23);
  });

  test('runs a reviewed command without a question', async () => {
    const terminal = await startProgram('tmux', /\$\n[^]*0:/);
    await terminal.waitForPrompt();

    expect(await terminal.sendCommand('echo $((6 * 7))')).toBe(true);
    await terminal.waitForText(/^42$/m);
  });
});

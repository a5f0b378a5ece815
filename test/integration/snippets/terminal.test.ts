import fs from 'node:fs';
import { createSnippetTarget } from '../../../src/services/snippets/createSnippetTarget';
import type { SnippetLanguage } from '../../../src/types/snippet';
import { createMockTarget } from '../../support/createAiTestServices';
import { describeIfAvailable } from '../../support/describeIfAvailable';
import { openSshdTerminal } from '../../support/terminalDriver';
import { startTerminalSshd, type TerminalSshd } from '../../support/terminalSshd';

const SPECIAL_TEXT = `it's "a" $HOME \`b\` !c \\n \\\\ %s\té 🚀 \\`;

describe.each(['bash', 'dash', 'zsh', 'fish', 'tcsh'])('%s', loginShell => {
  describeIfAvailable([loginShell, 'python3'], 'as the login shell', () => {
    let sshd: TerminalSshd;

    beforeAll(async () => {
      sshd = await startTerminalSshd({ loginShell });
      sshd.writeFile('.zshrc', '');
      sshd.writeFile('.tcshrc', "set prompt='%n@%m:%~%% '\n");
    });
    afterAll(() => sshd.stop());

    async function runInTerminal(script: string, language: SnippetLanguage = 'bash') {
      const terminal = await openSshdTerminal(sshd);
      const target = createSnippetTarget(terminal.services, {
        serverId: terminal.serverId,
        language,
        terminal: createMockTarget({ runCommand: terminal.sendCommand }),
      });
      await target.runCommand(script);
      return terminal;
    }

    test.each([
      ['a typed', 5],
      ['an uploaded', 1200],
    ])('passes the special characters of %s script unchanged', async (_, repeatCount) => {
      const text = `${SPECIAL_TEXT}\n\n${SPECIAL_TEXT.repeat(repeatCount)}\n`;
      const terminal = await runInTerminal(
        `cat >text.txt <<'END'\n${text}END\necho "done $((1 + 1))"`,
      );

      await terminal.waitForText(/done 2/);

      expect(sshd.readFile('text.txt')).toBe(text);
    });

    test('runs a script that starts itself again', async () => {
      const terminal = await runInTerminal('[ -n "$1" ] || exec bash "$0" again\necho "ran $1"');

      await terminal.waitForText(/^ran \w+/m);

      expect(terminal.readText()).toContain('ran again');
    });

    test('survives set -e and exit in a snippet', async () => {
      const terminal = await runInTerminal('set -e; echo "done $((1 + 1))"; exit 3');
      await terminal.waitForText(/done 2/);

      await terminal.waitForPrompt();

      expect(terminal.session.store.getState().status).toBe('running');
    });

    test.each<[string, string, SnippetLanguage]>([
      [
        'a shell script with a shebang',
        '#!/bin/sh\necho "ready $((1 + 1))"\nread -r name\necho "hello $name"',
        'sh',
      ],
      ['Python', `print('ready', 1 + 1)\nprint("hello", input())`, 'python'],
    ])('lets %s read from the terminal', async (_, script, language) => {
      const terminal = await runInTerminal(script, language);
      await terminal.waitForText(/ready 2/);

      terminal.typeText('Ada\r');
      await terminal.waitForText(/^hello \w+/m);

      expect(terminal.readText()).toContain('hello Ada');
    });
  });
});

describe('the temporary file of a long script', () => {
  let sshd: TerminalSshd;

  beforeAll(async () => {
    sshd = await startTerminalSshd();
  });
  afterAll(() => sshd.stop());

  async function runLongScript({ isDeclined }: { isDeclined: boolean }) {
    const terminal = await openSshdTerminal(sshd);
    const runCommand = jest.fn(
      async (command: string) => !isDeclined && terminal.sendCommand(command),
    );
    const target = createSnippetTarget(terminal.services, {
      serverId: terminal.serverId,
      language: 'sh',
      terminal: createMockTarget({ runCommand }),
    });
    await target.runCommand(`#!/bin/sh\n${'true\n'.repeat(500)}echo "done $((1 + 1))"`);
    return { terminal, path: /\S+snippet\.\w+$/.exec(runCommand.mock.calls[0][0])![0] };
  }

  test('is deleted when the script runs', async () => {
    const { terminal, path } = await runLongScript({ isDeclined: false });

    await terminal.waitForText(/done 2/);
    await terminal.waitForPrompt();

    expect(fs.existsSync(path)).toBe(false);
  });

  test('is deleted when the user declines', async () => {
    const { path } = await runLongScript({ isDeclined: true });

    expect(fs.existsSync(path)).toBe(false);
  });
});

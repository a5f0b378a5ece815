import fs from 'node:fs';
import path from 'node:path';
import { agreeToSend, openAskAi, sendAiMessage } from '../e2e/support/ai';
import { expect, test } from '../e2e/support/fixtures';
import type { PreviewApp } from '../e2e/support/PreviewApp';
import {
  clickTerminalLine,
  getTerminalLinePoint,
  openNewTerminal,
  openSshdTerminal,
  tapTerminalAction,
  typeInTerminal,
  waitForShellPrompt,
  waitForTerminalText,
} from '../e2e/support/terminal';
import { listMissingRequirements } from '../support/requirements';
import { startTcpProxy } from '../support/tcpProxy';
import { startTerminalSshd, type TerminalSshd } from '../support/terminalSshd';
import { captureScreen } from './captureScreen';

let sshd: TerminalSshd;

test.beforeAll(async () => {
  sshd = await startTerminalSshd();
  sshd.writeFile(
    'showcase.sh',
    fs.readFileSync(path.join(__dirname, '../fixtures/terminal/showcase.sh'), 'utf8'),
  );
});
test.afterAll(() => sshd.stop());

async function openDemoTerminal(app: PreviewApp) {
  await app.launch();
  await app.openServer('web-01');
  await waitForShellPrompt(app);
  await openNewTerminal(app);
  await typeInTerminal(app, 'ls /var\ndf -h\nsystemctl status nginx\n');
  await waitForTerminalText(app, /Active:[^]*\$$/);
}

test('terminal, selection, search and themes', async ({ app }) => {
  await openDemoTerminal(app);
  await captureScreen(app, 'terminal');
  await app.longPress(await getTerminalLinePoint(app, /Active:/));
  await captureScreen(app, 'terminal-selection');
  await app.tapMenuItem('Copy');
  await tapTerminalAction(app, 'Find');
  await app.page.getByRole('searchbox', { name: 'Find in terminal' }).fill('nginx');
  await expect(app.page.getByText('Copied')).toBeHidden();
  await captureScreen(app, 'terminal-search');
  await app.tapButton('Done');
  await tapTerminalAction(app, 'Terminal theme');
  await captureScreen(app, 'terminal-theme-sheet');
});

test('busy terminal and disconnecting', async ({ app }) => {
  await app.launch();
  await openAskAi(app, 'web-01');
  await sendAiMessage(app, 'show the 5 largest files in /var');
  await agreeToSend(app);
  await typeInTerminal(app, 'df -h | less\nvim\nsystemctl sta');
  await app.tapButton('Run');
  await expect(app.getButton('Run here anyway')).toBeVisible();
  await captureScreen(app, 'terminal-busy');
  await app.tapButton('Run in new terminal');
  await waitForTerminalText(app, /find[^]*\$$/);
  await app.tapButton('Server actions');
  await captureScreen(app, 'terminal-menu');
  await app.tapMenuItem('Disconnect');
  await captureScreen(app, 'terminal-disconnect');
  await app.tapButton('Disconnect');
  await expect(app.getServerCard('web-01')).toBeVisible();
});

test('colours, box drawing and full-screen programs', async ({ app }) => {
  test.skip(listMissingRequirements(['vim', 'htop']).length > 0, 'needs vim and htop');
  await openSshdTerminal(app, sshd);
  await typeInTerminal(app, 'clear; sh showcase.sh\n');
  await waitForTerminalText(app, 'main');
  await captureScreen(app, 'terminal-colours');
  await typeInTerminal(app, 'vim "+syntax on" "+set number laststatus=2" showcase.sh\n');
  await waitForTerminalText(app, 'Prints every');
  await captureScreen(app, 'terminal-vim');
  await typeInTerminal(app, ':q\n');
  await waitForShellPrompt(app);
  await typeInTerminal(app, 'htop -p $$,$PPID\n');
  await waitForTerminalText(app, 'Help');
  await captureScreen(app, 'terminal-htop');
});

test('questions, ended, empty and disconnected', async ({ app }) => {
  const proxy = await startTcpProxy({ targetPort: sshd.port });
  await openSshdTerminal(app, sshd, { port: proxy.port });
  await typeInTerminal(app, 'echo https://example.com/runbooks; cat\n');
  await clickTerminalLine(app, /^https:/);
  await captureScreen(app, 'terminal-link');
  await app.tapButton('Cancel');
  await app.page.evaluate(() => window.rackside.clipboard.setText('cd /srv/orders\ngit pull\n'));
  await app.tapButton('Paste clipboard');
  await captureScreen(app, 'terminal-paste');
  await app.tapButton('Cancel');
  await app.tapButton('Ctrl');
  await typeInTerminal(app, 'c');
  await waitForShellPrompt(app);
  await typeInTerminal(app, 'exit 0\n');
  await expect(app.getButton('Start again')).toBeVisible();
  await captureScreen(app, 'terminal-ended');
  await app.tapButton('Close tab');
  await captureScreen(app, 'terminal-empty');
  await app.tapButton('New terminal');
  await typeInTerminal(app, 'uptime\n');
  await waitForTerminalText(app, 'load');
  await proxy.stop();
  await expect(app.getButton('Reconnect')).toBeVisible();
  await captureScreen(app, 'terminal-disconnected');
});

import { listMissingRequirements } from '../support/requirements';
import { startTcpProxy } from '../support/tcpProxy';
import { startTerminalSshd, type TerminalSshd } from '../support/terminalSshd';
import { expect, test } from './support/fixtures';
import {
  clickTerminalLine,
  getTerminalLinePoint,
  getTerminalOutput,
  openNewTerminal,
  openSshdTerminal,
  readTerminalText,
  tapTerminalAction,
  typeInTerminal,
  waitForShellPrompt,
  waitForTerminalText,
} from './support/terminal';

let sshd: TerminalSshd;

test.beforeEach(async () => {
  sshd = await startTerminalSshd();
});
test.afterEach(() => sshd.stop());

test('the key bar interrupts a command and recalls it', async ({ app }) => {
  await openSshdTerminal(app, sshd);
  await typeInTerminal(app, `sh -c 'echo "started"; exec cat'\n`);
  await waitForTerminalText(app, /^started$/m);

  await app.tapButton('Ctrl');
  await app.page.keyboard.type('c');
  await waitForShellPrompt(app);
  await app.tapButton('Up arrow');

  await waitForTerminalText(app, /\^C\n\S+ sh -c 'echo "started"; exec cat'$/);
});

test('a composition sends only its committed text', async ({ app }) => {
  await openSshdTerminal(app, sshd);
  const session = await app.page.context().newCDPSession(app.page);
  await typeInTerminal(app, 'printf ');

  for (const text of ['ㅎ', '하', '한']) {
    await session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  }
  await session.send('Input.insertText', { text: '한' });
  await typeInTerminal(app, ' | od -An -tx1\n');

  await waitForTerminalText(app, /^ ed 95 9c$/m);
});

test('a drag scrolls back, and the button returns to the end', async ({ app }) => {
  await openSshdTerminal(app, sshd);
  await typeInTerminal(app, 'seq 5000\n');
  await waitForTerminalText(app, /^5000$/m);
  const center = await app.getCenter(getTerminalOutput(app));

  await app.dragFinger(center, { x: center.x, y: center.y + 200 });
  await expect.poll(() => readTerminalText(app)).not.toMatch(/^5000$/m);
  // Chromium sends no `click` event for a tap during its own fling, so this uses the mouse.
  await app.getButton('Jump to end').click();

  await waitForTerminalText(app, /^5000$/m);
  await expect(app.getButton('Jump to end')).toBeHidden();
});

test('a long press copies output with its wrapped lines joined', async ({ app }) => {
  await openSshdTerminal(app, sshd);
  await typeInTerminal(app, "printf '%0300d\\nend\\n'\n");
  await waitForTerminalText(app, /^end\n\S+\$$/m);

  await app.longPress(await getTerminalLinePoint(app, 'end'));
  await app.tapMenuItem('Copy');

  expect(await app.page.evaluate(() => window.rackside.clipboard.text)).toBe(
    `${'0'.repeat(300)}\nend`,
  );
});

test('a link opens after its address is shown', async ({ app }) => {
  await openSshdTerminal(app, sshd);
  await typeInTerminal(app, 'echo https://example.com/runbook\n');
  await waitForTerminalText(app, /^https:\S+\n\S+\$$/m);

  await clickTerminalLine(app, /^https:/);
  await expect(app.page.getByRole('dialog')).toContainText('https://example.com/runbook');
  await app.tapButton('Open link');

  expect(await app.page.evaluate(() => window.rackside.system.openedUrls)).toEqual([
    'https://example.com/runbook',
  ]);
});

test('search counts the matches in the scrollback and shows them', async ({ app }) => {
  await openSshdTerminal(app, sshd);
  await typeInTerminal(app, 'seq 3000\n');
  await waitForTerminalText(app, /^3000$/m);

  await tapTerminalAction(app, 'Find');
  await app.page.getByRole('searchbox', { name: 'Find in terminal' }).fill('777');
  await app.tapButton('Previous match');

  await expect(app.page.getByText('2 of 3')).toBeVisible();
  await waitForTerminalText(app, /^1777$/m);
});

test('a pinch enlarges the font, which the server sees as fewer columns', async ({ app }) => {
  await openSshdTerminal(app, sshd);
  await typeInTerminal(
    app,
    'n=$(tput cols); echo ready; until [ $(tput cols) -lt $n ]; do sleep 0.1; done; echo fewer\n',
  );
  await waitForTerminalText(app, /^ready$/m);
  const { x, y } = await app.getCenter(getTerminalOutput(app));
  const session = await app.page.context().newCDPSession(app.page);
  const listPoints = (spread: number) => [
    { id: 0, x: x - spread, y },
    { id: 1, x: x + spread, y },
  ];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: listPoints(40),
  });
  for (let spread = 50; spread <= 120; spread += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: listPoints(spread),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await waitForTerminalText(app, /^fewer$/m);
});

test('a background tab keeps running and shows its activity', async ({ app }) => {
  await openSshdTerminal(app, sshd);
  await typeInTerminal(app, 'echo ready; until [ -e go ]; do sleep 0.1; done\n');
  await waitForTerminalText(app, /^ready$/m);

  await openNewTerminal(app);
  await waitForShellPrompt(app);
  await typeInTerminal(app, 'touch go\n');

  await expect(app.page.getByLabel(/, New output$/)).toBeVisible();
});

test('a dropped connection returns with its scrollback', async ({ app }) => {
  const proxy = await startTcpProxy({ targetPort: sshd.port });
  await openSshdTerminal(app, sshd, { port: proxy.port });
  await typeInTerminal(app, 'echo before\n');
  await waitForTerminalText(app, /^before$/m);

  proxy.dropConnections();

  await waitForTerminalText(app, /^before$[^]*New shell[^]*\$$/m);
  await proxy.stop();
});

test('a terminal that keeps running survives a restart of the app', async ({ app }) => {
  test.skip(!process.env.CI && listMissingRequirements(['tmux']).length > 0, 'needs tmux');
  await openSshdTerminal(app, sshd, { keepsTerminalsRunning: true });
  await typeInTerminal(app, 'answer=42; echo ready\n');
  await waitForTerminalText(app, /^ready$/m);

  await app.restart();
  await app.openServer('local');
  await waitForShellPrompt(app);
  await typeInTerminal(app, 'echo $answer\n');

  await waitForTerminalText(app, /^42$/m);
});

import { LLMock } from '@copilotkit/aimock';
import { startSshd, type Sshd } from '../support/sshd';
import {
  agreeToSend,
  buildProviderRecords,
  explainTerminalOutput,
  getAskAiPanel,
  openAskAi,
  sendAiMessage,
} from './support/ai';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';
import { fillNewServer } from './support/servers';
import { buildSshdRecords } from './support/sshdRecords';
import {
  readTerminalText,
  typeInTerminal,
  waitForShellPrompt,
  waitForTerminalText,
} from './support/terminal';

/** Reads `var` in the test account's home directory, and leaves a file there as proof that it ran. */
const LARGEST_FILES_COMMAND =
  'find var -type f -exec du -h {} + | sort -rh | head -n 5 | tee largest.txt';

/** In points, on an iPhone with its keyboard open. */
const HEIGHT_ABOVE_KEYBOARD = 542;

const provider = new LLMock({ host: '127.0.0.1', port: 0 });

test.beforeAll(async () => {
  provider.onMessage('largest files', {
    content: `\`\`\`bash\n$ ${LARGEST_FILES_COMMAND}\n\`\`\`\nLists the five largest files.`,
  });
  provider.onMessage('EACCES', { content: 'The log file has the wrong owner.' });
  await provider.start();
});

test.afterAll(() => provider.stop());

async function completeProviderSetup(app: PreviewApp) {
  await app.page.getByRole('checkbox', { name: 'Anthropic' }).tap();
  await app.fillField('Base URL', ` ${provider.url}/ `);
  await app.fillField('API key', 'test-key');
  await app.fillField('Model', 'test-model');
  await app.tapButton('Save');
}

test.describe('on a real server', () => {
  let sshd: Sshd;

  test.beforeEach(async () => {
    sshd = await startSshd();
    sshd.createDirectory('var');
    sshd.writeFile('var/huge.log', 'x'.repeat(100_000));
  });

  test.afterEach(() => sshd.stop());

  test('acceptance 4: a proposed command runs only when the user taps Run', async ({ app }) => {
    await app.launch({
      scenario: 'fresh',
      records: [...buildSshdRecords(sshd), ...buildProviderRecords(provider.url)],
    });
    await openAskAi(app, 'local');

    await sendAiMessage(app, 'show the 5 largest files in /var');
    await expect(app.getButton('Run')).toBeEnabled();
    await expect(getAskAiPanel(app)).toContainText(LARGEST_FILES_COMMAND);
    expect(sshd.hasFile('largest.txt')).toBe(false);

    await app.tapButton('Run');
    await waitForTerminalText(app, 'var/huge.log');
    expect(sshd.hasFile('largest.txt')).toBe(true);
  });

  test('Insert types a command that the user can still change', async ({ app }) => {
    await app.launch({
      scenario: 'fresh',
      records: [...buildSshdRecords(sshd), ...buildProviderRecords(provider.url)],
    });
    await openAskAi(app, 'local');
    await sendAiMessage(app, 'show the 5 largest files in /var');

    await app.tapButton('Insert');
    await expect(getAskAiPanel(app)).toBeHidden();
    await typeInTerminal(app, '.edited\n');

    await expect.poll(() => sshd.hasFile('largest.txt.edited')).toBe(true);
    expect(sshd.hasFile('largest.txt')).toBe(false);
  });

  test('a new user adds a server, sets up a provider from Ask AI and runs a command', async ({
    app,
  }) => {
    await app.launch({ scenario: 'fresh' });
    await fillNewServer(app, {
      Name: 'local',
      Hostname: sshd.hostname,
      Port: String(sshd.port),
      Username: sshd.username,
      Password: sshd.password,
    });
    await app.tapButton('Save');
    await app.openServer('local');
    await app.tapButton('Trust and connect');
    await waitForShellPrompt(app);

    await app.tapButton('Ask AI');
    await sendAiMessage(app, 'show the 5 largest files in /var');
    await completeProviderSetup(app);
    await agreeToSend(app);
    await app.tapButton('Run');

    await expect.poll(() => sshd.hasFile('largest.txt')).toBe(true);
  });

  test('Ask AI keeps the text when setup is cancelled', async ({ app, page }) => {
    await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd) });
    await openAskAi(app, 'local');

    await sendAiMessage(app, 'show the uptime');
    await app.tapButton('Cancel');

    await expect(getAskAiPanel(app)).toContainText('No AI provider yet');
    await expect(page.getByRole('textbox', { name: 'Message to AI' })).toHaveValue(
      'show the uptime',
    );
  });

  test('Explain leads to provider setup and back', async ({ app, page }) => {
    await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd) });
    await app.openServer('local');
    await waitForShellPrompt(app);
    await typeInTerminal(app, 'echo EACCES\n');

    await explainTerminalOutput(app, 'EACCES');
    await completeProviderSetup(app);
    await agreeToSend(app);

    await expect(page.getByText('The log file has the wrong owner.')).toBeVisible();
  });
});

test.describe('on an in-memory demo server', () => {
  test('acceptance 5: a destructive command needs a second confirmation', async ({ app, page }) => {
    await app.launch();
    await openAskAi(app, 'web-01');
    await sendAiMessage(app, 'delete /tmp/x');
    await agreeToSend(app);

    await app.tapButton('Run');
    await expect(page.getByRole('dialog', { name: 'Run destructive command?' })).toContainText(
      'rm -rf /tmp/x',
    );
    expect(await readTerminalText(app)).not.toContain('rm -rf');

    await app.tapButton('Run anyway');
    await waitForTerminalText(app, 'rm -rf /tmp/x');
  });

  async function explainServiceLog(app: PreviewApp) {
    await app.launch();
    await app.openServer('web-01');
    await waitForShellPrompt(app);
    await typeInTerminal(app, 'journalctl -u orders-api -o cat\n');
    await explainTerminalOutput(app, /^Error: EACCES/);
  }

  test('Explain sends the selected output without its secrets', async ({ app, page }) => {
    await explainServiceLog(app);

    const [request] = await Promise.all([
      page.waitForRequest('**/chat/completions'),
      agreeToSend(app),
    ]);

    expect(request.postData()).toContain('postgres://orders:[REDACTED]@');
    expect(request.postData()).not.toMatch(/example-pass|7f3a91c2e8/);
  });

  test('a fix from Explain runs in the terminal', async ({ app }) => {
    await explainServiceLog(app);
    await agreeToSend(app);

    await app.tapButton('Run');
    await waitForTerminalText(app, /restart orders-api[^]*\$$/);
    await typeInTerminal(app, 'systemctl is-active orders-api\n');

    await waitForTerminalText(app, /^active$/m);
  });
});

test('Run and the composer stay reachable above a keyboard', async ({ app, page }) => {
  await app.launch();
  await openAskAi(app, 'web-01');
  await sendAiMessage(app, 'show the uptime');
  await agreeToSend(app);
  await app.tapButton('Edit');

  await page.setViewportSize({ width: page.viewportSize()!.width, height: HEIGHT_ABOVE_KEYBOARD });
  await expect(app.getButton('Run')).toBeInViewport({ ratio: 1 });

  await app.tapButton('Refine or ask again');
  await expect(page.getByRole('textbox', { name: 'Message to AI' })).toBeFocused();
});

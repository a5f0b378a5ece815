import { agreeToSend, sendAiMessage } from '../e2e/support/ai';
import { buildDemoHostRecords } from '../e2e/support/connections';
import { expect, test } from '../e2e/support/fixtures';
import type { PreviewApp } from '../e2e/support/PreviewApp';
import {
  buildSnippetRecord,
  chooseServers,
  chooseSnippets,
  getScriptEditor,
  startBatch,
  tapCheckbox,
} from '../e2e/support/snippets';
import {
  tapTerminalAction,
  waitForShellPrompt,
  waitForTerminalText,
} from '../e2e/support/terminal';
import { captureScreen } from './captureScreen';

const LONG_TITLE = 'Remove the cached build artifacts of every finished pipeline';
const LONG_SERVER_NAME = 'production-eu-central-1-orders-database-replica-number-00042';

async function openSnippets(app: PreviewApp, options?: Parameters<PreviewApp['launch']>[0]) {
  await app.launch(options);
  await app.openDestination('Snippets');
}

test('empty library and editor errors', async ({ app, page }) => {
  await openSnippets(app, { scenario: 'fresh' });
  await captureScreen(app, 'snippets-empty');
  await app.tapButton('Run history');
  await captureScreen(app, 'snippets-history-empty');
  await app.tapButton('Close');
  await app.tapButton('Add these starters');
  await chooseSnippets(app, ['Check disk space']);
  await captureScreen(app, 'snippets-no-servers');
  await app.tapButton('Close');
  await page.getByRole('searchbox').fill('kubernetes');
  await captureScreen(app, 'snippets-no-matches');
  await app.tapButton('New snippet');
  await app.tapButton('Save');
  await expect(page.getByText('Enter a script.')).toBeVisible();
  await captureScreen(app, 'snippets-editor-errors');
});

test('library, editor and AI', async ({ app }) => {
  await openSnippets(app);
  await captureScreen(app, 'snippets-list');
  await app.tapButton('Back up orders database');
  await captureScreen(app, 'snippets-detail');
  if (app.isCompact) {
    await app.tapButton('Close');
  }
  await app.tapButton('Check disk space');
  await app.tapButton('Edit');
  await app.tapButton('Generate with AI');
  await captureScreen(app, 'snippets-generate');
  await sendAiMessage(app, 'also show inodes');
  await agreeToSend(app);
  await expect(app.getButton('Replace my script')).toBeVisible();
  await captureScreen(app, 'snippets-revision');
  await app.tapButton('Replace my script');
  await expect(getScriptEditor(app)).toContainText('Inodes');
  await captureScreen(app, 'snippets-editor');
});

test('batch run', async ({ app, page }) => {
  const slowSnippet = buildSnippetRecord({
    title: 'Upgrade packages',
    body: 'sudo apt-get update\nsleep 100',
  });
  await openSnippets(app, { records: [slowSnippet] });
  await chooseSnippets(app, ['Check disk space', 'Test nginx config', 'Upgrade packages']);
  await tapCheckbox(app, '#web');
  await captureScreen(app, 'snippets-servers');
  await chooseServers(app, ['app-01', 'backup-nas', 'ci-runner']);
  await expect(app.getButton('Run on 5 servers')).toBeEnabled();
  await captureScreen(app, 'snippets-review');
  await startBatch(app);
  await expect(page.getByText('12 of 15 finished')).toBeVisible({ timeout: 30_000 });
  await captureScreen(app, 'snippets-running');
  await app.tapButton('Test nginx config on web-02, Failed, exit 1');
  await captureScreen(app, 'snippets-result');
  await app.tapButton('Explain');
  await agreeToSend(app);
  await expect(app.getButton('Run')).toBeEnabled();
  await captureScreen(app, 'snippets-explain');
  await app.tapButton('Run');
  await waitForTerminalText(app, /successful/);

  await app.restart();
  await app.openDestination('Snippets');
  await app.tapButton('Run history');
  await captureScreen(app, 'snippets-history');
  await app.tapButton(/Interrupted/);
  await captureScreen(app, 'snippets-interrupted');
  await app.tapButton('Check disk space on backup-nas, Failed, offline');
  await captureScreen(app, 'snippets-unreachable');
});

test('destructive batch with long names', async ({ app, page }) => {
  await openSnippets(app, {
    scenario: 'fresh',
    records: [
      ...buildDemoHostRecords('stalled.example.com', { name: LONG_SERVER_NAME }),
      buildSnippetRecord({ title: LONG_TITLE, body: 'rm -rf /var/cache/{{project}}' }),
    ],
  });
  await chooseSnippets(app, [LONG_TITLE]);
  await chooseServers(app, 'all');
  await startBatch(app);
  await captureScreen(app, 'snippets-variable-error');
  await app.fillField('project', 'orders');
  await page.evaluate(() => window.rackside.network.setState({ isConnected: false }));
  await captureScreen(app, 'snippets-offline');
  await page.evaluate(() => window.rackside.network.setState({ isConnected: true }));
  await startBatch(app);
  await captureScreen(app, 'snippets-destructive');
  await app.tapButton('Run anyway');
  await app.tapButton('Stop');
  await expect(page.getByText('You stopped this run')).toBeVisible();
  await captureScreen(app, 'snippets-stopped');
  await app.tapButton('Run the rest again');
  await captureScreen(app, 'snippets-rerun');
});

test('terminal panel', async ({ app, page }) => {
  await app.launch();
  await app.openServer('web-01');
  await waitForShellPrompt(app);
  await tapTerminalAction(app, 'Run snippet');
  await captureScreen(app, 'snippets-terminal-picker');
  await app.tapButton('Back up orders database');
  await captureScreen(app, 'snippets-terminal-variables');
  await app.tapButton('Review');
  await expect(page.getByRole('button', { name: 'Run', exact: true })).toBeEnabled();
  await captureScreen(app, 'snippets-terminal-review');
  await app.tapButton('Run');
  await waitForTerminalText(app, /-rw-/);
  await captureScreen(app, 'snippets-terminal-output');
});

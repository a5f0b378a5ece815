import fs from 'node:fs';
import { DEMO_PASSWORD } from '../../dev/demoServer/demoHosts';
import { agreeToSend } from '../e2e/support/ai';
import { openContainerSheet, openDemoContainers } from '../e2e/support/containers';
import { expect, test } from '../e2e/support/fixtures';
import type { PreviewApp } from '../e2e/support/PreviewApp';
import { buildSshdRecords } from '../e2e/support/sshdRecords';
import { readContainerFixture } from '../support/containerFixtures';
import { createSshAccount } from '../support/sshAccount';
import { startSshd } from '../support/sshd';
import { captureScreen } from './captureScreen';

/** Its daemon counts as stopped once list.jsonl is empty. */
const FAKE_DOCKER_SCRIPT = `#!/bin/sh
[ -s ~/list.jsonl ] || { echo 'Cannot connect to the Docker daemon.' >&2; exit 1; }
case $1 in
  --version) echo 'Docker version 20.10.24' ;;
  ps) head -n 3 ~/list.jsonl ;;
  pause) sleep 900 ;;
  stats) exit 1 ;;
esac
`;

async function captureWithText(app: PreviewApp, text: string | RegExp, name: string) {
  await expect(app.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(app, `containers-${name}`);
}

test('logs and inspect', async ({ app }) => {
  await app.launch();
  await app.openServer('app-01', 'Containers');
  await captureWithText(app, '612 MB', 'list');
  await openContainerSheet(app, 'checkout-api');
  await captureWithText(app, 'Following new lines', 'logs');
  await app.tapTab('Inspect');
  await captureWithText(app, 'Unfold all', 'inspect');
  await app.tapButton('Search JSON');
  await app.page.getByRole('searchbox', { name: 'Search JSON' }).fill('port');
  await captureWithText(app, /\d matches/, 'inspect-search');
  await app.tapTab('Logs');
  await app.tapButton('Search logs');
  await app.page.getByRole('searchbox', { name: 'Search logs' }).fill('connection');
  await captureWithText(app, /\d matching lines/, 'logs-search');
  await app.tapButton('Explain');
  await agreeToSend(app);
  await captureWithText(app, 'Read-only', 'explain');
});

test('actions', async ({ app }) => {
  await openDemoContainers(app, 'app-01');
  await app.tapButton('Stop checkout-api');
  await captureWithText(app, 'Stop checkout-api on app-01?', 'confirm-stop');
  await app.tapButton('Cancel');
  await app.page.getByRole('searchbox').fill('search-index');
  await app.tapButton('Start search-index');
  await captureWithText(app, 'port is already allocated', 'action-failed');
  await app.tapButton('OK');
  await openContainerSheet(app, 'search-index');
  await captureWithText(app, 'No logs yet', 'logs-empty');
  await app.tapButton('Close');
  await app.page.getByRole('searchbox').fill('kafka');
  await captureWithText(app, 'No matching containers', 'no-matches');
});

test('stale list', async ({ app }) => {
  const account = createSshAccount();
  account.writeFile('list.jsonl', readContainerFixture('docker-ps.jsonl'));
  fs.chmodSync(account.writeFile('docker', FAKE_DOCKER_SCRIPT), 0o755);
  const sessionEnvironment = { PATH: `${account.homeDirectory}:/usr/bin:/bin` };
  const sshd = await startSshd({ account, sessionEnvironment });
  await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd) });
  await app.openServer('local', 'Containers');
  await app.tapButton('Pause web');
  await captureWithText(app, 'Pausing…', 'progress');
  sshd.writeFile('list.jsonl', '');
  await captureWithText(app, 'Can’t refresh this list', 'stale');
  await openContainerSheet(app, 'web');
  await captureWithText(app, 'The command failed', 'logs-failed');
  await app.tapButton('Close');
  await sshd.stop();
  await app.tapButton('New container');
  await captureWithText(app, 'Waiting for the connection…', 'new-offline');
  await app.tapButton('Close');
  await captureWithText(app, 'Out of date', 'offline');
});

test('new container', async ({ app }) => {
  await openDemoContainers(app, 'app-01');
  await app.tapButton('New container');
  await captureWithText(app, 'Create and start', 'new');
  await app.fillField('Image', 'caddy:2.9');
  await app.fillField('Name', 'edge-proxy');
  await app.tapButton('Add variable');
  await app.fillField('Variable', 'SITE_NAME');
  await app.fillField('Value', 'Shop & Co');
  await app.tapButton('Add port');
  await app.fillField('Server port', '70000');
  await app.fillField('Container port', '80');
  await app.tapButton('Create and start');
  await captureWithText(app, 'Enter a server port', 'new-invalid');
  await app.fillField('Server port', '8081');
  await app.tapButton('Create and start');
  await captureWithText(app, 'Couldn’t run the container', 'new-failed');
  await app.fillField('Name', 'static-site');
  await app.tapButton('Create and start');
  await captureWithText(app, 'Container created', 'new-created');
});

const EXPECTED_TEXTS_BY_HOST = {
  'no-docker': 'No container runtime found',
  'docker-stopped': 'Container service isn’t running',
  'docker-denied': 'Use sudo',
  'docker-empty': 'No containers yet',
  'docker-fleet': /600 of 600 running · /,
};

for (const [hostName, expectedText] of Object.entries(EXPECTED_TEXTS_BY_HOST)) {
  test(`state of ${hostName}`, async ({ app }) => {
    await openDemoContainers(app, hostName);
    await captureWithText(app, expectedText, hostName);
  });
}

test('refused sudo', async ({ app }) => {
  await openDemoContainers(app, 'no-sudo');
  await app.tapButton('Use sudo');
  await app.fillField('Password', DEMO_PASSWORD);
  await app.tapButton('Continue');
  await captureWithText(app, 'Can’t use sudo', 'sudo-refused');
});

test('state of a Windows server', async ({ app }) => {
  await openDemoContainers(app, 'win-files', { osFamily: 'windows' });
  await captureWithText(app, 'Limited support', 'windows');
});

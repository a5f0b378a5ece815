import { DEMO_PASSWORD } from '../../dev/demoServer/demoHosts';
import { buildDemoHostRecords } from '../e2e/support/connections';
import { expect, test } from '../e2e/support/fixtures';
import type { PreviewApp } from '../e2e/support/PreviewApp';
import { buildSshdRecords } from '../e2e/support/sshdRecords';
import { startSshd } from '../support/sshd';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'eu-central-production-orders-database-replica-for-reports-02';

async function captureWithText(app: PreviewApp, text: string | RegExp, name: string) {
  await expect(app.page.getByText(text).filter({ visible: true }).first()).toBeVisible({
    timeout: 30_000,
  });
  await captureScreen(app, `connection-${name}`);
}

function waitForConnection({ page }: PreviewApp) {
  return expect(page.getByRole('img', { name: 'Connected', exact: true })).toBeVisible();
}

test('first login with a password and a code', async ({ app }) => {
  const [serverRecord] = buildDemoHostRecords('two-factor.example.com', {
    name: LONG_NAME,
    secretEnc: null,
  });
  await app.launch({ scenario: 'fresh', records: [serverRecord] });
  await app.openServer(LONG_NAME);
  await captureWithText(app, 'Trust this server?', 'first-use');
  await app.tapButton('Trust and connect');
  await app.page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);
  await captureWithText(app, 'Enter password', 'password');
  await app.tapButton('Log in');
  await captureWithText(app, 'Verify your login', 'second-factor');
  await app.tapButton('Cancel');
  await captureWithText(app, 'Not connected', 'cancelled');
});

test('sudo password', async ({ app }) => {
  await app.launch({
    scenario: 'fresh',
    records: buildDemoHostRecords('docker-denied.example.com'),
  });
  await app.openServer('local', 'Containers');
  await app.tapButton('Use sudo');
  await captureWithText(app, 'Enter sudo password', 'sudo');
  await app.fillField('Password', 'wrong');
  await app.tapButton('Continue');
  await captureWithText(app, 'That password didn’t work', 'sudo-rejected');
});

test('changed host key', async ({ app }) => {
  await app.launch({ scenario: 'fresh', records: buildDemoHostRecords('changed-key.example.com') });
  await app.openServer('local');
  await captureWithText(app, 'Host key has changed', 'changed-key');
  await app.tapButton('Don’t connect');
  await captureWithText(app, 'Review host key', 'blocked');
});

test('connecting', async ({ app }) => {
  await app.launch({ scenario: 'fresh', records: buildDemoHostRecords('stalled.example.com') });
  await app.openServer('local');
  await captureWithText(app, 'Stop connecting', 'connecting');
});

test('failures', async ({ app }) => {
  await app.launch({ scenario: 'fresh', records: buildDemoHostRecords('unknown.example.com') });
  await app.openServer('local');
  await captureWithText(app, 'Name not found', 'failed');
  await app.page.evaluate(() => (window.rackside.network.isLocalNetworkDenied = true));
  await app.tapButton('Try again');
  await captureWithText(app, 'Open Settings', 'local-network');
  await app.page.evaluate(() => window.rackside.network.setState({ isConnected: false }));
  await app.tapButton('Try again');
  await captureWithText(app, 'No network', 'offline');
});

test('lost connection', async ({ app }) => {
  const sshd = await startSshd();
  await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd) });
  await app.openServer('local');
  await waitForConnection(app);
  await app.page.evaluate(() => window.rackside.network.setState({ isConnected: false }));
  await captureWithText(app, 'No network', 'banner-offline');
  await app.page.evaluate(() => window.rackside.network.setState({ isConnected: true }));
  await sshd.stop();
  await captureWithText(app, /Retrying in . s · try 3/, 'banner-retrying');
  await captureWithText(app, 'Connection refused', 'banner-stopped');
});

test('open connections', async ({ app }) => {
  await app.launch();
  for (const name of ['app-01', 'db-primary']) {
    await app.openServer(name);
    await waitForConnection(app);
    await (app.isCompact ? app.tapButton('Back') : app.openDestination('Servers'));
  }
  await (app.isCompact ? app.tapButton('Open menu') : app.openServer('web-01'));
  await captureScreen(app, 'connection-list');
  if (app.sizeName === 'ipad') {
    await app.tapButton('Hide sidebar');
    await captureScreen(app, 'connection-rail');
  }
});

test('known hosts', async ({ app }) => {
  await app.launch();
  await app.openSettingsSection('Known hosts');
  await captureWithText(app, /^SHA256:/, 'known-hosts');
  await app
    .getButton(/^Remove /)
    .first()
    .tap();
  await captureWithText(app, 'Remove this host key?', 'known-hosts-remove');
});

test('no known hosts', async ({ app }) => {
  await app.launch({ scenario: 'fresh' });
  await app.openSettingsSection('Known hosts');
  await captureWithText(app, 'No known hosts yet', 'known-hosts-empty');
});

import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from '../e2e/support/fixtures';
import {
  fillNewServer,
  openServerMenu,
  searchServers,
  swipeServerCard,
} from '../e2e/support/servers';
import { buildServer } from '../support/buildServer';
import { captureScreen } from './captureScreen';

const SSH_CONFIG = fs.readFileSync(path.join(__dirname, '../fixtures/servers/ssh_config'), 'utf8');

test('server list', async ({ app, page }) => {
  await app.launch();
  await expect(app.getServerCard('web-01')).toContainText('Online');
  await captureScreen(app, 'servers-list');

  await swipeServerCard(app, 'backup-nas');
  await captureScreen(app, 'servers-swiped');
  await app.tapButton('Wake');
  await captureScreen(app, 'servers-waking');
  await swipeServerCard(app, 'web-02');
  await captureScreen(app, 'servers-wake-disabled');
  await app.tapButton('Hide actions');

  await app.tapButton('Show filters');
  await page.getByRole('checkbox', { name: 'production' }).tap();
  await captureScreen(app, 'servers-filtered');
  await searchServers(app, 'mail');
  await captureScreen(app, 'servers-no-match');
  await app.tapButton('Show all servers');

  await page.evaluate(() => {
    window.rackside.network.isLocalNetworkDenied = true;
    window.rackside.network.setState({});
  });
  await captureScreen(app, 'servers-local-network-denied');
  await page.evaluate(() => window.rackside.network.setState({ isConnected: false }));
  await captureScreen(app, 'servers-offline');
});

test('long names, the menu and deletion', async ({ app }) => {
  const jumpServer = buildServer({ name: 'bastion', hostname: 'bastion.example.com', port: 2222 });
  const servers = [
    jumpServer,
    buildServer({ name: 'db-replica', hostname: '192.0.2.22', jumpServerId: jumpServer.id }),
    buildServer({ name: 'files', hostname: '192.0.2.52', osFamily: 'windows' }),
    buildServer({
      name: 'Frankfurt production database replica for the analytics team',
      hostname: 'analytics-replica-01.eu-central-1.internal.example.com',
    }),
  ];
  await app.launch({
    scenario: 'fresh',
    records: servers.map(value => ({ type: 'server', value })),
  });
  await captureScreen(app, 'servers-long-names');

  await openServerMenu(app, 'bastion');
  await captureScreen(app, 'servers-menu');
  await app.tapMenuItem('Delete');
  await captureScreen(app, 'servers-delete');
});

test('new server', async ({ app }) => {
  await app.launch({ scenario: 'fresh' });
  await captureScreen(app, 'servers-empty');

  await fillNewServer(app, {});
  await captureScreen(app, 'server-editor-new');
  await app.fillField('Name', 'web-03');
  await app.fillField('Hostname', 'deploy@refused.example.com:70000');
  await app.tapButton('Test connection');
  await captureScreen(app, 'server-editor-invalid');

  await app.fillField('Port', '22');
  await app.tapButton('Test connection');
  await captureScreen(app, 'server-editor-test-failed');
  await app.fillField('Hostname', 'stalled.example.com');
  await app.tapButton('Test connection');
  await captureScreen(app, 'server-editor-testing');

  await app.tapTab('SSH key');
  await app.tapButton('Add a key');
  await app.tapButton('Generate key');
  await app.getButton('Copy public key').scrollIntoViewIfNeeded();
  await captureScreen(app, 'server-editor-key');
});

test('saved server', async ({ app, page }) => {
  await app.launch();
  await app.openServer('web-01');
  await expect(page.getByRole('img', { name: 'Connected', exact: true }).first()).toBeVisible();
  await app.tapButton('Server actions');
  await app.tapMenuItem('Edit server');

  await app.tapButton('Test connection');
  await expect(page.getByText('Connection works')).toBeVisible();
  await captureScreen(app, 'server-editor-test-passed');
  await app.getButton('Delete server').scrollIntoViewIfNeeded();
  await captureScreen(app, 'server-editor-options');

  await app.fillField('Port', '2222');
  await app.tapButton('Save');
  await captureScreen(app, 'server-editor-disconnect');
});

test('SSH config import', async ({ app }) => {
  await app.launch();
  await app.tapButton('Sort and import');
  await captureScreen(app, 'servers-sort');
  await app.tapMenuItem('Import SSH config');
  await captureScreen(app, 'ssh-config-source');

  await app.fillField('SSH config', 'web-01.example.com');
  await app.tapButton('Preview');
  await captureScreen(app, 'ssh-config-error');

  await app.fillField('SSH config', SSH_CONFIG);
  await app.tapButton('Preview');
  await captureScreen(app, 'ssh-config-preview');
});

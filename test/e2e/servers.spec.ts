import { startSshd, type Sshd } from '../support/sshd';
import { expect, test } from './support/fixtures';
import {
  buildFleetRecords,
  fillNewServer,
  openServerMenu,
  searchServers,
  swipeServerCard,
} from './support/servers';
import { typeInTerminal, waitForShellPrompt } from './support/terminal';

test('acceptance 1: saving a server with port 70000 is blocked', async ({ app, page }) => {
  await app.launch({ scenario: 'fresh' });
  await fillNewServer(app, {
    Name: 'web-03',
    Hostname: 'web-03.example.com',
    Port: '70000',
    Username: 'deploy',
  });

  await app.tapButton('Save');

  await expect(page.getByText('Port must be between 1 and 65535.')).toBeVisible();
  await app.restart();
  await expect(page.getByRole('heading', { name: 'No servers yet' })).toBeVisible();
});

test('acceptance 12: Wake is disabled for a server that is not authorised', async ({
  app,
  page,
}) => {
  await app.launch();
  await searchServers(app, 'lab-gpu');

  await swipeServerCard(app, 'lab-gpu');

  await expect(app.getButton('Wake')).toBeDisabled();
  await expect(page.getByText('Not allowed')).toBeVisible();
});

test('wakes an authorised server from its swipe action', async ({ app, page }) => {
  await app.launch();
  await swipeServerCard(app, 'backup-nas');

  await app.tapButton('Wake');

  await expect(app.getServerCard('backup-nas')).toContainText('Waking…');
  const packets = await page.evaluate(() => window.rackside.udpSender.packets);
  expect(packets).toMatchObject([{ address: '192.0.2.255', port: 9 }]);
});

test('deletes a server from its long-press menu', async ({ app }) => {
  await app.launch();
  await openServerMenu(app, 'web-02');
  await app.tapMenuItem('Delete');

  await app.tapButton('Delete server');

  await expect(app.getServerCard('web-01')).toBeVisible();
  await expect(app.getServerCard('web-02')).toBeHidden();
});

test('finds the one offline server at the end of 500', async ({ app }) => {
  const records = buildFleetRecords(500);
  records[499].value.hostname = 'refused.example.com';
  await app.launch({ scenario: 'fresh', records });
  if (app.isCompact) {
    await app.tapButton('Show filters');
  }

  await app.tapTab(/^Offline/);

  await expect(app.getServerCard('node-500')).toBeVisible();
});

test.describe('with a real sshd', () => {
  let sshd: Sshd;
  let jumpSshd: Sshd;

  test.beforeAll(async () => {
    [sshd, jumpSshd] = await Promise.all([startSshd(), startSshd()]);
  });
  test.afterAll(() => Promise.all([sshd.stop(), jumpSshd.stop()]));

  test('acceptance 2: Test connection confirms the fingerprint and succeeds', async ({
    app,
    page,
  }) => {
    await app.launch({ scenario: 'fresh' });
    await fillNewServer(app, {
      Name: 'local',
      Hostname: `${sshd.username}@${sshd.hostname}:${sshd.port}`,
      Password: sshd.password,
    });
    await app.tapButton('Save');
    await openServerMenu(app, 'local');
    await app.tapMenuItem(/^Edit$/);

    await app.tapButton('Test connection');

    const prompt = page.getByRole('dialog', { name: 'Trust this server?' });
    await expect(prompt).toContainText(sshd.hostKey.fingerprint.slice(0, 20));
    await app.tapButton('Trust and connect');
    await expect(page.getByText('Connection works')).toBeVisible();
  });

  test('logs in with a key that is pasted without leaving the editor', async ({ app, page }) => {
    await app.launch({ scenario: 'fresh' });
    await fillNewServer(app, { Hostname: `${sshd.username}@${sshd.hostname}:${sshd.port}` });
    await app.tapTab('SSH key');

    await app.tapButton('Add a key');
    await app.tapTab('Paste');
    await app.fillField('Private key', sshd.privateKey);
    await app.tapButton('Import key');
    await app.tapButton('Test connection');
    await app.tapButton('Trust and connect');

    await expect(page.getByText('Connection works')).toBeVisible();
  });

  test('imports a config and a key, and logs in through the jump host', async ({ app, page }) => {
    jumpSshd.writeFile('.ssh/authorized_keys', sshd.readFile('.ssh/authorized_keys'));
    const config = `
      Host inner
        Port ${sshd.port}
        ProxyJump gate
      Host gate
        Port ${jumpSshd.port}
        User ${jumpSshd.username}
      Host *
        HostName ${sshd.hostname}
        User ${sshd.username}
        IdentityFile ~/.ssh/id_work`;
    await app.launch({ scenario: 'fresh' });

    await app.tapButton('Import SSH config');
    await app.pickFiles(() => app.tapButton('Choose a file'), { config });
    await app.tapButton(/^Key for ~\/\.ssh\/id_work/);
    await app.tapMenuItem('Import a key');
    await app.pickFiles(() => app.tapButton(/^Choose a/), { id_work: sshd.privateKey });
    await app.tapButton('Import key');
    await app.tapButton('Import 2 servers');
    await app.openServer('inner');
    for (const { hostKey } of [jumpSshd, sshd]) {
      await expect(page.getByRole('dialog')).toContainText(hostKey.fingerprint.slice(0, 20));
      await app.tapButton('Trust and connect');
    }
    await waitForShellPrompt(app);
    await typeInTerminal(app, 'touch reached\n');

    await expect.poll(() => sshd.hasFile('reached')).toBe(true);
    expect(jumpSshd.countLogins()).toBe(1);
  });
});

import { startSecondFactorSshd } from '../support/secondFactorSshd';
import { startSshd, type Sshd } from '../support/sshd';
import { startTcpProxy, type TcpProxy } from '../support/tcpProxy';
import { buildDemoHostRecords } from './support/connections';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';
import { buildSshdRecords } from './support/sshdRecords';

function getConnectedDot({ page }: PreviewApp) {
  return page.getByRole('img', { name: 'Connected', exact: true });
}

test.describe('with OpenSSH', () => {
  let sshd: Sshd;
  let proxy: TcpProxy;
  test.beforeEach(async () => {
    sshd = await startSshd();
    proxy = await startTcpProxy({ targetPort: sshd.port });
  });
  test.afterEach(() => Promise.all([proxy.stop(), sshd.stop()]));

  async function openServerWithChangedKey(app: PreviewApp) {
    const hostKey = { ...sshd.hostKey, fingerprint: sshd.keyFingerprint };
    await app.launch({ scenario: 'fresh', records: buildSshdRecords({ ...sshd, hostKey }) });
    await app.openServer('local');
  }

  async function openServerThroughProxy(app: PreviewApp) {
    await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd, { port: proxy.port }) });
    await app.openServer('local');
    await expect(getConnectedDot(app)).toBeVisible();
  }

  test('acceptance 3: a changed host key blocks the connection with a warning', async ({ app }) => {
    await openServerWithChangedKey(app);

    await expect(app.page.getByRole('dialog', { name: 'Host key has changed' })).toBeVisible();
    await expect(app.getButton(`Received now: ${sshd.hostKey.fingerprint}`)).toBeVisible();
    await app.tapButton('Don’t connect');

    await expect(app.page.getByRole('heading', { name: 'Host key changed' })).toBeVisible();
    expect(sshd.getLog()).not.toContain(sshd.username);
  });

  test('replacing a changed host key connects', async ({ app }) => {
    await openServerWithChangedKey(app);

    await app.tapButton('Replace saved key');

    await expect(getConnectedDot(app)).toBeVisible();
  });

  test('a dropped connection reconnects without a tap', async ({ app }) => {
    await openServerThroughProxy(app);

    proxy.dropConnections();

    await expect.poll(sshd.countLogins).toBe(2);
    await expect(getConnectedDot(app)).toBeVisible();
  });

  test('Reconnect works after the retries have failed', async ({ app }) => {
    await openServerThroughProxy(app);
    const banner = app.page.getByRole('alert').filter({ hasText: 'Disconnected' });
    proxy.setRejecting(true);
    proxy.dropConnections();
    await expect(banner).toContainText('No SSH answer', { timeout: 30_000 });

    proxy.setRejecting(false);
    await app.tapButton('Reconnect', banner);

    await expect(getConnectedDot(app)).toBeVisible();
  });
});

test.describe('with a second factor', () => {
  let sshd: Awaited<ReturnType<typeof startSecondFactorSshd>>;
  test.beforeEach(async () => {
    sshd = await startSecondFactorSshd('password');
  });
  test.afterEach(() => sshd.stop());

  test('the code prompt survives a switch to another app', async ({ app }) => {
    await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd) });
    await app.openServer('local');
    const codeField = app.page.getByLabel(/^One-time password/);
    await expect(codeField).toBeVisible();

    await app.page.evaluate(() => window.rackside.lifecycle.setActivity('background'));
    await app.page.evaluate(() => window.rackside.lifecycle.setActivity('active'));
    await codeField.fill(sshd.generateCode());
    await app.tapButton('Continue');

    await expect(getConnectedDot(app)).toBeVisible();
  });
});

test('removing a known host makes the next connection ask again', async ({ app }) => {
  await app.launch({ scenario: 'fresh', records: buildDemoHostRecords('web-01.example.com') });
  await app.openSettingsSection('Known hosts');

  await app.tapButton('Remove web-01.example.com');
  await app.tapButton('Remove');
  await expect(app.page.getByText('No known hosts yet')).toBeVisible();
  await app.restart();
  await app.openServer('local');

  await expect(app.page.getByRole('dialog', { name: 'Trust this server?' })).toBeVisible();
});

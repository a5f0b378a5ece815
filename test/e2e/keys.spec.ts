import { randomUUID } from 'node:crypto';
import { generateWithSshKeygen, readFingerprint } from '../support/keyFiles';
import { startSshd, type Sshd } from '../support/sshd';
import { expect, test } from './support/fixtures';
import { generateKey, importPastedKey, pickKeyFile, selectInstallTarget } from './support/keys';
import type { PreviewApp } from './support/PreviewApp';
import { buildSshdRecords } from './support/sshdRecords';

async function copyPublicKey(app: PreviewApp) {
  await app.tapButton('Copy public key');
  return app.page.evaluate(() => window.rackside.clipboard.getText());
}

test.describe('with a real server', () => {
  let sshd: Sshd;
  test.beforeEach(async () => {
    sshd = await startSshd();
  });
  test.afterEach(() => sshd.stop());

  test('a generated key is installed and replaces the password', async ({ app, page }) => {
    await app.launch({ scenario: 'fresh', records: buildSshdRecords(sshd) });
    await app.openDestination('Keys');
    await generateKey(app, 'iPad');

    await app.tapButton('Install on server');
    await selectInstallTarget(app, 'local');
    await app.tapButton('Use this key');

    await expect(page.getByRole('heading', { name: 'Used by 1 server' })).toBeVisible();
    expect(sshd.readFile('.ssh/authorized_keys')).toBe(
      `${sshd.publicKey}\n${await copyPublicKey(app)}\n`,
    );
    expect(sshd.getLog()).toContain('Accepted publickey');
  });
});

test('a key is installed on a demo server', async ({ app, page }) => {
  await app.launch();
  await app.openDestination('Keys');
  await generateKey(app, 'iPad');

  await app.tapButton('Install on server');
  await selectInstallTarget(app, 'web-01');

  await expect(page.getByText('The key is installed, and it works')).toBeVisible();
});

test('a pasted key shows only its public half after saving', async ({ app, page }) => {
  const { text, publicKey } = generateWithSshKeygen('-t ed25519');
  const privateLine = text.split('\n')[4];
  await app.launch({ scenario: 'fresh' });
  await app.openDestination('Keys');

  await importPastedKey(app, text.replaceAll('\n', ' '));

  expect(await copyPublicKey(app)).toBe(publicKey);
  expect(await page.content()).not.toContain(privateLine);
});

test('an encrypted key file imports after a wrong passphrase', async ({ app, page }) => {
  const passphrase = randomUUID();
  const { text, publicKey } = generateWithSshKeygen('-t rsa -b 3072 -m PEM', passphrase);
  await app.launch({ scenario: 'fresh' });
  await app.openDestination('Keys');
  await app.tapButton('Import a key');
  await pickKeyFile(app, 'id_rsa', text);
  await app.fillField('Passphrase', 'wrong');
  await app.tapButton('Import key');
  await expect(page.getByText('That passphrase is wrong.')).toBeVisible();

  await app.fillField('Passphrase', passphrase);
  await app.tapButton('Import key');

  await expect(page.getByText(readFingerprint(publicKey)).last()).toBeVisible();
  await expect(page.getByText('RSA 3072').last()).toBeVisible();
});

test('a renamed key keeps its name after a restart', async ({ app, page }) => {
  await app.launch();
  await app.openDestination('Keys');
  await app.tapButton(/^deploy-key,/);

  await app.tapButton('Rename key');
  await app.fillField('Key name', 'Production');
  await app.tapButton('Rename');
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.restart();
  await app.openDestination('Keys');

  await expect(app.getButton(/^Production, Ed25519/)).toBeVisible();
});

test('deleting a key in use names its servers first', async ({ app, page }) => {
  await app.launch();
  await app.openDestination('Keys');
  await app.tapButton(/^deploy-key,/);

  await app.tapButton('Delete key');
  await expect(page.getByRole('dialog').getByText('db-primary')).toBeVisible();
  await app.tapButton('Delete key', page.getByRole('dialog'));

  await expect(app.getButton(/^office-lab,/)).toBeVisible();
  await expect(app.getButton(/^deploy-key,/)).toBeHidden();
});

import { pickBackup, submitBackupExport, submitBackupPassphrase } from '../e2e/support/backup';
import { test } from '../e2e/support/fixtures';
import { launchSecondDevice, turnOnSync } from '../e2e/support/sync';
import { captureScreen } from './captureScreen';

test('sync on two devices', async ({ app }) => {
  await app.launch();
  await turnOnSync(app);
  await captureScreen(app, 'sync');
  const secondApp = await launchSecondDevice(app);
  await secondApp.tapButton(/^Already use Rackside/);
  await secondApp.getButton('Not now').waitFor();
  await captureScreen(secondApp, 'sync-lock-offer');
  await secondApp.tapButton('Not now');
  await captureScreen(secondApp, 'sync-waiting-for-key');
});

test('changed iCloud account', async ({ app, page }) => {
  await app.launch({ scenario: 'fresh' });
  await turnOnSync(app);
  await page.evaluate(() => {
    window.rackside.syncStore.getStatus = async () => ({ isAvailable: true, accountId: 'other' });
  });
  await app.tapButton('Sync now');
  await app.getButton('Upload my data').waitFor();
  await captureScreen(app, 'sync-account-changed');
});

for (const scenario of ['icloud-signed-out', 'offline'] as const) {
  test(`sync in the ${scenario} scenario`, async ({ app }) => {
    await app.launch({ scenario });
    await turnOnSync(app);
    await captureScreen(app, `sync-${scenario}`);
  });
}

test('backup', async ({ app, page }) => {
  await app.launch();
  await app.openSettingsSection('Backup');
  await captureScreen(app, 'backup');
  await app.tapButton(/^Export a backup/);
  await app.tapButton('Export');
  await captureScreen(app, 'backup-export');
  const { passphrase, content } = await submitBackupExport(app);
  await app.launch({ scenario: 'fresh' });
  await app.openSettingsSection('Backup');
  await pickBackup(app, content);
  await submitBackupPassphrase(app, 'wrong');
  await page.getByText('Wrong passphrase').waitFor();
  await captureScreen(app, 'backup-wrong-passphrase');
  await submitBackupPassphrase(app, passphrase);
  await page.getByText(/^Made on/).waitFor();
  await captureScreen(app, 'backup-preview');
});

import { pickBackup, submitBackupExport, submitBackupPassphrase } from './support/backup';
import { expect, test } from './support/fixtures';

test('a fresh install imports an exported backup', async ({ app, page }) => {
  await app.launch();
  await app.openSettingsSection('Backup');
  await app.tapButton(/^Export a backup/);
  const { passphrase, content } = await submitBackupExport(app);
  await app.launch({ scenario: 'fresh' });
  await app.openSettingsSection('Backup');

  await pickBackup(app, content);
  await submitBackupPassphrase(app, passphrase);
  await app.tapButton(/^Import \d+ items$/);
  await expect(page.getByText('Backup imported')).toBeVisible();
  await app.restart();

  await expect(app.getServerCard('web-01')).toBeVisible();
});

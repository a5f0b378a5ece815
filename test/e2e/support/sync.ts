import { expect } from '@playwright/test';
import { PreviewApp } from './PreviewApp';

export async function turnOnSync(app: PreviewApp) {
  await app.openSettingsSection('iCloud sync');
  await app.page.getByRole('switch', { name: 'Sync with iCloud' }).tap();
  await expect(app.getButton('Sync now')).toBeEnabled();
}

/** Launches a fresh install on another device of the same iCloud account. */
export async function launchSecondDevice({ page, sizeName, iCloudAccountId }: PreviewApp) {
  const secondApp = new PreviewApp(await page.context().newPage(), sizeName, iCloudAccountId);
  await secondApp.launch({ scenario: 'fresh', device: 'b' });
  return secondApp;
}

/** Simulates iCloud Keychain. */
export async function copyKeychain(source: PreviewApp, target: PreviewApp) {
  const items = await source.page.evaluate(() => [...window.rackside.keychain.items]);
  await target.page.evaluate(
    entries => entries.forEach(([name, value]) => window.rackside.keychain.items.set(name, value)),
    items,
  );
}

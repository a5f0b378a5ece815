import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import type { PreviewApp } from './PreviewApp';

/** Completes the open export sheet. */
export async function submitBackupExport(app: PreviewApp) {
  const passphrase = randomUUID();
  await app.fillField('Passphrase', passphrase);
  await app.fillField('Repeat passphrase', passphrase);
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton('Export'),
  ]);
  return { passphrase, content: fs.readFileSync(await download.path()) };
}

export function pickBackup(app: PreviewApp, content: Buffer) {
  return app.pickFiles(() => app.tapButton(/^Import a backup/), { 'backup.json': content });
}

export async function submitBackupPassphrase(app: PreviewApp, passphrase: string) {
  await app.fillField('Passphrase', passphrase);
  await app.tapButton('Open backup');
}

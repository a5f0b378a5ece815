import type { PreviewApp } from './PreviewApp';

export async function generateKey(app: PreviewApp, label: string) {
  await app.tapButton('Add key');
  await app.fillField('Key name', label);
  await app.tapButton('Generate key');
  await app.page.getByRole('dialog', { name: 'Add key' }).waitFor({ state: 'detached' });
}

export async function importPastedKey(app: PreviewApp, text: string) {
  await app.tapButton('Add key');
  await app.tapTab('Paste');
  await app.fillField('Private key', text);
  await app.tapButton('Import key');
}

export async function pickKeyFile(app: PreviewApp, name: string, text: string) {
  await app.tapTab('From file');
  await app.pickFiles(() => app.tapButton(/^Choose a key file/), { [name]: text });
}

/** A compact window shows either the list or one key. */
export async function returnToKeyList(app: PreviewApp) {
  if (app.isCompact) {
    await app.tapButton('Back');
  }
}

export async function selectInstallTarget(app: PreviewApp, serverName: string) {
  await app.tapButton(
    new RegExp(`^${serverName}`),
    app.page.getByRole('dialog', { name: 'Install on server' }),
  );
}

import { listEncodings } from '../support/listEncodings';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';
import { getScriptEditor } from './support/snippets';
import { copyKeychain, launchSecondDevice, turnOnSync } from './support/sync';

const TITLE = 'Rotate the nginx logs';
const SCRIPT = 'logrotate --force /etc/logrotate.d/nginx';

async function openSyncedSnippets(app: PreviewApp) {
  await turnOnSync(app);
  if (app.isCompact) {
    await app.tapButton('Back');
  }
  await app.openDestination('Snippets');
}

test('acceptance 11: a snippet from device A appears on device B, and iCloud holds ciphertext', async ({
  app,
  page,
}) => {
  const pullICloudRecords = () =>
    page.evaluate(async () => (await window.rackside.syncStore.pullChanges(null)).records);
  await app.launch({ scenario: 'fresh' });
  await openSyncedSnippets(app);
  const secondApp = await launchSecondDevice(app);
  await copyKeychain(app, secondApp);
  await openSyncedSnippets(secondApp);
  await secondApp.page.evaluate(() => window.rackside.lifecycle.setActivity('background'));

  await app.tapButton('Write a snippet');
  await app.fillField('Title', TITLE);
  await getScriptEditor(app).fill(SCRIPT);
  await app.tapButton('Save');
  await expect.poll(pullICloudRecords).toMatchObject([{ record: { type: 'snippet' } }]);
  await secondApp.page.evaluate(() => window.rackside.lifecycle.setActivity('active'));

  await expect(secondApp.getButton(new RegExp(`^${TITLE}`))).toBeVisible();
  await expect(secondApp.page.getByText(SCRIPT).first()).toBeVisible();
  const iCloudText = JSON.stringify(await pullICloudRecords());
  for (const plaintext of [TITLE, SCRIPT].flatMap(listEncodings)) {
    expect(iCloudText).not.toContain(plaintext);
  }
});

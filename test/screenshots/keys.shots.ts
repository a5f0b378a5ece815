import { randomUUID } from 'node:crypto';
import { test } from '../e2e/support/fixtures';
import {
  generateKey,
  importPastedKey,
  pickKeyFile,
  returnToKeyList,
  selectInstallTarget,
} from '../e2e/support/keys';
import { buildServer } from '../support/buildServer';
import { generateWithSshKeygen } from '../support/keyFiles';
import { captureScreen } from './captureScreen';

const LONG_LABEL = 'Break-glass key for the Frankfurt production clusters';

test('adding a key', async ({ app, page }) => {
  const passphrase = randomUUID();
  const pemKey = generateWithSshKeygen('-t ecdsa -m PEM', passphrase);
  const slowKey = generateWithSshKeygen('-t ed25519 -a 300', passphrase);
  await app.launch({ scenario: 'fresh' });
  await app.openDestination('Keys');
  await captureScreen(app, 'keys-empty');
  await app.tapButton('Generate a key');
  await captureScreen(app, 'keys-add-generate');
  await app.tapTab('Paste');
  await captureScreen(app, 'keys-add-paste');
  await app.fillField('Private key', pemKey.publicKey);
  await app.tapButton('Import key');
  await captureScreen(app, 'keys-add-error');
  await app.fillField('Private key', pemKey.text);
  await app.tapButton('Import key');
  await app.fillField('Passphrase', 'wrong');
  await app.tapButton('Import key');
  await captureScreen(app, 'keys-add-wrong-passphrase');
  await pickKeyFile(app, 'id_ed25519', slowKey.text);
  await app.fillField('Passphrase', passphrase);
  await app.tapButton('Import key');
  await page.getByText(/^\d\d%$/).waitFor();
  await captureScreen(app, 'keys-add-progress');
});

test('key list and details', async ({ app }) => {
  await app.launch();
  await app.openDestination('Keys');
  await importPastedKey(app, generateWithSshKeygen('-t ecdsa').text);
  await returnToKeyList(app);
  await importPastedKey(app, generateWithSshKeygen('-t rsa', '', LONG_LABEL).text);
  await captureScreen(app, 'keys-detail-unused');
  await returnToKeyList(app);
  await captureScreen(app, 'keys-list');
  await app.tapButton(/^deploy-key,/);
  await captureScreen(app, 'keys-detail');
  await app.tapButton('Delete key');
  await captureScreen(app, 'keys-delete');
});

test('installing a key', async ({ app }) => {
  const stalledServer = buildServer({ name: 'edge-01', hostname: 'stalled.example.com' });
  await app.launch({ records: [{ type: 'server', value: stalledServer }] });
  await app.openDestination('Keys');
  await generateKey(app, 'iPad');
  await app.tapButton('Install on server');
  await captureScreen(app, 'keys-install-servers');
  await app.page.getByRole('searchbox', { name: 'Search servers' }).fill('edge');
  await selectInstallTarget(app, 'edge-01');
  await captureScreen(app, 'keys-install-running');
  await app.tapButton('Cancel');
  await selectInstallTarget(app, 'backup-nas');
  await app.getButton('Try again').waitFor();
  await captureScreen(app, 'keys-install-failed');
  await app.tapButton('Choose another server');
  await selectInstallTarget(app, 'web-01');
  await app.getButton('Use this key').waitFor();
  await captureScreen(app, 'keys-install-done');
});

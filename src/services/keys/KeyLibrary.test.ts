import { generateKeyPairSync } from 'node:crypto';
import { createTestServices } from '../../../test/support/createTestServices';
import { validateKeyLabel } from './keyLabel';

function generatePemKey() {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-384' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

test('stores the private key only as ciphertext', async () => {
  const { keys, sshKeys, storage } = await createTestServices();

  const { privateKeyEnc } = await keys.generateKey('iPad');

  expect(JSON.stringify(sshKeys.listRecords())).not.toContain('PRIVATE KEY');
  expect(await storage.secrets.decryptSecret(privateKeyEnc)).toContain('PRIVATE KEY');
});

test('numbers default labels', async () => {
  const { keys, sshKeys } = await createTestServices();

  await keys.generateKey('');
  await keys.generateKey(' ');

  expect(sshKeys.listRecords().map(key => key.label)).toEqual(['Rackside key', 'Rackside key 2']);
});

test.each([
  ['id_work', 'id_work'],
  [undefined, 'admin@laptop'],
])('labels a key with a comment and fileName %s as %s', async (fileName, expectedLabel) => {
  const { keys, platform } = await createTestServices();
  const { privateKey } = await platform.sshKeyCodec.generateKey('admin@laptop');

  const { label } = await keys.importKey({ text: privateKey, fileName });

  expect(label).toBe(expectedLabel);
});

test.each([
  ['staging.pem', 'staging.pem'],
  [undefined, 'ECDSA P-384 key'],
])('labels a key with no comment and fileName %s as %s', async (fileName, expectedLabel) => {
  const { keys } = await createTestServices();

  const { label } = await keys.importKey({ text: generatePemKey(), fileName });

  expect(label).toBe(expectedLabel);
});

test('rejects a duplicate and names the saved key', async () => {
  const { keys } = await createTestServices();
  const text = generatePemKey();
  await keys.importKey({ text, label: 'Staging' });

  await expect(keys.importKey({ text })).rejects.toMatchObject({
    code: 'keyDuplicate',
    detail: 'It’s saved as “Staging”.',
  });
});

test('saves nothing after the import is aborted', async () => {
  const { keys, sshKeys } = await createTestServices();
  const controller = new AbortController();

  const result = keys.importKey({ text: generatePemKey(), signal: controller.signal });
  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(sshKeys.listRecords()).toEqual([]);
});

test('deletes the picker’s copy of a key file', async () => {
  const { keys, platform } = await createTestServices();
  const { path } = await platform.deviceFiles.queuePickedFile('id_ecdsa', generatePemKey());

  await keys.pickKeyFile();

  expect(await platform.deviceFiles.getInfo(path)).toBeNull();
});

test('does not restore a deleted key by renaming it', async () => {
  const { keys, sshKeys } = await createTestServices();
  const { id } = await keys.generateKey('iPad');
  await sshKeys.deleteRecord(id);

  await keys.renameKey(id, 'Tablet');

  expect(sshKeys.listRecords()).toEqual([]);
});

test.each([
  [' ', 'Name must be 1 to 60 characters.'],
  ['k'.repeat(61), 'Name must be 1 to 60 characters.'],
  [' IPAD ', 'Another key already has this name.'],
  ['🔑'.repeat(60), null],
])('validates the label %j', (label, expectedMessage) => {
  expect(validateKeyLabel(label, [{ label: 'iPad' }])).toBe(expectedMessage);
});

import { exportBackupText, importBackupText } from '../../../test/support/backups';
import { buildServer } from '../../../test/support/buildServer';
import { createTestServices } from '../../../test/support/createTestServices';

const SERVER = buildServer();

async function exportServer(passphrase?) {
  const services = await createTestServices();
  await services.servers.saveRecord(SERVER);
  return { services, text: await exportBackupText(services, passphrase) };
}

test('holds no readable hostname', async () => {
  const { text } = await exportServer();

  expect(text).not.toContain(SERVER.hostname);
});

test('needs device authentication to export', async () => {
  const services = await createTestServices();
  services.platform.biometrics.ownerVerification = 'rejected';

  await expect(exportBackupText(services)).rejects.toMatchObject({ code: 'deviceOwnerRejected' });
});

test('imports a file with a BOM and a final CRLF', async () => {
  const { text } = await exportServer();
  const services = await createTestServices();

  await importBackupText(services, `\ufeff${text}\r\n`);

  expect(services.servers.listRecords()).toEqual([SERVER]);
});

test('accepts the passphrase with a stray space and a decomposed accent', async () => {
  const { text } = await exportServer('caf\u00e9 au lait');
  const services = await createTestServices();

  await importBackupText(services, text, { passphrase: 'cafe\u0301 au lait ' });

  expect(services.servers.listRecords()).toEqual([SERVER]);
});

test.each([
  ['a wrong passphrase', 'backupPassphraseWrong', text => text, { passphrase: 'wrong' }],
  [
    'an altered payload',
    'backupPassphraseWrong',
    text => text.replace('"payload":"', '"payload":"AAAA'),
    {},
  ],
  ['a truncated file', 'backupInvalid', text => text.slice(0, -20), {}],
  ['a newer version', 'backupTooNew', text => text.replace('"version":1', '"version":2'), {}],
])('changes nothing after %s', async (_title, code, alterText, options) => {
  const { text } = await exportServer();
  const services = await createTestServices();

  await expect(importBackupText(services, alterText(text), options)).rejects.toMatchObject({
    code,
  });

  expect(services.servers.listRecords()).toEqual([]);
});

test('keeps a record that was edited after the backup', async () => {
  const { services, text } = await exportServer();
  await services.servers.saveRecord({ ...SERVER, name: 'edited' });

  await importBackupText(services, text);

  expect(services.servers.findRecord(SERVER.id).name).toBe('edited');
});

test.each([
  [false, []],
  [true, [SERVER]],
])('restores a deleted record only on request: %s', async (restoresDeleted, expectedServers) => {
  const { services, text } = await exportServer();
  await services.servers.deleteRecord(SERVER.id);

  await importBackupText(services, text, { restoresDeleted });

  expect(services.servers.listRecords()).toEqual(expectedServers);
});

test('replaces a synced record that waits for its master key', async () => {
  const { services: first, text } = await exportServer();
  await first.sync.enableSync();
  const second = await createTestServices({ syncStore: first.platform.syncStore });
  await second.sync.enableSync();

  await importBackupText(second, text);
  await second.sync.syncNow();

  expect(second.servers.listRecords()).toEqual([SERVER]);
});

test('an imported record does not beat a later edit in iCloud', async () => {
  const { services: first, text } = await exportServer();
  first.platform.clock.wallOffsetMs = -3_600_000;
  await first.servers.saveRecord({ ...SERVER, name: 'edited' });
  await first.sync.enableSync();
  const { syncStore, keychain } = first.platform;
  const second = await createTestServices({ syncStore, keychain });

  await importBackupText(second, text);
  await second.sync.enableSync();

  expect(second.servers.findRecord(SERVER.id).name).toBe('edited');
});

test('an import on a device without iCloud Keychain hides nothing on the first device', async () => {
  const { services: first, text } = await exportServer();
  await first.sync.enableSync();
  const second = await createTestServices({ syncStore: first.platform.syncStore });

  await importBackupText(second, text);
  await second.sync.enableSync();
  await first.sync.syncNow();

  expect(first.servers.listRecords()).toEqual([SERVER]);
});

describe('an import while a later edit waits for its master key', () => {
  let first;
  let second;

  beforeEach(async () => {
    const { services, text } = await exportServer();
    first = services;
    await first.servers.saveRecord({ ...SERVER, name: 'edited' });
    await first.sync.enableSync();
    second = await createTestServices({ syncStore: first.platform.syncStore });
    await second.sync.enableSync();
    await importBackupText(second, text);
    await second.sync.syncNow();
  });

  test('shows the backed-up version', () => {
    expect(second.servers.listRecords()).toEqual([SERVER]);
  });

  test('shows the edit once the key arrives', async () => {
    second.platform.keychain.receiveItems(first.platform.keychain);

    await second.storage.records.retryWaitingRecords();

    expect(second.servers.findRecord(SERVER.id).name).toBe('edited');
  });
});

test('does not overwrite a record from a newer format version', async () => {
  const { services, text } = await exportServer();
  const { database } = services.platform;
  await database.executeStatement('UPDATE records SET formatVersion = 2');

  await importBackupText(await createTestServices(services.platform), text);

  expect(await database.executeStatement('SELECT formatVersion FROM records')).toEqual([
    { formatVersion: 2 },
  ]);
});

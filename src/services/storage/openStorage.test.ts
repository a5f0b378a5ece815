import { z } from 'zod';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { openStorage } from './openStorage';

const draftSchema = z.object({ id: z.string(), text: z.string() });

test('decrypts a secret after a restart', async () => {
  const platform = await createTestPlatform();
  const encryptedSecret = await (await openStorage(platform)).secrets.encryptSecret('pässword');

  const { secrets } = await openStorage(platform);

  expect(await secrets.decryptSecret(encryptedSecret)).toBe('pässword');
});

test('creates no master key after a keychain error', async () => {
  const platform = await createTestPlatform();
  await openStorage(platform);
  platform.keychain.failure = new Error('errSecInteractionNotAllowed');

  await expect(openStorage(platform)).rejects.toMatchObject({ code: 'keychainUnavailable' });

  expect(platform.keychain.items.size).toBe(1);
});

test('decrypts a secret from another device once its master key arrives', async () => {
  const [firstDevice, secondDevice] = [await createTestPlatform(), await createTestPlatform()];
  const encryptedSecret = await (await openStorage(firstDevice)).secrets.encryptSecret('secret');
  const { secrets } = await openStorage(secondDevice);
  await expect(secrets.decryptSecret(encryptedSecret)).rejects.toMatchObject({
    code: 'masterKeyMissing',
  });

  secondDevice.keychain.receiveItems(firstDevice.keychain);

  expect(await secrets.decryptSecret(encryptedSecret)).toBe('secret');
});

test('refuses a database from a newer release', async () => {
  const platform = await createTestPlatform();
  await platform.database.executeStatement('PRAGMA user_version = 99');

  await expect(openStorage(platform)).rejects.toMatchObject({ code: 'databaseTooNew' });
});

test('loads changed settings after a restart', async () => {
  const platform = await createTestPlatform();
  const schema = z.object({ fontSize: z.number().catch(13) });
  await (await openStorage(platform)).openSettings('editor', schema).updateValues({ fontSize: 16 });

  const settings = (await openStorage(platform)).openSettings('editor', schema);

  expect(settings.getValues()).toEqual({ fontSize: 16 });
});

test('lists the local records of one group, newest first', async () => {
  const drafts = (await openStorage(await createTestPlatform())).openLocalCollection(
    'draft',
    draftSchema,
  );
  await drafts.saveRecord({ id: 'old', text: '' }, 'server-1');
  await drafts.saveRecord({ id: 'other', text: '' }, 'server-2');
  await drafts.saveRecord({ id: 'new', text: '' }, 'server-1');

  const { items } = await drafts.listRecords('server-1');

  expect(items.map(draft => draft.id)).toEqual(['new', 'old']);
});

test('applies a local delete after a save that is still running', async () => {
  const drafts = (await openStorage(await createTestPlatform())).openLocalCollection(
    'draft',
    draftSchema,
  );

  await Promise.all([drafts.saveRecord({ id: 'a', text: '' }), drafts.deleteRecord('a')]);

  expect(await drafts.findRecord('a')).toBeUndefined();
});

test.each(['{"fontSize":1', 'null', '{"fontSize":"large"}'])(
  'loads the defaults for the damaged settings %s',
  async storedJson => {
    const platform = await createTestPlatform();
    await platform.keyValueStore.setItem('settings.editor', storedJson);
    const schema = z.object({ fontSize: z.number().default(13) });

    const settings = (await openStorage(platform)).openSettings('editor', schema);

    expect(settings.getValues()).toEqual({ fontSize: 13 });
  },
);

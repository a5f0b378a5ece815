import { z } from 'zod';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { openStorage } from './openStorage';

const noteSchema = z.object({ id: z.string() });
const syncSchema = z.object({ isEnabled: z.boolean().catch(false) });

/** Resolves the storage of the instance that requested the erasure, after the erasure has run. */
async function eraseLocalData() {
  const platform = await createTestPlatform();
  const previousStorage = await openStorage(platform);
  await previousStorage.requestErasure();
  await openStorage(platform);
  return { platform, previousStorage };
}

test('ignores a setting that the previous instance writes after the erasure', async () => {
  const { platform, previousStorage } = await eraseLocalData();

  await previousStorage.openSettings('sync', syncSchema).updateValues({ isEnabled: true });

  const settings = (await openStorage(platform)).openSettings('sync', syncSchema);
  expect(settings.getValues().isEnabled).toBe(false);
});

test('ignores a synced record that the previous instance writes after the erasure', async () => {
  const { platform, previousStorage } = await eraseLocalData();
  const notes = await previousStorage.records.openCollection('note', noteSchema);

  await notes.saveRecord({ id: 'a' });

  expect(await platform.database.executeStatement('SELECT * FROM records')).toEqual([]);
});

test('ignores a local record that the previous instance writes after the erasure', async () => {
  const { platform, previousStorage } = await eraseLocalData();

  await previousStorage.openLocalCollection('note', noteSchema).saveRecord({ id: 'a' });

  expect(await platform.database.executeStatement('SELECT * FROM localRecords')).toEqual([]);
});

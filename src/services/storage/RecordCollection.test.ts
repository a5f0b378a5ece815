import { z } from 'zod';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { openStorage } from './openStorage';

const noteSchema = z.object({ id: z.string(), text: z.string() });
const NOTE = { id: 'a', text: 'db.example.com' };

async function openNotes(platform) {
  return (await openStorage(platform)).records.openCollection('note', noteSchema);
}

async function saveNote() {
  const platform = await createTestPlatform();
  const notes = await openNotes(platform);
  await notes.saveRecord(NOTE);
  const readRow = async () =>
    (await platform.database.executeStatement('SELECT * FROM records'))[0];
  return { platform, notes, readRow };
}

test('loads a saved record after a restart', async () => {
  const { platform } = await saveNote();

  expect((await openNotes(platform)).listRecords()).toEqual([NOTE]);
});

test('writes no plaintext to the database file', async () => {
  const { platform } = await saveNote();

  expect(Buffer.from(platform.database.exportFile()).includes(NOTE.text)).toBe(false);
});

test('replaces a deleted record with a tombstone', async () => {
  const { notes, readRow } = await saveNote();

  await notes.deleteRecord(NOTE.id);

  expect(notes.listRecords()).toEqual([]);
  expect((await readRow()).deletedAt).toBeGreaterThan(0);
});

test('gives an edit a later updatedAt when the clock is behind', async () => {
  const { platform, notes, readRow } = await saveNote();
  const { updatedAt } = await readRow();
  platform.clock.wallOffsetMs = -3_600_000;

  await notes.saveRecord({ ...NOTE, text: 'edited' });

  expect((await readRow()).updatedAt).toBeGreaterThan(updatedAt);
});

test('keeps the state unchanged when the write fails', async () => {
  const { platform, notes } = await saveNote();
  jest.spyOn(platform.database, 'executeTransaction').mockRejectedValue(new Error('disk full'));

  await expect(notes.saveRecord({ ...NOTE, text: 'edited' })).rejects.toThrow('disk full');

  expect(notes.listRecords()).toEqual([NOTE]);
});

test.each([
  ['damaged', 'updatedAt = updatedAt + 1'],
  ['damaged', 'deletedAt = updatedAt'],
  ['waitingForKey', "masterKeyId = 'other'"],
  ['newerFormat', 'formatVersion = 2'],
])('reports a record as %s after SET %s', async (expectedReason, assignment) => {
  const { platform } = await saveNote();
  await platform.database.executeStatement(`UPDATE records SET ${assignment}`);

  const { unreadableReasonsById } = (await openNotes(platform)).store.getState();

  expect(unreadableReasonsById.get(NOTE.id)).toBe(expectedReason);
});

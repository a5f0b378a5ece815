import { nativeModules } from '../../test/support/native/nativeModules';
import crypto from 'node:crypto';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Share } from 'react-native';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';
import { createDeviceFiles } from './deviceFiles';

const { pick } = nativeModules.RNDocumentPicker;
const deviceFiles = createDeviceFiles(crypto);
const pickerDirectory = createTemporaryDirectory();

async function pickFile(name, content) {
  const pickerPath = `${pickerDirectory}/${name}`;
  fs.writeFileSync(pickerPath, content);
  pick.mockResolvedValueOnce([{ uri: pathToFileURL(pickerPath).href }]);
  const [file] = await deviceFiles.pickFiles({ allowsMultiple: false });
  return file;
}

function createUnusedPath() {
  return `${deviceFiles.temporaryDirectory}/${crypto.randomUUID()}`;
}

test('decodes the name of a picked file', async () => {
  expect(await pickFile('50% #1.txt', 'abc')).toMatchObject({ name: '50% #1.txt', size: 3 });
});

test('composes the accents in the name of a picked file', async () => {
  expect((await pickFile('cafe\u0301.txt', '')).name).toBe('caf\u00e9.txt');
});

test('keeps a picked file when another of the same name is picked', async () => {
  const firstFile = await pickFile('config', 'first');

  await pickFile('config', 'second');

  expect(fs.readFileSync(firstFile.path, 'utf8')).toBe('first');
});

test('resolves no files when the picker is cancelled', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await deviceFiles.pickFiles({ allowsMultiple: true })).toEqual([]);
});

test('reads a range of written and appended bytes', async () => {
  const path = createUnusedPath();
  await deviceFiles.writeFile(path, Uint8Array.of(0, 1, 255));
  await deviceFiles.appendChunk(path, Uint8Array.of(9, 3, 4).subarray(1));

  expect([...(await deviceFiles.readChunk(path, 2, 2))]).toEqual([255, 3]);
});

test('reads nothing for a length of 0', async () => {
  const { path } = await pickFile('notes', 'abc');

  expect(await deviceFiles.readChunk(path, 0, 0)).toHaveLength(0);
});

test('reports a created directory', async () => {
  const path = `${createUnusedPath()}/nested`;

  await deviceFiles.createDirectory(path);

  expect(await deviceFiles.getInfo(path)).toMatchObject({ isDirectory: true });
});

test('has no info for a removed file', async () => {
  const { path } = await pickFile('id_ed25519', 'key');

  await deviceFiles.removePath(path);

  expect(await deviceFiles.getInfo(path)).toBeNull();
});

test('removes a missing path without an error', async () => {
  await expect(deviceFiles.removePath(createUnusedPath())).resolves.toBeUndefined();
});

test('rejects a native failure as deviceFileFailed', async () => {
  const reading = deviceFiles.readChunk(createUnusedPath(), 0, 1);

  await expect(reading).rejects.toMatchObject({ code: 'deviceFileFailed' });
});

test('shares a file by its percent-encoded URL', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await deviceFiles.shareFile('/Documents/50% #1?.log');

  expect(Share.share).toHaveBeenCalledWith({ url: 'file:///Documents/50%25%20%231%3F.log' });
});

import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { startSshd, type Sshd } from '../../support/sshd';
import { startTcpProxy } from '../../support/tcpProxy';
import { connectEditor, openSshdFile } from './connectEditor';

const MEGABYTE = 1024 * 1024;

let sshd: Sshd;
beforeAll(async () => {
  sshd = await startSshd();
});
afterAll(() => sshd.stop());

test.each([
  ['an empty file', null, ''],
  ['exactly 2 MB', null, 'a'.repeat(2 * MEGABYTE)],
  ['one byte over 2 MB', 'tooLarge', 'a'.repeat(2 * MEGABYTE + 1)],
  ['Latin-1 text', 'notUtf8', Buffer.from('café\n', 'latin1')],
  ['UTF-16 text', 'utf16', Buffer.from('\ufeffcafé\n', 'utf16le')],
  ['a null byte far from the start', 'binary', `${'a'.repeat(100_000)}\0`],
])('opens %s with the read-only reason %s', async (_name, readOnlyReason, content) => {
  const file = await openSshdFile(sshd, sshd.writeFile('sample', content));

  expect(file.getLoaded().saved.readOnlyReason).toBe(readOnlyReason);
});

test('refuses to save a file that is not UTF-8', async () => {
  const file = await openSshdFile(sshd, sshd.writeFile('latin1', Buffer.from('café', 'latin1')));

  await expect(file.saver.saveText('cafe')).rejects.toMatchObject({
    code: 'serverCopyNotEditable',
  });
});

test('opens a 5 GB log at its end, and downloads about 1 MB', async () => {
  const lines = 'GET /café 200\n'.repeat(100_000);
  const path = sshd.writeFile('huge.log', lines);
  fs.truncateSync(path, 5 * 1024 * MEGABYTE);
  fs.appendFileSync(path, `${lines}last line\n`);
  const proxy = await startTcpProxy({ targetPort: sshd.port });
  const { openFile } = await connectEditor(sshd, proxy.port);

  const { buffer, saved } = (await openFile(path)).getLoaded();
  await proxy.stop();

  expect(saved.readOnlyReason).toBe('tailOnly');
  expect(saved.text.slice(0, 14)).toBe('GET /café 200\n');
  expect(saved.text.slice(-10)).toBe('last line\n');
  expect(buffer.store.getState().selection.head).toBe(saved.text.length);
  expect(proxy.getForwardedByteCount()).toBeLessThan(1.2 * MEGABYTE);
});

test('refuses a FIFO, and SFTP still works afterwards', async () => {
  const fifoPath = `${sshd.homeDirectory}/fifo`;
  execFileSync('mkfifo', ['-m', '666', fifoPath]);
  const { openFile } = await connectEditor(sshd);

  const fifo = await openFile(fifoPath);
  const textFile = await openFile(sshd.writeFile('after-fifo', 'text'));

  expect(fifo.store.getState().loadError).toMatchObject({ code: 'notRegularFile' });
  expect(textFile.getFileText()).toBe('text');
});

test('refuses a device', async () => {
  const file = await openSshdFile(sshd, '/dev/zero');

  expect(file.store.getState().loadError).toMatchObject({ code: 'notRegularFile' });
});

test('reports a missing file', async () => {
  const file = await openSshdFile(sshd, `${sshd.homeDirectory}/missing`);

  expect(file.store.getState().loadError).toMatchObject({ code: 'fileNotFound' });
});

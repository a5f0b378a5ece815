import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import type { ConflictChoice } from '../../../src/services/files/transfers/types';
import { waitUntil } from '../../support/waitUntil';
import { AWKWARD_NAMES, MEGABYTE, setUpFileServer, type SshdSession } from './support';

const LARGE_CONTENT = randomBytes(6 * MEGABYTE);
const openSession = setUpFileServer();
let session: SshdSession;

beforeEach(async () => {
  session = await openSession();
});

async function downloadPath(path: string) {
  await session.startDownload(path);
  return session.waitForTransfer('completed');
}

async function interruptDownload(path: string) {
  session.proxy.dropAfterBytes(4 * MEGABYTE);
  session.proxy.setRejecting(true);
  await session.startDownload(path);
  await session.waitForTransfer('paused');
}

/** Runs `changeSource` when the first block of a download reaches the device. */
function changeSourceMidway(changeSource: () => void) {
  jest.spyOn(session.deviceFiles, 'appendChunk').mockImplementationOnce((path, bytes) => {
    changeSource();
    return fs.promises.appendFile(path, bytes);
  });
}

test.each([0, 1, 32 * 1024, MEGABYTE + 1])('downloads %d bytes', async size => {
  const content = randomBytes(size);

  await downloadPath(session.writeFile('file', content));

  expect(session.readDownload('file').equals(content)).toBe(true);
});

test.each(['.env', 'Inbox'])('%s gets a name that the Files app shows', async name => {
  await downloadPath(session.writeFile(name));

  expect(session.listDownloads()).toEqual([`_${name}`]);
});

test.each<[ConflictChoice, string[]]>([
  ['replace', ['new']],
  ['keepBoth', ['old', 'new']],
  ['skip', ['old']],
])('settles an existing name with %s', async (choice, expectedContents) => {
  await downloadPath(session.writeFile('file', 'old'));

  await session.startDownload(session.writeFile('file', 'new'));
  session.files.transfers.resolveConflict((await session.waitForTransfer('conflict')).id, choice);
  await session.waitForAllTransfers('completed');

  expect(session.listDownloads().map(session.readDownload).map(String)).toEqual(expectedContents);
});

test('a FIFO is refused without being opened', async () => {
  execFileSync('mkfifo', [session.getPath('fifo')]);

  await session.startDownload(session.getPath('fifo'));

  expect((await session.waitForTransfer('failed')).error).toMatchObject({
    code: 'notDownloadable',
  });
});

test('a file that is truncated midway fails', async () => {
  const path = session.writeFile('log', LARGE_CONTENT);
  changeSourceMidway(() => fs.truncateSync(path));

  await session.startDownload(path);

  expect((await session.waitForTransfer('failed')).error).toMatchObject({
    code: 'transferSourceChanged',
  });
  expect(session.listDownloads()).toEqual([]);
});

test('a file that is rewritten midway with larger content fails', async () => {
  const path = session.writeFile('dump', LARGE_CONTENT);
  changeSourceMidway(() => fs.writeFileSync(path, randomBytes(7 * MEGABYTE), { flag: 'r+' }));

  await session.startDownload(path);

  expect((await session.waitForTransfer('failed')).error).toMatchObject({
    code: 'transferSourceChanged',
  });
});

test('a retry after a failed device write leaves no gap', async () => {
  jest.spyOn(session.deviceFiles, 'appendChunk').mockRejectedValueOnce(new Error('disk full'));
  await session.startDownload(session.writeFile('backup', LARGE_CONTENT));

  session.files.transfers.retryTransfers([(await session.waitForTransfer('failed')).id]);
  await session.waitForTransfer('completed');

  expect(session.readDownload('backup').equals(LARGE_CONTENT)).toBe(true);
});

test('a log that grows midway arrives as it was at the start', async () => {
  const path = session.writeFile('log', LARGE_CONTENT);
  changeSourceMidway(() => fs.appendFileSync(path, 'one more line\n'));

  await downloadPath(path);

  expect(session.readDownload('log').equals(LARGE_CONTENT)).toBe(true);
});

describe('after a dropped connection', () => {
  afterEach(() => session.proxy.setRejecting(false));

  test('only the rest is received', async () => {
    await interruptDownload(session.writeFile('backup', LARGE_CONTENT));
    const [{ transferredBytes }] = session.listTransfers();
    const earlierByteCount = session.proxy.getForwardedByteCount();

    await session.restoreConnection();
    await session.waitForTransfer('completed');

    expect(session.readDownload('backup').equals(LARGE_CONTENT)).toBe(true);
    expect(session.proxy.getForwardedByteCount() - earlierByteCount).toBeLessThan(
      LARGE_CONTENT.length - transferredBytes / 2,
    );
  });

  test('a source rewritten with the same size and time starts again', async () => {
    const path = session.writeFile('backup', LARGE_CONTENT);
    const newContent = randomBytes(LARGE_CONTENT.length);
    fs.utimesSync(path, 1000, 1000);
    await interruptDownload(path);
    fs.utimesSync(session.writeFile('backup', newContent), 1000, 1000);

    await session.restoreConnection();
    await session.waitForTransfer('completed');

    expect(session.readDownload('backup').equals(newContent)).toBe(true);
  });

  test('a source whose first bytes changed starts again', async () => {
    const path = session.writeFile('backup', LARGE_CONTENT);
    const newContent = Buffer.from(LARGE_CONTENT).fill(0, 0, 16);
    fs.utimesSync(path, 1000, 1000);
    await interruptDownload(path);
    session.writeFile('backup', newContent);

    await session.restoreConnection();
    await session.waitForTransfer('completed');

    expect(session.readDownload('backup').equals(newContent)).toBe(true);
  });

  test('a directory takes its name only when it is complete', async () => {
    session.writeFile('site/index', 'home');
    session.writeFile('site/video', LARGE_CONTENT);
    await interruptDownload(session.getPath('site'));
    expect(session.listDownloads()).toEqual([]);

    await session.restoreConnection();
    await session.waitForTransfer('completed');

    expect(session.listDownloads('site')).toEqual(['index', 'video']);
    expect(session.readDownload('site/video').equals(LARGE_CONTENT)).toBe(true);
  });

  test('cancelling removes the partial file', async () => {
    await interruptDownload(session.writeFile('backup', LARGE_CONTENT));

    session.files.transfers.removeAllTransfers();
    await waitUntil(() => fs.readdirSync(session.deviceFiles.temporaryDirectory).length === 0);

    expect(session.listDownloads()).toEqual([]);
  });
});

describe('a directory', () => {
  test('keeps its structure, empty directories included', async () => {
    session.writeFile('site/assets/logo', 'logo');
    session.sshd.createDirectory(session.getPath('site/empty'));

    await downloadPath(session.getPath('site'));

    expect(session.listDownloads('site')).toEqual(['assets', 'empty']);
    expect(String(session.readDownload('site/assets/logo'))).toBe('logo');
  });

  test('loses no file with an awkward or colliding name', async () => {
    const names = [...AWKWARD_NAMES, 'line%0Abreak', 'back_slash', 'README', 'readme'];
    names.forEach(name => session.writeFile(`site/${name}`, name));

    await downloadPath(session.getPath('site'));

    const contents = session
      .listDownloads('site')
      .map(name => String(session.readDownload(`site/${name}`)));
    expect(contents.sort()).toEqual(names.sort());
  });

  test('gets a copy of a file that a symlink points to', async () => {
    session.sshd.createDirectory(session.getPath('enabled'));
    session.createSymlink('enabled/shop', session.writeFile('shop', 'server {}'));

    await downloadPath(session.getPath('enabled'));

    expect(String(session.readDownload('enabled/shop'))).toBe('server {}');
  });

  test('skips and counts what cannot be copied', async () => {
    session.writeFile('site/index');
    session.writeFile('site/unreadable', '', 0o000);
    session.createSymlink('site/loop', '.');
    session.createSymlink('site/broken', 'nowhere');
    execFileSync('mkfifo', [session.getPath('site/fifo')]);

    const { result } = await downloadPath(session.getPath('site'));

    expect(session.listDownloads('site')).toEqual(['index']);
    expect(result?.skippedCount).toBe(4);
  });
});

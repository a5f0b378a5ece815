import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import type { ConflictChoice } from '../../../src/services/files/transfers/types';
import { describeIfAvailable } from '../../support/describeIfAvailable';
import { startSshd } from '../../support/sshd';
import { startSudoSshd, SUDO_REQUIREMENTS } from '../../support/sudoSshd';
import { waitUntil } from '../../support/waitUntil';
import { AWKWARD_NAMES, MEGABYTE, setUpFileServer, type SshdSession } from './support';

const LARGE_CONTENT = randomBytes(24 * MEGABYTE);
let session: SshdSession;

async function uploadOverExistingName(name: string, choice: ConflictChoice) {
  await session.startUploads(session.directory, { [name]: 'new' });
  session.files.transfers.resolveConflict((await session.waitForTransfer('conflict')).id, choice);
  await session.waitForAllTransfers('completed');
}

/** Resolves the path of the partial file. */
async function interruptUpload() {
  session.proxy.dropAfterBytes(20 * MEGABYTE);
  session.proxy.setRejecting(true);
  await session.startUploads(session.directory, { backup: LARGE_CONTENT });
  await session.waitForTransfer('paused');
  return session.getPath(session.listNames()[0]);
}

describe('on OpenSSH', () => {
  const openSession = setUpFileServer();

  beforeEach(async () => {
    session = await openSession();
  });

  test.each([0, 1, 32 * 1024, MEGABYTE + 1])('uploads %d bytes', async size => {
    const content = randomBytes(size);

    await session.startUploads(session.directory, { file: content });
    await session.waitForTransfer('completed');

    expect(session.readBytes('file').equals(content)).toBe(true);
  });

  test('keeps awkward names', async () => {
    await session.startUploads(
      session.directory,
      Object.fromEntries(AWKWARD_NAMES.map(name => [name, name])),
    );
    await session.waitForAllTransfers('completed');

    expect(AWKWARD_NAMES.map(session.readText)).toEqual(AWKWARD_NAMES);
  });

  test('leaves no temporary file on either side', async () => {
    await session.startUploads(session.directory, { file: 'new' });
    await session.waitForTransfer('completed');

    expect(session.listNames()).toEqual(['file']);
    expect(fs.readdirSync(session.deviceFiles.temporaryDirectory)).toEqual([]);
  });

  test.each<[ConflictChoice, object]>([
    ['replace', { 'app.env': 'new' }],
    ['keepBoth', { 'app.env': 'old', 'app 2.env': 'new' }],
    ['skip', { 'app.env': 'old' }],
  ])('settles an existing name with %s', async (choice, expectedFiles) => {
    session.writeFile('app.env', 'old');

    await uploadOverExistingName('app.env', choice);

    expect(
      Object.fromEntries(session.listNames().map(name => [name, session.readText(name)])),
    ).toEqual(expectedFiles);
  });

  test('a replaced file keeps its mode', async () => {
    session.writeFile('deploy.sh', 'old', 0o770);

    await uploadOverExistingName('deploy.sh', 'replace');

    expect(session.getMode('deploy.sh')).toBe(0o770);
  });

  test('replacing a symlink changes its target and keeps the link', async () => {
    session.writeFile('available/site', 'old');
    session.createSymlink('site', 'available/site');

    await uploadOverExistingName('site', 'replace');

    expect(fs.readlinkSync(session.getPath('site'))).toBe('available/site');
    expect(session.readText('available/site')).toBe('new');
  });

  test('resumes without sending the acknowledged part again', async () => {
    await interruptUpload();
    const earlierByteCount = session.proxy.getForwardedByteCount();

    await session.restoreConnection();
    await session.waitForTransfer('completed');

    expect(session.readBytes('backup').equals(LARGE_CONTENT)).toBe(true);
    expect(session.proxy.getForwardedByteCount() - earlierByteCount).toBeLessThan(13 * MEGABYTE);
  });

  test('does not trust the size of a partial file with a hole', async () => {
    fs.truncateSync(await interruptUpload(), LARGE_CONTENT.length);

    await session.restoreConnection();
    await session.waitForTransfer('completed');

    expect(session.readBytes('backup').equals(LARGE_CONTENT)).toBe(true);
  });

  test('starts again if the server has lost acknowledged writes', async () => {
    const partialPath = await interruptUpload();
    fs.rmSync(partialPath);
    session.sshd.writeFile(partialPath, Buffer.alloc(LARGE_CONTENT.length));

    await session.restoreConnection();
    await session.waitForTransfer('completed');

    expect(session.readBytes('backup').equals(LARGE_CONTENT)).toBe(true);
  });

  test('asks about a name that appeared during the upload', async () => {
    await interruptUpload();
    session.writeFile('backup', 'kept');

    await session.restoreConnection();
    await session.waitForTransfer('conflict');

    expect(session.readText('backup')).toBe('kept');
  });

  test('cancelling a running upload removes its partial file', async () => {
    const readChunk = session.deviceFiles.readChunk;
    jest.spyOn(session.deviceFiles, 'readChunk').mockImplementation((path, position, length) => {
      if (position >= 2 * MEGABYTE) {
        session.files.transfers.removeAllTransfers();
      }
      return readChunk(path, position, length);
    });

    await session.startUploads(session.directory, { backup: LARGE_CONTENT });
    await waitUntil(() => fs.readdirSync(session.deviceFiles.temporaryDirectory).length === 0);

    expect(session.listNames()).toEqual([]);
  });

  test('cancelling while offline removes the partial file after the reconnect', async () => {
    const partialPath = await interruptUpload();

    session.files.transfers.removeAllTransfers();
    await session.restoreConnection();
    await waitUntil(() => !fs.existsSync(partialPath));

    expect(session.listNames()).toEqual([]);
  });

  test('a refused upload succeeds on retry', async () => {
    fs.chmodSync(session.directory, 0o555);
    await session.startUploads(session.directory, { file: 'new' });
    const { id, error } = await session.waitForTransfer('failed');
    expect(error).toMatchObject({ code: 'permissionDenied' });

    fs.chmodSync(session.directory, 0o755);
    session.files.transfers.retryTransfers([id]);
    await session.waitForTransfer('completed');

    expect(session.readText('file')).toBe('new');
  });
});

describe('on a server without posix-rename', () => {
  const openSession = setUpFileServer(() =>
    startSshd({ extraConfig: ['Subsystem sftp internal-sftp -P posix-rename'] }),
  );

  test('replaces a file', async () => {
    session = await openSession();
    session.writeFile('file', 'old');

    await uploadOverExistingName('file', 'replace');

    expect(session.listNames().map(session.readText)).toEqual(['new']);
  });
});

describeIfAvailable(SUDO_REQUIREMENTS, 'on a full disk', () => {
  const setupScript =
    'mkdir disk; mount -t tmpfs -o size=64k,mode=777 tmpfs disk; printf old > disk/file';
  const openSession = setUpFileServer(() => startSudoSshd({ sudoPolicy: 'denied', setupScript }));

  test('a replacement fails and leaves only the old file', async () => {
    session = await openSession();
    const disk = `${session.sshd.homeDirectory}/disk`;

    await session.startUploads(disk, { file: randomBytes(MEGABYTE) });
    session.files.transfers.resolveConflict(
      (await session.waitForTransfer('conflict')).id,
      'replace',
    );
    await session.waitForTransfer('failed');

    expect(await session.listEntries(disk)).toMatchObject([{ name: 'file', size: 3 }]);
  });
});

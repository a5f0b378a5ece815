import fs from 'node:fs';
import { AppError } from '../../../src/utils/errors/AppError';
import { editFile, saveEdits, saveFileText } from '../../support/editorFiles';
import { startSshd, type Sshd } from '../../support/sshd';
import { startTcpProxy } from '../../support/tcpProxy';
import { connectEditor, openSshdFile, SFTP_ONLY_CONFIG } from './connectEditor';

describe.each([
  ['an account with a shell', []],
  ['an SFTP-only account', SFTP_ONLY_CONFIG],
])('%s', (_account, extraConfig) => {
  let sshd: Sshd;
  beforeAll(async () => {
    sshd = await startSshd({ extraConfig });
  });
  afterAll(() => sshd.stop());

  test.each([
    ['shorter text', '{}'],
    ['no text', ''],
    ['text of the same length', '{"b":[4,5,6]}'],
    ['trailing newlines', '{"a":[1,2,3]}\n\n\n'],
    ['shell syntax', '-n $(id) `id` \\n %s \'"\u0001\u007f'],
    [
      'every two-byte character',
      String.fromCharCode(...Array.from({ length: 1920 }, (_, index) => index + 128)),
    ],
    ['2 MB', '0123456789 é🚀\n'.repeat(116_000)],
  ])('saves %s exactly', async (_name, text) => {
    const file = await openSshdFile(sshd, sshd.writeFile('data.json', '{"a":[1,2,3]}'));

    await saveFileText(file, text);

    expect(sshd.readFile('data.json')).toBe(text);
    expect(file.store.getState()).toMatchObject({ isModified: false, unverifiedSave: null });
  });

  test('keeps a BOM, mixed line ends, a lone CR and a missing final newline', async () => {
    const file = await openSshdFile(
      sshd,
      sshd.writeFile('mixed', '\ufeffa\r\nb\nc\rd\r\nold\r\nend'),
    );
    editFile(file, 'old', 'new\nline');

    await saveEdits(file);

    expect(sshd.readFile('mixed')).toBe('\ufeffa\r\nb\nc\rd\r\nnew\r\nline\r\nend');
  });

  test.each(['750', '600', '4755'])('keeps mode %s, the owner and the inode', async octalMode => {
    const path = sshd.writeFile(`mode-${octalMode}`, 'old\n', parseInt(octalMode, 8));
    const { mode, uid, gid, ino } = fs.statSync(path);

    await saveFileText(await openSshdFile(sshd, path), 'longer text\n');

    expect(fs.statSync(path)).toMatchObject({ mode, uid, gid, ino });
  });

  test('saves through a symlink, which stays a symlink', async () => {
    const linkPath = `${sshd.homeDirectory}/symlink`;
    fs.symlinkSync(sshd.writeFile('target', 'old'), linkPath);

    await saveFileText(await openSshdFile(sshd, linkPath), 'new');

    expect(fs.lstatSync(linkPath).isSymbolicLink()).toBe(true);
    expect(sshd.readFile('target')).toBe('new');
  });

  test('a hard link sees the change', async () => {
    const path = sshd.writeFile('original', 'old');
    fs.linkSync(path, `${sshd.homeDirectory}/hard-link`);

    await saveFileText(await openSshdFile(sshd, path), 'new');

    expect(sshd.readFile('hard-link')).toBe('new');
  });

  test('saves a name with a dash, quotes and a newline, and creates no other file', async () => {
    const name = '-rf \'a\' "$(touch b)"\nc';
    const directory = sshd.createDirectory('names');

    await saveFileText(await openSshdFile(sshd, sshd.writeFile(`names/${name}`, 'old')), 'new');

    expect(fs.readdirSync(directory)).toEqual([name]);
    expect(sshd.readFile(`names/${name}`)).toBe('new');
  });

  test('leaves a file without write permission untouched', async () => {
    const file = await openSshdFile(sshd, sshd.writeFile('read-only', 'old', 0o444));

    await expect(saveFileText(file, 'new text')).rejects.toMatchObject({
      code: 'permissionDenied',
    });

    expect(sshd.readFile('read-only')).toBe('old');
    expect(file.store.getState()).toMatchObject({ isModified: true, unverifiedSave: null });
  });

  test('detects a change on the server that kept the size and the time', async () => {
    const path = sshd.writeFile('shared', 'port 80');
    const { atime, mtime } = fs.statSync(path);
    const file = await openSshdFile(sshd, path);
    fs.writeFileSync(path, 'port 81');
    fs.utimesSync(path, atime, mtime);

    await expect(saveFileText(file, 'port 82')).rejects.toMatchObject({
      code: 'fileChangedOnServer',
    });

    expect(sshd.readFile('shared')).toBe('port 81');
  });

  test('does not overwrite a change made after the review', async () => {
    const file = await openSshdFile(sshd, sshd.writeFile('reviewed', 'base'));
    sshd.writeFile('reviewed', 'seen');
    const reviewedServerCopy = await file.saver.readServerCopy();
    sshd.writeFile('reviewed', 'unseen');

    await expect(saveFileText(file, 'mine', { reviewedServerCopy })).rejects.toMatchObject({
      code: 'fileChangedOnServer',
    });
  });

  test('creates a deleted file again with its mode, once the user has seen that', async () => {
    const path = sshd.writeFile('deleted', 'old', 0o640);
    const file = await openSshdFile(sshd, path);
    fs.rmSync(path);

    await saveFileText(file, 'new', { reviewedServerCopy: null });

    expect(sshd.readFile('deleted')).toBe('new');
    expect(fs.statSync(path).mode & 0o777).toBe(0o640);
  });

  test('two overlapping saves on a slow link end with the second', async () => {
    const proxy = await startTcpProxy({ targetPort: sshd.port, roundTripMs: 200 });
    const file = await (
      await connectEditor(sshd, proxy.port)
    ).openFile(sshd.writeFile('ordered', 'v0'));
    const observedTexts = new Set([sshd.readFile('ordered')]);
    const observer = setInterval(() => observedTexts.add(sshd.readFile('ordered')), 5);

    await Promise.all([saveFileText(file, 'v1'), saveFileText(file, 'v2')]).finally(() =>
      clearInterval(observer),
    );
    await proxy.stop();

    expect([...observedTexts]).toEqual(['v0', 'v1', 'v2']);
  });
});

test('does not overwrite a change made while the new text was being sent', async () => {
  const sshd = await startSshd();
  const { services, openFile } = await connectEditor(sshd);
  const file = await openFile(sshd.writeFile('raced', 'port 80'));
  const runScript = services.remote.runScript.bind(services.remote);
  jest.spyOn(services.remote, 'runScript').mockImplementation((connection, script, options) => {
    if (options?.isUninterruptible) {
      sshd.writeFile('raced', 'port 81');
    }
    return runScript(connection, script, options);
  });

  await expect(saveFileText(file, 'port 82')).rejects.toMatchObject({
    code: 'fileChangedOnServer',
  });

  expect(sshd.readFile('raced')).toBe('port 81');
  await sshd.stop();
});

test('saves over SFTP when the shell sees another file at the same path', async () => {
  const sshd = await startSshd({ extraConfig: ['Subsystem sftp internal-sftp -d %d/share'] });
  sshd.writeFile('share/notes', 'from sftp');
  sshd.writeFile('notes', 'unrelated');

  await saveFileText(await openSshdFile(sshd, 'notes'), 'new');

  expect([sshd.readFile('share/notes'), sshd.readFile('notes')]).toEqual(['new', 'unrelated']);
  await sshd.stop();
});

test('shortens a file on an SFTP server that refuses to set a size', async () => {
  const sshd = await startSshd({ extraConfig: ['ForceCommand internal-sftp -P setstat,fsetstat'] });

  await saveFileText(await openSshdFile(sshd, sshd.writeFile('data.json', '{"a":[1,2,3]}')), '{}');

  expect(sshd.readFile('data.json')).toBe('{}');
  await sshd.stop();
});

test('keeps both versions when permission is denied after a partial write', async () => {
  const sshd = await startSshd({ extraConfig: SFTP_ONLY_CONFIG });
  const { services, serverId, openFile } = await connectEditor(sshd);
  const file = await openFile(sshd.writeFile('notes', 'old text'));
  const sftp = await (await services.connections.connectServer(serverId)).getSftp();
  jest.spyOn(sftp, 'writeChunk').mockImplementation(async () => {
    sshd.writeFile('notes', 'ned text');
    throw new AppError('permissionDenied', 'the server refused the write');
  });

  await expect(saveFileText(file, 'new text')).rejects.toMatchObject({ code: 'permissionDenied' });

  expect(file.store.getState()).toMatchObject({
    isServerCopyDamaged: true,
    unverifiedSave: { previousText: 'old text', newText: 'new text' },
  });
  await sshd.stop();
});

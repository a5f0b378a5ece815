import fs from 'node:fs';
import { deleteTree } from '../../../src/services/files/operations/deleteTree';
import {
  createDirectory,
  createEmptyFile,
  moveEntries,
  renameEntry,
} from '../../../src/services/files/operations/entryOperations';
import {
  changePermissions,
  createExactModeChange,
  findPermissionTargets,
} from '../../../src/services/files/operations/permissions';
import { scanTree, summarizeTree } from '../../../src/services/files/operations/remoteTree';
import { AWKWARD_NAMES, setUpFileServer, type SshdSession } from './support';

const OPTIONS = { signal: new AbortController().signal };
const openSession = setUpFileServer();
let session: SshdSession;

beforeEach(async () => {
  session = await openSession();
});

async function scanNames(...names: string[]) {
  return scanTree(session.sftp, await session.findEntries(...names), OPTIONS);
}

async function deleteNames(...names: string[]) {
  await deleteTree(session.sftp, await scanNames(...names), OPTIONS);
}

describe('listing', () => {
  test('reports size, mode, owner and group', async () => {
    session.writeFile('run.sh', 'exit', 0o750);
    const { username } = session.sshd;

    expect(await session.findEntries('run.sh')).toMatchObject([
      { kind: 'file', size: 4, mode: 0o100750, owner: username, group: username },
    ]);
  });

  test('has every entry of a directory that takes many replies, in order', async () => {
    const names = Array.from({ length: 2500 }, (_, index) => `entry-${index}`);
    names.forEach(name => fs.writeFileSync(session.getPath(name), ''));

    const entries = await session.listEntries(session.directory);

    expect(entries.map(entry => entry.name)).toEqual(names);
  });

  test.each([
    ['releases', 'directory'],
    ['releases/app', 'file'],
    ['nowhere', 'missing'],
  ])('a symlink to %s has a target of kind %s', async (text, kind) => {
    session.writeFile('releases/app');
    session.createSymlink('current', text);
    const [link] = await session.findEntries('current');

    expect(await session.files.resolveLink(link)).toEqual({ text, kind });
  });
});

test.each(AWKWARD_NAMES)('the name %j can be created, renamed, moved and deleted', async name => {
  const { sftp, directory } = session;
  session.writeFile('other');

  await createDirectory(sftp, directory, name);
  await renameEntry(sftp, (await session.findEntries(name))[0], 'renamed');
  await createEmptyFile(sftp, directory, name);
  await moveEntries(sftp, await session.findEntries(name), session.getPath('renamed'));
  expect(session.listNames('renamed')).toEqual([name]);
  await deleteNames('renamed');

  expect(session.listNames()).toEqual(['other']);
});

test('F5: deleting a name that is not UTF-8 reaches no similar name', async () => {
  ['ok.txt', 'café', 'caf\ufffd'].forEach(name => session.writeFile(name));
  fs.writeFileSync(Buffer.concat([Buffer.from(session.getPath('caf')), Buffer.of(0xe9)]), '');
  expect(await session.listEntries(session.directory)).toHaveLength(4);

  await deleteNames('caf\udce9');

  const entries = await session.listEntries(session.directory);
  expect(entries.map(entry => entry.name)).toEqual(['café', 'caf\ufffd', 'ok.txt']);
});

describe('a taken name', () => {
  const NAME_TAKEN = { code: 'fileNameTaken' };

  test('is not emptied by a new file', async () => {
    session.writeFile('app.env', 'kept');

    await expect(createEmptyFile(session.sftp, session.directory, 'app.env')).rejects.toMatchObject(
      NAME_TAKEN,
    );
    expect(session.readText('app.env')).toBe('kept');
  });

  test('is not overwritten by a rename', async () => {
    session.writeFile('source');
    session.writeFile('target', 'kept');
    const [source] = await session.findEntries('source');

    await expect(renameEntry(session.sftp, source, 'target')).rejects.toMatchObject(NAME_TAKEN);
    expect(session.readText('target')).toBe('kept');
  });

  test('stops a move before any entry has moved', async () => {
    ['a', 'b', 'target/b'].forEach(name => session.writeFile(name));

    const move = moveEntries(
      session.sftp,
      await session.findEntries('a', 'b'),
      session.getPath('target'),
    );

    await expect(move).rejects.toMatchObject(NAME_TAKEN);
    expect(session.listNames()).toEqual(['a', 'b', 'target']);
  });
});

test.each(['site', 'site/assets', 'shortcut'])('site cannot move into %s', async destination => {
  session.writeFile('site/assets/logo');
  session.createSymlink('shortcut', 'site/assets');

  const move = moveEntries(
    session.sftp,
    await session.findEntries('site'),
    session.getPath(destination),
  );

  await expect(move).rejects.toMatchObject({ code: 'moveIntoItself' });
});

test('a move includes a symlink that the destination is reached through', async () => {
  session.writeFile('notes');
  session.sshd.createDirectory(session.getPath('release'));
  session.createSymlink('current', 'release');
  session.createSymlink('live', 'current');

  await moveEntries(
    session.sftp,
    await session.findEntries('current', 'notes'),
    session.getPath('live'),
  );

  expect(session.listNames('release')).toEqual(['current', 'notes']);
});

describe('permissions', () => {
  test('adding one bit keeps the other bits of each file', async () => {
    session.writeFile('private', '', 0o600);
    session.writeFile('public', '', 0o644);

    await changePermissions(session.sftp, await session.findEntries('private', 'public'), {
      addedBits: 0o100,
      removedBits: 0,
    });

    expect([session.getMode('private'), session.getMode('public')]).toEqual([0o700, 0o744]);
  });

  test('a symlink among several entries is left out', async () => {
    session.writeFile('file');
    session.createSymlink('link', session.writeFile('secret'));

    const targets = await findPermissionTargets(
      session.sftp,
      await session.findEntries('file', 'link'),
    );

    expect(targets).toMatchObject([{ path: session.getPath('file') }]);
  });

  test('a file that has become a symlink is refused', async () => {
    const path = session.writeFile('file');
    const entries = await session.findEntries('file');
    fs.rmSync(path);
    session.createSymlink('file', session.writeFile('secret', '', 0o600));

    await expect(
      changePermissions(session.sftp, entries, createExactModeChange(0o777)),
    ).rejects.toMatchObject({ code: 'entryChanged' });
    expect(session.getMode('secret')).toBe(0o600);
  });
});

describe('deletion', () => {
  beforeEach(() => {
    session.writeFile('outside/logo', 'kept');
    session.writeFile('site/index', '12345');
    session.writeFile('site/assets/logo', '123');
    session.createSymlink('site/shared', '../outside');
  });

  test('counts files, directories, symlinks and bytes', async () => {
    expect(summarizeTree(await scanNames('site'))).toMatchObject({
      countsByKind: { file: 2, directory: 2, symlink: 1 },
      totalBytes: 8,
    });
  });

  test('does not follow a symlink inside a directory', async () => {
    await deleteNames('site');

    expect(session.listNames()).toEqual(['outside']);
    expect(session.readText('outside/logo')).toBe('kept');
  });

  test('removes a selected symlink and not its target', async () => {
    session.createSymlink('current', 'outside');

    await deleteNames('current');

    expect(session.listNames()).toEqual(['outside', 'site']);
    expect(session.readText('outside/logo')).toBe('kept');
  });

  test('stops at a directory that became a symlink after the count', async () => {
    const tree = await scanNames('site');
    fs.rmSync(session.getPath('site/assets'), { recursive: true });
    session.createSymlink('site/assets', '../outside');

    await expect(deleteTree(session.sftp, tree, OPTIONS)).rejects.toMatchObject({
      code: 'entryChanged',
    });
    expect(session.readText('outside/logo')).toBe('kept');
  });

  test('keeps and reports a file that appeared after the count', async () => {
    const tree = await scanNames('site');
    session.writeFile('site/new');

    await expect(deleteTree(session.sftp, tree, OPTIONS)).rejects.toMatchObject({
      code: 'deletionIncomplete',
    });
    expect(session.listNames('site')).toEqual(['new']);
  });
});

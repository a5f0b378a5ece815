import { editFile, saveEdits, saveFileText } from '../../../test/support/editorFiles';
import { createTestServices } from '../../../test/support/createTestServices';
import { DEMO_FILE_PATH, openDemoFile } from '../../../test/support/openDemoFile';
import { waitUntil } from '../../../test/support/waitUntil';
import type { PlatformServices } from '../../types/platformServices';

async function listFilesAfterRestart(platform: PlatformServices, serverId: string) {
  const { editor } = await createTestServices(platform);
  await editor.restoreDrafts(serverId);
  return editor.getWorkspace(serverId).files;
}

function listEditorRows({ database }: PlatformServices) {
  return database.executeStatement(
    "SELECT * FROM localRecords WHERE type LIKE 'editor%' OR type LIKE 'fileVersion%'",
  );
}

describe('drafts', () => {
  test('restores the latest edits after a restart', async () => {
    const { services, file } = await openDemoFile('a\r\nb\r\n');
    editFile(file, 'a', 'first');
    await services.editor.flushDrafts();
    editFile(file, 'b', 'second');
    await services.editor.flushDrafts();

    const [restoredFile] = await listFilesAfterRestart(services.platform, file.serverId);

    expect(restoredFile.getFileText()).toBe('first\r\nsecond\r\n');
  });

  test('stores little for a key that follows a large paste', async () => {
    const { services, file } = await openDemoFile('a\nb\n');
    editFile(file, 'a', 'first');
    await services.editor.flushDrafts();
    editFile(file, 'first', 'pasted\n'.repeat(10_000));
    await services.editor.flushDrafts();
    const executeStatement = jest.spyOn(services.platform.database, 'executeStatement');

    editFile(file, 'b', 'c');
    await services.editor.flushDrafts();

    expect(JSON.stringify(executeStatement.mock.calls).length).toBeLessThan(2000);
  });

  test('stores an edit without being asked to', async () => {
    const { services, file } = await openDemoFile('a\n');

    editFile(file, 'a', 'b');

    await waitUntil(async () => (await listEditorRows(services.platform)).length > 0);
    expect(await listFilesAfterRestart(services.platform, file.serverId)).toHaveLength(1);
  });

  test('keeps an edit made during a save as an unsaved edit', async () => {
    const { services, file, machine } = await openDemoFile('a\nb\n');
    editFile(file, 'a', 'saved');
    const save = saveEdits(file);
    editFile(file, 'b', 'later');
    await save;

    const [restoredFile] = await listFilesAfterRestart(services.platform, file.serverId);

    expect(machine.readTextFile(DEMO_FILE_PATH)).toBe('saved\nb\n');
    expect(restoredFile.getFileText()).toBe('saved\nlater\n');
  });

  test('leaves no draft after a save', async () => {
    const { services, file } = await openDemoFile('a\n');

    await saveFileText(file, 'b\n');

    expect(await listFilesAfterRestart(services.platform, file.serverId)).toEqual([]);
  });

  test('keeps only unsaved files when the user disconnects', async () => {
    const { services, file } = await openDemoFile('a\n');
    editFile(file, 'a', 'b');
    await services.editor.openFile(file.serverId, '/etc/hosts');

    services.connections.disconnectServer(file.serverId);

    expect(services.editor.getWorkspace(file.serverId).files.map(({ path }) => path)).toEqual([
      DEMO_FILE_PATH,
    ]);
  });

  test('stores neither the path nor the text in the clear', async () => {
    const { services, file } = await openDemoFile('old secret\n');
    await saveFileText(file, 'new secret\n');
    editFile(file, 'new', 'draft');
    await services.editor.flushDrafts();

    const rows = await listEditorRows(services.platform);

    expect(rows).toHaveLength(3);
    expect(JSON.stringify(rows)).not.toMatch(/ secret|app\.conf/);
  });

  test('deletes drafts and versions with their server', async () => {
    const { services, file } = await openDemoFile('a\n');
    await saveFileText(file, 'b\n');
    editFile(file, 'b', 'c');
    await services.editor.flushDrafts();

    await services.servers.deleteRecord(file.serverId);

    await waitUntil(async () => (await listEditorRows(services.platform)).length === 0);
    expect(services.editor.getWorkspace(file.serverId).files).toEqual([]);
  });

  test('does not write to the server if both versions cannot be stored first', async () => {
    const { services, file, machine } = await openDemoFile('a\n');
    jest
      .spyOn(services.platform.database, 'executeStatement')
      .mockRejectedValue(new Error('disk full'));

    await expect(saveFileText(file, 'b\n')).rejects.toMatchObject({ code: 'deviceFileFailed' });

    expect(machine.readTextFile(DEMO_FILE_PATH)).toBe('a\n');
  });
});

describe('opening a file again', () => {
  test('shows the server’s newer copy', async () => {
    const { services, file, writeServerCopy } = await openDemoFile('a\n');
    writeServerCopy('newer\n');

    await services.editor.openFile(file.serverId, DEMO_FILE_PATH);

    expect(file.getFileText()).toBe('newer\n');
  });

  test('keeps unsaved edits', async () => {
    const { services, file, writeServerCopy } = await openDemoFile('a\n');
    editFile(file, 'a', 'mine');
    writeServerCopy('newer\n');

    await services.editor.openFile(file.serverId, DEMO_FILE_PATH);

    expect(file.getFileText()).toBe('mine\n');
  });
});

describe('saving', () => {
  test('keeps the five latest previous versions', async () => {
    const { services, file } = await openDemoFile('v0');
    for (let version = 1; version <= 6; version++) {
      await saveFileText(file, `v${version}`);
    }

    const versions = await services.fileVersions.listVersions(file.serverId, DEMO_FILE_PATH);

    expect(
      await Promise.all(versions.map(({ id }) => services.fileVersions.readVersionText(id))),
    ).toEqual(['v5', 'v4', 'v3', 'v2', 'v1']);
  });

  test('saves text outside ASCII with sudo on a demo server', async () => {
    const { file, machine } = await openDemoFile('é\n', { owner: 'root', mode: 0o600 });
    await file.loadContent({ usesSudo: true });

    await saveFileText(file, 'café 🚀\n\n');

    expect(machine.readTextFile(DEMO_FILE_PATH)).toBe('café 🚀\n\n');
  });

  test('saves on Windows without running a command', async () => {
    const path = '/C:/Users/deploy/notes.txt';
    const { services, file, machine } = await openDemoFile('a\r\n', {
      hostname: '192.0.2.52',
      path,
    });

    await saveFileText(file, 'a\nb\n');

    expect(machine.readTextFile(path)).toBe('a\r\nb\r\n');
    expect(JSON.stringify(services.platform.sshTransport.executedCommands)).not.toContain(
      'notes.txt',
    );
  });

  test.each([
    ['a null character', 'a\nb\0', 'saveHasInvalidCharacter'],
    ['a lone surrogate', 'a\ud83d', 'saveHasInvalidCharacter'],
    ['over 2 MB', 'a'.repeat(2 * 1024 * 1024 + 1), 'saveTooLarge'],
  ])('refuses text with %s', async (_name, text, code) => {
    const { file } = await openDemoFile('a\n');

    await expect(saveFileText(file, text)).rejects.toMatchObject({ code });
  });
});

import { screen } from '@testing-library/react-native';
import { FakeEditorPage } from '../../../test/support/FakeEditorPage';
import {
  DEMO_FILE_PATH,
  openDemoFile,
  type DemoFileOptions,
} from '../../../test/support/openDemoFile';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { AppError } from '../../utils/errors/AppError';
import { EditorPane } from './EditorPane';

async function renderEditor(text: string, options: DemoFileOptions = {}) {
  const page = new FakeEditorPage();
  const demo = await openDemoFile(text, { ...options, platform: { EditorHost: page.Host } });
  const user = await renderWithServices(
    <EditorPane serverId={demo.file.serverId} />,
    demo.services,
  );
  return {
    ...demo,
    page,
    user,
    pressButton: async (name: string) =>
      user.press(await screen.findByRole('button', { name, disabled: false })),
    pressMenuItem: async (name: RegExp) =>
      user.press(await screen.findByRole('menuitem', { name })),
    readServerText: () => demo.machine.readTextFile(demo.file.path),
  };
}

test('Cmd+S shows the changes and writes nothing', async () => {
  const { page, readServerText } = await renderEditor('port 80\n');
  page.replaceText('port 443\n');

  await page.pressShortcut('save');

  expect(await screen.findByLabelText('Added line 1: port 443')).toBeOnTheScreen();
  expect(await screen.findByText(/hasn’t changed since you opened it/)).toBeOnTheScreen();
  expect(readServerText()).toBe('port 80\n');
});

test('restores unsaved edits after the web view’s process ends', async () => {
  const { page } = await renderEditor('a\n');
  page.typeText('unsaved');

  page.terminateProcess();

  expect(page.getText()).toBe('a\nunsaved');
});

test('points out invalid JSON before saving', async () => {
  const { page, pressButton } = await renderEditor('{}', { path: '/home/deploy/app.json' });
  page.replaceText('{\n  "a": 1,\n}');
  page.syntaxProblem = { lineNumber: 2, reason: 'The last item can’t end with a comma' };

  await pressButton('Save');

  expect(await screen.findByText('Invalid JSON on line 2')).toBeOnTheScreen();
});

test('offers sudo when a save is denied', async () => {
  const { page, pressButton, readServerText } = await renderEditor('old\n', { owner: 'root' });
  page.replaceText('new\n');
  await pressButton('Save');
  await pressButton('Save to server');
  await screen.findByText('This file needs sudo');

  await pressButton('Save with sudo');

  await screen.findByText('Saved app.conf');
  expect(readServerText()).toBe('new\n');
});

test('offers sudo when a file cannot be read', async () => {
  const { page, pressButton } = await renderEditor('secret\n', { owner: 'root', mode: 0o600 });

  await pressButton('Open with sudo');

  await screen.findByText('sudo');
  expect(page.getText()).toBe('secret\n');
});

test('overwrites a changed copy only when the user chooses to', async () => {
  const { page, pressButton, writeServerCopy, readServerText } = await renderEditor('base\n');
  page.replaceText('mine\n');
  writeServerCopy('theirs\n');
  await pressButton('Save');
  await screen.findByLabelText('Added line 1: theirs');

  await pressButton('Overwrite');

  await screen.findByText('Saved app.conf');
  expect(readServerText()).toBe('mine\n');
});

test('replaces the edits with the server’s copy after a confirmation', async () => {
  const { page, pressButton, writeServerCopy } = await renderEditor('base\n');
  page.replaceText('mine\n');
  writeServerCopy('theirs\n');
  await pressButton('Save');

  await pressButton('Use server’s copy');
  await pressButton('Discard my changes');

  await screen.findByText('No changes');
  expect(page.getText()).toBe('theirs\n');
});

test('restores the previous version with its exact bytes', async () => {
  const { page, pressButton, pressMenuItem, readServerText } = await renderEditor('a\r\nb\nc');
  page.replaceText('new\n');
  await pressButton('Save');
  await pressButton('Save to server');
  await screen.findByText('No changes');

  await pressButton('Editor actions');
  await pressMenuItem(/Previous versions/);
  await pressMenuItem(/Before your last save/);
  await pressButton('Save to server');

  await screen.findByText('UTF-8 · Mixed');
  await screen.findByText('No changes');
  expect(readServerText()).toBe('a\r\nb\nc');
  expect(page.getText()).toBe('a\nb\nc');
});

test.each([
  ['Finish', 'new\n'],
  ['Restore', 'a longer old text\n'],
])('%s repairs an interrupted save', async (action, expected) => {
  const { services, file, page, pressButton, readServerText } = await renderEditor(
    'a longer old text\n',
    { hostname: 'sftp-only.example.com' },
  );
  const sftp = await (await services.connections.connectServer(file.serverId)).getSftp();
  jest.spyOn(sftp, 'truncateFile').mockRejectedValueOnce(new AppError('connectionLost', 'dropped'));
  page.replaceText('new\n');
  await pressButton('Save');
  await pressButton('Save to server');
  await screen.findByText('The last save was interrupted');

  await pressButton(action);
  await pressButton('Save to server');

  await screen.findByText('Saved app.conf');
  expect(readServerText()).toBe(expected);
});

test('says so when an interrupted save turns out to have written nothing', async () => {
  const { services, page, pressButton } = await renderEditor('old\n');
  jest
    .spyOn(services.remote, 'runScript')
    .mockRejectedValue(new AppError('connectionLost', 'dropped'));
  page.replaceText('new\n');
  await pressButton('Save');

  await pressButton('Save to server');

  expect(await screen.findByText('Couldn’t save')).toBeOnTheScreen();
  expect(screen.getByText('Unsaved')).toBeOnTheScreen();
});

test('asks before closing a file with unsaved edits', async () => {
  const { services, file, page, pressButton } = await renderEditor('a\n');
  page.typeText('b');

  await pressButton('Close app.conf');
  await pressButton('Keep editing');

  expect(services.editor.getWorkspace(file.serverId).activeFile?.path).toBe(DEMO_FILE_PATH);
});

test('opens a file over 2 MB read-only, with a warning', async () => {
  const { page } = await renderEditor('line\n'.repeat(500_000));

  expect(screen.getByText('Too large to edit')).toBeOnTheScreen();
  expect(page.options?.isReadOnly).toBe(true);
});

test('says why a binary file has no editor', async () => {
  await renderEditor('ELF\0');

  expect(screen.getByText('This isn’t a text file')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('lets the user override the language', async () => {
  const { page, pressButton, pressMenuItem } = await renderEditor('a\n');

  await pressButton('Language, Config');
  await pressMenuItem(/Apache/);

  expect(page.options?.languageId).toBe('apache');
});

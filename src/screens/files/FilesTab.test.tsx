import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { DEMO_HOSTS } from '../../../dev/demoServer/demoHosts';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderRoute } from '../../../test/support/renderWithServices';

const HOME = '/home/deploy';
const OWNED = { owner: 'deploy' };

beforeAll(() => Dimensions.set({ window: { width: 1194, height: 834, scale: 2, fontScale: 1 } }));

async function renderFilesTab(hostname = 'web-01.example.com') {
  const services = await createTestServices();
  const server = await addDemoServer(services, { hostname });
  const machine = services.platform.sshTransport.getMachine(hostname);
  machine.addFile(`${HOME}/app.env`, 'PORT=80', OWNED);
  machine.addFile(`${HOME}/.secrets`, '', OWNED);
  machine.addFile(`${HOME}/builds/42/server.js`, '', OWNED);
  machine.addSymlink(`${HOME}/current`, 'builds/42', OWNED);
  machine.addSymlink(`${HOME}/broken`, 'builds/41', OWNED);
  await services.connections.connectServer(server.id);
  const user = await renderRoute(services, 'ServerDetail', { serverId: server.id, tab: 'files' });

  const pressButton = async (name: string | RegExp) =>
    user.press(await screen.findByRole('button', { name }));
  async function chooseAction(entryName: string, action: string) {
    await pressButton(`Actions for ${entryName}`);
    await user.press(screen.getByRole('menuitem', { name: new RegExp(`^${action}`) }));
  }
  return { ...services.platform, machine, user, pressButton, chooseAction };
}

test('F6: a symlink to a directory opens the directory', async () => {
  const { pressButton } = await renderFilesTab();

  await pressButton(/^current, /);

  expect(await screen.findByText('server.js')).toBeVisible();
});

test('a broken symlink shows its target', async () => {
  await renderFilesTab();

  expect(
    await screen.findByRole('button', { name: /^broken, Broken link to builds\/41/ }),
  ).toBeVisible();
});

test('hidden files show on request', async () => {
  const { pressButton } = await renderFilesTab();
  await screen.findByText('app.env');
  expect(screen.queryByText('.secrets')).toBeNull();

  await pressButton(/^Show \d+ hidden/);

  expect(await screen.findByText('.secrets')).toBeVisible();
});

test('a rename ignores spaces around the new name', async () => {
  const { machine, user, pressButton, chooseAction } = await renderFilesTab();
  await chooseAction('app.env', 'Rename');

  await user.paste(screen.getByLabelText('Name'), ' api.env ');
  await pressButton('Rename');

  expect(await screen.findByText('api.env')).toBeVisible();
  expect(machine.readTextFile(`${HOME}/api.env`)).toBe('PORT=80');
});

test('a name with a slash is refused beside the field', async () => {
  const { user, pressButton } = await renderFilesTab();
  await screen.findByText('app.env');
  await pressButton('New folder');

  await user.paste(screen.getByLabelText('Name'), '../etc');
  await pressButton('Create');

  expect(screen.getByText('A name can’t contain “/”.')).toBeOnTheScreen();
});

test('cancelling the confirmation deletes nothing', async () => {
  const { machine, pressButton, chooseAction } = await renderFilesTab();
  await chooseAction('app.env', 'Delete');

  await pressButton('Cancel');

  expect(machine.readTextFile(`${HOME}/app.env`)).toBe('PORT=80');
});

test('an action leaves out selected entries that the filter hides', async () => {
  const { user, pressButton } = await renderFilesTab();
  await screen.findByText('app.env');
  await user.press(screen.getByRole('checkbox', { name: 'Select all' }));

  await user.paste(screen.getByLabelText('Filter this folder'), 'app.env');
  await pressButton('Delete');

  expect(await screen.findByText('Delete “app.env”?')).toBeOnTheScreen();
});

test('a permission checkbox changes the mode', async () => {
  const { user, pressButton, chooseAction } = await renderFilesTab();
  await chooseAction('app.env', 'Permissions');

  await user.press(await screen.findByRole('checkbox', { name: 'Owner can execute' }));
  await pressButton('Apply');

  expect(await screen.findByText('-rwxr--r--')).toBeVisible();
});

test('the permissions of a symlink name its target', async () => {
  const { chooseAction } = await renderFilesTab();

  await chooseAction('current', 'Permissions');

  expect(await screen.findByText(`The change applies to ${HOME}/builds/42.`)).toBeOnTheScreen();
});

test('Share opens the share sheet with the file', async () => {
  const { deviceFiles, chooseAction } = await renderFilesTab();

  await chooseAction('app.env', 'Share');

  await waitFor(() =>
    expect(deviceFiles.sharedFiles).toEqual([{ name: 'app.env', bytes: Buffer.from('PORT=80') }]),
  );
});

test('the listing stays when the connection drops', async () => {
  const { sshTransport } = await renderFilesTab();
  await screen.findByText('app.env');

  await act(async () => sshTransport.dropConnections());

  expect(screen.getByText('app.env')).toBeVisible();
});

test('a Windows path is copied with its drive and backslashes', async () => {
  const { clipboard, pressButton, chooseAction } = await renderFilesTab(
    DEMO_HOSTS.find(host => host.osFamily === 'windows')!.hostname,
  );
  await pressButton('Go to Users');

  await chooseAction('deploy', 'Copy path');

  expect(await clipboard.getText()).toBe('C:\\Users\\deploy');
});

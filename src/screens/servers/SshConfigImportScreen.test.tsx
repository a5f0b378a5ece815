import { screen } from '@testing-library/react-native';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import { renderRoute } from '../../../test/support/renderWithServices';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function previewConfig(text: string) {
  const user = await renderRoute(services, 'SshConfigImport');
  await user.paste(screen.getByLabelText('SSH config'), text);
  await user.press(screen.getByRole('button', { name: 'Preview' }));
  return user;
}

test('imports only the selected hosts', async () => {
  const user = await previewConfig('Host one.example.com two.example.com\n User deploy');
  await user.press(screen.getByRole('checkbox', { name: /^one/ }));

  await user.press(screen.getByRole('button', { name: 'Import 1 server' }));

  await screen.findByText('1 server imported');
  expect(services.servers.listRecords()).toMatchObject([{ name: 'two.example.com' }]);
});

test('requires a username for a host without a User line', async () => {
  const user = await previewConfig('Host one.example.com');

  await user.press(screen.getByRole('button', { name: 'Import 1 server' }));

  expect(screen.getByText('Enter a username.')).toBeOnTheScreen();
  expect(services.servers.listRecords()).toEqual([]);
});

test('leaves a host with a ProxyCommand unselected', async () => {
  await previewConfig('Host one.example.com\n ProxyCommand nc %h %p');

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('marks a host that is already saved', async () => {
  await addDemoServer(services);

  await previewConfig('Host www\n HostName web-01.example.com\n User deploy');

  expect(screen.getByText('In your list as web-01')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('explains text that is not a config, and keeps it', async () => {
  await previewConfig('shopping list');

  expect(screen.getByText('No hosts found')).toBeOnTheScreen();
  expect(screen.getByLabelText('SSH config')).toHaveDisplayValue('shopping list');
});

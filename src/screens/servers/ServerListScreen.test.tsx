import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { buildServer } from '../../../test/support/buildServer';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import { renderRoute } from '../../../test/support/renderWithServices';

const WAKEABLE_SERVER = {
  hostname: '192.0.2.40',
  macAddress: '00:00:5E:00:53:1A',
  wolAuthorized: true,
};

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function findCard(name: string, status = '') {
  return screen.findByRole('button', { name: new RegExp(`^${name}, [^,]+, ${status}`) });
}

async function runAccessibilityAction(name: string, actionName: string) {
  const card = await findCard(name);
  await act(async () => fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } }));
}

test('shows the empty state on a fresh install', async () => {
  await renderRoute(services, 'Servers');

  expect(screen.getByRole('heading', { name: 'No servers yet' })).toBeOnTheScreen();
});

test('shows the servers as unknown while offline', async () => {
  await addDemoServer(services);
  services.platform.network.setState({ isConnected: false });

  await renderRoute(services, 'Servers');

  expect(await findCard('web-01', 'Unknown')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('offers Settings when local network access is denied', async () => {
  await addDemoServer(services, WAKEABLE_SERVER);
  services.platform.network.isLocalNetworkDenied = true;
  const user = await renderRoute(services, 'Servers');

  await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(services.platform.system.settingsOpenCount).toBe(1);
});

test('probes only the servers near the screen, of 500', async () => {
  const checkReachability = jest.spyOn(services.platform.sshTransport, 'checkReachability');
  await services.servers.saveRecords(
    Array.from({ length: 500 }, (_, index) =>
      buildServer({ name: `node-${index}`, port: index + 1 }),
    ),
  );

  await renderRoute(services, 'Servers');
  await findCard('node-0', 'Online');

  expect(checkReachability.mock.calls.length).toBeLessThan(50);
});

test('clears a search that matches nothing', async () => {
  await addDemoServer(services);
  const user = await renderRoute(services, 'Servers');
  await user.paste(screen.getByRole('searchbox'), 'missing');

  await user.press(screen.getByRole('button', { name: 'Show all servers' }));

  expect(await findCard('web-01')).toBeOnTheScreen();
});

test('names the servers behind a jump host before deleting it', async () => {
  const jumpServer = await addDemoServer(services);
  await services.servers.saveRecord(buildServer({ name: 'db', jumpServerId: jumpServer.id }));
  await renderRoute(services, 'Servers');

  await runAccessibilityAction('web-01', 'Delete');

  expect(screen.getByText(/It’s the jump host for db,/)).toBeOnTheScreen();
  expect(services.servers.listRecords()).toHaveLength(2);
});

test('deletes a server after the confirmation', async () => {
  await addDemoServer(services);
  const user = await renderRoute(services, 'Servers');
  await runAccessibilityAction('web-01', 'Delete');

  await user.press(screen.getByRole('button', { name: 'Delete server' }));

  await waitFor(() => expect(services.servers.listRecords()).toEqual([]));
});

test('shows "Waking…" after the packet is sent', async () => {
  await addDemoServer(services, WAKEABLE_SERVER);
  await renderRoute(services, 'Servers');

  await runAccessibilityAction('backup-nas', 'Wake');

  expect(await findCard('backup-nas', 'Waking…')).toBeOnTheScreen();
});

test('shows a failed send as a failure', async () => {
  await addDemoServer(services, WAKEABLE_SERVER);
  services.platform.udpSender.failure = new Error('No route to host');
  await renderRoute(services, 'Servers');

  await runAccessibilityAction('backup-nas', 'Wake');

  expect(await screen.findByText('Couldn’t send the wake packet')).toBeOnTheScreen();
  expect(await findCard('backup-nas', 'Offline')).toBeOnTheScreen();
});

test('says in the menu that Wake needs Wi-Fi', async () => {
  await addDemoServer(services, WAKEABLE_SERVER);
  services.platform.network.setState({ isWifi: false });
  const user = await renderRoute(services, 'Servers');

  await user.longPress(await findCard('backup-nas'));

  expect(screen.getByRole('menuitem', { name: /Join the Wi-Fi network/ })).toBeDisabled();
});

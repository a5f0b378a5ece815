import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { DEMO_PASSWORD, getDemoHostKey } from '../../../dev/demoServer/demoHosts';
import { buildServer } from '../../../test/support/buildServer';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { ConnectionBanner } from './ConnectionBanner';
import { ConnectionGate } from './ConnectionGate';

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

async function renderGate(hostname: string) {
  const server = buildServer({
    hostname,
    secretEnc: await services.storage.secrets.encryptSecret(DEMO_PASSWORD),
  });
  await services.servers.saveRecord(server);
  await services.trustedHostKeys.trustHostKey(
    { hostname, port: 22, jumpRoute: [] },
    getDemoHostKey(hostname),
  );
  return renderWithServices(
    <>
      <ConnectionBanner serverId={server.id} />
      <ConnectionGate serverId={server.id}>
        <Text>Content</Text>
      </ConnectionGate>
    </>,
    services,
  );
}

test('keeps its content under the banner after a drop', async () => {
  await renderGate('web-01.example.com');
  await screen.findByText('Content');

  act(() => services.platform.sshTransport.dropConnections());

  expect(screen.getByText('Disconnected')).toBeOnTheScreen();
  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('names the cause of a failure', async () => {
  await renderGate('refused.example.com');

  expect(await screen.findByText('Connection refused')).toBeOnTheScreen();
});

test('stays disconnected after the user stops an attempt', async () => {
  const user = await renderGate('stalled.example.com');

  await user.press(screen.getByRole('button', { name: 'Stop connecting' }));

  expect(screen.getByText('Not connected')).toBeOnTheScreen();
});

test('connects when the network returns', async () => {
  services.platform.network.setState({ isConnected: false });
  await renderGate('web-01.example.com');
  await screen.findByText('No network');

  act(() => services.platform.network.setState({ isConnected: true }));

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});

test('offers Settings when local network access is denied', async () => {
  services.platform.network.isLocalNetworkDenied = true;
  const user = await renderGate('192.0.2.40');

  await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(services.platform.system.settingsOpenCount).toBe(1);
});

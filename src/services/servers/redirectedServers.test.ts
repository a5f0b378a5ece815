import { FakeSshTransport } from '../../../dev/demoServer/FakeSshTransport';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { buildServer } from '../../../test/support/buildServer';
import { createTestServices } from '../../../test/support/createTestServices';
import { listRedirectedServers } from './redirectedServers';

async function createFixture() {
  const transport = new FakeSshTransport();
  const services = await createTestServices({ sshTransport: transport });
  return { ...services, transport, server: await addDemoServer(services) };
}

test('a new address closes the connection despite a lease', async () => {
  const { connections, servers, server, transport } = await createFixture();
  await connections.acquireConnection(server.id, { canPrompt: false });

  await servers.saveRecord({ ...server, hostname: 'web-02.example.com' });

  expect(transport.countOpenConnections()).toBe(0);
});

test('a connection that the user opened reports why it closed', async () => {
  const { connections, servers, server } = await createFixture();
  await connections.connectServer(server.id);

  await servers.saveRecord({ ...server, username: 'root' });

  expect(connections.store.getState().statesByServerId[server.id]).toMatchObject({
    status: 'failed',
    error: { code: 'serverRedirected' },
  });
});

test('a new name leaves the connection open', async () => {
  const { connections, servers, server, transport } = await createFixture();
  await connections.connectServer(server.id);

  await servers.saveRecord({ ...server, name: 'renamed' });

  expect(transport.countOpenConnections()).toBe(1);
});

test('a new address of a jump host redirects the servers behind it', () => {
  const jumpServer = buildServer();
  const innerServer = buildServer({ jumpServerId: jumpServer.id });
  const savedServers = [jumpServer, innerServer, buildServer()];

  const redirectedServers = listRedirectedServers({ ...jumpServer, port: 2222 }, savedServers);

  expect(redirectedServers).toEqual([jumpServer, innerServer]);
});

import { DEMO_PASSWORD } from '../../../dev/demoServer/demoHosts';
import { FakeSshTransport } from '../../../dev/demoServer/FakeSshTransport';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { createTestServices } from '../../../test/support/createTestServices';
import { waitUntil } from '../../../test/support/waitUntil';
import { POSIX_FACTS_SCRIPT } from './factScripts';

async function connectToDemoHost(hostname = 'web-01.example.com') {
  const sshTransport = new FakeSshTransport();
  const services = await createTestServices({ sshTransport });
  const server = await addDemoServer(services, { hostname });
  const connection = await services.connections.connectServer(server.id);
  const getStoredFacts = ({ serverFacts } = services) =>
    serverFacts.store.getState().factsByServerId[server.id];
  return { services, server, connection, sshTransport, getStoredFacts };
}

describe('server facts', () => {
  test.each([
    ['web-01.example.com', 'Ubuntu 24.04', 'bash', 'apt'],
    ['ci.example.com', 'Fedora 41', 'bash', 'dnf'],
    ['build.example.com', 'macOS 15', 'zsh', 'brew'],
    ['192.0.2.52', 'Windows Server 2022', 'powershell', 'winget'],
  ])('%s runs %s', async (hostname, osName, shell, packageManager) => {
    const { services, connection } = await connectToDemoHost(hostname);

    const facts = await services.serverFacts.getFacts(connection);

    expect(facts).toEqual({ osName, shell, packageManager, isRoot: false });
  });

  test("are collected once, after the user's login", async () => {
    const { services, connection, sshTransport, getStoredFacts } = await connectToDemoHost();
    await waitUntil(() => getStoredFacts());

    await services.serverFacts.getFacts(connection);

    const commandLines = sshTransport.executedCommands.map(command => command.commandLine);
    expect(commandLines.filter(line => line === POSIX_FACTS_SCRIPT)).toHaveLength(1);
  });

  test('survive a restart', async () => {
    const { services, connection, getStoredFacts } = await connectToDemoHost();
    const facts = await services.serverFacts.getFacts(connection);

    const restartedServices = await createTestServices(services.platform);

    expect(getStoredFacts(restartedServices)).toEqual(facts);
  });

  test('are removed with their server', async () => {
    const { services, server, getStoredFacts } = await connectToDemoHost();
    await waitUntil(() => getStoredFacts());

    await services.servers.deleteRecord(server.id);

    expect(getStoredFacts()).toBeUndefined();
  });
});

test.each(['wholeScript', 'onDemand'] as const)('a %s sudo prompt names the server', async sudo => {
  const { services, connection } = await connectToDemoHost('192.0.2.21');
  const getPrompt = () => services.prompts.store.getState().prompts[0];

  const run = services.remote.runScript(connection, 'sudo whoami', { sudo });

  await waitUntil(getPrompt);
  expect(getPrompt()).toMatchObject({ kind: 'sudoPassword', serverName: 'db-primary' });
  getPrompt().submit([DEMO_PASSWORD]);
  expect((await run).stdout).toBe('root\n');
});

import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../../dev/demoServer/demoHosts';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import { renderRoute } from '../../../test/support/renderWithServices';
import type { Server } from '../../types/server';

let services: TestServices;
let user: Awaited<ReturnType<typeof renderRoute>>;

beforeEach(async () => {
  services = await createTestServices();
});

const pressButton = async (name: string | RegExp) =>
  user.press(await screen.findByRole('button', { name }));
const fillField = (label: string, text: string) => user.paste(screen.getByLabelText(label), text);

async function renderNewServer() {
  user = await renderRoute(services, 'ServerEditor', {});
  await fillField('Hostname', 'deploy@web-03.example.com');
}

async function renderSavedServer(overrides?: Partial<Server>) {
  const server = await addDemoServer(services, overrides);
  user = await renderRoute(services, 'ServerEditor', { serverId: server.id });
  return server;
}

async function renderConnectedServer() {
  const server = await addDemoServer(services);
  await services.connections.acquireConnection(server.id, { canPrompt: false });
  user = await renderRoute(services, 'ServerEditor', { serverId: server.id });
}

async function saveServer(buttonName = 'Save') {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryByLabelText('Hostname')).not.toBeOnTheScreen());
  return services.servers.listRecords().at(-1)!;
}

describe('validation', () => {
  test('saves a new server with Wake-on-LAN off and no password', async () => {
    await renderNewServer();

    expect(await saveServer()).toMatchObject({ port: 22, wolAuthorized: false, secretEnc: null });
  });

  test('shows every error at once', async () => {
    user = await renderRoute(services, 'ServerEditor', {});
    await user.press(screen.getByRole('tab', { name: 'SSH key' }));
    await user.press(screen.getByRole('switch', { name: 'Allow Wake-on-LAN' }));
    await fillField('Port', '70000');

    await pressButton('Save');

    for (const message of [
      /^Name must/,
      /^Enter a hostname/,
      /^Port must/,
      /^Enter a username/,
      /^Choose a key/,
      /needs the server’s MAC/,
    ]) {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
  });

  test('requires a new jump host after the old one was deleted', async () => {
    const jumpServer = await addDemoServer(services);
    const server = await addDemoServer(services, { jumpServerId: jumpServer.id });
    await services.servers.deleteRecord(jumpServer.id);
    user = await renderRoute(services, 'ServerEditor', { serverId: server.id });

    await pressButton('Save');

    expect(await screen.findByText(/This jump host is missing/)).toBeOnTheScreen();
  });

  test('keeps the typed text when the save fails', async () => {
    await renderNewServer();
    jest.spyOn(services.servers, 'saveRecord').mockRejectedValue(new Error('disk full'));

    await pressButton('Save');

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('deploy');
  });

  test('asks before discarding changes', async () => {
    await renderNewServer();

    await pressButton('Cancel');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('fields', () => {
  test('fills the fields from a pasted ssh command', async () => {
    const jumpServer = await addDemoServer(services);
    user = await renderRoute(services, 'ServerEditor', {});

    await fillField('Hostname', 'ssh -J web-01 -p 2222 root@2001:db8::1');

    expect(await saveServer()).toMatchObject({
      hostname: '2001:db8::1',
      port: 2222,
      username: 'root',
      jumpServerId: jumpServer.id,
    });
  });

  test('splits a typed address only when it is complete', async () => {
    user = await renderRoute(services, 'ServerEditor', {});

    await user.type(screen.getByLabelText('Hostname'), 'a@db.example.com:2222', { skipBlur: true });

    expect(await saveServer()).toMatchObject({
      hostname: 'db.example.com',
      port: 2222,
      username: 'a',
    });
  });

  test('saves the optional settings', async () => {
    await renderNewServer();
    await user.press(screen.getByRole('switch', { name: 'Allow Wake-on-LAN' }));
    await fillField('MAC address', '0000.5e00.531a');
    await user.press(screen.getByRole('switch', { name: 'Keep terminals running' }));
    await fillField('Tags', 'Web, eu');
    await pressButton(/^Terminal theme,/);
    await user.press(screen.getByRole('menuitem', { name: 'Dracula' }));

    expect(await saveServer()).toMatchObject({
      wolAuthorized: true,
      macAddress: '00:00:5E:00:53:1A',
      keepsTerminalsRunning: true,
      tags: ['web', 'eu'],
      terminalThemeId: 'dracula',
    });
  });

  test('selects a key that is generated in the editor', async () => {
    await renderNewServer();
    await user.press(screen.getByRole('tab', { name: 'SSH key' }));
    await pressButton('Add a key');

    await pressButton('Generate key');

    await screen.findByRole('button', { name: 'Copy public key' });
    expect(await saveServer()).toMatchObject({
      authType: 'key',
      keyId: services.sshKeys.listRecords()[0].id,
    });
  });

  test('saves a duplicate beside the original', async () => {
    const original = await addDemoServer(services);
    user = await renderRoute(services, 'ServerEditor', {
      serverId: original.id,
      isDuplicate: true,
    });

    await saveServer();

    expect(services.servers.listRecords()).toMatchObject([
      original,
      { name: 'web-01 copy', secretEnc: original.secretEnc },
    ]);
  });
});

describe('a saved password', () => {
  test('is not shown', async () => {
    await renderSavedServer();

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });

  test('survives other changes', async () => {
    await renderSavedServer();
    await fillField('Name', 'renamed');

    const { secretEnc } = await saveServer();

    expect(await services.storage.secrets.decryptSecret(secretEnc!)).toBe(DEMO_PASSWORD);
  });

  test('is replaced by a typed one, spaces included', async () => {
    await renderSavedServer();
    await fillField('Password', ' new password ');

    const { secretEnc } = await saveServer();

    expect(await services.storage.secrets.decryptSecret(secretEnc!)).toBe(' new password ');
  });

  test('can be removed', async () => {
    await renderSavedServer();

    await pressButton('Remove saved password');

    expect(await saveServer()).toMatchObject({ secretEnc: null });
  });
});

describe('Test connection', () => {
  test('names the cause of a failure', async () => {
    await renderSavedServer({ hostname: 'refused.example.com' });

    await pressButton('Test connection');

    expect(await screen.findByText('Connection refused')).toBeOnTheScreen();
  });

  test('clears its result when the address changes', async () => {
    await renderSavedServer();
    await pressButton('Test connection');
    await screen.findByText('Connection works');

    await fillField('Port', '2222');

    expect(screen.queryByText('Connection works')).toBeNull();
  });

  test('aborts the login on Stop', async () => {
    const connect = jest.spyOn(services.platform.sshTransport, 'connect');
    await renderSavedServer({ hostname: 'stalled.example.com' });
    await pressButton('Test connection');

    await pressButton('Stop test');

    expect(connect.mock.calls[0][0].signal?.aborted).toBe(true);
  });
});

describe('an open connection', () => {
  test('closes after a confirmation when the address changes', async () => {
    await renderConnectedServer();
    await fillField('Hostname', 'web-02.example.com');
    await pressButton('Save');

    await saveServer('Save and disconnect');

    expect(services.platform.sshTransport.countOpenConnections()).toBe(0);
  });

  test('stays open when only the name changes', async () => {
    await renderConnectedServer();
    await fillField('Name', 'renamed');

    await saveServer();

    expect(services.platform.sshTransport.countOpenConnections()).toBe(1);
  });
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { createFailure } from '../../../dev/demoServer/commands/programHelpers';
import { FakeSshTransport } from '../../../dev/demoServer/FakeSshTransport';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderRoute } from '../../../test/support/renderWithServices';

async function renderContainersTab(hostname = 'web-02.example.com') {
  const transport = new FakeSshTransport();
  const services = await createTestServices({ sshTransport: transport });
  const { id: serverId } = await addDemoServer(services, { hostname });
  const serverContainers = services.containers.getServerContainers(serverId);
  await services.connections.connectServer(serverId);
  await serverContainers.refreshList();
  const stopPolling = jest.fn();
  jest.spyOn(serverContainers, 'startPolling').mockReturnValue(stopPolling);
  const user = await renderRoute(services, 'ServerDetail', { serverId, tab: 'containers' });
  return { user, services, serverContainers, stopPolling, machine: transport.getMachine(hostname) };
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

test('enables only the actions that fit the state', async () => {
  await renderContainersTab();

  expect(getButton('Start certbot')).toBeEnabled();
  expect(getButton('Pause certbot')).toBeDisabled();
  expect(getButton('Restart certbot')).toBeDisabled();
});

test.each(['Stop', 'Restart'])('%s runs nothing if its confirmation is cancelled', async label => {
  const { user, serverContainers } = await renderContainersTab();
  const runAction = jest.spyOn(serverContainers, 'runAction');

  await user.press(getButton(`${label} cache`));
  await user.press(getButton('Cancel'));

  expect(runAction).not.toHaveBeenCalled();
});

test('shows the progress of an action', async () => {
  const { user, machine } = await renderContainersTab();
  machine.addPrograms({ docker: () => new Promise(() => {}) });

  await user.press(getButton('Pause cache'));

  expect(screen.getByText('Pausing…')).toBeVisible();
});

test('shows the error of the runtime when an action fails', async () => {
  const { user, machine } = await renderContainersTab();
  const { docker } = machine.programs;
  machine.addPrograms({
    docker: (args, process) =>
      args[0] === 'start' ? createFailure('port is already allocated') : docker(args, process),
  });

  await user.press(getButton('Start certbot'));

  expect(await screen.findByText('port is already allocated')).toBeOnTheScreen();
});

test('marks the list as out of date after a failed refresh', async () => {
  const { serverContainers, machine } = await renderContainersTab();
  machine.addPrograms({ docker: () => createFailure('context deadline exceeded') });

  await act(() => serverContainers.refreshList());

  expect(screen.getByText(/^Out of date/)).toBeVisible();
  expect(getButton(/^cache, Running/)).toBeVisible();
});

test('stops refreshing behind another tab', async () => {
  const { user, stopPolling } = await renderContainersTab();

  await user.press(screen.getByRole('tab', { name: 'AI' }));

  await waitFor(() => expect(stopPolling).toHaveBeenCalledTimes(1));
});

test('stops refreshing in the background', async () => {
  const { services, stopPolling } = await renderContainersTab();

  await act(() => services.platform.lifecycle.setActivity('background'));

  expect(stopPolling).toHaveBeenCalledTimes(1);
});

test('shows limited support for Windows', async () => {
  await renderContainersTab('192.0.2.52');

  expect(screen.getByText('Limited support')).toBeVisible();
});

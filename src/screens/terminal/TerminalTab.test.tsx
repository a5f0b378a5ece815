import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { createTestServices } from '../../../test/support/createTestServices';
import { buildKeyEvent } from '../../../test/support/hardwareKeys';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { buildNumberedLines } from '../../../test/support/terminalModel';
import { waitUntil } from '../../../test/support/waitUntil';
import { RootNavigator } from '../../navigation/RootNavigator';
import { CLASSIC_THEMES } from '../../services/terminalThemes/builtInThemes';
import type { TerminalInputProps } from '../../types/nativeViews';
import type { Server } from '../../types/server';
import { TerminalRenderer } from './rendering/TerminalRenderer';

// The pixel tests cover these two.
jest.mock('./rendering/TerminalRenderer');
jest.mock('./rendering/useTerminalFonts', () => ({ useTerminalFonts: () => 'fonts' }));

async function renderTerminalTab(serverOverrides: Partial<Server> = {}) {
  let inputProps: TerminalInputProps;
  const services = await createTestServices({
    TerminalInput: props => {
      inputProps = props;
      return null;
    },
  });
  const server = await addDemoServer(services, serverOverrides);
  await services.serverFacts.getFacts(await services.connections.connectServer(server.id));
  const session = services.terminals.openTerminal(server.id, { title: 'first' });
  await waitUntil(() => session.model.prompt.readEmptyPrompt());
  await waitUntil(
    () => services.connections.store.getState().statesByServerId[server.id]?.latencyMs,
  );
  const sentData: unknown[] = [];
  jest.spyOn(session.shell!, 'write').mockImplementation(data => sentData.push(data));
  const onRender = jest.fn();
  const user = await renderWithServices(
    <Profiler id="app" onRender={onRender}>
      <RootNavigator />
    </Profiler>,
    services,
    { routes: [{ name: 'ServerDetail', params: { serverId: server.id } }] },
  );
  await act(async () =>
    fireEvent(screen.getByTestId('terminalView'), 'layout', {
      nativeEvent: { layout: { width: 700, height: 500 } },
    }),
  );
  return {
    services,
    server,
    user,
    sentData,
    onRender,
    getInput: () => inputProps,
    pressButton: (name: string) => user.press(screen.getByRole('button', { name })),
    typeText: (text: string) => act(async () => inputProps.onText(text)),
    pressCommandKey: (key: string) =>
      act(async () => inputProps.onKeyDown(buildKeyEvent(key, { hasCommand: true }))),
    writeOutput: (text: string) => act(() => session.model.emulator.writeText(text)),
  };
}

test('output is drawn without a React render', async () => {
  const { onRender, writeOutput } = await renderTerminalTab();
  const recordContent = jest.mocked(TerminalRenderer.prototype.recordContent).mockClear();
  onRender.mockClear();

  await writeOutput(buildNumberedLines(500));
  await waitFor(() => expect(recordContent).toHaveBeenCalled());

  expect(onRender).not.toHaveBeenCalled();
});

test('a hidden terminal stops drawing and releases the keyboard', async () => {
  const { user, getInput } = await renderTerminalTab();

  await user.press(screen.getByRole('tab', { name: 'AI' }));

  expect(jest.mocked(TerminalRenderer).mock.instances.at(-1)?.dispose).toHaveBeenCalled();
  expect(getInput().isFocused).toBe(false);
});

test('a theme change repaints the open terminal', async () => {
  const { services, server } = await renderTerminalTab();
  const [theme] = CLASSIC_THEMES;

  await act(() => services.servers.saveRecord({ ...server, terminalThemeId: theme.id }));

  expect(TerminalRenderer).toHaveBeenLastCalledWith('fonts', expect.anything(), theme);
});

test('the keyboard returns after the app was in the background', async () => {
  const { services, getInput } = await renderTerminalTab();

  await act(async () => services.platform.lifecycle.setActivity('background'));
  await act(async () => getInput().onFocusChange(false));
  await act(async () => services.platform.lifecycle.setActivity('active'));

  expect(getInput().isFocused).toBe(true);
});

test('the Ctrl key applies to the next typed letter', async () => {
  const { pressButton, typeText, sentData } = await renderTerminalTab();

  await pressButton('Ctrl');
  await typeText('c');

  expect(sentData).toEqual(['\x03']);
});

test('uncommitted text is shown and not sent', async () => {
  const { getInput, sentData } = await renderTerminalTab();

  await act(async () => getInput().onMarkedText('하'));

  expect(screen.getByText('하')).toBeVisible();
  expect(sentData).toEqual([]);
});

test('a burst of bells plays one haptic', async () => {
  const { services, writeOutput } = await renderTerminalTab();

  await writeOutput('\x07\x07\x07');

  expect(services.platform.haptics.playedKinds).toEqual(['warning']);
});

test.each([
  ['Cancel', []],
  ['Paste', ['cd /srv\rls\r']],
])('a paste that could execute waits for the answer %s', async (buttonName, expectedData) => {
  const { services, writeOutput, pressCommandKey, pressButton, sentData } =
    await renderTerminalTab();
  services.platform.clipboard.setText('cd /srv\nls\n');
  await writeOutput('\x1b[?2004l');

  await pressCommandKey('v');
  await pressButton(buttonName);

  expect(sentData).toEqual(expectedData);
});

test('Cmd+A and Cmd+C copy the output', async () => {
  const { services, writeOutput, pressCommandKey } = await renderTerminalTab();
  await writeOutput('\x1b[2J\x1b[Hfirst\r\nsecond');

  await pressCommandKey('a');
  await pressCommandKey('c');

  expect(services.platform.clipboard.text).toBe('first\nsecond');
});

test('an unused tab closes without a question', async () => {
  const { pressButton } = await renderTerminalTab();

  await pressButton('Close first');

  expect(screen.getByText('No open terminals')).toBeVisible();
});

test('closing a used tab asks first', async () => {
  const { typeText, pressCommandKey } = await renderTerminalTab();
  await typeText('sleep 100 &');

  await pressCommandKey('w');

  expect(screen.getByText('Close this terminal?')).toBeOnTheScreen();
});

test('Disconnect asks first if a terminal was used', async () => {
  const { user, typeText, pressButton } = await renderTerminalTab();
  await typeText('sleep 100 &');

  await pressButton('Server actions');
  await user.press(screen.getByRole('menuitem', { name: 'Disconnect' }));

  expect(screen.getByText('Disconnect from web-01?')).toBeOnTheScreen();
});

test('a server without tmux says that it opened a plain shell', async () => {
  await renderTerminalTab({ keepsTerminalsRunning: true });

  expect(screen.getByText('This terminal won’t keep running')).toBeVisible();
});

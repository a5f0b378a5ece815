import '../../test/support/native/nativeModules';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

/** With an empty cache, the first launch runs the whole app through Babel. */
const LAUNCH_TIMEOUT_MS = 240_000;
jest.setTimeout(LAUNCH_TIMEOUT_MS);

let mockIsSsh2Loaded = false;
jest.mock('ssh2/lib/platform.js', () => {
  mockIsSsh2Loaded = true;
  return jest.requireActual('ssh2/lib/platform.js');
});

let RootComponent;

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  globalThis.navigator ??= { product: 'ReactNative' };
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Rackside');
  RootComponent = getRootComponent();
});

function launchToServerList() {
  render(<RootComponent />);
  return screen.findByText('No servers yet', {}, { timeout: LAUNCH_TIMEOUT_MS });
}

test('launches index.js to the server list', async () => {
  expect(await launchToServerList()).toBeVisible();
});

test('does not load ssh2 at launch', async () => {
  await launchToServerList();

  expect(mockIsSsh2Loaded).toBe(false);
});

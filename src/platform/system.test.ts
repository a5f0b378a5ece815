import { nativeModules } from '../../test/support/native/nativeModules';
import { Appearance, AppState, Linking, Share } from 'react-native';
import {
  createBackgroundTask,
  createClipboard,
  createClock,
  createHaptics,
  createLifecycle,
  createSystemActions,
} from './system';

test('plays the system’s notification haptic for an error', () => {
  createHaptics().playFeedback('error');

  expect(nativeModules.RNHapticFeedback.trigger.mock.lastCall[0]).toBe('notificationError');
});

test('copies text to the pasteboard', () => {
  createClipboard().setText('uptime');

  expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith('uptime');
});

test('reads text from the pasteboard', async () => {
  nativeModules.RNCClipboard.getString.mockResolvedValue('uptime');

  expect(await createClipboard().getText()).toBe('uptime');
});

test('reads monotonic time from the native clock', () => {
  expect(createClock({ getMonotonicTime: () => 42 }).getMonotonicTime()).toBe(42);
});

test('ends the background task that the returned function belongs to', () => {
  const namesById = new Map();
  const backgroundTask = createBackgroundTask({
    beginBackgroundTask: (id, name) => namesById.set(id, name),
    endBackgroundTask: id => namesById.delete(id),
  });
  const endUpload = backgroundTask.beginTask('upload');
  backgroundTask.beginTask('sync');

  endUpload();

  expect([...namesById.values()]).toEqual(['sync']);
});

test('treats an unknown app state as inactive', () => {
  AppState.currentState = 'unknown';

  expect(createLifecycle().getActivity()).toBe('inactive');
});

test('reports a move to the background', () => {
  const listener = jest.fn();
  createLifecycle().subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange('background');

  expect(listener).toHaveBeenCalledWith('background');
});

test('opens a URL outside the app', async () => {
  await createSystemActions().openUrl('https://example.com/');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
});

test('shares text through the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await createSystemActions().shareText('ssh-ed25519 AAAA');

  expect(Share.share).toHaveBeenCalledWith({ message: 'ssh-ed25519 AAAA' });
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('converts the color scheme %s to the interface style %s', (colorScheme, expected) => {
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  createSystemActions().setColorScheme(colorScheme);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expected);
});

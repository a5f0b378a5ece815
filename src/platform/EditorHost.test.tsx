import { nativeModules } from '../../test/support/native/nativeModules';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';
import { EditorHost } from './EditorHost';

jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: require('react-native').View,
  Commands: { postMessage: jest.fn() },
}));

function renderHost() {
  const props = { ref: createRef(), onMessage: jest.fn(), onTerminate: jest.fn() };
  render(<EditorHost html="<p>" backgroundColor="#000" accessibilityLabel="Editor" {...props} />);
  return props;
}

function emitNativeEvent(name, nativeEvent = {}) {
  act(() => screen.getByLabelText('Editor').props[name]({ nativeEvent }));
}

test('sends a message to the page', () => {
  const { ref } = renderHost();

  ref.current.postMessage('open');

  expect(Commands.postMessage.mock.lastCall[1]).toBe('open');
});

test('receives a message from the page', () => {
  const { onMessage } = renderHost();

  emitNativeEvent('onMessage', { data: 'ready' });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:5550100', false],
])('answers a navigation to %s with %s', (url, isAllowed) => {
  renderHost();

  emitNativeEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 1 });

  const { shouldStartLoadWithLockIdentifier } = nativeModules.RNCWebViewModule;
  expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(isAllowed, 1);
});

test('reports a terminated page and replaces its view', () => {
  const { onTerminate } = renderHost();
  const terminatedView = screen.getByLabelText('Editor');

  emitNativeEvent('onContentProcessDidTerminate');

  expect(onTerminate).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Editor') === terminatedView).toBe(false);
});
